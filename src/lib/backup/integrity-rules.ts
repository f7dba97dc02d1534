import { indexById } from '@/model/collections';
import { isSizeOfKind } from '@/model/geometry';
import { hasSameSizeSystem } from '@/model/material';
import { isSessionOpen } from '@/model/session';
import type { StockItem } from '@/model/stock';
import { COLLECTION_NAMES, type WorkshopData } from '@/model/workshop-data';

export interface IntegrityRule {
  name: string;
  isSatisfied: () => boolean;
}

function hasAcyclicLineage(stockById: Map<string | null, StockItem>): boolean {
  const rootedIds = new Set<string>();
  for (const start of stockById.values()) {
    const chainIds = new Set<string>();
    let piece: StockItem | undefined = start;
    while (piece && !rootedIds.has(piece.id)) {
      if (chainIds.has(piece.id)) return false;
      chainIds.add(piece.id);
      piece = stockById.get(piece.parentStockId);
    }
    chainIds.forEach((id) => rootedIds.add(id));
  }
  return true;
}

function indexByNullableId<Row extends { id: string }>(rows: Row[]): Map<string | null, Row> {
  return indexById(rows);
}

/** The rules that span records, which a schema cannot check. They are lazy so that a caller can pause between them. */
export function listIntegrityRules(data: WorkshopData): IntegrityRule[] {
  const materials = indexByNullableId(data.materials);
  const stock = indexByNullableId(data.stock);
  const projects = indexByNullableId(data.projects);
  const plans = indexByNullableId(data.plans);
  const layouts = indexByNullableId(data.layouts);
  const sessions = indexByNullableId(data.sessions);

  const checks: Record<string, () => boolean> = {
    'IDs are unique': () =>
      COLLECTION_NAMES.every((name) => new Set(data[name].map(({ id }) => id)).size === data[name].length),

    'stock matches its material': () =>
      data.stock.every((piece) => {
        const material = materials.get(piece.materialId);
        return material && isSizeOfKind(piece, material.kind) && (!material.deletedAt || piece.discardedAt);
      }),

    'lineage has no cycles': () => hasAcyclicLineage(stock),

    'projects match their material and plan': () =>
      data.projects.every(({ id, kind, materialId, status, chosenPlanId }) => {
        const material = materials.get(materialId);
        const isPlanValid = status === 'draft' ? chosenPlanId === null : plans.get(chosenPlanId)?.projectId === id;
        return material?.kind === kind && !material.deletedAt && isPlanValid;
      }),

    'parts match their project': () =>
      data.parts.every((part) => {
        const project = projects.get(part.projectId);
        return project && isSizeOfKind(part, project.kind);
      }),

    'plans match their material': () =>
      data.plans.every(({ snapshot }) => {
        const material = materials.get(snapshot.material.id);
        return (
          material && hasSameSizeSystem(material, snapshot.material) && snapshot.stock.every(({ id }) => stock.has(id))
        );
      }),

    'layouts match their snapshot': () =>
      data.layouts.every(({ planId, index, stockItemId, placements }) => {
        const snapshot = plans.get(planId)?.snapshot;
        const partIds = new Set(snapshot?.parts.map(({ id }) => id));
        return snapshot?.stock[index]?.id === stockItemId && placements.every(({ partId }) => partIds.has(partId));
      }),

    'steps belong to a layout of their plan': () =>
      data.steps.every(({ layoutId, planId }) => layouts.get(layoutId)?.planId === planId),

    'unplaced parts match their snapshot': () =>
      data.unplaced.every(({ planId, partId }) => plans.get(planId)?.snapshot.parts.some(({ id }) => id === partId)),

    'sessions match their plan': () =>
      data.sessions.every(({ planId, projectId, currentStep, consumedStockIds, endedAt, status }) => {
        const plan = plans.get(planId);
        const isEndRecorded = (endedAt !== null) === (status === 'completed' || status === 'abandoned');
        const isStockConsumed = consumedStockIds.every((id) => stock.get(id)?.status === 'consumed');
        return plan?.projectId === projectId && currentStep <= plan.cutCount + 1 && isEndRecorded && isStockConsumed;
      }),

    'a project is being cut exactly when it has one open session': () => {
      const expected = data.projects
        .filter(({ status }) => status === 'cutting' || status === 'paused')
        .map(({ chosenPlanId, status }) => `${chosenPlanId}:${status === 'paused'}`);
      const actual = data.sessions
        .filter(isSessionOpen)
        .map(({ planId, status }) => `${planId}:${status === 'paused'}`);
      return expected.sort().join() === actual.sort().join();
    },

    'a piece is reserved exactly when one chosen plan uses it': () => {
      const expected = data.projects
        .filter(({ status }) => status !== 'completed')
        .flatMap(
          (project) =>
            plans.get(project.chosenPlanId)?.snapshot.stock.map(({ id }) => `${id}:${project.id}:reserved:null`) ?? [],
        );
      const actual = data.stock
        .filter(({ status, reservedForProjectId }) => status === 'reserved' || reservedForProjectId !== null)
        .map(
          ({ id, reservedForProjectId, status, discardedAt }) =>
            `${id}:${reservedForProjectId}:${status}:${discardedAt}`,
        );
      return expected.sort().join() === actual.sort().join();
    },

    'remainders belong to their session': () =>
      data.remainders.every(({ sessionId, layoutId, kept, newStockItemId }) => {
        const session = sessions.get(sessionId);
        return session && layouts.get(layoutId)?.planId === session.planId && kept === (newStockItemId !== null);
      }),

    'kept remainders and offcuts match one to one, with consumed parents': () => {
      const expected = data.remainders
        .filter(({ kept }) => kept)
        .map(
          ({ newStockItemId, sessionId, layoutId }) =>
            `${newStockItemId}:${sessionId}:${layouts.get(layoutId)?.stockItemId}:consumed`,
        );
      const actual = data.stock
        .filter(({ sourceSessionId, parentStockId }) => sourceSessionId !== null || parentStockId !== null)
        .map(
          ({ id, sourceSessionId, parentStockId }) =>
            `${id}:${sourceSessionId}:${parentStockId}:${stock.get(parentStockId)?.status}`,
        );
      return expected.sort().join() === actual.sort().join();
    },
  };
  return Object.entries(checks).map(([name, isSatisfied]) => ({ name, isSatisfied }));
}
