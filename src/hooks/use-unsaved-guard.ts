import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { type Confirmation, useDialogs } from './use-dialogs';

const DISCARD_CONFIRMATION: Confirmation = {
  title: 'Discard what you entered?',
  message: 'It hasn’t been saved yet.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/** Asks before a screen with typed work closes. Call the returned function once the work is saved, before leaving. */
export function useUnsavedGuard(hasUnsavedWork: boolean): () => void {
  const navigation = useNavigation();
  const { requestConfirmation } = useDialogs();
  const isSavedRef = useRef(false);

  usePreventRemove(hasUnsavedWork, async ({ data }) => {
    if (isSavedRef.current || (await requestConfirmation(DISCARD_CONFIRMATION))) navigation.dispatch(data.action);
  });

  return () => {
    isSavedRef.current = true;
  };
}
