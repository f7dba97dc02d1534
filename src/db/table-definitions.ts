import type { ColumnType, TableDefinitions } from './table-definition';

function defineScalars<Name extends string>(...names: Name[]): Record<Name, ColumnType> {
  return Object.fromEntries(names.map((name) => [name, 'scalar'])) as Record<Name, ColumnType>;
}

export const TABLE_DEFINITIONS: TableDefinitions = {
  settings: {
    columns: {
      ...defineScalars('id', 'unit', 'schemaVersion', 'lastLocation', 'lastExportAt'),
      safetyAccepted: 'boolean',
    },
  },
  materials: {
    columns: {
      ...defineScalars('id', 'name', 'kind', 'unit', 'thickness', 'kerf', 'edgeTrim', 'keepSize'),
      ...defineScalars('createdAt', 'updatedAt', 'deletedAt'),
      hasGrain: 'boolean',
    },
  },
  stock: {
    columns: {
      ...defineScalars('id', 'materialId', 'batchId', 'length', 'width', 'quantity', 'grain', 'origin', 'code'),
      ...defineScalars('parentStockId', 'sourceSessionId', 'status', 'reservedForProjectId', 'location'),
      ...defineScalars('createdAt', 'updatedAt', 'discardedAt'),
      needsCheck: 'boolean',
    },
  },
  projects: {
    columns: {
      ...defineScalars('id', 'name', 'notes', 'kind', 'materialId', 'status', 'chosenPlanId', 'createdAt', 'updatedAt'),
    },
    sortField: 'updatedAt',
  },
  parts: {
    columns: {
      ...defineScalars('id', 'projectId', 'label', 'length', 'width', 'quantity', 'sortIndex'),
      ...defineScalars('updatedAt', 'removedAt'),
      grainLocked: 'boolean',
    },
    sortField: 'sortIndex',
    getSearchText: (part) => part.label,
  },
  plans: {
    columns: {
      ...defineScalars('id', 'projectId', 'strategy', 'generationId', 'createdAt', 'searchEffort', 'stockFingerprint'),
      ...defineScalars('newStockCount', 'newStockCountWithoutOffcuts', 'offcutCount'),
      ...defineScalars('utilizationPct', 'cutCount', 'wasteArea'),
      isNewStockCountOptimal: 'boolean',
      strategies: 'json',
      snapshot: 'json',
    },
    sortField: 'createdAt',
    isImmutable: true,
  },
  layouts: {
    columns: { ...defineScalars('id', 'planId', 'stockItemId', 'index'), placements: 'json', leftovers: 'json' },
    sortField: 'index',
    isImmutable: true,
  },
  steps: {
    columns: {
      ...defineScalars('id', 'planId', 'layoutId', 'order', 'type', 'axis', 'position', 'description'),
      piece: 'json',
    },
    sortField: 'order',
    isImmutable: true,
  },
  unplaced: { columns: { ...defineScalars('id', 'planId', 'partId', 'instance', 'reason') }, isImmutable: true },
  sessions: {
    columns: {
      ...defineScalars('id', 'projectId', 'projectName', 'planId', 'status', 'currentStep', 'followUpProjectId'),
      ...defineScalars('startedAt', 'endedAt', 'updatedAt'),
      spoiledParts: 'json',
      consumedStockIds: 'json',
    },
    sortField: 'startedAt',
  },
  remainders: {
    columns: {
      ...defineScalars('id', 'sessionId', 'layoutId', 'x', 'y', 'length', 'width', 'newStockItemId'),
      kept: 'boolean',
    },
  },
  audit: {
    columns: { ...defineScalars('id', 'at', 'entityType', 'entityId', 'action'), detail: 'json' },
    sortField: 'at',
    isImmutable: true,
    getSearchText: (event) => event.detail.summary,
  },
  outbox: {
    columns: {
      ...defineScalars('id', 'message', 'email', 'status', 'attempts', 'createdAt', 'updatedAt'),
      includeDiagnostics: 'boolean',
      screenshotUris: 'json',
    },
  },
};
