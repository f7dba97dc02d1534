import { listItems, type Pattern } from '../solution/cut-tree';
import type { Task, WorkMeter } from '../task/work-meter';
import type { Problem } from './problem';

export interface Usage {
  itemCounts: Int32Array;
  binCounts: Int32Array;
}

export function* countUsage({ items, bins }: Problem, patterns: readonly Pattern[], meter: WorkMeter): Task<Usage> {
  const itemCounts = new Int32Array(items.length);
  const binCounts = new Int32Array(bins.length);
  for (const { binIndex, root } of patterns) {
    binCounts[binIndex]++;
    for (const itemIndex of listItems(root)) itemCounts[itemIndex]++;
    if (meter.spend(4 + 3 * root.itemCount)) yield;
  }
  return { itemCounts, binCounts };
}

export function countNewPieces({ bins }: Problem, patterns: readonly Pattern[]): number {
  return patterns.reduce((count, { binIndex }) => count + Number(bins[binIndex].isNew), 0);
}

/** Rows keep their indexes, so a pattern of a subproblem is also a pattern of the whole problem. */
function* replaceQuantities<Row extends { quantity: number }>(
  rows: readonly Row[],
  getQuantity: (row: Row, index: number) => number,
  meter: WorkMeter,
): Task<Row[]> {
  const replaced: Row[] = [];
  for (const row of rows) {
    const quantity = getQuantity(row, replaced.length);
    replaced.push(quantity === row.quantity ? row : { ...row, quantity });
    if (meter.spend(5)) yield;
  }
  return replaced;
}

type GetQuantity = (quantity: number, usedCount: number) => number;

const keepAll: GetQuantity = (quantity) => quantity;
const keepUsed: GetQuantity = (_, usedCount) => usedCount;
const keepUnused: GetQuantity = (quantity, usedCount) => quantity - usedCount;

function* deriveProblem(
  problem: Problem,
  patterns: readonly Pattern[],
  getDemand: GetQuantity,
  getSupply: GetQuantity,
  meter: WorkMeter,
): Task<Problem> {
  const { itemCounts, binCounts } = yield* countUsage(problem, patterns, meter);
  const items = yield* replaceQuantities(
    problem.items,
    (item, index) => getDemand(item.quantity, itemCounts[index]),
    meter,
  );
  const bins = yield* replaceQuantities(problem.bins, (bin, index) => getSupply(bin.quantity, binCounts[index]), meter);
  return { ...problem, items, bins };
}

/** The items that `patterns` hold, with all the stock. */
export function restrictToPlaced(problem: Problem, patterns: readonly Pattern[], meter: WorkMeter): Task<Problem> {
  return deriveProblem(problem, patterns, keepUsed, keepAll, meter);
}

/** The items and the stock that `patterns` use. */
export function restrictToPatterns(problem: Problem, patterns: readonly Pattern[], meter: WorkMeter): Task<Problem> {
  return deriveProblem(problem, patterns, keepUsed, keepUsed, meter);
}

/** The items and the stock that remain once `patterns` are cut. */
export function subtractPatterns(problem: Problem, patterns: readonly Pattern[], meter: WorkMeter): Task<Problem> {
  return deriveProblem(problem, patterns, keepUnused, keepUnused, meter);
}
