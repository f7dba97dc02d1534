import type { PlannedCut } from '../types';

export type Axis = PlannedCut['axis'];

/** One item, with its padded size as it lies on the stock. */
export interface ItemNode {
  length: number;
  width: number;
  itemIndex: number;
}

/**
 * Nodes side by side along `axis`, in any order. Each child is sawn off across the whole piece that holds the group,
 * and the rest of that piece is one leftover. `length` and `width` are the bounding box of the children.
 */
export interface GroupNode {
  length: number;
  width: number;
  axis: Axis;
  children: CutNode[];
}

export type CutNode = ItemNode | GroupNode;

/** The way that one piece of a bin is cut. */
export interface Pattern {
  binIndex: number;
  root: GroupNode;
}

export function isGroup(node: CutNode): node is GroupNode {
  return 'children' in node;
}

export function getCrossAxis(axis: Axis): Axis {
  return axis === 'x' ? 'y' : 'x';
}

export function getExtent(size: { length: number; width: number }, axis: Axis): number {
  return axis === 'x' ? size.length : size.width;
}

export function appendChild(group: GroupNode, child: CutNode): void {
  group.children.push(child);
  group.length = group.axis === 'x' ? group.length + child.length : Math.max(group.length, child.length);
  group.width = group.axis === 'y' ? group.width + child.width : Math.max(group.width, child.width);
}

export function createGroup(axis: Axis, children: readonly CutNode[] = []): GroupNode {
  const group: GroupNode = { length: 0, width: 0, axis, children: [] };
  for (const child of children) appendChild(group, child);
  return group;
}

/** Lists the item index of every leaf under `node`. */
export function listItems(node: CutNode, itemIndexes: number[] = []): number[] {
  if (isGroup(node)) node.children.forEach((child) => listItems(child, itemIndexes));
  else itemIndexes.push(node.itemIndex);
  return itemIndexes;
}
