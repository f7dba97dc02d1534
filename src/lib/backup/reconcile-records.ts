import { compareStrings } from '@/model/collections';
import { requireValue } from '@/model/errors';
import type { Plan } from '@/model/plan';
import type { Project } from '@/model/project';
import { isSessionOpen, type Session } from '@/model/session';
import { consumePiece, hasSameShape, setReservation } from '@/model/stock';
import { updateRecord } from '@/model/timestamps';

import type { MergedRecords, MutableData } from './merge-records';

export interface MergeContext {
  local: MutableData;
  incoming: MutableData;
  planById: Map<string | null, Plan>;
  /** The stock on which an open session has finished a step. */
  listCutStockIds: (session: Session) => string[];
  now: string;
}

/** Grants each piece to at most one project. */
class Reservations {
  readonly projectIdByPieceId = new Map<string, string>();

  constructor(private readonly stock: MergedRecords['stock']) {}

  /** Reserves all of the plan's stock, or none where any of it is gone, resized or taken. */
  tryReserve(plan: Plan | undefined): boolean {
    const isReservable = plan?.snapshot.stock.every((planned) => {
      const piece = this.stock.get(planned.id);
      const isInRack = piece && piece.status !== 'consumed' && !piece.discardedAt;
      return isInRack && hasSameShape(piece, planned) && !this.projectIdByPieceId.has(planned.id);
    });
    if (!plan || !isReservable) return false;
    for (const { id } of plan.snapshot.stock) this.projectIdByPieceId.set(id, plan.projectId);
    return true;
  }
}

/** Records that `endedSession` cut the pieces `pieceIds`, which are therefore no longer whole. */
function consumeCutStock(records: MergedRecords, endedSession: Session, pieceIds: string[], now: string): void {
  for (const id of pieceIds)
    records.stock.set(id, consumePiece(requireValue(records.stock.get(id), `stock ${id}`), now));
  const consumedStockIds = [...new Set([...endedSession.consumedStockIds, ...pieceIds])];
  records.sessions.set(endedSession.id, updateRecord(endedSession, { consumedStockIds }, now));
}

/** A session stays ended, but cuts that the other device made after that point were still made. */
function applyLateCuts(records: MergedRecords, { local, incoming, listCutStockIds, now }: MergeContext): void {
  for (const openSession of [...local.sessions, ...incoming.sessions].filter(isSessionOpen)) {
    const { currentStep } = openSession;
    const merged = records.sessions.get(openSession.id);
    if (!merged || isSessionOpen(merged) || merged.currentStep >= currentStep) continue;
    consumeCutStock(records, { ...merged, currentStep }, listCutStockIds(openSession), now);
  }
}

/** Returns, by project, the session that decides its status. Sessions that are further along reserve first. */
function settleSessions(
  records: MergedRecords,
  reservations: Reservations,
  context: MergeContext,
): Map<string, Session> {
  const sessions = [...records.sessions.values()].sort(
    (first, second) => second.currentStep - first.currentStep || compareStrings(first.id, second.id),
  );
  const decidingSessions = new Map<string, Session>();
  for (const session of sessions.filter(isSessionOpen)) {
    if (!decidingSessions.has(session.projectId) && reservations.tryReserve(context.planById.get(session.planId))) {
      decidingSessions.set(session.projectId, session);
    } else {
      // Its stock is gone, or another session is further along with it.
      const pieceIds = context.listCutStockIds(session).filter((id) => !reservations.projectIdByPieceId.has(id));
      consumeCutStock(records, { ...session, status: 'abandoned', endedAt: context.now }, pieceIds, context.now);
    }
  }
  for (const session of sessions.filter(({ status }) => status === 'completed')) {
    if (!decidingSessions.has(session.projectId)) decidingSessions.set(session.projectId, session);
  }
  return decidingSessions;
}

const PROJECT_STATUS_BY_SESSION = {
  active: 'cutting',
  paused: 'paused',
  completed: 'completed',
  abandoned: 'draft',
} as const;

function settleProjects(records: MergedRecords, reservations: Reservations, context: MergeContext): void {
  const { local, planById, now } = context;
  const decidingSessions = settleSessions(records, reservations, context);

  function getSettledState(project: Project): Pick<Project, 'status' | 'chosenPlanId' | 'materialId'> {
    const { status, chosenPlanId, materialId } = project;
    const session = decidingSessions.get(project.id);
    if (session) {
      const plan = requireValue(planById.get(session.planId), `plan ${session.planId}`);
      return {
        status: PROJECT_STATUS_BY_SESSION[session.status],
        chosenPlanId: plan.id,
        materialId: plan.snapshot.material.id,
      };
    }
    if (status === 'planned' && reservations.tryReserve(planById.get(chosenPlanId)))
      return { status, chosenPlanId, materialId };
    return { status: 'draft', chosenPlanId: null, materialId };
  }

  // A plan that already holds its stock on this device keeps it.
  const localPlanIds = new Set(local.projects.map(({ chosenPlanId }) => chosenPlanId));
  const getPriority = (project: Project): number => (localPlanIds.has(project.chosenPlanId) ? 0 : 1);
  for (const project of [...records.projects.values()].sort(
    (first, second) => getPriority(first) - getPriority(second),
  )) {
    const state = getSettledState(project);
    if (state.status === project.status && state.chosenPlanId === project.chosenPlanId) continue;
    records.projects.set(project.id, updateRecord(project, state, now));
  }
}

function restoreMaterialsInUse({ materials, stock, projects }: MergedRecords, now: string): void {
  const users = [...projects.values(), ...[...stock.values()].filter((piece) => !piece.discardedAt)];
  for (const materialId of new Set(users.map((user) => user.materialId))) {
    const material = materials.get(materialId);
    if (material?.deletedAt) materials.set(materialId, updateRecord(material, { deletedAt: null }, now));
  }
}

/** Makes merged records consistent again, in place: sessions, project statuses, reservations and materials. */
export function reconcileRecords(records: MergedRecords, context: MergeContext): void {
  const reservations = new Reservations(records.stock);
  applyLateCuts(records, context);
  settleProjects(records, reservations, context);
  for (const piece of records.stock.values()) {
    const projectId = reservations.projectIdByPieceId.get(piece.id) ?? null;
    if (piece.reservedForProjectId !== projectId) records.stock.set(piece.id, setReservation(piece, projectId));
  }
  restoreMaterialsInUse(records, context.now);
}
