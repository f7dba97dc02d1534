import type { TableDefinitions } from '../table-definition';
import { TABLE_DEFINITIONS } from '../table-definitions';
import { INITIAL_SCHEMA } from './001-initial-schema';

export interface Migration {
  sql: string;
  /** The tables as this migration leaves them. The restore point before the next migration is read through these. */
  tables: TableDefinitions;
}

/** The schema version is the number of migrations applied. Append only. */
export const MIGRATIONS: Migration[] = [{ sql: INITIAL_SCHEMA, tables: TABLE_DEFINITIONS }];
