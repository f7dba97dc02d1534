import type { FieldChange, FieldValue } from '@/model/audit';
import type { Unit } from '@/model/enums';

import { formatLength } from '../length/format-length';

const LENGTH_FIELD_LABELS: Record<string, string> = {
  length: 'Length',
  width: 'Width',
  thickness: 'Thickness',
  kerf: 'Kerf',
  edgeTrim: 'Edge trim',
  keepSize: 'Keep size',
};

const FIELD_LABELS: Record<string, string> = {
  ...LENGTH_FIELD_LABELS,
  name: 'Name',
  label: 'Label',
  notes: 'Notes',
  material: 'Material',
  quantity: 'Quantity',
  location: 'Location',
  hasGrain: 'Has grain',
  grain: 'Grain',
  grainLocked: 'Grain locked',
};

function formatFieldValue(field: string, value: FieldValue, unit: Unit | undefined): string {
  if (value === null || value === '') return 'none';
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  if (typeof value === 'number' && unit && field in LENGTH_FIELD_LABELS) return formatLength(value, unit);
  return field === 'grain' && value === 'along_length' ? 'along the length' : String(value);
}

/** `Kerf: 3 mm → 4 mm`. */
export function describeChange({ field, from, to }: FieldChange, unit: Unit | undefined): string {
  return `${FIELD_LABELS[field] ?? 'Value'}: ${formatFieldValue(field, from, unit)} → ${formatFieldValue(field, to, unit)}`;
}
