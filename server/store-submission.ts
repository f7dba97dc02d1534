import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { Submission } from './read-submission';

/** Writes `<outputDirectory>/<id>/` whole or not at all. Returns false where `id` is already stored. */
export async function storeSubmission(
  outputDirectory: string,
  id: string,
  { payload, screenshots }: Submission,
): Promise<boolean> {
  const messageDirectory = join(outputDirectory, id);
  await mkdir(outputDirectory, { recursive: true });
  const temporaryDirectory = await mkdtemp(join(outputDirectory, '.incoming-'));
  try {
    const message = JSON.stringify({ receivedAt: new Date().toISOString(), ...payload }, null, 2);
    await writeFile(join(temporaryDirectory, 'message.json'), message, { flush: true });
    for (const [index, { extension, contents }] of screenshots.entries()) {
      await writeFile(join(temporaryDirectory, `screenshot-${index + 1}.${extension}`), contents, { flush: true });
    }
    // Renaming onto a directory that holds files fails, which also settles two requests that arrive together.
    await rename(temporaryDirectory, messageDirectory);
    return true;
  } catch (error) {
    await rm(temporaryDirectory, { recursive: true, force: true });
    if (existsSync(messageDirectory)) return false;
    throw error;
  }
}
