import { expect } from '@playwright/test';

import { test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.startEmpty('Inches');
  await app.createProject({ name: 'Bookcase', material: { name: 'Maple ply', thickness: '3/4' } });
});

test('ten parts in inches are entered from the keyboard alone', async ({ app }) => {
  const lengths = ['34 1/2', '34-1/2"', '34½', '34.5', '.75', "8'", `7' 10 1/4"`, '7’ 10 1/4”', '11 3/16', '72'];
  await app.addParts(lengths.map((length, index) => [`Part ${index}`, length, '11 1/4', '2']));
  await app.expectText('10 parts · 20 pieces');

  await app.openTab('Settings');
  const { data } = JSON.parse((await app.downloadFile(/^Create backup/)).text);
  expect(data.parts).toMatchObject(
    [552, 552, 552, 552, 12, 1536, 1508, 1508, 179, 1152].map((length) => ({ length, width: 180 })),
  );
});

test('the inch keys build a length, which is echoed', async ({ app, page }) => {
  await app.getField('Length').fill('7');
  await app.tapButton('Feet');
  await page.keyboard.type('10');
  await app.tapButton('One quarter');
  await app.expectText('= 94 1/4″');
});

test('an off-grid size is refused, with its neighbours a tap away', async ({ app }) => {
  await app.typeThroughFields('Part label', ['Side', '34.3', '12', '1']);
  await expect(app.getButton('Use 34 1/4″')).toBeVisible();
  await app.tapButton('Use 34 5/16″');
  await app.tapButton('Add part');
  await app.expectText('Last added: 1 × Side, 34 5/16″ × 12″');
});

test('leaving with a half-typed part asks first', async ({ app }) => {
  await app.getField('Part label').fill('Side');
  await app.tapButton('Back');
  await app.tapButton('Keep editing');
  await expect(app.getField('Part label')).toHaveValue('Side');
});

test('adding stock keeps a half-typed part', async ({ app }) => {
  await app.getField('Part label').fill('Side');
  await app.addStock(['96', '48', '1']);
  await expect(app.getField('Part label')).toHaveValue('Side');
});

test.describe('with two parts', () => {
  test.beforeEach(({ app }) =>
    app.addParts([
      ['Side', '30', '12', '2'],
      ['Top', '20', '12', '1'],
    ]),
  );

  test('a deleted part is brought back by Undo, at its index', async ({ app }) => {
    await app.tapButton(/^Side/);
    await app.tapButton('Delete part');
    await app.expectText('1 part · 1 piece');
    await app.tapButton('Undo');
    await app.expectText('2 parts · 3 pieces');
    await app.tapButton('Reorder');
    await expect(app.getButton('Move Side up')).toBeDisabled();
  });

  test('a part is duplicated with its sides swapped', async ({ app }) => {
    await app.tapButton(/^Side/);
    await app.tapButton('Swap length and width');
    await app.tapButton(/^Duplicate/);
    await expect(app.getButton(/^Side 12″ × 30″/)).toBeVisible();
    await expect(app.getButton(/^Side 30″ × 12″/)).toBeVisible();
  });

  test('a new order is still there after a restart', async ({ app, page }) => {
    await app.tapButton('Reorder');
    await app.tapButton('Move Top up');
    await expect(app.getButton('Move Top up')).toBeDisabled();
    await page.reload();
    await expect(app.getButton(/″ ×/)).toHaveText([/^Top/, /^Side/]);
  });

  test('switching to millimetres shows an approximation beside the stored inches', async ({ app }) => {
    await app.openTab('Settings');
    await app.selectOption('Millimetres');
    await app.openTab('Projects');
    await app.tapButton(/^Bookcase/);
    await app.expectText('30″ × 12″ (≈ 762 × 305 mm)');
  });
});
