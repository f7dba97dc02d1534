import { getArea, type Rectangle } from '@/model/geometry';

import { getSideKerf, type Problem } from '../problem/problem';
import { splitPiece } from '../split-piece';
import { sortInSlices } from '../task/sort-in-slices';
import type { Task, WorkMeter } from '../task/work-meter';
import type { PlannedCut } from '../types';
import { type Axis, type CutNode, getCrossAxis, getExtent, joinNodes, type Pattern } from './cut-tree';

/** A pattern in real coordinates, before its items and bin are mapped to the job's parts and stock. */
export interface Layout {
  placements: { itemIndex: number; piece: Rectangle }[];
  cuts: PlannedCut[];
  leftovers: Rectangle[];
}

/** A piece that holds `node` and is cut along `axis` next. */
interface PendingPiece {
  piece: Rectangle;
  node: CutNode;
  axis: Axis;
}

/** Appends the trim cuts to `cuts`, long edges first, and returns the usable piece. */
function trimStock({ job, bins }: Problem, binIndex: number, cuts: PlannedCut[]): Rectangle {
  const { trim, stockIndexes } = bins[binIndex];
  const stock = job.stock[stockIndexes[0]];
  let piece: Rectangle = { x: 0, y: 0, length: stock.length, width: stock.width ?? 1 };
  if (trim === 0) return piece;
  const axes: Axis[] = job.kind === 'sheet' ? ['y', 'x'] : ['x'];
  for (const axis of axes) {
    const positions = { trim_start: trim, trim_end: getExtent(piece, axis) - trim };
    for (const type of ['trim_start', 'trim_end'] as const) {
      const cut: PlannedCut = { type, axis, position: positions[type], piece };
      const { near, far } = splitPiece(cut, job.kerf);
      cuts.push(cut);
      piece = near ?? far ?? piece;
    }
  }
  return piece;
}

function getFirstItem(node: CutNode): number {
  return node.axis === null ? node.itemIndex : getFirstItem(node.children[0]);
}

/**
 * The strips into which a piece is cut, in sawing order, with equal fence settings together. Neighbours that fall
 * short of the piece by the same amount come off as one strip, so that one cut removes the gap beside all of them.
 */
function* listStrips({ piece, node, axis }: PendingPiece, sideKerf: number, meter: WorkMeter): Task<CutNode[]> {
  const crossAxis = getCrossAxis(axis);
  const compareChildren = (first: CutNode, second: CutNode): number =>
    getExtent(second, crossAxis) - getExtent(first, crossAxis) ||
    getExtent(second, axis) - getExtent(first, axis) ||
    getFirstItem(first) - getFirstItem(second);
  const children = yield* sortInSlices(node.children, compareChildren, meter);

  const strips: CutNode[] = [];
  for (let start = 0, end = 1; start < children.length; start = end++) {
    const crossExtent = getExtent(children[start], crossAxis);
    if (crossExtent - sideKerf < getExtent(piece, crossAxis)) {
      while (end < children.length && getExtent(children[end], crossAxis) === crossExtent) end++;
    }
    strips.push(joinNodes(axis, children.slice(start, end)));
    if (meter.spend(8 * (end - start))) yield;
  }
  return yield* sortInSlices(strips, (first, second) => getExtent(second, axis) - getExtent(first, axis), meter);
}

/**
 * Whether to leave a sliver on a strip for its one longest child to cut off. That takes as many cuts as shaving the
 * whole strip, but the cut is shorter and it measures a part.
 */
function shouldDeferCut({ piece, node, axis }: PendingPiece, keepSize: number): boolean {
  const extent = getExtent(node, axis);
  const hasOneLongestChild = node.axis === getCrossAxis(axis) && getExtent(node.children[1], axis) < extent;
  return hasOneLongestChild && getExtent(piece, axis) - extent < keepSize;
}

/**
 * Derives placements, cuts and leftovers from a cut tree. All the parallel cuts of a piece are made while it is in
 * hand; then each strip is finished before the next is picked up. `firstAxis` changes the shape of the leftovers
 * but never the number of cuts.
 */
export function* buildLayout(problem: Problem, pattern: Pattern, firstAxis: Axis, meter: WorkMeter): Task<Layout> {
  const { kerf, keepSize } = problem.job;
  const sideKerf = getSideKerf(problem.job);
  const layout: Layout = { placements: [], cuts: [], leftovers: [] };
  const usablePiece = trimStock(problem, pattern.binIndex, layout.cuts);
  const stack: PendingPiece[] = [{ piece: usablePiece, node: pattern.root, axis: firstAxis }];

  for (let pending = stack.pop(); pending; pending = stack.pop()) {
    const { axis } = pending;
    const strips = pending.node.axis === axis ? yield* listStrips(pending, sideKerf, meter) : [pending.node];
    const unfinished: PendingPiece[] = [];
    let rest: Rectangle | null = pending.piece;
    for (let index = 0; index < strips.length; index++) {
      const node = strips[index];
      if (!rest) throw new RangeError(`pattern.root overflows bin ${pattern.binIndex}`);
      const distance = getExtent(node, axis) - kerf;
      let piece: Rectangle = rest;
      rest = null;
      const isDeferred = index === strips.length - 1 && shouldDeferCut({ piece, node, axis }, keepSize);
      if (distance < getExtent(piece, axis) && !isDeferred) {
        const cut: PlannedCut = { type: 'split', axis, position: piece[axis] + distance, piece };
        const { near, far } = splitPiece(cut, kerf);
        layout.cuts.push(cut);
        piece = near ?? piece;
        rest = far;
      }
      const isFinished = node.axis === null && getArea(piece) <= node.partArea;
      if (isFinished) layout.placements.push({ itemIndex: node.itemIndex, piece });
      else unfinished.push({ piece, node, axis: getCrossAxis(axis) });
      if (meter.spend(20)) yield;
    }
    if (rest) layout.leftovers.push(rest);
    for (let index = unfinished.length - 1; index >= 0; index--) stack.push(unfinished[index]);
  }
  return layout;
}
