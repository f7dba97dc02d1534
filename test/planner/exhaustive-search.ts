// A brute-force optimum for jobs of a few pieces. It shares no code with the planner.
import type { JobPart, JobStock, PlanningJob } from '@/planner/types';

type Box = [length: number, width: number];

export interface Optimum {
  placedArea: number;
  placedCount: number;
  newStockCount: number;
  wasteArea: number;
}

function expandQuantities<Row extends { quantity: number }>(rows: Row[]): Row[] {
  return rows.flatMap((row) => Array<Row>(row.quantity).fill(row));
}

function listNonEmptySubsets(mask: number): number[] {
  const subsets: number[] = [];
  for (let subset = mask; subset > 0; subset = (subset - 1) & mask) subsets.push(subset);
  return subsets;
}

/** For each subset of `parts`, as a bit mask, the minimal boxes that hold it with edge-to-edge cuts. */
function listBoxes(parts: JobPart[], kerf: number, hasGrain: boolean): Box[][] {
  const boxesByMask: Box[][] = [[]];
  for (let mask = 1; mask < 2 ** parts.length; mask++) {
    const boxes: Box[] = [];
    const single: JobPart | undefined = parts[Math.log2(mask)];
    if (single) boxes.push([single.length, single.width ?? 1]);
    if (single?.width && !(single.grainLocked && hasGrain)) boxes.push([single.width, single.length]);
    for (const subset of listNonEmptySubsets(mask).slice(1)) {
      for (const first of boxesByMask[subset]) {
        for (const second of boxesByMask[mask ^ subset]) {
          boxes.push([first[0] + kerf + second[0], Math.max(first[1], second[1])]);
          boxes.push([Math.max(first[0], second[0]), first[1] + kerf + second[1]]);
        }
      }
    }
    const minimal: Box[] = [];
    for (const box of boxes.sort((first, second) => first[0] - second[0] || first[1] - second[1])) {
      if (minimal.every((other) => box[1] < other[1])) minimal.push(box);
    }
    boxesByMask.push(minimal);
  }
  return boxesByMask;
}

function getUsableBox({ length, width, isOffcut }: JobStock, trim: number): Box {
  const margin = isOffcut ? 0 : 2 * trim;
  return [length - margin, width === null ? 1 : width - margin];
}

function compareOptima(first: Optimum, second: Optimum): number {
  return (
    second.placedArea - first.placedArea ||
    second.placedCount - first.placedCount ||
    first.newStockCount - second.newStockCount ||
    first.wasteArea - second.wasteArea
  );
}

/** Tries every assignment of parts to stock pieces, ranked as `fewer_new` ranks them. */
export function findOptimum(job: PlanningJob): Optimum {
  const parts = expandQuantities(job.parts);
  const bestByMask = new Map<number, Optimum>([[0, { placedArea: 0, placedCount: 0, newStockCount: 0, wasteArea: 0 }]]);
  for (const stock of expandQuantities(job.stock)) {
    const [length, width] = getUsableBox(stock, job.trim);
    const boxesByMask = listBoxes(parts, job.kerf, stock.hasGrain);
    for (const [placedMask, previous] of [...bestByMask]) {
      for (const subset of listNonEmptySubsets(2 ** parts.length - 1 - placedMask)) {
        if (!boxesByMask[subset].some((box) => box[0] <= length && box[1] <= width)) continue;
        const added = parts.filter((_, index) => subset & (1 << index));
        const addedArea = added.reduce((sum, part) => sum + part.length * (part.width ?? 1), 0);
        const candidate = {
          placedArea: previous.placedArea + addedArea,
          placedCount: previous.placedCount + added.length,
          newStockCount: previous.newStockCount + Number(!stock.isOffcut),
          wasteArea: previous.wasteArea + length * width - addedArea,
        };
        const best = bestByMask.get(placedMask | subset);
        if (!best || compareOptima(candidate, best) < 0) bestByMask.set(placedMask | subset, candidate);
      }
    }
  }
  return [...bestByMask.values()].sort(compareOptima)[0];
}
