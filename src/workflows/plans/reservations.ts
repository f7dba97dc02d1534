import type { Project } from '@/model/project';
import { setReservation } from '@/model/stock';

import type { Transaction } from '../context';
import { updateProject } from '../projects/project-records';

export async function releaseReservations(transaction: Transaction, projectId: string): Promise<void> {
  const pieces = await transaction.stock.list({ reservedForProjectId: projectId });
  await transaction.stock.save(pieces.map((piece) => setReservation(piece, null)));
}

/** Returns a planned project to draft. Does nothing to a draft. */
export async function releaseChosenPlan(transaction: Transaction, project: Project): Promise<void> {
  const planId = project.chosenPlanId;
  if (!planId) return;
  await releaseReservations(transaction, project.id);
  await updateProject(transaction, project, { status: 'draft', chosenPlanId: null });
  const summary = `Released the stock reserved for ${project.name}`;
  transaction.recordEvent({ entityType: 'plan', entityId: planId, action: 'update', summary, planId });
}
