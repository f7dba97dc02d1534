import type { GetPatternCost, Objective } from '../local-search/anneal';
import { TIGHT_PACKING_MOVES } from '../local-search/pack-within-limits';
import type { MoveSettings } from '../local-search/ruin-recreate';
import { type Bin, type Problem, sumItemAreas, sumQuantities } from '../problem/problem';
import type { CutNode } from '../solution/cut-tree';
import { getLeftoverValue, getOffcutSize } from '../solution/score';

type GetGapCost = (length: number, width: number) => number;

const C_MIN = 1;
const C_MAX = 4;
const C_NOISE = 0.5;
const C_GAP = 0.3;
const C_OPEN = 0.05;
const C_T0 = 0.4;
const C_T1 = 0.1;
const C_LEFT = 0.5;
const E_GAP = 0.3;
const E_T0 = 0.4;
const E_T1 = 0.1;
const E_LEFT = 0.5;
const FEW_CUTS_MOVES: MoveSettings = {
  minRemovalCount: C_MIN,
  maxRemovalCount: C_MAX,
  orderNoise: C_NOISE,
  gapPenalty: C_GAP,
  openProbability: C_OPEN,
};
const STOCK_CHOICE_MOVES: MoveSettings = {
  minRemovalCount: 1,
  maxRemovalCount: 5,
  orderNoise: 1,
  gapPenalty: 0,
  openProbability: 0.4,
};

const getZeroCost: GetPatternCost = () => 0;
const getAreaCost: GetPatternCost = (_, bin) => bin.areaCost;

function getMeanItemArea({ items }: Problem): number {
  return sumItemAreas(items) / sumQuantities(items);
}

/** The gaps beside the children of `group` in a piece that measures `across`. Equal children share one gap. */
function sumSideGaps(group: CutNode, across: number, getGapCost: GetGapCost): number {
  const { children } = group;
  const isRow = group.axis === 'x';
  let sum = 0;
  let span = 0;
  for (let index = children.length - 1; index >= 0; index--) {
    const { length, width } = children[index];
    const height = across - (isRow ? width : length);
    if (height === 0) break;
    span += isRow ? length : width;
    if (index > 0 && (isRow ? children[index - 1].width === width : children[index - 1].length === length)) continue;
    sum += isRow ? getGapCost(span, height) : getGapCost(height, span);
    span = 0;
  }
  return sum;
}

function sumNestedGaps({ children }: CutNode, getGapCost: GetGapCost): number {
  let sum = 0;
  for (let index = 0; index < children.length; index++) {
    const child = children[index];
    if (child.axis === null) continue;
    sum += sumSideGaps(child, child.axis === 'x' ? child.width : child.length, getGapCost);
    if (child.itemCount > child.children.length) sum += sumNestedGaps(child, getGapCost);
  }
  return sum;
}

/** The cost of the gaps that `buildLayout` would leave, with the cheaper first axis, without building the layout. */
function sumGaps(root: CutNode, bin: Bin, getGapCost: GetGapCost): number {
  const endLength = bin.length - root.length;
  const sideWidth = bin.width - root.width;
  let crosscutFirst = endLength > 0 ? getGapCost(endLength, bin.width) : 0;
  let ripFirst = sideWidth > 0 ? getGapCost(bin.length, sideWidth) : 0;
  if (root.axis !== 'x' && sideWidth > 0) crosscutFirst += getGapCost(root.length, sideWidth);
  if (root.axis !== 'y' && endLength > 0) ripFirst += getGapCost(endLength, root.width);
  crosscutFirst += sumSideGaps(root, root.axis === 'x' ? bin.width : root.length, getGapCost);
  ripFirst += sumSideGaps(root, root.axis === 'x' ? root.width : bin.length, getGapCost);
  return Math.min(crosscutFirst, ripFirst) + sumNestedGaps(root, getGapCost);
}

/** Cuts, less `leftoverWeight` for leftovers that are together worth a whole piece of the largest stock. */
function createCutCost({ job, bins }: Problem, leftoverWeight: number): GetPatternCost {
  const { kerf } = job;
  const trimCutCount = job.kind === 'sheet' ? 4 : 2;
  const maxValue = bins.reduce(
    (max, bin) => Math.max(max, getLeftoverValue(job, bin.length - kerf, bin.width - kerf)),
    1,
  );
  const valueWeight = leftoverWeight / maxValue;
  const getGapCost: GetGapCost = (length, width) =>
    1 - valueWeight * getLeftoverValue(job, length - kerf, width - kerf);
  // Each cut turns one piece into two, and every final piece is an item or a gap.
  return (root, bin) => (bin.trim > 0 ? trimCutCount : 0) + root.itemCount - 1 + sumGaps(root, bin, getGapCost);
}

function createAreaObjective(problem: Problem, getCost: GetPatternCost): Objective {
  const meanArea = getMeanItemArea(problem);
  return {
    getCost,
    getPriorityCost: getZeroCost,
    startTemperature: 0.1 * meanArea,
    endTemperature: 0.002 * meanArea,
    mayUnplace: false,
    moves: STOCK_CHOICE_MOVES,
  };
}

/** The most part area, for a job whose stock runs out. */
export function createMostPlacedObjective(problem: Problem): Objective {
  return { ...createAreaObjective(problem, (root) => -root.itemArea), mayUnplace: true, moves: TIGHT_PACKING_MOVES };
}

/** The least stock area. The reward for uneven filling leads towards emptying a piece. */
export function createLeastWasteObjective(problem: Problem): Objective {
  return createAreaObjective(problem, getAreaCost);
}

/** The fewest cuts and then the largest leftovers, on no more stock area. */
export function createTidyObjective(problem: Problem): Objective {
  return {
    getCost: createCutCost(problem, C_LEFT),
    getPriorityCost: getAreaCost,
    startTemperature: C_T0,
    endTemperature: C_T1,
    mayUnplace: false,
    moves: FEW_CUTS_MOVES,
  };
}

export function createFewestCutsObjective(problem: Problem): Objective {
  return {
    getCost: createCutCost(problem, E_LEFT),
    getPriorityCost: getZeroCost,
    startTemperature: E_T0,
    endTemperature: E_T1,
    mayUnplace: false,
    moves: { ...FEW_CUTS_MOVES, gapPenalty: E_GAP },
  };
}

/** Item area on new stock costs most, and on an offcut the less the smaller the offcut is. */
function createOffcutCost({ bins }: Problem): GetPatternCost {
  const maxSize = bins.reduce((max, bin) => Math.max(max, getOffcutSize(bin)), 1);
  return (root, bin) => (bin.isNew ? root.itemArea : (0.01 * root.itemArea * getOffcutSize(bin)) / maxSize);
}

export function createOffcutUseObjective(problem: Problem): Objective {
  const objective = createAreaObjective(problem, createOffcutCost(problem));
  return { ...objective, endTemperature: objective.endTemperature / 100 };
}

const L_WEIGHT = 200;
/** The most useful leftovers, with no less use of offcuts. */
export function createUsefulLeftoversObjective(problem: Problem): Objective {
  const getOffcutCost = createOffcutCost(problem);
  return {
    getCost: createCutCost(problem, L_WEIGHT),
    getPriorityCost: (root, bin) => Math.round(1000 * getOffcutCost(root, bin)),
    startTemperature: 2,
    endTemperature: 0.1,
    mayUnplace: false,
    moves: { ...FEW_CUTS_MOVES, gapPenalty: 0.05, orderNoise: 2 },
  };
}
