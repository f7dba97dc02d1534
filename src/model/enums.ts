export const UNITS = ['mm', 'sixteenth_in'] as const;
export type Unit = (typeof UNITS)[number];

export const STOCK_KINDS = ['sheet', 'linear'] as const;
export type StockKind = (typeof STOCK_KINDS)[number];

export const STRATEGIES = ['offcut_first', 'fewer_new', 'easier_cuts'] as const;
export type Strategy = (typeof STRATEGIES)[number];

export const UNPLACED_REASONS = ['too_large', 'grain_conflict', 'no_stock', 'not_enough_stock'] as const;
export type UnplacedReason = (typeof UNPLACED_REASONS)[number];

/** `trim_start` and `trim_end` remove the factory edge at the low and the high coordinate. */
export const CUT_TYPES = ['trim_start', 'trim_end', 'split'] as const;
export type CutType = (typeof CUT_TYPES)[number];
