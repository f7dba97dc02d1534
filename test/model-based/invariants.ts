import assert from 'node:assert/strict';

import { toCanonicalJson } from '@/lib/backup/canonical-json';
import { listIntegrityRules } from '@/lib/backup/integrity-rules';
import { computeAreaBreakdown } from '@/lib/plan/area-breakdown';
import { buildLayoutViews } from '@/lib/plan/layout-view';
import { compareStrings, getIds, indexById } from '@/model/collections';
import { isSessionOpen, type Remainder } from '@/model/session';
import { COLLECTION_NAMES, type WorkshopData } from '@/model/workshop-data';

export function serializeData(data: WorkshopData): string {
  return toCanonicalJson(
    COLLECTION_NAMES.map((name) => [...data[name]].sort((first, second) => compareStrings(first.id, second.id))),
  );
}

export function assertSameData(actual: WorkshopData, expected: WorkshopData, description: string): void {
  assert.ok(serializeData(actual) === serializeData(expected), description);
}

/** What holds in every reachable state. */
export function assertStateInvariants(data: WorkshopData): void {
  for (const rule of listIntegrityRules(data)) assert.ok(rule.isSatisfied(), rule.name);

  for (const { discardedAt, status } of data.stock) {
    assert.ok(
      !discardedAt || status === 'available',
      'a piece is exactly one of available, reserved, consumed and discarded',
    );
  }
  for (const plan of data.plans) {
    const [layouts, steps] = [data.layouts.filter(({ planId }) => planId === plan.id), data.steps];
    for (const view of buildLayoutViews({ plan, layouts, steps })) {
      const { part, keepable, scrap, kerf, trim, stock } = computeAreaBreakdown([view]);
      assert.equal(part + keepable + scrap + kerf + trim, stock, 'the regions of a layout add up to its stock');
    }
  }
}

/** What holds from one state to the next, except across Replace and Erase. `source` is a state that went into `after`. */
export function assertNothingUndone(source: WorkshopData, after: WorkshopData): void {
  const stockById = indexById(after.stock);
  for (const { id, status, discardedAt } of source.stock) {
    const piece = stockById.get(id);
    assert.ok(piece, 'a piece that was entered stays on record');
    assert.ok(status !== 'consumed' || piece.status === 'consumed', 'consumed stock stays consumed');
    assert.ok(
      !discardedAt || piece.discardedAt || piece.status === 'consumed',
      'discarded stock stays out of the rack',
    );
  }

  const openSessionIds = getIds(after.sessions.filter(isSessionOpen));
  assert.ok(
    source.sessions.every((session) => isSessionOpen(session) || !openSessionIds.includes(session.id)),
    'an ended session stays ended',
  );
  const livePartIds = getIds(after.parts.filter(({ removedAt }) => !removedAt));
  assert.ok(
    source.parts.every(({ id, removedAt }) => !removedAt || !livePartIds.includes(id)),
    'a removed part stays removed',
  );
  const eventIds = new Set(getIds(after.audit));
  assert.ok(
    source.audit.every(({ id }) => eventIds.has(id)),
    'the audit log only grows',
  );

  for (const name of ['materials', 'stock', 'projects', 'parts', 'sessions'] as const) {
    const rowById = indexById<{ id: string; updatedAt: string }>(after[name]);
    for (const { id, updatedAt } of source[name])
      assert.ok((rowById.get(id)?.updatedAt ?? updatedAt) >= updatedAt, `${name}.updatedAt never runs backwards`);
  }
}

function doRemaindersOverlap(first: Remainder, second: Remainder): boolean {
  const overlapsInLength = first.x < second.x + second.length && second.x < first.x + first.length;
  return overlapsInLength && first.y < second.y + (second.width ?? 1) && second.y < first.y + (first.width ?? 1);
}

/** Pairs of racked, unflagged offcuts that claim the same region of one parent. */
function listDoubleCountedOffcuts({ stock, remainders }: WorkshopData): string[] {
  const rack = indexById(
    stock.filter((piece) => piece.status !== 'consumed' && !piece.discardedAt && !piece.needsCheck),
  );
  const getParentId = (remainder: Remainder): string | null | undefined =>
    rack.get(remainder.newStockItemId ?? '')?.parentStockId;
  const racked = remainders.filter(getParentId);
  return racked.flatMap((first) =>
    racked
      .filter(
        (second) =>
          first.id < second.id && getParentId(first) === getParentId(second) && doRemaindersOverlap(first, second),
      )
      .map((second) => `${first.id} ${second.id}`),
  );
}

/** An overlap may stay unflagged only where one device already held both offcuts, and so has had its flag. */
export function assertNoInventedMaterial(sources: WorkshopData[], merged: WorkshopData): void {
  const sourceIds = sources.map(({ stock }) => getIds(stock));
  for (const pair of listDoubleCountedOffcuts(merged)) {
    assert.ok(
      sourceIds.some((ids) => pair.split(' ').every((id) => ids.includes(id))),
      'a merge flags offcuts that overlap',
    );
  }
}
