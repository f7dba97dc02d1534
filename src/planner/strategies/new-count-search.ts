import { generateColumns } from '../column-generation/generate-columns';
import { canSolveAsProgram, PatternProgram, type ProgramCosts } from '../column-generation/pattern-program';
import { roundProgram } from '../column-generation/round-program';
import { proveLinearBound } from '../linear/dual-bound';
import { packExactly } from '../linear/pack-exactly';
import { createFeasibilitySearch, type FeasibilitySearch } from '../local-search/feasibility-search';
import { limitNewCount } from '../local-search/packing';
import { getNewCountBound } from '../problem/lower-bound';
import { countOffcutBins, type Problem } from '../problem/problem';
import { countNewPieces, subtractPatterns } from '../problem/subproblem';
import type { Pattern } from '../solution/cut-tree';
import type { SearchContext } from '../task/search-context';
import type { Task } from '../task/work-meter';

const NEW_COUNT_COSTS: ProgramCosts = {
  getCost: (_, bin) => Number(bin.isNew),
  unplacedCost: 3,
  maxNewCount: Infinity,
};

// The share of the budget for one turn of each method.
const DESCENT_SHARE = 0.15;
const LONG_DESCENT_SHARE = 0.5;
const EXACT_SHARE = 0.5;
const PRICING_SHARE = 0.25;
const ROUNDING_SHARE = 0.3;
/** Where the converged relaxation needs this much more than the target, the target is very unlikely to be feasible. */
const INFEASIBILITY_MARGIN = 0.1;
const MAX_INFEASIBLE_ROUND_COUNT = 2;
/** With more item types, the relaxation needs most of a default budget, so the descent gets a longer turn first. */
const SLOW_RELAXATION_ITEM_COUNT = 120;
const MAX_ITEM_TYPES_PER_SHEET = 2.5;

/** Lowers the number of new pieces in patterns that hold every item of the problem. */
export class NewCountSearch {
  lowerBound = 0;
  /** The unfinished search for one piece fewer than `patterns`. */
  private descent: FeasibilitySearch | null = null;

  constructor(
    private readonly problem: Problem,
    public patterns: Pattern[],
    private readonly context: SearchContext,
  ) {}

  *run(deadline: number): Task {
    const { problem } = this;
    const { meter } = this.context;
    this.lowerBound = yield* getNewCountBound(problem, meter);
    yield* this.descend(meter.splitDeadline(deadline, DESCENT_SHARE));
    if (problem.job.kind === 'linear' && this.canImprove(deadline)) {
      yield* this.fillBarsExactly(meter.splitDeadline(deadline, EXACT_SHARE));
    }
    if (problem.items.length > SLOW_RELAXATION_ITEM_COUNT)
      yield* this.descend(meter.splitDeadline(deadline, LONG_DESCENT_SHARE));
    if (this.canImprove(deadline) && this.isRelaxationUseful()) yield* this.alternateWithRelaxation(deadline);
    else yield* this.descend(deadline);
  }

  private getTarget(): number {
    return countNewPieces(this.problem, this.patterns) - 1;
  }

  private canImprove(deadline: number): boolean {
    return this.context.meter.progress < deadline && this.getTarget() >= this.lowerBound;
  }

  private acceptPatterns(patterns: Pattern[] | null): void {
    if (!patterns) return;
    this.patterns = patterns;
    this.descent = null;
  }

  /** On sheets the relaxation converges in time, and rounds well, only where item types are few for the sheets. */
  private isRelaxationUseful(): boolean {
    const { job, items } = this.problem;
    return (
      canSolveAsProgram(this.problem) &&
      (job.kind === 'linear' || items.length <= MAX_ITEM_TYPES_PER_SHEET * this.patterns.length)
    );
  }

  /** Takes one piece away at a time. */
  private *descend(deadline: number): Task {
    while (this.canImprove(deadline)) {
      this.descent ??= yield* createFeasibilitySearch(
        this.problem,
        this.patterns,
        limitNewCount(this.getTarget()),
        this.context,
      );
      this.acceptPatterns(yield* this.descent.run(deadline));
    }
  }

  /** Repacks the bars of the longest new stock on one bar fewer. */
  private *fillBarsExactly(deadline: number): Task {
    const { problem, patterns, context } = this;
    const binIndex = countOffcutBins(problem);
    const kept = patterns.filter((pattern) => pattern.binIndex !== binIndex);
    const residual = yield* subtractPatterns(problem, kept, context.meter);
    const packed = yield* packExactly(residual, binIndex, patterns.length - kept.length - 1, deadline, context);
    this.acceptPatterns(packed && kept.concat(packed));
  }

  /** The descent supplies patterns to the linear relaxation, whose rounded solutions restart the descent. */
  private *alternateWithRelaxation(deadline: number): Task {
    const { problem, context } = this;
    const { meter } = context;
    const program = new PatternProgram(problem, NEW_COUNT_COSTS);
    const span = deadline - meter.progress;
    const getStepDeadline = (share: number): number => Math.min(deadline, meter.progress + share * span);
    yield* program.addPatterns(this.patterns, meter);

    let infeasibleRoundCount = 0;
    while (infeasibleRoundCount < MAX_INFEASIBLE_ROUND_COUNT && this.canImprove(deadline)) {
      if (this.descent) yield* program.addPatterns(yield* this.descent.packing.listPatterns(meter), meter);
      const hasConverged = yield* generateColumns(program, 0, getStepDeadline(PRICING_SHARE), context);
      if (problem.job.kind === 'linear') {
        const provedBound = yield* proveLinearBound(program, getStepDeadline(PRICING_SHARE), meter);
        this.lowerBound = Math.max(this.lowerBound, provedBound);
      }
      const relaxedCount = Math.max(this.lowerBound, Math.ceil(program.getObjective() - 1e-3));
      for (let target = relaxedCount; target <= this.getTarget() && meter.progress < deadline; target++) {
        this.acceptPatterns(yield* roundProgram(program, target, getStepDeadline(ROUNDING_SHARE), context));
      }
      if (hasConverged && program.getObjective() > this.getTarget() + INFEASIBILITY_MARGIN) infeasibleRoundCount++;
      yield* this.descend(getStepDeadline(DESCENT_SHARE));
    }
  }
}
