import dayjs from 'dayjs';

export function formatDate(timestamp: string): string {
  return dayjs(timestamp).format('D MMM YYYY');
}

export function formatDateTime(timestamp: string): string {
  return dayjs(timestamp).format('D MMM YYYY, HH:mm');
}

/** Sorts by name and holds no character that a file system forbids. */
export function formatFileTimestamp(timestamp: string): string {
  return dayjs(timestamp).format('YYYY-MM-DD HH.mm');
}
