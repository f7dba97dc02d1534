import { z } from 'zod';

import { UNITS } from './enums';
import { idSchema, timestampSchema } from './fields';

const fieldValueSchema = z.union([z.string(), z.number(), z.boolean(), z.null()]);
export type FieldValue = z.infer<typeof fieldValueSchema>;

const fieldChangeSchema = z.strictObject({ field: z.string(), from: fieldValueSchema, to: fieldValueSchema });
export type FieldChange = z.infer<typeof fieldChangeSchema>;

export const auditEventSchema = z.strictObject({
  id: idSchema,
  at: timestampSchema,
  entityType: z.enum(['material', 'stock', 'project', 'part', 'plan', 'session', 'backup', 'settings']),
  /** For stock, the batch. */
  entityId: z.string(),
  action: z.enum(['create', 'update', 'delete', 'step_done', 'step_undo', 'remainder_kept', 'import']),
  detail: z.strictObject({
    /** The sentence that History shows. It is stored because the records that it names may be deleted later. */
    summary: z.string(),
    planId: idSchema.optional(),
    changes: z.array(fieldChangeSchema).optional(),
    /** The unit of the lengths in `changes`. */
    unit: z.enum(UNITS).optional(),
  }),
});
export type AuditEvent = z.infer<typeof auditEventSchema>;

/** Lists each field of `next` whose value differs from that in `previous`. */
export function listFieldChanges<Fields extends Record<string, FieldValue>>(
  previous: NoInfer<Fields>,
  next: Fields,
): FieldChange[] {
  return Object.keys(next)
    .filter((field) => previous[field] !== next[field])
    .map((field) => ({ field, from: previous[field], to: next[field] }));
}
