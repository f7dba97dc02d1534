import { countPieces } from '@/model/collections';

import type { GetPatternCost, Objective } from '../local-search/anneal';
import { TIGHT_PACKING_MOVES } from '../local-search/feasibility-search';
import type { MoveSettings } from '../local-search/ruin-recreate';
import { type Problem, sumItemAreas } from '../problem/problem';
import { getGatheredValue, getOffcutSize, getReusableArea } from '../solution/score';
import type { SolutionObjective } from './anneal-solution';
import { createCutCost } from './cut-cost';

const FEW_CUTS_MOVES: MoveSettings = {
  minRemovalCount: 1,
  maxRemovalCount: 6,
  orderNoise: 0.1,
  gapPenalty: 0.6,
  openProbability: 0.03,
  offcutFirstProbability: 0,
};
const STOCK_CHOICE_MOVES: MoveSettings = {
  ...TIGHT_PACKING_MOVES,
  minRemovalCount: 1,
  orderNoise: 1.5,
  openProbability: 0.4,
};

/** Below the cost of one cut, so that leftovers only break ties. */
const TIE_BREAK_REWARD = 0.9;
/** In cuts. Without it, a new piece would be opened for nothing but its large leftover. */
const NEW_PIECE_COST = 0.1;
/** Far above the cost of one cut, so that cuts only break ties. */
const REUSE_REWARD = 400;
/** What a part costs on new stock, relative to the same part on an offcut as large as the largest stock. */
const NEW_STOCK_PENALTY = 100;

const getZeroCost: GetPatternCost = () => 0;
const getAreaCost: GetPatternCost = (_, bin) => bin.areaCost;

/** `getCost` is in units of area. The temperature falls to `endFraction` of the mean item area. */
function createAreaObjective(
  { items }: Problem,
  getCost: GetPatternCost,
  endFraction: number,
  moves: MoveSettings,
): Objective {
  const meanArea = sumItemAreas(items) / countPieces(items);
  return {
    getCost,
    getPriorityCost: getZeroCost,
    startTemperature: 0.4 * meanArea,
    endTemperature: endFraction * meanArea,
    mayUnplace: false,
    moves,
  };
}

/** The most part area, for a job whose stock runs out. */
export function createMostPlacedObjective(problem: Problem): Objective {
  return { ...createAreaObjective(problem, (root) => -root.partArea, 0.001, STOCK_CHOICE_MOVES), mayUnplace: true };
}

export function createLeastWasteObjective(problem: Problem): Objective {
  return createAreaObjective(problem, getAreaCost, 0.01, STOCK_CHOICE_MOVES);
}

/** The fewest cuts on no more stock area, then the waste gathered into large leftovers. */
export function createTidyObjective(problem: Problem): SolutionObjective {
  return {
    getCost: createCutCost(problem, getGatheredValue, TIE_BREAK_REWARD),
    getPriorityCost: getAreaCost,
    startTemperature: 0.3,
    endTemperature: 0.05,
    mayUnplace: false,
    moves: FEW_CUTS_MOVES,
    keepsRepeats: true,
  };
}

/** The fewest cuts, then the fewest new pieces. */
export function createFewestCutsObjective(problem: Problem): SolutionObjective {
  const getCutCost = createCutCost(problem, getGatheredValue, NEW_PIECE_COST / 2);
  return {
    ...createTidyObjective(problem),
    getCost: (root, bin) => getCutCost(root, bin) + (bin.isNew ? NEW_PIECE_COST : 0),
    getPriorityCost: getZeroCost,
  };
}

function getNewStockRate({ bins }: Problem): number {
  return NEW_STOCK_PENALTY * bins.reduce((max, bin) => Math.max(max, getOffcutSize(bin)), 1);
}

function createOffcutCost(newStockRate: number): GetPatternCost {
  return (root, bin) => root.partArea * (bin.isNew ? newStockRate : getOffcutSize(bin));
}

/** The most part area on offcuts, the smallest offcuts first. */
export function createOffcutUseObjective(problem: Problem): Objective {
  const newStockRate = getNewStockRate(problem);
  const getOffcutCost = createOffcutCost(newStockRate);
  const moves = { ...STOCK_CHOICE_MOVES, offcutFirstProbability: 0.9 };
  return createAreaObjective(problem, (root, bin) => getOffcutCost(root, bin) / newStockRate, 0.0001, moves);
}

/** The most reusable leftovers, with no worse use of offcuts and no larger stock. */
export function createReusableLeftoversObjective(problem: Problem): SolutionObjective {
  const getOffcutCost = createOffcutCost(getNewStockRate(problem));
  return {
    getCost: createCutCost(problem, getReusableArea, REUSE_REWARD),
    getPriorityCost: (root, bin) => getOffcutCost(root, bin) + getOffcutSize(bin),
    startTemperature: 2,
    endTemperature: 0.1,
    mayUnplace: false,
    moves: { ...FEW_CUTS_MOVES, gapPenalty: 0.05, orderNoise: 2 },
    keepsRepeats: true,
  };
}
