import { type ReactElement, useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { EASE_OUT } from '@/constants/motion';

/** Fades in on mounting, while rising by `distance` points. */
export function RiseIn({ distance, style, ...props }: ViewProps & { distance: number }): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, EASE_OUT)), [progress]);
  const motion = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * distance }],
  }));
  return <Animated.View {...props} style={[style, motion]} />;
}
