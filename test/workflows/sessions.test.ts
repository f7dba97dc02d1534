import type { StockItem } from '@/model/stock';
import { deleteProject } from '@/workflows/projects/delete-project';
import { loadProjectDetail } from '@/workflows/projects/load-project';
import { endSession } from '@/workflows/sessions/end-session';
import { completeStep, setPartSpoiled, setSessionPaused, undoStep } from '@/workflows/sessions/run-session';
import { findSessionToResume, loadSession } from '@/workflows/sessions/session-records';
import { createFollowUpProject, loadSessionResult } from '@/workflows/sessions/session-result';
import { loadStockDetail } from '@/workflows/stock/load-stock-detail';

import {
  buildDefaultChoice,
  createMaterial,
  createProject,
  createStock,
  cutProject,
  cutSteps,
  endSessionWithDefaults,
  type PartTuple,
} from '../../dev/workshop-builder';
import { countNewStockByStatus, createTwoSheetJob, readAllData, type TestWorkshop } from '../support/test-workshop';

let workshop: TestWorkshop;
let materialId: string;
let projectId: string;

beforeEach(async () => {
  ({ workshop, materialId, projectId } = await createTwoSheetJob());
});

function createSinglePartProject(part: PartTuple): Promise<string> {
  return createProject(workshop, { materialId, name: part[0], parts: [part] });
}

async function listOffcuts(): Promise<StockItem[]> {
  return (await readAllData(workshop)).stock.filter(({ origin }) => origin === 'offcut');
}

describe('steps', () => {
  test('count from 1 to one past the last', async () => {
    expect(await loadSession(workshop, await cutSteps(workshop, projectId))).toMatchObject({
      currentStep: 5,
      status: 'active',
    });
  });

  test('a double tap on Done finishes one step', async () => {
    const request = { sessionId: await cutSteps(workshop, projectId, 0), expectedStep: 1 };
    await Promise.all([completeStep(workshop, request), completeStep(workshop, request)]);
    expect(await loadSession(workshop, request.sessionId)).toMatchObject({ currentStep: 2 });
  });

  test('Undo does nothing while the session is paused', async () => {
    const sessionId = await cutSteps(workshop, projectId, 2);
    await setSessionPaused(workshop, { sessionId, isPaused: true });
    await undoStep(workshop, { sessionId, expectedStep: 3 });
    expect(await loadProjectDetail(workshop, projectId)).toMatchObject({
      project: { status: 'paused' },
      session: { currentStep: 3 },
    });
  });

  test('a launch returns to the active session', async () => {
    const sessionId = await cutSteps(workshop, projectId, 2);
    expect(await findSessionToResume(workshop)).toMatchObject({ id: sessionId, currentStep: 3 });
  });
});

describe('completing', () => {
  test('is refused while steps remain', async () => {
    await expect(endSessionWithDefaults(workshop, await cutSteps(workshop, projectId, 3), 'completed')).rejects.toThrow(
      'remaining steps',
    );
  });

  test('a plan with no cuts consumes its stock', async () => {
    await cutProject(workshop, await createSinglePartProject(['Whole sheet', 2440, 1220, 1]));
    expect(await countNewStockByStatus(workshop)).toEqual({ available: 4, consumed: 1 });
  });

  test('a remainder keeps its parent’s axes and grain, even where its length is the shorter side', async () => {
    materialId = await createMaterial(workshop);
    await createStock(workshop, materialId, { grain: 'along_length' });
    await cutProject(workshop, await createSinglePartProject(['Top', 2137, 1220, 1, true]));
    expect(await listOffcuts()).toMatchObject([
      { length: 300, width: 1220, grain: 'along_length', code: 'A1', location: 'Left rack' },
    ]);
  });

  test.each([
    [2431, [6]],
    [2432, []],
  ])('a part of length %i leaves the remainders %j, from twice the kerf', async (length, expected) => {
    await cutProject(workshop, await createSinglePartProject(['Top', length, 1220, 1]));
    expect((await readAllData(workshop)).remainders.map((remainder) => remainder.length)).toEqual(expected);
  });

  test.each([
    [2337, 1],
    [2338, 0],
  ])('a part of length %i leaves %i remainders of the keep size ticked', async (length, expectedCount) => {
    await cutProject(workshop, await createSinglePartProject(['Top', length, 1220, 1]));
    expect(await listOffcuts()).toHaveLength(expectedCount);
  });

  test('a spoiled part goes into a follow-up project', async () => {
    const sessionId = await cutSteps(workshop, projectId);
    await setPartSpoiled(workshop, {
      sessionId,
      partId: (await readAllData(workshop)).parts[0].id,
      instance: 1,
      isSpoiled: true,
    });
    await endSessionWithDefaults(workshop, sessionId, 'completed');
    expect(await loadProjectDetail(workshop, await createFollowUpProject(workshop, sessionId))).toMatchObject({
      project: { name: 'Bookcase (follow-up)' },
      parts: [{ label: 'Panel', quantity: 1 }],
    });
  });
});

describe('abandoning after the first of four crosscuts on two sheets', () => {
  let sessionId: string;
  beforeEach(async () => {
    projectId = await createSinglePartProject(['Door', 900, 1220, 4]);
    sessionId = await cutSteps(workshop, projectId, 1);
  });

  test('leaves the inventory as the real rack is', async () => {
    await endSessionWithDefaults(workshop, sessionId, 'abandoned');
    expect(await countNewStockByStatus(workshop)).toEqual({ available: 4, consumed: 1 });
    expect(await listOffcuts()).toMatchObject([{ length: 1537, width: 1220 }]);
  });

  test('releases a piece that the maker says is still whole', async () => {
    const choice = {
      ...(await buildDefaultChoice(workshop, sessionId, 'abandoned')),
      wholeStockIds: [(await readAllData(workshop)).stock[0].id],
    };
    await endSession(workshop, { sessionId, outcome: 'abandoned', choice });
    expect(await countNewStockByStatus(workshop)).toEqual({ available: 5 });
    expect(await listOffcuts()).toEqual([]);
  });

  test('lists the parts that are still to cut', async () => {
    await endSessionWithDefaults(workshop, sessionId, 'abandoned');
    expect(await loadSessionResult(workshop, sessionId)).toMatchObject({
      missingParts: [{ label: 'Door', quantity: 3 }],
    });
  });

  test('is what deleting the project does too', async () => {
    await expect(deleteProject(workshop, { projectId })).rejects.toThrow('is being cut');
    await deleteProject(workshop, {
      projectId,
      remainderChoice: await buildDefaultChoice(workshop, sessionId, 'abandoned'),
    });
    expect(await countNewStockByStatus(workshop)).toEqual({ available: 4, consumed: 1 });
  });
});

test('lineage runs from the bought sheet through a piece to its descendants', async () => {
  const firstId = await createSinglePartProject(['First', 900, 1220, 1]);
  await cutProject(workshop, firstId);
  await cutProject(workshop, await createSinglePartProject(['Second', 900, 1220, 1]));
  await deleteProject(workshop, { projectId: firstId });
  const [child] = await listOffcuts();
  expect((await loadStockDetail(workshop, child.id))?.lineage).toMatchObject([
    { depth: 0, piece: { origin: 'new' }, source: null },
    { depth: 1, piece: { code: 'A1' }, source: { projectName: 'First', isProjectDeleted: true } },
    { depth: 2, piece: { code: 'B1' }, source: { projectName: 'Second', isProjectDeleted: false } },
  ]);
});
