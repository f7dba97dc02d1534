import { mergeBackup, previewBackup } from '@/workflows/backup/import-backup';
import { deleteProject } from '@/workflows/projects/delete-project';
import { removePart, updatePart } from '@/workflows/projects/edit-parts';
import { completeStep } from '@/workflows/sessions/run-session';
import { correctPieceSize } from '@/workflows/stock/correct-piece';
import { discardStockLine } from '@/workflows/stock/edit-stock';

import { createProject, cutProject, cutSteps, endSessionWithDefaults, planProject } from '../../dev/workshop-builder';
import {
  cloneWorkshop,
  countNewStockByStatus,
  createTwoSheetJob,
  editStockLine,
  exportParsedBackup,
  exportBackupText,
  readAllData,
  storePickedFile,
  type TestWorkshop,
} from '../support/test-workshop';

// Both devices start with the same job. The remote device's clock is ahead, so its edits are the newer ones.
let local: TestWorkshop;
let remote: TestWorkshop;
let materialId: string;
let projectId: string;
let partId: string;
let pieceId: string;

beforeEach(async () => {
  ({ workshop: local, materialId, projectId } = await createTwoSheetJob());
  const { parts, stock } = await readAllData(local);
  [partId, pieceId] = [parts[0].id, stock[0].id];
  await forkRemote();
});

async function forkRemote(): Promise<void> {
  remote = await cloneWorkshop(local);
  remote.device.getTimestamp = () => '2999-01-01T00:00:00.000Z';
}

async function mergeInto(target: TestWorkshop): Promise<void> {
  await mergeBackup(target, { backup: await exportParsedBackup(target === local ? remote : local) });
}

test('the newer version of a record wins on both devices', async () => {
  await updatePart(local, { partId, changes: { length: 111 } });
  await updatePart(remote, { partId, changes: { length: 222 } });
  await mergeInto(remote);
  await mergeInto(local);
  expect((await readAllData(local)).parts).toMatchObject([{ length: 222 }]);
});

test('consumed stock stays consumed against a newer edit', async () => {
  await cutProject(local, projectId);
  await editStockLine(remote, pieceId, { quantity: 5, location: 'Loft' });
  await mergeInto(local);
  expect(await countNewStockByStatus(local)).toEqual({ available: 3, consumed: 2 });
});

test('discarded stock stays discarded against a newer edit', async () => {
  await discardStockLine(local, pieceId);
  await editStockLine(remote, pieceId, { quantity: 5, location: 'Loft' });
  await mergeInto(local);
  expect(await countNewStockByStatus(local)).toEqual({ discarded: 5 });
});

test('a removed part stays removed against a newer edit', async () => {
  await removePart(local, partId);
  await updatePart(remote, { partId, changes: { length: 222 } });
  await mergeInto(local);
  expect((await readAllData(local)).parts).toMatchObject([{ removedAt: expect.any(String) }]);
});

test('a newer reservation does not undo a corrected size', async () => {
  await correctPieceSize(local, { pieceId, size: { length: 1900, width: 1220 } });
  await planProject(remote, projectId);
  await mergeInto(local);
  expect((await readAllData(local)).stock[0]).toMatchObject({ length: 1900, status: 'available' });
});

test('an ended session stays ended against newer progress', async () => {
  const sessionId = await cutSteps(local, projectId, 1);
  await forkRemote();
  await endSessionWithDefaults(local, sessionId, 'abandoned');
  await completeStep(remote, { sessionId, expectedStep: 2 });
  await mergeInto(local);
  expect((await readAllData(local)).sessions).toMatchObject([{ status: 'abandoned' }]);
});

test('stock that was cut after its session ended elsewhere is not released as whole', async () => {
  const sessionId = await cutSteps(local, projectId, 0);
  await forkRemote();
  await endSessionWithDefaults(local, sessionId, 'abandoned');
  await completeStep(remote, { sessionId, expectedStep: 1 });
  await mergeInto(remote);
  expect(await countNewStockByStatus(remote)).toEqual({ available: 4, consumed: 1 });
});

test('of two projects that reserved one piece, the one on this device keeps it', async () => {
  await planProject(local, projectId);
  await planProject(
    remote,
    await createProject(remote, { materialId, name: 'Rival', parts: [['Top', 2000, 1000, 1]] }),
  );
  await mergeInto(local);
  expect((await readAllData(local)).projects).toMatchObject([
    { id: projectId, status: 'planned' },
    { name: 'Rival', status: 'draft' },
  ]);
});

test('a piece that two sessions consumed is flagged, with its offcuts', async () => {
  await cutProject(local, projectId);
  await cutProject(remote, projectId);
  await mergeInto(local);
  const unflagged = (await readAllData(local)).stock.filter(({ needsCheck }) => !needsCheck);
  expect(unflagged).toMatchObject(Array(3).fill({ origin: 'new', status: 'available' }));
});

test('a session that both devices completed does not double its offcuts', async () => {
  const sessionId = await cutSteps(local, projectId);
  await forkRemote();
  await endSessionWithDefaults(local, sessionId, 'completed');
  await endSessionWithDefaults(remote, sessionId, 'completed');
  const pieceCount = (await readAllData(local)).stock.length;
  await mergeInto(local);
  expect((await readAllData(local)).stock).toHaveLength(pieceCount);
});

describe('preview', () => {
  const previewRemote = async (): Promise<unknown> =>
    previewBackup(local, storePickedFile(local.device, 'backup.json', await exportBackupText(remote)));

  test('names a deleted project that would come back', async () => {
    await deleteProject(local, { projectId });
    expect(await previewRemote()).toMatchObject({ mergeEffects: { restoredProjectNames: ['Bookcase'] } });
  });

  test('counts what a merge would add, update and keep', async () => {
    await updatePart(remote, { partId, changes: { length: 222 } });
    await createProject(remote, {
      materialId,
      parts: [
        ['A', 1, 1, 1],
        ['B', 1, 1, 1],
      ],
    });
    expect(await previewRemote()).toMatchObject({
      mergeEffects: { counts: { parts: { added: 2, updated: 1, kept: 0 }, stock: { added: 0, updated: 0, kept: 5 } } },
    });
  });
});
