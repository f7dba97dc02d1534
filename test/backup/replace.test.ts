import type { Backup } from '@/lib/backup/read-backup';
import { shareBackup } from '@/workflows/backup/export-backup';
import { mergeBackup, replaceWithBackup } from '@/workflows/backup/import-backup';
import { listRestorePoints } from '@/workflows/backup/restore-points';
import { isBackupDue, loadStoredDataSummary } from '@/workflows/stored-data';

import { createMaterial, createStock } from '../../dev/workshop-builder';
import {
  createTwoSheetJob,
  exportParsedBackup,
  parseValidBackup,
  readAllData,
  type TestWorkshop,
} from '../support/test-workshop';

let workshop: TestWorkshop;
let materialId: string;
let backup: Backup;

beforeEach(async () => {
  ({ workshop, materialId } = await createTwoSheetJob());
  backup = await exportParsedBackup((await createTwoSheetJob()).workshop);
});

test('after Replace the data equals the file plus one import event', async () => {
  await replaceWithBackup(workshop, { backup });
  expect(await readAllData(workshop)).toEqual({
    ...backup.data,
    audit: [...backup.data.audit, expect.objectContaining({ action: 'import' })],
  });
});

describe.each([
  ['Replace', replaceWithBackup],
  ['Merge', mergeBackup],
])('%s', (_, importBackup) => {
  test('first saves the current records as a restore point', async () => {
    const dataBefore = await readAllData(workshop);
    await importBackup(workshop, { backup });
    const [restorePoint] = await listRestorePoints(workshop);
    expect((await parseValidBackup(await workshop.device.files.readText(restorePoint.uri))).data).toEqual(dataBefore);
  });

  test('changes nothing where the restore point cannot be written', async () => {
    const dataBefore = await readAllData(workshop);
    workshop.device.files.writeText = () => Promise.reject(new Error('ENOSPC'));
    await expect(importBackup(workshop, { backup })).rejects.toThrow('ENOSPC');
    expect(await readAllData(workshop)).toEqual(dataBefore);
  });

  test('changes nothing where the restore point reads back differently', async () => {
    const dataBefore = await readAllData(workshop);
    workshop.device.files.readText = async () => '';
    await expect(importBackup(workshop, { backup })).rejects.toThrow('could not be read back');
    expect(await readAllData(workshop)).toEqual(dataBefore);
  });

  test('reports progress that rises to 1', async () => {
    const values: number[] = [];
    await importBackup(workshop, { backup, onProgress: (progress) => values.push(progress) });
    expect(values).toEqual([...values].sort((first, second) => first - second));
    expect(values.pop()).toBe(1);
  });
});

test('only the latest five restore points are kept', async () => {
  for (let count = 0; count < 7; count++) await replaceWithBackup(workshop, { backup });
  expect((await listRestorePoints(workshop)).map(({ sequence }) => sequence)).toEqual([7, 6, 5, 4, 3]);
});

test('a backup file is named by its date', async () => {
  await shareBackup(workshop);
  expect(workshop.device.sharedFiles[0].name).toMatch(/^Sawrack backup \d{4}-\d\d-\d\d \d\d\.\d\d\.json$/);
});

test('changes are counted from the last export', async () => {
  await shareBackup(workshop);
  workshop.device.getTimestamp = () => '2999-01-01T00:00:00.000Z';
  await createMaterial(workshop);
  expect(await loadStoredDataSummary(workshop)).toMatchObject({ changeCountSinceExport: 1 });
});

test('the reminder appears once unexported work piles up, and an export clears it', async () => {
  expect(await isBackupDue(workshop)).toBe(false);
  await createStock(workshop, materialId, { origin: 'offcut', quantity: 100 });
  expect(await isBackupDue(workshop)).toBe(true);
  await shareBackup(workshop);
  expect(await isBackupDue(workshop)).toBe(false);
});
