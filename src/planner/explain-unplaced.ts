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
  let closest: ClosestStock | null = null;
  for (const stock of job.stock) {
    const shortfall = measureShortfall(part, getUsableSize(stock, job.trim), stock.hasGrain);
    if (closest && getTotalShortfall(closest.shortfall) <= getTotalShortfall(shortfall)) continue;
    closest = {
      stock,
      shortfall,
      appliedTrim: getAppliedTrim(stock, job.trim),
      fitsWithoutTrim: canFit(part, stock, stock.hasGrain),
    };
  }
  return closest;
}
