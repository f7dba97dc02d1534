import { createHash } from 'node:crypto';

import canonicalize from 'canonicalize';

import { type BackupReading, readBackup } from '@/lib/backup/read-backup';
import { MAX_BACKUP_BYTES } from '@/model/limits';
import { readBackupFile } from '@/workflows/backup/import-backup';

import { createProject, cutProject } from '../../dev/workshop-builder';
import { createTestDevice } from '../support/test-device';
import { createTwoSheetJob, exportBackupText } from '../support/test-workshop';

let sampleText: string;

beforeAll(async () => {
  const { workshop, materialId } = await createTwoSheetJob();
  await cutProject(
    workshop,
    await createProject(workshop, {
      materialId,
      name: 'Étagère 🪚 "x"',
      parts: [
        ['Side', 2000, 1000, 1],
        ['Beam', 9000, 90, 1],
      ],
    }),
  );
  sampleText = await exportBackupText(workshop);
});

async function readStatus(text: string): Promise<BackupReading['status']> {
  return (await readBackup(text, createTestDevice().computeSha256)).status;
}

/** Uses an independent implementation of RFC 8785. */
function hashValue(value: unknown): string {
  return createHash('sha256')
    .update(canonicalize(value) ?? '')
    .digest('hex');
}

function signFile({ data, headerSha256, ...fields }: Record<string, unknown>): string {
  const header = { ...fields, sha256: hashValue(data) };
  return JSON.stringify({ ...header, headerSha256: hashValue(header), data });
}

/** Keeps the type, and for IDs and hashes the pattern, so that the checksum and not only the schema must catch it. */
function alterScalar(value: unknown): unknown {
  if (typeof value === 'number') return value + 1;
  if (typeof value === 'string') return `${value.startsWith('1') ? '2' : '1'}${value.slice(1)}`;
  return value === null ? 1 : !value;
}

/** Every copy of `value` that differs from it in one scalar. */
function listAlterations(value: unknown): unknown[] {
  if (typeof value !== 'object' || value === null) return [alterScalar(value)];
  return Object.entries(value).flatMap(([key, child]) =>
    listAlterations(child).map((altered) => Object.assign(Array.isArray(value) ? [] : {}, value, { [key]: altered })),
  );
}

test('both checksums can be reproduced without the app', () => {
  expect(JSON.parse(signFile(JSON.parse(sampleText)))).toEqual(JSON.parse(sampleText));
});

test('changing any single value blocks the import as damaged', async () => {
  const statuses = [];
  for (const altered of listAlterations(JSON.parse(sampleText)))
    statuses.push(await readStatus(JSON.stringify(altered)));
  expect(statuses.length).toBeGreaterThan(400);
  expect(new Set(statuses)).toEqual(new Set(['damaged']));
});

test('a re-indented backup opens', async () => {
  expect(await readStatus(JSON.stringify(JSON.parse(sampleText), null, 2).replace(/\n/g, '\r\n'))).toBe('valid');
});

test('a backup with a byte-order mark opens', async () => {
  expect(await readStatus(`\ufeff${sampleText}`)).toBe('valid');
});

test('a truncated backup is damaged', async () => {
  expect(await readStatus(sampleText.slice(0, -100))).toBe('damaged');
});

test.each(['', 'Name,Length', '[]', 'null', '{"format":"other"}'])('"%s" is not a backup', async (text) => {
  expect(await readStatus(text)).toBe('not_a_backup');
});

test('a backup from a newer version is recognised as one', async () => {
  expect(await readStatus(signFile({ ...JSON.parse(sampleText), version: 2 }))).toBe('newer_version');
});

test.each([
  ['a fractional size', 'parts', { length: 3.5 }],
  ['an unknown field', 'parts', { 'x"; DROP TABLE parts': 1 }],
  ['a dangling reference', 'parts', { projectId: '00000000-0000-4000-8000-000000000000' }],
  ['a sheet without a width', 'stock', { width: null }],
  ['a reservation without a plan', 'stock', { status: 'reserved' }],
])('a correctly signed file with %s is refused', async (_, collection, changes) => {
  const file = JSON.parse(sampleText);
  Object.assign(file.data[collection][0], changes);
  expect(await readStatus(signFile(file))).toBe('damaged');
});

test('a correctly signed file with a wrong count is refused', async () => {
  const file = JSON.parse(sampleText);
  file.counts.parts++;
  expect(await readStatus(signFile(file))).toBe('damaged');
});

test('a file over the size limit is refused unread', async () => {
  const device = createTestDevice();
  const readText = jest.spyOn(device.files, 'readText');
  expect(await readBackupFile(device, { uri: 'cache/huge', name: 'huge', byteCount: MAX_BACKUP_BYTES + 1 })).toEqual({
    status: 'too_large',
  });
  expect(readText).not.toHaveBeenCalled();
});
