// Shorthand for building a workshop through the app's own workflows. The sample, the tests and the benchmarks use it.
import { listCutStock, type SessionOutcome } from '@/lib/plan/remainders';
import { DEFAULT_KEEP_SIZE } from '@/model/defaults';
import type { Strategy } from '@/model/enums';
import { requireValue } from '@/model/errors';
import type { MaterialInput } from '@/model/material';
import type { Plan } from '@/model/plan';
import type { PartInput } from '@/model/project';
import type { StockInput, StockItem } from '@/model/stock';
import { runQuery, type WorkflowContext } from '@/workflows/context';
import { saveMaterial } from '@/workflows/materials';
import { choosePlan } from '@/workflows/plans/choose-plan';
import { generatePlans } from '@/workflows/plans/generate-plans';
import { loadLayoutViews } from '@/workflows/plans/load-plans';
import { listLatestCandidates } from '@/workflows/plans/plan-records';
import { importParts } from '@/workflows/projects/import-parts';
import { saveProject } from '@/workflows/projects/save-project';
import { endSession, type RemainderChoice } from '@/workflows/sessions/end-session';
import { completeStep, startSession } from '@/workflows/sessions/run-session';
import { loadSession } from '@/workflows/sessions/session-records';
import { addStock } from '@/workflows/stock/add-stock';

export type PartTuple = [label: string, length: number, width: number | null, quantity: number, grainLocked?: boolean];

export interface ProjectOutline {
  materialId: string;
  parts: PartTuple[];
  name?: string;
  notes?: string;
}

export function buildPartInput([label, length, width, quantity, grainLocked = false]: PartTuple): PartInput {
  return { label, length, width, quantity, grainLocked };
}

export function buildMaterialInput(overrides: Partial<MaterialInput> = {}): MaterialInput {
  const { kind = 'sheet', unit = 'mm' } = overrides;
  return {
    name: 'Birch ply',
    kind,
    unit,
    thickness: 18,
    kerf: 3,
    edgeTrim: 0,
    hasGrain: false,
    keepSize: DEFAULT_KEEP_SIZE[unit][kind],
    ...overrides,
  };
}

export function buildStockInput(overrides: Partial<StockInput> = {}): StockInput {
  return { length: 2440, width: 1220, quantity: 1, grain: 'none', origin: 'new', location: '', ...overrides };
}

export function createMaterial(workshop: WorkflowContext, overrides?: Partial<MaterialInput>): Promise<string> {
  return saveMaterial(workshop, {
    existingId: null,
    newId: workshop.device.createId(),
    input: buildMaterialInput(overrides),
  });
}

export function createStock(
  workshop: WorkflowContext,
  materialId: string,
  overrides?: Partial<StockInput>,
): Promise<StockItem[]> {
  return addStock(workshop, { newId: workshop.device.createId(), materialId, batches: [buildStockInput(overrides)] });
}

export async function createProject(
  workshop: WorkflowContext,
  { materialId, parts, name = 'Bookcase', notes = '' }: ProjectOutline,
): Promise<string> {
  const { createId } = workshop.device;
  const projectId = await saveProject(workshop, {
    existingId: null,
    newId: createId(),
    input: { name, notes, materialId },
  });
  await importParts(workshop, {
    importId: createId(),
    projectId,
    groups: [{ materialId, parts: parts.map(buildPartInput) }],
  });
  return projectId;
}

export async function generateCandidate(
  workshop: WorkflowContext,
  projectId: string,
  strategy: Strategy = 'offcut_first',
): Promise<Plan> {
  await generatePlans(workshop, { projectId });
  const candidates = await runQuery(workshop, (reader) => listLatestCandidates(reader, projectId));
  return requireValue(
    candidates.find((plan) => plan.strategies.includes(strategy)),
    `candidate for ${strategy}`,
  );
}

export async function planProject(workshop: WorkflowContext, projectId: string, strategy?: Strategy): Promise<Plan> {
  const plan = await generateCandidate(workshop, projectId, strategy);
  await choosePlan(workshop, plan.id);
  return plan;
}

/** Plans the project, starts cutting and finishes `stepCount` steps, or all of them. Returns the session's ID. */
export async function cutSteps(workshop: WorkflowContext, projectId: string, stepCount = Infinity): Promise<string> {
  const { cutCount } = await planProject(workshop, projectId);
  const sessionId = await startSession(workshop, projectId);
  for (let step = 1; step <= Math.min(stepCount, cutCount); step++)
    await completeStep(workshop, { sessionId, expectedStep: step });
  return sessionId;
}

/** The choice that the Remainders screen starts with. */
export async function buildDefaultChoice(
  workshop: WorkflowContext,
  sessionId: string,
  outcome: SessionOutcome,
): Promise<RemainderChoice> {
  const session = requireValue(await loadSession(workshop, sessionId), `session ${sessionId}`);
  const views = requireValue(await loadLayoutViews(workshop, session.planId), `plan ${session.planId}`);
  const options = listCutStock(views, session, outcome).flatMap((cutStock) => cutStock.options);
  const keptKeys = options.filter((option) => option.isKeptByDefault).map((option) => option.key);
  return { expectedStep: session.currentStep, keptKeys, wholeStockIds: [], location: 'Left rack' };
}

export async function endSessionWithDefaults(
  workshop: WorkflowContext,
  sessionId: string,
  outcome: SessionOutcome,
): Promise<void> {
  await endSession(workshop, { sessionId, outcome, choice: await buildDefaultChoice(workshop, sessionId, outcome) });
}

/** Plans and cuts the whole project, keeping the default remainders. Returns the session's ID. */
export async function cutProject(workshop: WorkflowContext, projectId: string): Promise<string> {
  const sessionId = await cutSteps(workshop, projectId);
  await endSessionWithDefaults(workshop, sessionId, 'completed');
  return sessionId;
}
