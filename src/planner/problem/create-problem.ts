import { getArea, getShortestSide, type Size } from '@/model/geometry';

import { canRotate, getAppliedTrim, getUsableSize } from '../fit';
import { createLeaf } from '../solution/cut-tree';
import { sortInSlices } from '../task/sort-in-slices';
import type { Task, WorkMeter } from '../task/work-meter';
import type { JobStock, PlanningJob } from '../types';
import { findMisfitReasons } from './misfit-reason';
import {
  type Bin,
  type BinShape,
  fitsEitherWay,
  type Item,
  type PaddedSize,
  type Problem,
  type StockCost,
} from './problem';

type GetStockCost = (stock: JobStock, stockIndex: number) => StockCost;

const MAX_TESTED_ITEM_COUNT = 100;

function addKerf({ length, width }: Size, kerf: number): PaddedSize {
  const paddedWidth = width === null ? 1 : width + kerf;
  return { length: length + kerf, width: paddedWidth, area: (length + kerf) * paddedWidth };
}

function* createItems(job: PlanningJob, misfitReasons: Problem['misfitReasons'], meter: WorkMeter): Task<Item[]> {
  const { parts, kerf } = job;
  const hasGrainStock = job.stock.some((stock) => stock.hasGrain);
  const sizes: PaddedSize[] = [];
  for (const part of parts) {
    sizes.push(addKerf(part, kerf));
    if (meter.spend(4)) yield;
  }
  const compareAreas = (first: number, second: number): number => sizes[second].area - sizes[first].area;
  const largestFirst = yield* sortInSlices([...parts.keys()], compareAreas, meter);
  const itemsByShape = new Map<string, Item>();
  for (const partIndex of largestFirst) {
    const part = parts[partIndex];
    if (meter.spend(30)) yield;
    if (misfitReasons[partIndex] !== null || part.quantity === 0) continue;
    const canRotateOnGrain = canRotate(part, hasGrainStock);
    const size = sizes[partIndex];
    // A part that rotates everywhere has the same shape whichever side was entered as its length.
    const isSwapped = canRotateOnGrain && size.width > size.length;
    const length = isSwapped ? size.width : size.length;
    const width = isSwapped ? size.length : size.width;
    const shape = `${length},${width},${canRotateOnGrain}`;
    const item = itemsByShape.get(shape) ?? {
      length,
      width,
      area: length * width,
      quantity: 0,
      canRotateOnGrain: canRotateOnGrain && length !== width,
      canRotateOnPlain: canRotate(part, false) && length !== width,
      leaf: createLeaf(itemsByShape.size, length, width, getArea(part)),
      rotatedLeaf: createLeaf(itemsByShape.size, width, length, getArea(part)),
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

/** False only where no item fits. It tests the smallest items alone, to stay linear in the size of the job. */
function* mayHoldItem(items: Item[], bin: BinShape, meter: WorkMeter): Task<boolean> {
  for (let count = 1; count <= items.length; count++) {
    if (count > MAX_TESTED_ITEM_COUNT || fitsEitherWay(items[items.length - count], bin)) return true;
    if (meter.spend(3)) yield;
  }
  return false;
}

function* createBins(job: PlanningJob, items: Item[], getStockCost: GetStockCost, meter: WorkMeter): Task<Bin[]> {
  const binsByShape = new Map<string, Bin>();
  for (const [stockIndex, stock] of job.stock.entries()) {
    if (meter.spend(40)) yield;
    const usableSize = getUsableSize(stock, job.trim);
    const { length, width } = addKerf(usableSize, job.kerf);
    if (stock.quantity === 0 || getShortestSide(usableSize) <= 0) continue;
    if (!(yield* mayHoldItem(items, { length, width, hasGrain: stock.hasGrain }, meter))) continue;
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
  const bins = yield* createBins(job, items, getStockCost ?? getDefaultCost, meter);
  return { job, items, bins, misfitReasons };
}
