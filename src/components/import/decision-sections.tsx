import type { ReactElement } from 'react';

import type { ImportDecisions, ImportPreview } from '@/lib/cut-list/import-preview';
import { formatCount, joinDetails } from '@/lib/text/phrases';
import type { Material } from '@/model/material';
import type { Project } from '@/model/project';

import { MaterialPicker } from '../materials/material-picker';
import { Card } from '../ui/card';
import { ExpandableRows } from '../ui/expandable-rows';
import { Column } from '../ui/layout';
import { Notice } from '../ui/notice';
import { Section } from '../ui/section';
import { SegmentedControl } from '../ui/segmented-control';
import { Caption } from '../ui/text';
import { ProblemRow } from './problem-row';

interface DecisionProps {
  preview: ImportPreview;
  decisions: ImportDecisions;
  onChange: (changes: Partial<ImportDecisions>) => void;
}

const ROUNDING_LABELS = { none: 'One by one', down: 'All down', up: 'All up' };

function describeDestination(material: Material | null, project: Project): string {
  if (!material) return 'left out until you choose';
  return material.id === project.materialId ? 'into this project' : 'into a new project';
}

export function MaterialsSection({
  preview,
  decisions,
  onChange,
  project,
}: DecisionProps & { project: Project }): ReactElement {
  const setMaterialId = (name: string, materialId: string | null): void =>
    onChange({ materialIds: new Map(decisions.materialIds).set(name, materialId) });
  return (
    <Section title="Materials" caption="The list has several. Each gets a project of its own.">
      <Card>
        {preview.groups.map(({ name, rowCount, material }) => (
          <Column key={name} gap="xs">
            <MaterialPicker
              label={name || 'No material named'}
              materialId={material?.id ?? null}
              suggestedName={name}
              onChange={({ id }) => setMaterialId(name, id)}
              extraOption={{ label: 'Leave these rows out', icon: 'close', onSelect: () => setMaterialId(name, null) }}
            />
            <Caption color={material ? 'neutral' : 'warning'}>
              {joinDetails(formatCount(rowCount, 'row'), describeDestination(material, project))}
            </Caption>
          </Column>
        ))}
      </Card>
    </Section>
  );
}

export function ProblemsSection({ preview: { problems }, decisions, onChange }: DecisionProps): ReactElement {
  const { rounding, corrections } = decisions;
  const [ambiguousText] = problems.flatMap(({ row, fix }) =>
    fix?.cause === 'ambiguous_separator' ? [row.cells[fix.field]] : [],
  );
  return (
    <>
      {ambiguousText && (
        <Notice
          tone="warning"
          message={`In sizes such as “${ambiguousText}”, the separator could mean thousands or decimals.`}
          action={{
            label: 'Read all as thousands',
            onPress: () => onChange({ decimalMark: ambiguousText.includes(',') ? '.' : ',' }),
          }}
        />
      )}
      {(rounding !== null || problems.some(({ fix }) => fix?.cause === 'off_grid')) && (
        <Section title="Rounding" caption="Some sizes fall between whole units.">
          <SegmentedControl
            label="Rounding"
            options={ROUNDING_LABELS}
            value={rounding ?? 'none'}
            onChange={(value) => onChange({ rounding: value === 'none' ? null : value })}
          />
        </Section>
      )}
      {problems.length > 0 && (
        <Section title="Needs a decision" caption={formatCount(problems.length, 'row')}>
          <ExpandableRows
            items={problems}
            initialCount={5}
            renderItem={(problem) => {
              const { line } = problem.row;
              return (
                <ProblemRow
                  key={line}
                  problem={problem}
                  onCorrect={(cells) =>
                    onChange({ corrections: { ...corrections, [line]: { ...corrections[line], ...cells } } })
                  }
                />
              );
            }}
          />
        </Section>
      )}
    </>
  );
}
