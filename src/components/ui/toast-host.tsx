import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { COLUMN_MAX_WIDTH, OVERLAY_SHADOW, RADIUS, SPACING } from '@/constants/theme';
import type { ToastProps } from '@/hooks/toast';
import { createThemedStyles } from '@/hooks/use-theme';

import { Button } from './button';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';

/** Clears the tab bar and a pinned footer. */
const BOTTOM_OFFSET = 92;

function ToastBody({
  type,
  text1,
  props: { onUndo },
  hide,
  isVisible,
}: ToastConfigParams<ToastProps>): ReactElement | null {
  const styles = useStyles();
  // The library only moves a hidden toast off the screen, where a screen reader would still find it.
  if (!isVisible) return null;

  function undoAction(): void {
    hide();
    onUndo?.();
  }
  return (
    <Row role="alert" style={styles.toast}>
      <Icon
        name={type === 'error' ? 'alert-circle' : 'checkmark-circle'}
        color={type === 'error' ? 'danger' : 'success'}
      />
      <Text style={styles.message}>{text1}</Text>
      {onUndo && <Button label="Undo" variant="link" onPress={undoAction} />}
    </Row>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: (params) => <ToastBody {...params} />,
  error: (params) => <ToastBody {...params} />,
};

export function ToastHost(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} position="bottom" bottomOffset={bottom + BOTTOM_OFFSET} />;
}

const useStyles = createThemedStyles(({ isDark, card, inset, border }) => ({
  toast: {
    width: '92%',
    maxWidth: COLUMN_MAX_WIDTH - 2 * SPACING.lg,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: border,
    backgroundColor: isDark ? inset : card,
    boxShadow: OVERLAY_SHADOW,
  },
  message: { flex: 1, paddingVertical: SPACING.md },
}));
