import type { Box, TextLine } from '../drawing/fit-label';
import type { LayoutDrawing } from '../drawing/layout-drawing';
import type { RegionType } from '../plan/area-breakdown';
import { html, type Markup } from './html';

/** Greys that stay apart on a black-and-white printer. */
export const PRINT_FILLS: Record<RegionType, string> = {
  part: '#fff',
  keepable: '#e6e6e6',
  scrap: '#b8b8b8',
  kerf: '#000',
  trim: '#777',
};

function renderBox({ x, y, width, height }: Box, fill: string, stroke = 'none'): Markup {
  return html`<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}" stroke="${stroke}" />`;
}

function renderLine({ text, x, y, fontSize, isBold, isVertical }: TextLine): Markup {
  const transform = `translate(${x} ${y}) rotate(${isVertical ? -90 : 0})`;
  return html`<text transform="${transform}" font-size="${fontSize}" font-weight="${isBold ? 600 : 400}"
    >${text}</text
  >`;
}

export function renderDrawingSvg({
  width,
  height,
  stockBox,
  regions,
  annotations,
  annotationPath,
}: LayoutDrawing): Markup {
  return html`<svg width="${width}pt" height="${height}pt" viewBox="0 0 ${width} ${height}" text-anchor="middle">
    ${regions.map(({ box, type }) => renderBox(box, PRINT_FILLS[type]))} ${renderBox(stockBox, 'none', '#000')}
    <path d="${annotationPath}" fill="none" stroke="#000" stroke-width="0.5" />
    ${[...regions.flatMap(({ lines }) => lines), ...annotations].map(renderLine)}
  </svg>`;
}
