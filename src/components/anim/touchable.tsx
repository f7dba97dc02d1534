import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { PRESS_SPRING, PRESSED_SCALE } from '@/constants/motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_FADE = 0.25;

interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  size?: keyof typeof PRESSED_SCALE;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Anything that can be tapped. It shrinks and fades a little while pressed. */
export function Touchable({ size = 'control', role = 'button', style, ...props }: TouchableProps): ReactElement {
  const pressAmount = useSharedValue(0);
  const shrinkage = 1 - PRESSED_SCALE[size];
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - PRESSED_FADE * pressAmount.get(),
    transform: [{ scale: 1 - shrinkage * pressAmount.get() }],
  }));
  return (
    <AnimatedPressable
      {...props}
      role={role}
      style={[style, pressStyle]}
      onPressIn={() => pressAmount.set(withSpring(1, PRESS_SPRING))}
      onPressOut={() => pressAmount.set(withSpring(0, PRESS_SPRING))}
    />
  );
}
