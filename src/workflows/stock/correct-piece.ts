import { z } from 'zod';

import { formatSize } from '@/lib/length/format-length';
import { describeStockPiece } from '@/lib/text/labels';
import { listFieldChanges } from '@/model/audit';
import { UserFacingError } from '@/model/errors';
import { sizeFields } from '@/model/fields';
import { assertSizeMatchesKind, type Size } from '@/model/geometry';
import type { StockItem } from '@/model/stock';
import { updateRecord } from '@/model/timestamps';

import { requireRecord, runCommand, type Transaction, type WorkflowContext } from '../context';
import { assertTrimFits, requireMaterial } from '../materials';
import { releaseChosenPlan } from '../plans/reservations';
import { requireEditableProject } from '../projects/project-records';

export interface CorrectionResult {
  /** The project that lost its plan to the correction and needs a new one. */
  releasedProjectId: string | null;
}

/** Saves a correction. A plan that counted on the piece no longer holds, so all of its stock is released. */
async function applyCorrection(
  transaction: Transaction,
  piece: StockItem,
  changes: Partial<StockItem>,
): Promise<CorrectionResult> {
  if (piece.status === 'consumed' || piece.discardedAt)
    throw new UserFacingError('That piece is no longer in the rack.');
  const releasedProjectId = piece.reservedForProjectId;
  if (releasedProjectId) {
    await releaseChosenPlan(transaction, await requireEditableProject(transaction, releasedProjectId));
  }
  const released = { status: 'available', reservedForProjectId: null, needsCheck: false } as const;
  await transaction.stock.save([updateRecord(piece, { ...changes, ...released }, transaction.now)]);
  return { releasedProjectId };
}

export function reportPieceMissing(context: WorkflowContext, pieceId: string): Promise<CorrectionResult> {
  return runCommand(context, async (transaction) => {
    const piece = await requireRecord(transaction.stock, pieceId, 'piece');
    if (piece.discardedAt) return { releasedProjectId: null };
    const material = await requireMaterial(transaction, piece.materialId);
    const summary = `Couldn’t find ${describeStockPiece(piece, material.unit)} of ${material.name}`;
    transaction.recordEvent({ entityType: 'stock', entityId: piece.batchId, action: 'delete', summary });
    return applyCorrection(transaction, piece, { discardedAt: transaction.now });
  });
}

export function correctPieceSize(
  context: WorkflowContext,
  request: { pieceId: string; size: Size },
): Promise<CorrectionResult> {
  return runCommand(context, async (transaction) => {
    const size = z.object(sizeFields).parse(request.size);
    const piece = await requireRecord(transaction.stock, request.pieceId, 'piece');
    const changes = listFieldChanges(piece, size);
    if (changes.length === 0) return { releasedProjectId: null };

    const material = await requireMaterial(transaction, piece.materialId);
    assertSizeMatchesKind(size, material.kind);
    assertTrimFits([{ ...piece, ...size }], material);
    transaction.recordEvent({
      entityType: 'stock',
      entityId: piece.batchId,
      action: 'update',
      summary: `Measured ${piece.code ?? 'a piece'} of ${material.name} again: ${formatSize(size, material.unit)}`,
      changes,
      unit: material.unit,
    });
    return applyCorrection(transaction, piece, size);
  });
}

/** Clears the flag that a merge set, once the maker has compared the record with the rack. */
export function confirmPieceChecked(context: WorkflowContext, pieceId: string): Promise<void> {
  return runCommand(context, async (transaction) => {
    const piece = await requireRecord(transaction.stock, pieceId, 'piece');
    if (!piece.needsCheck) return;
    const material = await requireMaterial(transaction, piece.materialId);
    await transaction.stock.save([updateRecord(piece, { needsCheck: false }, transaction.now)]);
    const summary = `Checked ${describeStockPiece(piece, material.unit)} of ${material.name}`;
    transaction.recordEvent({ entityType: 'stock', entityId: piece.batchId, action: 'update', summary });
  });
}
