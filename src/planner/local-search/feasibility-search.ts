import { countPieces } from '@/model/collections';

import { type Problem, sumItemAreas } from '../problem/problem';
import { listItems, type Pattern } from '../solution/cut-tree';
import type { SearchContext } from '../task/search-context';
import type { Task, WorkMeter } from '../task/work-meter';
import { createPacking, type Packing, type Piece, type StockLimits } from './packing';
import { type MoveSettings, RuinRecreateMove } from './ruin-recreate';

export const TIGHT_PACKING_MOVES: MoveSettings = {
  minRemovalCount: 2,
  maxRemovalCount: 5,
  orderNoise: 0.06,
  gapPenalty: 0.03,
  openProbability: 0,
  offcutFirstProbability: 0,
};

/** A removal from a bar frees one item where it frees a whole strip of a sheet. */
const TIGHT_BAR_MOVES: MoveSettings = { ...TIGHT_PACKING_MOVES, maxRemovalCount: 14 };

/** As a fraction of the mean item area. */
const TEMPERATURE = 0.04;
/** What one update adds to the weight of an unplaced item, as a fraction of its area. */
const WEIGHT_GROWTH = 0.01;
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
 * Searches for patterns that hold every item within a packing's limits, by minimising the weight of the unplaced
 * items. An item gains weight for as long as it stays unplaced, so the awkward items end up placed and the easy ones
 * are left to find gaps.
 */
export class FeasibilitySearch {
  private readonly move: RuinRecreateMove;
  private readonly totalArea: number;
  private readonly temperature: number;
  /** The total weight of all items, relative to their area. */
  private inflation = 1;

  constructor(
    readonly packing: Packing,
    private readonly context: SearchContext,
  ) {
    const { job, items } = packing.problem;
    const settings = job.kind === 'linear' ? TIGHT_BAR_MOVES : TIGHT_PACKING_MOVES;
    this.move = new RuinRecreateMove(packing, settings, context.random);
    this.totalArea = sumItemAreas(items);
    this.temperature = (TEMPERATURE * this.totalArea) / countPieces(items);
  }

  /** Returns null at `deadline`. A later call resumes the search. */
  *run(deadline: number): Task<Pattern[] | null> {
    const { packing, move, temperature } = this;
    const { meter, random } = this.context;
    for (let moveCount = 1; packing.unplacedItems.length > 0; moveCount++) {
      if (meter.progress >= deadline) return null;
      if (move.propose(temperature * random.nextExponential())) move.accept();
      else packing.rollBack();
      if (meter.spend(move.work)) yield;
      if (moveCount % MOVES_PER_WEIGHT_UPDATE === 0) yield* this.updateWeights();
    }
    return yield* packing.listPatterns(meter);
  }

  private *updateWeights(): Task {
    const { weights } = this.move;
    const { meter } = this.context;
    for (const itemIndex of new Set(this.packing.unplacedItems)) {
      const { area, quantity } = this.packing.problem.items[itemIndex];
      weights[itemIndex] += WEIGHT_GROWTH * area;
      this.inflation += (WEIGHT_GROWTH * area * quantity) / this.totalArea;
      if (meter.spend(4)) yield;
    }
    if (this.inflation < MAX_WEIGHT_INFLATION) return;
    for (let itemIndex = 0; itemIndex < weights.length; itemIndex++) weights[itemIndex] /= this.inflation;
    this.inflation = 1;
    if (meter.spend(weights.length)) yield;
  }
}

/** `patterns` may lack items or exceed `limits`. */
export function* createFeasibilitySearch(
  problem: Problem,
  patterns: readonly Pattern[],
  limits: StockLimits,
  context: SearchContext,
): Task<FeasibilitySearch> {
  const packing = yield* createPacking(problem, patterns, limits, context.meter);
  yield* closeExcessPieces(packing, context.meter);
  return new FeasibilitySearch(packing, context);
}

/** Runs a `FeasibilitySearch` once. */
export function* packWithinLimits(
  problem: Problem,
  patterns: readonly Pattern[],
  limits: StockLimits,
  deadline: number,
  context: SearchContext,
): Task<Pattern[] | null> {
  const search = yield* createFeasibilitySearch(problem, patterns, limits, context);
  return yield* search.run(deadline);
}
