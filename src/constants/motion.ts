import { Easing } from 'react-native-reanimated';

// Reanimated skips these animations when the system asks for reduced motion.
export const EASE_OUT = { duration: 220, easing: Easing.out(Easing.cubic) };
export const PRESS_SPRING = { damping: 20, stiffness: 340, mass: 0.7 };
export const PRESSED_SCALE = { button: 0.96, surface: 0.985 } as const;
