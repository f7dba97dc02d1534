import { groupBy, indexById } from '@/model/collections';
import type { UnplacedReason } from '@/model/enums';
import { requireValue } from '@/model/errors';
import type { MaterialInput } from '@/model/material';
import type { Plan, SnapshotPart, UnplacedPart } from '@/model/plan';
import type { ClosestStock } from '@/planner/explain-unplaced';
import type { PlanningJob } from '@/planner/types';

import { formatLength, formatSize } from '../length/format-length';

/** All unplaced instances of one part. */
export interface UnplacedGroup {
  part: SnapshotPart;
  count: number;
  reason: UnplacedReason;
}

export function groupUnplacedParts(plan: Plan, unplaced: UnplacedPart[]): UnplacedGroup[] {
  const partById = indexById(plan.snapshot.parts);
  return [...groupBy(unplaced, (entry) => entry.partId)].map(([partId, entries]) => ({
    part: requireValue(partById.get(partId), `snapshot part ${partId}`),
    count: entries.length,
    reason: entries[0].reason,
  }));
}

function describeShortfall({ stock, shortfall, appliedTrim }: ClosestStock, { unit }: MaterialInput): string {
  const excesses = [
    shortfall.length > 0 && `${formatLength(shortfall.length, unit)} too long`,
    shortfall.width > 0 && `${formatLength(shortfall.width, unit)} too wide`,
  ];
  const side = shortfall.width > 0 ? 'edge' : 'end';
  const trimClause = appliedTrim > 0 ? ` once ${formatLength(appliedTrim, unit)} is trimmed from each ${side}` : '';
  return `${excesses.filter(Boolean).join(' and ')} for ${formatSize(stock, unit)}${trimClause}.`;
}

/** `closestStock` is null where the part's size is not the cause. */
export function describeUnplacedGroup(
  { part, count, reason }: UnplacedGroup,
  closestStock: ClosestStock | null,
  { material, job }: { material: MaterialInput; job: PlanningJob },
): string {
  if (reason === 'no_stock') return `No ${material.name} is recorded in your inventory.`;
  if (job.stock.length === 0) return `All of your ${material.name} is reserved or used up.`;
  if (closestStock === null) {
    const placedCount = part.quantity - count;
    return `The stock ran out ${placedCount === 0 ? 'before this part' : `after ${placedCount} of ${part.quantity}`}.`;
  }
  if (reason === 'too_large') return describeShortfall(closestStock, material);
  return `${formatSize(closestStock.stock, material.unit)} holds it only when turned, so it fits if grain is unlocked.`;
}
