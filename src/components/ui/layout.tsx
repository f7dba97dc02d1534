import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/constants/theme';

interface StackProps extends ViewProps {
  gap?: 'none' | 'xs' | 'sm' | 'md' | 'lg';
}

interface RowProps extends StackProps {
  wraps?: boolean;
  alignsTop?: boolean;
}

export function Column({ gap = 'md', style, ...props }: StackProps): ReactElement {
  return <View {...props} style={[styles[gap], style]} />;
}

export function Row({ gap = 'sm', wraps, alignsTop, style, ...props }: RowProps): ReactElement {
  return (
    <View
      {...props}
      style={[styles.row, styles[gap], wraps && styles.wrapping, alignsTop && styles.topAligned, style]}
    />
  );
}

/** Takes an equal share of a row's free width. */
export function Flexible({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.flexible}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  topAligned: { alignItems: 'flex-start' },
  flexible: { flex: 1, minWidth: 0 },
  none: {},
  xs: { gap: SPACING.xs },
  sm: { gap: SPACING.sm },
  md: { gap: SPACING.md },
  lg: { gap: SPACING.lg },
});
