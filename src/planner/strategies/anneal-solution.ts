import { sumBy } from '@/model/collections';

import { annealPatterns, type Objective } from '../local-search/anneal';
import { limitNewCount } from '../local-search/packing';
import type { Problem } from '../problem/problem';
import { restrictToPatterns, restrictToPlaced } from '../problem/subproblem';
import type { Pattern } from '../solution/cut-tree';
import { listPatterns, type Solution } from '../solution/solution';
import type { SearchContext } from '../task/search-context';
import type { Task } from '../task/work-meter';

export interface SolutionObjective extends Objective {
  /** Set where the objective only changes how the stock is cut, and not which stock is used. */
  keepsRepeats?: boolean;
}

const MIN_REPEAT_COUNT = 3;
const MIN_REPETITIVE_PIECE_COUNT = 40;

/** Whether a solution is a production run: many pieces of stock, cut in few different ways. */
export function isRepetitive({ runs }: Solution): boolean {
  const pieceCount = sumBy(runs, (run) => run.count);
  return pieceCount >= Math.max(MIN_REPETITIVE_PIECE_COUNT, 2 * runs.length);
}

/** One copy of each pattern, by the number of its copies. Rare patterns are listed copy by copy, under 1. */
function groupByRepeatCount({ runs }: Solution): Map<number, Pattern[]> {
  const groups = new Map<number, Pattern[]>();
  for (const { pattern, count } of runs) {
    const repeatCount = count < MIN_REPEAT_COUNT ? 1 : count;
    const group = groups.get(repeatCount) ?? [];
    for (let copy = 0; copy < count; copy += repeatCount) group.push(pattern);
    groups.set(repeatCount, group);
  }
  return groups;
}

/**
 * Rearranges the placed items of a solution. In a repetitive one, only patterns with equally many copies exchange
 * items, so that each improvement applies to every copy and the copies stay identical.
 */
export function* annealSolution(
  problem: Problem,
  solution: Solution,
  objective: SolutionObjective,
  maxNewCount: number,
  deadline: number,
  context: SearchContext,
): Task<Pattern[]> {
  const limits = limitNewCount(maxNewCount);
  const { meter } = context;
  if (!objective.keepsRepeats || !isRepetitive(solution)) {
    const start = listPatterns(solution);
    return yield* annealPatterns(
      yield* restrictToPlaced(problem, start, meter),
      start,
      objective,
      limits,
      deadline,
      context,
    );
  }

  const groups = groupByRepeatCount(solution);
  const patterns: Pattern[] = [];
  let remainingCount = sumBy([...groups.values()], (group) => group.length);
  for (const [repeatCount, group] of groups) {
    const groupDeadline = meter.splitDeadline(deadline, group.length / remainingCount);
    const subproblem = yield* restrictToPatterns(problem, group, meter);
    for (const pattern of yield* annealPatterns(subproblem, group, objective, limits, groupDeadline, context)) {
      for (let copy = 0; copy < repeatCount; copy++) patterns.push(pattern);
    }
    remainingCount -= group.length;
  }
  return patterns;
}
