import { flagContestedStock } from '@/lib/backup/flag-contested-stock';
import {
  type MergedRecords,
  mergeRecords,
  type MutableCollectionName,
  type MutableData,
} from '@/lib/backup/merge-records';
import { type MergeContext, reconcileRecords } from '@/lib/backup/reconcile-records';
import { getIds, groupBy, indexById } from '@/model/collections';
import { isSessionOpen } from '@/model/session';
import { COLLECTION_NAMES, type CollectionName, type CollectionRows, type WorkshopData } from '@/model/workshop-data';
import { yieldToEventLoop } from '@/planner/run-in-slices';

import type { Reader } from '../context';

export interface MergeCounts {
  added: number;
  updated: number;
  /** Records on this device that stay as they are. */
  kept: number;
}

export interface MergeEffects {
  counts: Record<CollectionName, MergeCounts>;
  /** Projects that were deleted on this device and that the file brings back. */
  restoredProjectNames: string[];
  /** Projects on this device that lose their chosen plan. */
  unplannedProjectNames: string[];
  flaggedPieceCount: number;
}

export interface MergePlan extends MergeEffects {
  rowsToSave: WorkshopData;
}

async function loadMergeContext(reader: Reader, incoming: WorkshopData): Promise<MergeContext> {
  const local: MutableData = {
    materials: await reader.materials.list(),
    projects: await reader.projects.list(),
    parts: await reader.parts.list(),
    sessions: await reader.sessions.list(),
    stock: await reader.stock.list(),
    remainders: await reader.remainders.list(),
  };
  const planIds = [
    ...local.projects.flatMap((project) => project.chosenPlanId ?? []),
    ...local.sessions.map(({ planId }) => planId),
  ];
  const planById = indexById([...incoming.plans, ...(await reader.plans.list({ id: planIds }))]);

  const openPlanFilter = { planId: local.sessions.filter(isSessionOpen).map(({ planId }) => planId) };
  const layoutById = indexById([...incoming.layouts, ...(await reader.layouts.list(openPlanFilter))]);
  const stepsByPlanId = groupBy(
    [...incoming.steps, ...(await reader.steps.list(openPlanFilter))],
    (step) => step.planId,
  );
  return {
    local,
    incoming,
    planById,
    now: reader.device.getTimestamp(),
    listCutStockIds({ planId, currentStep }) {
      const finishedSteps = stepsByPlanId.get(planId)?.filter((step) => step.order < currentStep) ?? [];
      return [...new Set(finishedSteps.flatMap((step) => layoutById.get(step.layoutId)?.stockItemId ?? []))];
    },
  };
}

/** The fields of mutable records are scalars or arrays; an array changes only along with its length or `updatedAt`. */
function areRowsEqual<Row extends object>(first: Row, second: Row): boolean {
  if (first === second) return true;
  return (Object.keys(first) as (keyof Row)[]).every((field) => {
    const [firstValue, secondValue] = [first[field], second[field]];
    return Array.isArray(firstValue) && Array.isArray(secondValue)
      ? firstValue.length === secondValue.length
      : firstValue === secondValue;
  });
}

function listChangedRows<Name extends MutableCollectionName>(
  name: Name,
  records: MergedRecords,
  local: MutableData,
): CollectionRows[Name][] {
  const localById = indexById<{ id: string }>(local[name]);
  return [...records[name].values()].filter((row) => {
    const localRow = localById.get(row.id);
    return !localRow || !areRowsEqual(localRow, row);
  });
}

/** Works out what merging `incoming` would write. It changes nothing. */
export async function planMerge(reader: Reader, incoming: WorkshopData): Promise<MergePlan> {
  const context = await loadMergeContext(reader, incoming);
  const { local } = context;
  const records = mergeRecords(local, incoming);
  await yieldToEventLoop();
  reconcileRecords(records, context);
  flagContestedStock(records, context);

  const localIds = new Map<CollectionName, Set<string>>();
  for (const name of COLLECTION_NAMES) localIds.set(name, new Set(await reader[name].listIds()));
  function listNewRows<Row extends { id: string }>(name: CollectionName, rows: Row[]): Row[] {
    const ids = localIds.get(name);
    return rows.filter((row) => !ids?.has(row.id));
  }

  const rowsToSave: WorkshopData = {
    materials: listChangedRows('materials', records, local),
    projects: listChangedRows('projects', records, local),
    parts: listChangedRows('parts', records, local),
    sessions: listChangedRows('sessions', records, local),
    stock: listChangedRows('stock', records, local),
    remainders: listChangedRows('remainders', records, local),
    plans: listNewRows('plans', incoming.plans),
    layouts: listNewRows('layouts', incoming.layouts),
    steps: listNewRows('steps', incoming.steps),
    unplaced: listNewRows('unplaced', incoming.unplaced),
    audit: listNewRows('audit', incoming.audit),
  };

  function countEffects(name: CollectionName): MergeCounts {
    const added = listNewRows<{ id: string }>(name, rowsToSave[name]).length;
    const updated = rowsToSave[name].length - added;
    return { added, updated, kept: (localIds.get(name)?.size ?? 0) - updated };
  }

  const addedProjects = listNewRows('projects', rowsToSave.projects);
  const deletedIds = await reader.audit.listDistinct('entityId', { entityId: getIds(addedProjects), action: 'delete' });
  const flaggedIds = new Set(getIds(local.stock.filter((piece) => piece.needsCheck)));
  return {
    rowsToSave,
    counts: Object.fromEntries(COLLECTION_NAMES.map((name) => [name, countEffects(name)])) as MergeEffects['counts'],
    restoredProjectNames: addedProjects.filter(({ id }) => deletedIds.includes(id)).map(({ name }) => name),
    unplannedProjectNames: local.projects
      .filter(({ id, chosenPlanId }) => chosenPlanId && !records.projects.get(id)?.chosenPlanId)
      .map(({ name }) => name),
    flaggedPieceCount: rowsToSave.stock.filter((piece) => piece.needsCheck && !flaggedIds.has(piece.id)).length,
  };
}
