import { sumBy } from '@/model/collections';
import { STRATEGIES } from '@/model/enums';

import { createProblem } from './problem/create-problem';
import { countOffcutBins, type Problem } from './problem/problem';
import { importKnownPlan } from './solution/known-plan';
import { StrategySearch } from './strategies/strategy-search';
import { createSearchContext, SEARCH_DEADLINE, type SearchContext } from './task/search-context';
import { reportProgress, type Task } from './task/work-meter';
import type { KnownLayout, PlanningJob, PlanningOptions, PlanningResult, SlicedTask } from './types';

interface Phase {
  /** The phase's relative share of the budget. What it leaves unused passes to the phases after it. */
  weight: number;
  run: (deadline: number) => Task;
}

function listPhases(problem: Problem, search: StrategySearch): Phase[] {
  const hasOffcuts = countOffcutBins(problem) > 0;
  const phases: Phase[] = [
    { weight: hasOffcuts ? 35 : 0, run: (deadline) => search.planWithoutOffcuts(deadline) },
    { weight: 75, run: (deadline) => search.minimizeNewCount(deadline) },
    { weight: problem.bins.length > 1 ? 25 : 0, run: (deadline) => search.minimizeWaste(deadline) },
    { weight: 12, run: (deadline) => search.tidyCuts(deadline) },
    { weight: 10, run: (deadline) => search.minimizeCuts(deadline) },
    { weight: hasOffcuts ? 40 : 0, run: (deadline) => search.maximizeOffcutUse(deadline) },
    { weight: hasOffcuts ? 20 : 3, run: (deadline) => search.maximizeLeftovers(deadline) },
  ];
  return phases.filter((phase) => phase.weight > 0);
}

function* searchJob(job: PlanningJob, knownPlans: KnownLayout[][], context: SearchContext): Task<PlanningResult> {
  const { meter } = context;
  const problem = yield* createProblem(job, meter);
  const search = new StrategySearch(problem, context);
  const { pool } = search;
  for (const knownPlan of knownPlans) {
    const patterns = yield* importKnownPlan(problem, knownPlan, meter);
    if (patterns) for (const strategy of STRATEGIES) yield* pool.addPatterns(patterns, strategy);
  }

  const phases = listPhases(problem, search);
  let remainingWeight = sumBy(phases, (phase) => phase.weight);
  for (const { weight, run } of phases) {
    yield* run(meter.splitDeadline(SEARCH_DEADLINE, weight / remainingWeight));
    remainingWeight -= weight;
  }
  yield* search.placeInLeftovers();

  return {
    candidates: {
      fewer_new: yield* pool.choosePlan('fewer_new'),
      offcut_first: yield* pool.choosePlan('offcut_first'),
      easier_cuts: yield* pool.choosePlan('easier_cuts'),
    },
    isNewStockCountOptimal: search.isNewCountOptimal(),
    newStockCountWithoutOffcuts: pool.getNewCountWithoutOffcuts(),
  };
}

/** Plans a job by all three strategies. Its first step throws a RangeError above `MAX_JOB_PIECE_COUNT` pieces. */
export function* planJob(job: PlanningJob, options: PlanningOptions = {}): SlicedTask<PlanningResult> {
  const context = createSearchContext(job, options);
  return yield* reportProgress(searchJob(job, options.knownPlans ?? [], context), context.meter);
}
