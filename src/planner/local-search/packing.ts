import type { Bin, Problem } from '../problem/problem';
import { countUsage } from '../problem/subproblem';
import type { CutNode, Pattern } from '../solution/cut-tree';
import type { Task, WorkMeter } from '../task/work-meter';

/** One physical piece of stock. It counts as opened only while it has a root. */
export interface Piece {
  readonly binIndex: number;
  readonly bin: Bin;
  root: CutNode | null;
  /** The root at the last commit. */
  committedRoot: CutNode | null;
  isTouched: boolean;
  /** Index in `Packing.pieces`. */
  index: number;
  /** The costs of the two roots, cached by the annealing. */
  cost: number;
  committedCost: number;
}

export interface StockLimits {
  maxNewCount: number;
  maxAreaCost: number;
}

export function limitNewCount(maxNewCount: number): StockLimits {
  return { maxNewCount, maxAreaCost: Infinity };
}

/** The working state of a local search. Changes are provisional until `commit` or `rollBack`. */
export class Packing {
  readonly pieces: Piece[] = [];
  /** The pieces that changed since the last commit. */
  touchedPieces: Piece[] = [];
  /** One item index per unplaced instance. A move changes it only when it is accepted. */
  readonly unplacedItems: number[] = [];
  newCount = 0;
  areaCost = 0;
  private readonly openedCounts: Int32Array;

  constructor(
    readonly problem: Problem,
    readonly limits: StockLimits,
  ) {
    this.openedCounts = new Int32Array(problem.bins.length);
  }

  canOpen(binIndex: number): boolean {
    const bin = this.problem.bins[binIndex];
    return (
      this.openedCounts[binIndex] < bin.quantity &&
      (!bin.isNew || this.newCount < this.limits.maxNewCount) &&
      this.areaCost + bin.areaCost <= this.limits.maxAreaCost
    );
  }

  openPiece(binIndex: number, root: CutNode): void {
    const bin = this.problem.bins[binIndex];
    const index = this.pieces.length;
    const piece: Piece = {
      binIndex,
      bin,
      root: null,
      committedRoot: null,
      isTouched: false,
      index,
      cost: 0,
      committedCost: 0,
    };
    this.pieces.push(piece);
    this.setRoot(piece, root);
  }

  setRoot(piece: Piece, root: CutNode | null): void {
    if (!piece.isTouched) {
      piece.isTouched = true;
      this.touchedPieces.push(piece);
    }
    if ((root === null) !== (piece.root === null)) {
      const change = root === null ? -1 : 1;
      this.openedCounts[piece.binIndex] += change;
      this.areaCost += change * piece.bin.areaCost;
      if (piece.bin.isNew) this.newCount += change;
    }
    piece.root = root;
  }

  commit(): void {
    const { pieces, touchedPieces } = this;
    for (let index = 0; index < touchedPieces.length; index++) {
      const piece = touchedPieces[index];
      piece.committedRoot = piece.root;
      piece.isTouched = false;
      if (piece.root !== null) continue;
      const lastPiece = pieces[pieces.length - 1];
      lastPiece.index = piece.index;
      pieces[piece.index] = lastPiece;
      pieces.pop();
    }
    this.touchedPieces = [];
  }

  rollBack(): void {
    const { touchedPieces } = this;
    for (let index = 0; index < touchedPieces.length; index++) {
      this.setRoot(touchedPieces[index], touchedPieces[index].committedRoot);
    }
    this.commit();
  }

  *listPatterns(meter: WorkMeter): Task<Pattern[]> {
    const patterns: Pattern[] = [];
    for (const { binIndex, root } of this.pieces) {
      if (root) patterns.push({ binIndex, root });
      if (meter.spend(2)) yield;
    }
    return patterns;
  }
}

export function* createPacking(
  problem: Problem,
  patterns: readonly Pattern[],
  limits: StockLimits,
  meter: WorkMeter,
): Task<Packing> {
  const packing = new Packing(problem, limits);
  for (const { binIndex, root } of patterns) {
    packing.openPiece(binIndex, root);
    packing.commit();
    if (meter.spend(8)) yield;
  }
  const { itemCounts } = yield* countUsage(problem, patterns, meter);
  for (let itemIndex = 0; itemIndex < itemCounts.length; itemIndex++) {
    const unplacedCount = problem.items[itemIndex].quantity - itemCounts[itemIndex];
    for (let instance = 0; instance < unplacedCount; instance++) packing.unplacedItems.push(itemIndex);
    if (meter.spend(2 + unplacedCount)) yield;
  }
  return packing;
}
