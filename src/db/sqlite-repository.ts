import type { SqlConnection } from '@/device/device';

import type { ChangeListener, Repository, TableName, TableRows, Tables } from './repository';
import { runTransaction } from './sql';
import { createSqliteQueries } from './sqlite-queries';
import { SqliteTable, type SqliteTableSet } from './sqlite-table';
import type { TableDefinitions } from './table-definition';
import { createTaskQueue } from './task-queue';

/**
 * All access goes through one queue on one connection. expo-sqlite's own transactions either include unrelated
 * statements or open a second connection without our pragmas.
 */
export function createSqliteRepository(connection: SqlConnection, definitions: TableDefinitions): Repository {
  const enqueue = createTaskQueue();
  const listeners: ChangeListener[] = [];
  const changedTables = new Set<TableName>();

  function createTable<Name extends TableName>(name: Name): SqliteTable<TableRows[Name]> {
    return new SqliteTable(connection, name, definitions[name], () => changedTables.add(name));
  }

  const tableNames = Object.keys(definitions) as TableName[];
  const tableSet = Object.fromEntries<unknown>(tableNames.map((name) => [name, createTable(name)])) as SqliteTableSet;
  const tables: Tables = { ...tableSet, queries: createSqliteQueries(connection, tableSet) };

  return {
    read: (work) => enqueue(() => work(tables)),
    write: (work) =>
      enqueue(async () => {
        changedTables.clear();
        const result = await runTransaction(connection, () => work(tables));
        if (changedTables.size > 0) listeners.forEach((listener) => listener([...changedTables]));
        return result;
      }),
    subscribe(listener) {
      listeners.push(listener);
    },
    compact: () => enqueue(() => connection.execAsync('VACUUM')),
    close: () => enqueue(() => connection.closeAsync()),
  };
}
