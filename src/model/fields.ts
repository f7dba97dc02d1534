import { z } from 'zod';

import { LENGTH_RANGES, MAX_NAME_LENGTH, MAX_NOTES_LENGTH, MAX_QUANTITY } from './limits';

function createRangeSchema({ min, max }: { min: number; max: number }): z.ZodInt {
  return z.int().min(min).max(max);
}

export const dimensionSchema = createRangeSchema(LENGTH_RANGES.dimension);
export const kerfSchema = createRangeSchema(LENGTH_RANGES.kerf);
export const trimSchema = createRangeSchema(LENGTH_RANGES.trim);
export const coordinateSchema = createRangeSchema(LENGTH_RANGES.coordinate);
export const countSchema = z.int().min(0);

export const QUANTITY_MESSAGE = `Enter a whole number from 1 to ${MAX_QUANTITY}.`;
export const quantitySchema = z.int(QUANTITY_MESSAGE).min(1, QUANTITY_MESSAGE).max(MAX_QUANTITY, QUANTITY_MESSAGE);

export const idSchema = z.guid();
/** UTC with milliseconds, so that text order is time order. */
export const timestampSchema = z.iso.datetime({ precision: 3 });

export const shortTextSchema = z.string().max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`);
export const nameSchema = shortTextSchema.min(1, 'Enter a name.');
export const notesSchema = z.string().max(MAX_NOTES_LENGTH, `Use at most ${MAX_NOTES_LENGTH} characters.`);

export const sizeFields = { length: dimensionSchema, width: dimensionSchema.nullable() };

export const rectangleSchema = z.strictObject({
  x: coordinateSchema,
  y: coordinateSchema,
  length: dimensionSchema,
  width: dimensionSchema,
});
