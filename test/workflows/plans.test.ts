import { describeOffcutSaving, describeTradeOff } from '@/lib/plan/plan-summary';
import type { MaterialInput } from '@/model/material';
import type { PartInput } from '@/model/project';
import { TaskCancelledError } from '@/planner/run-in-slices';
import { saveMaterial } from '@/workflows/materials';
import { choosePlan } from '@/workflows/plans/choose-plan';
import { generatePlans } from '@/workflows/plans/generate-plans';
import { loadCandidates, loadPlanDetail, type UnplacedAdvice } from '@/workflows/plans/load-plans';
import { planShoppingList } from '@/workflows/plans/plan-shopping-list';
import { deleteProject } from '@/workflows/projects/delete-project';
import { updatePart } from '@/workflows/projects/edit-parts';
import { startSession } from '@/workflows/sessions/run-session';
import { addStock } from '@/workflows/stock/add-stock';

import {
  buildMaterialInput,
  createMaterial,
  createProject,
  createStock,
  generateCandidate,
  type PartTuple,
  planProject,
} from '../../dev/workshop-builder';
import { countNewStockByStatus, createTwoSheetJob, readAllData, type TestWorkshop } from '../support/test-workshop';

let workshop: TestWorkshop;
let materialId: string;
let projectId: string;

beforeEach(async () => {
  ({ workshop, materialId, projectId } = await createTwoSheetJob());
});

async function editPart(changes: Partial<PartInput>): Promise<void> {
  await updatePart(workshop, { partId: (await readAllData(workshop)).parts[0].id, changes });
}

function editMaterial(overrides: Partial<MaterialInput>): Promise<string> {
  return saveMaterial(workshop, {
    existingId: materialId,
    newId: workshop.device.createId(),
    input: buildMaterialInput(overrides),
  });
}

describe('choosing', () => {
  test('reserves exactly the pieces that the plan uses', async () => {
    await planProject(workshop, projectId);
    expect(await countNewStockByStatus(workshop)).toEqual({ available: 3, reserved: 2 });
  });

  test('again releases the earlier reservation first', async () => {
    await planProject(workshop, projectId);
    await editPart({ quantity: 1 });
    await planProject(workshop, projectId);
    expect(await countNewStockByStatus(workshop)).toEqual({ available: 4, reserved: 1 });
  });

  test('lets the project plan with its own reservations', async () => {
    await planProject(workshop, projectId);
    await editPart({ quantity: 5 });
    expect(await generateCandidate(workshop, projectId)).toMatchObject({ newStockCount: 5 });
  });

  test('at the same moment for two projects gives a piece to only one', async () => {
    const rivalId = await createProject(workshop, { materialId, parts: [['Top', 2000, 1000, 1]] });
    const plans = [await generateCandidate(workshop, projectId), await generateCandidate(workshop, rivalId)];
    const results = await Promise.allSettled(plans.map(({ id }) => choosePlan(workshop, id)));
    expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
  });
});

describe('staleness', () => {
  test.each([
    ['a size', () => editPart({ length: 1999 })],
    ['a quantity', () => editPart({ quantity: 1 })],
    ['a grain lock', () => editPart({ grainLocked: true })],
    ['the kerf', () => editMaterial({ kerf: 4 })],
    ['the trim', () => editMaterial({ edgeTrim: 1 })],
    ['the stock', () => createStock(workshop, materialId)],
  ])('a candidate cannot be chosen after a change to %s', async (_, applyChange) => {
    const plan = await generateCandidate(workshop, projectId);
    await applyChange();
    await expect(choosePlan(workshop, plan.id)).rejects.toThrow('Generate plans again');
  });

  test('a new label does not make candidates stale', async () => {
    await generatePlans(workshop, { projectId });
    await editPart({ label: 'Door' });
    expect(await loadCandidates(workshop, projectId)).toMatchObject({ isStale: false });
  });

  test('a chosen plan can start after other stock was added', async () => {
    await planProject(workshop, projectId);
    await createStock(workshop, materialId);
    await expect(startSession(workshop, projectId)).resolves.toEqual(expect.any(String));
  });

  test('a chosen plan cannot start after its kerf changed', async () => {
    await planProject(workshop, projectId);
    await editMaterial({ kerf: 4 });
    await expect(startSession(workshop, projectId)).rejects.toThrow('Generate plans again');
  });
});

describe('generating', () => {
  test('stores identical layouts once, for all three strategies', async () => {
    await editPart({ length: 2440, width: 1220 });
    const plan = await generateCandidate(workshop, projectId);
    expect(plan.strategies).toEqual(['offcut_first', 'fewer_new', 'easier_cuts']);
    expect(describeTradeOff('easier_cuts', plan, plan)).toBe('Same layout as Offcuts first');
  });

  test('states a trade in one line', async () => {
    const plan = await generateCandidate(workshop, projectId);
    const easier = { ...plan, id: 'other', strategy: 'easier_cuts', newStockCount: 3, cutCount: 6 } as const;
    expect(describeTradeOff('easier_cuts', easier, { ...plan, cutCount: 20 })).toBe('1 more sheet, 14 fewer cuts');
  });

  test('changes nothing when cancelled', async () => {
    const dataBefore = await readAllData(workshop);
    await expect(generatePlans(workshop, { projectId }, { isCancelled: () => true })).rejects.toThrow(
      TaskCancelledError,
    );
    expect(await readAllData(workshop)).toEqual(dataBefore);
  });

  test('with a longer search records its effort and needs no more stock', async () => {
    await generatePlans(workshop, { projectId });
    await generatePlans(workshop, { projectId, isLongerSearch: true });
    expect((await readAllData(workshop)).plans[0]).toMatchObject({ searchEffort: 4, newStockCount: 2 });
  });

  test('refuses more than 10,000 pieces', async () => {
    const hugeId = await createProject(workshop, { materialId, parts: Array(11).fill(['Slat', 100, 20, 999]) });
    await expect(generatePlans(workshop, { projectId: hugeId })).rejects.toThrow('10,989 pieces');
  });
});

