import type { GetPatternCost } from '../local-search/anneal';
import { type Bin, getSideKerf, type Problem } from '../problem/problem';
import type { CutNode } from '../solution/cut-tree';
import type { GetLeftoverValue } from '../solution/score';

/** A gap is a leftover together with its kerf. One thinner than the kerf leaves nothing, but still takes a cut. */
type GetGapCost = (length: number, width: number) => number;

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

/** A pattern's cuts less the value of its leftovers, where a whole piece of the largest stock is worth `maxReward`. */
export function createCutCost(
  { job, bins }: Problem,
  getLeftoverValue: GetLeftoverValue,
  maxReward: number,
): GetPatternCost {
  const { kerf } = job;
  const sideKerf = getSideKerf(job);
  const trimCutCount = job.kind === 'sheet' ? 4 : 2;
  const rewardPerValue =
    maxReward / bins.reduce((max, bin) => Math.max(max, getLeftoverValue(job, bin.length, bin.width)), 1);
  const getGapCost: GetGapCost = (length, width) =>
    length > kerf && width > sideKerf ? 1 - rewardPerValue * getLeftoverValue(job, length - kerf, width - sideKerf) : 1;
  // Each cut turns one piece into two, and every final piece is an item or a gap.
  return (root, bin) => (bin.trim > 0 ? trimCutCount : 0) + root.itemCount - 1 + sumGaps(root, bin, getGapCost);
}
