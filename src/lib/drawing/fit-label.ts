import { truncateText } from '../text/phrases';

/** A rectangle in drawing points. */
export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** One line of text, centred on `x` with its baseline at `y`. A vertical line is turned about that point. */
export interface TextLine {
  text: string;
  x: number;
  y: number;
  fontSize: number;
  isBold: boolean;
  isVertical: boolean;
}

/** Bold name lines above regular size lines. */
interface LabelOption {
  nameLines: string[];
  sizeLines?: string[];
}

const LINE_HEIGHT = 1.15;
/** From the middle of a line down to its baseline, in ems. */
export const BASELINE_OFFSET = 0.35;
const SIDE_PADDING = 0.25;
const MIN_TRUNCATED_LENGTH = 10;

/** Upper estimates in ems. SVG offers no text measurement before rendering. */
function estimateTextWidth(text: string): number {
  const narrowCount = text.match(/[ .,:;/′″()fijlrtI]/g)?.length ?? 0;
  const capitalCount = text.match(/[A-Z&]/g)?.length ?? 0;
  const wideCount = text.match(/[mwMW%@…\u2e80-\uffff]/g)?.length ?? 0;
  return 0.61 * text.length - 0.26 * narrowCount + 0.1 * capitalCount + 0.4 * wideCount;
}

function layOutLines(
  { nameLines, sizeLines = [] }: LabelOption,
  box: Box,
  fontSize: number,
  isVertical: boolean,
): TextLine[] | null {
  const lines = [...nameLines, ...sizeLines];
  const [along, across] = isVertical ? [box.height, box.width] : [box.width, box.height];
  if (lines.length * LINE_HEIGHT * fontSize > across) return null;
  if (lines.some((text) => (estimateTextWidth(text) + 2 * SIDE_PADDING) * fontSize > along)) return null;
  return lines.map((text, index) => {
    const offset = ((index - (lines.length - 1) / 2) * LINE_HEIGHT + BASELINE_OFFSET) * fontSize;
    const x = box.x + box.width / 2 + (isVertical ? offset : 0);
    const y = box.y + box.height / 2 + (isVertical ? 0 : offset);
    return { text, x, y, fontSize, isBold: index < nameLines.length, isVertical };
  });
}

/** Lays out the first of `options` that fits `box`, trying all horizontally before any vertically. */
export function fitFirstOption(options: LabelOption[], box: Box, fontSize: number): TextLine[] | null {
  for (const isVertical of [false, true]) {
    for (const option of options) {
      const fitted = layOutLines(option, box, fontSize, isVertical);
      if (fitted) return fitted;
    }
  }
  return null;
}

export function wrapInTwo(text: string): string[] {
  const words = text.split(' ');
  const middle = Math.ceil(words.length / 2);
  return [words.slice(0, middle).join(' '), words.slice(middle).join(' ')].filter(Boolean);
}

/** Shortens `text` to the longer side of `box`, but never so far that it is unrecognisable. */
export function truncateToBox(text: string, box: Box, fontSize: number): string {
  const availableEms = Math.max(box.width, box.height) / fontSize - 2 * SIDE_PADDING - estimateTextWidth('…');
  const fittingLength = Math.floor((text.length * availableEms) / estimateTextWidth(text));
  return truncateText(text, Math.max(MIN_TRUNCATED_LENGTH, fittingLength));
}
