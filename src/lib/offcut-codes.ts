/** I, O, S and Z are left out: in pencil they read as 1, 0, 5 and 2. */
const CODE_LETTERS = 'ABCDEFGHJKLMNPQRTUVWXY';

/** The first `count` codes of the sequence A1, B1, … A2, B2, … that are not in `usedCodes`. */
export function createOffcutCodes(usedCodes: (string | null)[], count: number): string[] {
  const used = new Set(usedCodes);
  const codes: string[] = [];
  for (let index = 0; codes.length < count; index++) {
    const code = `${CODE_LETTERS[index % CODE_LETTERS.length]}${Math.floor(index / CODE_LETTERS.length) + 1}`;
    if (!used.has(code)) codes.push(code);
  }
  return codes;
}
