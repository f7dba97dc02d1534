import type { Table, TableSet } from '@/db/repository';
import type { Device, PickedFile } from '@/device/device';
import { type Backup, type BackupReading, readBackup } from '@/lib/backup/read-backup';
import { formatDateTime } from '@/lib/text/dates';
import { sumBy } from '@/model/collections';
import { MAX_BACKUP_BYTES } from '@/model/limits';
import { COLLECTION_NAMES, type WorkshopData } from '@/model/workshop-data';
import type { SliceObserver } from '@/planner/run-in-slices';

import { runCommand, runQuery, type Transaction, type WorkflowContext } from '../context';
import { type MergeEffects, planMerge } from './plan-merge';
import { createProgressCounter, ignoreProgress, type ProgressListener, scaleProgress } from './progress';
import { createRestorePoint } from './restore-points';

const ROWS_PER_PROGRESS_UPDATE = 2000;
const RESTORE_POINT_SHARE = 0.5;

export type BackupPreview =
  { status: 'valid'; backup: Backup; mergeEffects: MergeEffects } | Exclude<BackupReading, { status: 'valid' }>;

export interface ImportRequest {
  backup: Backup;
  onProgress?: ProgressListener;
}

export async function readBackupFile(
  device: Device,
  file: PickedFile,
  observer?: SliceObserver,
): Promise<BackupReading> {
  if (file.byteCount > MAX_BACKUP_BYTES) return { status: 'too_large' };
  let text: string;
  try {
    text = await device.files.readText(file.uri);
  } catch {
    // iOS refuses to read a photo or another binary file as text.
    return { status: 'not_a_backup' };
  }
  return readBackup(text, device.computeSha256, observer);
}

export async function previewBackup(
  context: WorkflowContext,
  file: PickedFile,
  observer?: SliceObserver,
): Promise<BackupPreview> {
  const reading = await readBackupFile(context.device, file, observer);
  if (reading.status !== 'valid') return reading;
  const { rowsToSave, ...mergeEffects } = await runQuery(context, (reader) => planMerge(reader, reading.backup.data));
  return { ...reading, mergeEffects };
}

function countRows(data: WorkshopData): number {
  return sumBy(COLLECTION_NAMES, (name) => data[name].length);
}

async function saveCollections(tables: TableSet, data: WorkshopData, onProgress: ProgressListener): Promise<void> {
  const addProgress = createProgressCounter(countRows(data), onProgress);
  for (const name of COLLECTION_NAMES) {
    const table: Pick<Table<unknown>, 'save'> = tables[name];
    for (let start = 0; start < data[name].length; start += ROWS_PER_PROGRESS_UPDATE) {
      const rows = data[name].slice(start, start + ROWS_PER_PROGRESS_UPDATE);
      await table.save(rows);
      addProgress(rows.length);
    }
  }
}

export async function clearCollections(tables: TableSet): Promise<void> {
  for (const name of [...COLLECTION_NAMES].reverse()) await tables[name].delete({});
}

function recordImport(transaction: Transaction, backup: Backup, description: string): void {
  const summary = `${description} the backup of ${formatDateTime(backup.createdAt)}`;
  transaction.recordEvent({ entityType: 'backup', entityId: backup.createdAt, action: 'import', summary });
}

export async function overwriteWorkshop(
  transaction: Transaction,
  backup: Backup,
  onProgress: ProgressListener,
): Promise<void> {
  await clearCollections(transaction);
  await saveCollections(transaction, backup.data, onProgress);
  recordImport(transaction, backup, 'Replaced all records with');
}

export function replaceWithBackup(
  context: WorkflowContext,
  { backup, onProgress = ignoreProgress }: ImportRequest,
): Promise<void> {
  return runCommand(context, async (transaction) => {
    await createRestorePoint(transaction, 'replace', scaleProgress(onProgress, 0, RESTORE_POINT_SHARE));
    await overwriteWorkshop(transaction, backup, scaleProgress(onProgress, RESTORE_POINT_SHARE, 1));
  });
}

/** A merge that would change nothing writes nothing, not even a restore point or an event. */
export function mergeBackup(
  context: WorkflowContext,
  { backup, onProgress = ignoreProgress }: ImportRequest,
): Promise<void> {
  return runCommand(context, async (transaction) => {
    const { rowsToSave } = await planMerge(transaction, backup.data);
    if (countRows(rowsToSave) === 0) return;
    await createRestorePoint(transaction, 'merge', scaleProgress(onProgress, 0, RESTORE_POINT_SHARE));
    await saveCollections(transaction, rowsToSave, scaleProgress(onProgress, RESTORE_POINT_SHARE, 1));
    recordImport(transaction, backup, 'Merged');
  });
}
