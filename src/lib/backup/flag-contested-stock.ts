import { groupBy, indexById } from '@/model/collections';
import { isSessionOpen, type Session } from '@/model/session';
import type { StockItem } from '@/model/stock';
import { updateRecord } from '@/model/timestamps';

import type { MergedRecords } from './merge-records';
import type { MergeContext } from './reconcile-records';

function groupConsumptions(sessions: Session[]): Map<string, string[]> {
  return groupBy(
    sessions.flatMap((session) => session.consumedStockIds),
    (pieceId) => pieceId,
  );
}

function listTwiceConsumedIds(records: MergedRecords, { local }: MergeContext): string[] {
  const localConsumptions = groupConsumptions(local.sessions);
  return [...groupConsumptions([...records.sessions.values()])]
    .filter(([pieceId, consumptions]) => consumptions.length > Math.max(1, localConsumptions.get(pieceId)?.length ?? 0))
    .map(([pieceId]) => pieceId);
}

/** Stock of a session that the two devices ended at different steps, so that their remainders may overlap. */
function listDivergentIds(records: MergedRecords, { local, incoming }: MergeContext): string[] {
  const localSessionById = indexById(local.sessions);
  const localStockById = indexById(local.stock);
  const sessionIdsWithNewOffcuts = new Set(
    incoming.stock.filter(({ id }) => !localStockById.has(id)).map((piece) => piece.sourceSessionId),
  );

  return incoming.sessions.flatMap((session) => {
    const localSession = localSessionById.get(session.id);
    if (!localSession || isSessionOpen(localSession) || localSession.currentStep === session.currentStep) return [];
    const isEndingReplaced = records.sessions.get(session.id)?.currentStep !== localSession.currentStep;
    if (!isEndingReplaced && !sessionIdsWithNewOffcuts.has(session.id)) return [];
    return session.consumedStockIds.filter((id) => localSession.consumedStockIds.includes(id));
  });
}

/** Stock cut by an open session that the merge ends, beyond what any ending made by the maker accounts for. */
function listInterruptedIds(records: MergedRecords, { local, incoming, listCutStockIds }: MergeContext): string[] {
  return [...groupBy([...local.sessions, ...incoming.sessions], ({ id }) => id)].flatMap(([id, versions]) => {
    if (!records.sessions.get(id)?.endedAt) return [];
    const endedStep = versions.find(({ endedAt }) => endedAt)?.currentStep ?? 0;
    return versions
      .filter((version) => isSessionOpen(version) && version.currentStep > endedStep)
      .flatMap(listCutStockIds);
  });
}

/**
 * Flags each piece for which this merge brings a second account of how it was cut, and the offcuts in the rack that
 * descend from it. A conflict that was known before is not flagged again.
 */
export function flagContestedStock(records: MergedRecords, context: MergeContext): void {
  const childrenByParentId = groupBy([...records.stock.values()], (piece) => piece.parentStockId);
  const listRackedDescendants = (pieceId: string): StockItem[] =>
    (childrenByParentId.get(pieceId) ?? [])
      .filter((child) => !child.discardedAt)
      .flatMap((child) => (child.status === 'consumed' ? listRackedDescendants(child.id) : [child]));

  const contestedIds = [listTwiceConsumedIds, listDivergentIds, listInterruptedIds].flatMap((listIds) =>
    listIds(records, context),
  );
  for (const pieceId of new Set(contestedIds)) {
    for (const piece of [records.stock.get(pieceId), ...listRackedDescendants(pieceId)]) {
      if (piece && !piece.needsCheck)
        records.stock.set(piece.id, updateRecord(piece, { needsCheck: true }, context.now));
    }
  }
}
