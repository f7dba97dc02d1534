import type { FeedbackRequest, SendOutcome } from '@/device/device';
import { MAX_SCREENSHOT_BYTES } from '@/model/limits';
import {
  deleteFeedback,
  type FeedbackSubmission,
  listUnsentFeedback,
  retryFeedback,
  sendQueuedFeedback,
  submitFeedback,
} from '@/workflows/feedback';

import { createTwoSheetJob, storePickedFile, type TestWorkshop } from '../support/test-workshop';

const MESSAGE_ID = '00000000-0000-4000-8000-000000000001';

let workshop: TestWorkshop;
let isOnline: boolean;
const sendRequest = jest.fn<Promise<SendOutcome>, [FeedbackRequest]>();

beforeEach(async () => {
  isOnline = true;
  sendRequest.mockReset().mockResolvedValue('accepted');
  ({ workshop } = await createTwoSheetJob({ feedbackSender: { send: sendRequest }, isOnline: async () => isOnline }));
});

function submitMessage(overrides: Partial<FeedbackSubmission> = {}): Promise<string> {
  return submitFeedback(workshop, {
    id: MESSAGE_ID,
    message: 'Hello',
    email: null,
    includeDiagnostics: false,
    screenshotUris: [],
    ...overrides,
  });
}

async function simulateLaunches(count: number): Promise<void> {
  for (let launch = 0; launch < count; launch++) await sendQueuedFeedback(workshop);
}

test('a request holds the message, its key and nothing else', async () => {
  await submitMessage();
  expect(sendRequest.mock.calls).toEqual([
    [{ idempotencyKey: MESSAGE_ID, payload: { message: 'Hello', email: null, diagnostics: null }, screenshots: [] }],
  ]);
});

test('diagnostics are the fixed list, and only on request', async () => {
  await submitMessage({ includeDiagnostics: true });
  expect(Object.keys(sendRequest.mock.calls[0][0].payload.diagnostics ?? {})).toEqual([
    'appVersion',
    'platform',
    'systemVersion',
    'screenSize',
  ]);
});

test.each([
  ['accepted', []],
  ['rejected', [{ status: 'failed' }]],
  ['server_error', [{ status: 'queued', attempts: 1 }]],
  ['timeout', [{ status: 'queued', attempts: 1 }]],
  ['unreachable', [{ status: 'queued', attempts: 1 }]],
] as const)('the outcome %s leaves the outbox as %j', async (outcome, expected) => {
  sendRequest.mockResolvedValue(outcome);
  await submitMessage();
  expect(await listUnsentFeedback(workshop)).toMatchObject(expected);
});

test('the fifth failed attempt is the last', async () => {
  sendRequest.mockResolvedValue('timeout');
  await submitMessage();
  await simulateLaunches(8);
  expect(sendRequest).toHaveBeenCalledTimes(5);
  expect(await listUnsentFeedback(workshop)).toMatchObject([{ status: 'failed', attempts: 5 }]);
});

test('launches with no connection cost no attempt', async () => {
  isOnline = false;
  await submitMessage();
  await simulateLaunches(6);
  expect(await listUnsentFeedback(workshop)).toMatchObject([{ status: 'queued', attempts: 0 }]);
});

test('a failed message can be retried', async () => {
  sendRequest.mockResolvedValueOnce('rejected');
  await submitMessage();
  expect(await retryFeedback(workshop, MESSAGE_ID)).toBe('sent');
});

test('a queued screenshot outlives the cache', async () => {
  isOnline = false;
  await submitMessage({ screenshotUris: [storePickedFile(workshop.device, 'shot.jpg', 'pixels').uri] });
  await workshop.device.files.clearCache();
  isOnline = true;
  await simulateLaunches(1);
  expect(await (sendRequest.mock.calls[0][0].screenshots[0] as Blob).text()).toBe('pixels');
});

test('deleting a message deletes its screenshots', async () => {
  isOnline = false;
  await submitMessage({ screenshotUris: [storePickedFile(workshop.device, 'shot.jpg', 'pixels').uri] });
  await deleteFeedback(workshop, MESSAGE_ID);
  expect(await workshop.device.files.listFiles('screenshots')).toEqual([]);
});

test('an oversized screenshot is refused', async () => {
  const { uri } = storePickedFile(workshop.device, 'shot.jpg', Buffer.alloc(MAX_SCREENSHOT_BYTES + 1));
  await expect(submitMessage({ screenshotUris: [uri] })).rejects.toThrow('at most 5 MB');
});

test('a fourth screenshot is refused', async () => {
  await expect(submitMessage({ screenshotUris: ['a', 'b', 'c', 'd'] })).rejects.toThrow('at most 3');
});

test('a malformed e-mail address is refused', async () => {
  await expect(submitMessage({ email: 'name@' })).rejects.toThrow('e-mail address');
});

test('a build with no address does not pretend to send', async () => {
  workshop.device.feedbackSender = null;
  await expect(submitMessage()).rejects.toThrow('no feedback address');
});
