import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import fastifyStatic from '@fastify/static';

import { createServer } from '../../../server/create-server';

export interface WebServer {
  origin: string;
  feedbackDirectory: string;
  close: () => Promise<void>;
}

/** Serves the web build and the real feedback endpoint on one loopback port. */
export async function serveWebApp(): Promise<WebServer> {
  const feedbackDirectory = mkdtempSync(join(tmpdir(), 'sawrack-feedback-'));
  const server = await createServer({ outputDirectory: feedbackDirectory });
  await server.register(fastifyStatic, { root: resolve('dev/build'), dotfiles: 'allow' });
  server.setNotFoundHandler((_, reply) => reply.sendFile('index.html'));
  const origin = await server.listen({ port: 0, host: '127.0.0.1' });
  return {
    origin,
    feedbackDirectory,
    async close() {
      server.server.closeAllConnections();
      await server.close();
      rmSync(feedbackDirectory, { recursive: true });
    },
  };
}