test('a chosen plan is not redrawn by edits, and outlives its project', async () => {
  const request = { planId: (await planProject(workshop, projectId)).id, isReadOnly: true };
  const detailBefore = await loadPlanDetail(workshop, request);
  await editPart({ label: 'Door', length: 100 });
  await editMaterial({ name: 'Oak', kerf: 9 });
  await deleteProject(workshop, { projectId });
  expect(await loadPlanDetail(workshop, request)).toEqual(detailBefore);
});

describe('the saving from offcuts', () => {
  test('names the offcuts, their location and the sheets saved', async () => {
    await createStock(workshop, materialId, { origin: 'offcut', length: 2100, width: 1000, location: 'Left rack' });
    expect(describeOffcutSaving(await generateCandidate(workshop, projectId))).toBe(
      'Uses A1 from Left rack: 1 new sheet instead of 2.',
    );
  });

  test('says so where an offcut saves nothing', async () => {
    await createStock(workshop, materialId, { origin: 'offcut', length: 600, width: 400 });
    const smallId = await createProject(workshop, {
      materialId,
      parts: [
        ['Top', 1200, 800, 1],
        ['Shelf', 500, 300, 1],
      ],
    });
    expect(describeOffcutSaving(await generateCandidate(workshop, smallId))).toContain('saves nothing');
  });
});

describe('unplaced parts', () => {
  async function loadAdvice(part: PartTuple, sheetCount = 1): Promise<UnplacedAdvice | undefined> {
    const trimmedId = await createMaterial(workshop, { edgeTrim: 10 });
    if (sheetCount > 0) await createStock(workshop, trimmedId, { grain: 'along_length', quantity: sheetCount });
    const id = await createProject(workshop, { materialId: trimmedId, parts: [part] });
    await generatePlans(workshop, { projectId: id });
    return (await loadCandidates(workshop, id))?.unplacedAdvice[0];
  }

  test('too_large gives the excess and the trim behind it', async () => {
    expect(await loadAdvice(['Rail', 2424, 100, 1])).toMatchObject({
      reason: 'too_large',
      explanation: '4 mm too long for 2440 × 1220 mm once 10 mm is trimmed from each end.',
      fitsWithoutTrim: true,
    });
  });

  test('grain_conflict offers to unlock the grain', async () => {
    expect(await loadAdvice(['Door', 1000, 2000, 1, true])).toMatchObject({
      reason: 'grain_conflict',
      explanation: expect.stringContaining('fits if grain is unlocked'),
    });
  });

  test('not_enough_stock says how many were placed', async () => {
    expect(await loadAdvice(['Panel', 2000, 1000, 3])).toMatchObject({
      reason: 'not_enough_stock',
      count: 2,
      explanation: 'The stock ran out after 1 of 3.',
    });
  });

  test('no_stock is given where the material has no stock records', async () => {
    expect(await loadAdvice(['Panel', 2000, 1000, 1], 0)).toMatchObject({ reason: 'no_stock' });
  });

  test('stock that is all reserved elsewhere is not_enough_stock', async () => {
    await planProject(workshop, await createProject(workshop, { materialId, parts: [['Top', 2000, 1000, 5]] }));
    await generatePlans(workshop, { projectId });
    expect(await loadCandidates(workshop, projectId)).toMatchObject({
      unplacedAdvice: [{ reason: 'not_enough_stock', explanation: 'All of your Birch ply is reserved or used up.' }],
    });
  });
});

describe('what to buy', () => {
  const shopSizes = [
    { length: 2440, width: 1220 },
    { length: 2100, width: 1050 },
  ];
  beforeEach(() => editPart({ quantity: 7 }));

  test('uses the stock at hand first, then the smaller shop size, and stores nothing', async () => {
    expect(await planShoppingList(workshop, { projectId, shopSizes })).toMatchObject({
      batches: [{ length: 2100, quantity: 2 }],
      unplacedCount: 0,
    });
    expect(await countNewStockByStatus(workshop)).toEqual({ available: 5 });
  });

  test('once added, leaves no part unplaced', async () => {
    const { batches, layouts } = await planShoppingList(workshop, { projectId, shopSizes });
    await addStock(workshop, { newId: workshop.device.createId(), materialId, batches });
    await generatePlans(workshop, { projectId, purchaseLayouts: layouts });
    expect((await readAllData(workshop)).unplaced).toEqual([]);
  });
});
