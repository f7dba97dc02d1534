const TRAILING_UNIT = /\d ?(mm|cm|m|in|["″”])$/i;

/** Splits `720 x 560` into its sides. In `72 x 56 cm` the unit belongs to both. */
export function splitSize(text: string): string[] {
  const sides = splitAtTimesSigns(text);
  const unit = TRAILING_UNIT.exec(text)?.[1];
  return sides.map((side) => (unit && /\d$/.test(side) ? `${side} ${unit}` : side));
}

export function splitAtTimesSigns(text: string): string[] {
  return text.split(/[x×*]|\bby\b/i).map((side) => side.trim());
}
