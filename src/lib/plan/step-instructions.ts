import { getRectangleKey, type Rectangle } from '@/model/geometry';
import type { SizeSystem } from '@/model/material';
import type { CutStep } from '@/model/plan';
import type { PlannedCut } from '@/planner/types';

import { formatLength, formatSize } from '../length/format-length';
import { getLayoutTitle, getStepResult, type LayoutView, type PlacedPart, toPlannedCut, toSize } from './layout-view';
import { isKeepable } from './remainders';

export interface ResultingPiece {
  type: 'part' | 'in_progress' | 'keepable' | 'scrap';
  name: string;
  size: string;
  placedPart?: PlacedPart;
}

interface CutWording {
  /** `Rip at`, `Crosscut at`, `Cut at` or `Trim`. */
  action: string;
  measurement: string;
  /** The edge of the piece in hand that the measurement starts from, as drawn. */
  reference: string;
}

export interface StepInstruction extends CutWording {
  step: CutStep;
  pickUp: string;
  results: ResultingPiece[];
}

function getCutWording({ type, axis, position, piece }: PlannedCut, { kind, unit }: SizeSystem): CutWording {
  const [start, extent] = axis === 'x' ? [piece.x, piece.length] : [piece.y, piece.width];
  const [startEdge, endEdge] = axis === 'x' ? ['left', 'right'] : ['top', 'bottom'];
  const isFromEnd = type === 'trim_end';
  const splitAction = kind === 'linear' ? 'Cut at' : { x: 'Crosscut at', y: 'Rip at' }[axis];
  return {
    action: type === 'split' ? splitAction : 'Trim',
    measurement: formatLength(isFromEnd ? start + extent - position : position - start, unit),
    reference: `from the ${isFromEnd ? endEdge : startEdge} ${kind === 'linear' ? 'end' : 'edge'}`,
  };
}

/** `Rip at 400 mm from the top edge`. */
export function describeCut(cut: PlannedCut, sizeSystem: SizeSystem): string {
  const { action, measurement, reference } = getCutWording(cut, sizeSystem);
  return `${action} ${measurement} ${reference}`;
}

export function buildStepInstructions(view: LayoutView): StepInstruction[] {
  const { material, placedParts, steps } = view;
  const partByRectangle = new Map(placedParts.map((placed) => [getRectangleKey(placed.rectangle), placed]));
  const stepByPiece = new Map(steps.map((step) => [getRectangleKey(step.piece), step]));
  const sourceOrderByPiece = new Map<string, number>();
  const formatPieceSize = (rectangle: Rectangle): string => formatSize(toSize(rectangle, material.kind), material.unit);

  function describePiece(rectangle: Rectangle): ResultingPiece {
    const size = formatPieceSize(rectangle);
    const placedPart = partByRectangle.get(getRectangleKey(rectangle));
    if (placedPart) return { type: 'part', name: placedPart.part.label, size, placedPart };
    const laterStep = stepByPiece.get(getRectangleKey(rectangle));
    if (laterStep) return { type: 'in_progress', name: `Piece for step ${laterStep.order}`, size };
    return isKeepable(rectangle, material)
      ? { type: 'keepable', name: 'Leftover', size }
      : { type: 'scrap', name: 'Scrap', size };
  }

  return steps.map((step) => {
    const { near, far } = getStepResult(step, material.kerf);
    const pieces = [near, far].filter((piece) => piece !== null);
    for (const piece of pieces) sourceOrderByPiece.set(getRectangleKey(piece), step.order);

    const sourceOrder = sourceOrderByPiece.get(getRectangleKey(step.piece));
    const source = sourceOrder === undefined ? getLayoutTitle([view]) : `Piece from step ${sourceOrder}`;
    return {
      ...getCutWording(toPlannedCut(step), material),
      step,
      pickUp: `${source}, ${formatPieceSize(step.piece)}`,
      results: pieces.map(describePiece),
    };
  });
}

/** The finished pieces of a step; those that are cut again later are left out. */
export function describeResults(results: ResultingPiece[]): string {
  return results
    .filter(({ type }) => type === 'part' || type === 'keepable')
    .map(({ type, name, size }) => (type === 'part' ? name : `leftover ${size}`))
    .join(', ');
}

/** For a group of identical layouts: which steps cut the others. */
export function describeRepeats([, ...others]: LayoutView[]): string | null {
  const steps = others.flatMap((view) => view.steps);
  if (steps.length === 0) return null;
  const [first, last] = [steps[0].order, steps[steps.length - 1].order];
  return first === last ? `Step ${first} repeats this cut` : `Steps ${first} to ${last} repeat these cuts`;
}
