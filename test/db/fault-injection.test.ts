import { MIGRATIONS } from '@/db/migrations';
import { openRepository } from '@/db/open-repository';
import { selectValue } from '@/db/sql';
import { TABLE_DEFINITIONS } from '@/db/table-definitions';
import type { SqlConnection } from '@/device/device';
import { describeError } from '@/lib/text/describe-error';
import { mergeBackup, replaceWithBackup } from '@/workflows/backup/import-backup';
import { createMigrationRestorePoint } from '@/workflows/open-workshop';
import { choosePlan } from '@/workflows/plans/choose-plan';
import { generatePlans } from '@/workflows/plans/generate-plans';
import { importParts } from '@/workflows/projects/import-parts';
import { endSession } from '@/workflows/sessions/end-session';
import { completeStep } from '@/workflows/sessions/run-session';

import {
  buildDefaultChoice,
  buildPartInput,
  createStock,
  cutProject,
  cutSteps,
  generateCandidate,
} from '../../dev/workshop-builder';
import { openSqliteConnection } from '../support/sqlite-connection';
import {
  createTwoSheetJob,
  exportParsedBackup,
  provideConnection,
  readAllData,
  type TestJob,
} from '../support/test-workshop';

interface FailingConnection extends SqlConnection {
  /** Lets `statementCount` statements through and fails the next one. */
  failAfter: (statementCount: number) => void;
}

function createFailingConnection(): FailingConnection {
  const connection = openSqliteConnection();
  let remainingCount = Infinity;
  function guardStatement<Result>(statement: () => Promise<Result>): Promise<Result> {
    return remainingCount-- === 0 ? Promise.reject(new Error('Injected failure')) : statement();
  }
  return {
    execAsync: (sql) => guardStatement(() => connection.execAsync(sql)),
    runAsync: (sql, parameters) => guardStatement(() => connection.runAsync(sql, parameters)),
    getFirstAsync: (sql, parameters) => guardStatement(() => connection.getFirstAsync(sql, parameters)),
    // The database is in memory, and must outlive a failed migration.
    closeAsync: async () => undefined,
    failAfter: (statementCount) => (remainingCount = statementCount),
  };
}

type Scenario = (job: TestJob, connection: SqlConnection) => Promise<() => Promise<unknown>>;

function createEndScenario(outcome: 'completed' | 'abandoned', stepCount: number): Scenario {
  return async ({ workshop, projectId }) => {
    const sessionId = await cutSteps(workshop, projectId, stepCount);
    const choice = await buildDefaultChoice(workshop, sessionId, outcome);
    return () => endSession(workshop, { sessionId, outcome, choice });
  };
}

function createImportScenario(command: typeof mergeBackup): Scenario {
  return async ({ workshop }) => {
    const other = await createTwoSheetJob();
    await cutProject(other.workshop, other.projectId);
    const backup = await exportParsedBackup(other.workshop);
    return () => command(workshop, { backup });
  };
}

const SCENARIOS: Record<string, Scenario> = {
  async generate({ workshop, projectId }) {
    await generateCandidate(workshop, projectId);
    return () => generatePlans(workshop, { projectId });
  },
  async choose({ workshop, projectId }) {
    const plan = await generateCandidate(workshop, projectId);
    return () => choosePlan(workshop, plan.id);
  },
  async step({ workshop, projectId }) {
    const sessionId = await cutSteps(workshop, projectId, 0);
    return () => completeStep(workshop, { sessionId, expectedStep: 1 });
  },
  complete: createEndScenario('completed', Infinity),
  abandon: createEndScenario('abandoned', 1),
  async 'import parts'({ workshop, materialId, projectId }) {
    const groups = [{ materialId, parts: Array.from({ length: 600 }, () => buildPartInput(['Slat', 500, 50, 1])) }];
    return () => importParts(workshop, { importId: workshop.device.createId(), projectId, groups });
  },
  merge: createImportScenario(mergeBackup),
  replace: createImportScenario(replaceWithBackup),
  async migrate({ workshop: { device } }, connection) {
    const addedSql = ['CREATE TABLE added (id TEXT) STRICT', "UPDATE projects SET notes = 'Migrated'"];
    const migrations = [...MIGRATIONS, ...addedSql.map((sql) => ({ sql, tables: TABLE_DEFINITIONS }))];
    return () =>
      openRepository(connection, {
        mustExist: true,
        migrations,
        onBeforeMigration: (repository) => createMigrationRestorePoint({ repository, device }),
      });
  },
};

test.each(Object.keys(SCENARIOS))('a failure at any statement of "%s" leaves the state before it', async (name) => {
  const connection = createFailingConnection();
  const job = await createTwoSheetJob(provideConnection(connection));
  const runCommand = await SCENARIOS[name](job, connection);
  const readState = async (): Promise<unknown[]> => [
    await readAllData(job.workshop),
    await selectValue(connection, 'SELECT user_version AS value FROM pragma_user_version'),
    await selectValue(connection, 'SELECT count(*) AS value FROM sqlite_schema'),
  ];
  const stateBefore = await readState();

  for (let statementCount = 0; ; statementCount++) {
    connection.failAfter(statementCount);
    const error = await runCommand().then(() => null, String);
    connection.failAfter(Infinity);
    if (error === null) {
      expect(statementCount).toBeGreaterThan(3);
      break;
    }
    expect(error).toContain('Injected failure');
    expect(await readState()).toEqual(stateBefore);
  }
  expect(await readState()).not.toEqual(stateBefore);
});

test('a full disk is named as the cause and changes nothing', async () => {
  const connection = openSqliteConnection();
  const { workshop, materialId } = await createTwoSheetJob(provideConnection(connection));
  const dataBefore = await readAllData(workshop);
  await connection.execAsync('PRAGMA max_page_count = 1');

  expect(await createStock(workshop, materialId, { quantity: 999 }).catch(describeError)).toContain('out of storage');
  expect(await readAllData(workshop)).toEqual(dataBefore);
});
