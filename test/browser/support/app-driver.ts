import { readFileSync } from 'node:fs';

import { expect, type Locator, type Page } from '@playwright/test';
import axe from 'axe-core';

type Name = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];

export interface MaterialEntry {
  name: string;
  thickness?: string;
  kerf?: string;
  trim?: string;
  hasGrain?: boolean;
}

export interface ProjectEntry {
  name: string;
  notes?: string;
  kind?: 'Sheet' | 'Linear';
  /** Left out where the only material of the kind is to be used. */
  material?: MaterialEntry;
}

/** Operates the app as a maker does. Screens lower in the stack stay in the page, so only visible elements count. */
export class AppDriver {
  constructor(
    readonly page: Page,
    private readonly origin: string,
  ) {}

  getControl(role: Role, name: Name): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(name: Name): Locator {
    return this.getControl('button', name);
  }

  getField(label: string): Locator {
    return this.getControl('textbox', label);
  }

  getText(text: Name): Locator {
    // An inactive tab is covered rather than hidden.
    return this.page.getByText(text).and(this.page.locator(':not([aria-hidden=true] *)')).filter({ visible: true });
  }

  async tapButton(name: Name): Promise<void> {
    await this.getButton(name).first().click();
  }

  async selectOption(name: string): Promise<void> {
    await this.getControl('radio', name).click();
  }

  async expectText(text: Name): Promise<void> {
    await expect(this.getText(text).first()).toBeVisible();
  }

  async expectHeading(name: Name): Promise<void> {
    await expect(this.getControl('heading', name).first()).toBeVisible();
  }

  /** Runs axe on the current screen in the light and the dark theme. */
  async expectAccessible(): Promise<void> {
    if (!(await this.page.evaluate("'axe' in window"))) await this.page.evaluate(axe.source);
    for (const colorScheme of ['dark', 'light'] as const) {
      await this.page.emulateMedia({ colorScheme });
      // Retried, because contrast is lower while a dialog fades in or the theme changes.
      await expect
        .poll(() => this.listSeriousViolations(), { message: `${colorScheme} ${this.page.url()}` })
        .toEqual([]);
    }
  }

  private async listSeriousViolations(): Promise<string[]> {
    const { violations } = await this.page.evaluate<axe.AxeResults>(
      "new Promise(requestAnimationFrame).then(() => axe.run({ resultTypes: ['violations'] }))",
    );
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
  }

  async openPath(path = '/'): Promise<void> {
    await this.page.goto(this.origin + path);
  }

  async startEmpty(unit: 'Millimetres' | 'Inches' = 'Millimetres'): Promise<void> {
    await this.openPath();
    await this.selectOption(unit);
    await this.tapButton('Accept and start');
    await this.expectHeading('Projects');
  }

  async startWithSample(): Promise<void> {
    await this.openPath('/?sample');
    await expect(this.getButton(/^Kitchen/)).toBeVisible({ timeout: 60_000 });
  }

  async goBack(): Promise<void> {
    const url = this.page.url();
    await this.tapButton('Back');
    await expect(this.page).not.toHaveURL(url);
  }

  async openTab(name: 'Projects' | 'Inventory' | 'History' | 'Settings'): Promise<void> {
    const tab = this.getControl('tab', name);
    while (!(await tab.isVisible())) await this.goBack();
    await tab.click();
    await this.expectHeading(name);
  }

  /** On the material form. */
  async saveMaterial({ name, thickness = '18', kerf, trim, hasGrain }: MaterialEntry): Promise<void> {
    await this.getField('Thickness').fill(thickness);
    await this.getField('Name').fill(name);
    if (kerf) await this.getField('Kerf').fill(kerf);
    if (trim) await this.getField('Edge trim').fill(trim);
    if (hasGrain) await this.getControl('switch', 'Has grain').click();
    await this.tapButton('Save material');
    await expect(this.getButton('Save material')).toBeHidden();
  }

  /** From Projects. Ends in the project editor. */
  async createProject({ name, notes, kind, material }: ProjectEntry): Promise<void> {
    await this.tapButton('New project');
    await this.getField('Name').fill(name);
    if (notes) await this.getField('Notes').fill(notes);
    if (kind) await this.selectOption(kind);
    if (material) {
      await this.tapButton('Material: Add a material');
      await this.saveMaterial(material);
      await expect(this.getButton(`Material: ${material.name}`)).toBeVisible();
    }
    await this.tapButton('Create project');
    await this.expectHeading(name);
  }

  /** Types each value and presses the return key after it, starting in the field `firstLabel`. */
  async typeThroughFields(firstLabel: string, values: string[]): Promise<void> {
    await this.getField(firstLabel).focus();
    for (const value of values) {
      await this.page.keyboard.type(value);
      await this.page.keyboard.press('Enter');
    }
  }

  /** In the project editor. Each row is a label, one or two sides and a quantity. */
  async addParts(rows: string[][]): Promise<void> {
    await this.typeThroughFields('Part label', rows.flat());
    const lastRow = rows[rows.length - 1];
    await this.expectText(`Last added: ${lastRow[lastRow.length - 1]} × ${lastRow[0]}`);
  }

  /** In the project editor. `values` are one or two sides and a quantity. */
  async addStock(values: string[], type: 'New stock' | 'Offcuts' = 'New stock'): Promise<void> {
    await this.tapButton('Project actions');
    await this.page.getByRole('dialog').getByRole('button', { name: 'Add stock' }).click();
    await this.selectOption(type);
    await this.typeThroughFields('Length', values);
    await this.tapButton(type === 'Offcuts' ? 'Finish' : 'Add to inventory');
    await expect(this.getButton('Project actions')).toBeVisible();
  }

  async generatePlans(): Promise<void> {
    await this.tapButton('Generate plans');
    await expect(this.getButton(/^Easier cuts/)).toBeVisible({ timeout: 90_000 });
  }

  /** From Candidates. */
  async startCutting(): Promise<void> {
    await this.tapButton(/^Offcuts first/);
    await this.tapButton('Choose this plan');
    await this.tapButton('Start cutting');
    await this.expectHeading(/^Step 1 of|^Remainders/);
  }

  /** Taps Done `count` times, or until the remainders are shown. */
  async finishSteps(count = Infinity): Promise<void> {
    const heading = this.getControl('heading', /^Step \d+ of|^Remainders/);
    for (let index = 0; index < count; index++) {
      const title = await heading.innerText();
      if (title === 'Remainders') return;
      await this.tapButton('Done');
      await expect(heading).not.toHaveText(title);
    }
  }

  async downloadFile(buttonName: Name): Promise<{ name: string; text: string }> {
    const [download] = await Promise.all([this.page.waitForEvent('download'), this.tapButton(buttonName)]);
    return { name: download.suggestedFilename(), text: readFileSync(await download.path(), 'utf8') };
  }

  async pickFile(buttonName: Name, name: string, contents: string | Buffer, mimeType = 'text/plain'): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tapButton(buttonName)]);
    await chooser.setFiles({ name, mimeType, buffer: Buffer.from(contents) });
  }

  /** On the backup preview. */
  async confirmReplace(): Promise<void> {
    await this.tapButton('Replace');
    await this.tapButton('Continue');
    await this.tapButton('Replace everything');
  }
}
