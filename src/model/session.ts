import { z } from 'zod';

import { coordinateSchema, idSchema, nameSchema, sizeFields, timestampSchema } from './fields';
import { partInstanceSchema } from './plan';

export const OPEN_SESSION_STATUSES = ['active', 'paused'] as const;

export const sessionSchema = z.strictObject({
  id: idSchema,
  /** May name a deleted project; `projectName` then stands in for it. */
  projectId: idSchema,
  projectName: nameSchema,
  planId: idSchema,
  status: z.enum([...OPEN_SESSION_STATUSES, 'completed', 'abandoned']),
  /** Counts from 1. One past the last step means that only the remainders are left to choose. */
  currentStep: z.int().min(1),
  spoiledParts: z.array(partInstanceSchema),
  consumedStockIds: z.array(idSchema),
  followUpProjectId: idSchema.nullable(),
  startedAt: timestampSchema,
  endedAt: timestampSchema.nullable(),
  updatedAt: timestampSchema,
});
export type Session = z.infer<typeof sessionSchema>;

export const remainderSchema = z.strictObject({
  id: idSchema,
  sessionId: idSchema,
  layoutId: idSchema,
  x: coordinateSchema,
  y: coordinateSchema,
  ...sizeFields,
  kept: z.boolean(),
  newStockItemId: idSchema.nullable(),
});
export type Remainder = z.infer<typeof remainderSchema>;

export function isSessionOpen({ status }: Session): boolean {
  return status === 'active' || status === 'paused';
}
