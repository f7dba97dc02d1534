import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import { test } from './support/fixtures';

const DOUBTFUL_LIST = readFileSync('test/fixtures/cut-lists/needs-a-decision.csv');

test.beforeEach(async ({ app }) => {
  await app.startEmpty();
  await app.createProject({ name: 'Office', material: { name: 'MDF' } });
  await app.tapButton('Import list');
});

test('a 500-row list is imported and planned', async ({ app }) => {
  const rows = Array.from(
    { length: 500 },
    (_, index) => `Panel ${index};${200 + ((index * 37) % 700)};${80 + ((index * 53) % 400)};1`,
  );
  await app.pickFile(/^Choose a file/, 'office.csv', ['Name;Length;Width;Qty', ...rows].join('\r\n'));
  await app.tapButton('Import 500 parts');
  await app.expectText('500 parts · 500 pieces');
  await app.addStock(['2440', '1220', '60']);
  await app.generatePlans();
  await expect(app.getButton(/Unplaced 0/)).toHaveCount(3);
});

test('doubtful rows are settled in the preview', async ({ app }) => {
  await app.pickFile(/^Choose a file/, 'list.csv', DOUBTFUL_LIST);
  await app.tapButton('Use 397 mm');
  await app.tapButton('Edit');
  await app.getField('Length').fill('800');
  await app.tapButton('Use these values');
  await app.tapButton('Import 3 parts');
  await expect(app.getButton(/^Door 715 × 397 mm/)).toBeVisible();
});

test('undecided rows are left out only after a question', async ({ app }) => {
  await app.pickFile(/^Choose a file/, 'list.csv', DOUBTFUL_LIST);
  await app.selectOption('All down');
  await app.tapButton('Import 2 parts');
  await app.expectHeading('Leave out 1 row?');
});

test('a pasted list with two materials makes a project for each', async ({ app }) => {
  await app
    .getField('Or paste or type a list')
    .fill('Part\tLength\tWidth\tMaterial\nTop\t900\t600\tmdf\nBack\t900\t700\tHardboard');
  await app.tapButton('Read the list');
  await app.tapButton('Hardboard: Choose a material');
  await app.tapButton('New material');
  await app.saveMaterial({ name: 'Hardboard', thickness: '3' });
  await app.tapButton('Import 2 parts');
  await app.expectText('Imported 2 parts into 2 projects');
  await app.openTab('Projects');
  await expect(app.getButton(/^Office – Hardboard/)).toBeVisible();
});

test('a file that is no list is refused with the cause', async ({ app }) => {
  await app.pickFile(/^Choose a file/, 'logo.png', readFileSync('assets/images/logo.png'));
  await app.expectText('isn’t UTF-8 text');
});
