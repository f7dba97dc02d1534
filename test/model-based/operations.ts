import { listCutStock, type SessionOutcome } from '@/lib/plan/remainders';
import { STOCK_KINDS, type StockKind, UNITS } from '@/model/enums';
import type { Size } from '@/model/geometry';
import { isProjectEditable, type PartInput } from '@/model/project';
import { isSessionOpen, type Session } from '@/model/session';
import type { StockInput } from '@/model/stock';
import type { WorkshopData } from '@/model/workshop-data';
import type { WorkflowContext } from '@/workflows/context';
import { deleteMaterial, saveMaterial } from '@/workflows/materials';
import { choosePlan, releasePlan } from '@/workflows/plans/choose-plan';
import { generatePlans } from '@/workflows/plans/generate-plans';
import { loadLayoutViews } from '@/workflows/plans/load-plans';
import { deleteProject } from '@/workflows/projects/delete-project';
import { addPart, movePart, removePart, updatePart } from '@/workflows/projects/edit-parts';
import { importParts } from '@/workflows/projects/import-parts';
import { duplicateProject, saveProject } from '@/workflows/projects/save-project';
import { endSession, type RemainderChoice } from '@/workflows/sessions/end-session';
import {
  completeStep,
  setPartSpoiled,
  setSessionPaused,
  startSession,
  undoStep,
} from '@/workflows/sessions/run-session';
import { createFollowUpProject } from '@/workflows/sessions/session-result';
import { setPreferredUnit } from '@/workflows/settings';
import { addStock } from '@/workflows/stock/add-stock';
import { confirmPieceChecked, correctPieceSize, reportPieceMissing } from '@/workflows/stock/correct-piece';
import { discardStockLine, updateStockLine } from '@/workflows/stock/edit-stock';

import { buildMaterialInput, buildStockInput } from '../../dev/workshop-builder';
import type { Sampler } from '../support/sampler';

export interface OperationContext {
  workshop: WorkflowContext;
  data: WorkshopData;
  sampler: Sampler;
}

/** A command with its arguments fixed, so that it can be sent twice. */
export type Command = (workshop: WorkflowContext) => Promise<unknown>;
type Operation = (context: OperationContext) => Command | Promise<Command>;

function bindCommand<Request>(
  workflow: (workshop: WorkflowContext, request: Request) => Promise<unknown>,
  request: NoInfer<Request>,
): Command {
  return (workshop) => workflow(workshop, request);
}

function sampleSize({ pick }: Sampler, kind: StockKind, sides: number[]): Size {
  return { length: pick(sides), width: kind === 'sheet' ? pick(sides) : null };
}

function samplePart(sampler: Sampler, kind: StockKind): PartInput {
  const { pick } = sampler;
  return {
    label: pick(['Side', 'Étagère', '=1+1']),
    ...sampleSize(sampler, kind, [200, 400, 600]),
    quantity: pick([1, 1, 2]),
    grainLocked: pick([true, false]),
  };
}

function sampleStock(sampler: Sampler, kind: StockKind): StockInput {
  const { pick } = sampler;
  return buildStockInput({
    ...sampleSize(sampler, kind, [600, 900, 1200]),
    quantity: pick([1, 2, 3]),
    origin: pick(['new', 'offcut']),
    grain: pick(['none', 'along_length']),
  });
}

function getKind({ width }: Size): StockKind {
  return width === null ? 'linear' : 'sheet';
}

async function sampleChoice(
  { workshop, sampler: { pick } }: OperationContext,
  session: Session,
  outcome: SessionOutcome,
): Promise<RemainderChoice> {
  const cutStock = listCutStock((await loadLayoutViews(workshop, session.planId)) ?? [], session, outcome);
  return {
    expectedStep: session.currentStep,
    keptKeys: cutStock.flatMap(({ options }) => options.map(({ key }) => key)).filter(() => pick([true, true, false])),
    wholeStockIds: cutStock.map(({ view }) => view.stock.id).filter(() => pick([true, false, false, false])),
    location: 'Rack',
  };
}

function createSaveMaterial(isEdit: boolean): Operation {
  return ({ workshop, data, sampler: { pick } }) => {
    const existing = isEdit ? pick(data.materials) : null;
    const { kind, unit } =
      existing && pick([true, true, false]) ? existing : { kind: pick(STOCK_KINDS), unit: pick(UNITS) };
    const input = buildMaterialInput({
      kind,
      unit,
      name: pick(['Ply', 'Oak']),
      kerf: pick([0, 3, 3]),
      edgeTrim: pick(isEdit ? [0, 5, 320] : [0, 0, 5]),
    });
    return bindCommand(saveMaterial, { existingId: existing?.id ?? null, newId: workshop.device.createId(), input });
  };
}

function createSaveProject(isEdit: boolean): Operation {
  return ({ workshop, data, sampler: { pick } }) =>
    bindCommand(saveProject, {
      existingId: isEdit ? pick(data.projects).id : null,
      newId: workshop.device.createId(),
      input: { name: pick(['Desk', 'Shed']), notes: '', materialId: pick(data.materials).id },
    });
}

function createStepOperation(workflow: typeof completeStep): Operation {
  return ({ data, sampler }) => {
    const { id, currentStep } = sampler.pick(data.sessions.filter(isSessionOpen));
    return bindCommand(workflow, { sessionId: id, expectedStep: currentStep });
  };
}

