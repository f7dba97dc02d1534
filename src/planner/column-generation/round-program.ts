import { packFirstFit } from '../first-fit';
import { packWithinLimits } from '../local-search/feasibility-search';
import { limitNewCount } from '../local-search/packing';
import { countNewPieces, subtractPatterns } from '../problem/subproblem';
import { type CutNode, joinNodes, listItems, type Pattern } from '../solution/cut-tree';
import type { SearchContext } from '../task/search-context';
import type { Task } from '../task/work-meter';
import type { PatternProgram } from './pattern-program';

/** A pattern that the relaxation uses less than this is not rounded up. */
const MIN_ROUNDED_FRACTION = 0.15;
const ROUNDING_NOISE = 0.3;
const RESIDUAL_SHARE = 0.15;

/** Takes the items of `node` from `demands`, and returns it without those that are no longer needed. */
function takeDemand(node: CutNode, demands: number[]): CutNode | null {
  if (node.axis === null) {
    if (demands[node.itemIndex] === 0) return null;
    demands[node.itemIndex]--;
    return node;
  }
  const children = node.children.map((child) => takeDemand(child, demands));
  if (children.every((child, index) => child === node.children[index])) return node;
  const needed = children.filter((child) => child !== null);
  return needed.length > 0 ? joinNodes(node.axis, needed) : null;
}

/**
 * Rounds the relaxation to whole patterns within the stock and `maxNewCount`: first the integer parts, then the
 * largest fractions whose items are all still needed. Some items usually remain unplaced.
 */
function* selectWholePatterns(
  program: PatternProgram,
  maxNewCount: number,
  { meter, random }: SearchContext,
): Task<Pattern[]> {
  const { items, bins } = program.problem;
  const demands = items.map((item) => item.quantity);
  const supplies = bins.map((bin) => bin.quantity);
  const patterns: Pattern[] = [];
  let newCount = 0;

  function* addPattern(pattern: Pattern, mustBeWhole: boolean): Task {
    const { binIndex } = pattern;
    if (meter.spend(10 + 6 * pattern.root.itemCount)) yield;
    if (supplies[binIndex] === 0 || (bins[binIndex].isNew && newCount >= maxNewCount)) return;
    const root = takeDemand(pattern.root, demands);
    if (!root) return;
    if (mustBeWhole && root !== pattern.root) {
      for (const itemIndex of listItems(root)) demands[itemIndex]++;
      return;
    }
    patterns.push({ binIndex, root });
    supplies[binIndex]--;
    newCount += Number(bins[binIndex].isNew);
  }

  const fractions: { pattern: Pattern; priority: number }[] = [];
  for (const { pattern, count } of program.listUses()) {
    const wholeCount = Math.floor(count + 1e-3);
    for (let copy = 0; copy < wholeCount; copy++) yield* addPattern(pattern, false);
    const priority = (count - wholeCount) * (1 + ROUNDING_NOISE * (2 * random.nextFloat() - 1));
    if (priority >= MIN_ROUNDED_FRACTION) fractions.push({ pattern, priority });
  }
  fractions.sort((first, second) => second.priority - first.priority);
  for (const { pattern } of fractions) yield* addPattern(pattern, true);
  return patterns;
}

/**
 * Turns the relaxation into patterns that hold every item within `maxNewCount`, or returns null at `deadline`. It
 * first leaves the rounded patterns as they are, which keeps their repeats, and only then searches over all of them.
 */
export function* roundProgram(
  program: PatternProgram,
  maxNewCount: number,
  deadline: number,
  context: SearchContext,
): Task<Pattern[] | null> {
  const { problem } = program;
  const { meter } = context;
  const patterns = yield* selectWholePatterns(program, maxNewCount, context);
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
