import type { Size } from '@/model/geometry';
import { MAX_QUANTITY } from '@/model/limits';
import type { StockInput } from '@/model/stock';
import { planPurchase } from '@/planner/plan-purchase';
import { runInSlices, type SliceObserver } from '@/planner/run-in-slices';
import type { KnownLayout } from '@/planner/types';

import { runQuery, type WorkflowContext } from '../context';
import { assertTrimFits } from '../materials';
import { requireEditableProject } from '../projects/project-records';
import { assertJobWithinLimit, loadPlanningInput, toStockShape } from './planning-input';

export interface ShoppingList {
  /** What to buy, ready for `addStock`. */
  batches: StockInput[];
  /** Pieces that fit none of the shop sizes. */
  unplacedCount: number;
  layouts: KnownLayout[];
}

function splitQuantity(quantity: number): number[] {
  const batchCount = Math.ceil(quantity / MAX_QUANTITY);
  return Array.from({ length: batchCount }, (_, index) => Math.min(MAX_QUANTITY, quantity - index * MAX_QUANTITY));
}

/** Works out what to buy on top of the project's usable stock. It stores nothing. */
export async function planShoppingList(
  context: WorkflowContext,
  { projectId, shopSizes }: { projectId: string; shopSizes: Size[] },
  observer: SliceObserver = {},
): Promise<ShoppingList> {
  const { job, material, parts } = await runQuery(context, async (reader) =>
    loadPlanningInput(reader, await requireEditableProject(reader, projectId)),
  );
  const grain = material.hasGrain ? 'along_length' : 'none';
  const offers = shopSizes.map(({ length, width }) => ({ length, width, grain, origin: 'new', location: '' }) as const);
  assertJobWithinLimit(parts);
  assertTrimFits(offers, material);

  const { quantities, unplacedCount, layouts } = await runInSlices(
    planPurchase(job, offers.map(toStockShape)),
    observer,
  );
  const batches = offers.flatMap((offer, index) =>
    splitQuantity(quantities[index]).map((quantity) => ({ ...offer, quantity })),
  );
  return { batches, unplacedCount, layouts };
}
