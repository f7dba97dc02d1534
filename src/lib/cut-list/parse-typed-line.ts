import type { StockKind } from '@/model/enums';

import { normalizeLengthText } from '../length/parse-length';
import { splitAtTimesSigns, splitSize } from './split-size';
import type { SourceRow } from './types';

const MAX_LINE_LENGTH = 300;

const NOT_A_LETTER = '(?![a-zà-ÿ])';
const NUMBER = String.raw`(?:\d+[ -])?\d+/\d+|\d*[.,]\d+|\d+`;
const UNIT = String.raw`(?: ?(?:["']|(?:mm|cm|m|inch(?:es)?|in|ft|feet)(?:${NOT_A_LETTER}|(?=x ?\d))))?`;
const LENGTH = String.raw`(?:\d+ ?(?:'|ft) ?-? ?(?=\d))?(?:${NUMBER})${UNIT}`;
const TIMES = ' ?(?:[x×*]|by) ?';
/** The first group is the boundary before the size; Hermes versions differ in their support for lookbehind. */
const BOUNDARY = '(^|[ :;=(@]|, |[^\\d],)';
const SIZE_CHAIN = new RegExp(`${BOUNDARY}(${LENGTH}(?:${TIMES}${LENGTH})+)`, 'gi');
const SINGLE_LENGTH = new RegExp(`${BOUNDARY}(${LENGTH})(?![\\da-zà-ÿ])`, 'gi');

/** Notations that can only mean a quantity. */
const QUANTITY_PATTERNS = [
  /\b(?:qty|quantity|count|qt[eé]|quantit[eé]|anzahl|menge)\.? ?[:=]? ?(\d+(?:[.,]\d+)?)/i,
  /(?:^|[ ,;(])(\d+) ?@/,
  new RegExp(String.raw`(?:^|[ ,;(])(\d+) ?(?:pcs?|pi[eè]ces?|off|of|stk|st[uü]ck)${NOT_A_LETTER}\.?`, 'i'),
  /\((?:[x×] ?)?(\d+)(?: ?[x×])?\)/i,
  /(?:^|[ ,;])(\d+)[x×](?: |$)/i,
  / [x×](\d+)(?=$|[,;]| [^\dx×])/i,
];

const LIST_MARKER = /^(?:[-*•]|\d+[.)]) /;
/** In "4 x 850" the quantity is told from the length only where they differ this much. */
const MIN_LENGTH_TO_QUANTITY_RATIO = 5;
const THINNEST_COMMON_BOARD = 9;

type TypedFields = Pick<SourceRow, 'cells' | 'doubt' | 'skipReason'>;

function extractQuantity(text: string): { quantity?: string; remaining: string } {
  for (const pattern of QUANTITY_PATTERNS) {
    const match = pattern.exec(text);
    if (match) return { quantity: match[1], remaining: text.replace(pattern, '; ') };
  }
  return { remaining: text };
}

function cleanLabel(text: string): string {
  return text
    .replace(/\( ?\)|;/g, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[ ,:@-]+|[ ,:=@(-]+$/g, '');
}

/** Takes the quantity out of a chain with one number too many, such as `2 x 720 x 560`, where only one reading is sensible. */
function splitQuantityFromChain(numbers: string[], kind: StockKind): { quantity: string; sides: string[] } | null {
  const isQuantity = (index: number): boolean =>
    /^\d+$/.test(numbers[index]) &&
    numbers.every(
      (other, otherIndex) =>
        otherIndex === index ||
        !/^\d+$/.test(other) ||
        Number(other) >= MIN_LENGTH_TO_QUANTITY_RATIO * Number(numbers[index]),
    );
  // On a sheet, a last number may be the thickness, and so may a first one above the thinnest common board.
  if (isQuantity(0) && (kind === 'linear' || Number(numbers[0]) < THINNEST_COMMON_BOARD))
    return { quantity: numbers[0], sides: numbers.slice(1) };
  return kind === 'linear' && isQuantity(1) ? { quantity: numbers[1], sides: [numbers[0]] } : null;
}

/** Reads a line such as `2 @ 720 x 560 side` or `shelf 764x540 qty 3`. */
export function parseTypedLine(line: string, kind: StockKind): TypedFields {
  if (line.length > MAX_LINE_LENGTH) return { cells: {}, doubt: 'This line is too long to be one part.' };
  const text = normalizeLengthText(line).replace(LIST_MARKER, '');
  if (!/\d/.test(text)) return { cells: {}, skipReason: 'No sizes' };

  const example = kind === 'sheet' ? '“2 @ 720 x 560 side”' : '“4 @ 850 leg”';
  const doubtful = {
    cells: { label: cleanLabel(text.replace(/[\d.,/"']+|\b[x×]\b/gi, ' ')) },
    doubt: `It isn’t clear which number is which. Write it like ${example}.`,
  };
  const { quantity, remaining } = extractQuantity(text);
  const chains = [...remaining.matchAll(SIZE_CHAIN)];
  const sizes = chains.length > 0 ? chains : [...remaining.matchAll(SINGLE_LENGTH)];
  // In "4 legs 850" the first number is read as the quantity further down.
  if (
    sizes.length === 2 &&
    sizes[0].index === 0 &&
    MIN_LENGTH_TO_QUANTITY_RATIO * Number(sizes[0][2]) <= parseFloat(sizes[1][2])
  )
    sizes.shift();
  if (sizes.length !== 1) return doubtful;

  const [{ 0: matched, 1: boundary, 2: size, index }] = sizes;
  const [before, after] = [remaining.slice(0, index) + boundary, remaining.slice(index + matched.length)];
  const numbers = splitAtTimesSigns(size);
  const sideCount = kind === 'sheet' ? 2 : 1;
  const hasSpareNumber = quantity === undefined && numbers.length === sideCount + 1;
  const split = hasSpareNumber ? splitQuantityFromChain(numbers, kind) : { quantity, sides: numbers };
  // A number that touches the size, as in "2 720 x 560", may be a quantity, a thousands group or part of the label.
  if (!split || split.sides.length > sideCount || /^ ?\d{3}|^[.,/]?\d/.test(after)) return doubtful;
  if (/(?:^| )\d+ $/.test(before) && /^\d{3}\b/.test(size)) return doubtful;

  const label = cleanLabel(`${cleanLabel(before)} ${cleanLabel(after.replace(/^\)/, ''))}`);
  const [length, width] = splitSize(split.sides.join(' x '));
  if (split.quantity !== undefined) return { cells: { label, length, width, quantity: split.quantity } };

  // "3 shelves 764 x 540" and "shelf, 764 x 540, 3" give a quantity. Any other loose number is a question.
  const leading = /^(\d+)(?: ?[x×])?[ ,;]+(?=\D)/i.exec(before);
  const trailing = /[,;-] ?(\d+)$/.exec(after);
  if (leading)
    return {
      cells: { label: cleanLabel(label.replace(/^\d+(?: ?[x×] )?/i, '')), length, width, quantity: leading[1] },
    };
  if (trailing)
    return { cells: { label: cleanLabel(label.replace(/\d+$/, '')), length, width, quantity: trailing[1] } };
  return /(?:^| )\d+(?: |$)/.test(after) ? doubtful : { cells: { label, length, width } };
}
