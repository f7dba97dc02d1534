import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { PRESSED_SCALE } from '@/constants/motion';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Anything that can be tapped. It fades and shrinks a little while pressed. */
export function Touchable({ style, ...props }: TouchableProps): ReactElement {
  return <Pressable role="button" {...props} style={({ pressed }) => [style, pressed && styles.pressed]} />;
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65, transform: [{ scale: PRESSED_SCALE.surface }] },
});
