import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { RADIUS, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

import { Touchable } from '../anim/touchable';
import type { Action } from './button';
import { Icon } from './icon';
import { Text } from './text';

interface ChipProps extends Action {
  /** Makes the chip a checkbox. Left out, the chip is a button. */
  isSelected?: boolean;
  isHighlighted?: boolean;
}

export function Chip({ label, icon, onPress, isSelected, isHighlighted }: ChipProps): ReactElement {
  const styles = useStyles();
  const isTinted = isHighlighted || isSelected;
  const color = isTinted ? 'brand' : 'text';
  const shownIcon = isSelected ? 'checkmark' : icon;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, isTinted && styles.tinted]}>
        {shownIcon && <Icon name={shownIcon} size={16} color={color} />}
        <Text variant="label" color={color} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Chips that wrap onto further lines. */
export function ChipGroup({ children }: PropsWithChildren): ReactElement {
  return <View style={useStyles().group}>{children}</View>;
}

/** One line of chips that scrolls sideways, out to the edges of its card or page. */
export function ChipScroller({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.line}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, maxWidth: 280, flexShrink: 1, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: 9,
    borderRadius: RADIUS.pill,
    backgroundColor: tones.neutral.tint,
  },
  tinted: { backgroundColor: tones.brand.tint },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  scroller: { marginHorizontal: -SPACING.lg, marginVertical: -SPACING.xs, flexGrow: 0 },
  line: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
}));
