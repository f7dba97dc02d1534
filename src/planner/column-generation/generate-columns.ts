import type { SearchContext } from '../task/search-context';
import type { Task } from '../task/work-meter';
import { LocalPricing } from './local-pricing';
import type { PatternProgram } from './pattern-program';

const MAX_STALLED_ROUND_COUNT = 15;
const MIN_IMPROVEMENT = 1e-4;

/** Adds profitable patterns to `program`. Returns true where it stopped improving before `deadline`. */
export function* generateColumns(
  program: PatternProgram,
  gapPenalty: number,
  deadline: number,
  context: SearchContext,
): Task<boolean> {
  const pricing = new LocalPricing(program, gapPenalty, context);
  let stalledRoundCount = 0;
  while (stalledRoundCount < MAX_STALLED_ROUND_COUNT) {
    if (context.meter.progress >= deadline) return false;
    const previousObjective = program.getObjective();
    yield* program.addPatterns(yield* pricing.findPatterns(), context.meter);
    stalledRoundCount = program.getObjective() < previousObjective - MIN_IMPROVEMENT ? 0 : stalledRoundCount + 1;
  }
  return true;
}
