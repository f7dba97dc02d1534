import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { FONTS, RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';

import { Touchable } from '../anim/touchable';
import { Icon } from './icon';
import { Column, Flexible, Row } from './layout';
import { Caption, Text } from './text';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  isLabelHidden?: boolean;
  error?: string;
  /** Marks the field where its error is shown elsewhere. */
  isInvalid?: boolean;
  hint?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function ErrorLine({ message }: { message: string }): ReactElement {
  return (
    <Row gap="xs" alignsTop role="alert">
      <Icon name="alert-circle" size={18} color="danger" />
      <Caption color="danger">{message}</Caption>
    </Row>
  );
}

export function TextField({
  label,
  isLabelHidden,
  error,
  isInvalid,
  hint,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { placeholder } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Column gap="xs">
      {!isLabelHidden && (
        <Text variant="label" color="neutral" numberOfLines={1} aria-hidden>
          {label}
        </Text>
      )}
      <View style={[styles.box, isFocused && styles.focused, (isInvalid || error !== undefined) && styles.invalid]}>
        {leading ? <View style={styles.leading}>{leading}</View> : null}
        <TextInput
          aria-label={label}
          placeholderTextColor={placeholder}
          maxFontSizeMultiplier={1.6}
          // On iOS this also gives a numeric keypad the button that closes it.
          enterKeyHint={props.multiline ? undefined : 'done'}
          {...props}
          style={[styles.input, props.multiline && styles.multiline]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing}
      </View>
      {error !== undefined ? <ErrorLine message={error} /> : hint !== undefined && <Caption>{hint}</Caption>}
    </Column>
  );
}

interface PickerFieldProps {
  label: string;
  value: string | undefined;
  placeholder: string;
  error?: string;
  onPress: () => void;
}

/** Looks like a text field and opens a list of choices. */
export function PickerField({ label, value, placeholder, error, onPress }: PickerFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="xs">
      <Text variant="label" color="neutral" aria-hidden>
        {label}
      </Text>
      <Touchable
        aria-label={`${label}: ${value ?? placeholder}`}
        onPress={onPress}
        style={[styles.box, styles.picker, error !== undefined && styles.invalid]}
      >
        <Flexible>
          <Text color={value ? 'text' : 'brand'} numberOfLines={2}>
            {value ?? placeholder}
          </Text>
        </Flexible>
        <Icon name="chevron-down" />
      </Touchable>
      {error !== undefined && <ErrorLine message={error} />}
    </Column>
  );
}

const useStyles = createThemedStyles(({ card, fieldBorder, text, tones }) => ({
  box: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: fieldBorder,
    backgroundColor: card,
  },
  focused: { borderColor: tones.brand.ink, boxShadow: `0 0 0 1px ${tones.brand.ink}` },
  invalid: { borderColor: tones.danger.ink, boxShadow: `0 0 0 1px ${tones.danger.ink}` },
  leading: { paddingLeft: SPACING.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: SPACING.md,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 112, maxHeight: 240, paddingVertical: SPACING.md, textAlignVertical: 'top' },
  picker: { paddingHorizontal: SPACING.md, gap: SPACING.sm },
}));
