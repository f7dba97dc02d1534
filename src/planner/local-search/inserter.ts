import { type Bin, countOffcutBins, fitsUnrotated, type Item } from '../problem/problem';
import type { CutNode } from '../solution/cut-tree';
import { findFirstIndex } from '../task/binary-search';
import type { Random } from '../task/random';
import { EjectionFinder } from './ejection-finder';
import type { Packing, Piece } from './packing';
import { pickLeaf } from './pick-leaf';
import { SlotFinder } from './slot-finder';

/** These limits keep the cost of a move independent of the size of the job. */
const MAX_SCANNED_PIECE_COUNT = 6;
const EJECTION_PIECE_COUNT = 4;
const MAX_SCANNED_OFFCUT_COUNT = 100;
const OPENING_ORDER_BIAS = 2.5;
const NEW_STOCK_FIRST_PROBABILITY = 0.25;

/** The ways to put a node into a packing. Each returns false, and changes nothing, where it finds no room. */
export class Inserter {
  /** While this is set, new stock is left alone. */
  usesOnlyOffcuts = false;
  private readonly slotFinder: SlotFinder;
  private readonly ejectionFinder = new EjectionFinder();
  private readonly items: Item[];
  private readonly offcuts: Bin[];
  private readonly hasMixedGrain: boolean;
  private work = 0;

  constructor(
    private readonly packing: Packing,
    private readonly random: Random,
    gapPenalty: number,
  ) {
    const { items, bins } = packing.problem;
    this.slotFinder = new SlotFinder(random, gapPenalty);
    this.items = items;
    this.offcuts = bins.slice(0, countOffcutBins(packing.problem));
    this.hasMixedGrain = bins.some((bin) => bin.hasGrain !== bins[0].hasGrain);
  }

  /** Returns the work units spent since the last call. */
  takeWork(): number {
    const work = this.work + this.slotFinder.work + this.ejectionFinder.work;
    this.work = this.slotFinder.work = this.ejectionFinder.work = 0;
    return work;
  }

  /** Uses the best slot in `pieces`, which must be touched. */
  insertInTouched(node: CutNode, pieces: readonly Piece[]): boolean {
    this.slotFinder.startSearch(node);
    return this.fillSlot(this.scanPieces(this.slotFinder, node, node.itemArea, pieces, pieces.length), node);
  }

  insertInUntouched(node: CutNode): boolean {
    this.slotFinder.startSearch(node);
    return this.fillSlot(
      this.scanPieces(this.slotFinder, node, node.itemArea, this.packing.pieces, MAX_SCANNED_PIECE_COUNT),
      node,
    );
  }

  /** Puts `leaf` in the place of a smaller subtree, which it appends to `removed`. */
  insertByEjection(leaf: CutNode, removed: CutNode[]): boolean {
    const { packing, ejectionFinder } = this;
    ejectionFinder.startSearch(leaf);
    const touchedPiece = this.scanPieces(ejectionFinder, leaf, 0, packing.touchedPieces, packing.touchedPieces.length);
    const piece = this.scanPieces(ejectionFinder, leaf, 0, packing.pieces, EJECTION_PIECE_COUNT) ?? touchedPiece;
    if (!piece?.root) return false;
    const placedLeaf = ejectionFinder.isRotated ? this.items[leaf.itemIndex].rotatedLeaf : leaf;
    packing.setRoot(piece, ejectionFinder.replaceNode(piece.root, placedLeaf, removed));
    return true;
  }

  insertInUnopened(node: CutNode): boolean {
    if (this.usesOnlyOffcuts) return this.openOffcut(node);
    if (this.offcuts.length === 0) return this.openNewStock(node);
    return this.random.nextFloat() < NEW_STOCK_FIRST_PROBABILITY
      ? this.openNewStock(node) || this.openOffcut(node)
      : this.openOffcut(node) || this.openNewStock(node);
  }

