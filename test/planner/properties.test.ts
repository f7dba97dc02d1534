import * as fc from 'fast-check';

import { STRATEGIES } from '@/model/enums';
import { getArea } from '@/model/geometry';
import * as validator from '@/planner/check/validate-plan';
import { canFit } from '@/planner/fit';
import { splitPiece } from '@/planner/split-piece';
import type { PlanningJob, PlanningResult, UnplacedInstance } from '@/planner/types';

import { getLowerBound, planByFirstFit } from '../../bench/planner/baselines';
import { runTask } from '../../bench/planner/run-task';
import { findOptimum } from './exhaustive-search';
import { getPlacedArea, planFewerNew, runPlanner, toKnownPlan } from './job-builders';

const SEED = 7;
const LOW_EFFORT = 0.03;

/** Small sizes make exact fits, equal parts and gaps thinner than the kerf common. */
function createJobArbitrary(maxRowCount: number, maxQuantity: number): fc.Arbitrary<PlanningJob> {
  return fc.constantFrom('sheet', 'linear').chain((kind) => {
    const createSizeFields = (
      min: number,
      max: number,
    ): { length: fc.Arbitrary<number>; width: fc.Arbitrary<number | null> } => ({
      length: fc.integer({ min, max }),
      width: kind === 'sheet' ? fc.integer({ min, max }) : fc.constant(null),
    });
    const quantity = fc.integer({ min: 1, max: maxQuantity });
    const rowCount = { minLength: 1, maxLength: maxRowCount };
    return fc.record({
      kind: fc.constant(kind),
      kerf: fc.nat(3),
      trim: fc.nat(2),
      keepSize: fc.integer({ min: 1, max: 10 }),
      stock: fc.array(
        fc.record({ ...createSizeFields(12, 50), quantity, isOffcut: fc.boolean(), hasGrain: fc.boolean() }),
        rowCount,
      ),
      parts: fc.array(fc.record({ ...createSizeFields(1, 26), quantity, grainLocked: fc.boolean() }), rowCount),
      hasUnavailableStock: fc.constant(false),
    });
  });
}

const randomJobs = createJobArbitrary(8, 10);
const repetitiveJobs = createJobArbitrary(4, 150);
const tinyJobs = createJobArbitrary(3, 2);

function assertOnJobs(jobs: fc.Arbitrary<PlanningJob>, numRuns: number, assertJob: (job: PlanningJob) => void): void {
  fc.assert(fc.property(jobs, assertJob), { seed: SEED, numRuns });
}

function assertOnResults(assertResult: (job: PlanningJob, result: PlanningResult) => void): void {
  assertOnJobs(randomJobs, 60, (job) => assertResult(job, runPlanner(job, { effort: LOW_EFFORT })));
}

afterEach(() => jest.restoreAllMocks());

