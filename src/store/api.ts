import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

import type { TableName } from '@/db/repository';
import { describeError } from '@/lib/text/describe-error';
import type { AuditEvent } from '@/model/audit';
import { COLLECTION_NAMES } from '@/model/workshop-data';
import { listRestorePoints } from '@/workflows/backup/restore-points';
import type { WorkflowContext } from '@/workflows/context';
import { listUnsentFeedback } from '@/workflows/feedback';
import { HISTORY_PAGE_SIZE, type HistoryFilter, listHistoryPage, listRecordHistory } from '@/workflows/history';
import { listMaterials, loadMaterialDetail } from '@/workflows/materials';
import { loadCandidates, loadLayoutViews, loadPlanDetail } from '@/workflows/plans/load-plans';
import { listProjects } from '@/workflows/projects/list-projects';
import { loadPartDetail, loadProjectDetail } from '@/workflows/projects/load-project';
import { loadSession } from '@/workflows/sessions/session-records';
import { loadSessionResult } from '@/workflows/sessions/session-result';
import { loadSettings } from '@/workflows/settings';
import { listInventory } from '@/workflows/stock/list-inventory';
import { loadStockDetail } from '@/workflows/stock/load-stock-detail';
import { isBackupDue, loadStoredDataSummary } from '@/workflows/stored-data';
import { findPiecesForSize, listOffcutSuggestions } from '@/workflows/suggestions';

interface QueryError {
  message: string;
}

interface QueryOptions<Argument, Result> {
  queryFn: (argument: Argument, api: { extra: unknown }) => Promise<{ data: Result } | { error: QueryError }>;
  providesTags: TableName[];
}

/** Wraps a read workflow. Its result is cached until a transaction writes to one of `tables`. */
function defineQuery<Result, Argument = void>(
  load: (context: WorkflowContext, argument: Argument) => Promise<Result>,
  tables: TableName[],
): QueryOptions<NoInfer<Argument>, Result> {
  return {
    providesTags: tables,
    queryFn: (argument, { extra }) =>
      load(extra as WorkflowContext, argument).then(
        // Immer would otherwise walk and freeze every row of a large result.
        (data) => ({ data: Object.freeze(data) }),
        (error: unknown) => ({ error: { message: describeError(error) } }),
      ),
  };
}

const JOB_TABLES: TableName[] = ['projects', 'parts', 'materials', 'stock'];

export const api = createApi({
  baseQuery: fakeBaseQuery<QueryError>(),
  tagTypes: [...COLLECTION_NAMES, 'settings', 'outbox'],
  endpoints: (build) => ({
    settings: build.query(defineQuery(loadSettings, ['settings'])),
    materials: build.query(defineQuery(listMaterials, ['materials'])),
    materialDetail: build.query(defineQuery(loadMaterialDetail, JOB_TABLES)),
    projects: build.query(defineQuery(listProjects, ['projects', 'parts', 'materials'])),
    projectDetail: build.query(defineQuery(loadProjectDetail, [...JOB_TABLES, 'plans'])),
    partDetail: build.query(defineQuery(loadPartDetail, JOB_TABLES)),
    offcutSuggestions: build.query(defineQuery(listOffcutSuggestions, JOB_TABLES)),
    piecesForSize: build.query(defineQuery(findPiecesForSize, JOB_TABLES)),
    inventory: build.query(defineQuery(listInventory, ['stock', 'materials', 'projects'])),
    stockDetail: build.query(defineQuery(loadStockDetail, JOB_TABLES)),
    candidates: build.query(defineQuery(loadCandidates, [...JOB_TABLES, 'plans'])),
    planDetail: build.query(defineQuery(loadPlanDetail, [...JOB_TABLES, 'plans'])),
    layoutViews: build.query(defineQuery(loadLayoutViews, ['plans'])),
    session: build.query(defineQuery(loadSession, ['sessions'])),
    sessionResult: build.query(defineQuery(loadSessionResult, ['sessions', 'stock', 'projects'])),
    recordHistory: build.query(defineQuery(listRecordHistory, ['audit'])),
    storedData: build.query(defineQuery(loadStoredDataSummary, ['audit', 'settings'])),
    // The reminder can wait for the next change to a project or to stock; a count after every cut step is wasted.
    isBackupDue: build.query(defineQuery(isBackupDue, ['projects', 'stock', 'settings'])),
    restorePoints: build.query(defineQuery(listRestorePoints, ['audit'])),
    unsentFeedback: build.query(defineQuery(listUnsentFeedback, ['outbox'])),
    history: build.infiniteQuery<AuditEvent[], HistoryFilter, number>({
      ...defineQuery(
        (context, { queryArg, pageParam }: { queryArg: HistoryFilter; pageParam: number }) =>
          listHistoryPage(context, { ...queryArg, pageIndex: pageParam }),
        ['audit'],
      ),
      infiniteQueryOptions: {
        initialPageParam: 0,
        refetchCachedPages: false,
        getNextPageParam: (lastPage, pages) => (lastPage.length === HISTORY_PAGE_SIZE ? pages.length : undefined),
      },
    }),
  }),
});

export const {
  useCandidatesQuery,
  useHistoryInfiniteQuery,
  useInventoryQuery,
  useIsBackupDueQuery,
  useLayoutViewsQuery,
  useMaterialDetailQuery,
  useMaterialsQuery,
  useOffcutSuggestionsQuery,
  usePartDetailQuery,
  usePiecesForSizeQuery,
  usePlanDetailQuery,
  useProjectDetailQuery,
  useProjectsQuery,
  useRecordHistoryQuery,
  useRestorePointsQuery,
  useSessionQuery,
  useSessionResultQuery,
  useSettingsQuery,
  useStockDetailQuery,
  useStoredDataQuery,
  useUnsentFeedbackQuery,
} = api;