  openBin(binIndex: number, node: CutNode): boolean {
    const { packing } = this;
    this.work += 3;
    if (!packing.canOpen(binIndex)) return false;
    const bin = packing.problem.bins[binIndex];
    const isGroup = node.axis !== null;
    if (isGroup && (!fitsUnrotated(node, bin) || this.breaksGrain(node, bin))) return false;
    const root = isGroup ? node : pickLeaf(this.items[node.itemIndex], bin, this.random);
    if (!root) return false;
    packing.openPiece(binIndex, root);
    this.work += 10;
    return true;
  }

  private openNewStock(node: CutNode): boolean {
    const firstIndex = this.offcuts.length;
    const count = this.packing.problem.bins.length - firstIndex;
    return this.openAnyBin(node, firstIndex, count, count);
  }

  private openOffcut(node: CutNode): boolean {
    const area = node.length * node.width;
    const firstIndex = findFirstIndex(this.offcuts, (bin) => bin.area >= area);
    this.work += 10;
    return this.openAnyBin(node, firstIndex, this.offcuts.length - firstIndex, MAX_SCANNED_OFFCUT_COUNT);
  }

  /** Starts at a random bin of the range, most often one that is early in the opening order. */
  private openAnyBin(node: CutNode, firstIndex: number, count: number, maxAttemptCount: number): boolean {
    const offset = count > 1 ? Math.floor(count * this.random.nextFloat() ** OPENING_ORDER_BIAS) : 0;
    for (let attempt = 0; attempt < count && attempt < maxAttemptCount; attempt++) {
      if (this.openBin(firstIndex + ((offset + attempt) % count), node)) return true;
    }
    return false;
  }

  /** Returns the piece in which `finder` last improved. A scan of all the packing's pieces skips the touched ones. */
  private scanPieces(
    finder: SlotFinder | EjectionFinder,
    node: CutNode,
    minFreeArea: number,
    pieces: readonly Piece[],
    maxCount: number,
  ): Piece | null {
    const item = node.axis === null ? this.items[node.itemIndex] : null;
    const checksGrain = item === null && this.hasMixedGrain;
    const scansTouched = pieces !== this.packing.pieces;
    const pieceCount = pieces.length;
    const start = maxCount < pieceCount ? this.random.nextIndex(pieceCount) : 0;
    const end = start + (maxCount < pieceCount ? maxCount : pieceCount);
    let bestPiece: Piece | null = null;
    this.work += 3 + end - start;
    for (let position = start; position < end; position++) {
      const piece = pieces[position % pieceCount];
      const { root, bin } = piece;
      if (root === null || bin.area - root.itemArea < minFreeArea || piece.isTouched !== scansTouched) continue;
      if ((this.usesOnlyOffcuts && bin.isNew) || (checksGrain && this.breaksGrain(node, bin))) continue;
      const canRotate = item !== null && (bin.hasGrain ? item.canRotateOnGrain : item.canRotateOnPlain);
      if (finder.scanTree(root, bin, canRotate)) bestPiece = piece;
    }
    return bestPiece;
  }

  private fillSlot(piece: Piece | null, node: CutNode): boolean {
    if (!piece?.root) return false;
    const placedNode = this.slotFinder.isRotated ? this.items[node.itemIndex].rotatedLeaf : node;
    this.packing.setRoot(piece, this.slotFinder.insertNode(piece.root, piece.bin, placedNode));
    return true;
  }

  /** A group that was built on plain stock can hold a locked item in an orientation that `bin` forbids. */
  private breaksGrain(node: CutNode, bin: Bin): boolean {
    if (!this.hasMixedGrain || !bin.hasGrain) return false;
    this.work += 2;
    if (node.axis !== null) return node.children.some((child) => this.breaksGrain(child, bin));
    const item = this.items[node.itemIndex];
    return node.length !== item.length && !item.canRotateOnGrain;
  }
}
