import { getShortestSide } from '@/model/geometry';

import { type Bin, canRotateIn, type Item, type Problem } from './problem/problem';
import { type Axis, type CutNode, getCrossAxis, getExtent, type Pattern } from './solution/cut-tree';
import { findFirstIndex } from './task/binary-search';
import { joinInSlices } from './solution/join-in-slices';
import type { Task, WorkMeter } from './task/work-meter';

/** A strip that is being filled along `axis`. `length` and `width` are those of its unused end. */
interface OpenStrip {
  length: number;
  width: number;
  axis: Axis;
  nodes: CutNode[];
  parent: OpenStrip | null;
}

/** One piece of stock that is being filled. */
class FirstFitPiece {
  /** In order of creation, so a strip comes after its parent. */
  readonly strips: OpenStrip[];
  /** The strips that still have room for the thinnest item. */
  freeStrips: OpenStrip[];
  /** The largest area and the largest shorter side of any free strip, which rule out most items without a scan. */
  maxFreeArea: number;
  maxFreeSide: number;

  constructor(
    private readonly bin: Bin,
    private readonly minSide: number,
    firstAxis: Axis,
  ) {
    this.strips = [{ length: bin.length, width: bin.width, axis: firstAxis, nodes: [], parent: null }];
    this.freeStrips = this.strips.slice();
    this.maxFreeArea = bin.area;
    this.maxFreeSide = getShortestSide(bin);
  }

  placeItem(item: Item): boolean {
    const { length, width } = item;
    const canRotate = canRotateIn(item, this.bin);
    for (let index = this.freeStrips.length - 1; index >= 0; index--) {
      const strip = this.freeStrips[index];
      const isUnrotated = length <= strip.length && width <= strip.width;
      if (isUnrotated || (canRotate && width <= strip.length && length <= strip.width)) {
        this.cutStrip(strip, isUnrotated ? item.leaf : item.rotatedLeaf);
        return true;
      }
    }
    return false;
  }

  private cutStrip(parent: OpenStrip, leaf: CutNode): void {
    const isCrosscut = parent.axis === 'x';
    const length = isCrosscut ? leaf.length : parent.length - leaf.length;
    const width = isCrosscut ? parent.width - leaf.width : leaf.width;
    const strip: OpenStrip = { length, width, axis: getCrossAxis(parent.axis), nodes: [leaf], parent };
    if (isCrosscut) parent.length -= leaf.length;
    else parent.width -= leaf.width;
    this.strips.push(strip);
    this.freeStrips.push(strip);
    this.freeStrips = this.freeStrips.filter((other) => getExtent(other, other.axis) >= this.minSide);
    this.maxFreeArea = this.freeStrips.reduce((max, other) => Math.max(max, other.length * other.width), 0);
    this.maxFreeSide = this.freeStrips.reduce((max, other) => Math.max(max, getShortestSide(other)), 0);
  }
}

function* buildTree(strips: OpenStrip[], meter: WorkMeter): Task<CutNode> {
  for (let index = strips.length - 1; ; index--) {
    const { axis, nodes, parent } = strips[index];
    const node = yield* joinInSlices(axis, nodes, meter);
    if (!parent) return node;
    parent.nodes.push(node);
  }
}

/**
 * First-fit decreasing by area, with the first cut of every piece on `firstAxis`. Filling one piece at a time gives
 * the same result as keeping every piece open, and needs no search for the first piece that has room.
 */
export function* packFirstFit({ items, bins }: Problem, firstAxis: Axis, meter: WorkMeter): Task<Pattern[]> {
  const demands: number[] = [];
  const pendingIndexes: number[] = [];
  const shortestSides: number[] = [];
  let minSide = Infinity;
  for (const { length, width, quantity } of items) {
    if (quantity > 0) pendingIndexes.push(demands.length);
    demands.push(quantity);
    shortestSides.push(Math.min(length, width));
    minSide = Math.min(minSide, length, width);
    if (meter.spend(4)) yield;
  }

  function* fillPiece(piece: FirstFitPiece): Task {
    const isSmallEnough = (itemIndex: number): boolean => items[itemIndex].area <= piece.maxFreeArea;
    let position = findFirstIndex(pendingIndexes, isSmallEnough);
    while (position < pendingIndexes.length) {
      const { maxFreeSide } = piece;
      const start = position;
      while (position < pendingIndexes.length - 1 && shortestSides[pendingIndexes[position]] > maxFreeSide) position++;
      if (meter.spend((position - start) / 2)) yield;

      const itemIndex = pendingIndexes[position];
      const isPlaced = piece.placeItem(items[itemIndex]);
      if (isPlaced && --demands[itemIndex] === 0) pendingIndexes.splice(position, 1);
      position = isPlaced ? Math.max(position, findFirstIndex(pendingIndexes, isSmallEnough)) : position + 1;
      if (meter.spend(isPlaced ? 30 + 3 * piece.freeStrips.length : 3 + piece.freeStrips.length / 2)) yield;
    }
  }

  const patterns: Pattern[] = [];
  for (let binIndex = 0; binIndex < bins.length; binIndex++) {
    for (let copy = 0; copy < bins[binIndex].quantity && pendingIndexes.length > 0; copy++) {
      const piece = new FirstFitPiece(bins[binIndex], minSide, firstAxis);
      yield* fillPiece(piece);
      if (meter.spend(30)) yield;
      if (piece.strips.length === 1) break;
      patterns.push({ binIndex, root: yield* buildTree(piece.strips, meter) });
    }
  }
  return patterns;
}
