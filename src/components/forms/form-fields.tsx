import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { SwitchRow, type SwitchRowProps } from '../ui/switch-row';
import { TextField, type TextFieldProps } from '../ui/text-field';
import { focusField, registerInput } from './field-focus';

/** What the keyboard's return key does: focus the named field, or call a function. */
export type NextTarget = string | (() => void);

interface FormTextFieldProps extends TextFieldProps {
  name: string;
  next?: NextTarget;
  /** For a narrow field, whose error is shown under its whole row. */
  isErrorHidden?: boolean;
}

export function FormTextField({ name, next, isErrorHidden, ...props }: FormTextFieldProps): ReactElement {
  const { control } = useFormContext();
  const { field, fieldState } = useController<Record<string, string>>({ name });
  const { ref: registerWithForm, value, onChange } = field;
  return (
    <TextField
      ref={(input) => {
        registerWithForm(input);
        registerInput(control, name, input);
      }}
      value={value}
      onChangeText={onChange}
      error={isErrorHidden ? undefined : fieldState.error?.message}
      isInvalid={fieldState.invalid}
      {...(next && {
        enterKeyHint: 'next',
        submitBehavior: 'submit',
        // The older name of the option above, which is the only one that react-native-web reads.
        blurOnSubmit: false,
        onSubmitEditing: () => (typeof next === 'string' ? focusField(control, next) : next()),
      })}
      {...props}
    />
  );
}

export function FormSwitch({
  name,
  ...props
}: Omit<SwitchRowProps, 'value' | 'onChange'> & { name: string }): ReactElement {
  const { value, onChange } = useController<Record<string, boolean>>({ name }).field;
  return <SwitchRow {...props} value={value} onChange={onChange} />;
}
