import { STRATEGIES } from '@/model/enums';
import type { Plan, PlanRecords } from '@/model/plan';
import type { Project } from '@/model/project';

import type { Reader, Transaction } from '../context';

export async function loadPlanRecords(reader: Reader, plan: Plan): Promise<PlanRecords> {
  const filter = { planId: plan.id };
  const [layouts, steps, unplaced] = await Promise.all([
    reader.layouts.list(filter),
    reader.steps.list(filter),
    reader.unplaced.list(filter),
  ]);
  return { plan, layouts, steps, unplaced };
}

export async function savePlanRecords(transaction: Transaction, records: PlanRecords): Promise<void> {
  await transaction.plans.save([records.plan]);
  await transaction.layouts.save(records.layouts);
  await transaction.steps.save(records.steps);
  await transaction.unplaced.save(records.unplaced);
}

/** The plans of the project's last planner run, or none where only a formerly chosen one of them is left. */
export async function listLatestCandidates(reader: Reader, projectId: string): Promise<Plan[]> {
  const plans = await reader.plans.list({ projectId });
  const candidates = plans.filter((plan) => plan.generationId === plans[plans.length - 1].generationId);
  return candidates.flatMap((plan) => plan.strategies).length === STRATEGIES.length ? candidates : [];
}

/** A plan that was ever chosen stays, because History opens it. */
export async function deleteUnchosenPlans(transaction: Transaction, project: Project): Promise<void> {
  const planIds = await transaction.plans.listIds({ projectId: project.id });
  const chosenIds = new Set([
    project.chosenPlanId,
    ...(await transaction.audit.listDistinct('entityId', { entityId: planIds })),
    ...(await transaction.sessions.listDistinct('planId', { planId: planIds })),
  ]);
  const planId = planIds.filter((id) => !chosenIds.has(id));
  await transaction.steps.delete({ planId });
  await transaction.layouts.delete({ planId });
  await transaction.unplaced.delete({ planId });
  await transaction.plans.delete({ id: planId });
}
