export const MAX_DIMENSION = 100_000;
const MAX_KERF = 50;
export const MAX_QUANTITY = 999;
export const MAX_JOB_PIECE_COUNT = 10_000;
export const MAX_NAME_LENGTH = 120;
export const MAX_NOTES_LENGTH = 5_000;

export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_PARTS_LIST_BYTES = 2 * BYTES_PER_MEGABYTE;
export const MAX_PARTS_LIST_ROW_COUNT = 5_000;
export const MAX_BACKUP_BYTES = 200 * BYTES_PER_MEGABYTE;
export const MAX_SCREENSHOT_COUNT = 3;
export const MAX_SCREENSHOT_BYTES = 5 * BYTES_PER_MEGABYTE;
export const MAX_FEEDBACK_ATTEMPTS = 5;

export const LENGTH_RANGES = {
  dimension: { min: 1, max: MAX_DIMENSION },
  kerf: { min: 0, max: MAX_KERF },
  // Twice the trim must be less than the longest possible side.
  trim: { min: 0, max: MAX_DIMENSION / 2 - 1 },
  coordinate: { min: 0, max: MAX_DIMENSION },
} as const;
