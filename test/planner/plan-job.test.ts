import { MAX_JOB_PIECE_COUNT } from '@/model/limits';
import * as validator from '@/planner/check/validate-plan';
import { planJob } from '@/planner/plan-job';
import { Random } from '@/planner/task/random';

import { getLowerBound, planByFirstFit } from '../../bench/planner/baselines';
import { generateExactFill, generateJob, SHEET_SIZES } from '../../bench/planner/generate-jobs';
import { generateCabinet } from '../../bench/planner/generate-parts';
import {
  createJob,
  createOffcut,
  createPart,
  createStock,
  planFewerNew,
  runPlanner,
  toKnownPlan,
} from './job-builders';

const SHEETS = createStock(2440, 1220, { quantity: 9 });
const KITCHEN = generateJob(new Random(1), generateCabinet, 40, SHEET_SIZES[0]);
/** First fit needs three bars; two are enough. */
const TWO_BAR_JOB = createJob(
  [createStock(2400, null, { quantity: 3 })],
  [createPart(958, null, 2), createPart(718, null, 4)],
);

afterEach(() => jest.restoreAllMocks());

describe('fewer_new', () => {
  test('opens fewer pieces than first fit', () => {
    expect(planByFirstFit(TWO_BAR_JOB).metrics.newStockCount).toBe(3);
    expect(planFewerNew(TWO_BAR_JOB).metrics.newStockCount).toBe(2);
  });

  test('opens the smaller of two sheets that both hold the job', () => {
    const plan = planFewerNew(createJob([SHEETS, createStock(1220, 610)], [createPart(500, 500, 2)]));
    expect(plan.layouts).toMatchObject([{ stockIndex: 1 }]);
  });

  test('gathers the waste into one large leftover', () => {
    const parts = [createPart(500, null), createPart(400, null), createPart(300, null), createPart(290, null)];
    const { layouts } = planFewerNew(createJob([createStock(1000, null, { quantity: 2 })], parts, { kerf: 0 }));
    expect(layouts.flatMap((layout) => layout.leftovers).map((leftover) => leftover.length)).toEqual([10, 500]);
  });

  test('places the most part area where the stock runs out', () => {
    const plan = planFewerNew(createJob([createStock(1000, null)], [createPart(600, null), createPart(490, null, 2)]));
    expect(plan.unplaced).toMatchObject([{ partIndex: 0 }]);
  });

  test.each([3, 4])('reassembles 20 bars that were each cut into %i pieces with no waste', (piecesPerBar) => {
    expect(planFewerNew(generateExactFill(new Random(1), 20, piecesPerBar)).metrics.newStockCount).toBe(20);
  });

  test('cuts a production run in one repeated layout', () => {
    const job = createJob(
      [createStock(2400, null, { quantity: 999 })],
      [createPart(958, null, 400), createPart(718, null, 800)],
    );
    const { layouts } = planFewerNew(job);
    expect(layouts).toEqual(Array(400).fill(layouts[0]));
  });
});

describe('offcut_first', () => {
  test('uses the smallest offcut that holds the part', () => {
    const stock = [createOffcut(900, 900), createOffcut(520, 320), createOffcut(400, 400), SHEETS];
    const { candidates } = runPlanner(createJob(stock, [createPart(500, 300)]));
    expect(candidates.offcut_first.layouts).toMatchObject([{ stockIndex: 1 }]);
  });

  test('takes the most part area from the offcuts', () => {
    const stock = [createOffcut(1000, null), createStock(6000, null)];
    const { candidates } = runPlanner(createJob(stock, [createPart(600, null), createPart(490, null, 2)]));
    expect(candidates.offcut_first.layouts[0]).toMatchObject({
      stockIndex: 0,
      placements: [{ partIndex: 1 }, { partIndex: 1 }],
    });
  });

  test('cuts the keepable leftover off before the sliver', () => {
    const { candidates } = runPlanner(createJob([createOffcut(1000, 500)], [createPart(600, 450)]));
    expect(candidates.offcut_first.layouts[0].leftovers).toContainEqual({ x: 603, y: 0, length: 397, width: 500 });
  });
});

describe('easier_cuts', () => {
  const stock = [createStock(6000, null), createStock(1000, null, { quantity: 9 })];

  test('opens one more piece to save cuts', () => {
    const { candidates } = runPlanner(createJob(stock, [createPart(1000, null, 2)]));
    expect(candidates.easier_cuts.metrics).toMatchObject({ newStockCount: 2, cutCount: 0 });
  });

  test('opens no more than its allowance, although that would save further cuts', () => {
    const { candidates } = runPlanner(createJob(stock, [createPart(1000, null, 3)]));
    expect(candidates.easier_cuts.metrics).toMatchObject({ newStockCount: 2, cutCount: 2 });
  });
});

describe('candidates', () => {
  test('strategies with identical layouts share one plan', () => {
    const { candidates } = runPlanner(TWO_BAR_JOB);
    expect(new Set(Object.values(candidates)).size).toBe(1);
  });

  test('a plan that places nothing has a utilization of 0', () => {
    const plan = planFewerNew(createJob([SHEETS], [createPart(5000, 100)]));
    expect(plan).toMatchObject({ layouts: [], metrics: { utilizationPct: 0 } });
  });

  test('a job with no parts has an empty plan', () => {
    expect(planFewerNew(createJob([SHEETS], []))).toMatchObject({ layouts: [], unplaced: [] });
  });

  test('a candidate that fails validation gives way to the next best', () => {
    jest.spyOn(validator, 'validatePlan').mockImplementation(function* (_, plan) {
      yield;
      return plan.layouts.length === 2 ? [{ rule: 'cut', message: 'rejected by the test' }] : [];
    });
    expect(planFewerNew(TWO_BAR_JOB).metrics.newStockCount).toBe(3);
  });
});

