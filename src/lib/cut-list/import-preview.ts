import { groupBy } from '@/model/collections';
import { foldText } from '@/model/fold-text';
import type { Material } from '@/model/material';
import type { PartInput } from '@/model/project';

import type { RoundingDirection } from '../length/validate-length';
import { groupRowsByMaterial } from './group-rows';
import { findSkipReason, readRow, type RowProblem } from './read-row';
import type { SourceList, SourceRow } from './types';

export interface ImportDecisions {
  rounding: RoundingDirection | null;
  /** Set where the maker has said what a separator means. */
  decimalMark: SourceList['decimalMark'];
  /** Cells that the maker has corrected, by line. */
  corrections: Record<number, SourceRow['cells']>;
  /** The material for each group, by group name. Null leaves the group out. */
  materialIds: ReadonlyMap<string, string | null>;
}

export const NO_DECISIONS: ImportDecisions = {
  rounding: null,
  decimalMark: null,
  corrections: {},
  materialIds: new Map(),
};

export interface PreviewPart {
  line: number;
  part: PartInput;
  material: Material;
  notes: string[];
}

export interface PreviewProblem extends RowProblem {
  row: SourceRow;
  material: Material;
}

export interface ImportPreview {
  groups: { name: string; rowCount: number; material: Material | null }[];
  parts: PreviewPart[];
  problems: PreviewProblem[];
  skipped: { row: SourceRow; reason: string }[];
  /** Rows of groups that have no material. */
  unassignedRowCount: number;
}

interface ImportTargets {
  projectMaterial: Material;
  materials: Material[];
}

/** What importing `list` would do, given the maker's decisions so far. */
export function buildImportPreview(
  list: SourceList,
  { projectMaterial, materials }: ImportTargets,
  decisions: ImportDecisions,
): ImportPreview {
  const { rounding, corrections, materialIds } = decisions;
  const preview: ImportPreview = { groups: [], parts: [], problems: [], skipped: [], unassignedRowCount: 0 };
  const partRows: SourceRow[] = [];
  for (const row of list.rows) {
    const reason = findSkipReason(row);
    const correction = corrections[row.line];
    if (reason) preview.skipped.push({ row, reason });
    else partRows.push(correction ? { ...row, cells: { ...row.cells, ...correction }, doubt: undefined } : row);
  }

  const groups = groupRowsByMaterial(partRows);
  function findGroupMaterial(groupName: string): Material | undefined {
    if (materialIds.has(groupName)) return materials.find(({ id }) => id === materialIds.get(groupName));
    if (groups.length === 1) return projectMaterial;
    return [projectMaterial, ...materials].find(({ name }) => foldText(name) === foldText(groupName));
  }

  for (const { name, rows } of groups) {
    const material = findGroupMaterial(name) ?? null;
    preview.groups.push({ name, rowCount: rows.length, material });
    if (!material) {
      preview.unassignedRowCount += rows.length;
      continue;
    }
    const options = { ...material, decimalMark: decisions.decimalMark ?? list.decimalMark, rounding };
    for (const row of rows) {
      const reading = readRow(row, options);
      if (reading.status === 'part')
        preview.parts.push({ line: row.line, part: reading.part, material, notes: reading.notes });
      if (reading.status === 'problem') preview.problems.push({ ...reading, row, material });
      if (reading.status === 'skipped') preview.skipped.push({ row, reason: reading.reason });
    }
  }
  return preview;
}

export function groupPartsByMaterial(parts: PreviewPart[]): { materialId: string; parts: PartInput[] }[] {
  return [...groupBy(parts, ({ material }) => material.id)].map(([materialId, group]) => ({
    materialId,
    parts: group.map(({ part }) => part),
  }));
}
