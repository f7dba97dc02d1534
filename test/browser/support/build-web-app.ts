import { EXPORT_ARGUMENTS, runExpo } from '../../support/run-expo';

/** Exports the dev entry point as a production web build, with the real feedback sender aimed at its own origin. */
export default function buildWebApp(): void {
  if (process.env.SKIP_WEB_BUILD) return;
  runExpo([...EXPORT_ARGUMENTS, '--platform', 'web', '--output-dir', 'build'], {
    cwd: 'dev',
    env: { EXPO_PUBLIC_FEEDBACK_URL: '/feedback' },
  });
}
