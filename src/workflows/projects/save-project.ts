import { appendNameSuffix } from '@/lib/text/phrases';
import { listFieldChanges } from '@/model/audit';
import { UserFacingError } from '@/model/errors';
import { hasSameSizeSystem } from '@/model/material';
import { type ProjectInput, projectInputSchema } from '@/model/project';

import { requireRecord, runCommand, type WorkflowContext } from '../context';
import { requireMaterial } from '../materials';
import { releaseChosenPlan } from '../plans/reservations';
import { removeProject } from './delete-project';
import { appendParts, insertProject, listProjectParts, requireEditableProject, updateProject } from './project-records';

export interface SaveProjectRequest {
  existingId: string | null;
  /** Made when the form opens, so that a repeated request creates nothing more. */
  newId: string;
  input: ProjectInput;
}

/**
 * Returns the saved project's ID. An empty project that changes kind or unit is replaced with a new one, so that a
 * later merge can never mix parts in two units.
 */
export function saveProject(context: WorkflowContext, request: SaveProjectRequest): Promise<string> {
  const { existingId, newId } = request;
  return runCommand(context, async (transaction) => {
    const input = projectInputSchema.parse(request.input);
    if (await transaction.projects.find(newId)) return newId;
    if (!existingId) return (await insertProject(transaction, newId, input)).id;

    const project = await requireRecord(transaction.projects, existingId, 'project');
    const oldMaterial = await requireMaterial(transaction, project.materialId);
    const newMaterial = await requireMaterial(transaction, input.materialId);
    const isMaterialChanged = newMaterial.id !== oldMaterial.id;
    if (isMaterialChanged) await releaseChosenPlan(transaction, await requireEditableProject(transaction, existingId));

    if (!hasSameSizeSystem(oldMaterial, newMaterial)) {
      if ((await listProjectParts(transaction, existingId)).length > 0) {
        throw new UserFacingError('A project with parts can only change to a material of the same kind and unit.');
      }
      await removeProject(transaction, project);
      return (await insertProject(transaction, newId, input)).id;
    }

    const changes = listFieldChanges(project, { name: input.name, notes: input.notes });
    if (isMaterialChanged) changes.push({ field: 'material', from: oldMaterial.name, to: newMaterial.name });
    if (changes.length === 0) return existingId;
    await updateProject(transaction, await requireRecord(transaction.projects, existingId, 'project'), input);
    const summary = `Changed the project ${input.name}`;
    transaction.recordEvent({ entityType: 'project', entityId: existingId, action: 'update', summary, changes });
    return existingId;
  });
}

export function duplicateProject(
  context: WorkflowContext,
  { projectId, newId }: { projectId: string; newId: string },
): Promise<void> {
  return runCommand(context, async (transaction) => {
    if (await transaction.projects.find(newId)) return;
    const { name, notes, materialId } = await requireRecord(transaction.projects, projectId, 'project');
    const copy = await insertProject(transaction, newId, {
      name: appendNameSuffix(name, ' (copy)'),
      notes,
      materialId,
    });
    await appendParts(transaction, copy, await listProjectParts(transaction, projectId));
  });
}
