import { formatSize } from '@/lib/length/format-length';
import { createOffcutCodes } from '@/lib/offcut-codes';
import { describeStockPiece } from '@/lib/text/labels';
import { formatCount, STOCK_NOUNS } from '@/lib/text/phrases';
import { assertSizeMatchesKind } from '@/model/geometry';
import type { Material } from '@/model/material';
import { type StockInput, stockInputSchema, type StockItem } from '@/model/stock';

import { type Reader, runCommand, type Transaction, type WorkflowContext } from '../context';
import { assertTrimFits, requireMaterial } from '../materials';
import { updateSettings } from '../settings';

export interface AddStockRequest {
  /** Becomes the first piece's ID. Made when the form opens, so that a repeated request adds nothing more. */
  newId: string;
  materialId: string;
  batches: StockInput[];
}

/** One available piece, as a batch of its own. */
export function createStockItem(
  id: string,
  materialId: string,
  { length, width, grain, origin, location }: Omit<StockInput, 'quantity'>,
  now: string,
): StockItem {
  return {
    id,
    materialId,
    batchId: id,
    length,
    width,
    quantity: 1,
    grain,
    origin,
    location,
    code: null,
    parentStockId: null,
    sourceSessionId: null,
    status: 'available',
    reservedForProjectId: null,
    needsCheck: false,
    createdAt: now,
    updatedAt: now,
    discardedAt: null,
  };
}

/** Codes of consumed pieces are not reused, so that a code in the history names one piece. */
export async function allocateOffcutCodes(reader: Reader, count: number): Promise<string[]> {
  return createOffcutCodes(await reader.stock.listDistinct('code'), count);
}

async function insertBatch(
  transaction: Transaction,
  material: Material,
  batchId: string,
  input: StockInput,
): Promise<StockItem[]> {
  const { device, now } = transaction;
  const pieces = Array.from({ length: input.quantity }, (_, index) =>
    createStockItem(index === 0 ? batchId : device.createId(), material.id, input, now),
  );

  if (input.origin === 'offcut') {
    const codes = await allocateOffcutCodes(transaction, pieces.length);
    pieces.forEach((piece, index) => {
      piece.code = codes[index];
      const summary = `Added the offcut ${describeStockPiece(piece, material.unit)} of ${material.name}`;
      transaction.recordEvent({ entityType: 'stock', entityId: piece.batchId, action: 'create', summary });
    });
  } else {
    for (const piece of pieces) piece.batchId = batchId;
    const count = formatCount(input.quantity, STOCK_NOUNS[material.kind]);
    const summary = `Added ${count} of ${material.name}, ${formatSize(input, material.unit)}`;
    transaction.recordEvent({ entityType: 'stock', entityId: batchId, action: 'create', summary });
  }

  await transaction.stock.save(pieces);
  if (input.origin === 'offcut') await updateSettings(transaction, { lastLocation: input.location });
  return pieces;
}

/** Returns the added pieces, or none for a repeated request. */
export function addStock(
  context: WorkflowContext,
  { newId, materialId, batches }: AddStockRequest,
): Promise<StockItem[]> {
  return runCommand(context, async (transaction) => {
    if (await transaction.stock.find(newId)) return [];
    const material = await requireMaterial(transaction, materialId);
    assertTrimFits(batches, material);

    const addedPieces: StockItem[] = [];
    for (const [index, batch] of batches.entries()) {
      assertSizeMatchesKind(batch, material.kind);
      const batchId = index === 0 ? newId : transaction.device.createId();
      addedPieces.push(...(await insertBatch(transaction, material, batchId, stockInputSchema.parse(batch))));
    }
    return addedPieces;
  });
}
