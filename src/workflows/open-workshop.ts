import { openRepository } from '@/db/open-repository';
import type { Repository } from '@/db/repository';
import type { Device, PickedFile } from '@/device/device';
import { BACKUP_REFUSALS } from '@/lib/text/labels';
import { UserFacingError } from '@/model/errors';

import { overwriteWorkshop, readBackupFile } from './backup/import-backup';
import { ignoreProgress } from './backup/progress';
import { createRestorePoint } from './backup/restore-points';
import { runCommand, runQuery, type WorkflowContext } from './context';

// A database that will not open is never deleted or overwritten: recovery continues in the next generation's file.
// Each generation that was set up has an empty marker file, and the highest marker names the database in use.

const CORRUPTION_PATTERN = /disk image is malformed|malformed database|not a database|SQLITE_CORRUPT|SQLITE_NOTADB/i;

function getDatabaseName(generation: number): string {
  return `sawrack-${generation}.db`;
}

/** 0 before the first launch. */
async function findActiveGeneration(device: Device): Promise<number> {
  const markers = await device.files.listFiles('database-markers');
  return Math.max(0, ...markers.map(({ name }) => Number(name)).filter(Number.isInteger));
}

function activateGeneration(device: Device, generation: number): Promise<void> {
  return device.files.writeText('database-markers', String(generation), '');
}

export function createMigrationRestorePoint(context: WorkflowContext): Promise<void> {
  return runQuery(context, (reader) => createRestorePoint(reader, 'migration', ignoreProgress));
}

async function openGeneration(device: Device, generation: number, mustExist: boolean): Promise<Repository> {
  return openRepository(await device.databases.openDatabase(getDatabaseName(generation)), {
    mustExist,
    onBeforeMigration: (repository) => createMigrationRestorePoint({ repository, device }),
  });
}

function watchForCorruption(repository: Repository, onCorruption: (error: unknown) => void): Repository {
  async function reportAndRethrow(error: unknown): Promise<never> {
    if (!(error instanceof UserFacingError) && CORRUPTION_PATTERN.test(String(error))) {
      // Statements that were already queued fail too, and each finds the connection closed by the first.
      await repository.close().catch(() => undefined);
      onCorruption(error);
    }
    throw error;
  }
  return {
    ...repository,
    read: (work) => repository.read(work).catch(reportAndRethrow),
    write: (work) => repository.write(work).catch(reportAndRethrow),
  };
}

/** `onCorruption` reports damage that shows only when a later statement reaches it. */
export async function openWorkshop(
  device: Device,
  onCorruption: (error: unknown) => void = () => undefined,
): Promise<WorkflowContext> {
  const activeGeneration = await findActiveGeneration(device);
  const repository = await openGeneration(device, Math.max(1, activeGeneration), activeGeneration > 0);
  if (activeGeneration === 0) await activateGeneration(device, 1);
  return { repository: watchForCorruption(repository, onCorruption), device };
}

/** Sets up a new database, from a backup or empty, for the next `openWorkshop`. The old file stays as it is. */
export async function recoverWorkshop(device: Device, backupFile: PickedFile | null): Promise<void> {
  const reading = backupFile && (await readBackupFile(device, backupFile));
  if (reading && reading.status !== 'valid') throw new UserFacingError(BACKUP_REFUSALS[reading.status].title);

  const generation = Math.max(1, await findActiveGeneration(device)) + 1;
  const repository = await openGeneration(device, generation, false);
  try {
    if (reading)
      await runCommand({ repository, device }, (transaction) =>
        overwriteWorkshop(transaction, reading.backup, ignoreProgress),
      );
  } finally {
    await repository.close();
  }
  await activateGeneration(device, generation);
}

export async function deleteInactiveDatabases(device: Device): Promise<void> {
  const activeGeneration = await findActiveGeneration(device);
  for (const { name } of await device.files.listFiles('database-markers')) {
    if (Number(name) === activeGeneration) continue;
    await device.databases.deleteDatabase(getDatabaseName(Number(name)));
    await device.files.deleteFile('database-markers', name);
  }
}
