import { resolve } from 'node:path';

import { createServer } from './create-server';

async function startServer(): Promise<void> {
  const outputDirectory = resolve(process.env.FEEDBACK_DIR || 'feedback');
  const server = await createServer({ outputDirectory });
  const address = await server.listen({
    port: Number(process.env.PORT || 3000),
    host: process.env.HOST || '127.0.0.1',
  });
  console.log(`Listening on ${address}/feedback, writing to ${outputDirectory}`);
}

void startServer();
