import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from './layout';
import { Text } from './text';

interface FactRowProps {
  label: string;
  value: string;
  leading?: ReactNode;
  isTotal?: boolean;
}

/** A label with its value on the right. */
export function FactRow({ label, value, leading, isTotal }: FactRowProps): ReactElement {
  return (
    <Row wraps accessible style={styles.row}>
      {leading}
      <Text variant={isTotal ? 'strong' : 'body'} color={isTotal ? 'text' : 'neutral'}>
        {label}
      </Text>
      <Text variant="strong" style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10, rowGap: 0 },
  value: { flexGrow: 1, textAlign: 'right' },
});
