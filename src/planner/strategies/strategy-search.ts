import { countPieces, sumBy } from '@/model/collections';
import { STRATEGIES, type Strategy } from '@/model/enums';

import { generateColumns } from '../column-generation/generate-columns';
import { canSolveAsProgram, PatternProgram } from '../column-generation/pattern-program';
import { roundProgram } from '../column-generation/round-program';
import { packFirstFit } from '../first-fit';
import { annealPatterns } from '../local-search/anneal';
import { packWithinLimits } from '../local-search/feasibility-search';
import { fillLeftovers } from '../local-search/fill-leftovers';
import { limitNewCount } from '../local-search/packing';
import { getNewCountBound } from '../problem/lower-bound';
import { countOffcutBins, type Problem } from '../problem/problem';
import { restrictToPlaced } from '../problem/subproblem';
import type { Pattern } from '../solution/cut-tree';
import { getEasierCutsAllowance } from '../solution/ranking';
import type { Score } from '../solution/score';
import { listPatterns } from '../solution/solution';
import { SolutionPool } from '../solution/solution-pool';
import type { SearchContext } from '../task/search-context';
import type { Task } from '../task/work-meter';
import { annealSolution, isRepetitive, type SolutionObjective } from './anneal-solution';
import { NewCountSearch } from './new-count-search';
import {
  createFewestCutsObjective,
  createLeastWasteObjective,
  createMostPlacedObjective,
  createOffcutUseObjective,
  createReusableLeftoversObjective,
  createTidyObjective,
} from './objectives';

// Each share is of the budget that remains in its phase.
const SHORTAGE_SHARE = 0.8;
const PLACE_ALL_SHARE = 0.6;
const WASTE_ANNEALING_SHARE = 0.6;
const CUT_PRICING_SHARE = 0.5;
const CUT_ROUNDING_SHARE = 0.2;
/** In cuts. It only has to exceed what placing any one item can cost. */
const UNPLACED_ITEM_COST = 100;

/** The phases of planning. Each starts from the best solution in the pool and adds its result to the pool. */
export class StrategySearch {
  readonly pool: SolutionPool;
  /** For the items that `minimizeNewCount` placed. Later phases keep them all placed. */
  private newCountBound = 0;

  constructor(
    private readonly problem: Problem,
    private readonly context: SearchContext,
  ) {
    this.pool = new SolutionPool(problem, context.meter);
  }

  getBestScore(): Score {
    return this.pool.getBest('fewer_new').score;
  }

  isNewCountOptimal(): boolean {
    return this.getBestScore().newCount <= this.newCountBound;
  }

  /** Shows what the offcuts save, and offers a plan that spares them where they save nothing. */
  *planWithoutOffcuts(deadline: number): Task {
    const offcutBinCount = countOffcutBins(this.problem);
    const search = new StrategySearch({ ...this.problem, bins: this.problem.bins.slice(offcutBinCount) }, this.context);
    yield* search.minimizeNewCount(deadline);
    const patterns = search
      .getBestPatterns()
      .map(({ binIndex, root }) => ({ binIndex: binIndex + offcutBinCount, root }));
    yield* this.pool.addPatterns(patterns);
  }

  /** Places as much as possible on the fewest new pieces. */
  *minimizeNewCount(deadline: number): Task {
    const { problem, context, pool } = this;
    const { meter } = context;
    if (problem.job.kind === 'sheet') yield* pool.addPatterns(yield* packFirstFit(problem, 'y', meter));
    yield* pool.addPatterns(yield* packFirstFit(problem, 'x', meter));
    const { partCount } = this.getBestScore();
    if (partCount === 0) return;
    if (partCount < countPieces(problem.items)) {
      yield* this.maximizePlaced(meter.splitDeadline(deadline, SHORTAGE_SHARE));
    }

    const patterns = this.getBestPatterns();
    const search = new NewCountSearch(yield* restrictToPlaced(problem, patterns, meter), patterns, context);
    yield* search.run(deadline);
    if (search.patterns !== patterns) yield* pool.addPatterns(search.patterns);
    this.newCountBound = search.lowerBound;
  }

