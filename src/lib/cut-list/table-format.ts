import type { StockKind } from '@/model/enums';

import { guessColumns, readHeaderRow } from './assign-columns';
import { type Delimiter, DELIMITERS, splitTable } from './split-table';
import type { Column, ColumnRole } from './types';

export interface TableFormat {
  delimiter: Delimiter;
  columns: Column[];
  /** 0 where the table has no header. */
  headerLine: number;
}

const SAMPLE_LENGTH = 10_000;
const MAX_TITLE_LINE_COUNT = 30;

export function countUsedColumns({ columns }: Pick<TableFormat, 'columns'>): number {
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
export function findTableFormat(text: string, kind: StockKind): TableFormat | undefined {
  const sample = text.length > SAMPLE_LENGTH ? text.slice(0, text.lastIndexOf('\n', SAMPLE_LENGTH) + 1) : text;
  return DELIMITERS.flatMap((delimiter) => detectFormat(sample, delimiter, kind) ?? []).sort(
    (first, second) =>
      Math.sign(second.headerLine) - Math.sign(first.headerLine) || countUsedColumns(second) - countUsedColumns(first),
  )[0];
}
