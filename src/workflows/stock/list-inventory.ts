import type { Filter } from '@/db/repository';
import { groupBy, indexById } from '@/model/collections';
import { requireValue } from '@/model/errors';
import { foldText } from '@/model/fold-text';
import type { Material } from '@/model/material';
import { getStockLineKey, IN_RACK_FILTER, type StockItem } from '@/model/stock';

import { type Reader, runQuery, type WorkflowContext } from '../context';
import { loadProjectNames } from '../projects/project-records';

export type InventoryCategory = 'in_rack' | 'new' | 'offcut' | 'consumed' | 'needs_check';

export interface InventoryFilter {
  materialId: string | null;
  category: InventoryCategory;
  /** Matches the start of a code, or any part of a location. */
  searchText: string;
  /** The most batches to return, newest first. */
  batchLimit: number;
}

export interface InventoryLine {
  /** Stands for all `quantity` pieces of the line. */
  piece: StockItem;
  quantity: number;
  material: Material;
  reservedForName: string | null;
}

export interface Inventory {
  lines: InventoryLine[];
  hasMore: boolean;
  pieceCount: number;
  needsCheckCount: number;
}

const CATEGORY_FILTERS: Record<InventoryCategory, Filter<StockItem>> = {
  in_rack: IN_RACK_FILTER,
  new: { ...IN_RACK_FILTER, origin: 'new' },
  offcut: { ...IN_RACK_FILTER, origin: 'offcut' },
  consumed: { status: 'consumed' },
  needs_check: { needsCheck: true, discardedAt: null },
};

/** A whole code wins over a location, and a location over the start of a code. */
async function buildSearchFilter(reader: Reader, searchText: string): Promise<Filter<StockItem>> {
  if (searchText === '') return {};
  const code = searchText.toUpperCase();
  const codes = (await reader.stock.listDistinct('code')).filter((other) => other?.startsWith(code) ?? false);
  if (codes.includes(code)) return { code };
  const locations = await reader.stock.listDistinct('location');
  const matchingLocations = locations.filter((location) => foldText(location).includes(foldText(searchText)));
  return matchingLocations.length > 0
    ? { location: matchingLocations }
    : { code: codes.filter((other) => other !== null) };
}

export function listInventory(context: WorkflowContext, request: InventoryFilter): Promise<Inventory> {
  return runQuery(context, async (reader) => {
    const filter = {
      ...CATEGORY_FILTERS[request.category],
      ...(request.materialId ? { materialId: request.materialId } : {}),
      ...(await buildSearchFilter(reader, request.searchText.trim())),
    };
    const [batchIds, pieceCount, needsCheckCount, materials] = await Promise.all([
      reader.queries.listNewestBatchIds(filter, request.batchLimit),
      reader.stock.count(filter),
      reader.stock.count(CATEGORY_FILTERS.needs_check),
      reader.materials.list(),
    ]);
    const pieces = await reader.stock.list({ ...filter, batchId: batchIds });
    const materialById = indexById(materials);
    const projectNames = await loadProjectNames(
      reader,
      pieces.map((piece) => piece.reservedForProjectId),
    );

    const lines = [...groupBy(pieces, getStockLineKey).values()].reverse().map(([piece, ...others]) => ({
      piece,
      quantity: 1 + others.length,
      material: requireValue(materialById.get(piece.materialId), `material ${piece.materialId}`),
      reservedForName: projectNames.get(piece.reservedForProjectId) ?? null,
    }));
    return { lines, hasMore: pieces.length < pieceCount, pieceCount, needsCheckCount };
  });
}
