import type { SqlConnection } from '@/device/device';

import type { Queries } from './repository';
import { selectJson, selectValue } from './sql';
import type { SqliteTableSet } from './sqlite-table';

// Searches use instr, not LIKE, so that % and _ are ordinary characters.
export function createSqliteQueries(connection: SqlConnection, { audit, stock }: SqliteTableSet): Queries {
  return {
    searchPartLabels: (searchText) =>
      selectJson(
        connection,
        `SELECT json_group_array(json_object('projectId', projectId, 'label', label)) AS value FROM (
           SELECT projectId, label, min(sortIndex) FROM parts
           WHERE removedAt IS NULL AND instr(searchText, ?) > 0 GROUP BY projectId)`,
        [searchText],
      ),

    listNewestBatchIds(filter, limit) {
      const { sql, parameters } = stock.buildCondition(filter);
      return selectJson(
        connection,
        `SELECT json_group_array(batchId) AS value FROM (
           SELECT batchId FROM stock WHERE ${sql} GROUP BY batchId ORDER BY min(rowid) DESC LIMIT ?)`,
        [...parameters, limit],
      );
    },

    listAuditPage({ searchText, filter, offset, limit }) {
      const { sql, parameters } = audit.buildCondition(filter);
      return audit.selectRows(
        `WHERE ${sql} AND instr(searchText, ?) > 0 ORDER BY at DESC, sequence DESC LIMIT ? OFFSET ?`,
        [...parameters, searchText, limit, offset],
      );
    },

    countAuditEventsAfter: (timestamp, limit) =>
      selectValue(connection, 'SELECT count(*) AS value FROM (SELECT 1 FROM audit WHERE at > ? LIMIT ?)', [
        timestamp,
        limit,
      ]),

    getStoredByteCount: () =>
      selectValue(connection, 'SELECT page_count * page_size AS value FROM pragma_page_count, pragma_page_size'),
  };
}
