import assert from 'node:assert/strict';

import { UserFacingError } from '@/model/errors';
import { mergeBackup, replaceWithBackup } from '@/workflows/backup/import-backup';
import { eraseEverything } from '@/workflows/stored-data';

import { createSampler, EmptyChoiceError, type Sampler } from '../support/sampler';
import { exportParsedBackup, openTestWorkshop, readAllData, type TestWorkshop } from '../support/test-workshop';
import {
  assertNoInventedMaterial,
  assertNothingUndone,
  assertSameData,
  assertStateInvariants,
  serializeData,
} from './invariants';
import { type OperationName, OPERATIONS } from './operations';

const ROUND_COUNT = 20;
const OPERATION_NAMES = Object.keys(OPERATIONS) as OperationName[];
const SET_UP: OperationName[] = ['createMaterial', 'addStock', 'createProject', 'addPart'];
const START_CUTTING: OperationName[] = ['generatePlans', 'choosePlan', 'startSession', 'completeStep'];
const FINISH_CUTTING: OperationName[] = [...Array<OperationName>(5).fill('completeStep'), 'completeSession'];
/** Pairs whose second operation seldom finds a target without the first. */
const OPERATION_PAIRS: OperationName[][] = [
  ['completeStep', 'abandonSession'],
  ['addPart', 'movePart'],
  ['createMaterial', 'deleteMaterial'],
];

/** A device with repeatable IDs, and a clock that is sometimes set back. */
function openSeededWorkshop(deviceIndex: number, sampler: Sampler): Promise<TestWorkshop> {
  let idCount = 0;
  let time = Date.UTC(2030, 0, 1);
  return openTestWorkshop({
    createId: () => `${String(++idCount).padStart(8, '0')}-0000-4000-8000-00000000000${deviceIndex}`,
    getTimestamp: () => new Date((time += sampler.pick([0, 1000, 1000, 1000, 9000, -5000]))).toISOString(),
  });
}

async function checkOperation(workshop: TestWorkshop, name: OperationName, sampler: Sampler): Promise<boolean> {
  const before = await readAllData(workshop);
  let repeatCommand: () => Promise<unknown>;
  try {
    const command = await OPERATIONS[name]({ workshop, data: before, sampler });
    repeatCommand = () => command(workshop);
    await command(workshop);
  } catch (error) {
    if (error instanceof EmptyChoiceError) return false;
    if (!(error instanceof UserFacingError)) throw error;
    assertSameData(await readAllData(workshop), before, 'a rejected command changes nothing');
    return false;
  }

  const after = await readAllData(workshop);
  const hasEvent = after.audit.length > before.audit.length;
  assert.ok(hasEvent || serializeData(after) === serializeData(before), 'a change comes with an audit event');
  assertStateInvariants(after);
  assertNothingUndone(before, after);
  // Generating again is a new request, with new plan IDs.
  if (name !== 'generatePlans') {
    await repeatCommand();
    assertSameData(await readAllData(workshop), after, 'a repeated command changes nothing');
  }
  return hasEvent;
}

async function checkMerge(target: TestWorkshop, source: TestWorkshop): Promise<void> {
  const backup = await exportParsedBackup(source);
  const before = await readAllData(target);
  await mergeBackup(target, { backup });
  const after = await readAllData(target);
  assertStateInvariants(after);
  assertNothingUndone(before, after);
  assertNothingUndone(backup.data, after);
  assertNoInventedMaterial([before, backup.data], after);
  await mergeBackup(target, { backup });
  assertSameData(await readAllData(target), after, 'merging a file twice equals merging it once');
}

async function checkReplace(target: TestWorkshop, source: TestWorkshop): Promise<void> {
  const expected = await readAllData(source);
  await replaceWithBackup(target, { backup: await exportParsedBackup(source) });
  const after = await readAllData(target);
  const addedEvents = after.audit.filter((event) => !expected.audit.some(({ id }) => id === event.id));
  assert.equal(addedEvents.map(({ action }) => action).join(), 'import', 'Replace adds one import event');
  assertSameData(after, { ...expected, audit: [...expected.audit, ...addedEvents] }, 'Replace reproduces the state');
}

/** Runs one random sequence on two devices, asserting after each operation. Returns the operations that took effect. */
export async function runSequence(seed: number): Promise<string[]> {
  const sampler = createSampler(seed);
  const [first, second] = [await openSeededWorkshop(1, sampler), await openSeededWorkshop(2, sampler)];
  const effectiveNames: string[] = [];
  const trace: string[] = [];

  async function runOperations(workshop: TestWorkshop, names: OperationName[]): Promise<void> {
    for (const name of names) {
      trace.push(`${workshop === first ? 1 : 2}:${name}`);
      if (await checkOperation(workshop, name, sampler)) effectiveNames.push(name);
    }
  }

  async function runRound(): Promise<void> {
    const [target, other] = sampler.pick([
      [first, second],
      [second, first],
    ]);
    const percentile = sampler.pickInteger(1, 100);
    if (percentile <= 53) return runOperations(target, [sampler.pick(OPERATION_NAMES)]);
    if (percentile <= 67) return runOperations(target, START_CUTTING.slice(0, sampler.pickInteger(2, 4)));
    if (percentile <= 76) return runOperations(target, FINISH_CUTTING);
    if (percentile <= 86) return runOperations(target, sampler.pick(OPERATION_PAIRS));
    trace.push(`${target === first ? 1 : 2}:import(${percentile})`);
    if (percentile <= 97) return checkMerge(target, other);
    return percentile <= 99 ? checkReplace(target, other) : eraseEverything(target);
  }

  try {
    await runOperations(first, [...SET_UP, ...START_CUTTING.slice(0, sampler.pickInteger(0, 4))]);
    await checkMerge(second, first);
    for (let round = 0; round < ROUND_COUNT; round++) await runRound();
    if (sampler.pickInteger(1, 4) === 1) {
      // Both devices cut before they merge, so they may consume the same piece.
      for (const workshop of [first, second]) await runOperations(workshop, [...START_CUTTING, ...FINISH_CUTTING]);
    }
    trace.push('final merges');
    await checkMerge(first, second);
    await runOperations(first, ['confirmChecked']);
    await checkMerge(second, first);
    await checkReplace(first, second);
  } catch (error) {
    throw new Error(`Seed ${seed} failed after ${trace.join(' ')}: ${error}`, { cause: error });
  } finally {
    await first.repository.close();
    await second.repository.close();
  }
  return effectiveNames;
}
