import { groupBy } from '@/model/collections';
import { foldText } from '@/model/fold-text';

import { joinDetails } from '../text/phrases';
import type { SourceRow } from './types';

export interface MaterialGroup {
  /** The material as the list names it; empty where it names none. */
  name: string;
  rows: SourceRow[];
}

/** `18`, `18.0` and `18 mm` are one thickness. */
function getThicknessKey({ cells }: SourceRow): string {
  return (cells.thickness ?? '')
    .replace(/[^\d.,/]/g, '')
    .replace(/[.,](\d*?)0*$/, (_, digits) => (digits ? `.${digits}` : ''));
}

/** Rows in different thicknesses cannot share stock, so they form separate groups even under one material name. */
export function groupRowsByMaterial(rows: SourceRow[]): MaterialGroup[] {
  return [...groupBy(rows, ({ cells }) => foldText(cells.material ?? '')).values()].flatMap((materialRows) => {
    const thicknessGroups = [...groupBy(materialRows, getThicknessKey).values()];
    return thicknessGroups.map((groupRows) => {
      const { material, thickness } = groupRows[0].cells;
      return { name: joinDetails(material, thicknessGroups.length > 1 && thickness), rows: groupRows };
    });
  });
}
