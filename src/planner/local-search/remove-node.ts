import { type CutNode, joinNodes } from '../solution/cut-tree';
import type { Random } from '../task/random';

const WHOLE_TREE_PROBABILITY = 0.08;
const WHOLE_SUBTREE_PROBABILITY = 0.84;
/** Larger subtrees take too long to rebuild and are seldom rebuilt better. */
const MAX_REMOVED_ITEM_COUNT = 40;

/** Moves a random subtree of `node` to `removed` and returns the rest, or null where nothing remains. */
export function removeRandomNode(
  node: CutNode,
  random: Random,
  removed: CutNode[],
  probability = WHOLE_TREE_PROBABILITY,
): CutNode | null {
  if (node.axis === null || (node.itemCount <= MAX_REMOVED_ITEM_COUNT && random.nextFloat() < probability)) {
    removed.push(node);
    return null;
  }
  const children = node.children.slice();
  const index = random.nextIndex(children.length);
  const rest = removeRandomNode(children[index], random, removed, WHOLE_SUBTREE_PROBABILITY);
  if (rest) children[index] = rest;
  else children.splice(index, 1);
  return joinNodes(node.axis, children);
}

/** The work units of one `removeRandomNode` on `root`. */
export function getRemovalWork(root: CutNode): number {
  return 16 + 2 * root.children.length;
}