function createEndOperation(outcome: SessionOutcome): Operation {
  return async (context) => {
    const session = context.sampler.pick(context.data.sessions.filter(isSessionOpen));
    return bindCommand(endSession, {
      sessionId: session.id,
      outcome,
      choice: await sampleChoice(context, session, outcome),
    });
  };
}

/** Every command of one device. Each picks its target at random, so many are refused. */
export const OPERATIONS = {
  setUnit: ({ sampler }) => bindCommand(setPreferredUnit, sampler.pick(UNITS)),
  createMaterial: createSaveMaterial(false),
  editMaterial: createSaveMaterial(true),
  deleteMaterial: ({ data, sampler }) => bindCommand(deleteMaterial, sampler.pick(data.materials).id),
  addStock({ workshop, data, sampler }) {
    const { id, kind } = sampler.pick(data.materials);
    return bindCommand(addStock, {
      newId: workshop.device.createId(),
      materialId: id,
      batches: [sampleStock(sampler, kind)],
    });
  },
  editStock({ data, sampler }) {
    const piece = sampler.pick(data.stock);
    return bindCommand(updateStockLine, {
      pieceId: piece.id,
      expectedUpdatedAt: piece.updatedAt,
      input: sampleStock(sampler, getKind(piece)),
    });
  },
  measurePiece({ data, sampler }) {
    const piece = sampler.pick(data.stock);
    return bindCommand(correctPieceSize, { pieceId: piece.id, size: sampleSize(sampler, getKind(piece), [590, 890]) });
  },
  discardStock: ({ data, sampler }) => bindCommand(discardStockLine, sampler.pick(data.stock).id),
  reportMissing: ({ data, sampler }) => bindCommand(reportPieceMissing, sampler.pick(data.stock).id),
  confirmChecked: ({ data, sampler }) =>
    bindCommand(confirmPieceChecked, sampler.pick(data.stock.filter(({ needsCheck }) => needsCheck)).id),
  createProject: createSaveProject(false),
  editProject: createSaveProject(true),
  duplicateProject: ({ workshop, data, sampler }) =>
    bindCommand(duplicateProject, { projectId: sampler.pick(data.projects).id, newId: workshop.device.createId() }),
  async deleteProject(context) {
    const projectId = context.sampler.pick(context.data.projects).id;
    const session = context.data.sessions.filter(isSessionOpen).find((candidate) => candidate.projectId === projectId);
    return bindCommand(deleteProject, {
      projectId,
      remainderChoice: session && (await sampleChoice(context, session, 'abandoned')),
    });
  },
  addPart({ workshop, data, sampler }) {
    const { id, kind } = sampler.pick(data.projects);
    return bindCommand(addPart, {
      newId: workshop.device.createId(),
      projectId: id,
      input: samplePart(sampler, kind),
      index: sampler.pick([0, 9]),
    });
  },
  importParts({ workshop, data, sampler }) {
    const { id, kind } = sampler.pick(data.materials);
    return bindCommand(importParts, {
      importId: workshop.device.createId(),
      projectId: sampler.pick(data.projects).id,
      groups: [{ materialId: id, parts: [samplePart(sampler, kind)] }],
    });
  },
  editPart({ data, sampler }) {
    const part = sampler.pick(data.parts);
    return bindCommand(updatePart, { partId: part.id, changes: samplePart(sampler, getKind(part)) });
  },
  movePart: ({ data, sampler }) =>
    bindCommand(movePart, { partId: sampler.pick(data.parts).id, index: sampler.pick([0, 1]) }),
  removePart: ({ data, sampler }) => bindCommand(removePart, sampler.pick(data.parts).id),
  generatePlans: ({ data, sampler }) =>
    bindCommand(generatePlans, { projectId: sampler.pick(data.projects.filter(isProjectEditable)).id }),
  choosePlan: ({ data, sampler }) => bindCommand(choosePlan, sampler.pick(data.plans.slice(-2)).id),
  releasePlan: ({ data, sampler }) => bindCommand(releasePlan, sampler.pick(data.projects).id),
  startSession: ({ data, sampler }) =>
    bindCommand(startSession, sampler.pick(data.projects.filter(({ status }) => status === 'planned')).id),
  completeStep: createStepOperation(completeStep),
  undoStep: createStepOperation(undoStep),
  setPaused: ({ data, sampler }) =>
    bindCommand(setSessionPaused, { sessionId: sampler.pick(data.sessions).id, isPaused: sampler.pick([true, false]) }),
  spoilPart({ data, sampler }) {
    const session = sampler.pick(data.sessions);
    const { partId, instance } = sampler.pick(data.layouts.filter(({ planId }) => planId === session.planId))
      .placements[0];
    return bindCommand(setPartSpoiled, {
      sessionId: session.id,
      partId,
      instance,
      isSpoiled: sampler.pick([true, false]),
    });
  },
  completeSession: createEndOperation('completed'),
  abandonSession: createEndOperation('abandoned'),
  createFollowUp: ({ data, sampler }) => bindCommand(createFollowUpProject, sampler.pick(data.sessions).id),
} satisfies Record<string, Operation>;

export type OperationName = keyof typeof OPERATIONS;
