import { sortInSlices } from '../task/sort-in-slices';
import type { Task, WorkMeter } from '../task/work-meter';
import { type Axis, type CutNode, getCrossAxis, getExtent, joinNodes } from './cut-tree';

/** `joinNodes` for any number of nodes in any order, where its own sort would take quadratic time. */
export function* joinInSlices(axis: Axis, nodes: readonly CutNode[], meter: WorkMeter): Task<CutNode> {
  const crossAxis = getCrossAxis(axis);
  const compareNodes = (first: CutNode, second: CutNode): number =>
    getExtent(second, crossAxis) - getExtent(first, crossAxis);
  return joinNodes(axis, yield* sortInSlices(nodes, compareNodes, meter));
}
