import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { validatePlan } from '@/planner/check/validate-plan';
import type { Rule } from '@/planner/check/violation';
import type { PlannedLayout, PlanningJob } from '@/planner/types';

import { runTask } from '../../bench/planner/run-task';
import { createJob, createLockedPart, createPart, createStock } from './job-builders';

const JOB = createJob([createStock(1000, 400, { hasGrain: true })], [createLockedPart(400, 400, 2)]);
const FIRST = { partIndex: 0, x: 0, y: 0, rotated: false };
const SECOND = { ...FIRST, x: 403 };
const LAYOUT: PlannedLayout = {
  stockIndex: 0,
  placements: [FIRST, SECOND],
  cuts: [
    { type: 'split', axis: 'x', position: 400, piece: { x: 0, y: 0, length: 1000, width: 400 } },
    { type: 'split', axis: 'x', position: 803, piece: { x: 403, y: 0, length: 597, width: 400 } },
  ],
  leftovers: [{ x: 806, y: 0, length: 194, width: 400 }],
};

function listBrokenRules(job: PlanningJob, layouts: PlannedLayout[]): Rule[] {
  return [...new Set(runTask(validatePlan(job, { layouts, unplaced: [] })).map((violation) => violation.rule))];
}

describe('validatePlan', () => {
  test('accepts a correct plan', () => {
    expect(listBrokenRules(JOB, [LAYOUT])).toEqual([]);
  });

  test.each<{ fault: string; change: Partial<PlannedLayout>; rule: Rule }>([
    { fault: 'overlapping parts', change: { placements: [FIRST, FIRST] }, rule: 'size' },
    { fault: 'a missing kerf', change: { placements: [FIRST, { ...SECOND, x: 400 }] }, rule: 'size' },
    { fault: 'a missing cut', change: { cuts: LAYOUT.cuts.slice(0, 1) }, rule: 'size' },
    { fault: 'a part beyond the edge', change: { placements: [FIRST, { ...SECOND, x: 601 }] }, rule: 'bounds' },
    { fault: 'a forbidden rotation', change: { placements: [FIRST, { ...SECOND, rotated: true }] }, rule: 'grain' },
    { fault: 'cuts out of order', change: { cuts: [LAYOUT.cuts[1], LAYOUT.cuts[0]] }, rule: 'cut' },
    {
      fault: 'a cut that stops short',
      change: { cuts: [{ ...LAYOUT.cuts[0], piece: { x: 0, y: 0, length: 1000, width: 300 } }] },
      rule: 'cut',
    },
    { fault: 'an unlisted leftover', change: { leftovers: [] }, rule: 'leftover' },
    {
      fault: 'a leftover listed twice',
      change: { leftovers: [...LAYOUT.leftovers, ...LAYOUT.leftovers] },
      rule: 'leftover',
    },
    { fault: 'a missing part', change: { placements: [FIRST] }, rule: 'count' },
    { fault: 'unknown stock', change: { stockIndex: 1 }, rule: 'stock' },
  ])('reports $fault under $rule', ({ change, rule }) => {
    expect(listBrokenRules(JOB, [{ ...LAYOUT, ...change }])).toContain(rule);
  });

  test('reports overdrawn stock', () => {
    expect(listBrokenRules({ ...JOB, parts: [createLockedPart(400, 400, 4)] }, [LAYOUT, LAYOUT])).toEqual(['stock']);
  });

  test('reports missing trim cuts', () => {
    expect(listBrokenRules({ ...JOB, trim: 5 }, [LAYOUT])).toContain('trim');
  });

  test('rejects a pinwheel, whose parts keep their kerf and bounds but need cuts that stop midway', () => {
    const pinwheel: PlannedLayout = {
      stockIndex: 0,
      placements: [
        { partIndex: 0, x: 0, y: 0, rotated: false },
        { partIndex: 0, x: 603, y: 0, rotated: true },
        { partIndex: 0, x: 403, y: 603, rotated: false },
        { partIndex: 0, x: 0, y: 403, rotated: true },
      ],
      cuts: [
        { type: 'split', axis: 'x', position: 600, piece: { x: 0, y: 0, length: 1003, width: 600 } },
        { type: 'split', axis: 'y', position: 600, piece: { x: 403, y: 0, length: 600, width: 1003 } },
        { type: 'split', axis: 'x', position: 400, piece: { x: 0, y: 403, length: 1003, width: 600 } },
        { type: 'split', axis: 'y', position: 400, piece: { x: 0, y: 0, length: 600, width: 1003 } },
      ],
      leftovers: [{ x: 403, y: 403, length: 197, width: 197 }],
    };
    const job = createJob([createStock(1003, 1003)], [createPart(600, 400, 4)]);
    expect(listBrokenRules(job, [pinwheel])).toEqual(['cut', 'size', 'leftover']);
  });

  test('imports only types from the rest of the planner', () => {
    const directory = join(__dirname, '../../src/planner/check');
    const source = readdirSync(directory)
      .map((fileName) => readFileSync(join(directory, fileName), 'utf8'))
      .join('\n');
    expect(new Set(source.match(/(?<=from ')(\.\.|@\/planner)\/[^']+/g))).toEqual(new Set(['../types']));
  });
});
