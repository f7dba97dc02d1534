import { buildLayoutViews, toPlannedCut } from '@/lib/plan/layout-view';
import { UserFacingError } from '@/model/errors';
import type { PlanRecords } from '@/model/plan';
import type { Part } from '@/model/project';
import { getTimestampAfter } from '@/model/timestamps';
import { planJob } from '@/planner/plan-job';
import { runInSlices, type SliceObserver, TaskCancelledError } from '@/planner/run-in-slices';
import type { KnownLayout, PlanningOptions } from '@/planner/types';

import { type Reader, runCommand, runQuery, type WorkflowContext } from '../context';
import { requireEditableProject, updateProject } from '../projects/project-records';
import { buildPlanRecords } from './build-plan-records';
import { deleteUnchosenPlans, listLatestCandidates, loadPlanRecords, savePlanRecords } from './plan-records';
import { assertJobWithinLimit, loadPlanningInput, type PlanningInput, toStockShape } from './planning-input';

const LONGER_SEARCH_FACTOR = 4;
export const MAX_SEARCH_EFFORT = 64;

export interface GenerateRequest {
  projectId: string;
  /** Continues from the current candidates with a larger work budget. */
  isLongerSearch?: boolean;
  /** The plan that a purchase was based on, so that the bought stock is certain to be enough. */
  purchaseLayouts?: KnownLayout[];
}

function toKnownPlan(records: PlanRecords, parts: Part[]): KnownLayout[] {
  const partIndexById = new Map(parts.map((part, index) => [part.id, index]));
  return buildLayoutViews(records).map(({ stock, layout, steps }) => ({
    stock: toStockShape(stock),
    // The planner's validator discards a plan with an unknown part.
    placements: layout.placements.map(({ partId, x, y, rotated }) => {
      return { partIndex: partIndexById.get(partId) ?? -1, x, y, rotated };
    }),
    cuts: steps.map(toPlannedCut),
    leftovers: layout.leftovers,
  }));
}

async function loadLongerSearchOptions(reader: Reader, { project, parts }: PlanningInput): Promise<PlanningOptions> {
  const candidates = await listLatestCandidates(reader, project.id);
  const knownPlans: KnownLayout[][] = [];
  for (const plan of candidates) knownPlans.push(toKnownPlan(await loadPlanRecords(reader, plan), parts));
  const previousEffort = candidates[0]?.searchEffort ?? 1;
  return { knownPlans, effort: Math.min(previousEffort * LONGER_SEARCH_FACTOR, MAX_SEARCH_EFFORT) };
}

/** Replaces the project's candidates. Rejects with `TaskCancelledError`, having changed nothing, when cancelled. */
export async function generatePlans(
  context: WorkflowContext,
  { projectId, isLongerSearch, purchaseLayouts }: GenerateRequest,
  observer: SliceObserver = {},
): Promise<void> {
  const { createId, getTimestamp } = context.device;
  const { input, options, earlierTimestamps } = await runQuery(context, async (reader) => {
    const planningInput = await loadPlanningInput(reader, await requireEditableProject(reader, projectId));
    const defaultOptions: PlanningOptions = { knownPlans: purchaseLayouts ? [purchaseLayouts] : [] };
    return {
      input: planningInput,
      options: isLongerSearch ? await loadLongerSearchOptions(reader, planningInput) : defaultOptions,
      earlierTimestamps: await reader.plans.listDistinct('createdAt', { projectId }),
    };
  });
  if (input.parts.length === 0) throw new UserFacingError('Add a part before you generate plans.');
  assertJobWithinLimit(input.parts);

  const result = await runInSlices(planJob(input.job, options), observer);
  // The latest `createdAt` identifies the current candidates, so it must rise even where the clock was set back.
  const createdAt = earlierTimestamps.reduce((latest, earlier) => getTimestampAfter(earlier, latest), getTimestamp());
  const generation = { input, result, searchEffort: options.effort ?? 1, createdAt, createId };
  const candidates = await runInSlices(buildPlanRecords(generation), observer);

  await runCommand(context, async (transaction) => {
    const project = await requireEditableProject(transaction, projectId);
    await deleteUnchosenPlans(transaction, project);
    for (const records of candidates) {
      await savePlanRecords(transaction, records);
      if (observer.isCancelled?.()) throw new TaskCancelledError();
    }
    await updateProject(transaction, project, {});
    const summary = `Generated plans for ${project.name}`;
    transaction.recordEvent({ entityType: 'project', entityId: projectId, action: 'update', summary });
  });
}
