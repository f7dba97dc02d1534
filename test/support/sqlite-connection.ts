import Database from 'better-sqlite3';

import type { SqlConnection, SqlValue } from '@/device/device';

/** Real SQLite behind the interface that expo-sqlite has on a phone. `source` is a path or a database's bytes. */
export function openSqliteConnection(source: string | Buffer = ':memory:'): SqlConnection {
  const database = new Database(source);
  // A phone starts with foreign keys off, so the app must turn them on itself.
  database.pragma('foreign_keys = OFF');

  const statements = new Map<string, Database.Statement>();

  function prepareStatement(sql: string): Database.Statement {
    const statement = statements.get(sql) ?? database.prepare(sql);
    statements.set(sql, statement);
    return statement;
  }

  /** Under Jest, the driver's own errors can belong to another realm and fail `instanceof Error`. */
  async function executeStatement<Result>(statement: () => Result): Promise<Result> {
    try {
      return statement();
    } catch (error) {
      throw new Error(String(error));
    }
  }

  return {
    execAsync: (sql) => executeStatement(() => void database.exec(sql)),
    runAsync: (sql, parameters) => executeStatement(() => prepareStatement(sql).run(parameters)),
    getFirstAsync: <Row>(sql: string, parameters: SqlValue[]) =>
      executeStatement(() => (prepareStatement(sql).get(parameters) ?? null) as Row | null),
    closeAsync: () => executeStatement(() => void database.close()),
  };
}
