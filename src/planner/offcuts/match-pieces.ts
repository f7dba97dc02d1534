import { getArea, type Size } from '@/model/geometry';

import { canFit } from '../fit';
import { findFirstIndex } from '../task/binary-search';
import type { PartShape } from '../types';
import { getTotalShortfall, measureShortfall, type Shortfall } from './shortfall';

/** A piece in the rack, at its usable size. */
export interface RackPiece extends Size {
  hasGrain: boolean;
  /** Held by another project. */
  isReserved: boolean;
}

export type NearMiss<Piece> =
  { type: 'grain_locked' | 'reserved'; piece: Piece } | { type: 'too_small'; piece: Piece; shortfall: Shortfall };

export interface PartMatch<Piece> {
  /** Every unreserved piece that holds the part, smallest first, which puts a piece that needs no cut first. */
  fits: Piece[];
  /** Only where `fits` is empty. */
  nearMiss: NearMiss<Piece> | null;
}

/** `pieces` is sorted by area, so those too small for `part` are skipped without a look at each. */
function listPiecesWithArea<Piece extends RackPiece>(part: Size, pieces: Piece[]): Piece[] {
  return pieces.slice(findFirstIndex(pieces, (piece) => getArea(piece) >= getArea(part)));
}

function findNearMiss<Piece extends RackPiece>(
  part: PartShape,
  pieces: Piece[],
  tolerance: number,
): NearMiss<Piece> | null {
  const reduceSide = (side: number): number => Math.max(1, side - tolerance);
  const reducedPart = {
    length: reduceSide(part.length),
    width: part.width && reduceSide(part.width),
    grainLocked: part.grainLocked,
  };
  const candidates = listPiecesWithArea(reducedPart, pieces).filter((piece) => canFit(reducedPart, piece, false));
  const freeCandidates = candidates.filter((piece) => !piece.isReserved);

  const crossGrainPiece = freeCandidates.find((piece) => canFit(part, piece, false));
  if (crossGrainPiece) return { type: 'grain_locked', piece: crossGrainPiece };
  const reservedPiece = candidates.find((piece) => canFit(part, piece, piece.hasGrain));
  if (reservedPiece) return { type: 'reserved', piece: reservedPiece };

  const [closest] = freeCandidates
    .filter((piece) => canFit(reducedPart, piece, piece.hasGrain))
    .map((piece) => ({ piece, shortfall: measureShortfall(part, piece, piece.hasGrain) }))
    .sort((first, second) => getTotalShortfall(first.shortfall) - getTotalShortfall(second.shortfall));
  return closest ? { type: 'too_small', ...closest } : null;
}

/** `tolerance` is the most by which a side may fall short and still count as a near miss. */
export function matchPieces<Piece extends RackPiece>(
  parts: PartShape[],
  pieces: Piece[],
  tolerance: number,
): PartMatch<Piece>[] {
  const smallestFirst = [...pieces].sort((first, second) => getArea(first) - getArea(second));
  return parts.map((part) => {
    const fits = listPiecesWithArea(part, smallestFirst).filter(
      (piece) => !piece.isReserved && canFit(part, piece, piece.hasGrain),
    );
    return { fits, nearMiss: fits.length > 0 ? null : findNearMiss(part, smallestFirst, tolerance) };
  });
}
