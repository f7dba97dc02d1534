import { type ReactElement, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import type { PreviewProblem } from '@/lib/cut-list/import-preview';
import { getAssumedUnit, type SideField } from '@/lib/cut-list/read-row';
import type { SourceRow } from '@/lib/cut-list/types';
import { formatLength } from '@/lib/length/format-length';

import { PartFields, usePartForm } from '../parts/part-fields';
import { Button } from '../ui/button';
import { Chip, ChipGroup } from '../ui/chip';
import { ItemRow } from '../ui/item-row';
import { Column } from '../ui/layout';
import { Caption } from '../ui/text';

interface ProblemRowProps {
  problem: PreviewProblem;
  onCorrect: (cells: SourceRow['cells']) => void;
}

/** A bare number takes its column's unit with it, because the form would read it in the material's. */
function getSideText(row: SourceRow, field: SideField): string {
  const text = row.cells[field] ?? '';
  const unit = getAssumedUnit(row, field);
  return unit && /\d$/.test(text) ? `${text} ${unit}` : text;
}

function CorrectionForm({ problem: { row, material }, onCorrect }: ProblemRowProps): ReactElement {
  const form = usePartForm(material, {
    label: row.cells.label ?? '',
    length: getSideText(row, 'length'),
    width: getSideText(row, 'width'),
    quantity: row.cells.quantity ?? '',
  });
  const submitForm = form.handleSubmit(({ label, length, width, quantity, grainLocked }) =>
    onCorrect({
      label,
      length: formatLength(length, material.unit),
      width: width === null ? '' : formatLength(width, material.unit),
      quantity: String(quantity),
      grain: grainLocked ? 'yes' : 'no',
      rotation: '',
    }),
  );
  return (
    <FormProvider {...form}>
      <Column style={styles.form}>
        <PartFields material={material} onSubmit={submitForm} />
        <Button label="Use these values" variant="secondary" onPress={submitForm} />
      </Column>
    </FormProvider>
  );
}

export function ProblemRow({ problem, onCorrect }: ProblemRowProps): ReactElement {
  const { row, material, message, fix } = problem;
  const [isEditing, setIsEditing] = useState(false);
  return (
    <ItemRow title={`Line ${row.line}`}>
      <Caption numberOfLines={2}>{row.text}</Caption>
      <Caption color="danger" numberOfLines={5}>
        {message}
      </Caption>
      {isEditing ? (
        <CorrectionForm problem={problem} onCorrect={onCorrect} />
      ) : (
        <ChipGroup>
          {fix?.values.map((value) => {
            const text = formatLength(value, material.unit);
            return (
              <Chip key={value} label={`Use ${text}`} isHighlighted onPress={() => onCorrect({ [fix.field]: text })} />
            );
          })}
          <Chip label="Edit" icon="create-outline" onPress={() => setIsEditing(true)} />
        </ChipGroup>
      )}
    </ItemRow>
  );
}

const styles = StyleSheet.create({
  form: { paddingTop: SPACING.md },
});
