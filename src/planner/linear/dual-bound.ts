import type { PatternProgram } from '../column-generation/pattern-program';
import { roundUpBound } from '../problem/lower-bound';
import type { Problem } from '../problem/problem';
import type { Task, WorkMeter } from '../task/work-meter';
import { type BarOptimum, solveKnapsacks } from './knapsack';

/** Whatever values the items are given, the new bars must hold all the value that the offcuts cannot. */
function getValueBound({ items, bins }: Problem, itemValues: Float64Array, optima: BarOptimum[]): number {
  let remainingValue = items.reduce((sum, item, index) => sum + item.quantity * Math.max(0, itemValues[index]), 0);
  let maxNewValue = 0;
  for (const [binIndex, { isNew, quantity }] of bins.entries()) {
    if (!isNew) remainingValue -= quantity * optima[binIndex].value;
    else if (quantity > 0) maxNewValue = Math.max(maxNewValue, optima[binIndex].value);
  }
  return maxNewValue > 1e-3 ? roundUpBound(remainingValue / maxNewValue) : 0;
}

/** Prices a linear program exactly until its rounded objective is proved. Returns a lower bound on the new bars. */
export function* proveLinearBound(program: PatternProgram, deadline: number, meter: WorkMeter): Task<number> {
  let bound = 0;
  while (meter.progress < deadline && bound < program.getObjective() - 1e-3) {
    const optima = yield* solveKnapsacks(program.problem, program.itemValues, deadline, meter);
    if (!optima) break;
    bound = Math.max(bound, getValueBound(program.problem, program.itemValues, optima));
    const patterns = optima.flatMap(({ pattern, value }, binIndex) => {
      const price = Number(program.problem.bins[binIndex].isNew) + program.getBinPrice(binIndex);
      return pattern && value > price + 1e-6 ? [pattern] : [];
    });
    if (patterns.length === 0) break;
    yield* program.addPatterns(patterns, meter);
  }
  return bound;
}
