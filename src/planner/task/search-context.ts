import { countPieces, sumBy } from '@/model/collections';
import { MAX_JOB_PIECE_COUNT } from '@/model/limits';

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
const WORK_PER_PIECE = 95_000;
/** Up to this many pieces the budget is proportional to the job; beyond it, it grows ever more slowly. */
const PROPORTIONAL_PIECE_COUNT = 190;
const LARGE_JOB_EXPONENT = 0.28;
/** Further copies of a part hardly make a job harder. */
const MAX_FULL_WEIGHT_QUANTITY = 30;
const FURTHER_COPY_WEIGHT = 0.02;
/** A choice of stock makes a small job count as larger, up to this many pieces. */
const SMALL_JOB_PIECE_COUNT = 45;
/** Below this many pieces there are so few arrangements that the budget shrinks faster than the job. */
const TINY_JOB_PIECE_COUNT = 8;

function getDefaultWorkLimit({ parts, stock }: PlanningJob, pieceCount: number): number {
  const fullWeightCount = sumBy(parts, (part) => Math.min(part.quantity, MAX_FULL_WEIGHT_QUANTITY));
  const partWeight = fullWeightCount + FURTHER_COPY_WEIGHT * (pieceCount - fullWeightCount);
  const smallJobWeight = Math.min(partWeight + Math.min(stock.length, 2 * partWeight), SMALL_JOB_PIECE_COUNT);
  const tinyJobFactor = Math.min(1, pieceCount / TINY_JOB_PIECE_COUNT);
  const relativeSize = (tinyJobFactor * Math.max(partWeight, smallJobWeight)) / PROPORTIONAL_PIECE_COUNT;
  return WORK_PER_PIECE * PROPORTIONAL_PIECE_COUNT * Math.min(relativeSize, relativeSize ** LARGE_JOB_EXPONENT);
}

/** Throws a RangeError where the job is too large to plan. */
export function createSearchContext(job: PlanningJob, { effort = 1, timeLimitMs }: PlanningOptions): SearchContext {
  const pieceCount = countPieces(job.parts);
  if (pieceCount > MAX_JOB_PIECE_COUNT) {
    throw new RangeError(`job.parts holds ${pieceCount} pieces; the maximum is ${MAX_JOB_PIECE_COUNT}`);
  }
  const workLimit = timeLimitMs === undefined ? Math.max(1, effort * getDefaultWorkLimit(job, pieceCount)) : Infinity;
  return { meter: new WorkMeter(workLimit, timeLimitMs), random: new Random(SEED) };
}
