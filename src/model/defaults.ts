import type { StockKind, Unit } from './enums';

/** Shortest side of a leftover that is worth racking: 100 mm or 4″ for sheets, 300 mm or 12″ for bars. */
export const DEFAULT_KEEP_SIZE: Record<Unit, Record<StockKind, number>> = {
  mm: { sheet: 100, linear: 300 },
  sixteenth_in: { sheet: 64, linear: 192 },
};
