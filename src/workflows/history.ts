import type { AuditEvent } from '@/model/audit';
import { foldText } from '@/model/fold-text';

import { runQuery, type WorkflowContext } from './context';

export const HISTORY_PAGE_SIZE = 40;

export interface HistoryFilter {
  searchText: string;
  scope: 'everything' | 'sessions';
}

export function listHistoryPage(
  context: WorkflowContext,
  { searchText, scope, pageIndex }: HistoryFilter & { pageIndex: number },
): Promise<AuditEvent[]> {
  return runQuery(context, (reader) =>
    reader.queries.listAuditPage({
      searchText: foldText(searchText.trim()),
      filter: scope === 'sessions' ? { entityType: 'session', action: ['create', 'update'] } : {},
      offset: pageIndex * HISTORY_PAGE_SIZE,
      limit: HISTORY_PAGE_SIZE,
    }),
  );
}

/** One record's own events, newest first. */
export function listRecordHistory(context: WorkflowContext, entityId: string): Promise<AuditEvent[]> {
  return runQuery(context, async (reader) => (await reader.audit.list({ entityId })).reverse());
}
