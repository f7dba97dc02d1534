import type { Rectangle } from '@/model/geometry';
import { MAX_DIMENSION } from '@/model/limits';

import type { JobStock, PlannedCut, PlannedLayout, PlannedPlacement, PlanningJob } from '../types';
import type { Check, ViolationReport } from './violation';

/** The loose pieces of one layout. They never overlap, so a corner identifies a piece. */
class PieceSet {
  private readonly piecesByCorner = new Map<number, Rectangle>();

  get size(): number {
    return this.piecesByCorner.size;
  }

  /** Ignores a piece that the blade consumed. */
  add(piece: Rectangle): void {
    if (piece.length > 0 && piece.width > 0) this.piecesByCorner.set(getCornerKey(piece), piece);
  }

  has(piece: Rectangle): boolean {
    const found = this.piecesByCorner.get(getCornerKey(piece));
    return found?.x === piece.x && found.length === piece.length && found.width === piece.width;
  }

  delete(piece: Rectangle): boolean {
    return this.has(piece) && this.piecesByCorner.delete(getCornerKey(piece));
  }
}

interface Replay {
  job: PlanningJob;
  stock: JobStock;
  usable: Rectangle;
  pieces: PieceSet;
  report: ViolationReport;
}

function getCornerKey({ x, y }: Rectangle): number {
  return y * (MAX_DIMENSION + 1) + x;
}

function replayCut({ job, pieces, report }: Replay, { type, axis, position, piece }: PlannedCut): void {
  const { x, y, length, width } = piece;
  const start = axis === 'x' ? x : y;
  const end = axis === 'x' ? x + length : y + width;
  if (!Number.isInteger(position) || position <= start || position >= end || !pieces.delete(piece)) {
    report.addViolation('cut', `the cut at ${axis} = ${position} crosses no piece from edge to edge`);
    return;
  }
  const addSpan = (from: number, to: number): void =>
    pieces.add(axis === 'x' ? { x: from, y, length: to - from, width } : { x, y: from, length, width: to - from });
  if (type !== 'trim_start') addSpan(start, position);
  if (type !== 'trim_end') addSpan(type === 'split' ? position + job.kerf : position, end);
}

function takePart({ job, stock, usable, pieces, report }: Replay, placement: PlannedPlacement): void {
  const { partIndex, x, y, rotated } = placement;
  const part = job.parts[partIndex];
  // The count check reports an unknown part.
  if (!part) return;
  const length = rotated ? (part.width ?? 1) : part.length;
  const width = rotated ? part.length : (part.width ?? 1);
  if (rotated && (part.width === null || (part.grainLocked && stock.hasGrain))) {
    report.addViolation('grain', `part ${partIndex} may not rotate`);
  }
  if (x < usable.x || y < usable.y || x + length > usable.x + usable.length || y + width > usable.y + usable.width) {
    report.addViolation('bounds', `part ${partIndex} at ${x}, ${y} leaves the usable area`);
  }
  if (!pieces.delete({ x, y, length, width })) {
    report.addViolation('size', `the cuts do not free part ${partIndex} at ${x}, ${y}`);
  }
}

/** Saws `stock` by the layout's cuts, then takes every part and leftover from the resulting pieces. */
export function* replayLayout(
  job: PlanningJob,
  stock: JobStock,
  { cuts, placements, leftovers }: PlannedLayout,
  report: ViolationReport,
): Check {
  const stockWidth = stock.width ?? 1;
  const endTrim = stock.isOffcut ? 0 : job.trim;
  const sideTrim = job.kind === 'sheet' ? endTrim : 0;
  const usable = { x: endTrim, y: sideTrim, length: stock.length - 2 * endTrim, width: stockWidth - 2 * sideTrim };
  const pieces = new PieceSet();
  const replay: Replay = { job, stock, usable, pieces, report };
  pieces.add({ x: 0, y: 0, length: stock.length, width: stockWidth });

  let cutIndex = 0;
  while (cutIndex < cuts.length && cuts[cutIndex].type !== 'split') replayCut(replay, cuts[cutIndex++]);
  if (!pieces.has(usable)) report.addViolation('trim', `the trim cuts do not remove ${endTrim} from each edge`);
  for (; cutIndex < cuts.length; cutIndex++) {
    if (cuts[cutIndex].type !== 'split') report.addViolation('trim', `trim cut ${cutIndex} follows a split`);
    replayCut(replay, cuts[cutIndex]);
    if (report.countStep()) yield;
  }

  for (const placement of placements) {
    takePart(replay, placement);
    if (report.countStep()) yield;
  }
  for (const leftover of leftovers) {
    if (!pieces.delete(leftover)) report.addViolation('leftover', `no piece remains at ${leftover.x}, ${leftover.y}`);
    if (report.countStep()) yield;
  }
  if (pieces.size > 0) report.addViolation('leftover', `${pieces.size} remaining pieces are not listed`);
}
