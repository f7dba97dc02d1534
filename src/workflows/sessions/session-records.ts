import type { AuditEvent } from '@/model/audit';
import { compareStrings } from '@/model/collections';
import { OPEN_SESSION_STATUSES, type Session } from '@/model/session';
import { updateRecord } from '@/model/timestamps';

import { type Reader, runQuery, type Transaction, type WorkflowContext } from '../context';

export async function findOpenSession(reader: Reader, projectId: string): Promise<Session | null> {
  const [session] = await reader.sessions.list({ projectId, status: OPEN_SESSION_STATUSES });
  return session ?? null;
}

/** Saves `changes` with the audit event that describes them. */
export async function updateSession(
  transaction: Transaction,
  session: Session,
  changes: Partial<Session>,
  event: { action: AuditEvent['action']; summary: string },
): Promise<void> {
  await transaction.sessions.save([updateRecord(session, changes, transaction.now)]);
  transaction.recordEvent({ ...event, entityType: 'session', entityId: session.id, planId: session.planId });
}

export function loadSession(context: WorkflowContext, sessionId: string): Promise<Session | null> {
  return runQuery(context, (reader) => reader.sessions.find(sessionId));
}

/** The session to return to when the app opens: the active one that was worked on last. */
export function findSessionToResume(context: WorkflowContext): Promise<Session | null> {
  return runQuery(context, async (reader) => {
    const sessions = await reader.sessions.list({ status: 'active' });
    return sessions.sort((first, second) => compareStrings(first.updatedAt, second.updatedAt)).pop() ?? null;
  });
}