  /** Anneals the stock area, then tries to fit everything on less than the best area so far. */
  *minimizeWaste(deadline: number): Task {
    const { context } = this;
    const { meter } = context;
    yield* this.annealBest(
      'fewer_new',
      createLeastWasteObjective(this.problem),
      meter.splitDeadline(deadline, WASTE_ANNEALING_SHARE),
    );
    const initial = this.getBestPatterns();
    const problem = yield* restrictToPlaced(this.problem, initial, meter);
    const maxNewCount = this.getBestScore().newCount;
    let patterns = initial;
    while (meter.progress < deadline) {
      const maxAreaCost = sumBy(patterns, ({ binIndex }) => problem.bins[binIndex].areaCost) - 1;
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
    const objective = createFewestCutsObjective(this.problem);
    if (isRepetitive(this.pool.getBest('fewer_new')) && canSolveAsProgram(this.problem)) {
      yield* this.chooseEasierPatterns(objective, deadline);
    }
    yield* this.annealBest('easier_cuts', objective, deadline);
  }

  *maximizeOffcutUse(deadline: number): Task {
    yield* this.annealBest('offcut_first', createOffcutUseObjective(this.problem), deadline);
  }

  *maximizeLeftovers(deadline: number): Task {
    yield* this.annealBest('offcut_first', createReusableLeftoversObjective(this.problem), deadline);
  }

  /** Gathering waste can open a leftover that holds an unplaced part. */
  *placeInLeftovers(): Task {
    if (this.getBestScore().partCount === countPieces(this.problem.items)) return;
    for (const solution of new Set(STRATEGIES.map((strategy) => this.pool.getBest(strategy)))) {
      const patterns = yield* fillLeftovers(this.problem, listPatterns(solution), this.context);
      if (patterns) yield* this.pool.addPatterns(patterns);
    }
  }

  private getBestPatterns(strategy: Strategy = 'fewer_new'): Pattern[] {
    return listPatterns(this.pool.getBest(strategy));
  }

  /** First fit can report a shortage where there is none, so this first tries to place everything. */
  private *maximizePlaced(deadline: number): Task {
    const { problem, context, pool } = this;
    const { meter } = context;
    const limits = limitNewCount(countPieces(problem.bins.filter((bin) => bin.isNew)));
    const start = this.getBestPatterns();
    const mayAllFit = (yield* getNewCountBound(problem, meter)) <= limits.maxNewCount;
    const complete = mayAllFit
      ? yield* packWithinLimits(problem, start, limits, meter.splitDeadline(deadline, PLACE_ALL_SHARE), context)
      : null;
    yield* pool.addPatterns(
      complete ??
        (yield* annealPatterns(problem, start, createMostPlacedObjective(problem), limits, deadline, context)),
    );
  }

  /** Annealing keeps the repeats of a production run, so only the relaxation can trade its stock for fewer cuts. */
  private *chooseEasierPatterns({ getCost, moves }: SolutionObjective, deadline: number): Task {
    const { context } = this;
    const { meter } = context;
    const start = this.getBestPatterns('easier_cuts');
    const problem = yield* restrictToPlaced(this.problem, start, meter);
    const maxNewCount = getEasierCutsAllowance(this.getBestScore().newCount);
    // One piece is held back for the items that rounding leaves over.
    const program = new PatternProgram(problem, {
      getCost,
      unplacedCost: UNPLACED_ITEM_COST,
      maxNewCount: Math.max(0, maxNewCount - 1),
    });
    yield* program.addPatterns(start, meter);
    yield* generateColumns(program, moves.gapPenalty, meter.splitDeadline(deadline, CUT_PRICING_SHARE), context);
    const patterns = yield* roundProgram(
      program,
      maxNewCount,
      meter.splitDeadline(deadline, CUT_ROUNDING_SHARE),
      context,
    );
    if (patterns) yield* this.pool.addPatterns(patterns, 'easier_cuts');
  }

  private *annealBest(strategy: Strategy, objective: SolutionObjective, deadline: number): Task {
    const solution = this.pool.getBest(strategy);
    if (solution.runs.length === 0 || this.context.meter.progress >= deadline) return;
    const { newCount } = this.getBestScore();
    const maxNewCount = strategy === 'easier_cuts' ? getEasierCutsAllowance(newCount) : newCount;
    const patterns = yield* annealSolution(this.problem, solution, objective, maxNewCount, deadline, this.context);
    yield* this.pool.addPatterns(patterns, strategy);
  }
}
