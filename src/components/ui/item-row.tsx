import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type Tone, TOUCH_TARGET } from '@/constants/theme';

import { Touchable } from '../anim/touchable';
import { Icon, type IconName, Tile } from './icon';
import { Caption, Text } from './text';

interface ItemRowProps {
  title: string;
  /** True for a sentence, which is not set in bold. */
  isPlain?: boolean;
  caption?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  /** Controls of their own, beside the row's touch target. */
  accessory?: ReactNode;
  /** Shown under the caption. */
  children?: ReactNode;
  /** Makes the row a checkbox. */
  isChecked?: boolean;
  onPress?: () => void;
}

export function ItemRow(props: ItemRowProps): ReactElement {
  const { title, isPlain, caption, icon, tone, leading, trailing, accessory, children, isChecked, onPress } = props;
  const isCheckbox = isChecked !== undefined;
  const hasChevron = onPress && !isCheckbox && !accessory && trailing === undefined;
  const content = (
    <>
      {leading ?? (icon && <Tile icon={icon} tone={tone} />)}
      <View style={styles.text}>
        <Text variant={isPlain ? 'body' : 'strong'}>{title}</Text>
        {caption ? <Caption>{caption}</Caption> : null}
        {children}
      </View>
      {trailing}
      {isCheckbox && (
        <Icon name={isChecked ? 'checkbox' : 'square-outline'} size={26} color={isChecked ? 'brand' : 'neutral'} />
      )}
      {hasChevron && <Icon name="chevron-forward" size={18} />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          role={isCheckbox ? 'checkbox' : 'button'}
          aria-checked={isChecked}
          onPress={onPress}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1, minWidth: 0 },
  accessory: { flexDirection: 'row', marginRight: -SPACING.md },
});
