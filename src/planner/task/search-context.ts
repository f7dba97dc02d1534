import { MAX_JOB_PIECE_COUNT } from '@/model/limits';

import { sumQuantities } from '../problem/problem';
import type { PlanningJob, PlanningOptions } from '../types';
import { Random } from './random';
import { WorkMeter } from './work-meter';

export interface SearchContext {
  meter: WorkMeter;
  random: Random;
}

/** The rest of the budget is left for building and validating the plans. */
export const SEARCH_DEADLINE = 0.95;

const SEED = 1;
const WORK_PER_PIECE = 120_000;
/** Up to this many pieces the budget is proportional to the job; beyond it, it grows ever more slowly. */
const PROPORTIONAL_PIECE_COUNT = 180;
const LARGE_JOB_EXPONENT = 0.3;

function getDefaultWorkLimit(pieceCount: number): number {
  const relativeSize = Math.max(pieceCount, 1) / PROPORTIONAL_PIECE_COUNT;
  return WORK_PER_PIECE * PROPORTIONAL_PIECE_COUNT * Math.min(relativeSize, relativeSize ** LARGE_JOB_EXPONENT);
}

/** Throws a RangeError where the job is too large to plan. */
export function createSearchContext(job: PlanningJob, { effort = 1, timeLimitMs }: PlanningOptions): SearchContext {
  const pieceCount = sumQuantities(job.parts);
  if (pieceCount > MAX_JOB_PIECE_COUNT) {
    throw new RangeError(`job.parts holds ${pieceCount} pieces; the maximum is ${MAX_JOB_PIECE_COUNT}`);
  }
  const workLimit = timeLimitMs === undefined ? effort * getDefaultWorkLimit(pieceCount) : Infinity;
  return { meter: new WorkMeter(workLimit, timeLimitMs), random: new Random(SEED) };
}
