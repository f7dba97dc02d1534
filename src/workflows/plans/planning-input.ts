import { formatInteger } from '@/lib/text/phrases';
import { compareStrings, countPieces, groupBy } from '@/model/collections';
import { UserFacingError } from '@/model/errors';
import { MAX_JOB_PIECE_COUNT } from '@/model/limits';
import type { Material } from '@/model/material';
import type { SnapshotStock } from '@/model/plan';
import type { Part, Project } from '@/model/project';
import { canTakeTrim, IN_RACK_FILTER, isUsableStock, type StockItem } from '@/model/stock';
import type { PlanningJob, StockShape } from '@/planner/types';

import type { Reader } from '../context';
import { requireMaterial } from '../materials';
import { listProjectParts } from '../projects/project-records';

/** A planner job with the records behind its indexes. */
export interface PlanningInput {
  job: PlanningJob;
  project: Project;
  material: Material;
  parts: Part[];
  /** The interchangeable pieces behind each entry of `job.stock`. */
  stockGroups: StockItem[][];
  stockFingerprint: string;
}

export function toStockShape({
  length,
  width,
  origin,
  grain,
}: Omit<SnapshotStock, 'id' | 'code' | 'location'>): StockShape {
  return { length, width, isOffcut: origin === 'offcut', hasGrain: grain === 'along_length' };
}

export function assertJobWithinLimit(parts: Part[]): void {
  const pieceCount = countPieces(parts);
  if (pieceCount <= MAX_JOB_PIECE_COUNT) return;
  throw new UserFacingError(
    `This project has ${formatInteger(pieceCount)} pieces, and Sawrack plans up to ` +
      `${formatInteger(MAX_JOB_PIECE_COUNT)} at once. Split it into smaller projects.`,
  );
}

export async function loadPlanningInput(reader: Reader, project: Project): Promise<PlanningInput> {
  const { materialId } = project;
  const [material, parts, rack, recordCount] = await Promise.all([
    requireMaterial(reader, materialId),
    listProjectParts(reader, project.id),
    reader.stock.list({ ...IN_RACK_FILTER, materialId }),
    reader.stock.count({ materialId, discardedAt: null }),
  ]);
  const usableStock = rack.filter((piece) => isUsableStock(piece, project.id) && canTakeTrim(piece, material.edgeTrim));

  // Sorted, so that neither the plans nor the fingerprint depend on the order in which stock was entered.
  const groups = [
    ...groupBy(usableStock, ({ length, width, grain, origin }) => `${length},${width},${grain},${origin}`),
  ];
  groups.sort(([firstKey], [secondKey]) => compareStrings(firstKey, secondKey));
  const stockGroups = groups.map(([, pieces]) => pieces);
  const stockDescription = groups.map(([key, pieces]) => `${key},${pieces.length}`).join(';');

  const job: PlanningJob = {
    kind: material.kind,
    kerf: material.kerf,
    trim: material.edgeTrim,
    keepSize: material.keepSize,
    stock: stockGroups.map((pieces) => ({ ...toStockShape(pieces[0]), quantity: pieces.length })),
    parts: parts.map(({ length, width, quantity, grainLocked }) => ({ length, width, quantity, grainLocked })),
    hasUnavailableStock: recordCount > usableStock.length,
  };
  const stockFingerprint = await reader.device.computeSha256(stockDescription);
  return { job, project, material, parts, stockGroups, stockFingerprint };
}
