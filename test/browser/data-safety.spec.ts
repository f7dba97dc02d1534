import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, type Page } from '@playwright/test';

import { createMaterial, createStock } from '../../dev/workshop-builder';
import { exportBackupText, openTestWorkshop } from '../support/test-workshop';
import { test } from './support/fixtures';

/** Overwrites every SQLite file in the page's storage, after the header that the storage layer keeps for itself. */
async function damageDatabase(page: Page, origin: string): Promise<void> {
  await page.goto(`${origin}/metadata.json`);
  await expect(() =>
    page.evaluate(`(async () => {
      const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
      for await (const handle of pool.values()) {
        if ((await handle.getFile()).size <= 4096) continue;
        const stream = await handle.createWritable({ keepExistingData: true });
        await stream.write({ type: 'write', position: 4096, data: 'damage'.repeat(100) });
        await stream.close();
      }
    })()`),
  ).toPass();
}

test('the journey from first launch to restore requests nothing but the app’s own files', async ({
  app,
  context,
  server,
}) => {
  const requests: string[] = [];
  context.on('request', (request) => requests.push(`${request.method()} ${decodeURI(request.url())}`));

  await app.startEmpty();
  await app.createProject({ name: 'Desk', material: { name: 'Ply' } });
  await app.addParts([['Top', '900', '600', '1']]);
  await app.addStock(['2440', '1220', '1']);
  await app.generatePlans();
  await app.startCutting();
  await app.tapButton('Review plan');
  await app.downloadFile('Export CSV');
  await app.tapButton('Export PDF');
  await app.goBack();
  await app.finishSteps();
  await app.tapButton(/^Confirm/);
  await app.openTab('Inventory');
  await app.openTab('History');
  await app.openTab('Settings');
  await app.tapButton(/^Your data/);
  const { name, text } = await app.downloadFile(/^Create backup/);
  await app.tapButton('Erase everything');
  await app.tapButton('Continue');
  await app.tapButton('Erase for good');
  await app.tapButton('Accept and start');
  await app.expectText('No projects yet');
  await app.openTab('Settings');
  await app.pickFile(/^Import backup/, name, text);
  await app.tapButton('Merge');
  await expect(app.getButton(/^Desk.*Completed/)).toBeVisible();

  const ownFiles = ['', ...readdirSync('dev/build', { recursive: true })].map((path) => `GET ${server.origin}/${path}`);
  expect(requests.filter((request) => !ownFiles.includes(request) && !/^GET (blob|data):/.test(request))).toEqual([]);
});

test('killing the browser while Replace writes leaves the state before or after', async ({ killableBrowser }) => {
  const source = await openTestWorkshop();
  const materialId = await createMaterial(source);
  for (let batch = 0; batch < 30; batch++) await createStock(source, materialId, { quantity: 999 });
  const fileText = await exportBackupText(source);

  const app = await killableBrowser.launch();
  await app.startWithSample();
  await app.openTab('Settings');
  const before = JSON.parse((await app.downloadFile(/^Create backup/)).text);
  await app.pickFile(/^Import backup/, 'backup.json', fileText);
  await app.confirmReplace();
  // The restore point takes the first half of the bar, so above 50 the old rows are deleted and some new ones written.
  await app.page.waitForFunction("document.querySelector('[role=progressbar]')?.ariaValueNow > 50");
  await killableBrowser.kill();

  const reopened = await killableBrowser.launch();
  await reopened.openPath('/settings');
  const after = JSON.parse((await reopened.downloadFile(/^Create backup/)).text);
  const wasCommitted = after.sha256 !== before.sha256;
  if (wasCommitted) after.data.audit.pop();
  expect(after.data).toEqual(wasCommitted ? JSON.parse(fileText).data : before.data);
});

test('a database that will not open leads to recovery from a restore point', async ({ app, page, server }) => {
  await app.startWithSample();
  await app.openTab('Settings');
  const { name, text } = await app.downloadFile(/^Create backup/);
  await app.pickFile(/^Import backup/, name, text);
  await app.confirmReplace();
  await app.expectText('Backup restored');

  await damageDatabase(page, server.origin);
  await app.openPath();
  await app.expectText('Your records won’t open');
  await app.expectAccessible();
  await app.tapButton(/^Before a replace/);
  await app.tapButton('Restore');
  await app.tapButton('Restore');
  await app.tapButton('Accept and start');
  await expect(app.getButton(/^Kitchen/)).toBeVisible();
});

test('picked and captured screenshots are previewed, and arrive as re-encoded JPEGs', async ({ app, server }) => {
  const taggedImage = Buffer.concat([readFileSync('assets/images/logo.png'), Buffer.from('GPSLatitude')]);
  await app.startEmpty();
  await app.openTab('Settings');
  await app.tapButton(/^Send feedback/);
  await app.getField('Message').fill('See the pictures');
  await app.pickFile('Pick a photo', 'photo.png', taggedImage, 'image/png');
  await expect(app.getButton('Remove screenshot 1')).toBeVisible();
  await app.tapButton('Capture a screen');
  await app.openTab('Inventory');
  await app.tapButton('Capture');
  await expect(app.getButton('Remove screenshot 2')).toBeVisible();
  await app.tapButton('Send');
  await app.expectText('Feedback sent');

  const messageDirectory = join(server.feedbackDirectory, readdirSync(server.feedbackDirectory)[0]);
  expect(readdirSync(messageDirectory)).toEqual(['message.json', 'screenshot-1.jpg', 'screenshot-2.jpg']);
  expect(readFileSync(join(messageDirectory, 'screenshot-1.jpg')).includes('GPSLatitude')).toBe(false);
});
