import type { Strategy } from '@/model/enums';

import { completePatterns } from '../column-generation/complete-patterns';
import { generateColumns, roundProgram } from '../column-generation/generate-columns';
import { canSolveAsProgram, PatternProgram } from '../column-generation/pattern-program';
import { packFirstFit } from '../first-fit';
import { anneal, type Objective } from '../local-search/anneal';
import { packWithinLimits } from '../local-search/pack-within-limits';
import { limitNewCount } from '../local-search/packing';
import { getNewCountBound } from '../problem/lower-bound';
import { type Problem, sumQuantities } from '../problem/problem';
import { restrictToPlaced } from '../problem/subproblem';
import type { Pattern } from '../solution/cut-tree';
import { getEasierCutsAllowance } from '../solution/ranking';
import type { Score } from '../solution/score';
import { listPatterns } from '../solution/solution';
import { SolutionPool } from '../solution/solution-pool';
import type { SearchContext } from '../task/search-context';
import type { Task } from '../task/work-meter';
import {
  createFewestCutsObjective,
  createLeastWasteObjective,
  createMostPlacedObjective,
  createOffcutUseObjective,
  createTidyObjective,
  createUsefulLeftoversObjective,
} from './objectives';
import { NewCountSearch } from './reduce-new-count';

const E_CG = 0;

/** The steps of planning. Each starts from the best solution in the pool and adds its result to the pool. */
export class StrategySearch {
  readonly pool: SolutionPool;

  constructor(
    private readonly problem: Problem,
    private readonly context: SearchContext,
  ) {
    this.pool = new SolutionPool(problem, context.meter);
  }

  getBestScore(): Score {
    return this.pool.getBest('fewer_new').score;
  }

  getBestPatterns(strategy: Strategy = 'fewer_new'): Pattern[] {
    return listPatterns(this.pool.getBest(strategy));
  }

  isEverythingPlaced(): boolean {
    return this.getBestScore().partCount === sumQuantities(this.problem.items);
  }

  /** Places as much as possible on the fewest new pieces. Returns a lower bound on them, for the placed items. */
  *minimizeNewCount(deadline: number): Task<number> {
    const { problem, context, pool } = this;
    const { meter } = context;
    if (problem.job.kind === 'sheet') yield* pool.addPatterns(yield* packFirstFit(problem, 'y', meter));
    yield* pool.addPatterns(yield* packFirstFit(problem, 'x', meter));
    if (!this.isEverythingPlaced()) yield* this.maximizePlaced(meter.splitDeadline(deadline, 0.8));

    const patterns = this.getBestPatterns();
    const search = new NewCountSearch(yield* restrictToPlaced(problem, patterns, meter), patterns, context);
    yield* search.run(deadline);
    if (search.patterns !== patterns) yield* pool.addPatterns(search.patterns);
    return search.lowerBound;
  }

  *minimizeWaste(deadline: number): Task {
    const { context } = this;
    const { meter } = context;
    yield* this.annealBest('fewer_new', createLeastWasteObjective(this.problem), meter.splitDeadline(deadline, 0.5));
    const initial = this.getBestPatterns();
    const problem = yield* restrictToPlaced(this.problem, initial, meter);
    const maxNewCount = this.getBestScore().newCount;
    let patterns = initial;
    while (meter.progress < deadline) {
      const maxAreaCost = patterns.reduce((sum, { binIndex }) => sum + problem.bins[binIndex].areaCost, 0) - 1;
      if (maxAreaCost < 0) break;
      patterns =
        (yield* packWithinLimits(problem, patterns, { maxNewCount, maxAreaCost }, deadline, context)) ?? patterns;
    }
    if (patterns !== initial) yield* this.pool.addPatterns(patterns);
  }

  *tidyCuts(deadline: number): Task {
    yield* this.annealBest('fewer_new', createTidyObjective(this.problem), deadline);
  }

  *minimizeCuts(deadline: number): Task {
    const { problem, context } = this;
    const { meter } = context;
    const objective = createFewestCutsObjective(problem);
    if (E_CG > 0 && canSolveAsProgram(problem) && this.isEverythingPlaced()) {
      const maxNewCount = getEasierCutsAllowance(this.getBestScore().newCount);
      const program = new PatternProgram(problem, {
        getCost: objective.getCost,
        unplacedCost: 50,
        maxNewCount: maxNewCount - 0.5,
      });
      yield* program.addPatterns(this.getBestPatterns('easier_cuts'), meter);
      yield* generateColumns(program, objective.moves.gapPenalty, meter.splitDeadline(deadline, E_CG), context);
      const rounded = yield* roundProgram(program, maxNewCount, context);
      const patterns = yield* completePatterns(
        problem,
        rounded,
        maxNewCount,
        meter.splitDeadline(deadline, 0.2),
        context,
      );
      if (patterns)
        yield* this.pool.addPatterns(
          yield* anneal(problem, patterns, objective, limitNewCount(maxNewCount), deadline, context),
          'easier_cuts',
        );
    }
    yield* this.annealBest('easier_cuts', objective, deadline);
  }

  *maximizeOffcutUse(deadline: number): Task {
    yield* this.annealBest('offcut_first', createOffcutUseObjective(this.problem), deadline);
  }

  *maximizeLeftovers(deadline: number): Task {
    yield* this.annealBest('offcut_first', createUsefulLeftoversObjective(this.problem), deadline);
  }

  private *maximizePlaced(deadline: number): Task {
    const { problem, context, pool } = this;
    const { meter } = context;
    const limits = limitNewCount(sumQuantities(problem.bins.filter((bin) => bin.isNew)));
    const start = this.getBestPatterns();
    const mayAllFit = (yield* getNewCountBound(problem, meter)) <= limits.maxNewCount;
    const complete = mayAllFit
      ? yield* packWithinLimits(problem, start, limits, meter.splitDeadline(deadline, 0.7), context)
      : null;
    yield* pool.addPatterns(
      complete ?? (yield* anneal(problem, start, createMostPlacedObjective(problem), limits, deadline, context)),
    );
  }

  private *annealBest(strategy: Strategy, objective: Objective, deadline: number): Task {
    const start = this.getBestPatterns(strategy);
    if (start.length === 0) return;
    const { newCount } = this.getBestScore();
    const limits = limitNewCount(strategy === 'easier_cuts' ? getEasierCutsAllowance(newCount) : newCount);
    const patterns = yield* anneal(this.problem, start, objective, limits, deadline, this.context);
    yield* this.pool.addPatterns(patterns, strategy);
  }
}
