import type { PlannedLayout } from '@/planner/types';

import {
  createJob,
  createLockedPart,
  createOffcut,
  createPart,
  createStock,
  planFewerNew,
  runPlanner,
} from './job-builders';

const GRAIN_SHEET = createStock(2440, 1220, { hasGrain: true });

function listMeasurements({ cuts }: PlannedLayout): string[] {
  return cuts.map(({ axis, position, piece }) => `${axis} ${position - piece[axis]}`);
}

describe('grain', () => {
  test('a leftover keeps the axes of its stock, even where its length is the shorter side', () => {
    const { layouts } = planFewerNew(createJob([GRAIN_SHEET], [createLockedPart(2137, 1220)]));
    expect(layouts[0].leftovers).toEqual([{ x: 2140, y: 0, length: 300, width: 1220 }]);
  });

  test('a locked part rotates on plain stock but not on grain stock', () => {
    const plan = planFewerNew(createJob([GRAIN_SHEET, createStock(2440, 1220)], [createLockedPart(1000, 2000, 2)]));
    expect(plan.layouts).toMatchObject([{ stockIndex: 1, placements: [{ rotated: true }] }]);
  });

  test('an unlocked part rotates on grain stock', () => {
    const plan = planFewerNew(createJob([GRAIN_SHEET], [createPart(1000, 2000)]));
    expect(plan.layouts).toMatchObject([{ placements: [{ rotated: true }] }]);
  });
});

describe('gaps', () => {
  test('a gap as wide as the blade takes a cut and leaves no leftover', () => {
    const { layouts } = planFewerNew(createJob([createStock(2400, null)], [createPart(597, null, 4)]));
    expect(layouts[0].cuts).toHaveLength(4);
    expect(layouts[0].leftovers).toEqual([]);
  });

  test('a part that ends at the edge takes no last cut', () => {
    expect(planFewerNew(createJob([createStock(2400, null)], [createPart(798, null, 3)])).metrics.cutCount).toBe(2);
  });

  test('equal parts beside a wider one share the cut that removes their gap', () => {
    const stock = createStock(1609, 500, { hasGrain: true });
    const plan = planFewerNew(createJob([stock], [createLockedPart(400, 500), createLockedPart(400, 450, 3)]));
    expect(plan.metrics.cutCount).toBe(4);
  });
});

describe('trim', () => {
  const trim = { trim: 10 };

  test('a new sheet takes four trim cuts, which count as cuts and leave no leftover', () => {
    const { layouts, metrics } = planFewerNew(createJob([GRAIN_SHEET], [createPart(2420, 1200)], trim));
    expect(layouts[0].cuts.map(({ type, axis, position }) => `${type} ${axis} ${position}`)).toEqual([
      'trim_start y 10',
      'trim_end y 1210',
      'trim_start x 10',
      'trim_end x 2430',
    ]);
    expect(layouts[0]).toMatchObject({ placements: [{ x: 10, y: 10 }], leftovers: [] });
    expect(metrics).toMatchObject({ cutCount: 4, utilizationPct: 100, wasteArea: 0 });
  });

  test('a new bar takes two trim cuts', () => {
    const { layouts } = planFewerNew(createJob([createStock(2400, null)], [createPart(2380, null)], trim));
    expect(layouts[0].cuts.map((cut) => cut.type)).toEqual(['trim_start', 'trim_end']);
  });

  test('an offcut takes no trim', () => {
    const { layouts } = planFewerNew(createJob([createOffcut(600, 400)], [createPart(600, 400)], trim));
    expect(layouts).toMatchObject([{ cuts: [], placements: [{ x: 0, y: 0 }] }]);
  });
});

describe('steps', () => {
  test('each cut measures the part from the edge of the piece in hand, equal settings together', () => {
    const parts = [createPart(300, null), createPart(700, null, 2), createPart(300, null)];
    const { layouts } = planFewerNew(createJob([createStock(2400, null)], parts));
    expect(listMeasurements(layouts[0])).toEqual(['x 700', 'x 700', 'x 300', 'x 300']);
  });

  test('all full-length rips come before the crosscuts', () => {
    const parts = [createLockedPart(1218, 500, 2), createLockedPart(810, 300, 3)];
    const { layouts } = runPlanner(createJob([GRAIN_SHEET], parts, { kerf: 4 })).candidates.easier_cuts;
    expect(listMeasurements(layouts[0])).toEqual(['y 500', 'y 300', 'x 1218', 'x 810', 'x 810', 'x 810']);
  });

  test('a sliver is cut from the one part that needs it, and not from its whole strip', () => {
    const parts = [createLockedPart(1400, 1220), createLockedPart(1036, 700), createLockedPart(900, 517)];
    const { layouts } = planFewerNew(createJob([GRAIN_SHEET], parts));
    expect(listMeasurements(layouts[0])).toEqual(['x 1400', 'y 700', 'x 1036', 'x 900']);
  });

  test('sheets with the same parts have the same layout, also where two parts share a size', () => {
    const parts = [createLockedPart(2000, 600, 5), createLockedPart(2000, 600, 5)];
    const { layouts } = planFewerNew(createJob([{ ...GRAIN_SHEET, quantity: 9 }], parts));
    expect(layouts).toEqual(Array(5).fill(layouts[0]));
  });
});

describe('unplaced reasons', () => {
  test.each([
    { when: 'the material has no stock', job: createJob([], [createPart(9000, 9000)]), reason: 'no_stock' },
    {
      when: 'all stock is reserved or consumed',
      job: createJob([], [createPart(9000, 9000)], { hasUnavailableStock: true }),
      reason: 'not_enough_stock',
    },
    {
      when: 'the stock that fits runs out',
      job: createJob([GRAIN_SHEET], [createPart(2000, 1000, 2)]),
      reason: 'not_enough_stock',
    },
    {
      when: 'only a forbidden rotation fits',
      job: createJob([GRAIN_SHEET], [createLockedPart(1220, 2000)]),
      reason: 'grain_conflict',
    },
    {
      when: 'the trim leaves too little',
      job: createJob([GRAIN_SHEET], [createPart(2440, 100)], { trim: 1 }),
      reason: 'too_large',
    },
  ])('$reason where $when', ({ job, reason }) => {
    expect(planFewerNew(job).unplaced).toEqual([{ partIndex: 0, reason }]);
  });
});
