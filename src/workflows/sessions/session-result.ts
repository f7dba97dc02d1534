import { buildLayoutViews } from '@/lib/plan/layout-view';
import { getRemainderKey, listFinishedParts } from '@/lib/plan/remainders';
import { appendNameSuffix } from '@/lib/text/phrases';
import { groupBy, indexById } from '@/model/collections';
import { requireValue, UserFacingError } from '@/model/errors';
import { getInstanceKey, type Plan } from '@/model/plan';
import { type PartInput, type Project, toPartInput } from '@/model/project';
import { isSessionOpen, type Remainder, type Session } from '@/model/session';
import type { StockItem } from '@/model/stock';

import { type Reader, requireRecord, runCommand, runQuery, type WorkflowContext } from '../context';
import { loadPlanRecords } from '../plans/plan-records';
import { appendParts, insertProject } from '../projects/project-records';
import { updateSession } from './session-records';

export interface KeptRemainder {
  remainder: Remainder;
  offcut: StockItem;
}

export interface SessionResult {
  keptRemainders: KeptRemainder[];
  /** Parts that were spoiled, unplaced or never cut. */
  missingParts: PartInput[];
  followUpProject: Project | null;
}

async function listMissingParts(reader: Reader, session: Session, plan: Plan): Promise<PartInput[]> {
  const spoiledKeys = new Set(session.spoiledParts.map(getInstanceKey));
  const consumedIds = new Set(session.consumedStockIds);
  const keptRemainders = await reader.remainders.list({ sessionId: session.id, kept: true });
  const rackedKeys = new Set(keptRemainders.map((remainder) => getRemainderKey(remainder.layoutId, remainder)));

  const goodParts = buildLayoutViews(await loadPlanRecords(reader, plan))
    .filter((view) => consumedIds.has(view.stock.id))
    .flatMap((view) =>
      listFinishedParts(view, session.currentStep).filter(
        (placed) => !rackedKeys.has(getRemainderKey(view.layout.id, placed.rectangle)),
      ),
    )
    .filter((placed) => !spoiledKeys.has(getInstanceKey(placed)));
  const goodPartsById = groupBy(goodParts, (placed) => placed.partId);
  return plan.snapshot.parts
    .map((part) => ({ ...toPartInput(part), quantity: part.quantity - (goodPartsById.get(part.id)?.length ?? 0) }))
    .filter((part) => part.quantity > 0);
}

async function findFollowUpProject(reader: Reader, session: Session): Promise<Project | null> {
  return session.followUpProjectId ? reader.projects.find(session.followUpProjectId) : null;
}

export function loadSessionResult(context: WorkflowContext, sessionId: string): Promise<SessionResult> {
  return runQuery(context, async (reader) => {
    const session = await requireRecord(reader.sessions, sessionId, 'session');
    const plan = await requireRecord(reader.plans, session.planId, 'plan');
    const offcutById: Map<string | null, StockItem> = indexById(
      await reader.stock.list({ sourceSessionId: sessionId }),
    );
    const remainders = await reader.remainders.list({ sessionId, kept: true });
    return {
      keptRemainders: remainders.map((remainder) => ({
        remainder,
        offcut: requireValue(offcutById.get(remainder.newStockItemId), `offcut of remainder ${remainder.id}`),
      })),
      missingParts: await listMissingParts(reader, session, plan),
      followUpProject: await findFollowUpProject(reader, session),
    };
  });
}

/** Returns the ID of a project with the parts that an ended session did not deliver, creating it the first time. */
export function createFollowUpProject(context: WorkflowContext, sessionId: string): Promise<string> {
  return runCommand(context, async (transaction) => {
    const session = await requireRecord(transaction.sessions, sessionId, 'session');
    const existing = await findFollowUpProject(transaction, session);
    if (existing) return existing.id;

    const plan = await requireRecord(transaction.plans, session.planId, 'plan');
    const parts = isSessionOpen(session) ? [] : await listMissingParts(transaction, session, plan);
    if (parts.length === 0) throw new UserFacingError('This session has no parts to cut again.');
    const project = await insertProject(transaction, transaction.device.createId(), {
      name: appendNameSuffix(session.projectName, ' (follow-up)'),
      notes: '',
      materialId: plan.snapshot.material.id,
    });
    await appendParts(transaction, project, parts);
    const summary = `Moved the missing parts of ${session.projectName} to a follow-up project`;
    await updateSession(transaction, session, { followUpProjectId: project.id }, { action: 'update', summary });
    return project.id;
  });
}
