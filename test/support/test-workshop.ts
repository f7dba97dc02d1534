import type { Device, PickedFile, SqlConnection } from '@/device/device';
import { type Backup, readBackup } from '@/lib/backup/read-backup';
import { groupBy } from '@/model/collections';
import { requireValue } from '@/model/errors';
import type { StockInput } from '@/model/stock';
import { COLLECTION_NAMES, type WorkshopData } from '@/model/workshop-data';
import { shareBackup } from '@/workflows/backup/export-backup';
import { replaceWithBackup } from '@/workflows/backup/import-backup';
import type { WorkflowContext } from '@/workflows/context';
import { openWorkshop } from '@/workflows/open-workshop';
import { updateStockLine } from '@/workflows/stock/edit-stock';

import { buildStockInput, createMaterial, createProject, createStock } from '../../dev/workshop-builder';
import { createTestDevice, type TestDevice } from './test-device';

export interface TestWorkshop extends WorkflowContext {
  device: TestDevice;
}

export interface TestJob {
  workshop: TestWorkshop;
  materialId: string;
  projectId: string;
}

export async function openTestWorkshop(overrides?: Partial<Device>): Promise<TestWorkshop> {
  const device = createTestDevice(overrides);
  return { ...(await openWorkshop(device)), device };
}

/** Five 2440 × 1220 sheets and a project of two 2000 × 1000 panels. Each panel takes a sheet and two cuts. */
export async function createTwoSheetJob(overrides?: Partial<Device>): Promise<TestJob> {
  const workshop = await openTestWorkshop(overrides);
  const materialId = await createMaterial(workshop);
  await createStock(workshop, materialId, { quantity: 5 });
  return {
    workshop,
    materialId,
    projectId: await createProject(workshop, { materialId, parts: [['Panel', 2000, 1000, 2]] }),
  };
}

export function readAllData({ repository }: WorkflowContext): Promise<WorkshopData> {
  return repository.read(async (tables) => {
    const entries: [string, unknown][] = [];
    for (const name of COLLECTION_NAMES) entries.push([name, await tables[name].list()]);
    return Object.fromEntries(entries) as WorkshopData;
  });
}

/** For example `{ available: 3, reserved: 2 }`. Offcuts are left out. */
export async function countNewStockByStatus(workshop: WorkflowContext): Promise<Record<string, number>> {
  const pieces = (await readAllData(workshop)).stock.filter(({ origin }) => origin === 'new');
  const groups = groupBy(pieces, (piece) => (piece.discardedAt ? 'discarded' : piece.status));
  return Object.fromEntries([...groups].map(([status, group]) => [status, group.length]));
}

export async function exportBackupText(workshop: TestWorkshop): Promise<string> {
  await shareBackup(workshop);
  return requireValue(workshop.device.sharedFiles.pop(), 'shared backup').text;
}

export async function parseValidBackup(text: string): Promise<Backup> {
  const reading = await readBackup(text, createTestDevice().computeSha256);
  if (reading.status !== 'valid') throw new Error(`Expected a valid backup, got status "${reading.status}"`);
  return reading.backup;
}

export async function exportParsedBackup(workshop: TestWorkshop): Promise<Backup> {
  return parseValidBackup(await exportBackupText(workshop));
}

/** A second device that holds the same records. */
export async function cloneWorkshop(source: TestWorkshop): Promise<TestWorkshop> {
  const clone = await openTestWorkshop();
  await replaceWithBackup(clone, { backup: await exportParsedBackup(source) });
  return clone;
}

export async function editStockLine(
  workshop: TestWorkshop,
  pieceId: string,
  fields: Partial<StockInput>,
): Promise<void> {
  const [{ updatedAt }] = await workshop.repository.read(({ stock }) => stock.list({ id: pieceId }));
  await updateStockLine(workshop, { pieceId, expectedUpdatedAt: updatedAt, input: buildStockInput(fields) });
}

export function storePickedFile(device: TestDevice, name: string, contents: string | Buffer): PickedFile {
  const uri = `cache/${name}`;
  device.storedFiles.set(uri, Buffer.from(contents));
  return { uri, name, byteCount: Buffer.byteLength(contents) };
}

/** Device overrides that make the workshop use `connection`. */
export function provideConnection(connection: SqlConnection): Partial<Device> {
  return { databases: { openDatabase: async () => connection, deleteDatabase: async () => undefined } };
}
