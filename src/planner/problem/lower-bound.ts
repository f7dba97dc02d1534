import type { Task, WorkMeter } from '../task/work-meter';
import {
  type Bin,
  type BinShape,
  fitsEitherWay,
  fitsRotated,
  fitsUnrotated,
  type Item,
  type Problem,
  sumItemAreas,
} from './problem';

/** Maps a size to a fraction of the capacity, such that sizes that fit together never sum to more than 1. */
type DualFeasibleFunction = (size: number) => number;

/** An item's mapped side in each orientation; Infinity where that orientation does not fit. */
interface MappedSides {
  unrotated: Float64Array;
  rotated: Float64Array;
}

const MAX_ROUNDING_ORDER = 5;
const MAX_THRESHOLD_COUNT = 12;
/** Limits (functions per axis)² × items. */
const MAX_EVALUATION_COUNT = 100_000;

/** Rounds up, ignoring floating-point error just above an integer. */
export function roundUpBound(bound: number): number {
  return Math.max(0, Math.ceil(bound - 1e-7));
}

/** The functions of Fekete and Schepers: rounding to multiples of 1/k, and dropping sizes below a threshold. */
function listFunctions(capacity: number, sizes: number[]): DualFeasibleFunction[] {
  const functions: DualFeasibleFunction[] = [(size) => size / capacity];
  for (let order = 1; order <= MAX_ROUNDING_ORDER; order++) {
    functions.push((size) => {
      const scaled = size * (order + 1);
      return scaled % capacity === 0 ? size / capacity : Math.floor(scaled / capacity) / order;
    });
  }
  const largeSizes = Int32Array.from(
    new Set(sizes.filter((size) => 2 * size > capacity + 1 && size < capacity)),
  ).sort();
  const stride = Math.ceil(largeSizes.length / MAX_THRESHOLD_COUNT);
  for (let index = 0; index < largeSizes.length; index += stride) {
    const largeSize = largeSizes[index];
    functions.push((size) => {
      if (size >= largeSize) return 1;
      return size > capacity - largeSize ? size / capacity : 0;
    });
  }
  return functions;
}

function* mapSides(items: Item[], bin: BinShape, side: 'length' | 'width', meter: WorkMeter): Task<MappedSides[]> {
  const otherSide = side === 'length' ? 'width' : 'length';
  const sizes: number[] = [];
  for (const item of items) {
    sizes.push(fitsUnrotated(item, bin) ? item[side] : 0, fitsRotated(item, bin) ? item[otherSide] : 0);
    if (meter.spend(6)) yield;
  }
  const functionCount = Math.ceil(Math.sqrt(MAX_EVALUATION_COUNT / items.length));
  const mappings: MappedSides[] = [];
  for (const mapSize of listFunctions(bin[side], sizes).slice(0, functionCount)) {
    const unrotated = new Float64Array(items.length);
    const rotated = new Float64Array(items.length);
    for (let index = 0; index < items.length; index++) {
      unrotated[index] = sizes[2 * index] > 0 ? mapSize(sizes[2 * index]) : Infinity;
      rotated[index] = sizes[2 * index + 1] > 0 ? mapSize(sizes[2 * index + 1]) : Infinity;
      if (meter.spend(5)) yield;
    }
    mappings.push({ unrotated, rotated });
  }
  return mappings;
}

/** Any pair of dual feasible functions, one per axis, gives an area bound on the mapped items. */
function* getShapeBound(items: Item[], bin: BinShape, meter: WorkMeter): Task<number> {
  const lengthMappings = yield* mapSides(items, bin, 'length', meter);
  const widthMappings = yield* mapSides(items, bin, 'width', meter);
  let bound = 0;
  for (const lengths of lengthMappings) {
    for (const widths of widthMappings) {
      let total = 0;
      for (let index = 0; index < items.length; index++) {
        const unrotated = lengths.unrotated[index] * widths.unrotated[index];
        const rotated = lengths.rotated[index] * widths.rotated[index];
        total += items[index].quantity * (unrotated < rotated ? unrotated : rotated);
      }
      bound = Math.max(bound, total);
      if (meter.spend(2 + 2 * items.length)) yield;
    }
  }
  return roundUpBound(bound);
}

/** Fills the offcuts and then the largest new pieces as if the items were liquid. */
function getAreaBound({ items, bins }: Problem): number {
  let remainingArea = sumItemAreas(items);
  let newCount = 0;
  for (const bin of bins) {
    if (remainingArea <= 0) break;
    const count = Math.min(bin.quantity, Math.ceil(remainingArea / bin.area));
    remainingArea -= count * bin.area;
    if (bin.isNew) newCount += count;
  }
  return remainingArea > 0 ? Infinity : newCount;
}

/** The smallest shape that holds whatever any of `bins` holds. */
function getEnvelope(bins: Bin[]): BinShape {
  return {
    length: bins.reduce((max, bin) => Math.max(max, bin.length), 0),
    width: bins.reduce((max, bin) => Math.max(max, bin.width), 0),
    hasGrain: bins.every((bin) => bin.hasGrain),
  };
}

/** No plan places every item on fewer new pieces than this. Infinity where the stock certainly cannot hold them. */
export function* getNewCountBound(problem: Problem, meter: WorkMeter): Task<number> {
  const bins = problem.bins.filter((bin) => bin.quantity > 0);
  const offcutEnvelope = getEnvelope(bins.filter((bin) => !bin.isNew));
  const newStockItems: Item[] = [];
  for (const item of problem.items) {
    if (item.quantity > 0 && !fitsEitherWay(item, offcutEnvelope)) newStockItems.push(item);
    if (meter.spend(4)) yield;
  }
  const shapeBound = yield* getShapeBound(newStockItems, getEnvelope(bins.filter((bin) => bin.isNew)), meter);
  return Math.max(getAreaBound(problem), shapeBound);
}
