import { getArea, type Size } from '@/model/geometry';

import { canFit } from '../fit';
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

function findTooSmallPiece<Piece extends RackPiece>(
  part: PartShape,
  pieces: Piece[],
  tolerance: number,
): NearMiss<Piece> | null {
  const reducedPart = { ...part, length: part.length - tolerance, width: part.width && part.width - tolerance };
  const misses = pieces
    .filter((piece) => canFit(reducedPart, piece, piece.hasGrain))
    .map((piece) => ({ piece, shortfall: measureShortfall(part, piece, piece.hasGrain) }))
    .sort((first, second) => getTotalShortfall(first.shortfall) - getTotalShortfall(second.shortfall));
  return misses.length > 0 ? { type: 'too_small', ...misses[0] } : null;
}

/** `tolerance` is the most by which a side may fall short and still count as a near miss. */
export function matchPieces<Piece extends RackPiece>(
  parts: PartShape[],
  pieces: Piece[],
  tolerance: number,
): PartMatch<Piece>[] {
  const smallestFirst = [...pieces].sort((first, second) => getArea(first) - getArea(second));
  const freePieces = smallestFirst.filter((piece) => !piece.isReserved);
  const reservedPieces = smallestFirst.filter((piece) => piece.isReserved);

  function findNearMiss(part: PartShape): NearMiss<Piece> | null {
    const unlockedPart = { ...part, grainLocked: false };
    const crossGrainPiece = part.grainLocked && freePieces.find((piece) => canFit(unlockedPart, piece, piece.hasGrain));
    if (crossGrainPiece) return { type: 'grain_locked', piece: crossGrainPiece };
    const reservedPiece = reservedPieces.find((piece) => canFit(part, piece, piece.hasGrain));
    if (reservedPiece) return { type: 'reserved', piece: reservedPiece };
    return findTooSmallPiece(part, freePieces, tolerance);
  }

  return parts.map((part) => {
    const fits = freePieces.filter((piece) => canFit(part, piece, piece.hasGrain));
    return { fits, nearMiss: fits.length > 0 ? null : findNearMiss(part) };
  });
}
