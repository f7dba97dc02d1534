import type { Problem } from '../problem/problem';
import { subtractPatterns } from '../problem/subproblem';
import type { Pattern } from '../solution/cut-tree';
import type { SearchContext } from '../task/search-context';
import type { Task } from '../task/work-meter';
import { SlotFinder } from './slot-finder';

/** Only the smallest unplaced items are tried, to stay linear in the size of the job. */
const MAX_TRIED_ITEM_COUNT = 200;

/** Adds unplaced items wherever they fit without moving anything else. Returns null where none does. */
export function* fillLeftovers(
  problem: Problem,
  patterns: readonly Pattern[],
  { meter, random }: SearchContext,
): Task<Pattern[] | null> {
  const residual = yield* subtractPatterns(problem, patterns, meter);
  const slotFinder = new SlotFinder(random, 0);
  const filled = patterns.slice();
  for (const item of residual.items.filter(({ quantity }) => quantity > 0).slice(-MAX_TRIED_ITEM_COUNT)) {
    let unplacedCount = item.quantity;
    let index = 0;
    while (unplacedCount > 0 && index < filled.length) {
      const { binIndex, root } = filled[index];
      const extended = slotFinder.insertItem(root, problem.bins[binIndex], item);
      if (extended) {
        filled[index] = { binIndex, root: extended };
        unplacedCount--;
      } else {
        index++;
      }
      if (meter.spend(slotFinder.work)) yield;
    }
  }
  return filled.some((pattern, index) => pattern !== patterns[index]) ? filled : null;
}
