import { parseLength } from '../length/parse-length';
import { type HeaderMeaning, readHeader } from './header-names';
import { splitSize } from './split-size';
import type { Column, ColumnRole } from './types';

const SAMPLE_ROW_COUNT = 50;

function isNumeric(cell: string): boolean {
  return !['empty', 'unreadable'].includes(parseLength(cell, 'mm').status);
}

/** Returns the columns that `cells` name, or null where they are no header. */
export function readHeaderRow(cells: string[]): Column[] | null {
  if (cells.some((cell) => /^[\d.,]/.test(cell) && isNumeric(cell))) return null;
  const readings = cells.map(readHeader);
  const indexByMeaning = new Map<HeaderMeaning, number>();
  readings.forEach((reading, index) => {
    const rival = reading && readings[indexByMeaning.get(reading.meaning) ?? -1];
    if (reading && (!rival || reading.rank < rival.rank)) indexByMeaning.set(reading.meaning, index);
  });

  const roleByIndex = new Map<number, ColumnRole>();
  for (const [meaning, index] of indexByMeaning) {
    if (meaning !== 'height' && meaning !== 'depth') roleByIndex.set(index, meaning);
  }

  // Without a length, as in "Width, Height", the sides count in the order in which the file gives them.
  const sideIndexes = (['length', 'width', 'height', 'depth'] as const).flatMap(
    (meaning) => indexByMeaning.get(meaning) ?? [],
  );
  if (!indexByMeaning.has('length')) sideIndexes.sort((first, second) => first - second);
  const sideRoles: ColumnRole[] = [
    'length',
    'width',
    indexByMeaning.has('thickness') ? 'ignored' : 'thickness',
    'ignored',
  ];
  sideIndexes.forEach((index, position) => roleByIndex.set(index, sideRoles[position]));

  const sizeIndex = indexByMeaning.get('size');
  if (sideIndexes.length === 0 && sizeIndex === undefined) return null;
  // Beside a length, a "size" is a section such as 40 × 40, which tells materials apart.
  if (sideIndexes.length > 0 && sizeIndex !== undefined) {
    roleByIndex.set(sizeIndex, sideIndexes.length === 1 && !indexByMeaning.has('thickness') ? 'thickness' : 'ignored');
  }
  return cells.map((header, index) => ({
    header,
    role: roleByIndex.get(index) ?? 'ignored',
    unit: readings[index]?.unit ?? null,
  }));
}

/** For a table with no header: text is the label, the smallest whole numbers the quantity, and other numbers the sides. */
export function guessColumns(rows: string[][], sideCount: number): Column[] {
  const samples = rows.filter((cells) => cells.some((cell) => /\d/.test(cell))).slice(0, SAMPLE_ROW_COUNT);
  const indexes = Array.from({ length: Math.max(0, ...samples.map((cells) => cells.length)) }, (_, index) => index);
  const listIndexesWhere = (test: (cell: string) => boolean): number[] =>
    indexes.filter((index) => 2 * samples.filter((cells) => test(cells[index] ?? '')).length > samples.length);
  const getLargestValue = (index: number): number => Math.max(...samples.map((cells) => Number(cells[index]) || 0));

  const [sizeIndex] = listIndexesWhere((cell) => splitSize(cell).length > 1 && splitSize(cell).every(isNumeric));
  const numericIndexes = listIndexesWhere(isNumeric);
  const hasSizeColumn = sizeIndex !== undefined && sideCount > 1;
  const neededSideCount = hasSizeColumn ? 0 : sideCount;
  const isRowNumber = samples.length > 1 && samples.every((cells, row) => Number(cells[numericIndexes[0]]) === row + 1);
  const valueIndexes =
    isRowNumber && numericIndexes.length > neededSideCount + 1 ? numericIndexes.slice(1) : numericIndexes;
  const [quantityIndex] = (valueIndexes.length > neededSideCount ? listIndexesWhere((cell) => /^\d+$/.test(cell)) : [])
    .filter((index) => valueIndexes.includes(index))
    .sort((first, second) => getLargestValue(first) - getLargestValue(second));
  const [lengthIndex, widthIndex] = valueIndexes.filter((index) => index !== quantityIndex).slice(0, neededSideCount);
  const [labelIndex] = listIndexesWhere((cell) => cell !== '').filter(
    (index) => !numericIndexes.includes(index) && index !== sizeIndex,
  );

  const roleByIndex = new Map<number, ColumnRole>([
    [sizeIndex, hasSizeColumn ? 'size' : 'material'],
    [quantityIndex, 'quantity'],
    [lengthIndex, 'length'],
    [widthIndex, 'width'],
    [labelIndex, 'label'],
  ]);
  return indexes.map((index) => ({ header: '', role: roleByIndex.get(index) ?? 'ignored', unit: null }));
}
