import { type BinShape, canRotateIn, type Item } from '../problem/problem';
import { type Axis, type CutNode, getExtent, joinNodes } from '../solution/cut-tree';
import type { Random } from '../task/random';

/** Breaks ties in favour of the smaller slot. */
const SLOT_AREA_WEIGHT = 0.003;
const SLOT_NOISE = 0.5;
/** How often a node that overhangs its neighbour widens the strip, where it could also span the next neighbours. */
const WIDEN_PROBABILITY = 0.8;

/**
 * Finds the best slot for a node in one or more cut trees. A slot lies beside a child of a group and extends over
 * the smaller children after it and over all the space that the group's ancestors can give up.
 *
 * The scan works in the frame of the current group: `along` is the extent on its axis and `across` the other.
 * A slot measures `span` along and `height` across, and `room` is the largest size to which the group can grow.
 */
export class SlotFinder {
  /** Whether the best slot takes the node rotated. */
  isRotated = false;
  /** Work units spent. The caller resets it. */
  work = 0;
  private bestScore = Infinity;
  /** Child indexes from the root to the best slot. An empty path is a slot beside the root, on `rootAxis`. */
  private readonly path: number[] = [];
  private pathLength = 0;
  private rootAxis: Axis = 'x';
  private length = 0;
  private width = 0;
  private area = 0;
  private minSide = 0;
  private canRotate = false;

  /** `gapPenalty` is the cost of one more gap, which is one more cut, as a multiple of the node's area. */
  constructor(
    private readonly random: Random,
    private readonly gapPenalty: number,
  ) {}

  /** A whole search in one tree, after which `work` holds its cost. Returns null where `item` has no slot. */
  insertItem(root: CutNode, bin: BinShape, item: Item): CutNode | null {
    this.work = 6;
    this.startSearch(item.leaf);
    if (!this.scanTree(root, bin, canRotateIn(item, bin))) return null;
    return this.insertNode(root, bin, this.isRotated ? item.rotatedLeaf : item.leaf);
  }

  startSearch({ length, width }: CutNode): void {
    this.bestScore = Infinity;
    this.length = length;
    this.width = width;
    this.area = length * width;
    this.minSide = length < width ? length : width;
  }

  /** Returns true where `root` has a better slot than every tree scanned since `startSearch`. */
  scanTree(root: CutNode, bin: BinShape, canRotate: boolean): boolean {
    const { length, width, minSide } = this;
    const previousScore = this.bestScore;
    this.canRotate = canRotate;
    this.work += 3;
    const freeLength = bin.length - root.length;
    const freeWidth = bin.width - root.width;
    if (freeLength >= minSide) this.scanBesideRoot('x', root.width, bin.width, freeLength, width, length);
    if (freeWidth >= minSide) this.scanBesideRoot('y', root.length, bin.length, freeWidth, length, width);
    if (root.axis === 'x') this.scanGroup(root, bin.length, bin.width, length, width, 0);
    else if (root.axis === 'y') this.scanGroup(root, bin.width, bin.length, width, length, 0);
    return this.bestScore < previousScore;
  }

  /** Returns `root`, which must hold the best slot, with `node` in that slot. `node` is already rotated. */
  insertNode(root: CutNode, bin: BinShape, node: CutNode): CutNode {
    this.work += 10;
    if (this.pathLength === 0) return joinNodes(this.rootAxis, [root, node]);
    return root.axis === 'x'
      ? this.insertInGroup(root, bin.length, bin.width, node, 0)
      : this.insertInGroup(root, bin.width, bin.length, node, 0);
  }

  private scanBesideRoot(
    axis: Axis,
    rootAlong: number,
    span: number,
    height: number,
    along: number,
    across: number,
  ): void {
    this.work += 2;
    for (let turn = this.canRotate ? 1 : 0; turn >= 0; turn--) {
      const nodeAlong = turn === 0 ? along : across;
      const nodeAcross = turn === 0 ? across : along;
      if (nodeAlong > span || nodeAcross > height) continue;
      const gapCount = (nodeAlong === span || nodeAlong === rootAlong ? 0 : 1) + (nodeAcross === height ? 0 : 1);
      if (this.rateSlot(nodeAlong, nodeAcross, span, 0, height, gapCount)) {
        this.isRotated = turn === 1;
        this.pathLength = 0;
        this.rootAxis = axis;
      }
    }
  }

