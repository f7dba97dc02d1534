import { OPERATIONS } from './operations';
import { runSequence } from './run-sequence';

const SEQUENCE_COUNT = 60;

test('random sequences of every operation on two merging devices hold the invariants', async () => {
  const effectiveNames = new Set<string>();
  for (let seed = 0; seed < SEQUENCE_COUNT; seed++) {
    for (const name of await runSequence(seed)) effectiveNames.add(name);
  }
  expect([...effectiveNames].sort()).toEqual(Object.keys(OPERATIONS).sort());
}, 300_000);
