import { packFirstFit } from '../first-fit';
import { packWithinLimits } from '../local-search/pack-within-limits';
import { limitNewCount } from '../local-search/packing';
import type { Problem } from '../problem/problem';
import { countNewPieces, subtractPatterns } from '../problem/subproblem';
import type { Pattern } from '../solution/cut-tree';
import type { SearchContext } from '../task/search-context';
import type { Task } from '../task/work-meter';

const RESIDUAL_SHARE = 0.15;

/**
 * Places the items that `patterns` lack, within `maxNewCount`, or returns null at `deadline`. It first leaves
 * `patterns` as they are, which keeps their repeats, and only then searches over all the pieces.
 */
export function* completePatterns(
  problem: Problem,
  patterns: Pattern[],
  maxNewCount: number,
  deadline: number,
  context: SearchContext,
): Task<Pattern[] | null> {
  const { meter } = context;
  const residual = yield* subtractPatterns(problem, patterns, meter);
  const firstFit = yield* packFirstFit(residual, 'x', meter);
  const residualLimits = limitNewCount(maxNewCount - countNewPieces(problem, patterns));
  const rest = yield* packWithinLimits(
    residual,
    firstFit,
    residualLimits,
    meter.splitDeadline(deadline, RESIDUAL_SHARE),
    context,
  );
  if (rest) return patterns.concat(rest);
  return yield* packWithinLimits(problem, patterns.concat(firstFit), limitNewCount(maxNewCount), deadline, context);
}
