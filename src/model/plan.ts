import { z } from 'zod';

import { CUT_TYPES, STRATEGIES, UNPLACED_REASONS } from './enums';
import { coordinateSchema, countSchema, idSchema, nameSchema, rectangleSchema, timestampSchema } from './fields';
import { materialInputSchema } from './material';
import { partInputSchema } from './project';
import { stockItemSchema } from './stock';

const snapshotPartSchema = partInputSchema.extend({ id: idSchema });
export type SnapshotPart = z.infer<typeof snapshotPartSchema>;

const snapshotStockSchema = stockItemSchema.pick({
  id: true,
  length: true,
  width: true,
  grain: true,
  origin: true,
  code: true,
  location: true,
});
export type SnapshotStock = z.infer<typeof snapshotStockSchema>;

/** Everything needed to draw a plan, as it was when the plan was made. */
const planSnapshotSchema = z.strictObject({
  projectName: nameSchema,
  material: materialInputSchema.extend({ id: idSchema }),
  parts: z.array(snapshotPartSchema),
  /** The pieces that the plan opens, in layout order. */
  stock: z.array(snapshotStockSchema),
});
export type PlanSnapshot = z.infer<typeof planSnapshotSchema>;

export const planSchema = z.strictObject({
  id: idSchema,
  /** May name a deleted project: a plan that was ever chosen outlives it. */
  projectId: idSchema,
  strategy: z.enum(STRATEGIES),
  /** Every strategy that chose these layouts, `strategy` first. */
  strategies: z.array(z.enum(STRATEGIES)).min(1),
  /** Shared by the candidates of one planner run. */
  generationId: idSchema,
  createdAt: timestampSchema,
  newStockCount: countSchema,
  offcutCount: countSchema,
  utilizationPct: z.number().min(0).max(100),
  cutCount: countSchema,
  wasteArea: countSchema,
  searchEffort: countSchema,
  isNewStockCountOptimal: z.boolean(),
  newStockCountWithoutOffcuts: countSchema.nullable(),
  /** Hash of the sizes, grain and quantities of the stock that the planner could use. */
  stockFingerprint: z.string(),
  snapshot: planSnapshotSchema,
});
export type Plan = z.infer<typeof planSchema>;

export const partInstanceSchema = z.strictObject({ partId: idSchema, instance: countSchema });
export type PartInstance = z.infer<typeof partInstanceSchema>;

const placementSchema = partInstanceSchema.extend({ x: coordinateSchema, y: coordinateSchema, rotated: z.boolean() });
export type Placement = z.infer<typeof placementSchema>;

export const layoutSchema = z.strictObject({
  id: idSchema,
  planId: idSchema,
  stockItemId: idSchema,
  index: countSchema,
  placements: z.array(placementSchema),
  leftovers: z.array(rectangleSchema),
});
export type Layout = z.infer<typeof layoutSchema>;

export const cutStepSchema = z.strictObject({
  id: idSchema,
  planId: idSchema,
  layoutId: idSchema,
  /** Counts from 1 across the whole plan. */
  order: countSchema,
  type: z.enum(CUT_TYPES),
  axis: z.enum(['x', 'y', 'length']),
  position: coordinateSchema,
  /** The piece in hand. */
  piece: rectangleSchema,
  description: z.string(),
});
export type CutStep = z.infer<typeof cutStepSchema>;

export const unplacedPartSchema = partInstanceSchema.extend({
  id: idSchema,
  planId: idSchema,
  reason: z.enum(UNPLACED_REASONS),
});
export type UnplacedPart = z.infer<typeof unplacedPartSchema>;

/** A plan with all of its child records. */
export interface PlanRecords {
  plan: Plan;
  layouts: Layout[];
  steps: CutStep[];
  unplaced: UnplacedPart[];
}

export function getInstanceKey({ partId, instance }: PartInstance): string {
  return `${partId}:${instance}`;
}
