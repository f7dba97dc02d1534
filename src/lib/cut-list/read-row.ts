import { QUANTITY_MESSAGE, quantitySchema } from '@/model/fields';
import { foldText } from '@/model/fold-text';
import { MAX_NAME_LENGTH } from '@/model/limits';
import type { MaterialInput } from '@/model/material';
import type { PartInput } from '@/model/project';

import { formatLength } from '../length/format-length';
import { normalizeLengthText, type ParsedLength, parseLength } from '../length/parse-length';
import type { DecimalMark } from '../length/parse-number';
import { type RoundingDirection, validateParsedLength } from '../length/validate-length';
import { parseWrittenUnit, type WrittenUnit } from '../length/written-unit';
import { truncateText } from '../text/phrases';
import { COLUMN_ROLE_LABELS, type SourceRow } from './types';

export interface RowOptions extends Pick<MaterialInput, 'kind' | 'unit' | 'hasGrain'> {
  decimalMark: DecimalMark | null;
  /** The maker's one explicit choice for every size that is off the grid. */
  rounding: RoundingDirection | null;
}

export type SideField = 'length' | 'width';

export interface RowProblem {
  status: 'problem';
  message: string;
  /** Values for one side, any of which would settle the problem. */
  fix?: { field: SideField; values: number[]; cause: ParsedLength['status'] };
}

export type RowReading =
  { status: 'part'; part: PartInput; notes: string[] } | { status: 'skipped'; reason: string } | RowProblem;

const YES = /^(1|x|y|yes|true|on|oui|vrai|ja|wahr|locked|✓)$/;
const NO = /^(0|n|no|false|off|non|faux|nein|falsch|none|any|free|aucun|sans|keine|ohne|egal|-)$/;
const ALONG_LENGTH = /^(l|length|lengthwise|long|along|along.length|h|horizontal|longueur|langs|lange)$/;
const ALONG_WIDTH = /^(w|width|widthwise|across|cross|along.width|v|vertical|largeur|travers|quer|breite)$/;
/** MaxCut writes 2 for "same as material". */
const MATERIAL_DEFAULT = /^(|2|default|same as material)$/;
const NOT_SAWN = /band|edging|chant|kante|umleimer|hardware|quincaillerie|accessoire|beschlag/;
const TOTAL_ROW =
  /^(sub ?total|grand total|totals?|totaux|sum|summe|gesamt|somme)( (area|length|parts|pieces))?:?( ·|$)/;

export function findSkipReason({ cells, text, skipReason, doubt }: SourceRow): string | null {
  if (skipReason) return skipReason;
  if (cells.enabled && NO.test(foldText(cells.enabled))) return 'Switched off in the list';
  if (cells.rowType && NOT_SAWN.test(foldText(cells.rowType))) return 'Edge banding or hardware';
  if (doubt) return null;
  if (cells.quantity && Number(cells.quantity) === 0) return 'Quantity is 0';
  if (TOTAL_ROW.test(foldText(cells.label || text))) return 'A total';
  const isHeading = !/\d/.test(normalizeLengthText(`${cells.length} ${cells.width} ${cells.quantity}`));
  return isHeading ? 'No sizes' : null;
}

/** The unit that the list gives for a bare number in `field`. */
export function getAssumedUnit(row: SourceRow, field: SideField): WrittenUnit | null {
  return parseWrittenUnit(row.cells.unit ?? '') ?? row.units[field] ?? null;
}

function readSide(row: SourceRow, field: SideField, options: RowOptions, notes: string[]): number | RowProblem {
  const { unit, decimalMark, rounding } = options;
  const text = row.cells[field] ?? '';
  const name = COLUMN_ROLE_LABELS[field];
  if (text === '') return { status: 'problem', message: `${name} is missing.` };

  const assumedUnit = getAssumedUnit(row, field);
  // OpenCutList marks a size that it has rounded with a tilde.
  const parsed = parseLength(text.replace(/^[~≈]/, ''), unit, { assumedUnit, decimalMark });
  const settled =
    parsed.status === 'off_grid'
      ? (parsed.nearValue ?? (rounding && { up: parsed.upper, down: parsed.lower }[rounding]))
      : null;
  const validation = validateParsedLength(
    settled === null ? parsed : { status: 'exact', value: settled },
    unit,
    'part',
  );
  if (!validation.isValid) {
    const fix = {
      field,
      values: validation.suggestions.map(({ value }) => value),
      cause: parsed.status,
    };
    return { status: 'problem', message: `${name} “${text}”: ${validation.message}`, fix };
  }
  if (/^[~≈]/.test(text) && !rounding) {
    const fix = { field, values: [validation.value], cause: 'off_grid' as const };
    return {
      status: 'problem',
      message: `${name} “${text}” is marked as approximate. Confirm it or type the exact size.`,
      fix,
    };
  }
  if (settled !== null) notes.push(`${name} ${text} was read as ${formatLength(settled, unit)}`);
  return validation.value;
}

function readQuantity(text: string | undefined): number | RowProblem {
  if (text === undefined) return 1;
  if (text === '') return { status: 'problem', message: 'Quantity is missing.' };
  const digits = /^[x×]? ?(\d+)(?:[.,](?:0{1,2}|0{4,}))? ?(?:[x×]|pcs?\.?|stk\.?|off)?$/i.exec(
    text.normalize('NFKC'),
  )?.[1];
  return (
    quantitySchema.safeParse(Number(digits)).data ?? {
      status: 'problem',
      message: `Quantity “${text}”: ${QUANTITY_MESSAGE}`,
    }
  );
}

function readGrain({ cells }: SourceRow, { kind, hasGrain }: RowOptions): 'free' | 'length' | 'width' | RowProblem {
  if (kind === 'linear') return 'free';
  const [grain, rotation] = [cells.grain, cells.rotation].map((cell) =>
    cell ? foldText(cell).replace(/[.,]0+$/, '') : '',
  );
  if (ALONG_WIDTH.test(grain)) return 'width';
  if (YES.test(grain) || ALONG_LENGTH.test(grain) || NO.test(rotation)) return 'length';
  if (NO.test(grain) || YES.test(rotation)) return 'free';
  if (grain === '' && MATERIAL_DEFAULT.test(rotation)) return hasGrain ? 'length' : 'free';
  return { status: 'problem', message: `Grain “${cells.grain || cells.rotation}” isn’t yes, no, length or width.` };
}

/** Every row becomes a part, a problem or a skip with its reason; none is dropped silently. */
export function readRow(row: SourceRow, options: RowOptions): RowReading {
  const skipReason = findSkipReason(row);
  if (skipReason) return { status: 'skipped', reason: skipReason };
  if (row.doubt) return { status: 'problem', message: row.doubt };

  const notes: string[] = [];
  const length = readSide(row, 'length', options, notes);
  if (typeof length !== 'number') return length;
  const width = options.kind === 'sheet' ? readSide(row, 'width', options, notes) : null;
  if (width !== null && typeof width !== 'number') return width;
  const quantity = readQuantity(row.cells.quantity);
  if (typeof quantity !== 'number') return quantity;
  const grain = readGrain(row, options);
  if (typeof grain !== 'string') return grain;

  const isSwapped = grain === 'width' && width !== null;
  if (isSwapped) notes.push('Length and width were swapped so that length follows the grain');
  const label = truncateText(row.cells.label || 'Part', MAX_NAME_LENGTH);
  const size = isSwapped ? { length: width, width: length } : { length, width };
  return { status: 'part', part: { label, ...size, quantity, grainLocked: grain !== 'free' }, notes };
}
