import type { Problem } from '../problem/problem';
import { sortInSlices } from '../task/sort-in-slices';
import type { Task, WorkMeter } from '../task/work-meter';
import { type Axis, type CutNode, listItems, type Pattern } from './cut-tree';
import { buildLayout } from './layout';
import type { CompareScores } from './ranking';
import { addScore, createEmptyScore, type Score, scoreLayout } from './score';

/** One pattern, cut `count` times. */
export interface PatternRun {
  pattern: Pattern;
  firstAxis: Axis;
  score: Score;
  count: number;
}

export interface Solution {
  /** In sawing order: offcuts, then new stock, each from the fullest. */
  runs: PatternRun[];
  score: Score;
}

function compareRuns({ score: first }: PatternRun, { score: second }: PatternRun): number {
  return first.newCount - second.newCount || second.partArea - first.partArea;
}

function* createRun(problem: Problem, pattern: Pattern, compare: CompareScores, meter: WorkMeter): Task<PatternRun> {
  function* startOnAxis(firstAxis: Axis): Task<PatternRun> {
    const layout = yield* buildLayout(problem, pattern, firstAxis, meter);
    return { pattern, firstAxis, score: yield* scoreLayout(problem, pattern, layout, meter), count: 0 };
  }
  const crosscutFirst = yield* startOnAxis('x');
  if (problem.job.kind === 'linear') return crosscutFirst;
  const ripFirst = yield* startOnAxis('y');
  return compare(crosscutFirst.score, ripFirst.score) < 0 ? crosscutFirst : ripFirst;
}

/** Patterns that cut the same items from the same bin are all replaced by the best of them, by `compare`. */
export function* createSolution(
  problem: Problem,
  patterns: readonly Pattern[],
  compare: CompareScores,
  meter: WorkMeter,
): Task<Solution> {
  const runsByContent = new Map<string, PatternRun>();
  const scoredRoots = new Set<CutNode>();
  for (const pattern of patterns) {
    const itemIndexes = Int32Array.from(listItems(pattern.root)).sort();
    if (meter.spend(80 + 6 * itemIndexes.length)) yield;
    const content = `${pattern.binIndex}:${itemIndexes.join()}`;
    let run = runsByContent.get(content);
    if (!run || !scoredRoots.has(pattern.root)) {
      const candidate = yield* createRun(problem, pattern, compare, meter);
      if (!run || compare(candidate.score, run.score) < 0) run = { ...candidate, count: run?.count ?? 0 };
      scoredRoots.add(pattern.root);
    }
    run.count++;
    runsByContent.set(content, run);
  }

  const runs = yield* sortInSlices([...runsByContent.values()], compareRuns, meter);
  const score = createEmptyScore();
  for (const run of runs) {
    addScore(score, run.score, run.count);
    if (meter.spend(20)) yield;
  }
  score.distinctLayoutCount = runs.length;
  return { runs, score };
}

export function listPatterns(solution: Solution): Pattern[] {
  const patterns: Pattern[] = [];
  for (const { pattern, count } of solution.runs) {
    for (let copy = 0; copy < count; copy++) patterns.push(pattern);
  }
  return patterns;
}
