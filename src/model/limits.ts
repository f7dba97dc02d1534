export const MAX_DIMENSION = 100_000;
export const MAX_KERF = 50;
export const MAX_QUANTITY = 999;
export const MAX_JOB_PIECE_COUNT = 10_000;
