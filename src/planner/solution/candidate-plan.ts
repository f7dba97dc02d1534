import { getArea } from '@/model/geometry';

import { getUsableSize } from '../fit';
import type { Problem } from '../problem/problem';
import type { Task, WorkMeter } from '../task/work-meter';
import type { CandidatePlan, PlannedLayout } from '../types';
import { buildLayout } from './layout';
import { listUnplaced, RowAllocator } from './row-allocator';
import type { Solution } from './solution';

/** Maps a solution's items and bins back to the job's parts and stock. */
export function* buildCandidatePlan(problem: Problem, solution: Solution, meter: WorkMeter): Task<CandidatePlan> {
  const { job, items, bins } = problem;
  const partAllocator = new RowAllocator(job.parts);
  const stockAllocator = new RowAllocator(job.stock);
  const layouts: PlannedLayout[] = [];
  let usableArea = 0;

  for (const { pattern, firstAxis, count } of solution.runs) {
    const layout = yield* buildLayout(problem, pattern, firstAxis, meter);
    const firstCopy = layouts.length;
    for (let copy = 0; copy < count; copy++) {
      const stockIndex = stockAllocator.takeRow(bins[pattern.binIndex].stockIndexes);
      layouts.push({ stockIndex, placements: [], cuts: layout.cuts, leftovers: layout.leftovers });
      usableArea += getArea(getUsableSize(job.stock[stockIndex], job.trim));
      if (meter.spend(10)) yield;
    }
    // Filling one position on every copy before the next keeps copies identical where parts share a shape.
    for (const { itemIndex, piece } of layout.placements) {
      for (let copy = firstCopy; copy < layouts.length; copy++) {
        const partIndex = partAllocator.takeRow(items[itemIndex].partIndexes);
        const rotated = piece.length !== job.parts[partIndex].length;
        layouts[copy].placements.push({ partIndex, x: piece.x, y: piece.y, rotated });
        if (meter.spend(6)) yield;
      }
    }
  }

  const { partArea, newCount, cutCount } = solution.score;
  return {
    layouts,
    unplaced: yield* listUnplaced(problem, partAllocator.remainingCounts, meter),
    metrics: {
      newStockCount: newCount,
      offcutCount: layouts.length - newCount,
      utilizationPct: usableArea === 0 ? 0 : Math.round((1000 * partArea) / usableArea) / 10,
      cutCount,
      wasteArea: usableArea - partArea,
    },
  };
}
