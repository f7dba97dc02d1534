import type { Bin, Problem } from '../problem/problem';
import type { CutNode, Pattern } from '../solution/cut-tree';
import type { SearchContext } from '../task/search-context';
import type { Task } from '../task/work-meter';
import { createPacking, type Piece, type StockLimits } from './packing';
import { type MoveSettings, RuinRecreateMove } from './ruin-recreate';

export type GetPatternCost = (root: CutNode, bin: Bin) => number;

export interface Objective {
  /** The search minimises the sum of this over the pieces. */
  getCost: GetPatternCost;
  /** An integer cost that ranks before `getCost`: its sum never rises, and a move that lowers it is always accepted. */
  getPriorityCost: GetPatternCost;
  /** In the unit of `getCost`. */
  startTemperature: number;
  endTemperature: number;
  /** Whether a move may leave more area unplaced. `getCost` must then be in units of area and account for it. */
  mayUnplace: boolean;
  moves: MoveSettings;
}

/** Copying the best packing takes time in proportion to its pieces, so a large one is copied less often. */
const PIECES_PER_SNAPSHOT_DELAY = 16;
/** The cost of a piece with more items cannot be computed within one slice. */
const MAX_PIECE_ITEM_COUNT = 2000;
const MIN_IMPROVEMENT = 1e-9;

/** The work units of one `getCost` on `root`. */
export function getCostWork(root: CutNode | null): number {
  return root ? 30 + 3 * root.itemCount : 0;
}

/** The change in cost since the last commit. It is infinite where the priority cost changed. */
function evaluateMove(pieces: readonly Piece[], { getCost, getPriorityCost }: Objective): number {
  let priorityChange = 0;
  let change = 0;
  for (let index = 0; index < pieces.length; index++) {
    const piece = pieces[index];
    const { root, committedRoot, bin } = piece;
    if (root) priorityChange += getPriorityCost(root, bin);
    if (committedRoot) priorityChange -= getPriorityCost(committedRoot, bin);
    piece.cost = root ? getCost(root, bin) : 0;
    change += piece.cost - piece.committedCost;
  }
  return priorityChange === 0 ? change : priorityChange * Infinity;
}

/** Simulated annealing from `patterns` until `deadline`. Returns the best patterns seen, all within `limits`. */
export function* annealPatterns(
  problem: Problem,
  patterns: Pattern[],
  objective: Objective,
  limits: StockLimits,
  deadline: number,
  { meter, random }: SearchContext,
): Task<Pattern[]> {
  if (meter.progress >= deadline || patterns.some(({ root }) => root.itemCount > MAX_PIECE_ITEM_COUNT)) return patterns;
  const { getCost, startTemperature, endTemperature, mayUnplace } = objective;
  const packing = yield* createPacking(problem, patterns, limits, meter);
  for (const piece of packing.pieces) {
    if (piece.root) piece.committedCost = getCost(piece.root, piece.bin);
    if (meter.spend(getCostWork(piece.root))) yield;
  }
  const move = new RuinRecreateMove(packing, objective.moves, random);
  const start = meter.progress;
  let bestPatterns = patterns;
  let costAboveBest = 0;
  let snapshotDelay = 0;

  while (meter.progress < deadline) {
    const cooling = (endTemperature / startTemperature) ** ((meter.progress - start) / (deadline - start));
    const tolerance = startTemperature * cooling * random.nextExponential();
    const isFeasible = move.propose(mayUnplace ? tolerance : 0);
    const pieces = packing.touchedPieces;
    const change = isFeasible ? evaluateMove(pieces, objective) : Infinity;
    let work = move.work;
    for (let index = 0; isFeasible && index < pieces.length; index++) work += getCostWork(pieces[index].root);
    if (change <= tolerance) {
      for (let index = 0; index < pieces.length; index++) pieces[index].committedCost = pieces[index].cost;
      costAboveBest += change;
      move.accept();
    } else {
      packing.rollBack();
    }
    if (--snapshotDelay < 0 && costAboveBest < -MIN_IMPROVEMENT) {
      bestPatterns = yield* packing.listPatterns(meter);
      costAboveBest = 0;
      snapshotDelay = bestPatterns.length / PIECES_PER_SNAPSHOT_DELAY;
    }
    if (meter.spend(work)) yield;
  }
  return costAboveBest < -MIN_IMPROVEMENT ? yield* packing.listPatterns(meter) : bestPatterns;
}
