import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import type { AppDriver } from './app-driver';

type Visitor = () => Promise<void>;
type Tour = (app: AppDriver, visitScreen: Visitor) => Promise<void>;

async function visitButtons(app: AppDriver, visitScreen: Visitor, names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    if (name === 'Back') {
      await app.goBack();
    } else {
      await app.tapButton(name);
      await expect(app.getControl('progressbar', /^(Loading|Planning progress)$/)).toHaveCount(0);
      await visitScreen();
    }
  }
}

/** Together these walk through every route, calling `visitScreen` on each. */
export const SCREEN_TOURS: Record<string, Tour> = {
  async empty(app, visitScreen) {
    await app.openPath();
    await app.expectHeading('Welcome');
    await visitScreen();
    await visitButtons(app, visitScreen, [
      'Accept and start',
      'New project',
      'Create project',
      'Material: Add a material',
    ]);
    for (const [path, text] of [
      ['/inventory', 'No stock yet'],
      ['/nowhere', 'no such screen'],
      ['/projects/0', 'no longer exists'],
    ]) {
      await app.openPath(path);
      await app.expectText(text);
      await visitScreen();
    }
  },

  async planning(app, visitScreen) {
    await app.startWithSample();
    await visitScreen();
    await visitButtons(app, visitScreen, [
      /^Spice rack/,
      /^Back 600/,
      'Back',
      'Project actions',
      /^Edit name/,
      'Back',
      'Import list',
    ]);
    await app.pickFile(
      /^Choose a file/,
      'list.csv',
      `${readFileSync('test/fixtures/cut-lists/needs-a-decision.csv')}Rail;2424;90;1`,
    );
    await app.expectText('Needs a decision');
    await visitScreen();
    await visitButtons(app, visitScreen, ['Import 2 parts']);
    await app.tapButton('Import the rest');
    await app.generatePlans();
    await visitScreen();
    await visitButtons(app, visitScreen, ['What to buy', 'Back', /^Offcuts first/]);
  },

  async cutting(app, visitScreen) {
    await app.startWithSample();
    await visitButtons(app, visitScreen, [/^Steel table/, 'Start cutting']);
    await app.finishSteps(3);
    await visitButtons(app, visitScreen, [
      'Pause',
      'Review plan',
      'Back',
      'Session actions',
      'Mark a spoiled part',
      'Back',
    ]);
    await app.tapButton('Session actions');
    await visitButtons(app, visitScreen, ['Abandon', 'Back']);
    await app.tapButton('Resume');
    await app.finishSteps();
    await visitScreen();
    await visitButtons(app, visitScreen, [/^Confirm/]);
  },

  async inventory(app, visitScreen) {
    await app.startWithSample();
    await app.openTab('Inventory');
    await visitScreen();
    await visitButtons(app, visitScreen, [
      /A1$/,
      'Edit',
      'Back',
      'Measures differently',
      'Back',
      'Back',
      'All materials',
    ]);
    await app.tapButton('Birch ply 18');
    await app.tapButton('Have I a piece for this?');
    await app.typeThroughFields('Length', ['600', '400']);
    await app.expectText('Pieces that hold it');
    await visitScreen();
    await visitButtons(app, visitScreen, ['Back', 'Add stock', 'Back', 'Materials', /^Birch ply/]);
  },

  async settings(app, visitScreen) {
    await app.startWithSample();
    await app.openTab('History');
    await visitScreen();
    await app.openTab('Settings');
    await visitScreen();
    await visitButtons(app, visitScreen, [/^Send feedback/, 'Back', /^Your data/]);
    const backupText = readFileSync('test/fixtures/released/1.0.0/backup.json', 'utf8');
    for (const text of [backupText, backupText.replace('"kerf":3', '"kerf":4')]) {
      await app.pickFile(/^Import backup/, 'backup.json', text);
      await app.expectText('In the file');
      await visitScreen();
      await app.goBack();
    }
  },
};
