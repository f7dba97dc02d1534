import Toast from 'react-native-toast-message';

import { describeError } from '@/lib/text/describe-error';

const CONFIRMATION_DURATION_MS = 2500;
const UNDO_DURATION_MS = 5000;
const ERROR_DURATION_MS = 7000;

export interface ToastProps {
  onUndo?: () => void;
}

export function showToast(message: string, props: ToastProps = {}): void {
  Toast.show({
    type: 'success',
    text1: message,
    props,
    visibilityTime: props.onUndo ? UNDO_DURATION_MS : CONFIRMATION_DURATION_MS,
  });
}

export function showErrorToast(error: unknown): void {
  Toast.show({ type: 'error', text1: describeError(error), props: {}, visibilityTime: ERROR_DURATION_MS });
}
