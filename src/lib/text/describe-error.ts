import { UserFacingError } from '@/model/errors';

const STORAGE_FULL_PATTERN = /disk is full|SQLITE_FULL|ENOSPC|no space left|out of space|enough space|quota/i;

/** Turns any failure into a sentence for the maker. An unexpected one is logged, since its cause is not shown. */
export function describeError(error: unknown): string {
  if (error instanceof UserFacingError) return error.message;
  if (STORAGE_FULL_PATTERN.test(String(error))) {
    return 'This device is out of storage, so nothing was changed. Free some space and try again.';
  }
  console.warn(error);
  return 'That didn’t work, and your records are unchanged. Please try again.';
}
