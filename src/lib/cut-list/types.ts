import type { DecimalMark } from '../length/parse-number';
import type { WrittenUnit } from '../length/written-unit';

export const COLUMN_ROLE_LABELS = {
  label: 'Label',
  length: 'Length',
  width: 'Width',
  size: 'Length × width',
  quantity: 'Quantity',
  material: 'Material',
  thickness: 'Thickness',
  grain: 'Grain',
  rotation: 'Can rotate',
  unit: 'Unit',
  enabled: 'Included',
  rowType: 'Type of row',
  ignored: 'Not used',
};
export type ColumnRole = keyof typeof COLUMN_ROLE_LABELS;

export interface Column {
  header: string;
  role: ColumnRole;
  unit: WrittenUnit | null;
}

/** One line of a list, sorted into roles but not yet read as numbers. */
export interface SourceRow {
  line: number;
  text: string;
  cells: Partial<Record<ColumnRole, string>>;
  /** Units that the header gives for the length and the width. */
  units: Partial<Record<ColumnRole, WrittenUnit | null>>;
  /** Set where the line is known not to be a part. */
  skipReason?: string;
  /** Set where the line cannot be divided into fields with confidence. */
  doubt?: string;
}

export interface SourceList {
  /** Empty for typed lines. */
  columns: (Column & { sample: string })[];
  /** Every line that is neither blank nor a header. */
  rows: SourceRow[];
  decimalMark: DecimalMark | null;
  /** What the reader had to assume about the list as a whole. */
  notes: string[];
}
