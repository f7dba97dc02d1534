import { z } from 'zod';

import { idSchema, quantitySchema, shortTextSchema, sizeFields, timestampSchema } from './fields';
import { getShortestSide } from './geometry';
import { updateRecord } from './timestamps';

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

type StockShapeFields = Pick<StockItem, 'length' | 'width' | 'grain'>;

/** Matches the pieces that are physically in the shop. */
export const IN_RACK_FILTER = { status: ['available', 'reserved'], discardedAt: null } as const;

/** A project may plan with available stock and with its own reservations. */
export function isUsableStock(piece: StockItem, projectId: string | null): boolean {
  if (piece.status === 'reserved') return piece.reservedForProjectId === projectId;
  return piece.status === 'available' && piece.discardedAt === null && !piece.needsCheck;
}

export function canTakeTrim(piece: Pick<StockInput, 'length' | 'width' | 'origin'>, edgeTrim: number): boolean {
  return piece.origin === 'offcut' || 2 * edgeTrim < getShortestSide(piece);
}

/** Pieces with the same key are shown and edited as one line with a quantity. */
export function getStockLineKey(piece: StockItem): string {
  const { batchId, length, width, grain, status, reservedForProjectId, needsCheck, discardedAt, location } = piece;
  return [batchId, length, width, grain, status, reservedForProjectId, needsCheck, discardedAt, location].join();
}

export function hasSameShape(first: StockShapeFields, second: StockShapeFields): boolean {
  return first.length === second.length && first.width === second.width && first.grain === second.grain;
}

/** Leaves `updatedAt`: a merge recomputes reservations, and one must not outrank a corrected size. */
export function setReservation(piece: StockItem, projectId: string | null): StockItem {
  return { ...piece, status: projectId ? 'reserved' : 'available', reservedForProjectId: projectId };
}

export function consumePiece(piece: StockItem, now: string): StockItem {
  return updateRecord(piece, { status: 'consumed', reservedForProjectId: null, discardedAt: null }, now);
}
