import { createOffcutCodes } from '@/lib/offcut-codes';
import { describeChange } from '@/lib/text/describe-change';
import type { MaterialInput } from '@/model/material';
import { listRecordHistory } from '@/workflows/history';
import { deleteMaterial, listMaterials, loadMaterialDetail, saveMaterial } from '@/workflows/materials';
import { setPreferredUnit } from '@/workflows/settings';
import { correctPieceSize, reportPieceMissing } from '@/workflows/stock/correct-piece';
import { discardStockLine, updateStockLine } from '@/workflows/stock/edit-stock';
import { type InventoryFilter, listInventory } from '@/workflows/stock/list-inventory';

import {
  buildMaterialInput,
  buildStockInput,
  createMaterial,
  createProject,
  createStock,
  cutProject,
  cutSteps,
  planProject,
} from '../../dev/workshop-builder';
import {
  countNewStockByStatus,
  createTwoSheetJob,
  editStockLine,
  readAllData,
  type TestWorkshop,
} from '../support/test-workshop';

let workshop: TestWorkshop;
let materialId: string;
let projectId: string;
let pieceId: string;

beforeEach(async () => {
  ({ workshop, materialId, projectId } = await createTwoSheetJob());
  pieceId = (await readAllData(workshop)).stock[0].id;
});

function editMaterial(existingId: string, overrides: Partial<MaterialInput>): Promise<string> {
  return saveMaterial(workshop, {
    existingId,
    newId: workshop.device.createId(),
    input: buildMaterialInput(overrides),
  });
}

async function listLines(overrides: Partial<InventoryFilter> = {}): Promise<string[]> {
  const { lines } = await listInventory(workshop, {
    materialId: null,
    category: 'in_rack',
    searchText: '',
    batchLimit: 50,
    ...overrides,
  });
  return lines.map(({ piece, quantity }) => piece.code ?? `${quantity} ${piece.status}`).sort();
}

describe('materials', () => {
  test('switching the preferred unit changes no stored record', async () => {
    await createStock(workshop, await createMaterial(workshop, { unit: 'sixteenth_in' }));
    const { audit, ...records } = await readAllData(workshop);
    await setPreferredUnit(workshop, 'sixteenth_in');
    expect(await readAllData(workshop)).toMatchObject(records);
  });

  test.each([{ unit: 'sixteenth_in' }, { kind: 'linear' }] as const)(
    'a material in use refuses %j',
    async (changes) => {
      await expect(editMaterial(materialId, changes)).rejects.toThrow('can’t change');
    },
  );

  test('an unused material can change its unit', async () => {
    await editMaterial(await createMaterial(workshop), { unit: 'sixteenth_in' });
    expect(await listMaterials(workshop)).toMatchObject([{ unit: 'mm' }, { unit: 'sixteenth_in' }]);
  });

  test('a material that stock uses cannot be deleted', async () => {
    const usedId = await createMaterial(workshop);
    await createStock(workshop, usedId);
    await expect(deleteMaterial(workshop, usedId)).rejects.toThrow('can’t be deleted');
  });

  test('a material that a project uses cannot be deleted', async () => {
    const usedId = await createMaterial(workshop);
    await createProject(workshop, { materialId: usedId, parts: [] });
    await expect(deleteMaterial(workshop, usedId)).rejects.toThrow('can’t be deleted');
  });

  test('a new trim is checked against the stock', async () => {
    await expect(editMaterial(materialId, { edgeTrim: 610 })).rejects.toThrow('would leave nothing');
  });

  test('a material names the projects whose plans depend on it', async () => {
    await createProject(workshop, { materialId, name: 'Unplanned', parts: [] });
    await planProject(workshop, projectId);
    expect(await loadMaterialDetail(workshop, materialId)).toMatchObject({ plannedProjectNames: ['Bookcase'] });
  });

  test('its history shows old and new values', async () => {
    await editMaterial(materialId, { kerf: 4 });
    const [{ detail }] = await listRecordHistory(workshop, materialId);
    expect(detail.changes?.map((change) => describeChange(change, detail.unit))).toEqual(['Kerf: 3 mm → 4 mm']);
  });
});

describe('stock', () => {
  test('the twice-trim rule refuses new stock', async () => {
    await expect(
      createStock(workshop, await createMaterial(workshop, { edgeTrim: 10 }), { width: 20 }),
    ).rejects.toThrow('would leave nothing');
  });

  test('the twice-trim rule spares offcuts', async () => {
    expect(
      await createStock(workshop, await createMaterial(workshop, { edgeTrim: 10 }), { width: 20, origin: 'offcut' }),
    ).toHaveLength(1);
  });

  test('a batch is one line, which splits when part of it is reserved', async () => {
    expect(await listLines()).toEqual(['5 available']);
    await planProject(workshop, projectId);
    expect(await listLines()).toEqual(['2 reserved', '3 available']);
  });

  test('lowering a quantity discards the surplus', async () => {
    await editStockLine(workshop, pieceId, { quantity: 2 });
    expect(await countNewStockByStatus(workshop)).toEqual({ available: 2, discarded: 3 });
  });

  test('a repeated edit that joins two lines discards nothing', async () => {
    await correctPieceSize(workshop, { pieceId, size: { length: 2400, width: 1220 } });
    const [{ updatedAt }] = await workshop.repository.read(({ stock }) => stock.list({ id: pieceId }));
    const request = { pieceId, expectedUpdatedAt: updatedAt, input: buildStockInput({ quantity: 1 }) };
    await updateStockLine(workshop, request);
    await updateStockLine(workshop, request);
    expect(await listLines()).toEqual(['5 available']);
  });

  test.each([
    ['reserved', planProject],
    ['consumed', cutProject],
  ])('a %s piece cannot be edited or removed', async (_, takeStock) => {
    await takeStock(workshop, projectId);
    await expect(editStockLine(workshop, pieceId, { length: 100 })).rejects.toThrow('can’t be changed');
    await expect(discardStockLine(workshop, pieceId)).rejects.toThrow('can’t be changed');
  });

  test('a missing piece releases the plan that counted on it', async () => {
    await planProject(workshop, projectId);
    expect(await reportPieceMissing(workshop, pieceId)).toEqual({ releasedProjectId: projectId });
    expect(await countNewStockByStatus(workshop)).toEqual({ available: 4, discarded: 1 });
  });

  test('a corrected size changes one piece and releases its plan', async () => {
    await planProject(workshop, projectId);
    await correctPieceSize(workshop, { pieceId, size: { length: 2400, width: 1220 } });
    expect(await listLines()).toEqual(['1 available', '4 available']);
  });

  test('a piece cannot be corrected while its project is being cut', async () => {
    await cutSteps(workshop, projectId, 1);
    await expect(reportPieceMissing(workshop, pieceId)).rejects.toThrow('is being cut');
  });

  test.each([
    [{ category: 'offcut' }, ['A1', 'B1']],
    [{ category: 'new' }, ['5 available']],
    [{ category: 'consumed' }, []],
    [{ searchText: 'b1' }, ['B1']],
    [{ searchText: 'grenier' }, ['A1', 'B1']],
    [{ searchText: '%' }, []],
  ] as const)('the inventory filter %j lists %j', async (filter, expected) => {
    await createStock(workshop, materialId, { origin: 'offcut', quantity: 2, location: 'Grénier' });
    expect(await listLines(filter)).toEqual(expected);
  });

  test('offcut codes skip those in use', () => {
    expect(createOffcutCodes(['A1', 'C1', null], 2)).toEqual(['B1', 'D1']);
  });
});
