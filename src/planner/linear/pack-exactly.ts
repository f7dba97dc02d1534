import type { Problem } from '../problem/problem';
import { type CutNode, joinNodes, type Pattern } from '../solution/cut-tree';
import { findFirstIndex } from '../task/binary-search';
import type { Random } from '../task/random';
import type { SearchContext } from '../task/search-context';
import type { Task } from '../task/work-meter';
import { type CoverProblem, ExactCoverSearch } from './exact-cover';

/** With more slack per bar than this fraction of its length, the fillings are too many to list. */
const MAX_RELATIVE_SLACK = 0.001;
const INITIAL_RESIDUAL_PIECE_COUNT = 28;
const MAX_RESIDUAL_PIECE_COUNT = 300;
const RESIDUAL_GROWTH = 1.12;
const RESIDUAL_SHRINKAGE = 0.85;
const MAX_FAILED_SAMPLE_COUNT = 300;

/** Draws random pieces and completes them with the best fit. Returns their indexes. */
function sampleBar({ pieces, capacity }: CoverProblem, random: Random): Set<number> {
  const lastIndex = pieces.length - 1;
  // The extreme lengths go first, because middling ones combine in more ways.
  const firstIndex = random.pickElement([0, lastIndex]);
  const indexes = new Set([firstIndex]);
  let remaining = capacity - pieces[firstIndex].length;
  for (;;) {
    const bestFit = findFirstIndex(pieces, (piece) => piece.length <= remaining);
    if (bestFit > lastIndex) return indexes;
    const isLast = pieces[bestFit].length === remaining || remaining < 2 * pieces[lastIndex].length;
    const index = isLast ? bestFit : bestFit + random.nextIndex(pieces.length - bestFit);
    if (indexes.has(index)) return indexes;
    indexes.add(index);
    remaining -= pieces[index].length;
  }
}

/** Moves random bars out of `problem`, each within its share of the slack, until `residualPieceCount` pieces remain. */
function* takeBarsGreedily(
  problem: CoverProblem,
  residualPieceCount: number,
  { meter, random }: SearchContext,
): Task<CutNode[]> {
  const { pieces, capacity } = problem;
  const bars: CutNode[] = [];
  for (
    let failureCount = 0;
    pieces.length > residualPieceCount && failureCount < MAX_FAILED_SAMPLE_COUNT;
    failureCount++
  ) {
    const indexes = [...sampleBar(problem, random)];
    if (meter.spend(20 + 15 * indexes.length)) yield;
    const waste = indexes.reduce((rest, index) => rest - pieces[index].length, capacity);
    if (waste > (problem.slack * indexes.length) / pieces.length) continue;
    indexes.sort((first, second) => second - first);
    bars.push(
      joinNodes(
        'x',
        indexes.flatMap((index) => pieces.splice(index, 1)),
      ),
    );
    problem.slack -= waste;
    failureCount = 0;
  }
  return bars;
}

/**
 * Packs every item on `barCount` bars of one bin where that leaves almost no waste, which local search rarely
 * achieves. Most bars are filled greedily and the rest by exact cover. Returns null where it does not apply or fails.
 */
export function* packExactly(
  problem: Problem,
  binIndex: number,
  barCount: number,
  deadline: number,
  context: SearchContext,
): Task<Pattern[] | null> {
  const { meter } = context;
  const capacity = problem.bins[binIndex].length;
  const slack = problem.items.reduce((rest, item) => rest - item.length * item.quantity, barCount * capacity);
  if (slack < 0 || slack > MAX_RELATIVE_SLACK * barCount * capacity) return null;

  const pieces: CutNode[] = [];
  for (const { leaf, quantity } of problem.items) {
    for (let copy = 0; copy < quantity; copy++) pieces.push(leaf);
    if (meter.spend(2 + quantity)) yield;
  }
  // A residual that is too small has no solution, and one that is too large is not solved in time.
  let residualPieceCount = INITIAL_RESIDUAL_PIECE_COUNT;
  while (meter.progress < deadline) {
    const residual: CoverProblem = { pieces: pieces.slice(), capacity, slack };
    const bars = yield* takeBarsGreedily(residual, residualPieceCount, context);
    if (residual.pieces.length > MAX_RESIDUAL_PIECE_COUNT) break;
    const search = new ExactCoverSearch(residual, meter);
    const residualBars = yield* search.solve();
    if (residualBars) return bars.concat(residualBars).map((root) => ({ binIndex, root }));
    if (bars.length === 0 && !search.isTruncated) break;
    residualPieceCount *= search.isTruncated ? RESIDUAL_SHRINKAGE : RESIDUAL_GROWTH;
  }
  return null;
}
