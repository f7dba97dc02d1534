import { listHistoryPage } from '@/workflows/history';
import { deleteProject } from '@/workflows/projects/delete-project';
import { addPart, movePart } from '@/workflows/projects/edit-parts';
import { importParts } from '@/workflows/projects/import-parts';
import { listProjects } from '@/workflows/projects/list-projects';
import { loadProjectDetail } from '@/workflows/projects/load-project';
import { duplicateProject, saveProject } from '@/workflows/projects/save-project';

import {
  buildPartInput,
  createMaterial,
  createProject,
  cutProject,
  cutSteps,
  generateCandidate,
  planProject,
} from '../../dev/workshop-builder';
import { countNewStockByStatus, createTwoSheetJob, type TestWorkshop } from '../support/test-workshop';

let workshop: TestWorkshop;
let materialId: string;
let projectId: string;
let newId: string;

beforeEach(async () => {
  ({ workshop, materialId, projectId } = await createTwoSheetJob());
  newId = workshop.device.createId();
});

test.each([
  ['generate_plans', async () => undefined],
  ['compare_plans', generateCandidate],
  ['start_cutting', planProject],
  ['continue_cutting', cutSteps],
  ['view_result', cutProject],
])('a project shows the next action %s', async (type, advanceProject) => {
  await advanceProject(workshop, projectId);
  expect(await loadProjectDetail(workshop, projectId)).toMatchObject({ nextAction: { type } });
});

test('a part moves to the index given', async () => {
  await addPart(workshop, { newId, projectId, input: buildPartInput(['Top', 1, 1, 1]) });
  await movePart(workshop, { partId: newId, index: 0 });
  expect(await loadProjectDetail(workshop, projectId)).toMatchObject({ parts: [{ label: 'Top' }, { label: 'Panel' }] });
});

test('a duplicate has the parts but not the plan', async () => {
  await planProject(workshop, projectId);
  await duplicateProject(workshop, { projectId, newId });
  expect(await loadProjectDetail(workshop, newId)).toMatchObject({
    project: { name: 'Bookcase (copy)', status: 'draft' },
    parts: [{ label: 'Panel', quantity: 2 }],
  });
});

test('a project with parts cannot move to a material in another unit', async () => {
  const input = { name: 'Bookcase', notes: '', materialId: await createMaterial(workshop, { unit: 'sixteenth_in' }) };
  await expect(saveProject(workshop, { existingId: projectId, newId, input })).rejects.toThrow('same kind and unit');
});

test('deleting a planned project releases its stock', async () => {
  await planProject(workshop, projectId);
  await deleteProject(workshop, { projectId });
  expect(await countNewStockByStatus(workshop)).toEqual({ available: 5 });
});

test('an import gives each other material a project of its own', async () => {
  const parts = [buildPartInput(['Back', 700, 500, 1])];
  const groups = [
    { materialId, parts },
    { materialId: await createMaterial(workshop, { name: 'MDF' }), parts },
  ];
  await importParts(workshop, { importId: newId, projectId, groups });
  expect((await listProjects(workshop, 'back')).map(({ project }) => project.name).sort()).toEqual([
    'Bookcase',
    'Bookcase – MDF',
  ]);
});

describe('search', () => {
  beforeEach(() =>
    createProject(workshop, {
      materialId,
      name: 'Küche',
      notes: 'Oiled finish',
      parts: [
        ['Étagère', 1, 1, 1],
        ['50%_', 1, 1, 1],
        ['=1+1', 1, 1, 1],
        ['<b>&"', 1, 1, 1],
      ],
    }),
  );

  test.each([
    ['KUCHE', 'name', 'Küche'],
    ['oiled', 'notes', 'Oiled finish'],
    ['etagere', 'part', 'Étagère'],
    ['%', 'part', '50%_'],
    ['_', 'part', '50%_'],
    ['=1+1', 'part', '=1+1'],
    ['<b>&"', 'part', '<b>&"'],
  ])('"%s" matches only the %s "%s"', async (query, field, text) => {
    expect(await listProjects(workshop, query)).toMatchObject([{ match: { field, text } }]);
  });
});

test('History lists sessions newest first, each with its plan', async () => {
  await cutProject(workshop, projectId);
  expect(await listHistoryPage(workshop, { searchText: 'BOOKCASE', scope: 'sessions', pageIndex: 0 })).toMatchObject([
    { detail: { summary: 'Completed cutting Bookcase: used 2 pieces, kept 4 offcuts', planId: expect.any(String) } },
    { detail: { summary: 'Started cutting Bookcase', planId: expect.any(String) } },
  ]);
});
