import type { Material } from '@/model/material';
import { isProjectEditable, type Part, type Project } from '@/model/project';
import type { Session } from '@/model/session';
import { IN_RACK_FILTER } from '@/model/stock';

import { requireRecord, runQuery, type WorkflowContext } from '../context';
import { requireMaterial } from '../materials';
import { listLatestCandidates } from '../plans/plan-records';
import { loadPlanningInput } from '../plans/planning-input';
import { hasJobChanged, isPlanStale } from '../plans/staleness';
import { findOpenSession } from '../sessions/session-records';
import { listProjectParts } from './project-records';

export type NextAction =
  | { type: 'add_parts' | 'generate_plans' | 'compare_plans' }
  | { type: 'start_cutting'; planId: string }
  | { type: 'continue_cutting' | 'view_result'; sessionId: string };

export interface ProjectDetail {
  project: Project;
  material: Material;
  parts: Part[];
  /** Pieces of the project's material that are in the rack. */
  stockCount: number;
  nextAction: NextAction;
  isChosenPlanOutdated: boolean;
  /** The open session, or else the one that started last. */
  session: Session | null;
}

export interface PartDetail {
  part: Part;
  /** Position in the project's list, from 0. */
  index: number;
  project: Project;
  material: Material;
}

function getNextAction(detail: Omit<ProjectDetail, 'nextAction'>, hasCandidates: boolean): NextAction {
  const { project, parts, session, isChosenPlanOutdated } = detail;
  if (session && !session.endedAt) return { type: 'continue_cutting', sessionId: session.id };
  if (session && project.status === 'completed') return { type: 'view_result', sessionId: session.id };
  if (parts.length === 0) return { type: 'add_parts' };
  if (project.chosenPlanId && !isChosenPlanOutdated) return { type: 'start_cutting', planId: project.chosenPlanId };
  return { type: hasCandidates ? 'compare_plans' : 'generate_plans' };
}

export function loadProjectDetail(context: WorkflowContext, projectId: string): Promise<ProjectDetail | null> {
  return runQuery(context, async (reader) => {
    const project = await reader.projects.find(projectId);
    if (!project) return null;
    const material = await requireMaterial(reader, project.materialId);
    const parts = await listProjectParts(reader, projectId);
    const chosenPlan =
      project.status === 'planned' && project.chosenPlanId ? await reader.plans.find(project.chosenPlanId) : null;
    const detail = {
      project,
      material,
      parts,
      stockCount: await reader.stock.count({ ...IN_RACK_FILTER, materialId: material.id }),
      isChosenPlanOutdated: chosenPlan !== null && hasJobChanged(chosenPlan, { material, parts }),
      session: (await findOpenSession(reader, projectId)) ?? (await reader.sessions.list({ projectId })).pop() ?? null,
    };
    const [candidate] = isProjectEditable(project) ? await listLatestCandidates(reader, projectId) : [];
    const hasCandidates = candidate !== undefined && !isPlanStale(candidate, await loadPlanningInput(reader, project));
    return { ...detail, nextAction: getNextAction(detail, hasCandidates) };
  });
}

export function loadPartDetail(context: WorkflowContext, partId: string): Promise<PartDetail | null> {
  return runQuery(context, async (reader) => {
    const [part] = await reader.parts.list({ id: partId, removedAt: null });
    if (!part) return null;
    const project = await requireRecord(reader.projects, part.projectId, 'project');
    const index = (await listProjectParts(reader, project.id)).findIndex(({ id }) => id === partId);
    return { part, index, project, material: await requireMaterial(reader, project.materialId) };
  });
}
