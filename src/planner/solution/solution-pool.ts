import type { Strategy } from '@/model/enums';

import { validatePlan } from '../check/validate-plan';
import type { Problem } from '../problem/problem';
import type { Task, WorkMeter } from '../task/work-meter';
import type { CandidatePlan } from '../types';
import { buildCandidatePlan } from './candidate-plan';
import type { Pattern } from './cut-tree';
import { COMPARE_BY_STRATEGY, getEasierCutsAllowance } from './ranking';
import { createEmptyScore } from './score';
import { createSolution, type Solution } from './solution';

/** Collects the result of every search. Each strategy chooses from all of them. */
export class SolutionPool {
  /** The empty solution is always valid, so there is always one to choose. */
  private solutions: Solution[] = [{ runs: [], score: createEmptyScore() }];
  private readonly validatedPlans = new Map<Solution, CandidatePlan>();

  constructor(
    private readonly problem: Problem,
    private readonly meter: WorkMeter,
  ) {}

  /** `strategy` decides between patterns that hold the same items. */
  *addPatterns(patterns: readonly Pattern[], strategy: Strategy = 'fewer_new'): Task {
    this.solutions.push(yield* createSolution(this.problem, patterns, COMPARE_BY_STRATEGY[strategy], this.meter));
  }

  getBest(strategy: Strategy): Solution {
    const compare = COMPARE_BY_STRATEGY[strategy];
    const maxNewCount =
      strategy === 'easier_cuts' ? getEasierCutsAllowance(this.getBest('fewer_new').score.newCount) : Infinity;
    return this.solutions.reduce((best, solution) =>
      solution.score.newCount <= maxNewCount && compare(solution.score, best.score) < 0 ? solution : best,
    );
  }

  /** The fewest new pieces on which any solution places as much as the best one with no offcut, or null. */
  getNewCountWithoutOffcuts(): number | null {
    const { partArea } = this.getBest('fewer_new').score;
    const newCounts = this.solutions
      .filter(({ score }) => score.offcutPartArea === 0 && score.partArea === partArea)
      .map(({ score }) => score.newCount);
    return newCounts.length > 0 ? Math.min(...newCounts) : null;
  }

  /** Returns the best plan that passes validation. Solutions that fail leave the pool. */
  *choosePlan(strategy: Strategy): Task<CandidatePlan> {
    for (;;) {
      const solution = this.getBest(strategy);
      const validatedPlan = this.validatedPlans.get(solution);
      if (validatedPlan) return validatedPlan;

      const plan = yield* buildCandidatePlan(this.problem, solution, this.meter);
      const violations = yield* validatePlan(this.problem.job, plan);
      if (violations.length === 0) this.validatedPlans.set(solution, plan);
      else this.solutions = this.solutions.filter((other) => other !== solution);
    }
  }
}
