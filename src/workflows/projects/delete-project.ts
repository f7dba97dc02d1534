import { UserFacingError } from '@/model/errors';
import type { Project } from '@/model/project';

import { runCommand, type Transaction, type WorkflowContext } from '../context';
import { deleteUnchosenPlans } from '../plans/plan-records';
import { releaseReservations } from '../plans/reservations';
import { closeSession, type RemainderChoice } from '../sessions/end-session';
import { findOpenSession } from '../sessions/session-records';

export interface DeleteProjectRequest {
  projectId: string;
  /** Required for a project that is being cut: its session is abandoned with this choice. */
  remainderChoice?: RemainderChoice;
}

/** Sessions, chosen plans, offcuts and audit events stay. */
export async function removeProject(transaction: Transaction, project: Project): Promise<void> {
  await releaseReservations(transaction, project.id);
  await deleteUnchosenPlans(transaction, project);
  await transaction.parts.delete({ projectId: project.id });
  await transaction.projects.delete({ id: project.id });
  const summary = `Deleted the project ${project.name}`;
  transaction.recordEvent({ entityType: 'project', entityId: project.id, action: 'delete', summary });
}

export function deleteProject(
  context: WorkflowContext,
  { projectId, remainderChoice }: DeleteProjectRequest,
): Promise<void> {
  return runCommand(context, async (transaction) => {
    const project = await transaction.projects.find(projectId);
    if (!project) return;
    const session = await findOpenSession(transaction, projectId);
    if (session) {
      if (!remainderChoice)
        throw new UserFacingError(`${project.name} is being cut. Say what is left of its stock first.`);
      await closeSession(transaction, session, 'abandoned', remainderChoice);
    }
    await removeProject(transaction, project);
  });
}
