import type { PlannedCut } from '../types';

export type Axis = PlannedCut['axis'];

/**
 * An immutable guillotine arrangement: one item, or a group of nodes side by side. A node has no position, and its
 * size is the bounding box of its items, so any space that a change frees joins the space around it.
 */
export interface CutNode {
  readonly length: number;
  readonly width: number;
  /** The axis along which the children lie, which alternates by level. Null for an item. */
  readonly axis: Axis | null;
  /** Two or more for a group, sorted by their extent across `axis` from the largest. */
  readonly children: readonly CutNode[];
  /** -1 for a group. */
  readonly itemIndex: number;
  readonly itemCount: number;
  /** The area of the items with their kerf, and without it. */
  readonly itemArea: number;
  readonly partArea: number;
}

/** The way that one piece of a bin is cut. */
export interface Pattern {
  readonly binIndex: number;
  readonly root: CutNode;
}

const NO_CHILDREN: readonly CutNode[] = [];

export function getCrossAxis(axis: Axis): Axis {
  return axis === 'x' ? 'y' : 'x';
}

export function getExtent(size: { length: number; width: number }, axis: Axis): number {
  return axis === 'x' ? size.length : size.width;
}

export function createLeaf(itemIndex: number, length: number, width: number, partArea: number): CutNode {
  return {
    length,
    width,
    axis: null,
    children: NO_CHILDREN,
    itemIndex,
    itemCount: 1,
    itemArea: length * width,
    partArea,
  };
}

/** Lays one or more nodes side by side along `axis`. It takes ownership of `nodes`. */
export function joinNodes(axis: Axis, nodes: CutNode[]): CutNode {
  if (nodes.length === 1) return nodes[0];
  const isRow = axis === 'x';
  let extent = 0;
  let itemCount = 0;
  let itemArea = 0;
  let partArea = 0;
  // An insertion sort, because the search passes nodes that are sorted except for one.
  for (let index = 0; index < nodes.length; index++) {
    let node = nodes[index];
    if (node.axis === axis) {
      const { children } = node;
      for (let childIndex = 1; childIndex < children.length; childIndex++) nodes.push(children[childIndex]);
      node = children[0];
    }
    const { length, width } = node;
    let target = index;
    for (; target > 0; target--) {
      const previous = nodes[target - 1];
      if (isRow ? previous.width >= width : previous.length >= length) break;
      nodes[target] = previous;
    }
    nodes[target] = node;
    extent += isRow ? length : width;
    itemCount += node.itemCount;
    itemArea += node.itemArea;
    partArea += node.partArea;
  }
  const length = isRow ? extent : nodes[0].length;
  const width = isRow ? nodes[0].width : extent;
  return { length, width, axis, children: nodes, itemIndex: -1, itemCount, itemArea, partArea };
}

/** Appends the item index of every leaf under `node` to `itemIndexes`. */
export function listItems(node: CutNode, itemIndexes: number[] = []): number[] {
  const { children } = node;
  if (node.axis === null) itemIndexes.push(node.itemIndex);
  for (let index = 0; index < children.length; index++) listItems(children[index], itemIndexes);
  return itemIndexes;
}
