import type { Size } from '@/model/geometry';

import type { PartShape, StockShape } from './types';

/** Offcuts take no trim, because their edges are already cut. */
export function getAppliedTrim(stock: Pick<StockShape, 'isOffcut'>, trim: number): number {
  return stock.isOffcut ? 0 : trim;
}

export function getUsableSize(stock: StockShape, trim: number): Size {
  const margin = 2 * getAppliedTrim(stock, trim);
  return { length: stock.length - margin, width: stock.width === null ? null : stock.width - margin };
}

/** A grain lock binds only on stock that has grain. */
export function canRotate(part: PartShape, stockHasGrain: boolean): boolean {
  return part.width !== null && !(part.grainLocked && stockHasGrain);
}

/** The single definition of "fits", shared by the planner and the offcut suggestions. */
export function canFit(part: PartShape, usableSize: Size, stockHasGrain: boolean): boolean {
  const partWidth = part.width ?? 1;
  const usableWidth = usableSize.width ?? 1;
  if (part.length <= usableSize.length && partWidth <= usableWidth) return true;
  return partWidth <= usableSize.length && part.length <= usableWidth && canRotate(part, stockHasGrain);
}
