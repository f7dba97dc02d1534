import { Fragment, type ReactElement, useState } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { formatBareLength, formatLength } from '@/lib/length/format-length';
import { type LengthPurpose, validateLength } from '@/lib/length/validate-length';
import type { Unit } from '@/model/enums';
import type { SizeSystem } from '@/model/material';

import { Chip, ChipGroup } from '../ui/chip';
import { Column, Flexible, Row } from '../ui/layout';
import { ErrorLine } from '../ui/text-field';
import { focusField } from './field-focus';
import { FormTextField, type NextTarget } from './form-fields';
import { InchKeys } from './inch-keys';

type TextValues = Record<string, string>;

interface LengthField {
  name: string;
  label: string;
  purpose: LengthPurpose;
}

interface RowOptions {
  /** Adds the form's `quantity` field to the row. */
  hasQuantity?: boolean;
  next?: NextTarget;
}

const UNIT_HINTS: Record<Unit, string> = { mm: 'mm', sixteenth_in: 'inches' };

function LengthInput({
  name,
  purpose,
  unit,
  ...props
}: LengthField & { unit: Unit; next?: NextTarget; onFocus: () => void }): ReactElement {
  const { trigger, getValues } = useFormContext<TextValues>();
  const validation = validateLength(useWatch<TextValues>({ name }), unit, purpose);
  return (
    <FormTextField
      {...props}
      name={name}
      inputMode="decimal"
      autoCorrect={false}
      isErrorHidden
      hint={validation.isValid ? `= ${formatLength(validation.value, unit)}` : UNIT_HINTS[unit]}
      onBlur={() => getValues(name) !== '' && void trigger(name)}
    />
  );
}

function FieldError({ name, label }: { name: string; label: string }): ReactElement | null {
  const message = useFormState<TextValues>({ name }).errors[name]?.message;
  return message ? <ErrorLine message={`${label}: ${message}`} /> : null;
}

/** The sizes that would settle a field's error, each a tap away. */
function LengthSuggestions({ name, purpose, unit }: LengthField & { unit: Unit }): ReactElement | null {
  const { setValue } = useFormContext<TextValues>();
  const hasError = useFormState<TextValues>({ name }).errors[name] !== undefined;
  const validation = validateLength(useWatch<TextValues>({ name }), unit, purpose);
  if (!hasError || validation.isValid || validation.suggestions.length === 0) return null;
  return (
    <ChipGroup>
      {validation.suggestions.map(({ value, isRecommended }) => (
        <Chip
          key={value}
          label={`Use ${formatLength(value, unit)}${isRecommended ? ' (safer)' : ''}`}
          isHighlighted={isRecommended}
          onPress={() => setValue(name, formatBareLength(value, unit), { shouldDirty: true, shouldValidate: true })}
        />
      ))}
    </ChipGroup>
  );
}

/** Length fields side by side. Errors and the inch keys take the full width beneath them. */
export function LengthRow({
  unit,
  fields,
  hasQuantity,
  next,
}: RowOptions & { unit: Unit; fields: LengthField[] }): ReactElement {
  const { control, getValues, setValue, clearErrors } = useFormContext<TextValues>();
  // The keys stay after a blur, so that the form does not jump under a finger.
  const [lastFocusedName, setLastFocusedName] = useState<string | null>(null);
  const afterLengths = hasQuantity ? 'quantity' : next;
  return (
    <Column gap="sm">
      <Row alignsTop>
        {fields.map((field, index) => (
          <Flexible key={field.name}>
            <LengthInput
              {...field}
              unit={unit}
              next={fields[index + 1]?.name ?? afterLengths}
              onFocus={() => setLastFocusedName(field.name)}
            />
          </Flexible>
        ))}
        {hasQuantity && (
          <View style={styles.quantity}>
            <FormTextField
              name="quantity"
              label="Quantity"
              inputMode="numeric"
              placeholder="1"
              isErrorHidden
              next={next}
            />
          </View>
        )}
      </Row>
      {unit === 'sixteenth_in' && lastFocusedName !== null && (
        <InchKeys
          onEdit={(editText) => {
            setValue(lastFocusedName, editText(getValues(lastFocusedName)), { shouldDirty: true });
            clearErrors(lastFocusedName);
            focusField(control, lastFocusedName);
          }}
        />
      )}
      {fields.map((field) => (
        <Fragment key={field.name}>
          <FieldError {...field} />
          <LengthSuggestions {...field} unit={unit} />
        </Fragment>
      ))}
      {hasQuantity && <FieldError name="quantity" label="Quantity" />}
    </Column>
  );
}

/** The form's `length` field, and its `width` field for sheets. */
export function SizeRow({
  sizeSystem,
  purpose,
  ...props
}: RowOptions & { sizeSystem: SizeSystem; purpose: LengthPurpose }): ReactElement {
  const length = { name: 'length', label: 'Length', purpose };
  const fields = sizeSystem.kind === 'sheet' ? [length, { name: 'width', label: 'Width', purpose }] : [length];
  return <LengthRow {...props} unit={sizeSystem.unit} fields={fields} />;
}

const styles = StyleSheet.create({
  quantity: { width: '24%' },
});
