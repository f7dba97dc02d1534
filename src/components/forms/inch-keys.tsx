import type { ReactElement } from 'react';

import { RADIUS, TOUCH_TARGET } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

import { Touchable } from '../anim/touchable';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';

type EditText = (text: string) => string;

/** A fraction key replaces a fraction that is already there. */
function createFractionEdit(fraction: string): EditText {
  return (text) => `${text.replace(/\d+\/\d*$/, '').trimEnd()} ${fraction}`.trimStart();
}

const KEYS: { symbol: string; label: string; editText: EditText }[] = [
  { symbol: 'ft', label: 'Feet', editText: (text) => `${text.trimEnd()}' ` },
  { symbol: 'space', label: 'Space', editText: (text) => `${text} ` },
  { symbol: '/', label: 'Fraction bar', editText: (text) => `${text}/` },
  { symbol: '1/4', label: 'One quarter', editText: createFractionEdit('1/4') },
  { symbol: '1/2', label: 'One half', editText: createFractionEdit('1/2') },
  { symbol: '3/4', label: 'Three quarters', editText: createFractionEdit('3/4') },
];

/** The characters that inches need and that a numeric keypad lacks. */
export function InchKeys({ onEdit }: { onEdit: (editText: EditText) => void }): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="xs">
      {KEYS.map(({ symbol, label, editText }) => (
        <Touchable key={symbol} aria-label={label} tabIndex={-1} onPress={() => onEdit(editText)} style={styles.key}>
          <Text variant="label" maxFontSizeMultiplier={1.1}>
            {symbol}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  key: {
    flex: 1,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
    backgroundColor: tones.neutral.tint,
  },
}));
