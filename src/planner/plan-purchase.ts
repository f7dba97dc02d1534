import { countPieces } from '@/model/collections';
import { getArea } from '@/model/geometry';

import { createProblem } from './problem/create-problem';
import { StrategySearch } from './strategies/strategy-search';
import { createSearchContext, SEARCH_DEADLINE, type SearchContext } from './task/search-context';
import { reportProgress, type Task } from './task/work-meter';
import type { PlanningJob, PlanningOptions, PurchaseResult, SlicedTask, StockShape } from './types';

/** Where there are several shop sizes, the rest of the budget chooses between them. */
const COUNT_SHARE = 0.6;

function* searchPurchase(job: PlanningJob, shopSizes: StockShape[], context: SearchContext): Task<PurchaseResult> {
  const { meter } = context;
  const ownedRowCount = job.stock.length;
  const pieceCount = countPieces(job.parts);
  const stock = [...job.stock, ...shopSizes.map((size) => ({ ...size, quantity: pieceCount }))];
  // Owned stock costs nothing, so the search minimises the purchase alone.
  const problem = yield* createProblem({ ...job, stock }, meter, (row, stockIndex) =>
    stockIndex < ownedRowCount ? { isNew: false, areaCost: 0 } : { isNew: true, areaCost: getArea(row) },
  );
  const search = new StrategySearch(problem, context);
  const hasChoice = shopSizes.length > 1;
  yield* search.minimizeNewCount(meter.splitDeadline(SEARCH_DEADLINE, hasChoice ? COUNT_SHARE : 1));
  if (hasChoice && search.getBestScore().newCount > 0) yield* search.minimizeWaste(SEARCH_DEADLINE);
  const plan = yield* search.pool.choosePlan('fewer_new');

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
  const context = createSearchContext(job, options);
  return yield* reportProgress(searchPurchase(job, shopSizes, context), context.meter);
}
