import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { EASE_OUT } from '@/constants/motion';

/** Covers one of a row's equally wide slots, and slides when `index` changes. */
export function SlidingMarker({
  index,
  slotCount,
  children,
}: PropsWithChildren<{ index: number; slotCount: number }>): ReactElement {
  const position = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming<`${number}%`>(`${100 * index}%`, EASE_OUT) }],
  }));
  return <Animated.View style={[styles.marker, { width: `${100 / slotCount}%` }, position]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', left: 0, top: 0, bottom: 0, pointerEvents: 'none' },
});
