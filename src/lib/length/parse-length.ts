import type { Unit } from '@/model/enums';
import { MAX_DIMENSION } from '@/model/limits';

import { type DecimalMark, parseNumber } from './parse-number';
import { addRationals, createRational, multiplyRationals, type Rational } from './rational';
import { getConversionFactor, getDefaultWrittenUnit, parseWrittenUnit, type WrittenUnit } from './written-unit';

export type ParsedLength =
  | { status: 'exact'; value: number }
  /** `nearValue` is the neighbour less than 1/1000 of a unit away, if there is one. */
  | { status: 'off_grid'; lower: number; upper: number; nearValue: number | null }
  /** `readings` holds those of the possible meanings that are whole units. */
  | { status: 'ambiguous_separator'; readings: number[] }
  | { status: 'empty' | 'negative' | 'improper_fraction' | 'unreadable' };

export interface ParseOptions {
  /** The unit of a bare number, such as the one in a column's header. */
  assumedUnit?: WrittenUnit | null;
  /** The decimal mark that the surrounding document is known to use. */
  decimalMark?: DecimalMark | null;
}

const MAX_TEXT_LENGTH = 60;
const NOISE_DIVISOR = BigInt(1000);
const INCHES_PER_FOOT = 12;
const FEET_AND_INCHES = /^(\d+) ?(?:'|ft\.?|feet|foot) ?-? ?(\.?\d.*)$/;
const NUMBER_AND_UNIT = /^(.*?) ?(["']|[a-zè]+\.?)?$/;

/** Rewrites typographic fractions, quotes, dashes, digits and spaces as their ASCII forms. */
export function normalizeLengthText(text: string): string {
  return text
    .replace(/[¼-¾⅐-⅞]|[⁰¹²³⁴-⁹]+/g, ' $&')
    .replace(/[″“”„]/g, '"')
    .replace(/[′‘’´`]/g, "'")
    .normalize('NFKC')
    .replace(/''/g, '"')
    .replace(/[⁄∕]/g, '/')
    .replace(/[‐-—−]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

function snapToGrid({ numerator, denominator }: Rational): ParsedLength {
  const lower = Number(numerator / denominator);
  const excess = numerator % denominator;
  if (Number(excess) === 0) return { status: 'exact', value: lower };

  let nearValue: number | null = null;
  if (excess * NOISE_DIVISOR < denominator) nearValue = lower;
  if ((denominator - excess) * NOISE_DIVISOR < denominator) nearValue = lower + 1;
  return { status: 'off_grid', lower, upper: lower + 1, nearValue };
}

function isWithinLimit({ numerator, denominator }: Rational): boolean {
  return numerator <= denominator * BigInt(MAX_DIMENSION);
}

/** Reads a length as people write it into a count of `unit`, with no rounding. Range limits are left to the caller. */
export function parseLength(text: string, unit: Unit, options: ParseOptions = {}): ParsedLength {
  const normalized = normalizeLengthText(text).toLowerCase();
  if (normalized === '') return { status: 'empty' };
  if (normalized.length > MAX_TEXT_LENGTH) return { status: 'unreadable' };
  if (/^- ?[\d.,]/.test(normalized)) return { status: 'negative' };

  const [, feet, afterFeet = normalized] = FEET_AND_INCHES.exec(normalized) ?? [];
  const [, numberText = '', unitText] = NUMBER_AND_UNIT.exec(afterFeet) ?? [];
  const bareUnit = feet ? 'in' : (options.assumedUnit ?? getDefaultWrittenUnit(unit));
  const writtenUnit = unitText ? parseWrittenUnit(unitText) : bareUnit;
  if (writtenUnit === null) return { status: 'unreadable' };

  // Refuses 7' 10 mm, and 2'440, which is Swiss for 2440 and not 2 feet 440 inches.
  if (feet && (writtenUnit !== 'in' || /^\d{3}/.test(numberText))) return { status: 'unreadable' };
  // "34 125" in inches is a slip, not 34,125 inches.
  const isImperial = writtenUnit === 'in' || writtenUnit === 'ft';
  if (isImperial && /^\d+ \d+$/.test(numberText)) return { status: 'unreadable' };

  const feetInInches = createRational(Number(feet ?? 0) * INCHES_PER_FOOT);
  const convertToUnit = (value: Rational): Rational =>
    multiplyRationals(addRationals(feetInInches, value), getConversionFactor(writtenUnit, unit));

  const parsed = parseNumber(numberText);
  if (parsed.type === 'number') return snapToGrid(convertToUnit(parsed.value));
  if (parsed.type !== 'ambiguous_separator') return { status: parsed.type };

  const asDecimal = convertToUnit(parsed.asDecimal);
  const asThousands = convertToUnit(parsed.asThousands);
  const isDecimalPoint = isImperial && parsed.separator === '.';
  if (isDecimalPoint || !isWithinLimit(asThousands)) return snapToGrid(asDecimal);
  if (options.decimalMark) return snapToGrid(options.decimalMark === parsed.separator ? asDecimal : asThousands);

  const readings = [asThousands, asDecimal]
    .map(snapToGrid)
    .flatMap((reading) => (reading.status === 'exact' ? [reading.value] : []));
  return { status: 'ambiguous_separator', readings };
}
