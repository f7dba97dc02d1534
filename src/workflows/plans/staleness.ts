import { indexById } from '@/model/collections';
import type { Plan } from '@/model/plan';
import type { PartInput } from '@/model/project';
import { hasSameShape } from '@/model/stock';

import type { PlanningInput } from './planning-input';

/** Labels and order are left out, because they do not change a layout. */
function getPartsKey(parts: PartInput[]): string {
  return parts
    .map(({ length, width, quantity, grainLocked }) => `${length},${width},${quantity},${grainLocked}`)
    .sort()
    .join(';');
}

/** True where cutting `plan` would no longer give the project's parts. */
export function hasJobChanged(
  { snapshot }: Plan,
  { material, parts }: Pick<PlanningInput, 'material' | 'parts'>,
): boolean {
  return (
    snapshot.material.id !== material.id ||
    snapshot.material.kerf !== material.kerf ||
    snapshot.material.edgeTrim !== material.edgeTrim ||
    getPartsKey(snapshot.parts) !== getPartsKey(parts)
  );
}

/** A stale candidate cannot be chosen. */
export function isPlanStale(plan: Plan, input: PlanningInput): boolean {
  if (hasJobChanged(plan, input) || plan.stockFingerprint !== input.stockFingerprint) return true;
  // Equal totals can still hide a swap: another project took a planned piece and an equal one was added.
  const usableById = indexById(input.stockGroups.flat());
  return plan.snapshot.stock.some((planned) => {
    const piece = usableById.get(planned.id);
    return !piece || !hasSameShape(piece, planned);
  });
}
