import { describeStockPiece } from '@/lib/text/labels';
import { formatCount } from '@/lib/text/phrases';
import { listFieldChanges } from '@/model/audit';
import { UserFacingError } from '@/model/errors';
import { assertSizeMatchesKind } from '@/model/geometry';
import { getStockLineKey, type StockInput, stockInputSchema, type StockItem } from '@/model/stock';
import { updateRecord } from '@/model/timestamps';

import { type Reader, requireRecord, runCommand, type WorkflowContext } from '../context';
import { assertTrimFits, requireMaterial } from '../materials';
import { createStockItem } from './add-stock';

interface StockLineUpdate {
  pieceId: string;
  /** An edit can join two lines, and a repeated request must not then discard the other line's pieces. */
  expectedUpdatedAt: string;
  input: StockInput;
}

/** The pieces that share an inventory line with `piece`, starting with it. */
export async function listStockLine(reader: Reader, piece: StockItem): Promise<StockItem[]> {
  const batch = await reader.stock.list({ batchId: piece.batchId });
  const lineKey = getStockLineKey(piece);
  return [piece, ...batch.filter((other) => other.id !== piece.id && getStockLineKey(other) === lineKey)];
}

function assertAvailable(piece: StockItem): void {
  if (piece.status !== 'available' || piece.discardedAt) {
    throw new UserFacingError('Stock that is reserved, consumed or removed can’t be changed.');
  }
}

/** Applies `input` to the whole inventory line of `pieceId`, adding or discarding pieces to reach its quantity. */
export function updateStockLine(
  context: WorkflowContext,
  { pieceId, expectedUpdatedAt, input }: StockLineUpdate,
): Promise<void> {
  return runCommand(context, async (transaction) => {
    const { device, now } = transaction;
    const piece = await requireRecord(transaction.stock, pieceId, 'stock');
    if (piece.updatedAt !== expectedUpdatedAt) return;
    assertAvailable(piece);
    const material = await requireMaterial(transaction, piece.materialId);
    const fixedFields = piece.origin === 'offcut' ? { origin: piece.origin, quantity: 1 } : { origin: piece.origin };
    const { quantity, ...fields } = stockInputSchema.parse({ ...input, ...fixedFields });
    assertSizeMatchesKind(fields, material.kind);
    assertTrimFits([fields], material);

    const line = await listStockLine(transaction, piece);
    const changes = listFieldChanges({ ...piece, quantity: line.length }, { ...fields, quantity });
    if (changes.length === 0) return;

    const addedPieces = Array.from({ length: quantity - line.length }, () => ({
      ...createStockItem(device.createId(), material.id, fields, now),
      batchId: piece.batchId,
    }));
    await transaction.stock.save([
      ...line.slice(0, quantity).map((retained) => updateRecord(retained, fields, now)),
      ...line.slice(quantity).map((surplus) => updateRecord(surplus, { discardedAt: now }, now)),
      ...addedPieces,
    ]);
    transaction.recordEvent({
      entityType: 'stock',
      entityId: piece.batchId,
      action: 'update',
      summary: `Changed ${describeStockPiece(piece, material.unit)} of ${material.name}`,
      changes,
      unit: material.unit,
    });
  });
}

export function discardStockLine(context: WorkflowContext, pieceId: string): Promise<void> {
  return runCommand(context, async (transaction) => {
    const { now } = transaction;
    const piece = await requireRecord(transaction.stock, pieceId, 'stock');
    if (piece.discardedAt) return;
    assertAvailable(piece);
    const material = await requireMaterial(transaction, piece.materialId);
    const line = await listStockLine(transaction, piece);
    await transaction.stock.save(line.map((member) => updateRecord(member, { discardedAt: now }, now)));
    transaction.recordEvent({
      entityType: 'stock',
      entityId: piece.batchId,
      action: 'delete',
      summary: `Removed ${formatCount(line.length, 'piece')} of ${material.name}, ${describeStockPiece(piece, material.unit)}`,
    });
  });
}
