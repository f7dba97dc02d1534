import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { describeError } from '@/lib/text/describe-error';

const CONFIRMATION_DURATION_MS = 2500;
const UNDO_DURATION_MS = 5000;
const ERROR_DURATION_MS = 7000;

export interface ToastProps {
  onUndo?: () => void;
}

function presentToast(
  type: 'success' | 'error',
  message: string,
  visibilityTime: number,
  props: ToastProps = {},
): void {
  Toast.show({ type, text1: message, props, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showToast(message: string, props: ToastProps = {}): void {
  presentToast('success', message, props.onUndo ? UNDO_DURATION_MS : CONFIRMATION_DURATION_MS, props);
}

export function showErrorToast(error: unknown): void {
  presentToast('error', describeError(error), ERROR_DURATION_MS);
}
