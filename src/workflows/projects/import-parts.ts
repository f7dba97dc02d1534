import { appendNameSuffix, formatCount, truncateText } from '@/lib/text/phrases';
import { MAX_NAME_LENGTH } from '@/model/limits';
import type { PartInput } from '@/model/project';

import { runCommand, type WorkflowContext } from '../context';
import { requireMaterial } from '../materials';
import { appendParts, insertProject, requireEditableProject } from './project-records';

export interface ImportPartsRequest {
  /** Made when the preview opens, so that a repeated request imports nothing more. */
  importId: string;
  projectId: string;
  /** Parts of the project's own material join it. Each other material gets a new project. */
  groups: { materialId: string; parts: PartInput[] }[];
}

export function importParts(
  context: WorkflowContext,
  { importId, projectId, groups }: ImportPartsRequest,
): Promise<void> {
  return runCommand(context, async (transaction) => {
    if ((await transaction.audit.count({ entityId: importId })) > 0) return;
    const project = await requireEditableProject(transaction, projectId);

    for (const { materialId, parts } of groups) {
      const material = await requireMaterial(transaction, materialId);
      const name = appendNameSuffix(project.name, ` – ${truncateText(material.name, MAX_NAME_LENGTH / 2)}`);
      const target =
        materialId === project.materialId
          ? project
          : await insertProject(transaction, transaction.device.createId(), { name, notes: '', materialId });
      await appendParts(transaction, target, parts);
      const summary = `Imported ${formatCount(parts.length, 'part')} into ${target.name}`;
      transaction.recordEvent({ entityType: 'part', entityId: importId, action: 'import', summary });
    }
  });
}
