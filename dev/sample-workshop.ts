import type { WorkflowContext } from '@/workflows/context';
import { acceptSafetyNotice } from '@/workflows/settings';

import {
  createMaterial,
  createProject,
  createStock,
  cutProject,
  generateCandidate,
  type PartTuple,
  planProject,
} from './workshop-builder';

export const KITCHEN_PARTS: PartTuple[] = [
  ['Base side', 720, 560, 8, true],
  ['Base bottom', 564, 560, 4, true],
  ['Base shelf', 562, 530, 3, true],
  ['Base door', 716, 596, 3, true],
  ['Top rail', 564, 100, 8],
  ['Wall side', 700, 300, 6, true],
  ['Wall top and bottom', 564, 300, 6, true],
  ['Wall shelf', 562, 280, 6],
  ['Wall door', 696, 296, 6, true],
  ['Drawer front', 596, 176, 4, true],
  ['Plinth', 2400, 150, 1],
  ['Filler strip', 720, 30, 2],
];

const BENCH_PARTS: PartTuple[] = [
  ['Seat', 1200, 380, 1, true],
  ['Leg', 430, 380, 2, true],
  ['Rail', 1100, 90, 2],
];
const SPICE_RACK_PARTS: PartTuple[] = [
  ['Back', 600, 400, 1, true],
  ['Shelf', 564, 90, 3],
  ['Side', 400, 90, 2, true],
];
const TABLE_PARTS: PartTuple[] = [
  ['Long rail', 1800, null, 2],
  ['Stretcher', 1720, null, 1],
  ['Leg', 850, null, 4],
  ['End rail', 750, null, 2],
  ['Cross brace', 670, null, 2],
];
const PLY_OFFCUT_SIZES = [
  [600, 400],
  [900, 610],
  [300, 1100],
  [1250, 320],
  [718, 590],
];

/** A kitchen, a steel table, a finished bench and a rack of offcuts. */
export async function seedSampleWorkshop(workshop: WorkflowContext): Promise<void> {
  await acceptSafetyNotice(workshop, 'mm');

  const plyId = await createMaterial(workshop, { name: 'Birch ply 18', edgeTrim: 10, hasGrain: true });
  await createStock(workshop, plyId, { quantity: 10, grain: 'along_length', location: 'Sheet store' });
  await cutProject(
    workshop,
    await createProject(workshop, { materialId: plyId, name: 'Hall bench', parts: BENCH_PARTS }),
  );
  for (const [length, width] of PLY_OFFCUT_SIZES) {
    await createStock(workshop, plyId, {
      length,
      width,
      origin: 'offcut',
      grain: 'along_length',
      location: 'Left rack',
    });
  }

  const tubeId = await createMaterial(workshop, {
    name: 'Steel tube 40 × 40',
    kind: 'linear',
    thickness: 2,
    kerf: 2,
    edgeTrim: 10,
  });
  await createStock(workshop, tubeId, { length: 6000, width: null, quantity: 4, location: 'Bar rack' });
  await planProject(
    workshop,
    await createProject(workshop, { materialId: tubeId, name: 'Steel table', parts: TABLE_PARTS }),
  );

  await createProject(workshop, { materialId: plyId, name: 'Spice rack', parts: SPICE_RACK_PARTS });
  const notes = 'Four base units and three wall units. Grain runs up the doors.';
  await generateCandidate(
    workshop,
    await createProject(workshop, { materialId: plyId, name: 'Kitchen', notes, parts: KITCHEN_PARTS }),
  );
}
