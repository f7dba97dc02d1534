import { formatCount } from '@/lib/text/phrases';
import { getIds } from '@/model/collections';
import { UserFacingError } from '@/model/errors';
import { setReservation } from '@/model/stock';

import { requireRecord, runCommand, type WorkflowContext } from '../context';
import { requireEditableProject, updateProject } from '../projects/project-records';
import { loadPlanningInput } from './planning-input';
import { releaseChosenPlan, releaseReservations } from './reservations';
import { isPlanStale } from './staleness';

/** Rechecks and reserves in one transaction, so that two projects never hold one piece. */
export function choosePlan(context: WorkflowContext, planId: string): Promise<void> {
  return runCommand(context, async (transaction) => {
    const plan = await requireRecord(transaction.plans, planId, 'plan');
    const project = await requireEditableProject(transaction, plan.projectId);
    if (project.chosenPlanId === planId) return;
    if (plan.snapshot.stock.length === 0)
      throw new UserFacingError('This plan places no parts, so there is nothing to cut.');
    if (isPlanStale(plan, await loadPlanningInput(transaction, project))) {
      throw new UserFacingError('The parts or the stock have changed since this plan was made. Generate plans again.');
    }

    await releaseReservations(transaction, project.id);
    const pieces = await transaction.stock.list({ id: getIds(plan.snapshot.stock) });
    await transaction.stock.save(pieces.map((piece) => setReservation(piece, project.id)));
    await updateProject(transaction, project, { status: 'planned', chosenPlanId: planId });
    const summary = `Chose a plan for ${project.name} and reserved ${formatCount(pieces.length, 'piece')}`;
    transaction.recordEvent({ entityType: 'plan', entityId: planId, action: 'update', summary, planId });
  });
}

export function releasePlan(context: WorkflowContext, projectId: string): Promise<void> {
  return runCommand(context, async (transaction) =>
    releaseChosenPlan(transaction, await requireEditableProject(transaction, projectId)),
  );
}
