import type { PdfDocument } from '@/device/device';
import type { Unit } from '@/model/enums';
import type { PlanRecords, SnapshotPart } from '@/model/plan';
import { SAFETY_NOTICE } from '@/model/settings';

import { buildLayoutDrawing, computeSharedScale, groupPlacedParts } from '../drawing/layout-drawing';
import { formatExactArea, formatLength, formatSize } from '../length/format-length';
import { computeAreaBreakdown, REGION_LABELS } from '../plan/area-breakdown';
import { buildLayoutViews, getLayoutTitle, groupIdenticalLayouts, type LayoutView } from '../plan/layout-view';
import { listPlanFigures } from '../plan/plan-summary';
import { buildStepInstructions, describeRepeats, describeResults } from '../plan/step-instructions';
import { groupUnplacedParts } from '../plan/unplaced-parts';
import { formatDate } from '../text/dates';
import { getStrategyLabel, UNPLACED_REASON_LABELS } from '../text/labels';
import { joinDetails } from '../text/phrases';
import { PRINT_FILLS, renderDrawingSvg } from './drawing-svg';
import { html, Markup } from './html';

/** In points: A4 for millimetres, Letter for inches. */
const PAGE_SIZES: Record<Unit, PdfDocument['pageSize']> = {
  mm: { width: 595, height: 842 },
  sixteenth_in: { width: 612, height: 792 },
};
const PAGE_MARGIN = 36;
const MAX_DRAWING_HEIGHT = 340;
const DRAWING_FONT_SIZE = 8.5;
const MEASURING_NOTE =
  'Measure a rip from the top edge of the piece in hand, as drawn, and any other cut from its left. ' +
  'Keep the blade on the waste side.';

const STYLES = new Markup(`
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { margin: 0; font: 9pt/1.3 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: #000; }
  h1 { margin: 0; font-size: 20pt; }
  h2 { margin: 14pt 0 4pt; font-size: 12pt; break-after: avoid; }
  h1, h2, p, td { overflow-wrap: anywhere; }
  p { margin: 4pt 0 6pt; }
  table { width: 100%; border-collapse: collapse; }
  .page { table-layout: fixed; }
  .page > * > tr > td { padding: 0; }
  .data { margin-top: 6pt; }
  .data th, .data td { padding: 1.5pt 8pt 1.5pt 0; text-align: left; vertical-align: top; border-bottom: 0.5pt solid #999; }
  .data th { border-bottom-color: #000; white-space: nowrap; }
  .data tr, .linear { break-inside: avoid; }
  .sheet { break-before: page; }
  .sheet h2 { margin-top: 0; }
  .unbroken { white-space: nowrap; }
  .swatch { display: inline-block; width: 8pt; height: 8pt; margin-right: 4pt; border: 0.5pt solid #000; }
  svg { display: block; max-width: 100%; height: auto; }
  footer { padding-top: 8pt; font-size: 7.5pt; }
`);

type Cell = string | number | Markup;

function renderUnbroken(text: string | number): Markup {
  return html`<span class="unbroken">${text}</span>`;
}

function renderTable(headers: string[], rows: Cell[][]): Markup {
  return html`<table class="data">
    <thead>
      <tr>
        ${headers.map((header) => html`<th>${header}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(
        (cells) =>
          html`<tr>
            ${cells.map((cell) => html`<td>${cell}</td>`)}
          </tr>`,
      )}
    </tbody>
  </table>`;
}

function renderPartsTable(lines: { partNumber: number; part: SnapshotPart; count: number }[], unit: Unit): Markup {
  const rows = lines.map(({ partNumber, part, count }) => [
    renderUnbroken(`#${partNumber}`),
    part.label,
    renderUnbroken(joinDetails(formatSize(part, unit), part.grainLocked && 'grain locked')),
    count,
  ]);
  return renderTable(['No.', 'Part', 'Size', 'Quantity'], rows);
}

