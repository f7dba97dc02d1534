import type { SqlConnection, SqlValue } from '@/device/device';
import { requireValue } from '@/model/errors';

/** Runs a query that returns one row with one column named `value`. */
export async function selectValue<Value extends SqlValue>(
  connection: SqlConnection,
  sql: string,
  parameters: SqlValue[] = [],
): Promise<Value> {
  const row = await connection.getFirstAsync<{ value: Value }>(sql, parameters);
  return requireValue(row, `result row of "${sql}"`).value;
}

export async function selectJson<Value>(
  connection: SqlConnection,
  sql: string,
  parameters: SqlValue[],
): Promise<Value> {
  return JSON.parse(await selectValue<string>(connection, sql, parameters)) as Value;
}

/** The caller must ensure that nothing else uses `connection` meanwhile. */
export async function runTransaction<Result>(connection: SqlConnection, work: () => Promise<Result>): Promise<Result> {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After a full disk SQLite has already rolled back, and the failing ROLLBACK must not hide that cause.
    await connection.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
