import { type BinShape, fitsRotated, fitsUnrotated, type Item } from '../problem/problem';
import type { CutNode } from '../solution/cut-tree';
import type { Random } from '../task/random';

/** A random orientation in which `item` fits an empty piece of `bin`, or null. */
export function pickLeaf(item: Item, bin: BinShape, random: Random): CutNode | null {
  const unrotatedLeaf = fitsUnrotated(item, bin) ? item.leaf : null;
  return fitsRotated(item, bin) && (!unrotatedLeaf || random.nextFloat() < 0.5) ? item.rotatedLeaf : unrotatedLeaf;
}
