import fc from 'fast-check';

import {
  formatBareLength,
  formatExactArea,
  formatLength,
  formatSizeWithConversion,
  toDecimalLength,
} from '@/lib/length/format-length';
import { parseLength } from '@/lib/length/parse-length';
import { validateLength } from '@/lib/length/validate-length';
import { UNITS } from '@/model/enums';
import { MAX_DIMENSION } from '@/model/limits';

test.each([
  ['34 1/2', 552],
  ['34-1/2"', 552],
  ['34½', 552],
  ['34 ½″', 552],
  ['34.5', 552],
  ['34,5', 552],
  ['.75', 12],
  ['3/16', 3],
  ["8'", 1536],
  ['8 ft', 1536],
  [`7' 10 1/4"`, 1508],
  ['7’ 10 1/4”', 1508],
  ['7′-10¼″', 1508],
  ['7ft 10.25in', 1508],
  ["12''", 192],
  ['1.125', 18],
  ['3⁵⁄₁₆', 53],
  ['127 mm', 80],
])('reads %s as %i sixteenths', (text, value) => {
  expect(parseLength(text, 'sixteenth_in')).toEqual({ status: 'exact', value });
});

test.each([
  ['2440', 2440],
  ['2 440 mm', 2440],
  ['2\u202f440', 2440],
  ['60,5 cm', 605],
  ['2.4 m', 2400],
  ['2.440 m', 2440],
  ['2440MM', 2440],
  ['720.000', 720],
  ['1,200.0', 1200],
  ['1.200,0', 1200],
  ['5"', 127],
  ['６００', 600],
  ['1.1 m', 1100],
])('reads %s as %i mm', (text, value) => {
  expect(parseLength(text, 'mm')).toEqual({ status: 'exact', value });
});

test.each([
  ['', 'empty'],
  ['-5', 'negative'],
  ['341/2', 'improper_fraction'],
  ['1,200', 'ambiguous_separator'],
  ['2.440', 'ambiguous_separator'],
  ['about 800', 'unreadable'],
  ['1/0', 'unreadable'],
  ['1e3', 'unreadable'],
  ['12 34', 'unreadable'],
  ['1.2.3', 'unreadable'],
  ["2'440", 'unreadable'],
  ['600 kg', 'unreadable'],
  ['6²', 'unreadable'],
])('refuses "%s" as %s', (text, status) => {
  expect(parseLength(text, 'mm').status).toBe(status);
});

test.each([
  ['kerf', [false, true]],
  ['trim', [false, true]],
  ['stock', [true, false]],
  ['part', [false, false]],
] as const)(
  'offers both neighbours of an off-grid %s, recommending the safe one',
  (purpose, [isLowerSafe, isUpperSafe]) => {
    expect(validateLength('3.5', 'mm', purpose)).toMatchObject({
      isValid: false,
      suggestions: [
        { value: 3, isRecommended: isLowerSafe },
        { value: 4, isRecommended: isUpperSafe },
      ],
    });
  },
);

test('a typed size is never snapped, however close to the grid', () => {
  expect(validateLength('17.9999998', 'sixteenth_in', 'part').isValid).toBe(false);
});

test('explains a limit in the unit of the material', () => {
  expect(validateLength('4', 'sixteenth_in', 'kerf')).toMatchObject({ message: 'Enter a size from 0″ to 3 1/8″.' });
});

test.each(UNITS)('every length in %s reads back from each of its written forms', (unit) => {
  const misreadTexts: string[] = [];
  for (let value = 1; value <= MAX_DIMENSION; value++) {
    for (const text of [
      formatLength(value, unit),
      formatBareLength(value, unit),
      String(toDecimalLength(value, unit)),
    ]) {
      const parsed = parseLength(text, unit);
      if (parsed.status !== 'exact' || parsed.value !== value) misreadTexts.push(text);
    }
  }
  expect(misreadTexts).toEqual([]);
});

test('any text gives a whole number in range or a message', () => {
  const lengthLikeText = fc.string({ unit: fc.constantFrom(...'0123456789 .,/-\'"½mcinft') });
  fc.assert(
    fc.property(fc.oneof(lengthLikeText, fc.string({ unit: 'binary' })), fc.constantFrom(...UNITS), (text, unit) => {
      const result = validateLength(text, unit, 'part');
      return result.isValid
        ? Number.isInteger(result.value) && result.value >= 1 && result.value <= MAX_DIMENSION
        : result.message !== '';
    }),
    { seed: 1, numRuns: 20_000 },
  );
});

test('shows a size in its own unit, with the preferred one beside it', () => {
  expect(formatSizeWithConversion({ length: 552, width: 372 }, 'sixteenth_in', 'mm')).toBe(
    '34 1/2″ × 23 1/4″ (≈ 876 × 591 mm)',
  );
});

test('writes an area in square inches without rounding', () => {
  expect(formatExactArea(1536 * 768 + 37, { kind: 'sheet', unit: 'sixteenth_in' })).toBe('4,608 37/256 in²');
});
