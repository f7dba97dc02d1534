import { expect } from '@playwright/test';

import { requireValue } from '@/model/errors';

import { test } from './support/fixtures';

test('a first drawing is at most 12 taps from first launch', async ({ app, page }) => {
  let tapCount = 0;
  await page.exposeFunction('countTap', () => tapCount++);
  await page.addInitScript("addEventListener('pointerdown', () => countTap(), true)");
  await app.startEmpty('Inches');
  await app.createProject({ name: 'Shelf', material: { name: 'Ply', thickness: '3/4' } });
  await app.addParts([['Shelf', '30', '11 1/4', '3']]);
  await app.tapButton('Add stock');
  await app.tapButton('96″ × 48″');
  await app.tapButton('Add to inventory');
  await app.generatePlans();
  await app.tapButton(/^Offcuts first/);
  await expect(app.getControl('img', /^Drawing of Sheet 1/)).toBeVisible();
  expect(tapCount).toBe(11);
});

test('with no stock, the maker learns what to buy and plans with it', async ({ app }) => {
  await app.startEmpty();
  await app.createProject({ name: 'Shed', material: { name: 'OSB' } });
  await app.addParts([['Wall', '2000', '1000', '2']]);
  await app.generatePlans();
  await app.expectText(/^No stock$/);
  await app.tapButton('What to buy');
  await app.expectText('Buy 2 of 2440 × 1220 mm');
  await app.tapButton('Add to inventory and plan again');
  await expect(app.getButton(/New sheets 2 .*Unplaced 0/)).toHaveCount(3);
});

test('generation shows progress and can be cancelled', async ({ app, page, context }) => {
  await app.startEmpty();
  await app.createProject({ name: 'Hotel', material: { name: 'MDF' } });
  await app.addStock(['2440', '1220', '999']);
  await app.tapButton('Import list');
  const lines = Array.from({ length: 300 }, (_, index) => `20 @ ${300 + index * 2} x ${500 - index}`);
  await app.pickFile(/^Choose a file/, 'hotel.txt', lines.join('\n'));
  await app.tapButton('Import 300 parts');
  await (await context.newCDPSession(page)).send('Emulation.setCPUThrottlingRate', { rate: 6 });
  await app.tapButton('Generate plans');
  await expect(app.getControl('progressbar', 'Planning progress')).toBeVisible();
  await app.tapButton('Cancel');
  await app.expectText('No plans yet');
});

test('changing the kerf names the plans that go stale', async ({ app }) => {
  await app.startWithSample();
  await app.openTab('Inventory');
  await app.tapButton('Materials');
  await app.tapButton(/^Steel tube/);
  await app.tapButton('Table saw 4 mm');
  await app.tapButton('Save material');
  await app.expectText('the plans for Steel table must be generated again');
});

test.describe('on a plan', () => {
  test.use({ hasTouch: true });
  test.beforeEach(async ({ app }) => {
    await app.startEmpty();
    await app.createProject({ name: 'Étagère', material: { name: 'Ply' } });
    await app.addParts([['<b>&"', '2000', '1000', '1']]);
    await app.addStock(['2440', '1220', '1']);
    await app.generatePlans();
    await app.tapButton(/^Offcuts first/);
  });

  test('a tapped part is read out', async ({ app }) => {
    await app.getControl('img', /^Drawing/).tap();
    await app.expectText('<b>&" · 2000 × 1000 mm');
  });

  test('a pinch zooms the drawing', async ({ app, page, context }) => {
    const { x, y, width, height } = requireValue(await app.getControl('img', /^Drawing/).boundingBox(), 'drawing');
    const session = await context.newCDPSession(page);
    for (let spread = 20; spread <= 90; spread += 10) {
      const touchPoints = [-1, 1].map((side, id) => ({ id, x: x + width / 2 + side * spread, y: y + height / 2 }));
      await session.send('Input.dispatchTouchEvent', { type: spread === 20 ? 'touchStart' : 'touchMove', touchPoints });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await expect(app.getButton('Zoom out')).toBeVisible();
  });

  test('the CSV is exported under a readable name', async ({ app }) => {
    const { name, text } = await app.downloadFile('Export CSV');
    expect(name).toBe('Étagère cut plan.csv');
    expect(text).toContain('"Sheet 1 (2440 × 1220 mm)","<b>&""",0,0,2000,1000,false');
  });

  test('the PDF shows a label as text', async ({ app, page }) => {
    await app.tapButton('Export PDF');
    const printFrame = page.frameLocator('iframe[title="Étagère cut plan.pdf"]');
    await expect(printFrame.locator('svg text')).toContainText(['<b>&"']);
  });
});
