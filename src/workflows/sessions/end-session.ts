import type { Device } from '@/device/device';
import { buildLayoutViews, toSize } from '@/lib/plan/layout-view';
import { type CutStock, listCutStock, type SessionOutcome } from '@/lib/plan/remainders';
import { describeStockPiece } from '@/lib/text/labels';
import { formatCount } from '@/lib/text/phrases';
import { UserFacingError } from '@/model/errors';
import { shortTextSchema } from '@/model/fields';
import type { Plan } from '@/model/plan';
import { isSessionOpen, type Remainder, type Session } from '@/model/session';
import { consumePiece, type StockItem } from '@/model/stock';

import { requireRecord, runCommand, type Transaction, type WorkflowContext } from '../context';
import { loadPlanRecords } from '../plans/plan-records';
import { releaseReservations } from '../plans/reservations';
import { updateProject } from '../projects/project-records';
import { updateSettings } from '../settings';
import { allocateOffcutCodes, createStockItem } from '../stock/add-stock';
import { updateSession } from './session-records';

export interface RemainderChoice {
  /** The step at which the maker was shown the remainders. */
  expectedStep: number;
  keptKeys: string[];
  /** When abandoning: stock that has a finished step, but that the maker says is still whole. */
  wholeStockIds: string[];
  location: string;
}

/**
 * A version 8 UUID that depends only on `name`. Two devices that end the same session then record the same
 * remainders and offcuts, and a merge does not double them.
 */
async function deriveId(device: Device, name: string): Promise<string> {
  const hash = await device.computeSha256(name);
  return hash.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*$/, '$1-$2-8$3-8$4-$5');
}

/** Records every offered remainder and racks the kept ones. Returns the number kept. */
async function saveRemainders(
  transaction: Transaction,
  { session, plan, cutStock }: { session: Session; plan: Plan; cutStock: CutStock[] },
  choice: RemainderChoice,
): Promise<number> {
  const { material } = plan.snapshot;
  const location = shortTextSchema.parse(choice.location);
  const keptKeys = new Set(choice.keptKeys);
  const codes = await allocateOffcutCodes(transaction, keptKeys.size);
  const remainders: Remainder[] = [];
  const offcuts: StockItem[] = [];

  for (const { view, options } of cutStock) {
    for (const { key, rectangle } of options) {
      const id = await deriveId(transaction.device, `${session.id}:${key}`);
      const size = toSize(rectangle, material.kind);
      const kept = keptKeys.has(key);
      const position = { layoutId: view.layout.id, x: rectangle.x, y: rectangle.y };
      remainders.push({ id, sessionId: session.id, ...position, ...size, kept, newStockItemId: kept ? id : null });
      if (!kept) continue;
      offcuts.push({
        ...createStockItem(
          id,
          material.id,
          { ...size, grain: view.stock.grain, origin: 'offcut', location },
          transaction.now,
        ),
        code: codes[offcuts.length],
        parentStockId: view.stock.id,
        sourceSessionId: session.id,
      });
    }
  }

  await transaction.remainders.save(remainders);
  await transaction.stock.save(offcuts);
  for (const offcut of offcuts) {
    const summary = `Kept the offcut ${describeStockPiece(offcut, material.unit)} from ${session.projectName}`;
    transaction.recordEvent({
      entityType: 'stock',
      entityId: offcut.batchId,
      action: 'remainder_kept',
      summary,
      planId: plan.id,
    });
  }
  if (offcuts.length > 0) await updateSettings(transaction, { lastLocation: location });
  return offcuts.length;
}

/** Consumes the stock that was cut, releases the rest and racks the kept remainders. */
export async function closeSession(
  transaction: Transaction,
  session: Session,
  outcome: SessionOutcome,
  choice: RemainderChoice,
): Promise<void> {
  const { now } = transaction;
  const isCompleted = outcome === 'completed';
  const plan = await requireRecord(transaction.plans, session.planId, 'plan');
  if (session.currentStep !== choice.expectedStep)
    throw new UserFacingError('The session has moved on. Check the remainders again.');
  if (isCompleted && session.currentStep <= plan.cutCount)
    throw new UserFacingError('Finish the remaining steps first.');

  const views = buildLayoutViews(await loadPlanRecords(transaction, plan));
  const cutStock = listCutStock(views, session, outcome).filter(
    ({ view }) => isCompleted || !choice.wholeStockIds.includes(view.stock.id),
  );
  const consumedStockIds = cutStock.map(({ view }) => view.stock.id);
  const consumedPieces = await transaction.stock.list({ id: consumedStockIds });
  await transaction.stock.save(consumedPieces.map((piece) => consumePiece(piece, now)));
  await releaseReservations(transaction, session.projectId);
  const keptCount = await saveRemainders(transaction, { session, plan, cutStock }, choice);

  const project = await requireRecord(transaction.projects, session.projectId, 'project');
  await updateProject(
    transaction,
    project,
    isCompleted ? { status: 'completed' } : { status: 'draft', chosenPlanId: null },
  );
  const summary =
    `${isCompleted ? 'Completed' : 'Abandoned'} cutting ${project.name}: ` +
    `used ${formatCount(consumedStockIds.length, 'piece')}, kept ${formatCount(keptCount, 'offcut')}`;
  const ending = { status: outcome, endedAt: now, consumedStockIds, projectName: project.name };
  await updateSession(transaction, session, ending, { action: 'update', summary });
}

export function endSession(
  context: WorkflowContext,
  { sessionId, outcome, choice }: { sessionId: string; outcome: SessionOutcome; choice: RemainderChoice },
): Promise<void> {
  return runCommand(context, async (transaction) => {
    const session = await requireRecord(transaction.sessions, sessionId, 'session');
    if (isSessionOpen(session)) await closeSession(transaction, session, outcome, choice);
  });
}
