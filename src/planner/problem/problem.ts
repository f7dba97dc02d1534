import type { UnplacedReason } from '@/model/enums';
import { getArea } from '@/model/geometry';

import { canRotate, getAppliedTrim, getUsableSize } from '../fit';
import { createLeaf, type CutNode } from '../solution/cut-tree';
import { sortInSlices } from '../task/sort-in-slices';
import type { Task, WorkMeter } from '../task/work-meter';
import type { JobStock, PlanningJob } from '../types';
import { findMisfitReasons } from './misfit-reason';

/**
 * A size with one kerf added to each side. Padded items that tile a padded bin are exactly one kerf apart and need
 * none at the edge, so the searches never see the kerf. Linear sizes all have the same width.
 */
export interface PaddedSize {
  length: number;
  width: number;
  area: number;
}

/** All the parts of one shape. */
export interface Item extends PaddedSize {
  quantity: number;
  /** Area without the kerf. */
  partArea: number;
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

export type GetStockCost = (stock: JobStock, stockIndex: number) => StockCost;

export function sumQuantities(rows: readonly { quantity: number }[]): number {
  return rows.reduce((sum, row) => sum + row.quantity, 0);
}

export function sumItemAreas(items: readonly Item[]): number {
  return items.reduce((sum, item) => sum + item.area * item.quantity, 0);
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

function* createItems(job: PlanningJob, misfitReasons: Problem['misfitReasons'], meter: WorkMeter): Task<Item[]> {
  const { parts, kerf } = job;
  const hasGrainStock = job.stock.some((stock) => stock.hasGrain);
  const areas = parts.map(({ length, width }) => (length + kerf) * ((width ?? 1) + kerf));
  const largestFirst = yield* sortInSlices([...parts.keys()], (first, second) => areas[second] - areas[first], meter);
  const itemsByShape = new Map<string, Item>();
  for (const partIndex of largestFirst) {
    const part = parts[partIndex];
    if (meter.spend(30)) yield;
    if (misfitReasons[partIndex] !== null || part.quantity === 0) continue;
    const canRotateOnGrain = canRotate(part, hasGrainStock);
    const partWidth = part.width ?? 1;
    // A part that rotates everywhere has the same shape whichever side was entered as its length.
    const isSwapped = canRotateOnGrain && partWidth > part.length;
    const length = (isSwapped ? partWidth : part.length) + kerf;
    const width = (isSwapped ? part.length : partWidth) + kerf;
    const shape = `${length},${width},${canRotateOnGrain}`;
    const item = itemsByShape.get(shape) ?? {
      length,
      width,
      area: length * width,
      quantity: 0,
      partArea: getArea(part),
      canRotateOnGrain: canRotateOnGrain && length !== width,
      canRotateOnPlain: canRotate(part, false) && length !== width,
      leaf: createLeaf(itemsByShape.size, length, width),
      rotatedLeaf: createLeaf(itemsByShape.size, width, length),
      partIndexes: [],
    };
    item.quantity += part.quantity;
    item.partIndexes.push(partIndex);
    itemsByShape.set(shape, item);
  }
  return [...itemsByShape.values()];
}

function compareOpeningOrder(first: Bin, second: Bin): number {
  return Number(first.isNew) - Number(second.isNew) || (first.area - second.area) * (first.isNew ? -1 : 1);
}

function* createBins(job: PlanningJob, getStockCost: GetStockCost, meter: WorkMeter): Task<Bin[]> {
  const binsByShape = new Map<string, Bin>();
  for (const [stockIndex, stock] of job.stock.entries()) {
    if (meter.spend(40)) yield;
    const usableSize = getUsableSize(stock, job.trim);
    const length = usableSize.length + job.kerf;
    const width = (usableSize.width ?? 1) + job.kerf;
    if (stock.quantity === 0 || Math.min(length, width) <= job.kerf) continue;
    const { isNew, areaCost } = getStockCost(stock, stockIndex);
    const shape = `${length},${width},${stock.hasGrain},${stock.isOffcut},${isNew}`;
    const bin = binsByShape.get(shape) ?? {
      length,
      width,
      area: length * width,
      isNew,
      areaCost,
      quantity: 0,
      hasGrain: stock.hasGrain,
      trim: getAppliedTrim(stock, job.trim),
      stockIndexes: [],
    };
    bin.quantity += stock.quantity;
    bin.stockIndexes.push(stockIndex);
    binsByShape.set(shape, bin);
  }
  return yield* sortInSlices([...binsByShape.values()], compareOpeningOrder, meter);
}

export function* createProblem(job: PlanningJob, meter: WorkMeter, getStockCost?: GetStockCost): Task<Problem> {
  const getDefaultCost: GetStockCost = (stock) => ({
    isNew: !stock.isOffcut,
    areaCost: getArea(getUsableSize(stock, job.trim)),
  });
  const misfitReasons = yield* findMisfitReasons(job, meter);
  const items = yield* createItems(job, misfitReasons, meter);
  const bins = yield* createBins(job, getStockCost ?? getDefaultCost, meter);
  return { job, items, bins, misfitReasons };
}
