// Usage: npm run bundles
// Exports the iOS and Android bundles and checks, from their source maps, what went into them.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { EXPORT_ARGUMENTS, runExpo } from '../support/run-expo';

const OUTPUT_DIRECTORY = 'build/phone';

// The Hermes compiler ships no binary for Linux on Arm.
const bytecodeFlags = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
runExpo([
  ...EXPORT_ARGUMENTS,
  '--platform',
  'ios',
  '--platform',
  'android',
  '--source-maps',
  '--output-dir',
  OUTPUT_DIRECTORY,
  ...bytecodeFlags,
]);

for (const platform of ['ios', 'android']) {
  const bundleDirectory = join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const sources = readdirSync(bundleDirectory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name): string[] => JSON.parse(readFileSync(join(bundleDirectory, name), 'utf8')).sources);

  assert.ok(sources.includes('/src/app/_layout.tsx'), `The ${platform} source map does not list /src/app/_layout.tsx`);
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|test|bench|server)\//.test(source)),
    [],
    `The ${platform} bundle holds files from outside src/`,
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/, bench/ or server/`);
}
