import type { CollectionCounts } from '@/model/workshop-data';

import { clearCollections } from './backup/import-backup';
import { countCollections } from './backup/serialize-workshop';
import { type Reader, runCommand, runQuery, type WorkflowContext } from './context';
import { deleteInactiveDatabases } from './open-workshop';
import { readSettings } from './settings';

const REMINDER_CHANGE_COUNT = 100;

export interface StoredDataSummary {
  counts: CollectionCounts;
  byteCount: number;
  lastExportAt: string | null;
  changeCountSinceExport: number;
}

async function countChangesSinceExport(reader: Reader, limit: number): Promise<number> {
  const { lastExportAt } = await readSettings(reader);
  return reader.queries.countAuditEventsAfter(lastExportAt ?? '', limit);
}

export function loadStoredDataSummary(context: WorkflowContext): Promise<StoredDataSummary> {
  return runQuery(context, async (reader) => {
    const counts = await countCollections(reader);
    return {
      counts,
      byteCount: await reader.queries.getStoredByteCount(),
      lastExportAt: (await readSettings(reader)).lastExportAt,
      changeCountSinceExport: await countChangesSinceExport(reader, counts.audit),
    };
  });
}

export function isBackupDue(context: WorkflowContext): Promise<boolean> {
  return runQuery(
    context,
    async (reader) => (await countChangesSinceExport(reader, REMINDER_CHANGE_COUNT)) >= REMINDER_CHANGE_COUNT,
  );
}

/** Removes every record and every copy of one: restore points, screenshots, cached exports and damaged databases. */
export async function eraseEverything(context: WorkflowContext): Promise<void> {
  const { repository, device } = context;
  await runCommand(context, async (transaction) => {
    await clearCollections(transaction);
    await transaction.outbox.delete({});
    await transaction.settings.delete({});
  });
  for (const directory of ['restore-points', 'screenshots'] as const) {
    for (const { name } of await device.files.listFiles(directory)) await device.files.deleteFile(directory, name);
  }
  await device.files.clearCache();
  await repository.compact();
  await deleteInactiveDatabases(device);
}
