import type { CutNode } from '../solution/cut-tree';
import type { Random } from '../task/random';
import { Inserter } from './inserter';
import { NodeQueue } from './node-queue';
import type { Packing, Piece } from './packing';
import { getRemovalWork, removeRandomNode } from './remove-node';

export interface MoveSettings {
  minRemovalCount: number;
  maxRemovalCount: number;
  /** How far the insertion order departs from heaviest first. */
  orderNoise: number;
  /** See `SlotFinder`. */
  gapPenalty: number;
  /** How often a move opens a piece for its first node although an open piece may have room. */
  openProbability: number;
  /** How often a move puts an item on new stock only where no offcut takes it. */
  offcutFirstProbability: number;
}

const SAME_PIECE_PROBABILITY = 0.4;
/** How often a move starts by clearing room for one unplaced item. */
const FORCE_PROBABILITY = 0.7;
/** Below 1, or a smaller item could never keep the place of a larger one. */
const EJECTION_PROBABILITY = 0.98;
const MAX_SAMPLED_ITEM_COUNT = 30;
/** A move cannot yield, so it is abandoned at about 2 ms on an interpreter. */
const MAX_MOVE_WORK = 20_000;

/** The move of every local search: remove a few random subtrees, then insert them and some unplaced items again. */
export class RuinRecreateMove {
  /** The cost of leaving an item unplaced, by item index. It starts as the item's area. */
  readonly weights: Float64Array;
  /** The work units of the last move. */
  work = 0;
  private readonly inserter: Inserter;
  private readonly queue: NodeQueue;
  /** The move tries to place this many items from the end of `Packing.unplacedItems`. */
  private sampledCount = 0;
  private failedItems: number[] = [];

  constructor(
    private readonly packing: Packing,
    private readonly settings: MoveSettings,
    private readonly random: Random,
  ) {
    const { items } = packing.problem;
    this.weights = new Float64Array(items.map((item) => item.area));
    this.inserter = new Inserter(packing, random, settings.gapPenalty);
    this.queue = new NodeQueue(items, this.weights, settings.orderNoise, random);
  }

  /**
   * Changes the packing provisionally. Returns false as soon as the unplaced weight is certain to rise by more than
   * `tolerance`. Either `accept` or `Packing.rollBack` must follow.
   */
  propose(tolerance: number): boolean {
    const { queue, packing } = this;
    const { unplacedItems, problem } = packing;
    const removed: CutNode[] = [];
    this.work = 50;
    this.failedItems = [];
    this.inserter.usesOnlyOffcuts = false;
    queue.reset();
    this.ruin(removed);

    let maxFailedWeight = tolerance;
    this.sampledCount = Math.min(unplacedItems.length, MAX_SAMPLED_ITEM_COUNT);
    for (let count = 0; count < this.sampledCount; count++) {
      const lastIndex = unplacedItems.length - 1 - count;
      const index = this.random.nextIndex(lastIndex + 1);
      const itemIndex = unplacedItems[index];
      unplacedItems[index] = unplacedItems[lastIndex];
      unplacedItems[lastIndex] = itemIndex;
      maxFailedWeight += this.weights[itemIndex];
      const { leaf } = problem.items[itemIndex];
      const isForced = count === 0 && this.random.nextFloat() < FORCE_PROBABILITY && this.forceItem(leaf, removed);
      if (!isForced) removed.push(leaf);
    }
    queue.addNodes(removed);
    const isWithinTolerance = this.recreate(maxFailedWeight);
    this.work += queue.work + 4 * (packing.touchedPieces.length + this.sampledCount);
    return isWithinTolerance;
  }

  accept(): void {
    const { unplacedItems } = this.packing;
    unplacedItems.splice(unplacedItems.length - this.sampledCount, this.sampledCount, ...this.failedItems);
    this.packing.commit();
  }

  /** The emptier of two random pieces. */
  private pickPiece(): Piece {
    const first = this.random.pickElement(this.packing.pieces);
    const second = this.random.pickElement(this.packing.pieces);
    if (!first.root || !second.root) return first;
    return first.root.itemArea / first.bin.area <= second.root.itemArea / second.bin.area ? first : second;
  }

  private ruin(removed: CutNode[]): void {
    if (this.packing.pieces.length === 0) return;
    const { minRemovalCount, maxRemovalCount } = this.settings;
    let piece: Piece | null = null;
    for (
      let count = minRemovalCount + this.random.nextIndex(maxRemovalCount - minRemovalCount + 1);
      count > 0;
      count--
    ) {
      if (!piece || this.random.nextFloat() >= SAME_PIECE_PROBABILITY) piece = this.pickPiece();
      this.removeFrom(piece, removed);
    }
  }

  private removeFrom(piece: Piece, removed: CutNode[]): void {
    if (!piece.root) return;
    this.work += getRemovalWork(piece.root);
    this.packing.setRoot(piece, removeRandomNode(piece.root, this.random, removed));
  }

  /** Removes subtrees from the first ruined piece until `leaf` fits there. */
  private forceItem(leaf: CutNode, removed: CutNode[]): boolean {
    const target = this.packing.touchedPieces.slice(0, 1);
    if (target.length === 0) return false;
    const piece = target[0];
    while (piece.root) {
      if (this.inserter.insertInTouched(leaf, target)) return true;
      this.work += this.inserter.takeWork();
      if (this.work > MAX_MOVE_WORK / 10) return false;
      this.removeFrom(piece, removed);
    }
    return this.inserter.openBin(piece.binIndex, leaf);
  }

  private recreate(maxFailedWeight: number): boolean {
    const { queue, inserter } = this;
    let failedWeight = 0;
    let lastFailedLeaf: CutNode | null = null;
    let shouldOpen = this.random.nextFloat() < this.settings.openProbability;
    const prefersOffcuts = this.random.nextFloat() < this.settings.offcutFirstProbability;
    while (queue.size > 0) {
      inserter.usesOnlyOffcuts = prefersOffcuts;
      const node = queue.takeNode();
      if (shouldOpen && inserter.insertInUnopened(node)) {
        shouldOpen = false;
      } else if (node.axis !== null) {
        if (!inserter.insertInTouched(node, this.packing.touchedPieces) && !inserter.insertInUnopened(node))
          queue.addNodes(node.children);
      } else if (node === lastFailedLeaf || !this.insertLeaf(node)) {
        lastFailedLeaf = node;
        this.failedItems.push(node.itemIndex);
        failedWeight += this.weights[node.itemIndex];
      }
      this.work += 12 + inserter.takeWork();
      if (failedWeight > maxFailedWeight || this.work + queue.work > MAX_MOVE_WORK) return false;
    }
    return true;
  }

  private insertLeaf(leaf: CutNode): boolean {
    const { inserter } = this;
    if (inserter.insertInTouched(leaf, this.packing.touchedPieces)) return true;
    if (inserter.insertInUntouched(leaf) || inserter.insertInUnopened(leaf)) return true;
    // Each ejected subtree is smaller than the item that replaces it, so the chain ends.
    const ejected: CutNode[] = [];
    if (this.random.nextFloat() < EJECTION_PROBABILITY && inserter.insertByEjection(leaf, ejected)) {
      this.queue.addNodes(ejected);
      return true;
    }
    if (!inserter.usesOnlyOffcuts) return false;
    inserter.usesOnlyOffcuts = false;
    return this.insertLeaf(leaf);
  }
}
