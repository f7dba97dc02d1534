import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import type { StockKind } from '@/model/enums';
import { UserFacingError } from '@/model/errors';
import { MAX_PARTS_LIST_BYTES, MAX_PARTS_LIST_ROW_COUNT } from '@/model/limits';

import type { DecimalMark } from '../length/parse-number';
import { formatByteCount, formatInteger } from '../text/phrases';
import { readHeaderRow } from './assign-columns';
import { readHeader } from './header-names';
import { parseTypedLine } from './parse-typed-line';
import { splitSize } from './split-size';
import { splitTable, type TableLine } from './split-table';
import { findStatedUnit, readUnitsRow } from './stated-units';
import { countUsedColumns, findTableFormat, type TableFormat } from './table-format';
import type { Column, ColumnRole, SourceList, SourceRow } from './types';

export interface ListOptions {
  kind: StockKind;
  /** The maker's choices, by column index. */
  roleOverrides?: Record<number, ColumnRole>;
}

const MAX_COLUMN_COUNT = 200;

export function assertListWithinSizeLimit(byteCount: number): void {
  if (byteCount <= MAX_PARTS_LIST_BYTES) return;
  throw new UserFacingError(
    `A parts list can be at most ${formatByteCount(MAX_PARTS_LIST_BYTES)}. This one is ${formatByteCount(byteCount)}.`,
  );
}

function assertRowCountWithinLimit(rowCount: number): void {
  if (rowCount <= MAX_PARTS_LIST_ROW_COUNT) return;
  throw new UserFacingError(
    `A parts list can have at most ${formatInteger(MAX_PARTS_LIST_ROW_COUNT)} rows. Split this one into smaller lists.`,
  );
}

export function decodeListBytes(bytes: Uint8Array): string {
  assertListWithinSizeLimit(bytes.length);
  return legacyHookDecode(bytes);
}

function applyOverrides(columns: Column[], overrides: Record<number, ColumnRole>): Column[] {
  const reassignedRoles = Object.values(overrides);
  return columns.map((column, index) => ({
    ...column,
    role: overrides[index] ?? (reassignedRoles.includes(column.role) ? 'ignored' : column.role),
  }));
}

function toSourceRow({ line, cells }: TableLine, columns: Column[]): SourceRow {
  const row: SourceRow = { line, text: cells.filter(Boolean).join(' · '), cells: {}, units: {} };
  columns.forEach(({ role, unit }, index) => {
    row.cells[role] = cells[index] ?? '';
    row.units[role] = unit;
  });
  if (row.cells.size) {
    [row.cells.length, row.cells.width] = splitSize(row.cells.size);
    row.cells.thickness ??= splitSize(row.cells.size)[2];
    row.units.length = row.units.width = row.units.size;
  }
  if (cells.slice(columns.length).some(Boolean)) {
    row.doubt = 'This row has more cells than the header, so its columns may have shifted.';
  }
  return row;
}

function listAssumptions(columns: Column[], headerLine: number): string[] {
  const lengthHeader = columns.find(({ role }) => role === 'length')?.header;
  const notes: string[] = [];
  if (headerLine === 0) notes.push('The list has no header row, so the columns are a guess. Check them.');
  if (lengthHeader && readHeader(lengthHeader)?.meaning !== 'length')
    notes.push(`“${lengthHeader}” is read as the length, the side along the grain.`);
  if (!columns.some(({ role }) => role === 'quantity'))
    notes.push('No quantity column was found, so each row counts as 1.');
  return notes;
}

