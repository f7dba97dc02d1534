import { getIds, groupBy } from '@/model/collections';
import type { StockItem } from '@/model/stock';

import { type Reader, requireRecord } from '../context';
import { loadProjectNames } from '../projects/project-records';

/** The cutting session that made an offcut. */
export interface PieceSource {
  sessionId: string;
  projectName: string;
  isProjectDeleted: boolean;
}

export interface LineageEntry {
  piece: StockItem;
  /** Generations below the first piece of the chain. */
  depth: number;
  source: PieceSource | null;
}

/** Maps each `sourceSessionId` of `pieces` to its source. */
export async function loadPieceSources(reader: Reader, pieces: StockItem[]): Promise<Map<string | null, PieceSource>> {
  const sessions = await reader.sessions.list({ id: pieces.flatMap((piece) => piece.sourceSessionId ?? []) });
  const projectNames = await loadProjectNames(
    reader,
    sessions.map((session) => session.projectId),
  );
  return new Map(
    sessions.map(({ id, projectId, projectName }) => [
      id,
      {
        sessionId: id,
        projectName: projectNames.get(projectId) ?? projectName,
        isProjectDeleted: !projectNames.has(projectId),
      },
    ]),
  );
}

async function listAncestors(reader: Reader, piece: StockItem): Promise<StockItem[]> {
  if (!piece.parentStockId) return [];
  const parent = await requireRecord(reader.stock, piece.parentStockId, 'piece');
  return [...(await listAncestors(reader, parent)), parent];
}

async function listDescendants(reader: Reader, parents: StockItem[]): Promise<StockItem[]> {
  const children = await reader.stock.list({ parentStockId: getIds(parents) });
  return children.length === 0 ? [] : [...children, ...(await listDescendants(reader, children))];
}

/** The chain from the bought piece down to `piece`, followed by its descendants, depth first. */
export async function loadLineage(reader: Reader, piece: StockItem): Promise<LineageEntry[]> {
  const pieces = [...(await listAncestors(reader, piece)), piece, ...(await listDescendants(reader, [piece]))];
  const sources = await loadPieceSources(reader, pieces);
  const childrenByParentId = groupBy(pieces, (member) => member.parentStockId);

  function listSubtree(root: StockItem, depth: number): LineageEntry[] {
    const children = childrenByParentId.get(root.id) ?? [];
    const entry = { piece: root, depth, source: sources.get(root.sourceSessionId) ?? null };
    return [entry, ...children.flatMap((child) => listSubtree(child, depth + 1))];
  }
  return listSubtree(pieces[0], 0);
}
