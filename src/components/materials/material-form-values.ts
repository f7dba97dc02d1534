import { zodResolver } from '@hookform/resolvers/zod';
import type { Resolver } from 'react-hook-form';
import { z } from 'zod';

import { DEFAULT_KERF } from '@/constants/presets';
import { formatBareLength } from '@/lib/length/format-length';
import { DEFAULT_KEEP_SIZE } from '@/model/defaults';
import { STOCK_KINDS, UNITS } from '@/model/enums';
import { idSchema, nameSchema } from '@/model/fields';
import { type MaterialInput, materialInputSchema, type SizeSystem } from '@/model/material';

import { createLengthSchema, createTrimmedSchema } from '../forms/text-schemas';

type LengthName = 'thickness' | 'kerf' | 'edgeTrim' | 'keepSize';
export type MaterialValues = Omit<MaterialInput, LengthName> & Record<LengthName, string>;

/** The route parameters with which another form presets a new material. */
export const materialPresetSchema = z
  .object({ newId: idSchema, name: z.string(), kind: z.enum(STOCK_KINDS), unit: z.enum(UNITS) })
  .partial()
  .catch({});
export type MaterialPreset = z.infer<typeof materialPresetSchema>;

/** The unit is itself a field of the form, so the schema is built for each validation. */
export const resolveMaterialForm: Resolver<MaterialValues, unknown, MaterialInput> = (values, context, options) => {
  const schema = materialInputSchema.extend({
    name: createTrimmedSchema(nameSchema),
    thickness: createLengthSchema(values.unit, 'other'),
    kerf: createLengthSchema(values.unit, 'kerf'),
    edgeTrim: createLengthSchema(values.unit, 'trim'),
    keepSize: createLengthSchema(values.unit, 'other'),
  });
  return zodResolver(schema)(values, context, options);
};

export function toMaterialValues(material: MaterialInput): MaterialValues {
  const { name, kind, unit, hasGrain } = material;
  const toText = (field: LengthName): string => formatBareLength(material[field], unit);
  return {
    name,
    kind,
    unit,
    hasGrain,
    thickness: toText('thickness'),
    kerf: toText('kerf'),
    edgeTrim: toText('edgeTrim'),
    keepSize: toText('keepSize'),
  };
}

export function getDefaultLengths({ kind, unit }: SizeSystem): Record<LengthName, string> {
  return {
    thickness: '',
    kerf: formatBareLength(DEFAULT_KERF[unit], unit),
    edgeTrim: '0',
    keepSize: formatBareLength(DEFAULT_KEEP_SIZE[unit][kind], unit),
  };
}

export function getNewMaterialValues(preset: MaterialPreset, preferredUnit: SizeSystem['unit']): MaterialValues {
  const { name = '', kind = 'sheet', unit = preferredUnit } = preset;
  return { name, kind, unit, hasGrain: false, ...getDefaultLengths({ kind, unit }) };
}
