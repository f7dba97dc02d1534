import { sumBy } from '@/model/collections';

import { getCostWork } from '../local-search/anneal';
import { pickLeaf } from '../local-search/pick-leaf';
import { getRemovalWork, removeRandomNode } from '../local-search/remove-node';
import { SlotFinder } from '../local-search/slot-finder';
import type { Bin } from '../problem/problem';
import { type CutNode, listItems, type Pattern } from '../solution/cut-tree';
import type { SearchContext } from '../task/search-context';
import type { Task } from '../task/work-meter';
import type { PatternProgram } from './pattern-program';

const STARTS_PER_ROUND = 10;
const STEPS_PER_START = 5;
const MAX_REMOVAL_COUNT = 3;
const SKIP_PROBABILITY = 0.1;
const EMPTY_START_PROBABILITY = 0.1;
const ORDER_NOISE = 0.1;
const MIN_PROFIT = 1e-6;

/**
 * Finds patterns whose items are worth more than they cost, by hill climbing. It starts from the patterns of the
 * basis: they break even, so any improvement to one is profitable.
 */
export class LocalPricing {
  private readonly slotFinder: SlotFinder;
  private readonly itemCounts: Int32Array;
  private insertionOrder: number[] = [];

  constructor(
    private readonly program: PatternProgram,
    gapPenalty: number,
    private readonly context: SearchContext,
  ) {
    this.slotFinder = new SlotFinder(context.random, gapPenalty);
    this.itemCounts = new Int32Array(program.problem.items.length);
  }

  *findPatterns(): Task<Pattern[]> {
    const { random, meter } = this.context;
    const { items, bins } = this.program.problem;
    const uses = this.program.listUses();
    const patterns: Pattern[] = [];
    this.shuffleInsertionOrder();
    if (meter.spend(15 * items.length)) yield;
    for (let count = 0; count < STARTS_PER_ROUND; count++) {
      const start =
        uses.length > 0 && random.nextFloat() >= EMPTY_START_PROBABILITY ? random.pickElement(uses).pattern : null;
      const binIndex = start?.binIndex ?? random.nextIndex(bins.length);
      const root = bins[binIndex].quantity > 0 ? yield* this.climb(start?.root ?? null, binIndex) : null;
      if (root) patterns.push({ binIndex, root });
    }
    return patterns;
  }

  /** Orders the items by a random compromise between their value and their value per area. */
  private shuffleInsertionOrder(): void {
    const { random } = this.context;
    const { problem, itemValues } = this.program;
    const exponent = random.nextFloat();
    const keys = problem.items.map(
      (item, index) => (itemValues[index] / item.area ** exponent) * (1 + ORDER_NOISE * random.nextFloat()),
    );
    this.insertionOrder = [...keys.keys()]
      .filter((index) => itemValues[index] > MIN_PROFIT && problem.items[index].quantity > 0)
      .sort((first, second) => keys[second] - keys[first]);
  }

  private *climb(start: CutNode | null, binIndex: number): Task<CutNode | null> {
    const { random, meter } = this.context;
    const { problem, costs, itemValues } = this.program;
    const bin = problem.bins[binIndex];
    let best = start;
    let bestProfit = start ? 0 : -Infinity;
    for (let step = 0; step < STEPS_PER_START; step++) {
      let root = best;
      for (let count = 1 + random.nextIndex(MAX_REMOVAL_COUNT); count > 0 && root; count--) {
        if (meter.spend(getRemovalWork(root))) yield;
        root = removeRandomNode(root, random, []);
      }
      root = yield* this.fill(root, bin);
      if (meter.spend(2 * getCostWork(root) + this.insertionOrder.length)) yield;
      if (!root) continue;
      const value = sumBy(listItems(root), (itemIndex) => itemValues[itemIndex]);
      const profit = value - costs.getCost(root, bin) - this.program.getBinPrice(binIndex);
      if (profit > bestProfit - MIN_PROFIT / STEPS_PER_START) {
        best = root;
        bestProfit = profit;
      }
    }
    return bestProfit > MIN_PROFIT ? best : null;
  }

  private *fill(start: CutNode | null, bin: Bin): Task<CutNode | null> {
    const { itemCounts, insertionOrder, slotFinder } = this;
    const { items } = this.program.problem;
    const { meter, random } = this.context;
    itemCounts.fill(0);
    if (start) for (const itemIndex of listItems(start)) itemCounts[itemIndex]++;
    let root = start;
    let freeArea = bin.area - (start?.itemArea ?? 0);
    for (let position = 0; position < insertionOrder.length; position++) {
      const itemIndex = insertionOrder[position];
      const item = items[itemIndex];
      while (item.area <= freeArea && itemCounts[itemIndex] < item.quantity) {
        // The chance falls with each copy, or a long run of one item would never be completed.
        if (random.nextFloat() * (1 + itemCounts[itemIndex]) < SKIP_PROBABILITY) break;
        const extended: CutNode | null = root ? slotFinder.insertItem(root, bin, item) : pickLeaf(item, bin, random);
        if (meter.spend(2 + slotFinder.work)) yield;
        if (!extended) break;
        root = extended;
        freeArea -= item.area;
        itemCounts[itemIndex]++;
      }
    }
    return root;
  }
}
