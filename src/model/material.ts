import { z } from 'zod';

import { STOCK_KINDS, UNITS } from './enums';
import { dimensionSchema, idSchema, kerfSchema, nameSchema, timestampSchema, trimSchema } from './fields';

export const materialInputSchema = z.strictObject({
  name: nameSchema,
  kind: z.enum(STOCK_KINDS),
  /** The unit of this material's sizes, and of its stock, parts and plans. */
  unit: z.enum(UNITS),
  thickness: dimensionSchema,
  kerf: kerfSchema,
  edgeTrim: trimSchema,
  /** Only the default for new stock and parts; each piece's own grain decides rotation. */
  hasGrain: z.boolean(),
  /** Shortest side from which a leftover is worth keeping. */
  keepSize: dimensionSchema,
});
export type MaterialInput = z.infer<typeof materialInputSchema>;

export const materialSchema = materialInputSchema.extend({
  id: idSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deletedAt: timestampSchema.nullable(),
});
export type Material = z.infer<typeof materialSchema>;

/** What gives a stored size its meaning. */
export type SizeSystem = Pick<Material, 'kind' | 'unit'>;

export function hasSameSizeSystem(first: SizeSystem, second: SizeSystem): boolean {
  return first.kind === second.kind && first.unit === second.unit;
}
