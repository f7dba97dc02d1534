import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { FastifyInstance } from 'fastify';

import { createHttpFeedbackSender } from '@/device/adapters/http-feedback-sender';
import type { FeedbackRequest, SendOutcome } from '@/device/device';
import { MAX_SCREENSHOT_BYTES } from '@/model/limits';

import { createServer } from '../../server/create-server';

// The app's real sender against the real server, on loopback.

const PAYLOAD = { message: 'Étagère', email: 'name@example.com', diagnostics: null };
const RATE_LIMIT = 3;

let server: FastifyInstance;
let origin: string;
let outputDirectory: string;

beforeEach(async () => {
  outputDirectory = mkdtempSync(join(tmpdir(), 'sawrack-feedback-'));
  server = await createServer({ outputDirectory, maxRequestsPerMinute: RATE_LIMIT });
  server.post('/silent/feedback', () => new Promise(() => undefined));
  origin = await server.listen({ port: 0, host: '127.0.0.1' });
});

afterEach(async () => {
  server.server.closeAllConnections();
  await server.close();
  rmSync(outputDirectory, { recursive: true });
});

function sendFeedback(overrides: Partial<FeedbackRequest> = {}): Promise<SendOutcome> {
  return createHttpFeedbackSender(origin).send({
    idempotencyKey: 'key',
    payload: PAYLOAD,
    screenshots: [],
    ...overrides,
  });
}

function createJpeg(byteCount = 16): File {
  const bytes = new Uint8Array(byteCount);
  bytes.set([0xff, 0xd8, 0xff]);
  return new File([bytes], '../shot.jpg', { type: 'image/jpeg' });
}

function readStoredMessage(): unknown {
  return JSON.parse(readFileSync(join(outputDirectory, 'key', 'message.json'), 'utf8'));
}

test('stores a JSON message before it answers', async () => {
  expect(await sendFeedback()).toBe('accepted');
  expect(readStoredMessage()).toMatchObject(PAYLOAD);
});

test('stores screenshots under names of its own', async () => {
  expect(await sendFeedback({ screenshots: [createJpeg(MAX_SCREENSHOT_BYTES), createJpeg()] })).toBe('accepted');
  expect(readdirSync(join(outputDirectory, 'key'))).toEqual(['message.json', 'screenshot-1.jpg', 'screenshot-2.jpg']);
});

test('ignores a repeated idempotency key', async () => {
  await sendFeedback();
  expect(await sendFeedback({ payload: { ...PAYLOAD, message: 'Second' } })).toBe('accepted');
  expect(readStoredMessage()).toMatchObject(PAYLOAD);
  expect(readdirSync(outputDirectory)).toEqual(['key']);
});

test.each([
  ['an unknown field', { payload: { ...PAYLOAD, projects: [] } }],
  ['an empty message', { payload: { ...PAYLOAD, message: ' ' } }],
  ['a malformed e-mail address', { payload: { ...PAYLOAD, email: 'name' } }],
  ['a key that is a path', { idempotencyKey: '../key' }],
  ['a file that is no image', { screenshots: [new File(['text'], 'shot.jpg', { type: 'image/jpeg' })] }],
  ['an oversized screenshot', { screenshots: [createJpeg(MAX_SCREENSHOT_BYTES + 1)] }],
  ['four screenshots', { screenshots: Array(4).fill(createJpeg()) }],
])('rejects %s and stores nothing', async (_, overrides) => {
  expect(await sendFeedback(overrides)).toBe('rejected');
  expect(readdirSync(outputDirectory)).toEqual([]);
});

test('its rate limit is an outcome that the app retries', async () => {
  for (let count = 0; count < RATE_LIMIT; count++) await sendFeedback();
  expect(await sendFeedback()).toBe('server_error');
});

test('a server that does not answer is a timeout', async () => {
  const sender = createHttpFeedbackSender(`${origin}/silent/feedback`, 50);
  expect(await sender.send({ idempotencyKey: 'key', payload: PAYLOAD, screenshots: [] })).toBe('timeout');
});

test('a stopped server is unreachable', async () => {
  await server.close();
  expect(await sendFeedback()).toBe('unreachable');
});
