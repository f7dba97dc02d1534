import type { UnplacedReason } from '@/model/enums';
import type { Size } from '@/model/geometry';

import { canFit, getUsableSize } from '../fit';
import { sortInSlices } from '../task/sort-in-slices';
import type { Task, WorkMeter } from '../task/work-meter';
import type { JobPart, PlanningJob } from '../types';

interface UsableStock extends Size {
  hasGrain: boolean;
}

/** The available sizes that no other size of the same grain contains. A part fits the stock only if it fits one. */
function* findMaximalStock(job: PlanningJob, meter: WorkMeter): Task<UsableStock[]> {
  const available: UsableStock[] = [];
  for (const stock of job.stock) {
    if (stock.quantity > 0) available.push({ ...getUsableSize(stock, job.trim), hasGrain: stock.hasGrain });
    if (meter.spend(15)) yield;
  }
  const longestFirst = yield* sortInSlices(available, (first, second) => second.length - first.length, meter);
  const maxWidthByGrain = [0, 0];
  return longestFirst.filter(({ width, hasGrain }) => {
    if ((width ?? 1) <= maxWidthByGrain[Number(hasGrain)]) return false;
    maxWidthByGrain[Number(hasGrain)] = width ?? 1;
    return true;
  });
}

function getMisfitReason(job: PlanningJob, part: JobPart, maximalStock: UsableStock[]): UnplacedReason | null {
  if (job.stock.length === 0 && !job.hasUnavailableStock) return 'no_stock';
  if (maximalStock.length === 0) return 'not_enough_stock';
  if (maximalStock.some((stock) => canFit(part, stock, stock.hasGrain))) return null;
  return maximalStock.some((stock) => canFit(part, stock, false)) ? 'grain_conflict' : 'too_large';
}

/** For each part, why no available piece can hold it, or null where one can. */
export function* findMisfitReasons(job: PlanningJob, meter: WorkMeter): Task<(UnplacedReason | null)[]> {
  const maximalStock = yield* findMaximalStock(job, meter);
  const reasons: (UnplacedReason | null)[] = [];
  for (const part of job.parts) {
    reasons.push(getMisfitReason(job, part, maximalStock));
    if (meter.spend(5 + 3 * maximalStock.length)) yield;
  }
  return reasons;
}