describe('on random jobs', () => {
  test.each([
    { name: 'small quantities', jobs: randomJobs, runCount: 200 },
    { name: 'large quantities', jobs: repetitiveJobs, runCount: 40 },
  ])('the validator never drops a candidate, with $name', ({ jobs, runCount }) => {
    const { validatePlan } = validator;
    const spy = jest.spyOn(validator, 'validatePlan');
    assertOnJobs(jobs, runCount, (job) => {
      spy.mockClear();
      runPlanner(job, { effort: LOW_EFFORT });
      expect(spy).toHaveBeenCalled();
      for (const [, plan] of spy.mock.calls) expect(runTask(validatePlan(job, plan))).toEqual([]);
    });
  });

  test('every part instance is placed or unplaced exactly once', () => {
    assertOnResults((job, { candidates }) => {
      for (const { layouts, unplaced } of Object.values(candidates)) {
        const counts = job.parts.map(() => 0);
        for (const { partIndex } of [...layouts.flatMap((layout) => layout.placements), ...unplaced])
          counts[partIndex]++;
        expect(counts).toEqual(job.parts.map((part) => part.quantity));
      }
    });
  });

  test('parts, leftovers, kerf and trim add up to the area of the stock', () => {
    assertOnResults((job, { candidates }) => {
      for (const { stockIndex, placements, cuts, leftovers } of Object.values(candidates).flatMap(
        (plan) => plan.layouts,
      )) {
        const regions = [
          ...placements.map(({ partIndex }) => job.parts[partIndex]),
          ...leftovers,
          ...cuts.map((cut) => splitPiece(cut, job.kerf).removed),
        ];
        expect(regions.reduce((sum, region) => sum + getArea(region), 0)).toBe(getArea(job.stock[stockIndex]));
      }
    });
  });

  test('fewer_new is never worse than first fit', () => {
    assertOnResults((job, { candidates: { fewer_new: plan } }) => {
      const firstFit = planByFirstFit(job);
      const gain =
        getPlacedArea(job, plan) - getPlacedArea(job, firstFit) ||
        firstFit.unplaced.length - plan.unplaced.length ||
        firstFit.metrics.newStockCount - plan.metrics.newStockCount ||
        firstFit.metrics.wasteArea - plan.metrics.wasteArea;
      expect(gain).toBeGreaterThanOrEqual(0);
    });
  });

  test('offcut_first opens as many new pieces as fewer_new', () => {
    assertOnResults((_, { candidates }) => {
      expect(candidates.offcut_first.metrics.newStockCount).toBe(candidates.fewer_new.metrics.newStockCount);
    });
  });

  test('easier_cuts opens between the fewest new pieces and 10% more, rounded up', () => {
    assertOnResults((_, { candidates }) => {
      const fewestCount = candidates.fewer_new.metrics.newStockCount;
      expect(candidates.easier_cuts.metrics.newStockCount).toBeGreaterThanOrEqual(fewestCount);
      expect(candidates.easier_cuts.metrics.newStockCount).toBeLessThanOrEqual(Math.ceil((11 * fewestCount) / 10));
    });
  });

  test('easier_cuts has the fewest cuts', () => {
    assertOnResults((_, { candidates }) => {
      const cutCounts = STRATEGIES.map((strategy) => candidates[strategy].metrics.cutCount);
      expect(candidates.easier_cuts.metrics.cutCount).toBe(Math.min(...cutCounts));
    });
  });

  test('easier_cuts opens an extra new piece only where that saves a cut', () => {
    assertOnResults((_, { candidates: { easier_cuts: easier, fewer_new: fewer } }) => {
      const opensMore = easier.metrics.newStockCount > fewer.metrics.newStockCount;
      expect(fewer.metrics.cutCount - easier.metrics.cutCount).toBeGreaterThanOrEqual(opensMore ? 1 : 0);
    });
  });

  test('no unplaced part fits a leftover', () => {
    assertOnResults((job, { candidates }) => {
      for (const { layouts, unplaced } of Object.values(candidates)) {
        const fitsLeftover = ({ partIndex }: UnplacedInstance): boolean =>
          layouts.some(({ stockIndex, leftovers }) =>
            leftovers.some((leftover) => canFit(job.parts[partIndex], leftover, job.stock[stockIndex].hasGrain)),
          );
        expect(unplaced.filter(fitsLeftover)).toEqual([]);
      }
    });
  });

  test('identical layouts are adjacent', () => {
    assertOnResults((_, { candidates }) => {
      for (const { layouts } of Object.values(candidates)) {
        const keys = layouts.map((layout) => JSON.stringify(layout));
        expect(keys.filter((key, index) => key !== keys[index - 1])).toEqual([...new Set(keys)]);
      }
    });
  });

  test('a known plan is matched without any search', () => {
    assertOnResults((job, { candidates }) => {
      const plan = planFewerNew(job, { effort: 0, knownPlans: [toKnownPlan(job, candidates.fewer_new)] });
      expect(plan.metrics).toEqual(candidates.fewer_new.metrics);
    });
  });
});

describe('on tiny jobs', () => {
  test('fewer_new equals an exhaustive search', () => {
    assertOnJobs(tinyJobs, 150, (job) => {
      const plan = planFewerNew(job);
      const { placedArea, newStockCount, wasteArea } = findOptimum(job);
      expect({ placedArea: getPlacedArea(job, plan), ...plan.metrics }).toMatchObject({
        placedArea,
        newStockCount,
        wasteArea,
      });
    });
  });

  test('the lower bound never exceeds the optimum', () => {
    assertOnJobs(tinyJobs, 500, (job) => {
      const optimum = findOptimum(job);
      fc.pre(optimum.placedCount === job.parts.reduce((sum, part) => sum + part.quantity, 0));
      expect(getLowerBound(job)).toBeLessThanOrEqual(optimum.newStockCount);
    });
  });
});
