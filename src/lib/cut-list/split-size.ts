/** Splits `720 x 560` into its sides. */
export function splitSize(text: string): string[] {
  return text.split(/[x×*]|\bby\b/i).map((side) => side.trim());
}
