import { UserFacingError } from '@/model/errors';
import { assertSizeMatchesKind } from '@/model/geometry';
import {
  isProjectEditable,
  type Part,
  type PartInput,
  partInputSchema,
  type Project,
  type ProjectInput,
  projectInputSchema,
  toPartInput,
} from '@/model/project';
import { updateRecord } from '@/model/timestamps';

import { type Reader, requireRecord, type Transaction } from '../context';
import { requireMaterial } from '../materials';

export function listProjectParts(reader: Reader, projectId: string): Promise<Part[]> {
  return reader.parts.list({ projectId, removedAt: null });
}

/** Null and deleted projects have no entry. */
export async function loadProjectNames(
  reader: Reader,
  projectIds: (string | null)[],
): Promise<Map<string | null, string>> {
  const projects = await reader.projects.list({ id: projectIds.filter((id) => id !== null) });
  return new Map(projects.map(({ id, name }) => [id, name]));
}

export async function requireEditableProject(reader: Reader, projectId: string): Promise<Project> {
  const project = await requireRecord(reader.projects, projectId, 'project');
  if (isProjectEditable(project)) return project;
  throw new UserFacingError(
    project.status === 'completed'
      ? `${project.name} is completed. Duplicate it to cut it again.`
      : `${project.name} is being cut. Finish or abandon that session first.`,
  );
}

export async function updateProject(
  transaction: Transaction,
  project: Project,
  changes: Partial<Project>,
): Promise<void> {
  await transaction.projects.save([updateRecord(project, changes, transaction.now)]);
}

export async function insertProject(transaction: Transaction, id: string, input: ProjectInput): Promise<Project> {
  const { now } = transaction;
  const { kind } = await requireMaterial(transaction, input.materialId);
  const fields = projectInputSchema.parse(input);
  const project: Project = { ...fields, id, kind, status: 'draft', chosenPlanId: null, createdAt: now, updatedAt: now };
  await transaction.projects.save([project]);
  const summary = `Created the project ${project.name}`;
  transaction.recordEvent({ entityType: 'project', entityId: id, action: 'create', summary });
  return project;
}

export function parsePartInput(input: PartInput, project: Project): PartInput {
  assertSizeMatchesKind(input, project.kind);
  return partInputSchema.parse(toPartInput(input));
}

/** The part's position is set by `savePartOrder`. */
export function createPart(id: string, project: Project, input: PartInput, now: string): Part {
  return {
    ...parsePartInput(input, project),
    id,
    projectId: project.id,
    sortIndex: -1,
    updatedAt: now,
    removedAt: null,
  };
}

/** Stores `parts` as the project's whole list, writing the new ones and those that moved. */
export async function savePartOrder(transaction: Transaction, project: Project, parts: Part[]): Promise<void> {
  const changedParts = parts.flatMap((part, sortIndex) =>
    // A new position alone leaves `updatedAt`, so that it cannot outrank a corrected size in a merge.
    part.sortIndex === sortIndex ? [] : [{ ...part, sortIndex }],
  );
  await transaction.parts.save(changedParts);
  await updateProject(transaction, project, {});
}

export async function appendParts(transaction: Transaction, project: Project, inputs: PartInput[]): Promise<void> {
  const { device, now } = transaction;
  const newParts = inputs.map((input) => createPart(device.createId(), project, input, now));
  await savePartOrder(transaction, project, [...(await listProjectParts(transaction, project.id)), ...newParts]);
}
