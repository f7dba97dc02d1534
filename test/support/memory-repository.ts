import type {
  ChangeListener,
  Filter,
  Queries,
  Repository,
  Table,
  TableName,
  TableRows,
  Tables,
  TableSet,
} from '@/db/repository';
import { TABLE_DEFINITIONS } from '@/db/table-definitions';
import { createTaskQueue } from '@/db/task-queue';
import { getIds, groupBy } from '@/model/collections';
import { foldText } from '@/model/fold-text';

type Storage = { [Name in TableName]: Map<string, TableRows[Name]> };

const TABLE_NAMES = Object.keys(TABLE_DEFINITIONS) as TableName[];

function copyStorage(source?: Storage): Storage {
  return Object.fromEntries(TABLE_NAMES.map((name) => [name, new Map<string, unknown>(source?.[name])])) as Storage;
}

function cloneRow<Row>(row: Row): Row {
  return JSON.parse(JSON.stringify(row)) as Row;
}

function matchesFilter<Row>(row: Row, filter: Filter<Row>): boolean {
  return (Object.keys(filter) as (keyof Row)[]).every((field) =>
    ([filter[field]].flat() as unknown[]).includes(row[field]),
  );
}

function createMemoryQueries(tables: TableSet): Queries {
  return {
    async searchPartLabels(searchText) {
      const parts = (await tables.parts.list({ removedAt: null })).filter(({ label }) =>
        foldText(label).includes(searchText),
      );
      return [...groupBy(parts, (part) => part.projectId)].map(([projectId, [{ label }]]) => ({ projectId, label }));
    },
    listNewestBatchIds: async (filter, limit) =>
      (await tables.stock.listDistinct('batchId', filter)).reverse().slice(0, limit),
    async listAuditPage({ searchText, filter, offset, limit }) {
      const events = (await tables.audit.list(filter)).filter(({ detail }) =>
        foldText(detail.summary).includes(searchText),
      );
      return events.reverse().slice(offset, offset + limit);
    },
    countAuditEventsAfter: async (timestamp, limit) =>
      Math.min(limit, (await tables.audit.list()).filter(({ at }) => at > timestamp).length),
    getStoredByteCount: async () =>
      JSON.stringify(await Promise.all(TABLE_NAMES.map((name) => tables[name].list()))).length,
  };
}

export function createMemoryRepository(): Repository {
  let storage = copyStorage();
  const enqueue = createTaskQueue();
  const listeners: ChangeListener[] = [];
  const changedTables = new Set<TableName>();

  function createTable<Name extends TableName>(name: Name): Table<TableRows[Name]> {
    type Row = TableRows[Name];
    const { sortField, isImmutable } = TABLE_DEFINITIONS[name];
    const selectRows = (filter: Filter<Row> = {}): Row[] =>
      [...storage[name].values()].filter((row) => matchesFilter(row, filter)).map(cloneRow);
    const compareRows = (first: Row, second: Row): number =>
      sortField ? Number(first[sortField] > second[sortField]) - Number(first[sortField] < second[sortField]) : 0;
    return {
      find: async (id) => cloneRow(storage[name].get(id) ?? null),
      list: async (filter) => selectRows(filter).sort(compareRows),
      listIds: async (filter) => getIds(selectRows(filter)),
      listDistinct: async (field, filter) => [...new Set(selectRows(filter).map((row) => row[field]))],
      count: async (filter) => selectRows(filter).length,
      async scan(onBatch) {
        if (storage[name].size > 0) onBatch(selectRows());
      },
      async save(rows) {
        for (const row of rows) {
          if (!isImmutable || !storage[name].has(row.id)) storage[name].set(row.id, cloneRow(row));
          changedTables.add(name);
        }
      },
      async delete(filter) {
        for (const { id } of selectRows(filter)) storage[name].delete(id);
        changedTables.add(name);
      },
    };
  }

  const tableSet = Object.fromEntries<unknown>(TABLE_NAMES.map((name) => [name, createTable(name)])) as TableSet;
  const tables: Tables = { ...tableSet, queries: createMemoryQueries(tableSet) };
  return {
    read: (work) => enqueue(() => work(tables)),
    write: (work) =>
      enqueue(async () => {
        const storageBefore = copyStorage(storage);
        changedTables.clear();
        const result = await work(tables).catch((error: unknown) => {
          storage = storageBefore;
          throw error;
        });
        if (changedTables.size > 0) listeners.forEach((listener) => listener([...changedTables]));
        return result;
      }),
    subscribe: (listener) => void listeners.push(listener),
    compact: async () => undefined,
    close: async () => undefined,
  };
}
