import type { Size } from '@/model/geometry';

import { canRotate } from '../fit';
import type { PartShape } from '../types';

/** By how much a part's own length and width exceed a piece. Both are 0 where it fits. */
export interface Shortfall {
  length: number;
  width: number;
}

export function getTotalShortfall({ length, width }: Shortfall): number {
  return length + width;
}

function measureAgainst(part: PartShape, availableLength: number, availableWidth: number): Shortfall {
  return {
    length: Math.max(0, part.length - availableLength),
    width: Math.max(0, (part.width ?? 1) - availableWidth),
  };
}

/** Measures in the permitted orientation that comes closest to fitting. */
export function measureShortfall(part: PartShape, usableSize: Size, stockHasGrain: boolean): Shortfall {
  const upright = measureAgainst(part, usableSize.length, usableSize.width ?? 1);
  if (!canRotate(part, stockHasGrain)) return upright;
  const rotated = measureAgainst(part, usableSize.width ?? 1, usableSize.length);
  return getTotalShortfall(rotated) < getTotalShortfall(upright) ? rotated : upright;
}
