import type { Repository } from '@/db/repository';
import type { AuditEvent } from '@/model/audit';
import { getIds } from '@/model/collections';
import type { Material } from '@/model/material';
import type { WorkflowContext } from '@/workflows/context';

import { buildMaterialInput, createMaterial, createProject, createStock, cutProject } from '../../dev/workshop-builder';
import { createMemoryRepository } from '../support/memory-repository';
import { createTestDevice } from '../support/test-device';
import { countNewStockByStatus, openTestWorkshop } from '../support/test-workshop';

const TIMESTAMP = '2030-01-01T00:00:00.000Z';

function buildMaterial(id: string, overrides: Partial<Material> = {}): Material {
  return { ...buildMaterialInput(), id, createdAt: TIMESTAMP, updatedAt: TIMESTAMP, deletedAt: null, ...overrides };
}

function buildEvent(id: string, day: number, summary = 'Event'): AuditEvent {
  return {
    id,
    at: `2030-01-0${day}T00:00:00.000Z`,
    entityType: 'part',
    entityId: id,
    action: 'create',
    detail: { summary },
  };
}

const IMPLEMENTATIONS: [string, () => Promise<Repository>][] = [
  ['SQLite', async () => (await openTestWorkshop()).repository],
  ['in-memory', async () => createMemoryRepository()],
];

describe.each(IMPLEMENTATIONS)('%s repository', (_, createRepository) => {
  let repository: Repository;
  let workshop: WorkflowContext;
  beforeEach(async () => {
    repository = await createRepository();
    workshop = { repository, device: createTestDevice() };
  });

  const saveMaterials = (...rows: Material[]): Promise<void> =>
    repository.write(({ materials }) => materials.save(rows));
  const saveEvents = (...rows: AuditEvent[]): Promise<void> => repository.write(({ audit }) => audit.save(rows));
  const listMaterialIds = async (): Promise<string[]> =>
    getIds(await repository.read(({ materials }) => materials.list()));
  const searchEventIds = async (searchText: string, offset = 0): Promise<string[]> =>
    getIds(await repository.read(({ queries }) => queries.listAuditPage({ searchText, filter: {}, offset, limit: 2 })));

  test('returns a row with the types and the text that it was saved with', async () => {
    const material = buildMaterial('a', { name: `'); DROP TABLE materials; -- {"x":1} 🪚\\`, hasGrain: true });
    await saveMaterials(material);
    expect(await repository.read(({ materials }) => materials.find('a'))).toEqual(material);
  });

  test.each(['007', 'true', 'null', '[1]'])('keeps the name %s as text', async (name) => {
    await saveMaterials(buildMaterial('a', { name }));
    expect(await repository.read(({ materials }) => materials.listDistinct('name'))).toEqual([name]);
  });

  test('finds nothing for an unknown ID', async () => {
    expect(await repository.read(({ materials }) => materials.find('a'))).toBeNull();
  });

  test('updates a row in place, keeping its position', async () => {
    await saveMaterials(buildMaterial('b'), buildMaterial('a'));
    await saveMaterials(buildMaterial('b', { kerf: 4 }));
    expect(await repository.read(({ materials }) => materials.list())).toMatchObject([
      { id: 'b', kerf: 4 },
      { id: 'a' },
    ]);
  });

  test('leaves an immutable row as it was first saved', async () => {
    await saveEvents(buildEvent('a', 1, 'First'));
    await saveEvents(buildEvent('a', 1, 'Second'));
    expect(await repository.read(({ audit }) => audit.list())).toEqual([buildEvent('a', 1, 'First')]);
  });

  test.each([
    [{ kerf: 4 }, 1],
    [{ kerf: [3, 4] }, 3],
    [{ kerf: [] }, 0],
    [{ hasGrain: true }, 1],
    [{ deletedAt: null }, 2],
    [{ deletedAt: null, kerf: 3 }, 1],
  ])('filter %j matches %i rows', async (filter, expectedCount) => {
    await saveMaterials(
      buildMaterial('a', { kerf: 4 }),
      buildMaterial('b', { hasGrain: true }),
      buildMaterial('c', { deletedAt: TIMESTAMP }),
    );
    expect(await repository.read(({ materials }) => materials.count(filter))).toBe(expectedCount);
  });

  test('deletes only the matching rows', async () => {
    await saveMaterials(buildMaterial('a'), buildMaterial('b'));
    await repository.write(({ materials }) => materials.delete({ id: 'a' }));
    expect(await listMaterialIds()).toEqual(['b']);
  });

  test('scans a table of several batches in insertion order', async () => {
    const rows = Array.from({ length: 1201 }, (__, index) => buildMaterial(String(9999 - index)));
    await saveMaterials(...rows);
    const scanned: Material[] = [];
    await repository.read(({ materials }) => materials.scan((batch) => scanned.push(...batch)));
    expect(scanned).toEqual(rows);
  });

  test('rolls back a failed write without touching one that was issued meanwhile', async () => {
    const failing = repository.write(async ({ materials }) => {
      await materials.save([buildMaterial('a')]);
      throw new Error('Injected failure');
    });
    const unrelated = saveMaterials(buildMaterial('b'));
    await expect(failing).rejects.toThrow('Injected failure');
    await unrelated;
    expect(await listMaterialIds()).toEqual(['b']);
  });

  test('reports the tables that a commit wrote to', async () => {
    const listener = jest.fn();
    repository.subscribe(listener);
    await saveMaterials();
    await saveMaterials(buildMaterial('a'));
    expect(listener.mock.calls).toEqual([[['materials']]]);
  });

  test('pages audit events newest first, with ties in reverse order of writing', async () => {
    await saveEvents(buildEvent('a', 2), buildEvent('b', 1), buildEvent('c', 2));
    expect([await searchEventIds(''), await searchEventIds('', 2)]).toEqual([['c', 'a'], ['b']]);
  });

  test('searches audit events without case or accents', async () => {
    await saveEvents(buildEvent('a', 1, 'Added ÉTAGÈRE'), buildEvent('b', 1));
    expect(await searchEventIds('etagere')).toEqual(['a']);
  });

  test('counts the audit events after a time', async () => {
    await saveEvents(buildEvent('a', 1), buildEvent('b', 2), buildEvent('c', 3));
    expect(await repository.read(({ queries }) => queries.countAuditEventsAfter(TIMESTAMP, 9))).toBe(2);
  });

  test('finds the first matching part of a project', async () => {
    const materialId = await createMaterial(workshop);
    const projectId = await createProject(workshop, {
      materialId,
      parts: [
        ['Side', 1, 1, 1],
        ['Top shelf', 1, 1, 1],
        ['Shelf', 1, 1, 1],
      ],
    });
    expect(await repository.read(({ queries }) => queries.searchPartLabels('shelf'))).toEqual([
      { projectId, label: 'Top shelf' },
    ]);
  });

  test('lists the newest stock batches', async () => {
    const materialId = await createMaterial(workshop);
    await createStock(workshop, materialId, { quantity: 2 });
    const [newest] = await createStock(workshop, materialId, { quantity: 2 });
    expect(await repository.read(({ queries }) => queries.listNewestBatchIds({ materialId }, 1))).toEqual([
      newest.batchId,
    ]);
  });

  test('carries a job from parts to consumed stock', async () => {
    const materialId = await createMaterial(workshop);
    await createStock(workshop, materialId, { quantity: 2 });
    await cutProject(workshop, await createProject(workshop, { materialId, parts: [['Side', 700, 300, 2]] }));
    expect(await countNewStockByStatus(workshop)).toEqual({ available: 1, consumed: 1 });
  });
});
