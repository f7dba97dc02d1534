import type { ReactElement } from 'react';
import { type FieldValues, FormProvider, type UseFormReturn, useFormState } from 'react-hook-form';

import { useCommand } from '@/hooks/use-command';
import { useUnsavedGuard } from '@/hooks/use-unsaved-guard';
import type { WorkflowContext } from '@/workflows/context';

import { goBack } from '../nav/go-back';
import { Screen } from '../nav/screen';
import type { ScreenFrameProps } from '../nav/screen-frame';
import { Button } from '../ui/button';

/** Guards a form against closing with unsaved changes. The returned function closes it without asking. */
export function useFormClose<Values extends FieldValues, Input>(
  form: UseFormReturn<Values, unknown, Input>,
): (navigate?: () => void) => void {
  const markSaved = useUnsavedGuard(useFormState({ control: form.control }).isDirty);
  return (navigate) => {
    markSaved();
    (navigate ?? goBack)();
  };
}

interface FormScreenProps<Values extends FieldValues, Input> extends ScreenFrameProps {
  form: UseFormReturn<Values, unknown, Input>;
  saveLabel: string;
  /** A rejection is shown, and the form stays as it was typed. */
  onSave: (workshop: WorkflowContext, input: Input) => Promise<void>;
}

export function FormScreen<Values extends FieldValues, Input>({
  form,
  saveLabel,
  onSave,
  ...frame
}: FormScreenProps<Values, Input>): ReactElement {
  const { runTask } = useCommand();
  const submitForm = form.handleSubmit((input) => runTask((workshop) => onSave(workshop, input)));
  return (
    <FormProvider {...form}>
      <Screen {...frame} hasFields footer={<Button label={saveLabel} isLarge onPress={submitForm} />} />
    </FormProvider>
  );
}
