import { formatLength, formatSize } from '@/lib/length/format-length';
import { joinDetails } from '@/lib/text/phrases';
import type { Unit } from '@/model/enums';
import type { NearMiss } from '@/planner/offcuts/match-pieces';
import type { PieceSource } from '@/workflows/stock/lineage';
import type { SuggestedPiece } from '@/workflows/suggestions';

export function describeSource({ projectName, isProjectDeleted }: PieceSource): string {
  return isProjectDeleted ? `${projectName} (project deleted)` : projectName;
}

/** Size, location and the job that the piece came from. */
export function describeSuggestedPiece({ stock, source }: SuggestedPiece, unit: Unit): string {
  return joinDetails(formatSize(stock, unit), stock.location, source && `from ${describeSource(source)}`);
}

export function describeNearMiss(nearMiss: NearMiss<SuggestedPiece>, unit: Unit): string {
  const { stock, reservedForName } = nearMiss.piece;
  const name = stock.code ?? 'New stock';
  if (nearMiss.type !== 'too_small') {
    return nearMiss.type === 'reserved'
      ? `${name} fits, but is reserved for ${reservedForName}`
      : `${name} fits if grain is unlocked`;
  }
  const { length, width } = nearMiss.shortfall;
  const deficits = [
    length > 0 && `${formatLength(length, unit)} short`,
    width > 0 && `${formatLength(width, unit)} too narrow`,
  ];
  return `${name} is ${deficits.filter(Boolean).join(' and ')}`;
}
