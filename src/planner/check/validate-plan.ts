// The validator imports no code from the rest of the planner, so that a mistake there cannot hide itself here.
import type { CandidatePlan, PlanningJob } from '../types';
import { replayLayout } from './replay-layout';
import { type Check, type Violation, ViolationReport } from './violation';

type CheckedPlan = Pick<CandidatePlan, 'layouts' | 'unplaced'>;

function* checkLayouts(job: PlanningJob, { layouts }: CheckedPlan, report: ViolationReport): Check {
  const usedCounts = new Int32Array(job.stock.length);
  for (const [layoutIndex, layout] of layouts.entries()) {
    report.subject = `layout ${layoutIndex}`;
    const { stockIndex } = layout;
    const stock = job.stock[stockIndex];
    if (!stock) {
      report.addViolation('stock', `stock ${stockIndex} does not exist`);
      continue;
    }
    if (++usedCounts[stockIndex] > stock.quantity) report.addViolation('stock', `stock ${stockIndex} is overdrawn`);
    if (layout.placements.length === 0) report.addViolation('stock', 'no part is placed');
    yield* replayLayout(job, stock, layout, report);
    if (report.countStep()) yield;
  }
}

function* checkPartCounts(job: PlanningJob, { layouts, unplaced }: CheckedPlan, report: ViolationReport): Check {
  const counts = new Int32Array(job.parts.length);
  for (const instances of [unplaced, ...layouts.map((layout) => layout.placements)]) {
    for (const { partIndex } of instances) {
      if (job.parts[partIndex]) counts[partIndex]++;
      else report.addViolation('count', `part ${partIndex} does not exist`);
      if (report.countStep()) yield;
    }
  }
  for (const [partIndex, { quantity }] of job.parts.entries()) {
    if (counts[partIndex] !== quantity) {
      report.addViolation('count', `part ${partIndex} occurs ${counts[partIndex]} times, expected ${quantity}`);
    }
    if (report.countStep()) yield;
  }
}

/** Returns every broken rule; a valid plan has none. */
export function* validatePlan(job: PlanningJob, plan: CheckedPlan): Check<Violation[]> {
  const report = new ViolationReport();
  yield* checkPartCounts(job, plan, report);
  yield* checkLayouts(job, plan, report);
  return report.violations;
}
