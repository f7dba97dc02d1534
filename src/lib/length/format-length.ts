import type { Unit } from '@/model/enums';
import type { Size } from '@/model/geometry';
import type { SizeSystem } from '@/model/material';

import { groupThousands } from '../text/phrases';
import { SIXTEENTHS_PER_INCH, UNIT_SIZES } from './written-unit';

const SIXTEENTHS_PER_FOOT = 12 * SIXTEENTHS_PER_INCH;
const MILLIMETRES_PER_METRE = 1000;

export const UNIT_NAMES: Record<Unit, string> = { mm: 'Millimetres', sixteenth_in: 'Inches' };

/** Writes `count / denominator` as a mixed number in lowest terms. `denominator` is a power of two. */
function formatMixedNumber(count: number, denominator: number): string {
  const whole = Math.floor(count / denominator);
  let [top, bottom] = [count % denominator, denominator];
  if (top === 0) return String(whole);
  while (top % 2 === 0) [top, bottom] = [top / 2, bottom / 2];
  return whole === 0 ? `${top}/${bottom}` : `${whole} ${top}/${bottom}`;
}

/** `2440` or `34 1/2`: for fields and drawings, where the unit stands elsewhere. */
export function formatBareLength(value: number, unit: Unit): string {
  return unit === 'mm' ? String(value) : formatMixedNumber(value, SIXTEENTHS_PER_INCH);
}

/** `2440 mm` or `34 1/2″`. */
export function formatLength(value: number, unit: Unit): string {
  return `${formatBareLength(value, unit)}${unit === 'mm' ? ' mm' : '″'}`;
}

/** `2440` or `34.5`: for spreadsheets. Division by 16 is exact in binary floating point. */
export function toDecimalLength(value: number, unit: Unit): number {
  return unit === 'mm' ? value : value / SIXTEENTHS_PER_INCH;
}

/** `2440 × 1220` or `96″ × 48″`. */
export function formatCompactSize({ length, width }: Size, unit: Unit): string {
  const sides = width === null ? [length] : [length, width];
  return sides.map((side) => (unit === 'mm' ? String(side) : formatLength(side, unit))).join(' × ');
}

/** `2440 × 1220 mm` or `96″ × 48″`. */
export function formatSize(size: Size, unit: Unit): string {
  return `${formatCompactSize(size, unit)}${unit === 'mm' ? ' mm' : ''}`;
}

/** The size in its own unit, followed by an approximation where the maker prefers the other one. */
export function formatSizeWithConversion(size: Size, unit: Unit, preferredUnit: Unit): string {
  if (unit === preferredUnit) return formatSize(size, unit);
  const convertSide = (side: number): number => Math.round((side * UNIT_SIZES[unit]) / UNIT_SIZES[preferredUnit]);
  const converted = { length: convertSide(size.length), width: size.width === null ? null : convertSide(size.width) };
  return `${formatSize(size, unit)} (≈ ${formatSize(converted, preferredUnit)})`;
}

/** An area with no rounding, so that a column of them adds up. For linear stock an area is a length. */
export function formatExactArea(area: number, { kind, unit }: SizeSystem): string {
  if (kind === 'linear') return formatLength(area, unit);
  return groupThousands(unit === 'mm' ? `${area} mm²` : `${formatMixedNumber(area, SIXTEENTHS_PER_INCH ** 2)} in²`);
}

/** An area in metres or feet to two decimals, for running totals. */
export function formatRoundedArea(area: number, { kind, unit }: SizeSystem): string {
  const [side, symbol] = unit === 'mm' ? [MILLIMETRES_PER_METRE, 'm'] : [SIXTEENTHS_PER_FOOT, 'ft'];
  if (kind === 'linear') return `${(area / side).toFixed(2)} ${symbol}`;
  return `${(area / side ** 2).toFixed(2)} ${symbol}²`;
}
