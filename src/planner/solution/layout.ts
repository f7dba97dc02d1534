import type { Rectangle } from '@/model/geometry';

import type { Problem } from '../problem/problem';
import { splitPiece } from '../split-piece';
import { sortInSlices } from '../task/sort-in-slices';
import type { Task, WorkMeter } from '../task/work-meter';
import type { PlannedCut } from '../types';
import {
  type Axis,
  createGroup,
  type CutNode,
  getCrossAxis,
  getExtent,
  type GroupNode,
  isGroup,
  type Pattern,
} from './cut-tree';

/** A pattern in real coordinates, before its items and bin are mapped to the job's parts and stock. */
export interface Layout {
  placements: { itemIndex: number; piece: Rectangle }[];
  cuts: PlannedCut[];
  leftovers: Rectangle[];
}

interface PendingPiece {
  piece: Rectangle;
  group: GroupNode;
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

/** Largest first, which puts equal fence settings together. Equal strips then follow their first item. */
function compareSawingOrder(first: CutNode, second: CutNode, axis: Axis): number {
  const crossAxis = getCrossAxis(axis);
  return (
    getExtent(second, axis) - getExtent(first, axis) ||
    getExtent(second, crossAxis) - getExtent(first, crossAxis) ||
    getFirstItem(first) - getFirstItem(second)
  );
}

function getFirstItem(node: CutNode): number {
  return isGroup(node) ? getFirstItem(node.children[0]) : node.itemIndex;
}

/**
 * Derives placements, cuts and leftovers from a cut tree. All the parallel cuts of a piece are made while it is in
 * hand; then each strip is finished before the next is picked up.
 */
export function* buildLayout(problem: Problem, pattern: Pattern, meter: WorkMeter): Task<Layout> {
  const { kerf } = problem.job;
  const layout: Layout = { placements: [], cuts: [], leftovers: [] };
  const stack: PendingPiece[] = [{ piece: trimStock(problem, pattern.binIndex, layout.cuts), group: pattern.root }];

  for (let pending = stack.pop(); pending; pending = stack.pop()) {
    const { axis, children } = pending.group;
    const sorted = yield* sortInSlices(children, (first, second) => compareSawingOrder(first, second, axis), meter);
    const strips: PendingPiece[] = [];
    let rest: Rectangle | null = pending.piece;
    for (const child of sorted) {
      if (!rest) throw new RangeError(`The cut tree overflows bin ${pattern.binIndex}`);
      const distance = getExtent(child, axis) - kerf;
      const cut: PlannedCut = { type: 'split', axis, position: rest[axis] + distance, piece: rest };
      if (distance < getExtent(rest, axis)) layout.cuts.push(cut);
      const { near, far } = splitPiece(cut, kerf);
      const piece = near ?? rest;
      rest = far;

      if (isGroup(child)) {
        strips.push({ piece, group: child });
      } else if (piece.length + kerf > child.length || piece.width + kerf > child.width) {
        strips.push({ piece, group: createGroup(getCrossAxis(axis), [child]) });
      } else {
        layout.placements.push({ itemIndex: child.itemIndex, piece });
      }
      if (meter.spend(30)) yield;
    }
    if (rest) layout.leftovers.push(rest);
    for (let index = strips.length - 1; index >= 0; index--) stack.push(strips[index]);
  }
  return layout;
}
