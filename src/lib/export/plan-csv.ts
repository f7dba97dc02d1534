import Papa from 'papaparse';

import type { PlanRecords } from '@/model/plan';

import { toDecimalLength } from '../length/format-length';
import { getDefaultWrittenUnit } from '../length/written-unit';
import { buildLayoutViews, getLayoutTitle } from '../plan/layout-view';

const COLUMNS = ['stock', 'part', 'x', 'y', 'length', 'width', 'rotated'];
/** Excel reads a CSV as UTF-8 only with this mark. */
const BYTE_ORDER_MARK = '\ufeff';
/** Papa's default pattern misses a formula that spans lines. */
const FORMULA_START = /^[=+\-@\t\r]/;

/** One row per placement. x and y run from the stock's untrimmed corner; length and width are the part's own. */
export function buildPlanCsv(records: PlanRecords): string {
  const { unit } = records.plan.snapshot.material;
  const toCell = (value: number | null): number | null => (value === null ? null : toDecimalLength(value, unit));

  const rows = buildLayoutViews(records).flatMap((view) => {
    const sides = [view.stock.length, view.stock.width].map(toCell).filter((side) => side !== null);
    const stockCell = `${getLayoutTitle([view])} (${sides.join(' × ')} ${getDefaultWrittenUnit(unit)})`;
    return view.placedParts.map(({ part, x, y, rotated }) => [
      stockCell,
      part.label,
      ...[x, y, part.length, part.width].map(toCell),
      rotated,
    ]);
  });
  const quotes = (value: unknown): boolean => typeof value === 'string' && !COLUMNS.includes(value);
  return `${BYTE_ORDER_MARK}${Papa.unparse([COLUMNS, ...rows], { escapeFormulae: FORMULA_START, quotes })}\r\n`;
}
