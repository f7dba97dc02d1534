import type { TableName, TableRows } from './repository';

/** SQLite has no boolean or JSON type, so those columns are converted on reading. */
export type ColumnType = 'scalar' | 'boolean' | 'json';

export interface TableDefinition<Row> {
  /** Columns are named like the record's fields. SQL is built from these names only, never from input. */
  columns: Record<keyof Row, ColumnType>;
  sortField?: keyof Row & string;
  isImmutable?: boolean;
  /** The text whose folded form fills the table's `searchText` column. */
  getSearchText?: (row: Row) => string;
}

export type TableDefinitions = { [Name in TableName]: TableDefinition<TableRows[Name]> };
