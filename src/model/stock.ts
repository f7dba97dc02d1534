import { z } from 'zod';

import { idSchema, quantitySchema, shortTextSchema, sizeFields, timestampSchema } from './fields';
import { getShortestSide } from './geometry';

export const stockInputSchema = z.strictObject({
  ...sizeFields,
  quantity: quantitySchema,
  grain: z.enum(['along_length', 'none']),
  origin: z.enum(['new', 'offcut']),
  location: shortTextSchema,
});
export type StockInput = z.infer<typeof stockInputSchema>;

/** One physical piece. Pieces entered together share a `batchId`; an offcut is a batch of one. */
export const stockItemSchema = stockInputSchema.extend({
  id: idSchema,
  materialId: idSchema,
  batchId: idSchema,
  quantity: z.literal(1),
  /** Pencilled on an offcut, such as B7. */
  code: shortTextSchema.nullable(),
  parentStockId: idSchema.nullable(),
  sourceSessionId: idSchema.nullable(),
  status: z.enum(['available', 'reserved', 'consumed']),
  reservedForProjectId: idSchema.nullable(),
  /** Set where a merge found two accounts of how this piece, or its parent, was cut. */
  needsCheck: z.boolean(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  discardedAt: timestampSchema.nullable(),
});
export type StockItem = z.infer<typeof stockItemSchema>;

/** A project may plan with available stock and with its own reservations. */
export function isUsableStock(piece: StockItem, projectId: string | null): boolean {
  if (piece.status === 'reserved') return piece.reservedForProjectId === projectId;
  return piece.status === 'available' && piece.discardedAt === null && !piece.needsCheck;
}

export function canTakeTrim(piece: Pick<StockInput, 'length' | 'width' | 'origin'>, edgeTrim: number): boolean {
  return piece.origin === 'offcut' || 2 * edgeTrim < getShortestSide(piece);
}
