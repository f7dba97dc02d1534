import Papa from 'papaparse';

import { getExportFileName } from '@/lib/export/export-file-name';
import type { Unit } from '@/model/enums';
import { sharePlan } from '@/workflows/plans/share-plan';

import {
  createMaterial,
  createProject,
  createStock,
  generateCandidate,
  type PartTuple,
} from '../../dev/workshop-builder';
import { openTestWorkshop } from '../support/test-workshop';

async function exportPlan(format: 'pdf' | 'csv', parts: PartTuple[], unit: Unit = 'mm'): Promise<string> {
  const workshop = await openTestWorkshop();
  const materialId = await createMaterial(workshop, { unit, edgeTrim: 4 });
  await createStock(workshop, materialId, { length: 1536, width: 768, quantity: 3 });
  const plan = await generateCandidate(workshop, await createProject(workshop, { materialId, parts }));
  await sharePlan(workshop, { planId: plan.id, format });
  return workshop.device.sharedFiles[0].text;
}

function parseCsv(text: string): Record<string, string>[] {
  return Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
}

describe('CSV', () => {
  test('gives inches as exact decimals, with the unit in the stock cell', async () => {
    expect(parseCsv(await exportPlan('csv', [['Side', 1001, 372, 1]], 'sixteenth_in'))).toEqual([
      {
        stock: 'Sheet 1 (96 × 48 in)',
        part: 'Side',
        x: '0.25',
        y: '0.25',
        length: '62.5625',
        width: '23.25',
        rotated: 'false',
      },
    ]);
  });

  test('has a row per placement', async () => {
    expect(parseCsv(await exportPlan('csv', [['Side', 500, 300, 7]]))).toHaveLength(7);
  });

  test.each(['<b>&"', '50%_', 'Étagère', 'Side, left'])('keeps the label %s', async (label) => {
    expect(parseCsv(await exportPlan('csv', [[label, 500, 300, 1]]))[0].part).toBe(label);
  });

  test.each(['=1+1', '+1', '-1', '@SUM(A1)'])('marks the label %s as text for a spreadsheet', async (label) => {
    expect(parseCsv(await exportPlan('csv', [[label, 500, 300, 1]]))[0].part).toBe(`'${label}`);
  });
});

describe('PDF', () => {
  test.each([
    ['mm', '595pt 842pt'],
    ['sixteenth_in', '612pt 792pt'],
  ] as const)('uses the paper size for %s', async (unit, size) => {
    expect(await exportPlan('pdf', [['Side', 500, 300, 1]], unit)).toContain(`size: ${size}`);
  });

  test.each([
    ['<b>&"', '&lt;b&gt;&amp;&quot;'],
    ['=1+1', '=1+1'],
    ['50%_', '50%_'],
    ['Étagère', 'Étagère'],
  ])('keeps the label %s as text in tables and drawings', async (label, escaped) => {
    const html = (await exportPlan('pdf', [[label, 500, 300, 1]])).replace(/\s/g, '');
    expect(html).toContain(`<td>${escaped}</td>`);
    expect(html).toContain(`>${escaped}</text>`);
  });

  test('draws identical layouts once', async () => {
    const html = await exportPlan('pdf', [['Panel', 1400, 700, 3]]);
    expect(html.match(/<svg/g)).toHaveLength(1);
    expect(html).toContain('(× 3)');
  });

  test('lists unplaced parts with their reason', async () => {
    expect(await exportPlan('pdf', [['Beam', 9000, 100, 1]])).toContain('Too large');
  });
});

test.each([
  ['Étagère', 'Étagère cut plan.pdf'],
  ['../a/b: 50%?', 'a b 50 cut plan.pdf'],
  ['???', 'Sawrack cut plan.pdf'],
])('names the export of "%s" safely', (projectName, expected) => {
  expect(getExportFileName(projectName, 'pdf')).toBe(expected);
});
