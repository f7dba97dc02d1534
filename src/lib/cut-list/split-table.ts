import Papa from 'papaparse';

export interface TableLine {
  line: number;
  cells: string[];
}

export interface SplitTable {
  /** Blank lines are left out. */
  lines: TableLine[];
  /** The line of a quotation mark that is never closed and swallows the lines after it. */
  unclosedQuoteLine: number | null;
}

/** Two or more spaces count as a separator, for columns that are aligned by eye; one space is the last resort. */
export const DELIMITERS = ['\t', ';', ',', '|', '  ', ' '] as const;
export type Delimiter = (typeof DELIMITERS)[number];

function isBlank(cell: string): boolean {
  // Dashes alone are a rule under a header.
  return cell === '' || /^:?[-=]{3,}:?$/.test(cell);
}

/** Papa takes a quotation mark as one only at the very start of a field, and a delimiter only as a fixed string. */
function prepareText(text: string, delimiter: Delimiter): { text: string; delimiter: string } {
  if (delimiter.trim() === '' && delimiter !== '\t') {
    const gap = delimiter === ' ' ? /\s+/g : /\s{2,}/g;
    return {
      text: text
        .split('\n')
        .map((line) => line.trim().replace(gap, '\t'))
        .join('\n'),
      delimiter: '\t',
    };
  }
  return { text: text.replace(new RegExp(`(^|[${delimiter}]) +"`, 'gm'), '$1"'), delimiter };
}

/** `text` has `\n` line ends. */
export function splitTable(text: string, delimiter: Delimiter): SplitTable {
  const prepared = prepareText(text, delimiter);
  const { data, errors } = Papa.parse<string[]>(prepared.text, { delimiter: prepared.delimiter, newline: '\n' });
  const misquotedIndexes = new Set(errors.filter(({ type }) => type === 'Quotes').map(({ row }) => row));

  const lines: TableLine[] = [];
  let unclosedQuoteLine: number | null = null;
  let line = 1;
  data.forEach((rawCells, rowIndex) => {
    const lineCount = rawCells.join('').split('\n').length;
    if (misquotedIndexes.has(rowIndex) && lineCount > 1) unclosedQuoteLine ??= line;
    const cells = rawCells.map((cell) => cell.replace(/\s+/g, ' ').trim());
    if (!cells.every(isBlank)) lines.push({ line, cells });
    line += lineCount;
  });
  return { lines, unclosedQuoteLine };
}
