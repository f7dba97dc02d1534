import type { Item } from '../problem/problem';
import type { CutNode } from '../solution/cut-tree';
import type { Random } from '../task/random';

/** A strip that moves in one piece keeps the good fit that the search already found for it. */
const KEEP_GROUP_PROBABILITY = 0.3;

/** The nodes that a move has yet to insert, heaviest first with some noise. */
export class NodeQueue {
  size = 0;
  /** Work units spent since `reset`. */
  work = 0;
  private readonly nodes: CutNode[] = [];
  private readonly keys: number[] = [];
  private salt = 1;

  constructor(
    private readonly items: readonly Item[],
    private readonly weights: Float64Array,
    private readonly noise: number,
    private readonly random: Random,
  ) {}

  reset(): void {
    this.size = 0;
    this.work = 0;
    this.salt = this.random.nextIndex(0x40000000) * 4 + 1;
  }

  /** Adds a group either whole or child by child. Items are added unrotated. */
  addNode(node: CutNode): void {
    const { itemIndex } = node;
    if (itemIndex >= 0) {
      // Equal items get equal noise, so that they are inserted one after another and form strips.
      const fraction = (Math.imul(itemIndex + 1, this.salt) >>> 22) / 1024;
      this.insertSorted(this.items[itemIndex].leaf, this.weights[itemIndex] * (1 + this.noise * fraction));
      return;
    }
    const fraction = this.random.nextFloat() / KEEP_GROUP_PROBABILITY;
    if (fraction < 1) this.insertSorted(node, node.itemArea * (1 + this.noise * fraction));
    else this.addNodes(node.children);
  }

  addNodes(nodes: readonly CutNode[]): void {
    for (let index = 0; index < nodes.length; index++) this.addNode(nodes[index]);
  }

  takeNode(): CutNode {
    return this.nodes[--this.size];
  }

  private insertSorted(node: CutNode, key: number): void {
    const { nodes, keys } = this;
    let index = this.size++;
    for (; index > 0 && keys[index - 1] > key; index--) {
      keys[index] = keys[index - 1];
      nodes[index] = nodes[index - 1];
    }
    keys[index] = key;
    nodes[index] = node;
    this.work += 4 + this.size - index;
  }
}
