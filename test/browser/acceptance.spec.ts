import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect } from '@playwright/test';

import type { AppDriver } from './support/app-driver';
import { test } from './support/fixtures';

/** Ends at step 1 of a session of five steps on one bar. */
async function startTableSession(app: AppDriver): Promise<void> {
  await app.startEmpty();
  await app.createProject({ name: 'Table', kind: 'Linear', material: { name: 'Tube' } });
  await app.addParts([['Leg', '850', '5']]);
  await app.addStock(['6000', '2']);
  await app.generatePlans();
  await app.startCutting();
}

test('1. Empty start', async ({ app }) => {
  await app.openPath();
  await app.expectText('does not replace tool instructions');
  await app.tapButton('Accept and start');
  await app.expectText('No projects yet');
  await app.openTab('Inventory');
  await app.expectText('No stock yet');
});

test('2. Integer validation', async ({ app }) => {
  await app.startEmpty();
  await app.openTab('Inventory');
  await app.tapButton('Materials');
  await app.tapButton('New material');
  await app.typeThroughFields('Name', ['Ply', '18']);
  await app.getField('Kerf').fill('3.5');
  await app.tapButton('Save material');
  await app.expectText('Sizes are whole millimetres: use 3 mm or 4 mm');
  await app.tapButton('Back');
  await app.tapButton('Discard');
  await app.expectText('No materials yet');
});

test('3. Linear kerf', async ({ app }) => {
  await app.startEmpty();
  await app.createProject({ name: 'Frame', kind: 'Linear', material: { name: 'Pine', kerf: '3', trim: '0' } });
  await app.addParts([['Rail', '597', '4']]);
  await app.addStock(['2400', '2']);
  await app.generatePlans();
  await app.tapButton(/^Fewer new bars.*New bars 1 .*Cuts 4 Unplaced 0/);
  await expect(app.getControl('img', 'Drawing of Bar 1, 2400 mm: 4 × Rail, 597 mm')).toBeVisible();
});

test('4. Grain conflict', async ({ app }) => {
  await app.startEmpty();
  await app.createProject({ name: 'Wardrobe', material: { name: 'Oak ply', hasGrain: true } });
  await expect(app.getControl('switch', 'Lock grain')).toBeChecked();
  await app.addParts([['Door', '1220', '2000', '1']]);
  await app.addStock(['2440', '1220', '1']);
  await app.generatePlans();
  await app.tapButton(/^Fewer new sheets.*Utilization 0.0% .*Unplaced 1/);
  await app.expectText('Grain conflict');
});

test('5. Strategies', async ({ app }) => {
  await app.startEmpty();
  await app.createProject({ name: 'Desk', material: { name: 'MDF' } });
  await app.addParts([
    ['Top', '1200', '800', '1'],
    ['Shelf', '500', '300', '1'],
  ]);
  await app.addStock(['2440', '1220', '2']);
  await app.addStock(['600', '400', '1'], 'Offcuts');
  await app.generatePlans();
  await expect(app.getButton(/Utilization/)).toHaveCount(3);
  await expect(app.getButton(/^Offcuts first.*Offcuts 1 .*Uses A1/)).toBeVisible();
});

test('6. Session recovery', async ({ killableBrowser }) => {
  const app = await killableBrowser.launch();
  await startTableSession(app);
  await app.finishSteps(2);
  await app.expectHeading('Step 3 of 5');
  await killableBrowser.kill();

  const reopened = await killableBrowser.launch();
  await reopened.openPath();
  await reopened.expectHeading('Step 3 of 5');
});

test('7. Undo', async ({ app }) => {
  await startTableSession(app);
  await app.finishSteps(3);
  await app.expectHeading('Step 4 of 5');
  await app.tapButton('Undo');
  await app.expectHeading('Step 3 of 5');
  await app.openTab('History');
  await app.expectText('Undid step 3 of Table');
  await app.openTab('Settings');
  const { data } = JSON.parse((await app.downloadFile(/^Create backup/)).text);
  expect(data.audit.pop().action).toBe('step_undo');
});

