import type { StockKind } from './enums';

/** Length follows the grain, so the two sides are never sorted. `width` is null for linear stock. */
export interface Size {
  length: number;
  width: number | null;
}

/**
 * A region of one stock piece, measured from its untrimmed corner. x and `length` run along the stock's length.
 * On linear stock y is 0 and `width` is 1, so an area equals a length.
 */
export interface Rectangle {
  x: number;
  y: number;
  length: number;
  width: number;
}

export function getArea(size: Size): number {
  return size.length * (size.width ?? 1);
}

export function getShortestSide(size: Size): number {
  return Math.min(size.length, size.width ?? size.length);
}

/** Identifies a piece within its layout. */
export function getRectangleKey({ x, y, length, width }: Size & Pick<Rectangle, 'x' | 'y'>): string {
  return `${x},${y},${length},${width ?? 1}`;
}

export function isSizeOfKind(size: Size, kind: StockKind): boolean {
  return (size.width === null) === (kind === 'linear');
}

export function assertSizeMatchesKind(size: Size, kind: StockKind): void {
  if (!isSizeOfKind(size, kind)) throw new Error(`width ${size.width} is invalid for kind "${kind}"`);
}
