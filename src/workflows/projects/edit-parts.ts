import { formatSize } from '@/lib/length/format-length';
import { listFieldChanges } from '@/model/audit';
import { UserFacingError } from '@/model/errors';
import type { PartInput } from '@/model/project';
import { updateRecord } from '@/model/timestamps';

import { requireRecord, runCommand, type WorkflowContext } from '../context';
import { requireMaterial } from '../materials';
import {
  createPart,
  listProjectParts,
  parsePartInput,
  requireEditableProject,
  savePartOrder,
  updateProject,
} from './project-records';

export interface AddPartRequest {
  /** Made before the request, so that a repeated request adds nothing more. */
  newId: string;
  projectId: string;
  input: PartInput;
  /** Defaults to the end of the list. */
  index?: number;
}

/** Also duplicates a part and undoes a removal. The latter needs a new ID, because a removed ID stays removed. */
export function addPart(context: WorkflowContext, { newId, projectId, input, index }: AddPartRequest): Promise<void> {
  return runCommand(context, async (transaction) => {
    if (await transaction.parts.find(newId)) return;
    const project = await requireEditableProject(transaction, projectId);
    const { unit } = await requireMaterial(transaction, project.materialId);
    const parts = await listProjectParts(transaction, projectId);
    const part = createPart(newId, project, input, transaction.now);
    parts.splice(index ?? parts.length, 0, part);
    await savePartOrder(transaction, project, parts);
    const summary = `Added ${part.quantity} × ${part.label} (${formatSize(part, unit)}) to ${project.name}`;
    transaction.recordEvent({ entityType: 'part', entityId: newId, action: 'create', summary });
  });
}

export function updatePart(
  context: WorkflowContext,
  request: { partId: string; changes: Partial<PartInput> },
): Promise<void> {
  return runCommand(context, async (transaction) => {
    const part = await requireRecord(transaction.parts, request.partId, 'part');
    if (part.removedAt) throw new UserFacingError('That part was removed.');
    const project = await requireEditableProject(transaction, part.projectId);
    const input = parsePartInput({ ...part, ...request.changes }, project);
    const changes = listFieldChanges(part, input);
    if (changes.length === 0) return;

    const { unit } = await requireMaterial(transaction, project.materialId);
    await transaction.parts.save([updateRecord(part, input, transaction.now)]);
    await updateProject(transaction, project, {});
    const summary = `Changed ${input.label} in ${project.name}`;
    transaction.recordEvent({ entityType: 'part', entityId: part.id, action: 'update', summary, changes, unit });
  });
}

export function removePart(context: WorkflowContext, partId: string): Promise<void> {
  return runCommand(context, async (transaction) => {
    const { now } = transaction;
    const part = await requireRecord(transaction.parts, partId, 'part');
    if (part.removedAt) return;
    const project = await requireEditableProject(transaction, part.projectId);
    await transaction.parts.save([updateRecord(part, { removedAt: now }, now)]);
    await updateProject(transaction, project, {});
    const summary = `Removed ${part.label} from ${project.name}`;
    transaction.recordEvent({ entityType: 'part', entityId: partId, action: 'delete', summary });
  });
}

/** Names the target index, not a direction, so that a repeated request moves nothing further. */
export function movePart(
  context: WorkflowContext,
  { partId, index }: { partId: string; index: number },
): Promise<void> {
  return runCommand(context, async (transaction) => {
    const part = await requireRecord(transaction.parts, partId, 'part');
    const project = await requireEditableProject(transaction, part.projectId);
    const parts = await listProjectParts(transaction, project.id);
    if (part.removedAt || !parts[index] || parts[index].id === partId) return;

    const reordered = parts.filter(({ id }) => id !== partId);
    reordered.splice(index, 0, part);
    await savePartOrder(transaction, project, reordered);
    const summary = `Moved ${part.label} to line ${index + 1} of ${project.name}`;
    transaction.recordEvent({ entityType: 'part', entityId: partId, action: 'update', summary });
  });
}
