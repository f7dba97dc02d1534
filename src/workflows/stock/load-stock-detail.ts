import type { Material } from '@/model/material';
import type { Project } from '@/model/project';
import type { StockItem } from '@/model/stock';

import { requireRecord, runQuery, type WorkflowContext } from '../context';
import { findOpenSession } from '../sessions/session-records';
import { listPossibleYields, type PossibleYield } from '../suggestions';
import { listStockLine } from './edit-stock';
import { type LineageEntry, loadLineage } from './lineage';

export interface StockDetail {
  piece: StockItem;
  quantity: number;
  material: Material;
  reservedFor: Project | null;
  /** The session that is cutting the project that holds this piece. */
  openSessionId: string | null;
  lineage: LineageEntry[];
  possibleYields: PossibleYield[];
}

export function loadStockDetail(context: WorkflowContext, pieceId: string): Promise<StockDetail | null> {
  return runQuery(context, async (reader) => {
    const piece = await reader.stock.find(pieceId);
    if (!piece) return null;
    const reservedFor = piece.reservedForProjectId ? await reader.projects.find(piece.reservedForProjectId) : null;
    const openSession = reservedFor && (await findOpenSession(reader, reservedFor.id));
    return {
      piece,
      quantity: (await listStockLine(reader, piece)).length,
      material: await requireRecord(reader.materials, piece.materialId, 'material'),
      reservedFor,
      openSessionId: openSession?.id ?? null,
      lineage: await loadLineage(reader, piece),
      possibleYields: await listPossibleYields(reader, piece),
    };
  });
}
