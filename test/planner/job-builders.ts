import { getArea } from '@/model/geometry';
import { planJob } from '@/planner/plan-job';
import type {
  CandidatePlan,
  JobPart,
  JobStock,
  KnownLayout,
  PlanningJob,
  PlanningOptions,
  PlanningResult,
} from '@/planner/types';

import { runTask } from '../../bench/planner/run-task';

export function createStock(length: number, width: number | null, overrides: Partial<JobStock> = {}): JobStock {
  return { length, width, quantity: 1, isOffcut: false, hasGrain: false, ...overrides };
}

export function createOffcut(length: number, width: number | null, overrides: Partial<JobStock> = {}): JobStock {
  return createStock(length, width, { isOffcut: true, ...overrides });
}

export function createPart(length: number, width: number | null, quantity = 1): JobPart {
  return { length, width, quantity, grainLocked: false };
}

export function createLockedPart(length: number, width: number, quantity = 1): JobPart {
  return { length, width, quantity, grainLocked: true };
}

/** Kerf 3 and no trim, unless overridden. */
export function createJob(stock: JobStock[], parts: JobPart[], overrides: Partial<PlanningJob> = {}): PlanningJob {
  const kind = parts[0]?.width === null ? 'linear' : 'sheet';
  return { kind, kerf: 3, trim: 0, keepSize: 100, stock, parts, hasUnavailableStock: false, ...overrides };
}

export function runPlanner(job: PlanningJob, options?: PlanningOptions): PlanningResult {
  return runTask(planJob(job, options));
}

export function planFewerNew(job: PlanningJob, options?: PlanningOptions): CandidatePlan {
  return runPlanner(job, options).candidates.fewer_new;
}

export function getPlacedArea(job: PlanningJob, { layouts }: CandidatePlan): number {
  return layouts
    .flatMap((layout) => layout.placements)
    .reduce((sum, { partIndex }) => sum + getArea(job.parts[partIndex]), 0);
}

export function toKnownPlan(job: PlanningJob, { layouts }: CandidatePlan): KnownLayout[] {
  return layouts.map(({ stockIndex, ...layout }) => ({ ...layout, stock: job.stock[stockIndex] }));
}
