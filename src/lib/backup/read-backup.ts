import { z } from 'zod';

import { sumBy } from '@/model/collections';
import { COLLECTION_NAMES, COLLECTION_SCHEMAS, type CollectionName, type WorkshopData } from '@/model/workshop-data';
import { runInSlices, type SliceObserver } from '@/planner/run-in-slices';
import type { SlicedTask } from '@/planner/types';

import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  type BackupSummary,
  backupSummarySchema,
  CanonicalDataWriter,
  type ComputeSha256,
} from './backup-format';
import { toCanonicalJson } from './canonical-json';
import { listIntegrityRules } from './integrity-rules';

export interface Backup extends BackupSummary {
  data: WorkshopData;
}

export type BackupReading =
  | { status: 'valid'; backup: Backup }
  /** `summary` is what the file claims, where that much is readable. */
  | { status: 'damaged'; summary: BackupSummary | null }
  | { status: 'not_a_backup' | 'newer_version' | 'too_large' };

const ROWS_PER_STEP = 25;
const BYTE_ORDER_MARK = '\ufeff';
/** Long enough to hold the first field of a re-indented file. */
const FILE_START_LENGTH = 200;

const fileSchema = z.strictObject({
  ...backupSummarySchema.shape,
  format: z.literal(BACKUP_FORMAT),
  version: z.literal(BACKUP_VERSION),
  sha256: z.string(),
  headerSha256: z.string(),
  data: z.record(z.enum(COLLECTION_NAMES), z.custom<unknown[]>(Array.isArray)),
});

function parseJsonObject(text: string): Record<string, unknown> | null {
  try {
    return z.looseObject({}).parse(JSON.parse(text.startsWith(BYTE_ORDER_MARK) ? text.slice(1) : text));
  } catch {
    return null;
  }
}

/** Returns the canonical JSON of `data`, or null where a row or a relation between rows is invalid. */
function* validateData(data: Record<CollectionName, unknown[]>): SlicedTask<string | null> {
  const writer = new CanonicalDataWriter();
  const totalRowCount = sumBy(COLLECTION_NAMES, (name) => data[name].length);
  let checkedRowCount = 0;
  for (const name of COLLECTION_NAMES) {
    const schema = z.compile<z.ZodType>(COLLECTION_SCHEMAS[name]);
    for (let start = 0; start < data[name].length; start += ROWS_PER_STEP) {
      const rows = data[name].slice(start, start + ROWS_PER_STEP);
      if (!rows.every((row) => schema.validate(row))) return null;
      writer.appendRows(name, rows);
      checkedRowCount += rows.length;
      yield checkedRowCount / totalRowCount;
    }
  }
  for (const rule of listIntegrityRules(data as WorkshopData)) {
    if (!rule.isSatisfied()) return null;
    yield 1;
  }
  return writer.toJson();
}

/** Checks a backup's format, version, checksums, counts and records. White space and key order do not matter. */
export async function readBackup(
  text: string,
  computeSha256: ComputeSha256,
  observer?: SliceObserver,
): Promise<BackupReading> {
  const file = parseJsonObject(text);
  if (!file) {
    const isTruncatedBackup = text.slice(0, FILE_START_LENGTH).includes(BACKUP_FORMAT);
    return isTruncatedBackup ? { status: 'damaged', summary: null } : { status: 'not_a_backup' };
  }

  const { data, headerSha256, ...header } = file;
  // Hashing with our own format and version tells a file in which they were edited from a foreign or a newer one.
  const expectedHeader = { ...header, format: BACKUP_FORMAT, version: BACKUP_VERSION };
  const isHeaderValid = fileSchema.omit({ data: true, headerSha256: true }).safeParse(expectedHeader).success;
  const isHeaderIntact = isHeaderValid && headerSha256 === (await computeSha256(toCanonicalJson(expectedHeader)));
  if (!isHeaderIntact && file.format !== BACKUP_FORMAT) return { status: 'not_a_backup' };
  if (!isHeaderIntact && Number(file.version) > BACKUP_VERSION) return { status: 'newer_version' };

  const damaged = { status: 'damaged', summary: backupSummarySchema.safeParse(file).data ?? null } as const;
  const parsed = fileSchema.safeParse(file).data;
  if (!isHeaderIntact || !parsed) return damaged;
  if (COLLECTION_NAMES.some((name) => parsed.counts[name] !== parsed.data[name].length)) return damaged;

  const dataJson = await runInSlices(validateData(parsed.data), observer);
  if (dataJson === null || parsed.sha256 !== (await computeSha256(dataJson))) return damaged;
  const { createdAt, appVersion, counts } = parsed;
  return { status: 'valid', backup: { createdAt, appVersion, counts, data: parsed.data as WorkshopData } };
}
