import { readFileSync } from 'node:fs';

import NetInfo from '@react-native-community/netinfo';
import { screen } from 'expo-router/testing-library';

import { requireValue } from '@/model/errors';
import { acceptSafetyNotice } from '@/workflows/settings';

import { createProject, cutSteps, generateCandidate } from '../../dev/workshop-builder';
import { openSqliteConnection } from '../support/sqlite-connection';
import { createTestDevice, type TestDevice } from '../support/test-device';
import { createTwoSheetJob, provideConnection, readAllData, storePickedFile } from '../support/test-workshop';
import { expectText, fillField, renderApp, tapButton } from './render-app';

test('a maker goes from first launch to a racked offcut', async () => {
  renderApp(createTestDevice());
  await tapButton('Accept and start');
  await tapButton('New project');
  await fillField('Name', 'Desk');
  await tapButton('Material: Add a material');
  await fillField('Thickness', '18');
  await fillField('Name', 'Ply');
  await tapButton('Save material');
  await expectText('Ply');
  await tapButton('Create project');

  await fillField('Length', '900');
  await fillField('Width', '1220');
  await tapButton('Add part');
  await tapButton('Add stock');
  await tapButton('2440 × 1220');
  await tapButton('Add to inventory');
  await tapButton('Generate plans');
  await tapButton(/Offcuts first/);
  await tapButton('Choose this plan');
  await tapButton('Start cutting');

  await expectText('Step 1 of 1');
  await tapButton('Done');
  await tapButton('Confirm and keep 1 offcut');
  await expectText('Used 1 piece, kept 1 offcut');
});

test('NetInfo’s reachability probe is turned off', () => {
  const [configuration] = jest.mocked(NetInfo.configure).mock.calls[0];
  expect(configuration.reachabilityShouldRun?.()).toBe(false);
});

test('a database that will not open leads to the recovery screen', async () => {
  const device = createTestDevice();
  device.databases.openDatabase = async () => openSqliteConnection(Buffer.from('damaged'.repeat(100)));
  renderApp(device);
  await expectText('Your records won’t open');
});

describe('in a workshop with records', () => {
  let device: TestDevice;
  let recordIds: Record<string, string>;

  beforeAll(async () => {
    jest.useRealTimers();
    const { workshop, materialId, projectId } = await createTwoSheetJob(provideConnection(openSqliteConnection()));
    await acceptSafetyNotice(workshop, 'mm');
    const session = await cutSteps(
      workshop,
      await createProject(workshop, { materialId, parts: [['Top', 900, 600, 1]] }),
      1,
    );
    const plan = await generateCandidate(workshop, projectId);
    const { parts, stock } = await readAllData(workshop);
    device = workshop.device;
    recordIds = {
      material: materialId,
      project: projectId,
      part: parts[0].id,
      stock: stock[4].id,
      plan: plan.id,
      session,
    };
  });

  test.each([
    ['/', 'Step 2 of 2'],
    ['/inventory', '5 pieces'],
    ['/history', 'Accepted the safety notice'],
    ['/settings', 'Safety notice'],
    ['/projects/new', 'Create project'],
    ['/projects/:project', 'Compare plans'],
    ['/projects/:project/edit', 'Save project'],
    ['/projects/:project/import', 'Choose a file'],
    ['/projects/:project/candidates', 'Easier cuts'],
    ['/projects/:project/buy', /^Nothing to buy/],
    ['/parts/:part', 'Save part'],
    ['/materials', 'Birch ply'],
    ['/materials/new', 'New material'],
    ['/materials/:material', 'Edit material'],
    ['/stock/new', 'Add to inventory'],
    ['/stock/find', 'Find a piece'],
    ['/stock/:stock', 'Can’t find it'],
    ['/stock/:stock/edit', 'Save stock'],
    ['/stock/:stock/measure', 'Save size'],
    ['/plans/:plan', 'Choose this plan'],
    ['/plans/:plan/review', /read-only/],
    ['/sessions/:session/abandon', 'Sheet 1 was cut'],
    ['/sessions/:session/spoiled', 'No part is cut yet'],
    ['/data', 'What can ever leave'],
    ['/feedback', 'Feedback isn’t set up'],
    ['/nowhere', 'There is no such screen'],
    ['/plans/0', 'This plan no longer exists'],
  ])('%s shows "%s"', async (route, expectedText) => {
    renderApp(
      device,
      route.replace(/:(\w+)/, (_, name) => requireValue(recordIds[name], `ID for :${name}`)),
    );
    await expectText(expectedText);
  });

  test('a file that is no backup gets its own message', async () => {
    renderApp({ ...device, pickFile: async () => storePickedFile(device, 'list.csv', 'Name,Length') }, '/settings');
    await tapButton(/Import backup/);
    await expectText('This file is not a Sawrack backup');
  });

  test('a UTF-16 parts list is read without a native decoder', async () => {
    const bytes = readFileSync('test/fixtures/cut-lists/opencutlist-fr-utf16.csv');
    renderApp(
      { ...device, pickFile: async () => storePickedFile(device, 'list.csv', bytes) },
      `/projects/${recordIds.project}/import`,
    );
    await tapButton(/Choose a file/);
    await expectText('Étagère');
  });

  test('a denied photo permission disables only attaching', async () => {
    const screenshots = { ...device.screenshots, pickImage: async () => ({ status: 'denied' }) as const };
    renderApp({ ...device, screenshots, feedbackSender: { send: async () => 'accepted' } }, '/feedback');
    await tapButton('Pick a photo');
    await expectText(/isn’t allowed to open your photos/);
    expect(screen.getByRole('button', { name: 'Pick a photo' })).toBeDisabled();
    await fillField('Message', 'Hello');
    await tapButton('Send');
    await expectText('Feedback sent. Thank you.');
  });

  test('a failed save is shown and keeps what was typed', async () => {
    const connection = await device.databases.openDatabase('sawrack-1.db');
    const fullDisk = provideConnection({
      ...connection,
      runAsync: () => Promise.reject(new Error('database or disk is full')),
    });
    renderApp({ ...device, ...fullDisk }, `/projects/${recordIds.project}`);
    await tapButton('Add parts');
    await fillField('Length', '900');
    await fillField('Width', '600');
    await tapButton('Add part');
    await expectText(/out of storage/);
    expect(screen.getByLabelText('Length')).toHaveDisplayValue('900');
  });

  test('a render error gets a screen of its own and leaves the tabs usable', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    renderApp({ ...device, getDiagnostics: () => requireValue<never>(null, 'diagnostics') }, '/settings');
    await expectText('This screen couldn’t be shown');
    expect(screen.getByRole('tab', { name: 'Projects' })).toBeOnTheScreen();
    consoleError.mockRestore();
  });
});
