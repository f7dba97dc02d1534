import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Strategy } from '@/model/enums';

import { decodeJob, encodePlan, type JobRecord } from '../../bench/planner/line-format';
import { runPlanner } from './job-builders';

interface Example extends JobRecord {
  name: string;
  why: string;
  expect: { strategy: Strategy; unplaced: Record<string, number>; newStock?: number; offcuts?: number; cuts?: number };
}

function readExamples(fileName: string): Example[] {
  const lines = readFileSync(join(__dirname, '../fixtures/jobs', fileName), 'utf8')
    .trim()
    .split('\n');
  return lines.map((line) => JSON.parse(line));
}

describe.each(['rules.jsonl', 'pitfalls.jsonl'])('%s', (fileName) => {
  test.each(readExamples(fileName))('$name: $why', (example) => {
    const { strategy, unplaced: expectedUnplaced, ...expectedFigures } = example.expect;
    const job = decodeJob(example);
    const plan = runPlanner(job).candidates[strategy];

    const unplacedCounts: Record<string, number> = {};
    for (const { reason } of plan.unplaced) unplacedCounts[reason] = (unplacedCounts[reason] ?? 0) + 1;
    expect(unplacedCounts).toEqual(expectedUnplaced);
    expect({
      newStock: plan.metrics.newStockCount,
      offcuts: plan.metrics.offcutCount,
      cuts: encodePlan(job, plan).layouts.flatMap((layout) => layout.cuts).length,
    }).toMatchObject(expectedFigures);
  });
});
