import type { Unit } from '@/model/enums';
import { LENGTH_RANGES } from '@/model/limits';

import { formatLength } from './format-length';
import { type ParsedLength, parseLength } from './parse-length';

export type LengthPurpose = 'part' | 'stock' | 'kerf' | 'trim' | 'other';
export type RoundingDirection = 'up' | 'down';

export interface LengthSuggestion {
  value: number;
  isRecommended: boolean;
}

export type LengthValidation =
  { isValid: true; value: number } | { isValid: false; message: string; suggestions: LengthSuggestion[] };

interface LengthRule {
  min: number;
  max: number;
  /** The direction in which rounding cannot make a part come out short. */
  safeRounding?: RoundingDirection;
}

const LENGTH_RULES: Record<LengthPurpose, LengthRule> = {
  part: LENGTH_RANGES.dimension,
  stock: { ...LENGTH_RANGES.dimension, safeRounding: 'down' },
  kerf: { ...LENGTH_RANGES.kerf, safeRounding: 'up' },
  trim: { ...LENGTH_RANGES.trim, safeRounding: 'up' },
  other: LENGTH_RANGES.dimension,
};

const EXAMPLES: Record<Unit, string> = { mm: '600, 60.5 cm or 2.4 m', sixteenth_in: '34 1/2, 34.5 or 7′ 10 1/4″' };
const GRID_NAMES: Record<Unit, string> = { mm: 'whole millimetres', sixteenth_in: 'whole sixteenths of an inch' };

function createRefusal(message: string, suggestions: LengthSuggestion[] = []): LengthValidation {
  return { isValid: false, message, suggestions };
}

export function validateParsedLength(parsed: ParsedLength, unit: Unit, purpose: LengthPurpose): LengthValidation {
  const { min, max, safeRounding } = LENGTH_RULES[purpose];
  const isInRange = (value: number): boolean => value >= min && value <= max;
  const rangeMessage = `Enter a size from ${formatLength(min, unit)} to ${formatLength(max, unit)}.`;

  switch (parsed.status) {
    case 'exact':
      return isInRange(parsed.value) ? { isValid: true, value: parsed.value } : createRefusal(rangeMessage);
    case 'off_grid': {
      const neighbours = [
        { value: parsed.lower, isRecommended: safeRounding === 'down' },
        { value: parsed.upper, isRecommended: safeRounding === 'up' },
      ].filter(({ value }) => isInRange(value));
      if (neighbours.length === 0) return createRefusal(rangeMessage);
      const choices = neighbours.map(({ value }) => formatLength(value, unit)).join(' or ');
      const advice = safeRounding && neighbours.length === 2 ? ` Rounding ${safeRounding} is safer.` : '';
      return createRefusal(`Sizes are ${GRID_NAMES[unit]}: use ${choices}.${advice}`, neighbours);
    }
    case 'ambiguous_separator':
      return createRefusal(
        'The separator could mean thousands or decimals. Write the size without it.',
        parsed.readings.filter(isInRange).map((value) => ({ value, isRecommended: false })),
      );
    case 'improper_fraction':
      return createRefusal('That fraction is 1 or more. Put a space after the whole number, as in 34 1/2.');
    case 'negative':
      return createRefusal(rangeMessage);
    case 'empty':
      return createRefusal('Enter a size.');
    case 'unreadable':
      return createRefusal(`That isn’t a size. Try ${EXAMPLES[unit]}.`);
  }
}

export function validateLength(text: string, unit: Unit, purpose: LengthPurpose): LengthValidation {
  return validateParsedLength(parseLength(text, unit), unit, purpose);
}
