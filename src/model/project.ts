import { z } from 'zod';

import { STOCK_KINDS } from './enums';
import { countSchema, idSchema, nameSchema, notesSchema, quantitySchema, sizeFields, timestampSchema } from './fields';

export const projectInputSchema = z.strictObject({ name: nameSchema, notes: notesSchema, materialId: idSchema });
export type ProjectInput = z.infer<typeof projectInputSchema>;

export const projectSchema = projectInputSchema.extend({
  id: idSchema,
  kind: z.enum(STOCK_KINDS),
  status: z.enum(['draft', 'planned', 'cutting', 'paused', 'completed']),
  chosenPlanId: idSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Project = z.infer<typeof projectSchema>;

export const partInputSchema = z.strictObject({
  label: nameSchema,
  ...sizeFields,
  quantity: quantitySchema,
  grainLocked: z.boolean(),
});
export type PartInput = z.infer<typeof partInputSchema>;

export const partSchema = partInputSchema.extend({
  id: idSchema,
  projectId: idSchema,
  sortIndex: countSchema,
  updatedAt: timestampSchema,
  removedAt: timestampSchema.nullable(),
});
export type Part = z.infer<typeof partSchema>;

/** Parts, material and plan can change until cutting starts. */
export function isProjectEditable({ status }: Project): boolean {
  return status === 'draft' || status === 'planned';
}

export function toPartInput({ label, length, width, quantity, grainLocked }: PartInput): PartInput {
  return { label, length, width, quantity, grainLocked };
}
