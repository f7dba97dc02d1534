import { type ReactElement, useMemo, useState } from 'react';

import { showToast } from '@/hooks/toast';
import { useCommand } from '@/hooks/use-command';
import { useNewId } from '@/hooks/use-device';
import { useDialogs } from '@/hooks/use-dialogs';
import {
  buildImportPreview,
  groupPartsByMaterial,
  type ImportDecisions,
  NO_DECISIONS,
  type PreviewPart,
} from '@/lib/cut-list/import-preview';
import type { ColumnRole, SourceList } from '@/lib/cut-list/types';
import { formatSize } from '@/lib/length/format-length';
import { formatCount, joinDetails } from '@/lib/text/phrases';
import { countPieces } from '@/model/collections';
import { useMaterialsQuery } from '@/store/api';
import type { WorkflowContext } from '@/workflows/context';
import { importParts } from '@/workflows/projects/import-parts';
import type { ProjectDetail } from '@/workflows/projects/load-project';

import { VirtualRowGroup } from '../nav/screen';
import { ScreenFrame } from '../nav/screen-frame';
import { Button } from '../ui/button';
import { ExpandableRows } from '../ui/expandable-rows';
import { ItemRow } from '../ui/item-row';
import { Notice } from '../ui/notice';
import { Section } from '../ui/section';
import { Caption, Text } from '../ui/text';
import { ColumnsSection } from './columns-section';
import { MaterialsSection, ProblemsSection } from './decision-sections';

function PreviewPartRow({ item: { part, material, notes } }: { item: PreviewPart }): ReactElement {
  return (
    <ItemRow
      title={part.label}
      caption={joinDetails(formatSize(part, material.unit), part.grainLocked && 'grain locked', material.name)}
      trailing={<Text variant="strong">× {part.quantity}</Text>}
    >
      {notes.map((note) => (
        <Caption key={note} color="warning">
          {note}
        </Caption>
      ))}
    </ItemRow>
  );
}

interface ImportPreviewScreenProps {
  detail: ProjectDetail;
  list: SourceList;
  onChangeColumn: (index: number, role: ColumnRole) => void;
  onStartOver: () => void;
  onImported: () => void;
}

export function ImportPreviewScreen({
  detail,
  list,
  onChangeColumn,
  onStartOver,
  onImported,
}: ImportPreviewScreenProps): ReactElement {
  const { project, material: projectMaterial } = detail;
  const importId = useNewId();
  const { runTask } = useCommand();
  const { requestConfirmation } = useDialogs();
  const { data: materials } = useMaterialsQuery();
  const [decisions, setDecisions] = useState(NO_DECISIONS);
  const preview = useMemo(
    () => buildImportPreview(list, { projectMaterial, materials: materials ?? [] }, decisions),
    [list, projectMaterial, materials, decisions],
  );
  const { parts, problems, skipped, groups, unassignedRowCount } = preview;
  const decisionProps = {
    preview,
    decisions,
    onChange: (changes: Partial<ImportDecisions>) => setDecisions({ ...decisions, ...changes }),
  };

  async function confirmImport(workshop: WorkflowContext): Promise<void> {
    const undecidedCount = problems.length + unassignedRowCount;
    const confirmation = {
      title: `Leave out ${formatCount(undecidedCount, 'row')}?`,
      message: 'Rows that still need a decision or a material won’t be imported.',
      confirmLabel: 'Import the rest',
      cancelLabel: 'Keep deciding',
    };
    if (undecidedCount > 0 && !(await requestConfirmation(confirmation))) return;
    const materialGroups = groupPartsByMaterial(parts);
    await importParts(workshop, { importId, projectId: project.id, groups: materialGroups });
    onImported();
    const destination = materialGroups.length > 1 ? ` into ${materialGroups.length} projects` : '';
    showToast(`Imported ${formatCount(parts.length, 'part')}${destination}`);
  }

  const header = (
    <>
      {list.notes.map((note) => (
        <Notice key={note} tone="warning" message={note} />
      ))}
      {groups.length > 1 && <MaterialsSection {...decisionProps} project={project} />}
      <ProblemsSection {...decisionProps} />
      {list.columns.length > 0 && <ColumnsSection columns={list.columns} onChange={onChangeColumn} />}
      {skipped.length > 0 && (
        <Section title="Skipped" caption={formatCount(skipped.length, 'row')}>
          <ExpandableRows
            items={skipped}
            initialCount={2}
            renderItem={({ row, reason }) => (
              <ItemRow key={row.line} title={`Line ${row.line}: ${reason}`}>
                <Caption numberOfLines={2}>{row.text}</Caption>
              </ItemRow>
            )}
          />
        </Section>
      )}
      <Section
        title="Ready to import"
        caption={joinDetails(
          formatCount(parts.length, 'part'),
          formatCount(countPieces(parts.map(({ part }) => part)), 'piece'),
        )}
      />
    </>
  );

  return (
    <ScreenFrame
      title="Check the list"
      caption="Nothing is saved until you import"
      headerAction={{ label: 'Start over', icon: 'refresh', onPress: onStartOver }}
      footer={
        <Button
          label={`Import ${formatCount(parts.length, 'part')}`}
          isLarge
          isDisabled={parts.length === 0}
          onPress={() => runTask(confirmImport)}
        />
      }
    >
      <VirtualRowGroup
        hasFields
        items={parts}
        keyExtractor={({ line }) => String(line)}
        renderItem={(item) => <PreviewPartRow item={item} />}
        header={header}
      />
    </ScreenFrame>
  );
}
