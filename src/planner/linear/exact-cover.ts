import { type CutNode, joinNodes } from '../solution/cut-tree';
import type { Task, WorkMeter } from '../task/work-meter';

/** Pieces to cut from bars of one `capacity`, with at most `slack` wasted in all. */
export interface CoverProblem {
  /** One leaf per piece, longest first. */
  pieces: CutNode[];
  capacity: number;
  slack: number;
}

/** One way to fill a bar. */
interface Filling {
  /** Ascending indexes of the distinct leaves, one per piece. */
  indexes: number[];
  waste: number;
}

const MAX_FILLING_COUNT = 1500;
const MAX_WORK = 500_000;

/** Lists every filling that wastes no more than the slack, then searches for a set that meets the demands exactly. */
export class ExactCoverSearch {
  /** True where the search gave up, so that its failure proves nothing. */
  isTruncated = false;
  /** The distinct leaves, with their lengths and their remaining demands at the same indexes. */
  private readonly leaves: CutNode[];
  private readonly lengths: number[];
  private readonly demands: number[];
  private readonly fillings: Filling[] = [];
  /** For each remaining length, the first index whose length fits in it. */
  private readonly firstFitIndexes: Int32Array;
  private work = 0;

  constructor(
    private readonly problem: CoverProblem,
    private readonly meter: WorkMeter,
  ) {
    const { pieces, capacity } = problem;
    this.leaves = [...new Set(pieces)];
    const lengths = this.leaves.map((leaf) => leaf.length);
    this.lengths = lengths;
    this.demands = this.leaves.map((leaf) => pieces.lastIndexOf(leaf) - pieces.indexOf(leaf) + 1);
    this.firstFitIndexes = new Int32Array(capacity + 1);
    lengths.forEach((length, index) => this.firstFitIndexes.fill(index + 1, lengths[index + 1] ?? 0, length));
  }

  /** Returns the cut tree of each bar, or null. */
  *solve(): Task<CutNode[] | null> {
    yield* this.enumerate([], this.problem.capacity);
    return this.isTruncated ? null : yield* this.cover(this.fillings, this.problem.slack);
  }

  private spend(units: number): boolean {
    this.work += units;
    if (this.work > MAX_WORK || this.fillings.length > MAX_FILLING_COUNT) this.isTruncated = true;
    return this.meter.spend(units);
  }

  private *enumerate(indexes: number[], remaining: number): Task {
    const { lengths, demands, firstFitIndexes } = this;
    const { slack } = this.problem;
    const minLength = lengths[lengths.length - 1];
    for (
      let index = Math.max(indexes[indexes.length - 1] ?? 0, firstFitIndexes[remaining]);
      index < lengths.length && !this.isTruncated;
      index++
    ) {
      if (this.spend(3)) yield;
      if (demands[index] === 0) continue;
      const rest = remaining - lengths[index];
      if (rest <= slack) this.fillings.push({ indexes: [...indexes, index], waste: rest });
      if (rest < minLength) continue;
      // Where only one more piece fits, the longest candidate shows whether any comes within the slack.
      if (rest < 2 * minLength && rest - lengths[Math.max(index, firstFitIndexes[rest])] > slack) continue;
      demands[index]--;
      yield* this.enumerate([...indexes, index], rest);
      demands[index]++;
    }
  }

  /** The demanded length that the fewest fillings hold, or -1 where no demand remains. */
  private findScarcestIndex(fillings: Filling[]): number {
    const counts = new Int32Array(this.demands.length);
    for (const { indexes } of fillings) {
      for (let position = 0; position < indexes.length; position++) counts[indexes[position]]++;
    }
    return this.demands.reduce(
      (best, demand, index) => (demand > 0 && (best < 0 || counts[index] < counts[best]) ? index : best),
      -1,
    );
  }

  private isDemanded({ indexes }: Filling): boolean {
    let copyCount = 0;
    for (let position = 0; position < indexes.length; position++) {
      copyCount = position > 0 && indexes[position] === indexes[position - 1] ? copyCount + 1 : 1;
      if (copyCount > this.demands[indexes[position]]) return false;
    }
    return true;
  }

  private *cover(fillings: Filling[], slack: number): Task<CutNode[] | null> {
    const scarcestIndex = this.findScarcestIndex(fillings);
    if (scarcestIndex < 0) return [];
    if (this.spend(20 + this.demands.length + 4 * fillings.length)) yield;
    let untried = fillings;
    for (const filling of fillings.filter(({ indexes }) => indexes.includes(scarcestIndex))) {
      if (this.isTruncated) break;
      const restSlack = slack - filling.waste;
      for (const index of filling.indexes) this.demands[index]--;
      const compatible = untried.filter((other) => other.waste <= restSlack && this.isDemanded(other));
      const bars = yield* this.cover(compatible, restSlack);
      if (bars)
        return [
          joinNodes(
            'x',
            filling.indexes.map((index) => this.leaves[index]),
          ),
          ...bars,
        ];
      for (const index of filling.indexes) this.demands[index]++;
      untried = untried.filter((other) => other !== filling);
      if (this.spend(20 + 4 * untried.length)) yield;
    }
    return null;
  }
}
