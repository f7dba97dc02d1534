import type { Problem } from '../problem/problem';
import { type CutNode, joinNodes, type Pattern } from '../solution/cut-tree';
import { findFirstIndex } from '../task/binary-search';
import type { Task, WorkMeter } from '../task/work-meter';

/** A set of items, as a linked list. */
interface Selection {
  length: number;
  value: number;
  leaf: CutNode | null;
  rest: Selection | null;
}

export interface BarOptimum {
  /** Null where no item of any value fits. */
  pattern: Pattern | null;
  value: number;
}

/** Merges `front` with a copy of it that also holds `leaf`, keeping the selections that no shorter one outvalues. */
function* extendFront(
  front: Selection[],
  leaf: CutNode,
  leafValue: number,
  capacity: number,
  meter: WorkMeter,
): Task<Selection[]> {
  const merged: Selection[] = [];
  let bestValue = -1;
  let keptIndex = 0;
  const keepUpTo = (length: number): void => {
    for (; keptIndex < front.length && front[keptIndex].length <= length; keptIndex++) {
      if (front[keptIndex].value <= bestValue) continue;
      bestValue = front[keptIndex].value;
      merged.push(front[keptIndex]);
    }
  };
  for (let index = 0; index < front.length && front[index].length + leaf.length <= capacity; index++) {
    const rest = front[index];
    const length = rest.length + leaf.length;
    keepUpTo(length);
    if (rest.value + leafValue > bestValue + 1e-12) {
      bestValue = rest.value + leafValue;
      if (merged[merged.length - 1].length === length) merged.pop();
      merged.push({ length, value: bestValue, leaf, rest });
    }
    if (index % 64 === 63 && meter.spend(3 * 64)) yield;
  }
  keepUpTo(capacity);
  if (meter.spend(10 + 1.5 * front.length)) yield;
  return merged;
}

/**
 * For each bin of a linear problem, the most valuable pattern there is, by dynamic programming over Pareto fronts.
 * Returns null at `deadline`.
 */
export function* solveKnapsacks(
  { items, bins }: Problem,
  itemValues: Float64Array,
  deadline: number,
  meter: WorkMeter,
): Task<BarOptimum[] | null> {
  const capacity = Math.max(...bins.map((bin) => bin.length));
  let front: Selection[] = [{ length: 0, value: 0, leaf: null, rest: null }];
  for (const [itemIndex, { leaf, quantity }] of items.entries()) {
    const copyCount = itemValues[itemIndex] > 0 ? Math.min(quantity, Math.floor(capacity / leaf.length)) : 0;
    for (let copy = 0; copy < copyCount; copy++) {
      if (meter.progress >= deadline) return null;
      front = yield* extendFront(front, leaf, itemValues[itemIndex], capacity, meter);
    }
  }
  return bins.map((bin, binIndex) => {
    const best = front[findFirstIndex(front, (selection) => selection.length > bin.length) - 1];
    const leaves: CutNode[] = [];
    for (let selection: Selection | null = best; selection?.leaf; selection = selection.rest)
      leaves.push(selection.leaf);
    return { pattern: leaves.length > 0 ? { binIndex, root: joinNodes('x', leaves) } : null, value: best.value };
  });
}
