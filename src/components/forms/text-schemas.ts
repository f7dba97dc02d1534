import { z } from 'zod';

import { formatBareLength } from '@/lib/length/format-length';
import { type LengthPurpose, validateLength } from '@/lib/length/validate-length';
import type { Unit } from '@/model/enums';
import { QUANTITY_MESSAGE, quantitySchema } from '@/model/fields';
import type { Size } from '@/model/geometry';
import type { SizeSystem } from '@/model/material';

// These turn what is typed into the values that the model's own schemas accept.

export interface SizeText {
  length: string;
  width: string;
}

export function createLengthSchema(unit: Unit, purpose: LengthPurpose): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const validation = validateLength(text, unit, purpose);
    if (validation.isValid) return validation.value;
    context.addIssue({ code: 'custom', message: validation.message });
    return z.NEVER;
  });
}

export function createSizeSchemas(
  { kind, unit }: SizeSystem,
  purpose: LengthPurpose,
): { length: z.ZodType<number, string>; width: z.ZodType<number | null, string> } {
  const length = createLengthSchema(unit, purpose);
  return { length, width: kind === 'sheet' ? length : z.string().transform(() => null) };
}

export function createTrimmedSchema(schema: z.ZodString): z.ZodType<string, string> {
  return z.string().trim().pipe(schema);
}

/** An empty field means 1, as its placeholder shows. */
export const quantityTextSchema = z
  .string()
  .trim()
  .regex(/^\d*$/, QUANTITY_MESSAGE)
  .transform((text) => (text === '' ? 1 : Number(text)))
  .pipe(quantitySchema);

export function toSizeText(size: Size | undefined, unit: Unit): SizeText {
  return {
    length: size ? formatBareLength(size.length, unit) : '',
    width: size?.width ? formatBareLength(size.width, unit) : '',
  };
}

/** The size typed so far, or null while it is incomplete or invalid. */
export function parseSizeText(text: SizeText, { kind, unit }: SizeSystem): Size | null {
  const length = validateLength(text.length, unit, 'part');
  if (!length.isValid) return null;
  if (kind === 'linear') return { length: length.value, width: null };
  const width = validateLength(text.width, unit, 'part');
  return width.isValid ? { length: length.value, width: width.value } : null;
}
