import { type Problem, sumItemAreas, sumQuantities } from '../problem/problem';
import { listItems, type Pattern } from '../solution/cut-tree';
import type { SearchContext } from '../task/search-context';
import type { Task, WorkMeter } from '../task/work-meter';
import { createPacking, type Packing, type Piece, type StockLimits } from './packing';
import { type MoveSettings, RuinRecreateMove } from './ruin-recreate';

const P_MIN = 2;
const P_MAX = 6;
const P_NOISE = 0.11;
const P_GAP = 0;
export const TIGHT_PACKING_MOVES: MoveSettings = {
  minRemovalCount: P_MIN,
  maxRemovalCount: P_MAX,
  orderNoise: P_NOISE,
  gapPenalty: P_GAP,
  openProbability: 0,
};
/** As a fraction of the mean item area. */
const TEMPERATURE = 0.02;
/** What one update adds to the weight of an unplaced item, as a fraction of its area. */
const WEIGHT_GROWTH = 0.02;
const MOVES_PER_WEIGHT_UPDATE = 20;
const MAX_WEIGHT_INFLATION = 1.05;

/** Unpacks the pieces that hold least until the packing is within its limits. */
function* closeExcessPieces(packing: Packing, meter: WorkMeter): Task {
  const { maxNewCount, maxAreaCost } = packing.limits;
  while (packing.newCount > maxNewCount || packing.areaCost > maxAreaCost) {
    const mustBeNew = packing.newCount > maxNewCount;
    let emptiest: Piece | null = null;
    for (const piece of packing.pieces) {
      const isCandidate = mustBeNew ? piece.bin.isNew : piece.bin.areaCost > 0;
      if (isCandidate && (piece.root?.itemArea ?? 0) < (emptiest?.root?.itemArea ?? Infinity)) emptiest = piece;
      if (meter.spend(3)) yield;
    }
    if (!emptiest?.root) throw new RangeError(`limits must not be negative, got ${maxNewCount} and ${maxAreaCost}`);
    listItems(emptiest.root, packing.unplacedItems);
    packing.setRoot(emptiest, null);
    packing.commit();
  }
}

/**
 * Searches for patterns that hold every item within `limits`, starting from `patterns`, which may hold fewer items or
 * exceed the limits. Returns null at `deadline`.
 *
 * The search minimises the weight of the unplaced items. An item gains weight for as long as it stays unplaced, so
 * the awkward items end up placed and the easy ones are left to find gaps.
 */
export function* packWithinLimits(
  problem: Problem,
  patterns: readonly Pattern[],
  limits: StockLimits,
  deadline: number,
  { meter, random }: SearchContext,
): Task<Pattern[] | null> {
  const { items } = problem;
  const totalArea = sumItemAreas(items);
  const temperature = (TEMPERATURE * totalArea) / sumQuantities(items);
  const packing = yield* createPacking(problem, patterns, limits, meter);
  yield* closeExcessPieces(packing, meter);
  const move = new RuinRecreateMove(packing, TIGHT_PACKING_MOVES, random);
  const { weights } = move;
  let inflation = 1;

  for (let moveCount = 1; packing.unplacedItems.length > 0; moveCount++) {
    if (meter.progress >= deadline) return null;
    if (move.propose(temperature * random.nextExponential())) move.accept();
    else packing.rollBack();
    if (meter.spend(move.work)) yield;
    if (moveCount % MOVES_PER_WEIGHT_UPDATE !== 0) continue;

    for (const itemIndex of new Set(packing.unplacedItems)) {
      const { area, quantity } = items[itemIndex];
      weights[itemIndex] += WEIGHT_GROWTH * area;
      inflation += (WEIGHT_GROWTH * area * quantity) / totalArea;
      if (meter.spend(4)) yield;
    }
    if (inflation > MAX_WEIGHT_INFLATION) {
      for (let itemIndex = 0; itemIndex < weights.length; itemIndex++) weights[itemIndex] /= inflation;
      inflation = 1;
      if (meter.spend(weights.length)) yield;
    }
  }
  return yield* packing.listPatterns(meter);
}
