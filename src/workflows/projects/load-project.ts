import type { Material } from '@/model/material';
import type { Part, Project } from '@/model/project';
import { isSessionOpen, type Session } from '@/model/session';
import { IN_RACK_FILTER } from '@/model/stock';

import { type Reader, requireRecord, runQuery, type WorkflowContext } from '../context';
import { requireMaterial } from '../materials';
import { listLatestCandidates } from '../plans/plan-records';
import { loadPlanningInput } from '../plans/planning-input';
import { hasJobChanged, isPlanStale } from '../plans/staleness';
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

async function hasCurrentCandidates(reader: Reader, project: Project): Promise<boolean> {
  const [candidate] = await listLatestCandidates(reader, project.id);
  return candidate !== undefined && !isPlanStale(candidate, await loadPlanningInput(reader, project));
}

async function findNextAction(reader: Reader, detail: Omit<ProjectDetail, 'nextAction'>): Promise<NextAction> {
  const { project, parts, session, isChosenPlanOutdated } = detail;
  if (session && isSessionOpen(session)) return { type: 'continue_cutting', sessionId: session.id };
  if (session && project.status === 'completed') return { type: 'view_result', sessionId: session.id };
  if (parts.length === 0) return { type: 'add_parts' };
  if (project.chosenPlanId && !isChosenPlanOutdated) return { type: 'start_cutting', planId: project.chosenPlanId };
  return { type: (await hasCurrentCandidates(reader, project)) ? 'compare_plans' : 'generate_plans' };
}

export function loadProjectDetail(context: WorkflowContext, projectId: string): Promise<ProjectDetail | null> {
  return runQuery(context, async (reader) => {
    const [project, parts, sessions] = await Promise.all([
      reader.projects.find(projectId),
      listProjectParts(reader, projectId),
      reader.sessions.list({ projectId }),
    ]);
    if (!project) return null;
    const { materialId, status, chosenPlanId } = project;
    const [material, stockCount, chosenPlan] = await Promise.all([
      requireMaterial(reader, materialId),
      reader.stock.count({ ...IN_RACK_FILTER, materialId }),
      status === 'planned' && chosenPlanId ? reader.plans.find(chosenPlanId) : null,
    ]);
    const detail = {
      project,
      material,
      parts,
      stockCount,
      isChosenPlanOutdated: chosenPlan !== null && hasJobChanged(chosenPlan, { material, parts }),
      session: sessions.find(isSessionOpen) ?? sessions.pop() ?? null,
    };
    return { ...detail, nextAction: await findNextAction(reader, detail) };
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