describe('isNewStockCountOptimal', () => {
  test('is true where no two parts share a sheet, although their area would', () => {
    const result = runPlanner(createJob([SHEETS], [createPart(1300, 1000, 1), createPart(1500, 700, 4)]));
    expect(result.candidates.fewer_new.metrics.newStockCount).toBe(5);
    expect(result.isNewStockCountOptimal).toBe(true);
  });

  test('is true where only the linear relaxation proves the bar count', () => {
    const job = createJob(
      [createStock(1000, null, { quantity: 99 })],
      [createPart(380, null, 20), createPart(270, null, 20)],
    );
    const result = runPlanner(job);
    expect(getLowerBound(job)).toBeLessThan(result.candidates.fewer_new.metrics.newStockCount);
    expect(result.isNewStockCountOptimal).toBe(true);
  });

  test('is false where the search stops above the optimum', () => {
    expect(runPlanner(TWO_BAR_JOB, { effort: 0 }).isNewStockCountOptimal).toBe(false);
  });
});

describe('newStockCountWithoutOffcuts', () => {
  test('comes from a search and not from first fit', () => {
    const result = runPlanner({ ...TWO_BAR_JOB, stock: [...TWO_BAR_JOB.stock, createOffcut(2400, null)] });
    expect(result.candidates.fewer_new.metrics.newStockCount).toBe(1);
    expect(result.newStockCountWithoutOffcuts).toBe(2);
  });

  test('is null where a part fits only an offcut', () => {
    const job = createJob([createOffcut(3000, 200), SHEETS], [createPart(2900, 100), createPart(500, 500)]);
    expect(runPlanner(job).newStockCountWithoutOffcuts).toBeNull();
  });
});

describe('knownPlans', () => {
  const options = { effort: 0, knownPlans: [toKnownPlan(TWO_BAR_JOB, planFewerNew(TWO_BAR_JOB))] };

  test('find their stock by shape after its indexes changed', () => {
    const stock = [createOffcut(100, null), createStock(2400, null), createStock(2400, null)];
    expect(planFewerNew({ ...TWO_BAR_JOB, stock }, options)).toMatchObject({
      layouts: [{ stockIndex: 1 }, { stockIndex: 2 }],
      unplaced: [],
    });
  });

  test.each([
    { change: 'the kerf changed', overrides: { kerf: 4 } },
    { change: 'their stock is gone', overrides: { stock: [createStock(2300, null, { quantity: 3 })] } },
    { change: 'their stock is short', overrides: { stock: [createStock(2400, null)] } },
    { change: 'a part was removed', overrides: { parts: TWO_BAR_JOB.parts.slice(0, 1) } },
  ])('are ignored where $change', ({ overrides }) => {
    const job = { ...TWO_BAR_JOB, ...overrides };
    expect(planFewerNew(job, options)).toEqual(planFewerNew(job, { effort: 0 }));
  });
});

describe('the task', () => {
  test('gives the same plans whatever the clock reads', () => {
    const expected = runPlanner(KITCHEN);
    let time = 0;
    jest.spyOn(performance, 'now').mockImplementation(() => (time += 1000));
    expect(runPlanner(KITCHEN)).toEqual(expected);
  });

  test('ends by the clock where it has a time limit', () => {
    let time = 0;
    jest.spyOn(performance, 'now').mockImplementation(() => time++);
    runPlanner(KITCHEN, { timeLimitMs: 100 });
    expect(time).toBeGreaterThan(90);
    expect(time).toBeLessThanOrEqual(100);
  });

  test('reports progress that rises in small steps to nearly 1', () => {
    const values = [0, ...planJob(KITCHEN), 1];
    const steps = values.slice(1).map((value, index) => value - values[index]);
    expect(Math.min(...steps)).toBeGreaterThanOrEqual(0);
    expect(Math.max(...steps)).toBeLessThan(0.06);
  });
});

describe('limits', () => {
  const parts = Array.from({ length: 20 }, (_, index) => createPart(100 + index, 100, MAX_JOB_PIECE_COUNT / 20));
  const stock = [{ ...SHEETS, quantity: 999 }];

  test('a job of the maximum size is planned', () => {
    expect(planFewerNew(createJob(stock, parts), { effort: 0.1 }).unplaced).toEqual([]);
  });

  test('a larger job is refused at the first step', () => {
    expect(() => planJob(createJob(stock, [...parts, createPart(1, 1)])).next()).toThrow(RangeError);
  });

  test('areas beyond 32 bits are exact', () => {
    const job = createJob([createStock(100_000, 100_000, { quantity: 3 })], [createPart(99_999, 49_998, 4)]);
    expect(planFewerNew(job).metrics).toMatchObject({ newStockCount: 2, wasteArea: 2e10 - 4 * 99_999 * 49_998 });
  });
});
