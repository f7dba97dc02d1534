import { copyFileSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { MIGRATIONS } from '@/db/migrations';
import { openRepository } from '@/db/open-repository';
import { TABLE_DEFINITIONS } from '@/db/table-definitions';
import { listRestorePoints } from '@/workflows/backup/restore-points';
import { listMaterials } from '@/workflows/materials';
import { createMigrationRestorePoint, openWorkshop, recoverWorkshop } from '@/workflows/open-workshop';
import { eraseEverything } from '@/workflows/stored-data';

import { createMaterial } from '../../dev/workshop-builder';
import { serializeData } from '../model-based/invariants';
import { openSqliteConnection } from '../support/sqlite-connection';
import { createTestDevice, type TestDevice } from '../support/test-device';
import { parseValidBackup, readAllData } from '../support/test-workshop';

const RELEASED_FIXTURES = 'test/fixtures/released';
const GARBAGE = 'not a database, '.repeat(100);

let directory: string;
let databasePath: string;
let device: TestDevice;

beforeEach(async () => {
  directory = mkdtempSync(join(tmpdir(), 'sawrack-db-'));
  databasePath = join(directory, 'sawrack-1.db');
  device = createTestDevice({
    databases: {
      openDatabase: async (name) => openSqliteConnection(join(directory, name)),
      deleteDatabase: async (name) => rmSync(join(directory, name)),
    },
  });
  const workshop = await openWorkshop(device);
  await createMaterial(workshop, { name: 'Marker material' });
  await createMigrationRestorePoint(workshop);
  await workshop.repository.close();
});
afterEach(() => rmSync(directory, { recursive: true }));

test('records are there after a restart', async () => {
  expect(await listMaterials(await openWorkshop(device))).toMatchObject([{ name: 'Marker material' }]);
});

test.each(readdirSync(RELEASED_FIXTURES))('the database and the backup of release %s open whole', async (version) => {
  copyFileSync(join(RELEASED_FIXTURES, version, 'sawrack.db'), databasePath);
  const backup = await parseValidBackup(readFileSync(join(RELEASED_FIXTURES, version, 'backup.json'), 'utf8'));
  expect(backup.counts.remainders).toBeGreaterThan(0);
  expect(serializeData(await readAllData(await openWorkshop(device)))).toBe(serializeData(backup.data));
});

test('a damaged database is refused and left as it is', async () => {
  writeFileSync(databasePath, GARBAGE);
  await expect(openWorkshop(device)).rejects.toThrow('not a database');
  expect(readFileSync(databasePath, 'utf8')).toBe(GARBAGE);
});

test('a database that has vanished is not recreated silently', async () => {
  rmSync(databasePath);
  await expect(openWorkshop(device)).rejects.toThrow('missing or empty');
});

test('a database from a newer version is refused', async () => {
  await openSqliteConnection(databasePath).execAsync('PRAGMA user_version = 99');
  await expect(openWorkshop(device)).rejects.toThrow('newer version');
});

test('damage that only a later query reaches is reported', async () => {
  const pageSize = 4096;
  const bytes = readFileSync(databasePath);
  const pageStart = pageSize * Math.floor(bytes.indexOf('Marker material') / pageSize);
  writeFileSync(databasePath, bytes.fill(0xff, pageStart, pageStart + pageSize));
  const onCorruption = jest.fn();
  await expect(listMaterials(await openWorkshop(device, onCorruption))).rejects.toThrow('malformed');
  expect(onCorruption).toHaveBeenCalledTimes(1);
});

test('recovery continues from a restore point and keeps the damaged file', async () => {
  writeFileSync(databasePath, GARBAGE);
  const [restorePoint] = await listRestorePoints({ device });
  await recoverWorkshop(device, restorePoint);
  expect(await listMaterials(await openWorkshop(device))).toMatchObject([{ name: 'Marker material' }]);
  expect(readFileSync(databasePath, 'utf8')).toBe(GARBAGE);
});

test('a migration first saves the old records as a restore point', async () => {
  const migrations = [...MIGRATIONS, { sql: "UPDATE materials SET name = 'Migrated'", tables: TABLE_DEFINITIONS }];
  await openRepository(openSqliteConnection(databasePath), {
    mustExist: true,
    migrations,
    onBeforeMigration: (repository) => createMigrationRestorePoint({ repository, device }),
  });
  const [restorePoint] = await listRestorePoints({ device });
  const { data } = await parseValidBackup(await device.files.readText(restorePoint.uri));
  expect([restorePoint.sequence, data.materials[0].name]).toEqual([2, 'Marker material']);
});

test('erasing leaves no trace of a record in any file', async () => {
  const [restorePoint] = await listRestorePoints({ device });
  await recoverWorkshop(device, restorePoint);
  device.storedFiles.set('cache/export.csv', Buffer.from('Marker material'));
  await eraseEverything(await openWorkshop(device));
  const files = [
    ...readdirSync(directory).map((name) => readFileSync(join(directory, name))),
    ...device.storedFiles.values(),
  ];
  expect(files.filter((contents) => contents.includes('Marker material'))).toHaveLength(0);
});
