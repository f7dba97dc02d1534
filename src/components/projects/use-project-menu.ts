import { router } from 'expo-router';

import { showToast } from '@/hooks/toast';
import { useCommand } from '@/hooks/use-command';
import { type MenuOption, useDialogs } from '@/hooks/use-dialogs';
import type { Project } from '@/model/project';
import { runQuery, type WorkflowContext } from '@/workflows/context';
import { deleteProject } from '@/workflows/projects/delete-project';
import { duplicateProject } from '@/workflows/projects/save-project';
import { findOpenSession } from '@/workflows/sessions/session-records';

async function openDuplicate(workshop: WorkflowContext, project: Project): Promise<void> {
  const newId = workshop.device.createId();
  await duplicateProject(workshop, { projectId: project.id, newId });
  router.push(`/projects/${newId}`);
}

/** Builds the Duplicate and Delete options that the project list and the project editor share. */
export function useProjectMenu(onDeleted?: () => void): (project: Project) => MenuOption[] {
  const { runTask } = useCommand();
  const { requestConfirmation } = useDialogs();

  async function confirmDelete(workshop: WorkflowContext, project: Project): Promise<void> {
    const session = await runQuery(workshop, (reader) => findOpenSession(reader, project.id));
    const isConfirmed = await requestConfirmation({
      title: `Delete ${project.name}?`,
      message: session
        ? 'It is being cut. First say what is left of its stock, so that your inventory stays true.'
        : 'Its parts are deleted and its reserved stock is released. Its history and offcuts stay.',
      confirmLabel: session ? 'Continue' : 'Delete project',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (session) {
      router.navigate(`/sessions/${session.id}/abandon?deletesProject=true`);
      return;
    }
    await deleteProject(workshop, { projectId: project.id });
    onDeleted?.();
    showToast('Project deleted');
  }

  return (project) => [
    {
      label: 'Duplicate',
      icon: 'copy-outline',
      onSelect: () => runTask((workshop) => openDuplicate(workshop, project)),
    },
    {
      label: 'Delete',
      icon: 'trash-outline',
      isDestructive: true,
      onSelect: () => runTask((workshop) => confirmDelete(workshop, project)),
    },
  ];
}
