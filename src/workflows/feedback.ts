import type { Device, FeedbackRequest, SendOutcome, UploadPart } from '@/device/device';
import { formatByteCount } from '@/lib/text/phrases';
import { UserFacingError } from '@/model/errors';
import { feedbackPayloadSchema, type OutboxMessage } from '@/model/feedback';
import { MAX_FEEDBACK_ATTEMPTS, MAX_SCREENSHOT_BYTES, MAX_SCREENSHOT_COUNT } from '@/model/limits';
import { updateRecord } from '@/model/timestamps';

import { requireRecord, runCommand, runQuery, type WorkflowContext } from './context';

/** `id` is made when the form opens. `screenshotUris` point into the cache. */
export type FeedbackSubmission = Pick<
  OutboxMessage,
  'id' | 'message' | 'email' | 'includeDiagnostics' | 'screenshotUris'
>;

type DeliveryStatus = OutboxMessage['status'];

export async function assertScreenshotWithinLimit({ device }: WorkflowContext, uri: string): Promise<void> {
  const byteCount = await device.files.getByteCount(uri);
  if (byteCount <= MAX_SCREENSHOT_BYTES) return;
  throw new UserFacingError(
    `That image is ${formatByteCount(byteCount)}, and a screenshot can be at most ${formatByteCount(MAX_SCREENSHOT_BYTES)}.`,
  );
}

/** Takes no repository, so that project data cannot reach a request. */
async function buildRequest(device: Device, row: OutboxMessage): Promise<FeedbackRequest> {
  const screenshots: UploadPart[] = [];
  for (const name of row.screenshotUris) {
    const uri = await device.files.getUri('screenshots', name);
    screenshots.push(await device.files.createUploadPart(uri, name, 'image/jpeg'));
  }
  const diagnostics = row.includeDiagnostics ? device.getDiagnostics() : null;
  return { idempotencyKey: row.id, payload: { message: row.message, email: row.email, diagnostics }, screenshots };
}

function getStatusAfterAttempt(outcome: SendOutcome, attempts: number): DeliveryStatus {
  if (outcome === 'accepted') return 'sent';
  return outcome === 'rejected' || attempts >= MAX_FEEDBACK_ATTEMPTS ? 'failed' : 'queued';
}

async function deleteScreenshots(device: Device, row: OutboxMessage): Promise<void> {
  for (const name of row.screenshotUris) await device.files.deleteFile('screenshots', name);
}

/** Only a real request counts as an attempt, so a launch with no connection costs nothing. */
async function deliverMessage(context: WorkflowContext, row: OutboxMessage): Promise<DeliveryStatus> {
  const { device } = context;
  if (!device.feedbackSender || !(await device.isOnline())) return row.status;

  const outcome = await device.feedbackSender.send(await buildRequest(device, row));
  const attempts = row.attempts + 1;
  const status = getStatusAfterAttempt(outcome, attempts);
  await runCommand(context, async ({ outbox, now }) => {
    // The maker may have deleted the message while the request was under way.
    const [current] = await outbox.list({ id: row.id, status: 'queued' });
    if (current) await outbox.save([updateRecord(current, { status, attempts }, now)]);
  });
  if (status === 'sent') await deleteScreenshots(device, row);
  return status;
}

export async function submitFeedback(
  context: WorkflowContext,
  submission: FeedbackSubmission,
): Promise<DeliveryStatus> {
  const { device } = context;
  const { id, message, email, screenshotUris } = submission;
  if (!device.feedbackSender) throw new UserFacingError('This build of Sawrack has no feedback address.');
  if (screenshotUris.length > MAX_SCREENSHOT_COUNT)
    throw new UserFacingError(`Attach at most ${MAX_SCREENSHOT_COUNT} screenshots.`);
  feedbackPayloadSchema.parse({ message, email, diagnostics: null });
  const existing = await runQuery(context, ({ outbox }) => outbox.find(id));
  if (existing) return existing.status;

  for (const uri of screenshotUris) await assertScreenshotWithinLimit(context, uri);
  // The system may clear the cache before a queued message is sent.
  const names = screenshotUris.map((_, index) => `${id}-${index + 1}.jpg`);
  for (const [index, uri] of screenshotUris.entries()) await device.files.copyFile(uri, 'screenshots', names[index]);

  const now = device.getTimestamp();
  const row: OutboxMessage = {
    ...submission,
    screenshotUris: names,
    status: 'queued',
    attempts: 0,
    createdAt: now,
    updatedAt: now,
  };
  await runCommand(context, ({ outbox }) => outbox.save([row]));
  return deliverMessage(context, row);
}

/** Runs once per launch. */
export async function sendQueuedFeedback(context: WorkflowContext): Promise<void> {
  const rows = await runQuery(context, ({ outbox }) => outbox.list({ status: 'queued' }));
  for (const row of rows) await deliverMessage(context, row);
}

/** A failed message starts over with a full set of attempts. */
export async function retryFeedback(context: WorkflowContext, messageId: string): Promise<DeliveryStatus> {
  const row = await runCommand(context, async ({ outbox, now }) => {
    const current = await requireRecord(outbox, messageId, 'message');
    if (current.status !== 'failed') return current;
    const requeued = updateRecord(current, { status: 'queued', attempts: 0 }, now);
    await outbox.save([requeued]);
    return requeued;
  });
  return row.status === 'sent' ? row.status : deliverMessage(context, row);
}

export async function deleteFeedback(context: WorkflowContext, messageId: string): Promise<void> {
  const row = await runCommand(context, async ({ outbox }) => {
    const current = await outbox.find(messageId);
    await outbox.delete({ id: messageId });
    return current;
  });
  if (row) await deleteScreenshots(context.device, row);
}

export function listUnsentFeedback(context: WorkflowContext): Promise<OutboxMessage[]> {
  return runQuery(context, ({ outbox }) => outbox.list({ status: ['queued', 'failed'] }));
}
