import { expect } from '@playwright/test';

import type { AppDriver } from './support/app-driver';
import { test } from './support/fixtures';

async function cutAndKeepOneOffcut(app: AppDriver): Promise<void> {
  await app.finishSteps();
  await app.getField('Where you will store them').fill('Left rack');
  await app.tapButton('Confirm and keep 1 offcut');
  await app.expectHeading('Cutting complete');
}

test.beforeEach(async ({ app }) => {
  await app.startEmpty();
  await app.createProject({ name: 'Desk', material: { name: 'Ply' } });
  await app.addParts([['Top', '450', '1220', '2']]);
  await app.addStock(['2440', '1220', '3']);
  await app.generatePlans();
});

test('a remainder is suggested, saves a sheet, and leads back to the bought sheet', async ({ app }) => {
  await app.startCutting();
  await cutAndKeepOneOffcut(app);

  await app.tapButton('Back to Projects');
  await app.createProject({ name: 'Stool' });
  await app.addParts([['Seat', '600', '1220', '1']]);
  await expect(app.getButton(/Seat fits A1 1534 × 1220 mm · Left rack · from Desk/)).toBeVisible();
  await app.generatePlans();
  await app.expectText('Uses A1 from Left rack: no new sheets instead of 1.');
  await app.startCutting();
  await cutAndKeepOneOffcut(app);

  await app.tapButton('Back to Projects');
  await app.tapButton('Actions for Desk');
  await app.tapButton('Delete');
  await app.tapButton('Delete project');
  await app.openTab('Inventory');
  await app.getField('Find by code or location').fill('b1');
  await app.tapButton(/B1$/);
  await app.expectText('From the session for Stool');
  await expect(app.getButton(/^Offcut A1.*Desk \(project deleted\)/)).toBeVisible();
  await app.tapButton(/^New sheet 2440 × 1220 mm · Consumed/);
  await app.expectHeading('New sheet');
});

test('abandoning half-way leaves the inventory as the real rack is', async ({ app }) => {
  await app.startCutting();
  await app.finishSteps(1);
  await app.tapButton('Session actions');
  await app.tapButton('Abandon');
  await expect(app.getControl('checkbox', /^Sheet 1 was cut/)).toBeChecked();
  await app.tapButton('Abandon and keep 1 offcut');
  await app.expectText('1 piece still to cut');
  await app.openTab('Inventory');
  await expect(app.getButton(/ mm /)).toHaveText([/^1987 × 1220\smm.*A1/, /^2440 × 1220\smm.*× 2/]);
});

test('a spoiled part is planned again from the new offcut', async ({ app }) => {
  await app.startCutting();
  await app.finishSteps(1);
  await app.tapButton('Session actions');
  await app.tapButton('Mark a spoiled part');
  await app.getControl('checkbox', /^Top/).click();
  await app.goBack();
  await cutAndKeepOneOffcut(app);
  await app.tapButton('Plan a follow-up project');
  await app.expectText('Uses A1 from Left rack: no new sheets instead of 1.');
});

test('a paused session resumes at its step', async ({ app }) => {
  await app.startCutting();
  await app.finishSteps(1);
  await app.tapButton('Pause');
  await expect(app.getButton('Resume')).toBeVisible();
  await app.openPath();
  await app.tapButton(/^Desk.*Paused/);
  await app.tapButton('Continue cutting');
  await app.tapButton('Resume');
  await app.expectHeading('Step 2 of 2');
});

test('a reserved piece that measures differently is corrected and planned again', async ({ app }) => {
  await app.tapButton(/^Offcuts first/);
  await app.tapButton('Choose this plan');
  await app.openTab('Inventory');
  await app.tapButton(/Reserved for Desk/);
  await app.tapButton('Measures differently');
  await app.getField('Length').fill('2400');
  await app.tapButton('Save size');
  await app.tapButton('Plan again');
  await app.tapButton(/^Fewer new sheets/);
  await expect(app.getControl('img', /^Drawing of Sheet 1, 2400 × 1220 mm/)).toBeVisible();
});

test('History opens a plan read-only after its project was deleted part-way', async ({ app }) => {
  await app.startCutting();
  await app.finishSteps(1);
  await app.goBack();
  await app.tapButton('Project actions');
  await app.tapButton('Delete');
  await app.tapButton('Continue');
  await app.tapButton('Delete and keep 1 offcut');
  await app.expectText('No projects yet');
  await app.openTab('History');
  await app.getField('Search history').fill('abandoned');
  await app.tapButton(/^Abandoned cutting Desk/);
  await app.expectText(/^Desk · .* · read-only$/);
});
