import { sumBy } from '@/model/collections';
import type { UnplacedReason } from '@/model/enums';

import type { CutNode } from '../solution/cut-tree';
import { findFirstIndex } from '../task/binary-search';
import type { PlanningJob } from '../types';

/**
 * A size with one kerf added to each side. Padded items that tile a padded bin are exactly one kerf apart and need
 * none at the edge, so the searches never see the kerf. A linear size has a width of 1.
 */
export interface PaddedSize {
  length: number;
  width: number;
  area: number;
}

/** All the parts of one shape. */
export interface Item extends PaddedSize {
  quantity: number;
  canRotateOnGrain: boolean;
  canRotateOnPlain: boolean;
  leaf: CutNode;
  rotatedLeaf: CutNode;
  partIndexes: number[];
}

export interface StockCost {
  /** Whether opening a piece adds to the count that the search minimises first. */
  isNew: boolean;
  /** What opening a piece adds to the area that the search minimises second. */
  areaCost: number;
}

/** All the stock of one shape and cost. Its size is the usable size. */
export interface Bin extends PaddedSize, StockCost {
  quantity: number;
  hasGrain: boolean;
  trim: number;
  stockIndexes: number[];
}

export type BinShape = Pick<Bin, 'length' | 'width' | 'hasGrain'>;

export interface Problem {
  job: PlanningJob;
  /** Largest first. Each fits at least one bin. */
  items: Item[];
  /** In opening order: offcuts from the smallest, then new stock from the largest. */
  bins: Bin[];
  /** By part index; null for the parts in `items`. */
  misfitReasons: (UnplacedReason | null)[];
}

export function sumItemAreas(items: readonly Item[]): number {
  return sumBy(items, (item) => item.area * item.quantity);
}

/** The kerf that is added to widths. */
export function getSideKerf({ kind, kerf }: PlanningJob): number {
  return kind === 'sheet' ? kerf : 0;
}

/** The offcuts are the first bins. */
export function countOffcutBins({ bins }: Problem): number {
  return findFirstIndex(bins, (bin) => bin.isNew);
}

export function canRotateIn(item: Item, bin: BinShape): boolean {
  return bin.hasGrain ? item.canRotateOnGrain : item.canRotateOnPlain;
}

export function fitsUnrotated(size: { length: number; width: number }, bin: BinShape): boolean {
  return size.length <= bin.length && size.width <= bin.width;
}

export function fitsRotated(item: Item, bin: BinShape): boolean {
  return item.width <= bin.length && item.length <= bin.width && canRotateIn(item, bin);
}

export function fitsEitherWay(item: Item, bin: BinShape): boolean {
  return fitsUnrotated(item, bin) || fitsRotated(item, bin);
}
