import { countPieces } from '@/model/collections';

import type { GetPatternCost } from '../local-search/anneal';
import type { Problem } from '../problem/problem';
import { type CutNode, listItems, type Pattern } from '../solution/cut-tree';
import type { Task, WorkMeter } from '../task/work-meter';
import { type Column, Simplex } from './simplex';

/** The dense basis inverse makes larger programs too slow for a phone. */
const MAX_ROW_COUNT = 200;

interface PatternColumn extends Column {
  /** Null for slack and surplus variables. */
  pattern: Pattern | null;
}

export interface PatternUse {
  pattern: Pattern;
  /** How often the pattern is cut, which may be fractional. */
  count: number;
}

export interface ProgramCosts {
  getCost: GetPatternCost;
  /** The cost of leaving one item out, which also caps its value. */
  unplacedCost: number;
  maxNewCount: number;
}

export function canSolveAsProgram({ items, bins }: Problem): boolean {
  return items.length + bins.length < MAX_ROW_COUNT;
}

/**
 * The linear relaxation of choosing how often to cut each known pattern. It has a row per item for its demand, a row
 * per bin for its supply, and a last row that limits the new pieces.
 */
export class PatternProgram {
  private readonly simplex: Simplex<PatternColumn>;
  private readonly newCountRow: number;

  constructor(
    readonly problem: Problem,
    readonly costs: ProgramCosts,
  ) {
    const { items, bins } = problem;
    const rightHandSides = [...items, ...bins].map((row) => row.quantity);
    this.newCountRow = rightHandSides.length;
    rightHandSides.push(Math.min(costs.maxNewCount, countPieces(items) + 1));
    const createUnitColumn = (row: number, coefficient: number, cost: number): PatternColumn => ({
      cost,
      rows: [row],
      coefficients: [coefficient],
      pattern: null,
    });
    const slackColumns = rightHandSides.map((_, row) =>
      createUnitColumn(row, 1, row < items.length ? costs.unplacedCost : 0),
    );
    this.simplex = new Simplex(rightHandSides, slackColumns);
    this.simplex.columns.push(...items.map((_, row) => createUnitColumn(row, -1, 0)));
  }

  /** The dual value of each item, by item index. */
  get itemValues(): Float64Array {
    return this.simplex.duals;
  }

  /** The dual price of one piece of a bin, on top of the cost of its pattern. */
  getBinPrice(binIndex: number): number {
    const { duals } = this.simplex;
    const { items, bins } = this.problem;
    return -duals[items.length + binIndex] - (bins[binIndex].isNew ? duals[this.newCountRow] : 0);
  }

  getObjective(): number {
    return this.simplex.getObjective();
  }

  /** Adds a column for each distinct pattern and solves the program again. */
  *addPatterns(patterns: readonly Pattern[], meter: WorkMeter): Task {
    const { items, bins } = this.problem;
    const addedRoots = new Set<CutNode>();
    for (const pattern of patterns) {
      const { binIndex, root } = pattern;
      if (meter.spend(2)) yield;
      if (addedRoots.has(root)) continue;
      addedRoots.add(root);
      const countsByRow = new Map([[items.length + binIndex, 1]]);
      if (bins[binIndex].isNew) countsByRow.set(this.newCountRow, 1);
      for (const itemIndex of listItems(root)) countsByRow.set(itemIndex, (countsByRow.get(itemIndex) ?? 0) + 1);
      const cost = this.costs.getCost(root, bins[binIndex]);
      this.simplex.columns.push({
        cost,
        rows: [...countsByRow.keys()],
        coefficients: [...countsByRow.values()],
        pattern,
      });
      if (meter.spend(40 + 6 * root.itemCount)) yield;
    }
    yield* this.simplex.optimize(meter);
  }

  /** The patterns of the current basis. Some have a count of zero. */
  listUses(): PatternUse[] {
    const { basis, values } = this.simplex;
    const uses: PatternUse[] = [];
    basis.forEach(({ pattern }, row) => pattern && uses.push({ pattern, count: values[row] }));
    return uses;
  }
}
