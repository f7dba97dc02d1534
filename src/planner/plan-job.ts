import { getNewCountBound } from './problem/lower-bound';
import { createProblem, type Problem } from './problem/problem';
import { replaceQuantities, restrictToPlaced } from './problem/subproblem';
import { importKnownPlan } from './solution/known-plan';
import type { Score } from './solution/score';
import { StrategySearch } from './strategies/strategy-search';
import { createSearchContext, SEARCH_DEADLINE, type SearchContext } from './task/search-context';
import { reportProgress, type Task } from './task/work-meter';
import type { KnownLayout, PlanningJob, PlanningOptions, PlanningResult, SlicedTask } from './types';
import { STRATEGIES } from '@/model/enums';

interface Phase {
  /** The phase's share of the budget, relative to the phases after it. What it leaves unused passes to them. */
  weight: number;
  run: (deadline: number) => Task;
}

const W_COUNT = 60;
const W_TIDY = 18;
const W_EASY = 18;
const W_LEFT = 4;

function* searchJob(job: PlanningJob, knownPlans: KnownLayout[][], context: SearchContext): Task<PlanningResult> {
  const { meter } = context;
  const problem: Problem = yield* createProblem(job, meter);
  const search = new StrategySearch(problem, context);
  const { pool } = search;
  for (const knownPlan of knownPlans) {
    const patterns = yield* importKnownPlan(problem, knownPlan, meter);
    if (patterns) for (const strategy of STRATEGIES) yield* pool.addPatterns(patterns, strategy);
  }

  const hasOffcuts = problem.bins.some((bin) => !bin.isNew);
  let scoreWithoutOffcuts: Score | null = null;
  if (hasOffcuts) {
    const bins = yield* replaceQuantities(problem.bins, (bin) => (bin.isNew ? bin.quantity : 0), meter);
    const newStockSearch = new StrategySearch({ ...problem, bins }, context);
    yield* newStockSearch.minimizeNewCount(meter.splitDeadline(SEARCH_DEADLINE, 0.25));
    scoreWithoutOffcuts = newStockSearch.getBestScore();
    yield* pool.addPatterns(newStockSearch.getBestPatterns());
  }
  let lowerBound = yield* search.minimizeNewCount(meter.splitDeadline(SEARCH_DEADLINE, W_COUNT / 100));

  const phases: Phase[] = [
    { weight: problem.bins.length > 1 ? 20 : 0, run: (deadline) => search.minimizeWaste(deadline) },
    { weight: W_TIDY, run: (deadline) => search.tidyCuts(deadline) },
    { weight: W_EASY, run: (deadline) => search.minimizeCuts(deadline) },
    { weight: hasOffcuts ? 20 : 0, run: (deadline) => search.maximizeOffcutUse(deadline) },
    { weight: hasOffcuts ? 15 : W_LEFT, run: (deadline) => search.maximizeLeftovers(deadline) },
  ];
  let remainingWeight = phases.reduce((sum, phase) => sum + phase.weight, 0);
  for (const { weight, run } of phases) {
    if (weight > 0) yield* run(meter.splitDeadline(SEARCH_DEADLINE, weight / remainingWeight));
    remainingWeight -= weight;
  }

  const candidates = {
    fewer_new: yield* pool.choosePlan('fewer_new'),
    offcut_first: yield* pool.choosePlan('offcut_first'),
    easier_cuts: yield* pool.choosePlan('easier_cuts'),
  };
  if (!search.isEverythingPlaced()) {
    lowerBound = yield* getNewCountBound(yield* restrictToPlaced(problem, search.getBestPatterns(), meter), meter);
  }
  const score = search.getBestScore();
  if (score.offcutPartArea === 0) scoreWithoutOffcuts = score;
  return {
    candidates,
    isNewStockCountOptimal: score.newCount <= lowerBound,
    newStockCountWithoutOffcuts: scoreWithoutOffcuts?.partArea === score.partArea ? scoreWithoutOffcuts.newCount : null,
  };
}

/** Plans a job by all three strategies. Its first step throws a RangeError above `MAX_JOB_PIECE_COUNT` pieces. */
export function* planJob(job: PlanningJob, options: PlanningOptions = {}): SlicedTask<PlanningResult> {
  const context = createSearchContext(job, options);
  return yield* reportProgress(searchJob(job, options.knownPlans ?? [], context), context.meter);
}
