import type { SqlConnection } from '@/device/device';
import { UserFacingError } from '@/model/errors';

import { type Migration, MIGRATIONS } from './migrations';
import type { Repository } from './repository';
import { runTransaction, selectValue } from './sql';
import { createSqliteRepository } from './sqlite-repository';

const CACHE_KIBIBYTES = 32_000;

export interface OpenOptions {
  /** True where this database was set up before, so that an empty one means lost data. */
  mustExist: boolean;
  /** Receives the database in its old schema. A rejection cancels the migration. */
  onBeforeMigration: (repository: Repository) => Promise<void>;
  migrations?: Migration[];
}

async function migrateSchema(connection: SqlConnection, options: Required<OpenOptions>): Promise<void> {
  const { mustExist, onBeforeMigration, migrations } = options;
  const version = await selectValue<number>(connection, 'SELECT user_version AS value FROM pragma_user_version');
  if (version === migrations.length) return;
  if (version > migrations.length) {
    throw new UserFacingError('Your records were saved by a newer version of Sawrack. Update the app to open them.');
  }
  if (version === 0 && mustExist) throw new UserFacingError('The file that holds your records is missing or empty.');

  if (version > 0) await onBeforeMigration(createSqliteRepository(connection, migrations[version - 1].tables));
  await runTransaction(connection, async () => {
    for (const migration of migrations.slice(version)) await connection.execAsync(migration.sql);
    await connection.runAsync('UPDATE settings SET schemaVersion = ?', [migrations.length]);
    await connection.execAsync(`PRAGMA user_version = ${migrations.length}`);
  });
}

/** Takes ownership of `connection`, and closes it on failure. */
export async function openRepository(connection: SqlConnection, options: OpenOptions): Promise<Repository> {
  const migrations = options.migrations ?? MIGRATIONS;
  try {
    await connection.execAsync(
      `PRAGMA foreign_keys = ON; PRAGMA synchronous = FULL; PRAGMA cache_size = -${CACHE_KIBIBYTES};
       PRAGMA temp_store = MEMORY`,
    );
    await migrateSchema(connection, { ...options, migrations });
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
  return createSqliteRepository(connection, migrations[migrations.length - 1].tables);
}
