import { getArea, type Rectangle } from '@/model/geometry';

import { getStepResult, type LayoutView, type PlacedPart } from './layout-view';
import { isKeepable } from './remainders';

export type RegionType = 'part' | 'keepable' | 'scrap' | 'kerf' | 'trim';

export const REGION_LABELS: [RegionType, string][] = [
  ['part', 'Parts'],
  ['keepable', 'Keepable leftovers'],
  ['scrap', 'Scrap'],
  ['kerf', 'Kerf'],
  ['trim', 'Trim'],
];

export interface Region {
  type: RegionType;
  rectangle: Rectangle;
  placedPart?: PlacedPart;
}

export type AreaBreakdown = Record<RegionType | 'stock', number>;

/** Regions that cover the stock exactly once. */
export function listRegions({ layout, material, placedParts, steps }: LayoutView): Region[] {
  return [
    ...layout.leftovers.map((rectangle): Region => ({
      type: isKeepable(rectangle, material) ? 'keepable' : 'scrap',
      rectangle,
    })),
    ...placedParts.map((placedPart): Region => ({ type: 'part', rectangle: placedPart.rectangle, placedPart })),
    ...steps.map((step): Region => ({
      type: step.type === 'split' ? 'kerf' : 'trim',
      rectangle: getStepResult(step, material.kerf).removed,
    })),
  ];
}

/** Each figure is summed from its own regions; none is a difference, so that the total is a real check. */
export function computeAreaBreakdown(views: LayoutView[]): AreaBreakdown {
  const breakdown: AreaBreakdown = { part: 0, keepable: 0, scrap: 0, kerf: 0, trim: 0, stock: 0 };
  for (const view of views) {
    breakdown.stock += getArea(view.stock);
    for (const { type, rectangle } of listRegions(view)) breakdown[type] += getArea(rectangle);
  }
  return breakdown;
}
