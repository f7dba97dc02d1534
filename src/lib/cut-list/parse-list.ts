import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import type { StockKind } from '@/model/enums';
import { UserFacingError } from '@/model/errors';
import { MAX_PARTS_LIST_BYTES, MAX_PARTS_LIST_ROW_COUNT } from '@/model/limits';

import type { DecimalMark } from '../length/parse-number';
import { formatByteCount, formatInteger } from '../text/phrases';
import { guessColumns, readHeaderRow } from './assign-columns';
import { parseTypedLine } from './parse-typed-line';
import { splitSize } from './split-size';
import { type Delimiter, DELIMITERS, splitTable, type TableLine } from './split-table';
import type { Column, ColumnRole, SourceList, SourceRow } from './types';

export interface ListOptions {
  kind: StockKind;
  /** The maker's choices, by column index. */
  roleOverrides?: Record<number, ColumnRole>;
}

interface TableFormat {
  delimiter: Delimiter;
  columns: Column[];
  /** 0 where the table has no header. */
  headerLine: number;
}

const SAMPLE_LENGTH = 10_000;
const MAX_TITLE_LINE_COUNT = 30;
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

function countUsedColumns({ columns }: TableFormat): number {
  return columns.filter(({ role }) => role !== 'ignored').length;
}

function detectFormat(sample: string, delimiter: Delimiter, kind: StockKind): TableFormat | null {
  const { lines } = splitTable(sample, delimiter);
  for (const [index, { line, cells }] of lines.slice(0, MAX_TITLE_LINE_COUNT).entries()) {
    const columns = readHeaderRow(cells);
    if (!columns) continue;
    const format = { delimiter, columns, headerLine: line };
    const dataLines = lines.slice(index + 1);
    // A title such as "Dimensions" names one column too. It is a header only where no fuller one follows.
    const isTitle =
      countUsedColumns(format) === 1 &&
      dataLines.some((later) => later.cells.length > cells.length || readHeaderRow(later.cells));
    const isRagged = delimiter === ' ' && dataLines.some((later) => later.cells.length !== cells.length);
    if (!isTitle && !isRagged) return format;
  }
  if (delimiter === ' ') return null;

  const dividedLines = lines.filter(({ cells }) => cells.length > 1);
  const columns = guessColumns(
    dividedLines.map(({ cells }) => cells),
    kind === 'sheet' ? 2 : 1,
  );
  const hasRole = (role: ColumnRole): boolean => columns.some((column) => column.role === role);
  // Typed lines hold commas and wide gaps as well, so a combined size counts as a column only between tabs.
  const hasSides = hasRole(kind === 'sheet' ? 'width' : 'length') || (hasRole('size') && delimiter === '\t');
  return hasSides && 2 * dividedLines.length >= lines.length ? { delimiter, columns, headerLine: 0 } : null;
}

/** Prefers a format that finds a header, then the one that understands the most columns. */
function findTableFormat(text: string, kind: StockKind): TableFormat | undefined {
  const sample = text.length > SAMPLE_LENGTH ? text.slice(0, text.lastIndexOf('\n', SAMPLE_LENGTH) + 1) : text;
  return DELIMITERS.flatMap((delimiter) => detectFormat(sample, delimiter, kind) ?? []).sort(
    (first, second) =>
      Math.sign(second.headerLine) - Math.sign(first.headerLine) || countUsedColumns(second) - countUsedColumns(first),
  )[0];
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
  const notes = headerLine === 0 ? ['The list has no header row, so the columns are a guess. Check them.'] : [];
  return columns.some(({ role }) => role === 'quantity')
    ? notes
    : [...notes, 'No quantity column was found, so each row counts as 1.'];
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
  for (const tableLine of lines) {
    if (tableLine.line < format.headerLine) {
      rows.push({ ...toSourceRow(tableLine, []), skipReason: 'Above the header' });
      continue;
    }
    // A list in sections repeats its header, sometimes with other columns.
    const header = readHeaderRow(tableLine.cells);
    const isHeader =
      header && (tableLine.line === format.headerLine || countUsedColumns({ ...format, columns: header }) > 1);
    if (isHeader) columns = getHeaderKey(header) === getHeaderKey(format.columns) ? firstColumns : header;
    else rows.push(toSourceRow(tableLine, columns));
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
  return { ...list, decimalMark: findDecimalMark(list.rows) };
}
