import type { Bin, Problem } from '../problem/problem';
import type { Task, WorkMeter } from '../task/work-meter';
import type { PlanningJob } from '../types';
import type { Layout } from './layout';

/** The figures by which plans are ranked. Each is a sum over the plan's layouts. */
export interface Score {
  partArea: number;
  partCount: number;
  newCount: number;
  areaCost: number;
  cutCount: number;
  /** Sheets whose first cut after trimming is not a full-length rip. */
  crosscutFirstCount: number;
  fenceChangeCount: number;
  offcutPartArea: number;
  /** Part area on offcuts, weighted by the size of each offcut. It is lower where small offcuts are filled first. */
  offcutSizeCost: number;
  leftoverValue: number;
}

export function createEmptyScore(): Score {
  return {
    partArea: 0,
    partCount: 0,
    newCount: 0,
    areaCost: 0,
    cutCount: 0,
    crosscutFirstCount: 0,
    fenceChangeCount: 0,
    offcutPartArea: 0,
    offcutSizeCost: 0,
    leftoverValue: 0,
  };
}

const SCORE_KEYS = Object.keys(createEmptyScore()) as (keyof Score)[];

export function addScore(total: Score, score: Score, count: number): void {
  for (const key of SCORE_KEYS) total[key] += score[key] * count;
}

/** Zero below the keep size. It grows faster than area, so one large piece is worth more than its two halves. */
export function getLeftoverValue({ kind, keepSize }: PlanningJob, length: number, width: number): number {
  const shortestSide = kind === 'linear' || length < width ? length : width;
  return shortestSide < keepSize ? 0 : Math.round(length * width * Math.sqrt(shortestSide));
}

/** The side of a square of the same area, which keeps `offcutSizeCost` an exact integer. */
export function getOffcutSize(bin: Bin): number {
  return Math.round(Math.sqrt(bin.area));
}

export function* scoreLayout(problem: Problem, binIndex: number, layout: Layout, meter: WorkMeter): Task<Score> {
  const { job, items, bins } = problem;
  const bin = bins[binIndex];
  const score = createEmptyScore();
  for (const { itemIndex } of layout.placements) {
    score.partArea += items[itemIndex].partArea;
    if (meter.spend(2)) yield;
  }
  for (const { length, width } of layout.leftovers) {
    score.leftoverValue += getLeftoverValue(job, length, width);
    if (meter.spend(4)) yield;
  }
  let fenceSetting = 0;
  for (const { type, axis, position, piece } of layout.cuts) {
    if (type !== 'split') continue;
    if (fenceSetting === 0 && axis === 'x' && job.kind === 'sheet') score.crosscutFirstCount = 1;
    if (position - piece[axis] !== fenceSetting) score.fenceChangeCount++;
    fenceSetting = position - piece[axis];
    if (meter.spend(4)) yield;
  }
  score.partCount = layout.placements.length;
  score.newCount = Number(bin.isNew);
  score.areaCost = bin.areaCost;
  score.cutCount = layout.cuts.length;
  score.offcutPartArea = bin.isNew ? 0 : score.partArea;
  score.offcutSizeCost = score.offcutPartArea * getOffcutSize(bin);
  return score;
}
