import { type Bin, canRotateIn, type Item, type Problem } from '../problem/problem';
import {
  appendChild,
  type Axis,
  createGroup,
  getCrossAxis,
  getExtent,
  type GroupNode,
  type Pattern,
} from '../solution/cut-tree';
import type { Task, WorkMeter } from '../task/work-meter';

/** The unused end of the piece that holds `group`. */
interface FreeSpace {
  length: number;
  width: number;
  group: GroupNode;
}

/** One piece of stock that is being filled. */
class FirstFitBin {
  /** The largest free area, which rejects most items without a scan. */
  maxArea: number;
  spaces: FreeSpace[];
  private readonly root: GroupNode;
  private readonly strips: { parent: GroupNode; strip: GroupNode }[] = [];

  constructor(
    private readonly bin: Bin,
    private readonly minSide: number,
    firstAxis: Axis,
  ) {
    this.root = createGroup(firstAxis);
    this.spaces = [{ length: bin.length, width: bin.width, group: this.root }];
    this.maxArea = bin.area;
  }

  placeItem(item: Item, itemIndex: number): boolean {
    const { length, width } = item;
    const canRotate = canRotateIn(item, this.bin);
    for (let index = this.spaces.length - 1; index >= 0; index--) {
      const space = this.spaces[index];
      if (length <= space.length && width <= space.width) this.cutStrip(space, itemIndex, length, width);
      else if (canRotate && width <= space.length && length <= space.width)
        this.cutStrip(space, itemIndex, width, length);
      else continue;
      return true;
    }
    return false;
  }

  /** Links each strip to its parent, children first, so that every bounding box is final when it is added. */
  finishTree(): GroupNode {
    for (const { parent, strip } of this.strips.reverse()) appendChild(parent, strip);
    return this.root;
  }

  private cutStrip(space: FreeSpace, itemIndex: number, length: number, width: number): void {
    const { axis } = space.group;
    const strip = createGroup(getCrossAxis(axis), [{ length, width, itemIndex }]);
    this.strips.push({ parent: space.group, strip });
    if (axis === 'x') {
      this.spaces.push({ length, width: space.width - width, group: strip });
      space.length -= length;
    } else {
      this.spaces.push({ length: space.length - length, width, group: strip });
      space.width -= width;
    }
    this.spaces = this.spaces.filter((other) => getExtent(other, other.group.axis) >= this.minSide);
    this.maxArea = this.spaces.reduce((max, other) => Math.max(max, other.length * other.width), 0);
  }
}

/** First-fit decreasing by area, with the first cut of every piece on `firstAxis`. */
export function* packFirstFit({ items, bins }: Problem, firstAxis: Axis, meter: WorkMeter): Task<Pattern[]> {
  const demand = items.map((item) => item.quantity);
  const minSide = items.reduce((min, item) => Math.min(min, item.length, item.width), Infinity);
  const patterns: Pattern[] = [];
  for (const [binIndex, bin] of bins.entries()) {
    for (let copy = 0; copy < bin.quantity; copy++) {
      const openBin = new FirstFitBin(bin, minSide, firstAxis);
      for (let itemIndex = 0; itemIndex < items.length; itemIndex++) {
        const item = items[itemIndex];
        while (demand[itemIndex] > 0 && item.area <= openBin.maxArea && openBin.placeItem(item, itemIndex)) {
          demand[itemIndex]--;
          if (meter.spend(20 + 4 * openBin.spaces.length)) yield;
        }
        if (meter.spend(2)) yield;
      }
      const root = openBin.finishTree();
      if (root.children.length === 0) break;
      patterns.push({ binIndex, root });
    }
  }
  return patterns;
}
