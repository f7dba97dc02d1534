import type { BinShape } from '../problem/problem';
import { type CutNode, joinNodes } from '../solution/cut-tree';

/** Finds the smallest subtree whose place a larger item can take. Frames and paths are as in `SlotFinder`. */
export class EjectionFinder {
  /** Whether the item replaces the best subtree rotated. */
  isRotated = false;
  /** Work units spent. The caller resets it. */
  work = 0;
  private bestArea = 0;
  private readonly path: number[] = [];
  private pathLength = 0;
  private length = 0;
  private width = 0;
  private canRotate = false;

  startSearch(leaf: CutNode): void {
    this.bestArea = leaf.itemArea;
    this.length = leaf.length;
    this.width = leaf.width;
  }

  /** Returns true where `root` has a smaller such subtree than every tree scanned since `startSearch`. */
  scanTree(root: CutNode, bin: BinShape, canRotate: boolean): boolean {
    this.canRotate = canRotate;
    this.work += 2;
    return root.axis === 'x'
      ? this.scanGroup(root, bin.length, bin.width, this.length, this.width, 0)
      : this.scanGroup(root, bin.width, bin.length, this.width, this.length, 0);
  }

  /** Returns `root`, which must hold the best subtree, with `leaf` in its place. Appends the subtree to `removed`. */
  replaceNode(root: CutNode, leaf: CutNode, removed: CutNode[], depth = 0): CutNode {
    if (root.axis === null || depth === this.pathLength) {
      removed.push(root);
      return leaf;
    }
    const children = root.children.slice();
    const index = this.path[depth];
    children[index] = this.replaceNode(children[index], leaf, removed, depth + 1);
    this.work += 8 + 2 * children.length;
    return joinNodes(root.axis, children);
  }

  private scanGroup(
    group: CutNode,
    roomAlong: number,
    roomAcross: number,
    along: number,
    across: number,
    depth: number,
  ): boolean {
    const fitsUnrotated = across <= roomAcross;
    const isRotated = this.canRotate && along <= roomAcross && (across < along || !fitsUnrotated);
    if (!fitsUnrotated && !isRotated) return false;

    const { children } = group;
    const isRow = group.axis === 'x';
    const slack = roomAlong - (isRow ? group.length : group.width);
    const minChildAlong = (isRotated ? across : along) - slack;
    let bestIndex = -1;
    this.work += 2 + children.length;
    for (let index = children.length - 1; index >= 0; index--) {
      const child = children[index];
      const childAlong = isRow ? child.length : child.width;
      if (childAlong < minChildAlong) continue;
      if (child.itemArea < this.bestArea) {
        this.bestArea = child.itemArea;
        this.isRotated = isRotated;
        this.pathLength = depth + 1;
        bestIndex = index;
      }
      if (child.axis !== null && this.scanGroup(child, roomAcross, childAlong + slack, across, along, depth + 1))
        bestIndex = index;
    }
    if (bestIndex < 0) return false;
    this.path[depth] = bestIndex;
    return true;
  }
}
