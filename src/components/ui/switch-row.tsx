import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { CARD_SHADOW, RADIUS, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

import { SlidingMarker } from '../anim/sliding-marker';
import { Touchable } from '../anim/touchable';
import { Flexible } from './layout';
import { Caption, Text } from './text';

export interface SwitchRowProps {
  label: string;
  caption?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch. */
export function SwitchRow({ label, caption, leading, value, onChange }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={caption}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      {leading}
      <Flexible>
        <Text variant="strong">{label}</Text>
        {caption ? <Caption>{caption}</Caption> : null}
      </Flexible>
      <View style={[styles.track, value && styles.trackOn]}>
        <SlidingMarker index={value ? 1 : 0} slotCount={2}>
          <View style={styles.thumb} />
        </SlidingMarker>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ card, fieldBorder, tones }) => ({
  row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  track: { width: 52, height: 26, borderRadius: RADIUS.pill, backgroundColor: fieldBorder },
  trackOn: { backgroundColor: tones.brand.ink },
  thumb: { flex: 1, margin: 3, borderRadius: RADIUS.pill, backgroundColor: card, boxShadow: CARD_SHADOW },
}));
