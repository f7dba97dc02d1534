import type { z } from 'zod';

import { auditEventSchema } from './audit';
import { materialSchema } from './material';
import { cutStepSchema, layoutSchema, planSchema, unplacedPartSchema } from './plan';
import { partSchema, projectSchema } from './project';
import { remainderSchema, sessionSchema } from './session';
import { stockItemSchema } from './stock';

/** The collections that a backup holds, parents before children. */
export const COLLECTION_SCHEMAS = {
  materials: materialSchema,
  plans: planSchema,
  projects: projectSchema,
  parts: partSchema,
  sessions: sessionSchema,
  stock: stockItemSchema,
  layouts: layoutSchema,
  steps: cutStepSchema,
  unplaced: unplacedPartSchema,
  remainders: remainderSchema,
  audit: auditEventSchema,
};

export type CollectionName = keyof typeof COLLECTION_SCHEMAS;
export const COLLECTION_NAMES = Object.keys(COLLECTION_SCHEMAS) as CollectionName[];

export type CollectionRows = { [Name in CollectionName]: z.infer<(typeof COLLECTION_SCHEMAS)[Name]> };
export type WorkshopData = { [Name in CollectionName]: CollectionRows[Name][] };
export type CollectionCounts = Record<CollectionName, number>;
