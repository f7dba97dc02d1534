import { buildLayoutViews, type LayoutView } from '@/lib/plan/layout-view';
import { describeUnplacedGroup, groupUnplacedParts, type UnplacedGroup } from '@/lib/plan/unplaced-parts';
import { getIds } from '@/model/collections';
import type { Material } from '@/model/material';
import type { Plan, PlanRecords, UnplacedPart } from '@/model/plan';
import { isProjectEditable, type Project } from '@/model/project';
import { findClosestStock } from '@/planner/explain-unplaced';

import { type Reader, runQuery, type WorkflowContext } from '../context';
import { listLatestCandidates, loadPlanRecords } from './plan-records';
import { loadPlanningInput, type PlanningInput } from './planning-input';
import { hasJobChanged, isPlanStale } from './staleness';

const THUMBNAIL_LAYOUT_INDEXES = [0, 1, 2];

export interface UnplacedAdvice extends UnplacedGroup {
  /** Null where the stock has changed since, so that today's numbers would not explain the plan. */
  explanation: string | null;
  fitsWithoutTrim: boolean;
}

export interface CandidateSummary {
  plan: Plan;
  unplaced: UnplacedPart[];
  thumbnails: LayoutView[];
}

export interface Candidates {
  project: Project;
  material: Material;
  /** One per stored plan; empty before the first planner run. */
  summaries: CandidateSummary[];
  isStale: boolean;
  unplacedAdvice: UnplacedAdvice[];
}

export interface PlanDetail {
  records: PlanRecords;
  status: 'candidate' | 'stale' | 'chosen' | 'read_only';
  unplacedAdvice: UnplacedAdvice[];
}

function buildUnplacedAdvice(plan: Plan, unplaced: UnplacedPart[], input: PlanningInput | null): UnplacedAdvice[] {
  return groupUnplacedParts(plan, unplaced).map((group) => {
    const part = group.reason === 'grain_conflict' ? { ...group.part, grainLocked: false } : group.part;
    const closestStock = input && group.reason !== 'not_enough_stock' ? findClosestStock(part, input.job) : null;
    return {
      ...group,
      explanation: input && describeUnplacedGroup(group, closestStock, input),
      fitsWithoutTrim: group.reason === 'too_large' && (closestStock?.fitsWithoutTrim ?? false),
    };
  });
}

async function loadCandidateSummary(reader: Reader, plan: Plan): Promise<CandidateSummary> {
  const layouts = await reader.layouts.list({ planId: plan.id, index: THUMBNAIL_LAYOUT_INDEXES });
  const steps = await reader.steps.list({ planId: plan.id, layoutId: getIds(layouts) });
  const unplaced = await reader.unplaced.list({ planId: plan.id });
  return { plan, unplaced, thumbnails: buildLayoutViews({ plan, layouts, steps }) };
}

export function loadCandidates(context: WorkflowContext, projectId: string): Promise<Candidates | null> {
  return runQuery(context, async (reader) => {
    const project = await reader.projects.find(projectId);
    if (!project) return null;
    const input = await loadPlanningInput(reader, project);
    const summaries: CandidateSummary[] = [];
    for (const plan of await listLatestCandidates(reader, projectId))
      summaries.push(await loadCandidateSummary(reader, plan));

    const isStale = summaries.some(({ plan }) => isPlanStale(plan, input));
    const [first] = summaries;
    const unplacedAdvice = first && !isStale ? buildUnplacedAdvice(first.plan, first.unplaced, input) : [];
    return { project, material: input.material, summaries, isStale, unplacedAdvice };
  });
}

function getPlanStatus(plan: Plan, input: PlanningInput | null): PlanDetail['status'] {
  if (!input) return 'read_only';
  if (input.project.chosenPlanId === plan.id) return hasJobChanged(plan, input) ? 'stale' : 'chosen';
  return isPlanStale(plan, input) ? 'stale' : 'candidate';
}

export function loadPlanDetail(
  context: WorkflowContext,
  { planId, isReadOnly }: { planId: string; isReadOnly: boolean },
): Promise<PlanDetail | null> {
  return runQuery(context, async (reader) => {
    const plan = await reader.plans.find(planId);
    if (!plan) return null;
    const records = await loadPlanRecords(reader, plan);
    const project = isReadOnly ? null : await reader.projects.find(plan.projectId);
    const input = project && isProjectEditable(project) ? await loadPlanningInput(reader, project) : null;
    const currentInput = input && !isPlanStale(plan, input) ? input : null;
    const unplacedAdvice = buildUnplacedAdvice(plan, records.unplaced, currentInput);
    return { records, status: getPlanStatus(plan, input), unplacedAdvice };
  });
}

/** A stored plan never changes, so the cutting screens read it once. */
export function loadLayoutViews(context: WorkflowContext, planId: string): Promise<LayoutView[] | null> {
  return runQuery(context, async (reader) => {
    const plan = await reader.plans.find(planId);
    return plan && buildLayoutViews(await loadPlanRecords(reader, plan));
  });
}
