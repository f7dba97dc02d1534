import type { Unit } from '@/model/enums';

import { createRational, type Rational } from './rational';

/** A unit that people write, as opposed to the two that are stored. */
export type WrittenUnit = 'mm' | 'cm' | 'm' | 'in' | 'ft';

export const SIXTEENTHS_PER_INCH = 16;

/** Each unit in 1/80 mm, the largest step that divides both a millimetre and a sixteenth of an inch. */
export const UNIT_SIZES: Record<WrittenUnit | Unit, number> = {
  mm: 80,
  cm: 800,
  m: 80_000,
  sixteenth_in: 127,
  in: 2032,
  ft: 24_384,
};

const UNIT_SPELLINGS: [WrittenUnit, RegExp][] = [
  ['mm', /^(mm|millim[eè]t(er|re)s?)$/],
  ['cm', /^(cm|[cz]entim[eè]t(er|re)s?)$/],
  ['m', /^(m|m[eè]t(er|re)s?)$/],
  ['in', /^("|ins?|inch(es)?|pouces?|po|zoll)$/],
  ['ft', /^('|ft|foot|feet|pieds?)$/],
];

export function parseWrittenUnit(text: string): WrittenUnit | null {
  const spelling = text.trim().toLowerCase().replace(/\.$/, '');
  return UNIT_SPELLINGS.find(([, pattern]) => pattern.test(spelling))?.[0] ?? null;
}

/** The unit of a bare number. */
export function getDefaultWrittenUnit(unit: Unit): WrittenUnit {
  return unit === 'mm' ? 'mm' : 'in';
}

export function getConversionFactor(from: WrittenUnit, to: Unit): Rational {
  return createRational(UNIT_SIZES[from], UNIT_SIZES[to]);
}
