import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_SHADOW, RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

import { Touchable } from '../anim/touchable';

export function Card({ onPress, children }: PropsWithChildren<{ onPress?: () => void }>): ReactElement {
  const styles = useStyles();
  const style = [styles.surface, styles.padded];
  if (!onPress) return <View style={style}>{children}</View>;
  return (
    <Touchable onPress={onPress} style={style}>
      {children}
    </Touchable>
  );
}

/** A card of rows with a hairline between them. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.surface}>
      {Children.map(Children.toArray(children), (child, index) => (
        <View style={[styles.groupedRow, index > 0 && styles.divided]}>{child}</View>
      ))}
    </View>
  );
}

/** One row of a virtualised list, which together with its neighbours looks like a `RowGroup`. */
export function RowGroupCell({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<{ isFirst: boolean; isLast: boolean }>): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[styles.cell, styles.groupedRow, styles.divided, isFirst && styles.firstCell, isLast && styles.lastCell]}
    >
      {children}
    </View>
  );
}

const { hairlineWidth } = StyleSheet;

const useStyles = createThemedStyles(({ card, border }) => ({
  surface: {
    backgroundColor: card,
    borderRadius: RADIUS.lg,
    borderWidth: hairlineWidth,
    borderColor: border,
    boxShadow: CARD_SHADOW,
  },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  groupedRow: { paddingHorizontal: SPACING.lg },
  divided: { borderTopWidth: hairlineWidth, borderColor: border },
  cell: { backgroundColor: card, borderLeftWidth: hairlineWidth, borderRightWidth: hairlineWidth },
  firstCell: { borderTopLeftRadius: RADIUS.lg, borderTopRightRadius: RADIUS.lg },
  lastCell: { borderBottomLeftRadius: RADIUS.lg, borderBottomRightRadius: RADIUS.lg, borderBottomWidth: hairlineWidth },
}));
