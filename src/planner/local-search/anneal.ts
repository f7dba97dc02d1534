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

const getNegatedItemArea: GetPatternCost = (root) => -root.itemArea;

function getCostChange(pieces: readonly Piece[], getCost: GetPatternCost): number {
  let change = 0;
  for (let index = 0; index < pieces.length; index++) {
    const { root, committedRoot, bin } = pieces[index];
    change += (root ? getCost(root, bin) : 0) - (committedRoot ? getCost(committedRoot, bin) : 0);
  }
  return change;
}

/** Simulated annealing from `patterns` until `deadline`. Returns the best patterns seen, all within `limits`. */
export function* anneal(
  problem: Problem,
  patterns: Pattern[],
  objective: Objective,
  limits: StockLimits,
  deadline: number,
  { meter, random }: SearchContext,
): Task<Pattern[]> {
  if (meter.progress >= deadline) return patterns;
  const { getCost, getPriorityCost, startTemperature, endTemperature, mayUnplace } = objective;
  const packing = yield* createPacking(problem, patterns, limits, meter);
  for (const piece of packing.pieces) {
    if (piece.root) piece.cost = getCost(piece.root, piece.bin);
    if (meter.spend(getCostWork(piece.root))) yield;
  }
  const move = new RuinRecreateMove(packing, objective.moves, random);
  const start = meter.progress;
  const proposedCosts: number[] = [];
  let bestPatterns = patterns;
  /** The current cost less that of `bestPatterns`. */
  let excessCost = 0;
  let snapshotDelay = 0;

  while (meter.progress < deadline) {
    const cooling = (endTemperature / startTemperature) ** ((meter.progress - start) / (deadline - start));
    const tolerance = startTemperature * cooling * random.nextExponential();
    const isComplete = move.propose(mayUnplace ? tolerance : 0);
    const pieces = packing.touchedPieces;
    let work = move.work;
    let change = Infinity;
    if (isComplete) {
      const priorityChange =
        (mayUnplace ? 0 : getCostChange(pieces, getNegatedItemArea)) || getCostChange(pieces, getPriorityCost);
      if (priorityChange <= 0) change = priorityChange < 0 ? -Infinity : 0;
      for (let index = 0; index < pieces.length && priorityChange <= 0; index++) {
        const { root, bin, cost } = pieces[index];
        proposedCosts[index] = root ? getCost(root, bin) : 0;
        change += proposedCosts[index] - cost;
        work += getCostWork(root);
      }
    }
    if (change <= tolerance) {
      for (let index = 0; index < pieces.length; index++) pieces[index].cost = proposedCosts[index];
      excessCost += change;
      move.accept();
    } else {
      packing.rollBack();
    }
    if (--snapshotDelay < 0 && excessCost < -1e-9) {
      bestPatterns = yield* packing.listPatterns(meter);
      excessCost = 0;
      snapshotDelay = bestPatterns.length / PIECES_PER_SNAPSHOT_DELAY;
    }
    if (meter.spend(work)) yield;
  }
  return excessCost < -1e-9 ? yield* packing.listPatterns(meter) : bestPatterns;
}

/** The work units of one `getCost` on `root`. */
export function getCostWork(root: CutNode | null): number {
  return 20 + 3 * (root?.itemCount ?? 0);
}
