import type { SqlConnection, SqlValue } from '@/device/device';
import { foldText } from '@/model/fold-text';

import type { Filter, Table, TableName, TableRows } from './repository';
import { selectJson, selectValue } from './sql';
import type { ColumnType, TableDefinition } from './table-definition';

const BATCH_ROW_COUNT = 500;

export type SqliteTableSet = { [Name in TableName]: SqliteTable<TableRows[Name]> };

interface Condition {
  sql: string;
  parameters: SqlValue[];
}

function buildReadExpression(column: string, type: ColumnType): string {
  if (type === 'boolean') return `json(iif("${column}", 'true', 'false'))`;
  return type === 'json' ? `json("${column}")` : `"${column}"`;
}

/**
 * Rows cross the native boundary as one JSON text per statement. Binding and reading them value by value costs a
 * native conversion for each, which is too slow for a plan of thousands of steps.
 */
export class SqliteTable<Row extends { id: string }> implements Table<Row> {
  constructor(
    private readonly connection: SqlConnection,
    private readonly name: TableName,
    private readonly definition: TableDefinition<Row>,
    private readonly onWrite: () => void,
  ) {}

  async find(id: string): Promise<Row | null> {
    const [row] = await this.selectRows('WHERE id = ?', [id]);
    return row ?? null;
  }

  async list(filter: Filter<Row> = {}): Promise<Row[]> {
    if (Object.values(filter).some((expected) => Array.isArray(expected) && expected.length === 0)) return [];
    const { sql, parameters } = this.buildCondition(filter);
    const { sortField } = this.definition;
    // The unary plus stops SQLite from scanning the table in sort order instead of using the filter's index.
    const order = sortField ? `+"${sortField}", rowid` : '+rowid';
    return this.selectRows(`WHERE ${sql} ORDER BY ${order}`, parameters);
  }

  listIds(filter: Filter<Row> = {}): Promise<string[]> {
    return this.listDistinct('id', filter);
  }

  listDistinct<Field extends keyof Row & string>(field: Field, filter: Filter<Row> = {}): Promise<Row[Field][]> {
    const { sql, parameters } = this.buildCondition(filter);
    const value = buildReadExpression(field, this.definition.columns[field]);
    const source = `SELECT DISTINCT ${this.quoteColumn(field)} FROM ${this.name} WHERE ${sql}`;
    return selectJson(this.connection, `SELECT json_group_array(${value}) AS value FROM (${source})`, parameters);
  }

  count(filter: Filter<Row> = {}): Promise<number> {
    const { sql, parameters } = this.buildCondition(filter);
    return selectValue(this.connection, `SELECT count(*) AS value FROM ${this.name} WHERE ${sql}`, parameters);
  }

  async scan(onBatch: (rows: Row[]) => void): Promise<void> {
    const batchClause = `WHERE rowid > ? ORDER BY rowid LIMIT ${BATCH_ROW_COUNT}`;
    let lastRowId = 0;
    for (;;) {
      const rows = await this.selectRows(batchClause, [lastRowId]);
      if (rows.length === 0) return;
      onBatch(rows);
      const lastId = rows[rows.length - 1].id;
      lastRowId = await selectValue(this.connection, `SELECT rowid AS value FROM ${this.name} WHERE id = ?`, [lastId]);
    }
  }

  async save(rows: readonly Row[]): Promise<void> {
    const { getSearchText } = this.definition;
    const sql = this.buildUpsert();
    for (let start = 0; start < rows.length; start += BATCH_ROW_COUNT) {
      const batch = rows.slice(start, start + BATCH_ROW_COUNT);
      const values = getSearchText ? batch.map((row) => ({ ...row, searchText: foldText(getSearchText(row)) })) : batch;
      await this.connection.runAsync(sql, [JSON.stringify(values)]);
      this.onWrite();
    }
  }

  async delete(filter: Filter<Row>): Promise<void> {
    const { sql, parameters } = this.buildCondition(filter);
    await this.connection.runAsync(`DELETE FROM ${this.name} WHERE ${sql}`, parameters);
    this.onWrite();
  }

  /** `clause` is what follows the table name: WHERE, ORDER BY and LIMIT. */
  selectRows(clause: string, parameters: SqlValue[]): Promise<Row[]> {
    const fields = Object.entries<ColumnType>(this.definition.columns)
      .map(([column, type]) => `'${column}', ${buildReadExpression(column, type)}`)
      .join(', ');
    const sql = `SELECT json_group_array(json_object(${fields})) AS value FROM (SELECT * FROM ${this.name} ${clause})`;
    return selectJson(this.connection, sql, parameters);
  }

  buildCondition(filter: Filter<Row>): Condition {
    const entries: [string, unknown][] = Object.entries(filter);
    const tests = entries.map(([field, expected]) => {
      const comparison = Array.isArray(expected) ? 'IN (SELECT value FROM json_each(?))' : 'IS ?';
      return `${this.quoteColumn(field)} ${comparison}`;
    });
    const parameters = entries.map(([, expected]) => {
      if (Array.isArray(expected)) return JSON.stringify(expected);
      return typeof expected === 'boolean' ? Number(expected) : (expected as SqlValue);
    });
    return { sql: tests.join(' AND ') || 'true', parameters };
  }

  private quoteColumn(field: string): string {
    if (!(field in this.definition.columns)) throw new Error(`Table ${this.name} has no column "${field}"`);
    return `"${field}"`;
  }

  private buildUpsert(): string {
    const { columns, getSearchText, isImmutable } = this.definition;
    const names = [...Object.keys(columns), ...(getSearchText ? ['searchText'] : [])];
    const assignments = names.filter((name) => name !== 'id').map((name) => `"${name}" = excluded."${name}"`);
    // "WHERE true" resolves a parsing ambiguity between a join's ON and ON CONFLICT.
    return `
      INSERT INTO ${this.name} (${names.map((name) => `"${name}"`).join(', ')})
      SELECT ${names.map((name) => `value ->> '$.${name}'`).join(', ')} FROM json_each(?) WHERE true
      ON CONFLICT (id) DO ${isImmutable ? 'NOTHING' : `UPDATE SET ${assignments.join(', ')}`}`;
  }
}
