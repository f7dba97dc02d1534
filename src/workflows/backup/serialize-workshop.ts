import type { TableSet } from '@/db/repository';
import { assembleBackupFile, CanonicalDataWriter } from '@/lib/backup/backup-format';
import { sumBy } from '@/model/collections';
import { COLLECTION_NAMES, type CollectionCounts } from '@/model/workshop-data';

import type { Reader } from '../context';
import { createProgressCounter, type ProgressListener } from './progress';

export async function countCollections(tables: TableSet): Promise<CollectionCounts> {
  const entries = await Promise.all(COLLECTION_NAMES.map(async (name) => [name, await tables[name].count()]));
  return Object.fromEntries(entries) as CollectionCounts;
}

/** The text of a backup file of everything in `reader`. */
export async function serializeWorkshop(reader: Reader, onProgress: ProgressListener): Promise<string> {
  const { device } = reader;
  const counts = await countCollections(reader);
  const addProgress = createProgressCounter(
    sumBy(COLLECTION_NAMES, (name) => counts[name]),
    onProgress,
  );
  const writer = new CanonicalDataWriter();
  for (const name of COLLECTION_NAMES) {
    await reader[name].scan((rows) => {
      writer.appendRows(name, rows);
      addProgress(rows.length);
    });
  }
  const origin = { createdAt: device.getTimestamp(), appVersion: device.getDiagnostics().appVersion };
  return assembleBackupFile(writer, origin, device.computeSha256);
}
