import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CARD_SHADOW, RADIUS, TOUCH_TARGET } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

import { SlidingMarker } from '../anim/sliding-marker';
import { Touchable } from '../anim/touchable';
import { Text } from './text';

interface SegmentedControlProps<Value extends string> {
  label: string;
  /** Labels by value, in display order. */
  options: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const values = Object.keys(options) as Value[];
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      <SlidingMarker index={values.indexOf(value)} slotCount={values.length}>
        <View style={styles.thumb} />
      </SlidingMarker>
      {values.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => option !== value && onChange(option)}
          style={styles.segment}
        >
          <Text variant="label" color={option === value ? 'brand' : 'neutral'} numberOfLines={1} adjustsFontSizeToFit>
            {options[option]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ card, tones }) => ({
  track: { flexDirection: 'row', borderRadius: RADIUS.md, backgroundColor: tones.neutral.tint },
  thumb: { flex: 1, margin: 3, borderRadius: RADIUS.md - 3, backgroundColor: card, boxShadow: CARD_SHADOW },
  segment: { flex: 1, minHeight: TOUCH_TARGET, paddingHorizontal: 2, alignItems: 'center', justifyContent: 'center' },
}));
