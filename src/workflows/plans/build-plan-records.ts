import { describeCut } from '@/lib/plan/step-instructions';
import { groupBy } from '@/model/collections';
import { STRATEGIES } from '@/model/enums';
import type {
  CutStep,
  Layout,
  PartInstance,
  PlanRecords,
  PlanSnapshot,
  SnapshotStock,
  UnplacedPart,
} from '@/model/plan';
import { toPartInput } from '@/model/project';
import type { StockItem } from '@/model/stock';
import type { CandidatePlan, PlanningResult, SlicedTask } from '@/planner/types';

import type { PlanningInput } from './planning-input';

/** The search is over by the time that records are built. */
const FULL_PROGRESS = 1;

export interface Generation {
  input: PlanningInput;
  result: PlanningResult;
  searchEffort: number;
  createdAt: string;
  createId: () => string;
}

type ChildRecords = Omit<PlanRecords, 'plan'> & { pieces: StockItem[] };

function createSnapshot({ project, material, parts }: PlanningInput, pieces: StockItem[]): PlanSnapshot {
  const { createdAt, updatedAt, deletedAt, ...materialFields } = material;
  return {
    projectName: project.name,
    material: materialFields,
    parts: parts.map((part) => ({ id: part.id, ...toPartInput(part) })),
    stock: pieces.map(({ id, length, width, grain, origin, code, location }): SnapshotStock => {
      return { id, length, width, grain, origin, code, location };
    }),
  };
}

/** Assigns a physical piece to each layout and an instance number to each part. */
function* buildChildRecords(
  planId: string,
  candidate: CandidatePlan,
  generation: Generation,
): SlicedTask<ChildRecords> {
  const { input, createId } = generation;
  const instanceCounts = input.parts.map(() => 0);
  const openedCounts = input.stockGroups.map(() => 0);
  const takeInstance = (partIndex: number): PartInstance => ({
    partId: input.parts[partIndex].id,
    instance: ++instanceCounts[partIndex],
  });

  const pieces: StockItem[] = [];
  const layouts: Layout[] = [];
  const steps: CutStep[] = [];
  for (const [index, { stockIndex, placements, cuts, leftovers }] of candidate.layouts.entries()) {
    const piece = input.stockGroups[stockIndex][openedCounts[stockIndex]++];
    const layoutId = createId();
    pieces.push(piece);
    layouts.push({
      id: layoutId,
      planId,
      stockItemId: piece.id,
      index,
      placements: placements.map(({ partIndex, x, y, rotated }) => ({ ...takeInstance(partIndex), x, y, rotated })),
      leftovers,
    });
    for (const cut of cuts) {
      const axis = input.material.kind === 'linear' ? 'length' : cut.axis;
      const description = describeCut(cut, input.material);
      steps.push({ ...cut, id: createId(), planId, layoutId, order: steps.length + 1, axis, description });
      yield FULL_PROGRESS;
    }
  }

  const unplaced: UnplacedPart[] = [];
  for (const { partIndex, reason } of candidate.unplaced) {
    unplaced.push({ ...takeInstance(partIndex), id: createId(), planId, reason });
    yield FULL_PROGRESS;
  }
  return { pieces, layouts, steps, unplaced };
}

/** Strategies that chose identical layouts share one stored plan. */
export function* buildPlanRecords(generation: Generation): SlicedTask<PlanRecords[]> {
  const { input, result, searchEffort, createdAt, createId } = generation;
  const generationId = createId();
  const records: PlanRecords[] = [];
  for (const [candidate, strategies] of groupBy(STRATEGIES, (strategy) => result.candidates[strategy])) {
    const id = createId();
    const { pieces, ...children } = yield* buildChildRecords(id, candidate, generation);
    const plan = {
      ...candidate.metrics,
      id,
      projectId: input.project.id,
      strategy: strategies[0],
      strategies,
      generationId,
      createdAt,
      searchEffort,
      isNewStockCountOptimal: result.isNewStockCountOptimal,
      newStockCountWithoutOffcuts: result.newStockCountWithoutOffcuts,
      stockFingerprint: input.stockFingerprint,
      snapshot: createSnapshot(input, pieces),
    };
    records.push({ plan, ...children });
  }
  return records;
}