function parseTable(text: string, format: TableFormat, options: ListOptions): Omit<SourceList, 'decimalMark'> {
  const { lines, unclosedQuoteLine } = splitTable(text, format.delimiter);
  if (unclosedQuoteLine !== null)
    throw new UserFacingError(`Line ${unclosedQuoteLine} has a quotation mark that is never closed.`);
  if (format.columns.length > MAX_COLUMN_COUNT)
    throw new UserFacingError(`A parts list can have at most ${MAX_COLUMN_COUNT} columns.`);
  assertRowCountWithinLimit(lines.filter(({ line }) => line > format.headerLine).length);

  const firstColumns = applyOverrides(format.columns, options.roleOverrides ?? {});
  const getHeaderKey = (columns: Column[]): string => columns.map(({ role, unit }) => `${role}:${unit}`).join();
  const rows: SourceRow[] = [];
  let columns = firstColumns;
  let lastHeaderLine = format.headerLine;
  for (const tableLine of lines) {
    if (tableLine.line < format.headerLine) {
      rows.push({ ...toSourceRow(tableLine, []), skipReason: 'Above the header' });
      continue;
    }
    // A list in sections repeats its header, sometimes with other columns.
    const header = readHeaderRow(tableLine.cells);
    const isHeader = header && (tableLine.line === format.headerLine || countUsedColumns({ columns: header }) > 1);
    if (isHeader) {
      columns = getHeaderKey(header) === getHeaderKey(format.columns) ? firstColumns : header;
      lastHeaderLine = tableLine.line;
      continue;
    }
    const units = tableLine.line === lastHeaderLine + 1 ? readUnitsRow(tableLine.cells) : null;
    if (units) columns.forEach((column, index) => (column.unit = units[index] ?? column.unit));
    rows.push({ ...toSourceRow(tableLine, columns), skipReason: units ? 'The units of the columns' : undefined });
  }

  const sampleLine = lines.find(
    ({ line, cells }) => line > format.headerLine && cells.some((cell) => /^\d/.test(cell)),
  );
  return {
    columns: firstColumns.map((column, index) => ({ ...column, sample: sampleLine?.cells[index] ?? '' })),
    rows,
    notes: listAssumptions(firstColumns, format.headerLine),
  };
}

function parseTypedLines(text: string, kind: StockKind): Omit<SourceList, 'decimalMark'> {
  const lines = text
    .split('\n')
    .map((content, index) => ({ line: index + 1, text: content.trim() }))
    .filter((entry) => entry.text !== '');
  assertRowCountWithinLimit(lines.length);
  return {
    columns: [],
    rows: lines.map((entry) => ({ ...entry, units: {}, ...parseTypedLine(entry.text, kind) })),
    notes: [],
  };
}

/** The decimal mark that the sizes use, where those that can only be decimals all agree. */
function findDecimalMark(rows: SourceRow[]): DecimalMark | null {
  const sizes = rows.map(({ cells }) => `${cells.length} ${cells.width} ${cells.thickness}`).join(' ');
  const hasPoint = /\d\.(\d{1,2}|\d{4,})(?!\d)|\d{3}\.\d/.test(sizes);
  const hasComma = /\d,(\d{1,2}|\d{4,})(?!\d)|\d{3},\d/.test(sizes);
  if (hasPoint === hasComma) return null;
  return hasPoint ? '.' : ',';
}

/** Divides a pasted or imported list into rows and roles. Throws where the list as a whole cannot be read. */
export function parseList(rawText: string, options: ListOptions): SourceList {
  assertListWithinSizeLimit(rawText.length);
  if (/[\u0000\ufffd]/.test(rawText)) {
    throw new UserFacingError(
      'This file isn’t UTF-8 text. In your spreadsheet, save it as “CSV UTF-8”, or copy the cells and paste them.',
    );
  }
  // Excel's "sep=" line is emptied, not removed, so that line numbers stay true.
  const text = rawText
    .normalize('NFC')
    .replace(/\r+\n?/g, (ends) => (ends.endsWith('\n') ? '\n' : '\n'.repeat(ends.length)))
    .replace(/[\ufeff\u200b\u001a]/g, '')
    .replace(/^ *"?sep=.*/im, '');
  if (text.trim() === '') throw new UserFacingError('The list is empty.');

  const format = findTableFormat(text, options.kind);
  const list = format ? parseTable(text, format, options) : parseTypedLines(text, options.kind);
  if (!list.rows.some((row) => /\d/.test(row.text))) throw new UserFacingError('No sizes were found in this list.');
  const statedUnit = findStatedUnit(list.rows.filter((row) => row.skipReason).map((row) => row.text));
  return {
    columns: list.columns,
    rows: list.rows.map((row) => ({
      ...row,
      units: { length: row.units.length ?? statedUnit, width: row.units.width ?? statedUnit },
    })),
    notes: statedUnit ? [...list.notes, `Sizes with no unit are read in ${statedUnit}, as the list says.`] : list.notes,
    decimalMark: findDecimalMark(list.rows),
  };
}
