import { z } from 'zod';

import type { Device } from '@/device/device';
import { countSchema, timestampSchema } from '@/model/fields';
import { COLLECTION_NAMES, type CollectionCounts, type CollectionName } from '@/model/workshop-data';

import { toCanonicalJson } from './canonical-json';

export const BACKUP_FORMAT = 'cutplan-backup';
export const BACKUP_VERSION = 1;
export const BACKUP_MIME_TYPE = 'application/json';

export type ComputeSha256 = Device['computeSha256'];

export const backupSummarySchema = z.object({
  createdAt: timestampSchema,
  appVersion: z.string(),
  counts: z.record(z.enum(COLLECTION_NAMES), countSchema),
});
export type BackupSummary = z.infer<typeof backupSummarySchema>;

/** Builds the canonical JSON of a backup's `data` a batch of rows at a time, so that no single call blocks for long. */
export class CanonicalDataWriter {
  readonly counts = Object.fromEntries(COLLECTION_NAMES.map((name) => [name, 0])) as CollectionCounts;
  private readonly fragments = new Map<CollectionName, string[]>(
    [...COLLECTION_NAMES].sort().map((name) => [name, []]),
  );

  /** `rows` must not be empty. */
  appendRows(name: CollectionName, rows: unknown[]): void {
    this.fragments.get(name)?.push(toCanonicalJson(rows).slice(1, -1));
    this.counts[name] += rows.length;
  }

  toJson(): string {
    const members = [...this.fragments].map(([name, fragments]) => `"${name}":[${fragments.join(',')}]`);
    return `{${members.join(',')}}`;
  }
}

/** `sha256` covers `data`, and `headerSha256` covers every other field. */
export async function assembleBackupFile(
  writer: CanonicalDataWriter,
  { createdAt, appVersion }: Omit<BackupSummary, 'counts'>,
  computeSha256: ComputeSha256,
): Promise<string> {
  const dataJson = writer.toJson();
  const sha256 = await computeSha256(dataJson);
  const header = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt,
    appVersion,
    counts: writer.counts,
    sha256,
  };
  const headerSha256 = await computeSha256(toCanonicalJson(header));
  const headerMembers = JSON.stringify({ ...header, headerSha256 }).slice(1, -1);
  return `{${headerMembers},"data":${dataJson}}`;
}
