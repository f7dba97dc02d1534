import type { Strategy } from '@/model/enums';

import type { Score } from './score';

/** Negative where `first` is the better score. */
export type CompareScores = (first: Score, second: Score) => number;

function comparePlaced(first: Score, second: Score): number {
  return second.partArea - first.partArea || second.partCount - first.partCount;
}

function compareHandling(first: Score, second: Score): number {
  return first.crosscutFirstCount - second.crosscutFirstCount || first.fenceChangeCount - second.fenceChangeCount;
}

function compareFewerNew(first: Score, second: Score): number {
  return (
    comparePlaced(first, second) ||
    first.newCount - second.newCount ||
    first.areaCost - second.areaCost ||
    first.cutCount - second.cutCount ||
    second.gatheredValue - first.gatheredValue ||
    first.distinctLayoutCount - second.distinctLayoutCount ||
    compareHandling(first, second)
  );
}

function compareOffcutFirst(first: Score, second: Score): number {
  return (
    comparePlaced(first, second) ||
    first.newCount - second.newCount ||
    second.offcutPartArea - first.offcutPartArea ||
    first.offcutSizeCost - second.offcutSizeCost ||
    // Opening a larger sheet is no way to earn a larger leftover.
    first.areaCost - second.areaCost ||
    second.reusableArea - first.reusableArea ||
    compareFewerNew(first, second)
  );
}

function compareEasierCuts(first: Score, second: Score): number {
  return (
    comparePlaced(first, second) ||
    first.cutCount - second.cutCount ||
    // Easier handling alone is not worth another piece.
    first.newCount - second.newCount ||
    compareHandling(first, second) ||
    compareFewerNew(first, second)
  );
}

export const COMPARE_BY_STRATEGY: Record<Strategy, CompareScores> = {
  fewer_new: compareFewerNew,
  offcut_first: compareOffcutFirst,
  easier_cuts: compareEasierCuts,
};

/** `easier_cuts` may open 10% more new pieces than `fewer_new`, rounded up. */
export function getEasierCutsAllowance(fewestNewCount: number): number {
  return fewestNewCount + Math.ceil(fewestNewCount / 10);
}
