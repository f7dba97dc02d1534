import { getArea } from '@/model/geometry';

import { assertPieceCount, createProblem, sumQuantities } from './problem/problem';
import { addFirstFit } from './search/add-first-fit';
import { SolutionPool } from './solution/solution-pool';
import { reportProgress, type Task, WorkMeter } from './task/work-meter';
import type { PlanningJob, PlanningOptions, PurchaseResult, SlicedTask, StockShape } from './types';

function* searchPurchase(job: PlanningJob, shopSizes: StockShape[], meter: WorkMeter): Task<PurchaseResult> {
  const ownedRowCount = job.stock.length;
  const pieceCount = sumQuantities(job.parts);
  const stock = [...job.stock, ...shopSizes.map((size) => ({ ...size, quantity: pieceCount }))];
  // Owned stock costs nothing, so the search minimises the purchase alone.
  const problem = yield* createProblem({ ...job, stock }, meter, (row, stockIndex) =>
    stockIndex < ownedRowCount ? { isNew: false, areaCost: 0 } : { isNew: true, areaCost: getArea(row) },
  );
  const pool = new SolutionPool(problem, meter);
  yield* addFirstFit(problem, pool, meter);
  const plan = yield* pool.choosePlan('fewer_new');

  const result: PurchaseResult = {
    quantities: shopSizes.map(() => 0),
    unplacedCount: plan.unplaced.length,
    layouts: [],
  };
  for (const { stockIndex, placements, cuts, leftovers } of plan.layouts) {
    const { length, width, isOffcut, hasGrain } = stock[stockIndex];
    result.layouts.push({ stock: { length, width, isOffcut, hasGrain }, placements, cuts, leftovers });
    if (stockIndex >= ownedRowCount) result.quantities[stockIndex - ownedRowCount]++;
    if (meter.spend(6)) yield;
  }
  return result;
}

/** Finds what to buy on top of the job's stock: the fewest pieces, then the least area. */
export function* planPurchase(
  job: PlanningJob,
  shopSizes: StockShape[],
  options: PlanningOptions = {},
): SlicedTask<PurchaseResult> {
  assertPieceCount(job);
  const meter = new WorkMeter({ workUnits: 1000 * sumQuantities(job.parts) * (options.effort ?? 1) });
  return yield* reportProgress(searchPurchase(job, shopSizes, meter), meter);
}
