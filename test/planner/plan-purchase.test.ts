import { planPurchase } from '@/planner/plan-purchase';

import { runTask } from '../../bench/planner/run-task';
import { createJob, createOffcut, createPart, createStock, planFewerNew } from './job-builders';

const FULL_SHEET = createStock(2440, 1220);
const QUARTER_SHEET = createStock(1220, 610);
const SHOP_SIZES = [QUARTER_SHEET, FULL_SHEET];

describe('planPurchase', () => {
  test.each([
    { name: 'nothing where the stock is enough', stock: [FULL_SHEET], partCount: 4, expected: [0, 0] },
    { name: 'one large piece and not two small ones', stock: [], partCount: 2, expected: [0, 1] },
    { name: 'the least area among equally few pieces', stock: [], partCount: 5, expected: [1, 1] },
    {
      name: 'only what owned sheets and offcuts cannot hold',
      stock: [{ ...QUARTER_SHEET, quantity: 2 }, createOffcut(1200, 600)],
      partCount: 4,
      expected: [1, 0],
    },
    { name: 'more of a size that is also owned', stock: [FULL_SHEET], partCount: 8, expected: [0, 1] },
  ])('buys $name', ({ stock, partCount, expected }) => {
    const job = createJob(stock, [createPart(1200, 600, partCount)]);
    expect(runTask(planPurchase(job, SHOP_SIZES))).toMatchObject({ quantities: expected, unplacedCount: 0 });
  });

  test('counts the instances that fit no size', () => {
    const job = createJob([], [createPart(3000, 100, 2), createPart(500, 500)]);
    expect(runTask(planPurchase(job, SHOP_SIZES))).toMatchObject({ quantities: [1, 0], unplacedCount: 2 });
  });

  test('ignores a size that the trim consumes', () => {
    const job = createJob([], [createPart(100, 1)], { trim: 10 });
    expect(runTask(planPurchase(job, [createStock(500, 20), FULL_SHEET])).quantities).toEqual([0, 1]);
  });

  test('its layouts place everything once the stock is bought', () => {
    const bar = createStock(2400, null);
    const job = createJob([], [createPart(958, null, 2), createPart(718, null, 4)]);
    const { quantities, layouts } = runTask(planPurchase(job, [bar]));
    expect(quantities).toEqual([2]);

    const stocked = { ...job, stock: [{ ...bar, quantity: 2 }] };
    expect(planFewerNew(stocked, { effort: 0, knownPlans: [layouts] }).unplaced).toEqual([]);
  });
});