function renderOverview({ plan, unplaced }: PlanRecords, views: LayoutView[]): Markup {
  const { projectName, material, parts } = plan.snapshot;
  const { unit } = material;
  const figures = listPlanFigures(plan, unplaced.length);
  const breakdown = computeAreaBreakdown(views);
  const breakdownRows = REGION_LABELS.map(([type, label]): Cell[] => [
    html`<span class="swatch" style="background: ${PRINT_FILLS[type]}"></span>${label}`,
    formatExactArea(breakdown[type], material),
  ]);
  const unplacedRows = groupUnplacedParts(plan, unplaced).map(({ part, count, reason }) => {
    return [part.label, renderUnbroken(formatSize(part, unit)), count, renderUnbroken(UNPLACED_REASON_LABELS[reason])];
  });
  const subtitle = joinDetails(
    material.name,
    `${formatLength(material.thickness, unit)} thick`,
    `kerf ${formatLength(material.kerf, unit)}`,
    `trim ${formatLength(material.edgeTrim, unit)}`,
    plan.strategies.map((strategy) => getStrategyLabel(strategy, material.kind)).join(', '),
    formatDate(plan.createdAt),
  );
  return html`<h1>${projectName}</h1>
    <p>${subtitle}</p>
    ${renderTable(
      figures.map(({ label }) => label),
      [figures.map(({ value }) => value)],
    )}
    ${renderTable(['Where the stock goes', 'Amount'], [...breakdownRows, ['Stock opened', formatExactArea(breakdown.stock, material)]])}
    <p>${MEASURING_NOTE}</p>
    <h2>Cut list</h2>
    ${renderPartsTable(
      parts.map((part, index) => ({ partNumber: index + 1, part, count: part.quantity })),
      unit,
    )}
    ${
      unplacedRows.length > 0 &&
      html`<h2>Unplaced parts</h2>
        ${renderTable(['Part', 'Size', 'Quantity', 'Reason'], unplacedRows)}`
    }`;
}

function renderLayoutGroup(group: LayoutView[], scale: number): Markup {
  const [view] = group;
  const { kind, unit } = view.material;
  const partLines = groupPlacedParts(view.placedParts).map((instances) => ({
    ...instances[0],
    count: instances.length,
  }));
  const stepRows = buildStepInstructions(view).map(({ step, pickUp, action, measurement, reference, results }) => [
    renderUnbroken(step.order),
    pickUp,
    html`<span class="unbroken">${action} <b>${measurement}</b> ${step.type !== 'split' && reference}</span>`,
    describeResults(results),
  ]);
  return html`<section class="${kind}">
    <h2>${getLayoutTitle(group)}${group.length > 1 && ` (× ${group.length})`}</h2>
    <p>${joinDetails(formatSize(view.stock, unit), view.stock.location, describeRepeats(group))}</p>
    ${renderDrawingSvg(buildLayoutDrawing(view, { scale, fontSize: DRAWING_FONT_SIZE }))}
    ${renderPartsTable(partLines, unit)}
    ${stepRows.length > 0 && renderTable(['Step', 'Pick up', 'Cut', 'Comes off'], stepRows)}
  </section>`;
}

export function buildPlanPdf(records: PlanRecords): PdfDocument {
  const { projectName, material, stock } = records.plan.snapshot;
  const pageSize = PAGE_SIZES[material.unit];
  const frame = { width: pageSize.width - 2 * PAGE_MARGIN, height: MAX_DRAWING_HEIGHT };
  const scale = computeSharedScale(stock, frame, DRAWING_FONT_SIZE);
  const views = buildLayoutViews(records);
  const pageRule = `@page { size: ${pageSize.width}pt ${pageSize.height}pt; margin: ${PAGE_MARGIN}pt; }`;
  // A table's footer repeats on every printed page and, unlike a fixed element, never covers the content.
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${projectName}</title>
        <style>
          ${pageRule}${STYLES}
        </style>
      </head>
      <body>
        <table class="page">
          <tbody>
            <tr>
              <td>
                ${renderOverview(records, views)}
                ${groupIdenticalLayouts(views).map((group) => renderLayoutGroup(group, scale))}
              </td>
            </tr>
          </tbody>
          <tfoot>
            <tr>
              <td><footer>${SAFETY_NOTICE}</footer></td>
            </tr>
          </tfoot>
        </table>
      </body>
    </html>`;
  return { html: page.source, pageSize, margin: PAGE_MARGIN };
}
