import { type ReactElement, startTransition, useEffect } from 'react';
import { FormProvider } from 'react-hook-form';

import { showErrorToast } from '@/hooks/toast';
import { useWorkshop } from '@/hooks/use-command';
import { formatSize } from '@/lib/length/format-length';
import type { PartInput } from '@/model/project';
import { addPart } from '@/workflows/projects/edit-parts';
import type { ProjectDetail } from '@/workflows/projects/load-project';

import { focusField } from '../forms/field-focus';
import { Button, ButtonRow } from '../ui/button';
import { Card } from '../ui/card';
import { Caption } from '../ui/text';
import { PartFields, type PartValues, usePartForm } from './part-fields';

interface PartEntryCardProps {
  detail: ProjectDetail;
  onDirtyChange: (isDirty: boolean) => void;
  secondaryButton: ReactElement;
}

function hasTypedText({ label, length, width, quantity }: PartValues): boolean {
  return `${label}${length}${width}${quantity}` !== '';
}

/** Adds one part after another without leaving the keyboard. */
export function PartEntryCard({ detail, onDirtyChange, secondaryButton }: PartEntryCardProps): ReactElement {
  const { project, material, parts } = detail;
  const workshop = useWorkshop();
  const form = usePartForm(material);
  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => startTransition(() => onDirtyChange(hasTypedText(values))),
      }),
    [subscribe, onDirtyChange],
  );

  // The row empties before the save ends, so that the next keystroke lands in a fresh row. A failure puts it back.
  function savePart(input: PartInput): void {
    const typedValues = form.getValues();
    form.reset({ label: '', length: '', width: '', quantity: '', grainLocked: input.grainLocked });
    focusField(form.control, 'label');
    const labelled = { ...input, label: input.label || `Part ${parts.length + 1}` };
    addPart(workshop, { newId: workshop.device.createId(), projectId: project.id, input: labelled }).catch(
      (error: unknown) => {
        form.reset(typedValues);
        showErrorToast(error);
      },
    );
  }

  function submitRow(): void {
    if (hasTypedText(form.getValues())) void form.handleSubmit(savePart)();
    else focusField(form.control, 'label');
  }

  const lastPart = parts[parts.length - 1];
  return (
    <FormProvider {...form}>
      <Card>
        <Caption numberOfLines={1} aria-live="polite">
          {lastPart
            ? `Last added: ${lastPart.quantity} × ${lastPart.label}, ${formatSize(lastPart, material.unit)}`
            : 'Type your first part, or import a list.'}
        </Caption>
        <PartFields material={material} onSubmit={submitRow} />
        <ButtonRow>
          {secondaryButton}
          <Button label="Add part" icon="add" onPress={submitRow} />
        </ButtonRow>
      </Card>
    </FormProvider>
  );
}