test('8. Remainders', async ({ app }) => {
  await startTableSession(app);
  await app.finishSteps();
  await expect(app.getControl('checkbox', /1735 mm/)).toBeChecked();
  await app.tapButton('Confirm and keep 1 offcut');
  await app.expectHeading('Cutting complete');

  await app.openTab('Inventory');
  await app.selectOption('Consumed');
  await expect(app.getButton(/^6000 mm.*Consumed × 1/)).toBeVisible();
  await app.selectOption('Offcuts');
  await app.tapButton(/^1735 mm.*A1/);
  await expect(app.getButton(/^New bar 6000 mm · Consumed/)).toBeVisible();
  await app.expectText('From the session for Table');
});

test('9. Backup tamper', async ({ app }) => {
  await app.startWithSample();
  await app.openTab('Settings');
  const { name, text } = await app.downloadFile(/^Create backup/);
  await app.pickFile(/^Import backup/, name, text.replace('"kerf":3', '"kerf":4'));
  await app.expectText('Backup is damaged or altered');
  await app.expectText(/^Failed$/);
  await expect(app.getButton('Merge')).toBeDisabled();
  await expect(app.getButton('Replace')).toBeDisabled();
});

test('10. Replace safety', async ({ app }) => {
  const fileText = readFileSync('test/fixtures/released/1.0.0/backup.json', 'utf8');
  await app.startWithSample();
  await app.openTab('Settings');
  const before = JSON.parse((await app.downloadFile(/^Create backup/)).text);
  await app.pickFile(/^Import backup/, 'backup.json', fileText);
  await app.confirmReplace();
  await app.expectText('Backup restored');

  await app.openTab('Settings');
  const after = JSON.parse((await app.downloadFile(/^Create backup/)).text);
  expect(after.data.audit.pop().action).toBe('import');
  expect(after.data).toEqual(JSON.parse(fileText).data);

  await app.tapButton(/^Your data/);
  await app.tapButton(/^Before a replace/);
  expect(JSON.parse((await app.downloadFile('Export')).text).data).toEqual(before.data);
});

test('11. Offline feedback', async ({ app, page, context, server }) => {
  const requests: string[] = [];
  page.on('request', (request) =>
    requests.push(JSON.stringify([request.url(), request.headers(), request.postData()])),
  );
  await app.startEmpty();
  await app.createProject({ name: 'MARKER project', notes: 'MARKER notes', material: { name: 'MARKER material' } });
  await app.addParts([['MARKER part', '500', '300', '1']]);
  await app.addStock(['2440', '1220', '1', 'MARKER location']);
  await app.openTab('Settings');
  await app.tapButton(/^Send feedback/);

  await context.setOffline(true);
  await app.getField('Message').fill('The saw is loud');
  await app.getControl('switch', 'Include diagnostics').click();
  await app.tapButton('Send');
  await expect(app.getButton(/^The saw is loud.*0 attempts Queued/)).toBeVisible();
  await context.setOffline(false);
  expect(readdirSync(server.feedbackDirectory)).toEqual([]);

  await Promise.all([page.waitForResponse('**/feedback'), app.openPath()]);
  const [messageId] = readdirSync(server.feedbackDirectory);
  const stored = JSON.parse(readFileSync(join(server.feedbackDirectory, messageId, 'message.json'), 'utf8'));
  expect(stored).toEqual({
    receivedAt: expect.any(String),
    message: 'The saw is loud',
    email: null,
    diagnostics: expect.objectContaining({ appVersion: '1.0.0' }),
  });
  expect(requests.filter((request) => request.includes('MARKER'))).toEqual([]);
});

test('12. Search', async ({ app }) => {
  await app.startEmpty();
  await app.createProject({ name: 'Bookcase', material: { name: 'Ply' } });
  await app.addParts([['shelf', '800', '300', '1']]);
  await app.openTab('Projects');
  await app.createProject({ name: 'Stool' });
  await app.openTab('Projects');
  await app.getField('Search projects').fill('shelf');
  await expect(app.getButton(/^Bookcase.*Part: shelf/)).toBeVisible();
  await expect(app.getButton(/^Stool/)).toBeHidden();
});
