import { canFit, getAppliedTrim, getUsableSize } from './fit';
import { getTotalShortfall, measureShortfall, type Shortfall } from './offcuts/shortfall';
import type { PartShape, PlanningJob, StockShape } from './types';

export interface ClosestStock {
  stock: StockShape;
  shortfall: Shortfall;
  appliedTrim: number;
  fitsWithoutTrim: boolean;
}

/** The stock that comes closest to holding an unplaced part, or null where the job has none. */
export function findClosestStock(part: PartShape, job: Pick<PlanningJob, 'stock' | 'trim'>): ClosestStock | null {
  const candidates = job.stock.map((stock) => ({
    stock,
    shortfall: measureShortfall(part, getUsableSize(stock, job.trim), stock.hasGrain),
    appliedTrim: getAppliedTrim(stock, job.trim),
    fitsWithoutTrim: canFit(part, stock, stock.hasGrain),
  }));
  candidates.sort(
    (first, second) =>
      getTotalShortfall(first.shortfall) - getTotalShortfall(second.shortfall) ||
      Number(second.fitsWithoutTrim) - Number(first.fitsWithoutTrim),
  );
  return candidates[0] ?? null;
}