  private scanGroup(
    group: CutNode,
    roomAlong: number,
    roomAcross: number,
    along: number,
    across: number,
    depth: number,
  ): boolean {
    const { children } = group;
    const { canRotate, area, minSide } = this;
    const isRow = group.axis === 'x';
    const slack = roomAlong - (isRow ? group.length : group.width);
    let span = slack;
    let bestIndex = -1;
    this.work += 2 + children.length;
    for (let index = children.length - 1; index >= 0; index--) {
      const child = children[index];
      const childAlong = isRow ? child.length : child.width;
      const height = roomAcross - (isRow ? child.width : child.length);
      span += childAlong;
      // The space beside the first child is the slot beside the whole group, which the caller rates.
      if (height >= minSide && index > 0) {
        if (across <= height && along <= span && this.rateChildSlot(group, index, along, across, height)) {
          this.isRotated = false;
          this.pathLength = depth + 1;
          bestIndex = index;
        }
        if (canRotate && along <= height && across <= span && this.rateChildSlot(group, index, across, along, height)) {
          this.isRotated = true;
          this.pathLength = depth + 1;
          bestIndex = index;
        }
      }
      if (child.axis === null || (childAlong + slack) * roomAcross - child.itemArea < area) continue;
      if (this.scanGroup(child, roomAcross, childAlong + slack, across, along, depth + 1)) bestIndex = index;
    }
    if (bestIndex < 0) return false;
    this.path[depth] = bestIndex;
    return true;
  }

  private rateChildSlot(group: CutNode, index: number, along: number, across: number, height: number): boolean {
    const { children } = group;
    const isRow = group.axis === 'x';
    const child = children[index];
    const childAlong = isRow ? child.length : child.width;
    const childAcross = isRow ? child.width : child.length;
    const previous = children[index - 1];
    const next = index + 1 < children.length ? children[index + 1] : previous;
    // Children of equal extent share one gap, which the node would divide.
    const dividesGap = isRow
      ? previous.width === childAcross || next.width === childAcross
      : previous.length === childAcross || next.length === childAcross;
    const isFlush = across === height || childAcross + across === (isRow ? group.width : group.length);
    const gapCount = (along === childAlong ? 0 : 1) + (isFlush ? 0 : 1) + (dividesGap ? 1 : 0);
    return this.rateSlot(along, across, childAlong, childAcross, height, gapCount);
  }

  /** A good slot matches the node on one side: either the neighbour's extent or the slot's height. */
  private rateSlot(
    along: number,
    across: number,
    neighbourAlong: number,
    neighbourAcross: number,
    height: number,
    gapCount: number,
  ): boolean {
    const overhang = along - neighbourAlong;
    const sideWaste = overhang > 0 ? overhang * neighbourAcross : (neighbourAlong - along) * across;
    const endWaste = (height - across) * along;
    const slotArea = (overhang > 0 ? along : neighbourAlong) * height;
    const score =
      (sideWaste < endWaste ? sideWaste : endWaste) +
      SLOT_AREA_WEIGHT * slotArea +
      gapCount * this.gapPenalty * this.area;
    this.work += 7;
    if (score >= this.bestScore) return false;
    const noisyScore = score * (1 + SLOT_NOISE * this.random.nextFloat());
    if (noisyScore >= this.bestScore) return false;
    this.bestScore = noisyScore;
    return true;
  }

  private insertInGroup(group: CutNode, roomAlong: number, roomAcross: number, node: CutNode, depth: number): CutNode {
    const isRow = group.axis === 'x';
    const axis = isRow ? 'x' : 'y';
    const children = group.children.slice();
    const index = this.path[depth];
    const child = children[index];
    const slack = roomAlong - (isRow ? group.length : group.width);
    let span = isRow ? child.length : child.width;
    this.work += 8 + 2 * children.length;
    if (depth + 1 < this.pathLength) {
      children[index] = this.insertInGroup(child, roomAcross, span + slack, node, depth + 1);
      return joinNodes(axis, children);
    }

    let requiredSpan = isRow ? node.length : node.width;
    if (span < requiredSpan && this.random.nextFloat() < WIDEN_PROBABILITY) requiredSpan -= slack;
    let end = index + 1;
    while (span < requiredSpan && end < children.length) span += getExtent(children[end++], axis);
    const neighbour = end > index + 1 ? joinNodes(axis, children.splice(index, end - index, child)) : child;
    children[index] = joinNodes(isRow ? 'y' : 'x', [neighbour, node]);
    return joinNodes(axis, children);
  }
}
