import { groupBy } from '@/model/collections';
import type { Rectangle, Size } from '@/model/geometry';

import { formatCompactSize, formatLength, formatSize } from '../length/format-length';
import { listRegions, type Region } from '../plan/area-breakdown';
import { getLayoutTitle, getStockRectangle, type LayoutView, type PlacedPart, toSize } from '../plan/layout-view';
import { BASELINE_OFFSET, type Box, fitFirstOption, type TextLine, truncateToBox, wrapInTwo } from './fit-label';

// The screen and the PDF both draw from this model. All of its measures are in points.

export interface DrawingOptions {
  /** Points per unit of length. */
  scale: number;
  fontSize: number;
  /** False leaves the regions without text and callouts. */
  hasLabels?: boolean;
}

export interface DrawnRegion extends Region {
  box: Box;
  lines: TextLine[];
}

export interface LayoutDrawing {
  width: number;
  height: number;
  stockBox: Box;
  regions: DrawnRegion[];
  /** Text outside the outline: the stock's sizes, the word "grain" and callout numbers. */
  annotations: TextLine[];
  /** SVG path data for the grain arrow and the callouts' leader lines. */
  annotationPath: string;
  toBox: (rectangle: Rectangle) => Box;
}

/** In multiples of the font size. */
const MARGIN = 1.8;
const BAR_HEIGHT = 5;
const CALLOUT_SPACING = 2.4;
const GRAIN_ARROW_LENGTH = 3;

const OUTLINE_ALLOWANCE = 1;
const MIN_VISIBLE_EXTENT = 0.75;
const NUMBER_FONT_RATIO = 0.85;

/** The one scale at which every piece of `stock` fits a frame. */
export function computeSharedScale(stock: Size[], frame: { width: number; height: number }, fontSize: number): number {
  const margin = MARGIN * fontSize + OUTLINE_ALLOWANCE;
  return stock.reduce((scale, { length, width }) => {
    if (width === null) return Math.min(scale, (frame.width - 2 * OUTLINE_ALLOWANCE) / length);
    return Math.min(scale, (frame.width - margin) / length, (frame.height - margin) / width);
  }, Infinity);
}

/** The fullest label that fits: name and size, then a shortened name after the part's number, then the number. */
function fitRegionLabel(region: Region, box: Box, view: LayoutView, fontSize: number): TextLine[] {
  const { type, rectangle, placedPart } = region;
  if (!placedPart && type !== 'keepable') return [];

  const name = placedPart?.part.label ?? 'Leftover';
  const size = formatCompactSize(placedPart?.part ?? toSize(rectangle, view.material.kind), view.material.unit);
  const wrappedSize = size.split(/ (?=×)/);
  const fullOptions = [
    { nameLines: [name], sizeLines: [size] },
    { nameLines: wrapInTwo(name), sizeLines: [size] },
    { nameLines: [`${name} · ${size}`] },
    { nameLines: [name], sizeLines: wrappedSize },
    { nameLines: wrapInTwo(name), sizeLines: wrappedSize },
  ];
  const fullLabel = fitFirstOption(fullOptions, box, fontSize);
  if (fullLabel || !placedPart) return fullLabel ?? fitFirstOption([{ nameLines: [size] }], box, fontSize) ?? [];

  const number = `#${placedPart.partNumber}`;
  const shortName = truncateToBox(`${number} ${name}`, box, fontSize);
  const shortOptions = [
    { nameLines: [shortName], sizeLines: [size] },
    { nameLines: [shortName], sizeLines: wrappedSize },
    { nameLines: [number], sizeLines: [size] },
    { nameLines: [shortName] },
  ];
  return (
    fitFirstOption(shortOptions, box, fontSize) ??
    fitFirstOption([{ nameLines: [number] }], box, fontSize * NUMBER_FONT_RATIO) ??
    []
  );
}

/** A part that is too small even for its number gets the number below the drawing, on a leader line. */
function buildCallouts(regions: DrawnRegion[], stockBox: Box, fontSize: number): { lines: TextLine[]; path: string } {
  const spacing = CALLOUT_SPACING * fontSize;
  const targets = [
    ...groupBy(
      regions.filter(({ placedPart }) => placedPart),
      ({ placedPart }) => placedPart?.partNumber,
    ),
  ]
    .filter(([, instances]) => instances.every(({ lines }) => lines.length === 0))
    .map(([partNumber, [{ box }]]) => ({ partNumber, x: box.x + box.width / 2, y: box.y + box.height / 2 }))
    .sort((first, second) => first.x - second.x)
    .slice(0, Math.floor(stockBox.width / spacing));

  const top = stockBox.y + stockBox.height + fontSize * 0.6;
  const lines: TextLine[] = [];
  let path = '';
  let minX = stockBox.x + spacing / 2;
  targets.forEach((target, index) => {
    const maxX = stockBox.x + stockBox.width - (targets.length - index - 0.5) * spacing;
    const x = Math.min(Math.max(target.x, minX), maxX);
    minX = x + spacing;
    // The leader ends in a small ring, because alone it would look like a kerf.
    path += `M${x} ${top}L${target.x} ${target.y + 1}a1 1 0 1 1 0.01 0`;
    lines.push({ text: `#${target.partNumber}`, x, y: top + fontSize, fontSize, isBold: true, isVertical: false });
  });
  return { lines, path };
}

