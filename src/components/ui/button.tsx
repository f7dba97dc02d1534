import { LinearGradient } from 'expo-linear-gradient';
import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';

import { SpringPressable } from '../anim/spring-pressable';
import { Touchable } from '../anim/touchable';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text, type TextColor } from './text';

export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

type ButtonVariant = 'primary' | 'secondary' | 'link' | 'danger' | 'dangerLink';

interface ButtonProps extends Action {
  variant?: ButtonVariant;
  isLarge?: boolean;
  isDisabled?: boolean;
  /** Ignores presses without looking disabled, which would flicker during a quick save. */
  isBusy?: boolean;
}

const TEXT_COLORS: Record<ButtonVariant, TextColor> = {
  primary: 'onFill',
  secondary: 'text',
  link: 'brand',
  danger: 'onFill',
  dangerLink: 'danger',
};

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  isLarge,
  isDisabled,
  isBusy,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { gradients } = useTheme();
  const color = isDisabled ? 'neutral' : TEXT_COLORS[variant];
  const Container = isLarge ? SpringPressable : Touchable;
  return (
    <Container
      onPress={onPress}
      disabled={isDisabled || isBusy}
      style={[styles.button, styles[variant], isLarge && styles.large, isDisabled && styles.disabled]}
    >
      {color === 'onFill' && (
        <LinearGradient
          colors={variant === 'danger' ? gradients.danger : gradients.brand}
          style={StyleSheet.absoluteFill}
        />
      )}
      {icon && <Icon name={icon} color={color} />}
      <Text variant={isLarge ? 'heading' : 'strong'} color={color} isCentered>
        {label}
      </Text>
    </Container>
  );
}

export function IconButton({
  label,
  icon,
  onPress,
  isDisabled,
}: Required<Action> & { isDisabled?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} disabled={isDisabled} style={styles.iconButton}>
      <View style={isDisabled && styles.faded}>
        <Icon name={icon} size={24} />
      </View>
    </Touchable>
  );
}

/** Buttons side by side. They stack where their labels need the room. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return <Row wraps>{Children.map(children, (child) => child && <View style={styles.rowSlot}>{child}</View>)}</Row>;
}

const useStyles = createThemedStyles(({ tones, fieldBorder }) => ({
  button: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    overflow: 'hidden',
  },
  large: { minHeight: 56 },
  primary: { backgroundColor: tones.brand.ink },
  secondary: { backgroundColor: tones.neutral.tint },
  danger: { backgroundColor: tones.danger.ink },
  link: { paddingHorizontal: SPACING.sm },
  dangerLink: { paddingHorizontal: SPACING.sm },
  disabled: { backgroundColor: 'transparent', borderWidth: 1, borderStyle: 'dashed', borderColor: fieldBorder },
  iconButton: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  faded: { opacity: 0.3 },
  rowSlot: { flexGrow: 1, maxWidth: '100%' },
}));
