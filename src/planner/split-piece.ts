import type { Rectangle } from '@/model/geometry';

import type { PlannedCut } from './types';

export interface CutResult {
  /** The piece on the low-coordinate side of the cut. */
  near: Rectangle | null;
  /** The region that the cut destroys: the kerf, or the whole trim strip. */
  removed: Rectangle;
  /** The piece on the high-coordinate side; null where the kerf consumes it. */
  far: Rectangle | null;
}

function sliceRectangle(piece: Rectangle, axis: PlannedCut['axis'], from: number, to: number): Rectangle {
  return axis === 'x'
    ? { x: from, y: piece.y, length: to - from, width: piece.width }
    : { x: piece.x, y: from, length: piece.length, width: to - from };
}

export function splitPiece({ type, axis, position, piece }: PlannedCut, kerf: number): CutResult {
  const start = axis === 'x' ? piece.x : piece.y;
  const end = start + (axis === 'x' ? piece.length : piece.width);
  const removedStart = type === 'trim_start' ? start : position;
  const removedEnd = { trim_start: position, trim_end: end, split: Math.min(position + kerf, end) }[type];
  return {
    near: removedStart > start ? sliceRectangle(piece, axis, start, removedStart) : null,
    removed: sliceRectangle(piece, axis, removedStart, removedEnd),
    far: removedEnd < end ? sliceRectangle(piece, axis, removedEnd, end) : null,
  };
}
