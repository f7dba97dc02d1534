import type { Problem } from '../problem/problem';
import type { Task, WorkMeter } from '../task/work-meter';
import type { UnplacedInstance } from '../types';

/** Hands out the pieces of job rows (parts or stock) that were merged into one item or bin, in row order. */
export class RowAllocator {
  readonly remainingCounts: number[];
  private readonly cursors = new Map<readonly number[], number>();

  constructor(rows: readonly { quantity: number }[]) {
    this.remainingCounts = rows.map((row) => row.quantity);
  }

  takeRow(rowIndexes: readonly number[]): number {
    const cursor = this.cursors.get(rowIndexes) ?? 0;
    const rowIndex = rowIndexes[cursor];
    if (--this.remainingCounts[rowIndex] === 0 && cursor + 1 < rowIndexes.length) {
      this.cursors.set(rowIndexes, cursor + 1);
    }
    return rowIndex;
  }
}

export function* listUnplaced(problem: Problem, remainingCounts: number[], meter: WorkMeter): Task<UnplacedInstance[]> {
  const unplaced: UnplacedInstance[] = [];
  for (let partIndex = 0; partIndex < remainingCounts.length; partIndex++) {
    const reason = problem.misfitReasons[partIndex] ?? 'not_enough_stock';
    for (let instance = 0; instance < remainingCounts[partIndex]; instance++) unplaced.push({ partIndex, reason });
    if (meter.spend(2 + remainingCounts[partIndex])) yield;
  }
  return unplaced;
}
