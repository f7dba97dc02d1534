import { execFileSync } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { resolve } from 'node:path';

const EXPO_CLI = resolve('node_modules/.bin/expo');

/** On two cores Metro would otherwise use one worker. */
export const EXPORT_ARGUMENTS = ['export', '--max-workers', String(availableParallelism())];

/** Runs an Expo CLI command with no network access. Throws, with its output, if it fails. */
export function runExpo(
  commandArguments: string[],
  options: { cwd?: string; env?: Record<string, string> } = {},
): void {
  execFileSync(EXPO_CLI, commandArguments, {
    cwd: options.cwd,
    env: { ...process.env, NODE_ENV: 'production', CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...options.env },
    stdio: 'pipe',
    encoding: 'utf8',
  });
}
