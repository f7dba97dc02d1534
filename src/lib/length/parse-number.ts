import { addRationals, createDecimal, createRational, type Rational } from './rational';

export type DecimalMark = '.' | ',';

export type ParsedNumber =
  | { type: 'number'; value: Rational }
  /** Such as 1,250: the separator may mark decimals or thousands. */
  | { type: 'ambiguous_separator'; separator: DecimalMark; asDecimal: Rational; asThousands: Rational }
  /** Such as 341/2: probably a mixed number that lost its space. */
  | { type: 'improper_fraction' }
  | { type: 'unreadable' };

const FRACTION = /^(?:(\d+)(?: ?[-+] ?| ))?(\d+) ?\/ ?(\d+)$/;
const SINGLE_GROUP = /^([1-9]\d{0,2})([.,])(\d{3})$/;
const DECIMAL = /^(?=.*\d)(\d*)(?:[.,](\d*))?$/;
const GROUPED_DECIMAL = /^([1-9]\d{0,2}([ .,'])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

/** Reads a number that has no sign and no unit. `text` has passed through `normalizeLengthText`. */
export function parseNumber(text: string): ParsedNumber {
  const fraction = FRACTION.exec(text);
  if (fraction) {
    const [, whole = '0', numerator, denominator] = fraction;
    if (Number(denominator) === 0) return { type: 'unreadable' };
    if (Number(numerator) >= Number(denominator)) return { type: 'improper_fraction' };
    return { type: 'number', value: addRationals(createRational(whole), createRational(numerator, denominator)) };
  }

  const singleGroup = SINGLE_GROUP.exec(text);
  if (singleGroup) {
    const [, before, separator, after] = singleGroup;
    return {
      type: 'ambiguous_separator',
      separator: separator as DecimalMark,
      asDecimal: createDecimal(before, after),
      asThousands: createRational(before + after),
    };
  }

  const decimal = DECIMAL.exec(text);
  if (decimal) return { type: 'number', value: createDecimal(decimal[1], decimal[2] ?? '') };

  const grouped = GROUPED_DECIMAL.exec(text);
  if (grouped) return { type: 'number', value: createDecimal(grouped[1].replace(/\D/g, ''), grouped[3] ?? '') };

  return { type: 'unreadable' };
}
