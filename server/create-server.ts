import { randomUUID } from 'node:crypto';

import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyInstance } from 'fastify';

import { MAX_SCREENSHOT_BYTES, MAX_SCREENSHOT_COUNT } from '@/model/limits';

import { readSubmission, RequestError } from './read-submission';
import { storeSubmission } from './store-submission';

const MAX_PAYLOAD_BYTES = 64 * 1024;
const REQUEST_TIMEOUT_MS = 60_000;
/** The key becomes a directory name. */
const IDEMPOTENCY_KEY_PATTERN = /^\w[\w-]{0,63}$/;

export interface ServerOptions {
  outputDirectory: string;
  maxRequestsPerMinute?: number;
}

export async function createServer({
  outputDirectory,
  maxRequestsPerMinute = 30,
}: ServerOptions): Promise<FastifyInstance> {
  const server = Fastify({ bodyLimit: MAX_PAYLOAD_BYTES, requestTimeout: REQUEST_TIMEOUT_MS });
  server.removeContentTypeParser('text/plain');
  await server.register(multipart, {
    limits: { fields: 1, fieldSize: MAX_PAYLOAD_BYTES, files: MAX_SCREENSHOT_COUNT, fileSize: MAX_SCREENSHOT_BYTES },
  });
  // 503 and not 429, because the app treats every 4xx as final and would not send the message again.
  await server.register(rateLimit, {
    global: false,
    errorResponseBuilder: (_, { after }) => new RequestError(503, `Rate limit exceeded; retry in ${after}`),
  });

  const config = { rateLimit: { max: maxRequestsPerMinute, timeWindow: '1 minute' } };
  server.post('/feedback', { config }, async (request, reply) => {
    const id = String(request.headers['idempotency-key'] ?? randomUUID());
    if (!IDEMPOTENCY_KEY_PATTERN.test(id))
      throw new RequestError(400, 'Idempotency-Key must be 1 to 64 letters, digits, hyphens or underscores');
    const submission = await readSubmission(request);
    const isNew = await storeSubmission(outputDirectory, id, submission).catch((error: unknown) => {
      // The cause names server paths, so it goes to the log and not to the client.
      console.error(error);
      throw new RequestError(500, 'The message could not be stored');
    });
    return reply.code(isNew ? 201 : 200).send({ id });
  });
  return server;
}
