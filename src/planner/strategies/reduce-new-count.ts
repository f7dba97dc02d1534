import { completePatterns } from '../column-generation/complete-patterns';
import { generateColumns, roundProgram } from '../column-generation/generate-columns';
import { canSolveAsProgram, PatternProgram, type ProgramCosts } from '../column-generation/pattern-program';
import { proveLinearBound } from '../linear/dual-bound';
import { packWithinLimits } from '../local-search/pack-within-limits';
import { limitNewCount } from '../local-search/packing';
import { getNewCountBound } from '../problem/lower-bound';
import type { Problem } from '../problem/problem';
import { countNewPieces } from '../problem/subproblem';
import type { Pattern } from '../solution/cut-tree';
import type { SearchContext } from '../task/search-context';
import type { Task } from '../task/work-meter';

const NEW_COUNT_COSTS: ProgramCosts = {
  getCost: (_, bin) => Number(bin.isNew),
  unplacedCost: 3,
  maxNewCount: Infinity,
};

const FIRST_DESCENT_SHARE = 0.15;
const PRICING_SHARE = 0.25;
const ROUNDING_SHARE = 0.4;
/** Where the converged relaxation needs this much more than the target, the target is very unlikely to be feasible. */
const HOPELESS_MARGIN = 0.05;
const HOPELESS_SHARE = 0.2;

/** Lowers the number of new pieces in patterns that hold every item of the problem. */
export class NewCountSearch {
  lowerBound = 0;

  constructor(
    private readonly problem: Problem,
    public patterns: Pattern[],
    private readonly context: SearchContext,
  ) {}

  *run(deadline: number): Task {
    const { meter } = this.context;
    this.lowerBound = yield* getNewCountBound(this.problem, meter);
    let isHopeless = false;
    if (canSolveAsProgram(this.problem)) {
      yield* this.descend(meter.splitDeadline(deadline, FIRST_DESCENT_SHARE));
      if (this.getTarget() < this.lowerBound || meter.progress >= deadline) return;
      isHopeless = yield* this.solveRelaxation(deadline);
    }
    yield* this.descend(isHopeless ? meter.splitDeadline(deadline, HOPELESS_SHARE) : deadline);
  }

  private getTarget(): number {
    return countNewPieces(this.problem, this.patterns) - 1;
  }

  /** Takes one piece away at a time. */
  private *descend(deadline: number): Task {
    while (this.getTarget() >= this.lowerBound && this.context.meter.progress < deadline) {
      const limits = limitNewCount(this.getTarget());
      this.patterns =
        (yield* packWithinLimits(this.problem, this.patterns, limits, deadline, this.context)) ?? this.patterns;
    }
  }

  /** Rounds the linear relaxation to a plan. Returns true where the relaxation leaves no hope of a better one. */
  private *solveRelaxation(deadline: number): Task<boolean> {
    const { problem, context } = this;
    const { meter } = context;
    const program = new PatternProgram(problem, NEW_COUNT_COSTS);
    yield* program.addPatterns(this.patterns, meter);
    const hasConverged = yield* generateColumns(program, 0, meter.splitDeadline(deadline, PRICING_SHARE), context);
    if (problem.job.kind === 'linear') {
      const bound = yield* proveLinearBound(program, meter.splitDeadline(deadline, PRICING_SHARE), meter);
      this.lowerBound = Math.max(this.lowerBound, bound);
    }

    const relaxedCount = Math.max(this.lowerBound, Math.ceil(program.getObjective() - 1e-3));
    for (let target = relaxedCount; target <= this.getTarget() && meter.progress < deadline; target++) {
      const rounded = yield* roundProgram(program, target, context);
      this.patterns =
        (yield* completePatterns(problem, rounded, target, meter.splitDeadline(deadline, ROUNDING_SHARE), context)) ??
        this.patterns;
    }
    return hasConverged && program.getObjective() > this.getTarget() + HOPELESS_MARGIN;
  }
}
