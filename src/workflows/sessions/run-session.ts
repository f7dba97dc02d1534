import { UserFacingError } from '@/model/errors';
import { getInstanceKey, type PartInstance } from '@/model/plan';
import { isSessionOpen, type Session } from '@/model/session';

import { requireRecord, runCommand, type WorkflowContext } from '../context';
import { requireMaterial } from '../materials';
import { hasJobChanged } from '../plans/staleness';
import { listProjectParts, requireEditableProject, updateProject } from '../projects/project-records';
import { findOpenSession, updateSession } from './session-records';

/** Names the step on screen, so that a repeated request does nothing. */
export interface StepRequest {
  sessionId: string;
  expectedStep: number;
}

/** Returns the ID of the project's open session, starting one if there is none. */
export function startSession(context: WorkflowContext, projectId: string): Promise<string> {
  return runCommand(context, async (transaction) => {
    const { device, now } = transaction;
    const openSession = await findOpenSession(transaction, projectId);
    if (openSession) return openSession.id;

    const project = await requireEditableProject(transaction, projectId);
    if (!project.chosenPlanId) throw new UserFacingError('Choose a plan before you start cutting.');
    const plan = await requireRecord(transaction.plans, project.chosenPlanId, 'plan');
    const material = await requireMaterial(transaction, project.materialId);
    if (hasJobChanged(plan, { material, parts: await listProjectParts(transaction, projectId) })) {
      throw new UserFacingError('The parts, kerf or trim have changed since this plan was made. Generate plans again.');
    }

    const session: Session = {
      id: device.createId(),
      projectId,
      projectName: project.name,
      planId: plan.id,
      status: 'active',
      currentStep: 1,
      spoiledParts: [],
      consumedStockIds: [],
      followUpProjectId: null,
      startedAt: now,
      endedAt: null,
      updatedAt: now,
    };
    await updateSession(transaction, session, {}, { action: 'create', summary: `Started cutting ${project.name}` });
    await updateProject(transaction, project, { status: 'cutting' });
    return session.id;
  });
}

function moveStep(context: WorkflowContext, request: StepRequest, action: 'step_done' | 'step_undo'): Promise<void> {
  return runCommand(context, async (transaction) => {
    const session = await requireRecord(transaction.sessions, request.sessionId, 'session');
    if (session.status !== 'active' || session.currentStep !== request.expectedStep) return;
    const isUndo = action === 'step_undo';
    const order = isUndo ? session.currentStep - 1 : session.currentStep;
    const [step] = await transaction.steps.list({ planId: session.planId, order });
    if (!step) return;
    const summary = `${isUndo ? 'Undid' : 'Finished'} step ${order} of ${session.projectName}: ${step.description}`;
    await updateSession(transaction, session, { currentStep: isUndo ? order : order + 1 }, { action, summary });
  });
}

export function completeStep(context: WorkflowContext, request: StepRequest): Promise<void> {
  return moveStep(context, request, 'step_done');
}

export function undoStep(context: WorkflowContext, request: StepRequest): Promise<void> {
  return moveStep(context, request, 'step_undo');
}

export function setSessionPaused(
  context: WorkflowContext,
  { sessionId, isPaused }: { sessionId: string; isPaused: boolean },
): Promise<void> {
  return runCommand(context, async (transaction) => {
    const session = await requireRecord(transaction.sessions, sessionId, 'session');
    const status = isPaused ? 'paused' : 'active';
    if (!isSessionOpen(session) || session.status === status) return;
    const project = await requireRecord(transaction.projects, session.projectId, 'project');
    const summary = `${isPaused ? 'Paused' : 'Resumed'} cutting ${project.name}`;
    await updateSession(transaction, session, { status }, { action: 'update', summary });
    await updateProject(transaction, project, { status: isPaused ? 'paused' : 'cutting' });
  });
}

export function setPartSpoiled(
  context: WorkflowContext,
  { sessionId, partId, instance, isSpoiled }: PartInstance & { sessionId: string; isSpoiled: boolean },
): Promise<void> {
  return runCommand(context, async (transaction) => {
    const session = await requireRecord(transaction.sessions, sessionId, 'session');
    const plan = await requireRecord(transaction.plans, session.planId, 'plan');
    const part = plan.snapshot.parts.find(({ id }) => id === partId);
    const key = getInstanceKey({ partId, instance });
    const otherParts = session.spoiledParts.filter((spoiled) => getInstanceKey(spoiled) !== key);
    const wasSpoiled = otherParts.length < session.spoiledParts.length;
    if (!isSessionOpen(session) || !part || wasSpoiled === isSpoiled) return;

    const spoiledParts = isSpoiled ? [...otherParts, { partId, instance }] : otherParts;
    const summary = `Marked ${part.label} of ${session.projectName} as ${isSpoiled ? 'spoiled' : 'good'}`;
    await updateSession(transaction, session, { spoiledParts }, { action: 'update', summary });
  });
}
