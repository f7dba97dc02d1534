import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { BackHandler, Platform, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN_MAX_WIDTH, OVERLAY_SHADOW, RADIUS, SPACING } from '@/constants/theme';
import { DOUBLE_TAP_INTERVAL_MS, useHasElapsed } from '@/hooks/use-has-elapsed';
import { createThemedStyles } from '@/hooks/use-theme';

import { RiseIn } from '../anim/rise-in';

interface OverlayProps extends PropsWithChildren {
  label: string;
  position: 'center' | 'bottom';
  onDismiss: () => void;
}

/** Not a native modal: iOS drops a share sheet, a picker or a second modal that opens while one is closing. */
export function Overlay({ label, position, onDismiss, children }: OverlayProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const isPastDoubleTap = useHasElapsed(DOUBLE_TAP_INTERVAL_MS);
  const isSheet = position === 'bottom';

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [onDismiss]);

  return (
    <RiseIn
      distance={0}
      accessibilityViewIsModal
      onAccessibilityEscape={onDismiss}
      style={[styles.scrim, !isSheet && styles.centering]}
    >
      <Pressable
        role="button"
        aria-label="Dismiss"
        onPress={() => isPastDoubleTap && onDismiss()}
        style={StyleSheet.absoluteFill}
      />
      <RiseIn
        distance={isSheet ? 80 : 12}
        role="dialog"
        aria-label={label}
        style={[styles.panel, isSheet ? [styles.sheet, { paddingBottom: bottom }] : styles.dialog]}
      >
        {children}
      </RiseIn>
    </RiseIn>
  );
}

const useStyles = createThemedStyles(({ scrim, card }) => ({
  scrim: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    backgroundColor: scrim,
  },
  centering: { justifyContent: 'center', padding: SPACING.xl },
  panel: { width: '100%', maxHeight: '85%', backgroundColor: card, boxShadow: OVERLAY_SHADOW },
  sheet: { maxWidth: COLUMN_MAX_WIDTH, borderTopLeftRadius: RADIUS.xl, borderTopRightRadius: RADIUS.xl },
  dialog: { maxWidth: 380, borderRadius: RADIUS.xl },
}));
