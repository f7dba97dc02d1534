import type { Problem } from '../problem/problem';
import { type CutNode, joinNodes, listItems, type Pattern } from '../solution/cut-tree';
import type { SearchContext } from '../task/search-context';
import type { Task } from '../task/work-meter';
import { LocalPricing } from './local-pricing';
import type { PatternProgram } from './pattern-program';

const MAX_STALLED_ROUND_COUNT = 15;
const MIN_IMPROVEMENT = 1e-4;
/** A pattern that the relaxation uses less than this is not rounded up. */
const MIN_ROUNDED_FRACTION = 0.3;
const ROUNDING_NOISE = 0.3;

/** Adds profitable patterns to `program`. Returns true where it stopped improving before `deadline`. */
export function* generateColumns(
  program: PatternProgram,
  gapPenalty: number,
  deadline: number,
  context: SearchContext,
): Task<boolean> {
  const pricing = new LocalPricing(program, gapPenalty, context);
  let stalledRoundCount = 0;
  while (stalledRoundCount < MAX_STALLED_ROUND_COUNT) {
    if (context.meter.progress >= deadline) return false;
    const previousObjective = program.getObjective();
    yield* program.addPatterns(yield* pricing.findPatterns(), context.meter);
    stalledRoundCount = program.getObjective() < previousObjective - MIN_IMPROVEMENT ? 0 : stalledRoundCount + 1;
  }
  return true;
}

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
export function* roundProgram(
  program: PatternProgram,
  maxNewCount: number,
  { meter, random }: SearchContext,
): Task<Pattern[]> {
  const { items, bins }: Problem = program.problem;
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
