import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN_MAX_WIDTH, OVERLAY_SHADOW, RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

import { Touchable } from '../anim/touchable';
import { type Action, Button, IconButton } from '../ui/button';
import { Icon } from '../ui/icon';
import { Flexible } from '../ui/layout';
import { Caption, Text } from '../ui/text';
import { goBack } from './go-back';

export interface ScreenFrameProps extends PropsWithChildren {
  title: string;
  caption?: string;
  /** Only a stacked screen has a back button. Under a tab, the tab bar clears the home bar. */
  placement?: 'stacked' | 'tab' | 'alone';
  /** Shown as its icon, or as its label where it has none. */
  headerAction?: Action;
  floatingAction?: Action | false;
  /** Pinned above the home bar. */
  footer?: ReactNode;
}

export function ScreenFrame({
  title,
  caption,
  placement = 'stacked',
  headerAction,
  floatingAction,
  footer,
  children,
}: ScreenFrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = placement === 'tab' ? 0 : insets.bottom;
  return (
    <View style={[styles.page, { paddingTop: insets.top, paddingBottom: footer ? 0 : bottomInset }]}>
      <View style={[styles.column, styles.header, placement === 'stacked' && styles.headerWithBack]}>
        {placement === 'stacked' && <IconButton label="Back" icon="chevron-back" onPress={goBack} />}
        <Flexible>
          <Text variant="title" role="heading" numberOfLines={2}>
            {title}
          </Text>
          {caption ? <Caption numberOfLines={2}>{caption}</Caption> : null}
        </Flexible>
        {headerAction?.icon && <IconButton {...headerAction} icon={headerAction.icon} />}
        {headerAction && !headerAction.icon && <Button {...headerAction} variant="link" />}
      </View>
      <View style={[styles.column, styles.body]}>
        {children}
        {floatingAction && (
          <Touchable aria-label={floatingAction.label} onPress={floatingAction.onPress} style={styles.floatingButton}>
            <Icon name="add" size={30} color="onFill" />
          </Touchable>
        )}
      </View>
      {footer ? (
        <View style={[styles.footerBar, { paddingBottom: bottomInset }]}>
          <View style={[styles.column, styles.footer]}>{footer}</View>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ page, card, border, tones }) => ({
  page: { flex: 1, backgroundColor: page },
  column: { width: '100%', maxWidth: COLUMN_MAX_WIDTH, alignSelf: 'center' },
  header: { minHeight: 72, flexDirection: 'row', alignItems: 'center', padding: SPACING.sm, paddingLeft: SPACING.lg },
  headerWithBack: { paddingLeft: 0 },
  body: { flex: 1 },
  floatingButton: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    width: 58,
    height: 58,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: tones.brand.ink,
    boxShadow: OVERLAY_SHADOW,
  },
  footerBar: { backgroundColor: card, borderTopWidth: StyleSheet.hairlineWidth, borderColor: border },
  footer: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, gap: SPACING.sm },
}));
