import type { Problem } from '../problem/problem';
import type { SolutionPool } from '../solution/solution-pool';
import type { Task, WorkMeter } from '../task/work-meter';
import { packFirstFit } from './first-fit';

export function* addFirstFit(problem: Problem, pool: SolutionPool, meter: WorkMeter): Task {
  if (problem.job.kind === 'sheet') yield* pool.addPatterns(yield* packFirstFit(problem, 'y', meter));
  yield* pool.addPatterns(yield* packFirstFit(problem, 'x', meter));
}
