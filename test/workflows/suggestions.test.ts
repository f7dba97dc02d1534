import fc from 'fast-check';

import { describeNearMiss } from '@/components/stock/describe-suggestion';
import { matchPieces } from '@/planner/offcuts/match-pieces';
import { planJob } from '@/planner/plan-job';
import { runInSlices } from '@/planner/run-in-slices';
import { loadStockDetail } from '@/workflows/stock/load-stock-detail';
import { findPiecesForSize, listOffcutSuggestions, type PartSuggestions } from '@/workflows/suggestions';

import { createProject, createStock, type PartTuple, planProject } from '../../dev/workshop-builder';
import { createTwoSheetJob, type TestWorkshop } from '../support/test-workshop';

test('an offcut is suggested for a part exactly when the planner can cut the part from it', async () => {
  const side = fc.integer({ min: 1, max: 12 });
  const shape = fc.record({ length: side, width: side, isGrained: fc.boolean() });
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom('sheet', 'linear'),
      fc.nat(4),
      fc.nat(4),
      shape,
      fc.array(shape),
      async (kind, kerf, trim, partShape, pieceShapes) => {
        const getWidth = (width: number): number | null => (kind === 'sheet' ? width : null);
        const part = {
          length: partShape.length,
          width: getWidth(partShape.width),
          grainLocked: partShape.isGrained,
          quantity: 1,
        };
        const pieces = pieceShapes.map(({ length, width, isGrained }) => ({
          length,
          width: getWidth(width),
          hasGrain: isGrained,
          isReserved: false,
          isOffcut: true,
          quantity: 1,
        }));
        const [{ fits }] = matchPieces([part], pieces, 2);
        for (const piece of pieces) {
          const { candidates } = await runInSlices(
            planJob({ kind, kerf, trim, keepSize: 1, stock: [piece], parts: [part], hasUnavailableStock: false }),
          );
          expect(fits.includes(piece)).toBe(candidates.offcut_first.unplaced.length === 0);
        }
      },
    ),
    { seed: 4, numRuns: 300 },
  );
});

describe('with the grained offcuts A1 (900 × 500) and B1 (600 × 400)', () => {
  let workshop: TestWorkshop;
  let materialId: string;
  let smallOffcutId: string;

  beforeEach(async () => {
    ({ workshop, materialId } = await createTwoSheetJob());
    await createStock(workshop, materialId, { origin: 'offcut', grain: 'along_length', length: 900, width: 500 });
    [{ id: smallOffcutId }] = await createStock(workshop, materialId, {
      origin: 'offcut',
      grain: 'along_length',
      length: 600,
      width: 400,
    });
  });

  async function suggestForParts(...parts: PartTuple[]): Promise<PartSuggestions[]> {
    return listOffcutSuggestions(workshop, await createProject(workshop, { materialId, parts }));
  }

  async function describeMiss(part: PartTuple): Promise<string | null> {
    const [{ nearMiss }] = await suggestForParts(part);
    return nearMiss && describeNearMiss(nearMiss, 'mm');
  }

  test('an offcut that one part uses whole is named last for another', async () => {
    const [, { fits }] = await suggestForParts(['Back', 600, 400, 1], ['Shelf', 500, 90, 1]);
    expect(fits.map(({ stock }) => stock.code)).toEqual(['A1', 'B1']);
  });

  test('a piece that needs no cut comes first', async () => {
    expect(await suggestForParts(['Shelf', 800, 300, 1], ['Back', 600, 400, 1])).toMatchObject([
      {
        part: { label: 'Back' },
        fits: [
          { stock: { code: 'B1' }, needsNoCut: true },
          { stock: { code: 'A1' }, needsNoCut: false },
        ],
      },
      { part: { label: 'Shelf' }, fitCount: 1 },
    ]);
  });

  test('a near miss says by how much', async () => {
    expect(await describeMiss(['Side', 902, 500, 1])).toBe('A1 is 2 mm short');
  });

  test('a piece that only the grain rules out says so', async () => {
    expect(await describeMiss(['Side', 450, 850, 1, true])).toBe('A1 fits if grain is unlocked');
  });

  test('a reserved piece names its project', async () => {
    await planProject(
      workshop,
      await createProject(workshop, { materialId, name: 'Kitchen', parts: [['Door', 850, 450, 1]] }),
    );
    expect(await describeMiss(['Side', 850, 450, 1])).toBe('A1 fits, but is reserved for Kitchen');
  });

  test('a part far larger than every offcut gets no suggestion', async () => {
    expect(await suggestForParts(['Side', 911, 500, 1])).toEqual([]);
  });

  test('a size search lists the smallest pieces first, and a batch once', async () => {
    const { fits } = await findPiecesForSize(workshop, {
      materialId,
      part: { length: 500, width: 300, grainLocked: false },
    });
    expect(fits.map(({ stock }) => stock.length)).toEqual([600, 900, 2440]);
  });

  test('an offcut lists the parts of open projects that it could yield', async () => {
    await createProject(workshop, {
      materialId,
      name: 'Stool',
      parts: [
        ['Seat', 300, 300, 1],
        ['Leg', 700, 60, 1],
      ],
    });
    expect(await loadStockDetail(workshop, smallOffcutId)).toMatchObject({
      possibleYields: [{ part: { label: 'Seat' }, projectName: 'Stool' }],
    });
  });
});
