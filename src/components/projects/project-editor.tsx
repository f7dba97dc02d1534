import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { useCommand } from '@/hooks/use-command';
import { useDialogs } from '@/hooks/use-dialogs';
import { useUnsavedGuard } from '@/hooks/use-unsaved-guard';
import { formatRoundedArea } from '@/lib/length/format-length';
import { formatCount, joinDetails } from '@/lib/text/phrases';
import { countPieces, sumBy } from '@/model/collections';
import { getArea } from '@/model/geometry';
import { isProjectEditable } from '@/model/project';
import { releasePlan } from '@/workflows/plans/choose-plan';
import type { ProjectDetail } from '@/workflows/projects/load-project';

import { goToProjects } from '../nav/go-back';
import { VirtualRowGroup } from '../nav/screen';
import { ScreenFrame } from '../nav/screen-frame';
import { OffcutSuggestions } from '../parts/offcut-suggestions';
import { PartEntryCard } from '../parts/part-entry-card';
import { PartRow } from '../parts/part-row';
import { Button, ButtonRow } from '../ui/button';
import { Section } from '../ui/section';
import { Caption } from '../ui/text';
import { NextActionButton } from './next-action-button';
import { ProjectNotice } from './project-notice';
import { PROJECT_STATUS_BADGES } from './project-status';
import { useProjectMenu } from './use-project-menu';

function describeTotals({ parts, material }: ProjectDetail): string {
  const area = sumBy(parts, (part) => part.quantity * getArea(part));
  return joinDetails(
    formatCount(parts.length, 'part'),
    formatCount(countPieces(parts), 'piece'),
    formatRoundedArea(area, material),
  );
}

export function ProjectEditor({ detail }: { detail: ProjectDetail }): ReactElement {
  const { project, material, parts } = detail;
  const { runTask } = useCommand();
  const { showMenu } = useDialogs();
  const [isEntryOpen, setIsEntryOpen] = useState(parts.length === 0);
  const [listMode, setListMode] = useState<'edit' | 'reorder'>('edit');
  const [isEntryDirty, setIsEntryDirty] = useState(false);
  const isEditable = isProjectEditable(project);
  const hasUnaddedPart = isEditable && isEntryDirty;
  const markSaved = useUnsavedGuard(hasUnaddedPart);
  const listMenuOptions = useProjectMenu(() => {
    markSaved();
    goToProjects();
  });

  function showProjectMenu(): void {
    const isPlanned = project.status === 'planned';
    showMenu(project.name, [
      {
        label: 'Edit name, material and notes',
        icon: 'create-outline',
        onSelect: () => router.navigate(`/projects/${project.id}/edit`),
      },
      isEditable && {
        label: 'Add stock',
        icon: 'layers-outline',
        onSelect: () => router.navigate(`/stock/new?materialId=${material.id}`),
      },
      isPlanned && {
        label: 'Choose another plan',
        icon: 'grid-outline',
        onSelect: () => router.navigate(`/projects/${project.id}/candidates`),
      },
      isPlanned && {
        label: 'Release reserved stock',
        icon: 'lock-open-outline',
        onSelect: () => runTask((workshop) => releasePlan(workshop, project.id)),
      },
      ...listMenuOptions(project),
    ]);
  }

  const importButton = (
    <Button
      label="Import list"
      icon="document-text-outline"
      variant="secondary"
      onPress={() => router.navigate(`/projects/${project.id}/import`)}
    />
  );
  const entry = isEntryOpen ? (
    <PartEntryCard detail={detail} onDirtyChange={setIsEntryDirty} secondaryButton={importButton} />
  ) : (
    <ButtonRow>
      {importButton}
      <Button label="Add parts" icon="add" variant="secondary" onPress={() => setIsEntryOpen(true)} />
    </ButtonRow>
  );
  const longestLength = parts.reduce((longest, part) => Math.max(longest, part.length), 0);
  const reorderAction =
    listMode === 'edit'
      ? { label: 'Reorder', onPress: () => setListMode('reorder') }
      : { label: 'Finish', onPress: () => setListMode('edit') };

  return (
    <ScreenFrame
      title={project.name}
      caption={joinDetails(PROJECT_STATUS_BADGES[project.status].label, material.name)}
      headerAction={{ label: 'Project actions', icon: 'ellipsis-vertical', onPress: showProjectMenu }}
      footer={<NextActionButton projectId={project.id} action={detail.nextAction} hasUnaddedPart={hasUnaddedPart} />}
    >
      <VirtualRowGroup
        hasFields
        items={parts}
        keyExtractor={(part) => part.id}
        renderItem={(part, index) => (
          <PartRow
            part={part}
            unit={material.unit}
            index={index}
            partCount={parts.length}
            longestLength={longestLength}
            mode={isEditable ? listMode : 'read'}
          />
        )}
        header={
          <>
            {project.notes !== '' && <Caption numberOfLines={4}>{project.notes}</Caption>}
            <ProjectNotice detail={detail} />
            {isEditable && entry}
            <OffcutSuggestions projectId={project.id} unit={material.unit} />
            {parts.length > 0 && (
              <Section
                title="Parts"
                caption={describeTotals(detail)}
                action={isEditable && parts.length > 1 && reorderAction}
              />
            )}
          </>
        }
      />
    </ScreenFrame>
  );
}
