import type { AuditEvent } from '@/model/audit';
import type { OutboxMessage } from '@/model/feedback';
import type { Part } from '@/model/project';
import type { Settings } from '@/model/settings';
import type { StockItem } from '@/model/stock';
import type { CollectionRows } from '@/model/workshop-data';

export interface TableRows extends CollectionRows {
  settings: Settings;
  outbox: OutboxMessage;
}
export type TableName = keyof TableRows;

/** Matches rows whose every named field equals the value, or one of the values in an array. */
export type Filter<Row> = { [Field in keyof Row]?: Row[Field] | readonly NonNullable<Row[Field]>[] };

export interface Table<Row> {
  find(id: string): Promise<Row | null>;
  /** Ordered by the table's sort field, if it has one, then by insertion. */
  list(filter?: Filter<Row>): Promise<Row[]>;
  listIds(filter?: Filter<Row>): Promise<string[]>;
  listDistinct<Field extends keyof Row & string>(field: Field, filter?: Filter<Row>): Promise<Row[Field][]>;
  count(filter?: Filter<Row>): Promise<number>;
  /** Reads the whole table in insertion order, a batch at a time. */
  scan(onBatch: (rows: Row[]) => void): Promise<void>;
  /** Inserts new rows and updates existing ones. An existing row of an immutable table is left as it is. */
  save(rows: readonly Row[]): Promise<void>;
  delete(filter: Filter<Row>): Promise<void>;
}

export interface AuditPageRequest {
  /** Already folded. Empty matches every event. */
  searchText: string;
  filter: Filter<Pick<AuditEvent, 'entityType' | 'action'>>;
  offset: number;
  limit: number;
}

/** The reads that a filter cannot express. */
export interface Queries {
  /** The first matching part of each project. `searchText` is already folded. */
  searchPartLabels(searchText: string): Promise<Pick<Part, 'projectId' | 'label'>[]>;
  /** The stock batches with a piece that matches `filter`, the most recently added first. */
  listNewestBatchIds(filter: Filter<StockItem>, limit: number): Promise<string[]>;
  /** Newest first. */
  listAuditPage(request: AuditPageRequest): Promise<AuditEvent[]>;
  countAuditEventsAfter(timestamp: string, limit: number): Promise<number>;
  getStoredByteCount(): Promise<number>;
}

export type TableSet = { [Name in TableName]: Table<TableRows[Name]> };
export type Tables = TableSet & { queries: Queries };

export type ChangeListener = (changedTables: TableName[]) => void;

/** Reads and writes run one at a time, so each sees a settled state. They must not be nested. */
export interface Repository {
  read<Result>(work: (tables: Tables) => Promise<Result>): Promise<Result>;
  /** Runs `work` in one transaction, which rolls back if `work` throws. */
  write<Result>(work: (tables: Tables) => Promise<Result>): Promise<Result>;
  /** Calls `listener` after each commit that wrote to a table. */
  subscribe(listener: ChangeListener): void;
  /** Rewrites the storage so that deleted rows leave no trace in it. */
  compact(): Promise<void>;
  close(): Promise<void>;
}
