import { foldText } from '@/model/fold-text';

import { parseWrittenUnit, type WrittenUnit } from '../length/written-unit';

const UNIT_STATEMENT =
  /(?:\b(?:in|en|units?|unites?|einheit)\b[ :=·]*|[([])(mm|cm|inch(?:es)?|pouces|zoll|(?:milli|[cz]enti)met\w+)\b/;

/** The unit that a title such as "All sizes in cm" gives for the whole list. */
export function findStatedUnit(titles: string[]): WrittenUnit | null {
  return parseWrittenUnit(UNIT_STATEMENT.exec(foldText(titles.join('\n')))?.[1] ?? '');
}

/** The unit of each column, where `cells` are a row of units under the header, or else null. */
export function readUnitsRow(cells: string[]): (WrittenUnit | null)[] | null {
  if (cells.some((cell) => /^\d/.test(cell))) return null;
  const units = cells.map((cell) => parseWrittenUnit(cell.replace(/[()[\]]/g, '')));
  return units.some(Boolean) ? units : null;
}
