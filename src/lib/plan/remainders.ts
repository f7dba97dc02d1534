import { getArea, getRectangleKey, getShortestSide, type Rectangle } from '@/model/geometry';
import type { MaterialInput } from '@/model/material';
import { getInstanceKey } from '@/model/plan';
import type { Session } from '@/model/session';

import { getStepResult, getStockRectangle, type LayoutView, type PlacedPart, toSize } from './layout-view';

export type SessionOutcome = 'completed' | 'abandoned';

export interface RemainderOption {
  key: string;
  rectangle: Rectangle;
  /** Set where an abandoned session has already cut this piece as a part. */
  placedPart: PlacedPart | null;
  isKeptByDefault: boolean;
}

/** A stock piece that is no longer whole, with what is left of it, the keepable and the large first. */
export interface CutStock {
  view: LayoutView;
  options: RemainderOption[];
}

function isOffered(rectangle: Rectangle, { kind, kerf }: MaterialInput): boolean {
  return getShortestSide(toSize(rectangle, kind)) >= Math.max(1, 2 * kerf);
}

export function isKeepable(rectangle: Rectangle, material: MaterialInput): boolean {
  return isOffered(rectangle, material) && getShortestSide(toSize(rectangle, material.kind)) >= material.keepSize;
}

export function getRemainderKey(layoutId: string, region: Parameters<typeof getRectangleKey>[0]): string {
  return `${layoutId}:${getRectangleKey(region)}`;
}

/** The pieces that one layout's stock has become once every step before `currentStep` is done, by rectangle key. */
function replaySteps(view: LayoutView, currentStep: number): Map<string, Rectangle> {
  const wholeStock = getStockRectangle(view.stock);
  const pieces = new Map([[getRectangleKey(wholeStock), wholeStock]]);
  for (const step of view.steps.filter(({ order }) => order < currentStep)) {
    const { near, far } = getStepResult(step, view.material.kerf);
    pieces.delete(getRectangleKey(step.piece));
    if (near) pieces.set(getRectangleKey(near), near);
    if (far) pieces.set(getRectangleKey(far), far);
  }
  return pieces;
}

/** The parts of one layout that are cut to size once every step before `currentStep` is done. */
export function listFinishedParts(view: LayoutView, currentStep: number): PlacedPart[] {
  const pieces = replaySteps(view, currentStep);
  return view.placedParts.filter(({ rectangle }) => pieces.has(getRectangleKey(rectangle)));
}

/** What ending `session` would consume, and which remainders it would offer. */
export function listCutStock(views: LayoutView[], session: Session, outcome: SessionOutcome): CutStock[] {
  const spoiledKeys = new Set(session.spoiledParts.map(getInstanceKey));
  const canBeRacked = (placedPart: PlacedPart | null): boolean =>
    placedPart === null || (outcome === 'abandoned' && !spoiledKeys.has(getInstanceKey(placedPart)));

  function listOptions(view: LayoutView): RemainderOption[] {
    const partByRectangle = new Map(view.placedParts.map((placed) => [getRectangleKey(placed.rectangle), placed]));
    return [...replaySteps(view, session.currentStep)]
      .map(([rectangleKey, rectangle]) => ({
        key: getRemainderKey(view.layout.id, rectangle),
        rectangle,
        placedPart: partByRectangle.get(rectangleKey) ?? null,
        isKeptByDefault: !partByRectangle.has(rectangleKey) && isKeepable(rectangle, view.material),
      }))
      .filter(({ rectangle, placedPart }) => isOffered(rectangle, view.material) && canBeRacked(placedPart))
      .sort(
        (first, second) =>
          Number(second.isKeptByDefault) - Number(first.isKeptByDefault) ||
          getArea(second.rectangle) - getArea(first.rectangle),
      );
  }

  return views
    .filter((view) => outcome === 'completed' || view.steps.some((step) => step.order < session.currentStep))
    .map((view) => ({ view, options: listOptions(view) }));
}
