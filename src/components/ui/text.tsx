import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { TEXT_STYLES, type Tone } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

export type TextColor = Tone | 'text' | 'onFill';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: TextColor;
  isCentered?: boolean;
}

/** The system's text size enlarges each variant until it reaches this size; headings are large already. */
const MAX_SCALED_FONT_SIZE = 36;
const MAX_FONT_SCALE = 2;
/** A line must not break here: 34 1/2″ would read as 34. */
const SPACE_IN_LENGTH = /(\d) (?=\d+\/\d|mm\b)/g;

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  children,
  ...props
}: TextProps): ReactElement {
  const colorStyles = useColorStyles();
  const maxScale = Math.max(1, Math.min(MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE / TEXT_STYLES[variant].fontSize));
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      {...props}
      style={[styles.base, styles[variant], colorStyles[color], isCentered && styles.centered, style]}
    >
      {typeof children === 'string' ? children.replace(SPACE_IN_LENGTH, '$1\u00a0') : children}
    </NativeText>
  );
}

/** Small secondary text. */
export function Caption(props: TextProps): ReactElement {
  return <Text variant="caption" color="neutral" {...props} />;
}

/** A heading below the screen's title. */
export function Heading(props: TextProps): ReactElement {
  return <Text variant="heading" role="heading" aria-level={2} {...props} />;
}

const styles = StyleSheet.create({ ...TEXT_STYLES, base: { flexShrink: 1 }, centered: { textAlign: 'center' } });

export const useColorStyles = createThemedStyles(({ text, onFill, tones }) => ({
  text: { color: text },
  onFill: { color: onFill },
  neutral: { color: tones.neutral.ink },
  brand: { color: tones.brand.ink },
  success: { color: tones.success.ink },
  warning: { color: tones.warning.ink },
  danger: { color: tones.danger.ink },
}));
