import type { StockKind } from '@/model/enums';
import { BYTES_PER_MEGABYTE, MAX_NAME_LENGTH } from '@/model/limits';

const MAX_LISTED_ITEM_COUNT = 4;

export const STOCK_NOUNS: Record<StockKind, string> = { sheet: 'sheet', linear: 'bar' };

/** Puts commas into the integer at the start of `text`. */
export function groupThousands(text: string): string {
  return text.replace(/^\d+/, (digits) => digits.replace(/\B(?=(\d{3})+$)/g, ','));
}

export function formatInteger(value: number): string {
  return groupThousands(String(value));
}

/** `1 sheet`, `2 sheets`. */
export function formatCount(count: number, noun: string): string {
  return `${formatInteger(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** `A, B and C`, or `A, B, C and 4 more`. */
export function formatList(items: string[]): string {
  const shown = items.length > MAX_LISTED_ITEM_COUNT ? items.slice(0, MAX_LISTED_ITEM_COUNT - 1) : items;
  const parts = shown.length < items.length ? [...shown, `${items.length - shown.length} more`] : shown;
  return parts.length < 2 ? parts.join('') : `${parts.slice(0, -1).join(', ')} and ${parts[parts.length - 1]}`;
}

/** Joins the details of a caption with dots, leaving out the empty ones. */
export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

export function capitalizeFirst(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function formatByteCount(byteCount: number): string {
  if (byteCount < BYTES_PER_MEGABYTE) return `${Math.ceil(byteCount / 1024)} KB`;
  return `${Math.ceil((10 * byteCount) / BYTES_PER_MEGABYTE) / 10} MB`;
}

/** Cuts `text` to `maxLength` code units, ending in an ellipsis, without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${text
    .slice(0, maxLength - 1)
    .replace(/[\ud800-\udbff]$/, '')
    .trimEnd()}…`;
}

export function appendNameSuffix(name: string, suffix: string): string {
  return truncateText(name, MAX_NAME_LENGTH - suffix.length) + suffix;
}
