import { formatLength, formatSize } from '@/lib/length/format-length';
import { listFieldChanges } from '@/model/audit';
import { getIds } from '@/model/collections';
import { UserFacingError } from '@/model/errors';
import { hasSameSizeSystem, type Material, type MaterialInput, materialInputSchema } from '@/model/material';
import { canTakeTrim, IN_RACK_FILTER, type StockInput } from '@/model/stock';
import { updateRecord } from '@/model/timestamps';

import { type Reader, runCommand, runQuery, type Transaction, type WorkflowContext } from './context';

export interface MaterialDetail {
  material: Material;
  isInUse: boolean;
  /** Projects whose plans go stale if the kerf or the trim changes. */
  plannedProjectNames: string[];
}

export interface SaveMaterialRequest {
  existingId: string | null;
  /** Made when the form opens, so that a repeated request creates nothing more. */
  newId: string;
  input: MaterialInput;
}

export async function requireMaterial(reader: Reader, materialId: string): Promise<Material> {
  const [material] = await reader.materials.list({ id: materialId, deletedAt: null });
  if (!material) throw new UserFacingError('That material no longer exists.');
  return material;
}

export function describeTrimConflict(
  piece: Pick<StockInput, 'length' | 'width' | 'origin'>,
  { edgeTrim, unit }: MaterialInput,
): string | null {
  if (canTakeTrim(piece, edgeTrim)) return null;
  return `Trimming ${formatLength(edgeTrim, unit)} from each edge would leave nothing of ${formatSize(piece, unit)} stock.`;
}

export function assertTrimFits(
  pieces: Pick<StockInput, 'length' | 'width' | 'origin'>[],
  material: MaterialInput,
): void {
  for (const piece of pieces) {
    const conflict = describeTrimConflict(piece, material);
    if (conflict) throw new UserFacingError(conflict);
  }
}

async function isMaterialInUse(reader: Reader, materialId: string): Promise<boolean> {
  const stockCount = await reader.stock.count({ materialId, discardedAt: null });
  return stockCount > 0 || (await reader.projects.count({ materialId })) > 0;
}

export function listMaterials(context: WorkflowContext): Promise<Material[]> {
  return runQuery(context, (reader) => reader.materials.list({ deletedAt: null }));
}

export function loadMaterialDetail(context: WorkflowContext, materialId: string): Promise<MaterialDetail | null> {
  return runQuery(context, async (reader) => {
    const [material] = await reader.materials.list({ id: materialId, deletedAt: null });
    if (!material) return null;
    const projects = await reader.projects.list({ materialId, status: ['draft', 'planned'] });
    const idsWithPlans = new Set(await reader.plans.listDistinct('projectId', { projectId: getIds(projects) }));
    return {
      material,
      isInUse: await isMaterialInUse(reader, materialId),
      plannedProjectNames: projects.filter(({ id }) => idsWithPlans.has(id)).map(({ name }) => name),
    };
  });
}

async function markMaterialDeleted(transaction: Transaction, material: Material, refusal: string): Promise<void> {
  const { now } = transaction;
  if (await isMaterialInUse(transaction, material.id)) throw new UserFacingError(refusal);
  await transaction.materials.save([updateRecord(material, { deletedAt: now }, now)]);
  const summary = `Deleted the material ${material.name}`;
  transaction.recordEvent({ entityType: 'material', entityId: material.id, action: 'delete', summary });
}

async function updateMaterial(transaction: Transaction, material: Material, input: MaterialInput): Promise<void> {
  const changes = listFieldChanges(material, input);
  if (changes.length === 0) return;
  assertTrimFits(await transaction.stock.list({ materialId: material.id, ...IN_RACK_FILTER }), input);
  await transaction.materials.save([updateRecord(material, input, transaction.now)]);
  transaction.recordEvent({
    entityType: 'material',
    entityId: material.id,
    action: 'update',
    summary: `Changed the material ${input.name}`,
    changes,
    unit: input.unit,
  });
}

/**
 * Returns the saved material's ID. A change of kind or unit replaces the material with a new one, so that a later
 * merge can never attach sizes in one unit to a material in the other.
 */
export function saveMaterial(context: WorkflowContext, request: SaveMaterialRequest): Promise<string> {
  const { existingId, newId } = request;
  return runCommand(context, async (transaction) => {
    const { now } = transaction;
    const input = materialInputSchema.parse(request.input);
    if (await transaction.materials.find(newId)) return newId;

    if (existingId) {
      const existing = await requireMaterial(transaction, existingId);
      if (hasSameSizeSystem(existing, input)) {
        await updateMaterial(transaction, existing, input);
        return existingId;
      }
      await markMaterialDeleted(transaction, existing, 'Kind and unit can’t change once a material is in use.');
    }

    await transaction.materials.save([{ ...input, id: newId, createdAt: now, updatedAt: now, deletedAt: null }]);
    const summary = `Added the material ${input.name}`;
    transaction.recordEvent({ entityType: 'material', entityId: newId, action: 'create', summary });
    return newId;
  });
}

export function deleteMaterial(context: WorkflowContext, materialId: string): Promise<void> {
  return runCommand(context, async (transaction) => {
    const [material] = await transaction.materials.list({ id: materialId, deletedAt: null });
    if (!material) return;
    await markMaterialDeleted(transaction, material, 'A material that stock or a project uses can’t be deleted.');
  });
}
