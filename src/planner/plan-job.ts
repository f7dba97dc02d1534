import { assertPieceCount, createProblem, sumQuantities } from './problem/problem';
import { addFirstFit } from './search/add-first-fit';
import { SolutionPool } from './solution/solution-pool';
import { reportProgress, type Task, WorkMeter } from './task/work-meter';
import type { PlanningJob, PlanningOptions, PlanningResult, SlicedTask } from './types';

function* searchJob(job: PlanningJob, meter: WorkMeter): Task<PlanningResult> {
  const problem = yield* createProblem(job, meter);
  const pool = new SolutionPool(problem, meter);
  yield* addFirstFit(problem, pool, meter);
  const newStockProblem = { ...problem, bins: problem.bins.filter((bin) => bin.isNew) };
  const newStockPool = new SolutionPool(newStockProblem, meter);
  yield* addFirstFit(newStockProblem, newStockPool, meter);
  const { score } = pool.getBest('fewer_new');
  const newStockScore = newStockPool.getBest('fewer_new').score;
  return {
    candidates: {
      fewer_new: yield* pool.choosePlan('fewer_new'),
      offcut_first: yield* pool.choosePlan('offcut_first'),
      easier_cuts: yield* pool.choosePlan('easier_cuts'),
    },
    isNewStockCountOptimal: score.newCount === 0,
    newStockCountWithoutOffcuts: newStockScore.partArea === score.partArea ? newStockScore.newCount : null,
  };
}

export function* planJob(job: PlanningJob, options: PlanningOptions = {}): SlicedTask<PlanningResult> {
  assertPieceCount(job);
  const meter = new WorkMeter({ workUnits: 1000 * sumQuantities(job.parts) * (options.effort ?? 1) });
  return yield* reportProgress(searchJob(job, meter), meter);
}
