import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { PRESS_SPRING, PRESSED_SCALE } from '@/constants/motion';

import type { TouchableProps } from './touchable';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** A button that shrinks on a spring. It costs more to mount than a `Touchable`, so it is kept for main actions. */
export function SpringPressable({ style, ...props }: TouchableProps): ReactElement {
  const scale = useSharedValue(1);
  const pressStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <AnimatedPressable
      role="button"
      {...props}
      style={[style, pressStyle]}
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE.button, PRESS_SPRING))}
      onPressOut={() => scale.set(withSpring(1, PRESS_SPRING))}
    />
  );
}
