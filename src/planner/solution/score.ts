import type { Bin, Problem } from '../problem/problem';
import type { Task, WorkMeter } from '../task/work-meter';
import type { PlanningJob } from '../types';
import type { Pattern } from './cut-tree';
import type { Layout } from './layout';

/** The figures by which plans are ranked. */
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
  gatheredValue: number;
  reusableArea: number;
  /** Layouts that differ from each other. */
  distinctLayoutCount: number;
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
    gatheredValue: 0,
    reusableArea: 0,
    distinctLayoutCount: 0,
  };
}

const SCORE_KEYS = Object.keys(createEmptyScore()) as (keyof Score)[];

export function addScore(total: Score, score: Score, count: number): void {
  for (const key of SCORE_KEYS) total[key] += score[key] * count;
}

/** Values a leftover of the given size. */
export type GetLeftoverValue = (job: PlanningJob, length: number, width: number) => number;

/** The margin that later jobs can be expected to waste on each side of a leftover, relative to the keep size. */
const RELATIVE_WASTE_MARGIN = 0.65;

/** It grows faster than area, so that one large leftover is worth more than its two halves. */
export const getGatheredValue: GetLeftoverValue = (_, length, width) => {
  const area = length * width;
  return Math.round(area * Math.sqrt(area));
};

/** The area that later jobs can be expected to get from a leftover: none from a sliver, little from a thin strip. */
export const getReusableArea: GetLeftoverValue = ({ kind, keepSize }, length, width) => {
  if (length < keepSize || (kind === 'sheet' && width < keepSize)) return 0;
  const margin = Math.floor(RELATIVE_WASTE_MARGIN * keepSize);
  return (length - margin) * (kind === 'sheet' ? width - margin : 1);
};

/** A bar's length, or the side of a square of a sheet's area. It is an integer, so that sums of it are exact. */
export function getOffcutSize({ length, width, area }: Bin): number {
  return width === 1 ? length : Math.round(Math.sqrt(area));
}

export function* scoreLayout(
  { job, bins }: Problem,
  { binIndex, root }: Pattern,
  layout: Layout,
  meter: WorkMeter,
): Task<Score> {
  const bin = bins[binIndex];
  const score = createEmptyScore();
  for (const { length, width } of layout.leftovers) {
    score.gatheredValue += getGatheredValue(job, length, width);
    score.reusableArea += getReusableArea(job, length, width);
    if (meter.spend(8)) yield;
  }
  let fenceSetting = 0;
  for (const { type, axis, position, piece } of layout.cuts) {
    if (type !== 'split') continue;
    if (fenceSetting === 0 && axis === 'x' && job.kind === 'sheet') score.crosscutFirstCount = 1;
    if (position - piece[axis] !== fenceSetting) score.fenceChangeCount++;
    fenceSetting = position - piece[axis];
    if (meter.spend(4)) yield;
  }
  score.partArea = root.partArea;
  score.partCount = root.itemCount;
  score.newCount = Number(bin.isNew);
  score.areaCost = bin.areaCost;
  score.cutCount = layout.cuts.length;
  score.offcutPartArea = bin.isNew ? 0 : score.partArea;
  score.offcutSizeCost = score.offcutPartArea * getOffcutSize(bin);
  return score;
}
