import { indexById } from '@/model/collections';
import type { Part } from '@/model/project';
import { isSessionOpen, type Session } from '@/model/session';
import type { StockItem } from '@/model/stock';
import type { CollectionRows, WorkshopData } from '@/model/workshop-data';

export type MutableCollectionName = 'materials' | 'projects' | 'parts' | 'sessions' | 'stock' | 'remainders';
export type MutableData = Pick<WorkshopData, MutableCollectionName>;
export type MergedRecords = { [Name in MutableCollectionName]: Map<string, CollectionRows[Name]> };

type PickVersion<Row> = (local: Row, incoming: Row) => Row;

/**
 * Picks the version that is further along its one-way life, as `getStage` measures it, and otherwise the newer one.
 * The result's `updatedAt` is the later of the two, so that it never runs backwards.
 */
function pickByStage<Row extends { updatedAt: string }>(getStage: (row: Row) => number = () => 0): PickVersion<Row> {
  return (local, incoming) => {
    const [older, newer] = incoming.updatedAt > local.updatedAt ? [local, incoming] : [incoming, local];
    return getStage(older) > getStage(newer) ? { ...older, updatedAt: newer.updatedAt } : newer;
  };
}

function getStockStage(piece: StockItem): number {
  if (piece.status === 'consumed') return 2;
  return piece.discardedAt ? 1 : 0;
}

/** An ended session outranks an open one; of two endings, the one that cut more wins. */
function getSessionStage(session: Session): number {
  if (isSessionOpen(session)) return 0;
  return session.currentStep + (session.status === 'completed' ? 1 : 0);
}

function pickSession(local: Session, incoming: Session): Session {
  const consumedStockIds = [...new Set([...local.consumedStockIds, ...incoming.consumedStockIds])];
  return { ...pickByStage(getSessionStage)(local, incoming), consumedStockIds };
}

function mergeRows<Row extends { id: string }>(
  local: Row[],
  incoming: Row[],
  pick: PickVersion<NoInfer<Row>>,
): Map<string, Row> {
  const merged = indexById(local);
  for (const row of incoming) {
    const localRow = merged.get(row.id);
    merged.set(row.id, localRow ? pick(localRow, row) : row);
  }
  return merged;
}

/** Merges record by record. The result may be inconsistent until `reconcileRecords` has run. */
export function mergeRecords(local: MutableData, incoming: MutableData): MergedRecords {
  return {
    materials: mergeRows(local.materials, incoming.materials, pickByStage()),
    projects: mergeRows(local.projects, incoming.projects, pickByStage()),
    parts: mergeRows(
      local.parts,
      incoming.parts,
      pickByStage((part: Part) => (part.removedAt ? 1 : 0)),
    ),
    sessions: mergeRows(local.sessions, incoming.sessions, pickSession),
    stock: mergeRows(local.stock, incoming.stock, pickByStage(getStockStage)),
    remainders: mergeRows(local.remainders, incoming.remainders, (localRow, row) => (row.kept ? row : localRow)),
  };
}