function buildGrainArrow(left: number, middle: number, fontSize: number): { line: TextLine; path: string } {
  const length = GRAIN_ARROW_LENGTH * fontSize;
  const head = fontSize * 0.3;
  const path =
    `M${left} ${middle}h${length}` +
    `M${left + head} ${middle - head}l${-head} ${head}l${head} ${head}` +
    `M${left + length - head} ${middle - head}l${head} ${head}l${-head} ${head}`;
  const position = { x: left + length + 1.7 * fontSize, y: middle + BASELINE_OFFSET * fontSize };
  return { line: { text: 'grain', ...position, fontSize, isBold: false, isVertical: false }, path };
}

export function buildLayoutDrawing(view: LayoutView, options: DrawingOptions): LayoutDrawing {
  const { scale, fontSize, hasLabels = true } = options;
  const { stock, material } = view;
  const margin = MARGIN * fontSize;
  const left = stock.width === null ? OUTLINE_ALLOWANCE : margin;
  const verticalScale = stock.width === null ? BAR_HEIGHT * fontSize : scale;
  const toBox = ({ x, y, length, width }: Rectangle): Box => ({
    x: left + x * scale,
    y: margin + y * verticalScale,
    width: Math.max(MIN_VISIBLE_EXTENT, length * scale),
    height: Math.max(MIN_VISIBLE_EXTENT, width * verticalScale),
  });

  const stockBox = toBox(getStockRectangle(stock));
  const regions = listRegions(view).map((region) => {
    const box = toBox(region.rectangle);
    return { ...region, box, lines: hasLabels ? fitRegionLabel(region, box, view, fontSize) : [] };
  });
  const callouts = buildCallouts(hasLabels ? regions : [], stockBox, fontSize);
  const calloutsBottom = margin + stockBox.height + (callouts.lines.length > 0 ? margin : 0) + OUTLINE_ALLOWANCE;
  const grain =
    stock.grain === 'along_length' && stock.width !== null
      ? buildGrainArrow(left, calloutsBottom + margin / 2, fontSize)
      : null;

  // A size stays inside the drawing even where its side is shorter than its text.
  const sizeStyle = { fontSize, isBold: false };
  const minCentre = 3 * fontSize;
  const baseline = margin - fontSize / 2;
  const sizeLines: TextLine[] = [
    {
      ...sizeStyle,
      text: formatLength(stock.length, material.unit),
      x: Math.max(minCentre, left + stockBox.width / 2),
      y: baseline,
      isVertical: false,
    },
  ];
  if (stock.width !== null) {
    const y = Math.max(minCentre, margin + stockBox.height / 2);
    sizeLines.push({ ...sizeStyle, text: formatLength(stock.width, material.unit), x: baseline, y, isVertical: true });
  }

  return {
    width: Math.max(left + stockBox.width + OUTLINE_ALLOWANCE, 3 * minCentre),
    height: Math.max(calloutsBottom + (grain ? margin : 0), 2 * minCentre),
    stockBox,
    regions,
    annotations: [...sizeLines, ...callouts.lines, ...(grain ? [grain.line] : [])],
    annotationPath: callouts.path + (grain?.path ?? ''),
    toBox,
  };
}

/** One entry per part of a layout, with all of its instances, in cut list order. */
export function groupPlacedParts(placedParts: PlacedPart[]): PlacedPart[][] {
  return [...groupBy(placedParts, (placed) => placed.partId).values()].sort(
    ([first], [second]) => first.partNumber - second.partNumber,
  );
}

/** The drawing in words, for screen readers. */
export function describeLayout(view: LayoutView): string {
  const { unit } = view.material;
  const parts = groupPlacedParts(view.placedParts).map(
    ([{ part }, ...others]) => `${1 + others.length} × ${part.label}, ${formatSize(part, unit)}`,
  );
  return `Drawing of ${getLayoutTitle([view])}, ${formatSize(view.stock, unit)}: ${parts.join('; ')}`;
}
