import { groupBy, indexById } from '@/model/collections';
import type { StockKind } from '@/model/enums';
import { requireValue } from '@/model/errors';
import type { Rectangle, Size } from '@/model/geometry';
import type { MaterialInput } from '@/model/material';
import type { CutStep, Layout, Placement, PlanRecords, SnapshotPart, SnapshotStock } from '@/model/plan';
import { type CutResult, splitPiece } from '@/planner/split-piece';
import type { PlannedCut } from '@/planner/types';

import { capitalizeFirst, formatList, STOCK_NOUNS } from '../text/phrases';

export interface PlacedPart extends Placement {
  part: SnapshotPart;
  /** The part's line in the cut list, from 1. */
  partNumber: number;
  rectangle: Rectangle;
}

/** A layout joined with its plan's snapshot and its own steps. */
export interface LayoutView {
  layout: Layout;
  material: MaterialInput;
  stock: SnapshotStock;
  /** An offcut's code, or a new piece's number among the plan's new pieces. */
  stockName: string;
  placedParts: PlacedPart[];
  steps: CutStep[];
}

export function toSize({ length, width }: Rectangle, kind: StockKind): Size {
  return { length, width: kind === 'sheet' ? width : null };
}

export function getStockRectangle({ length, width }: Size): Rectangle {
  return { x: 0, y: 0, length, width: width ?? 1 };
}

export function toPlannedCut({ type, axis, position, piece }: CutStep): PlannedCut {
  return { type, axis: axis === 'y' ? 'y' : 'x', position, piece };
}

export function getStepResult(step: CutStep, kerf: number): CutResult {
  return splitPiece(toPlannedCut(step), kerf);
}

export function buildLayoutViews({ plan, layouts, steps }: Omit<PlanRecords, 'unplaced'>): LayoutView[] {
  const { material, parts, stock } = plan.snapshot;
  const stockById = indexById(stock);
  let newPieceCount = 0;
  const stockNames = stock.map(({ code }) => code ?? String(++newPieceCount));
  const partIndexById = new Map(parts.map((part, index) => [part.id, index]));
  const stepsByLayoutId = groupBy(steps, (step) => step.layoutId);

  function resolvePlacement(placement: Placement): PlacedPart {
    const partIndex = requireValue(partIndexById.get(placement.partId), `snapshot part ${placement.partId}`);
    const part = parts[partIndex];
    const [length, width] = placement.rotated ? [part.width ?? 1, part.length] : [part.length, part.width ?? 1];
    const rectangle = { x: placement.x, y: placement.y, length, width };
    return { ...placement, part, partNumber: partIndex + 1, rectangle };
  }

  return layouts.map((layout) => ({
    layout,
    material,
    stock: requireValue(stockById.get(layout.stockItemId), `snapshot stock ${layout.stockItemId}`),
    stockName: stockNames[layout.index],
    placedParts: layout.placements.map(resolvePlacement),
    steps: stepsByLayoutId.get(layout.id) ?? [],
  }));
}

function getPatternKey({ stock, layout, steps }: LayoutView): string {
  return JSON.stringify([
    [stock.length, stock.width, stock.grain, stock.origin],
    layout.placements.map(({ partId, x, y, rotated }) => [partId, x, y, rotated]),
    steps.map(({ axis, position }) => [axis, position]),
  ]);
}

/** Groups layouts that are cut the same way from the same size of stock, so that each is drawn once. */
export function groupIdenticalLayouts(views: LayoutView[]): LayoutView[][] {
  return [...groupBy(views, getPatternKey).values()];
}

/** `Sheet 2`, `Sheets 2 and 3` or `Offcut B7`. */
export function getLayoutTitle(group: LayoutView[]): string {
  const [{ stock, material }] = group;
  const noun = stock.origin === 'offcut' ? 'offcut' : STOCK_NOUNS[material.kind];
  const names = group.map((view) => view.stockName);
  return `${capitalizeFirst(noun)}${group.length > 1 ? 's' : ''} ${formatList(names)}`;
}
