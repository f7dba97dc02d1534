import { buildLayoutDrawing, describeLayout } from '@/lib/drawing/layout-drawing';
import { computeAreaBreakdown } from '@/lib/plan/area-breakdown';
import type { LayoutView } from '@/lib/plan/layout-view';
import { buildStepInstructions } from '@/lib/plan/step-instructions';
import { requireValue } from '@/model/errors';
import { loadLayoutViews } from '@/workflows/plans/load-plans';

import {
  createMaterial,
  createProject,
  createStock,
  generateCandidate,
  type PartTuple,
} from '../../dev/workshop-builder';
import { openTestWorkshop } from '../support/test-workshop';

const DRAWING_OPTIONS = { scale: 0.125, fontSize: 10 };

/** Plans one part on 2400 or 2400 × 1200 stock, with a kerf of 3 and a trim of 10. */
async function planLayout(part: PartTuple): Promise<LayoutView> {
  const isLinear = part[2] === null;
  const workshop = await openTestWorkshop();
  const materialId = await createMaterial(workshop, { kind: isLinear ? 'linear' : 'sheet', edgeTrim: 10 });
  await createStock(workshop, materialId, { length: 2400, width: isLinear ? null : 1200 });
  const plan = await generateCandidate(workshop, await createProject(workshop, { materialId, parts: [part] }));
  return requireValue(await loadLayoutViews(workshop, plan.id), 'layouts')[0];
}

function listPartTexts(view: LayoutView): string[] {
  const { regions } = buildLayoutDrawing(view, DRAWING_OPTIONS);
  return regions.filter(({ type }) => type === 'part').flatMap(({ lines }) => lines.map(({ text }) => text));
}

test('a large part shows its label and size', async () => {
  expect(listPartTexts(await planLayout(['Side', 720, 560, 1]))).toEqual(['Side', '720 × 560']);
});

test('a narrow part wraps its label and size', async () => {
  expect(listPartTexts(await planLayout(['End rail', 310, 390, 1]))).toEqual(['End', 'rail', '310', '× 390']);
});

test('a part too small for its label shows its number', async () => {
  expect(listPartTexts(await planLayout(['Corner block', 130, 130, 1]))).toEqual(['#1']);
});

test('a part too small for its number gets a callout', async () => {
  const { annotations } = buildLayoutDrawing(await planLayout(['Spacer', 20, 20, 1]), DRAWING_OPTIONS);
  expect(annotations.map(({ text }) => text)).toEqual(['2400 mm', '1200 mm', '#1']);
});

test('a drawing has a text equivalent', async () => {
  expect(describeLayout(await planLayout(['Side', 720, 560, 2]))).toBe(
    'Drawing of Sheet 1, 2400 × 1200 mm: 2 × Side, 720 × 560 mm',
  );
});

test('each step is measured from the edge of the piece in hand', async () => {
  const instructions = buildStepInstructions(await planLayout(['Leg', 850, null, 2]));
  expect(instructions.map(({ step, pickUp }) => `${pickUp}: ${step.description}`)).toEqual([
    'Bar 1, 2400 mm: Trim 10 mm from the left end',
    'Piece from step 1, 2390 mm: Trim 10 mm from the right end',
    'Piece from step 2, 2380 mm: Cut at 850 mm from the left end',
    'Piece from step 3, 1527 mm: Cut at 850 mm from the left end',
  ]);
});

test('parts, leftovers, kerf and trim account for the whole stock', async () => {
  expect(computeAreaBreakdown([await planLayout(['Leg', 850, null, 2])])).toEqual({
    part: 1700,
    keepable: 674,
    scrap: 0,
    kerf: 6,
    trim: 20,
    stock: 2400,
  });
});
