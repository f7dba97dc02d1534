import type { Store } from '@reduxjs/toolkit';
import { useEffect, useState } from 'react';

import { createStore } from '@/store/create-store';
import type { WorkflowContext } from '@/workflows/context';
import { openWorkshop } from '@/workflows/open-workshop';

import { useDevice } from './use-device';

type StartupState =
  | { status: 'opening' }
  | { status: 'failed'; error: unknown }
  | { status: 'open'; context: WorkflowContext; store: Store };

/** Opens the database and builds the store on it. */
export function useStartup(): { state: StartupState; retryStartup: () => void } {
  const device = useDevice();
  const [state, setState] = useState<StartupState>({ status: 'opening' });
  const isOpening = state.status === 'opening';

  useEffect(() => {
    if (!isOpening) return;
    const reportFailure = (error: unknown): void => setState({ status: 'failed', error });
    openWorkshop(device, reportFailure).then(
      (context) => setState({ status: 'open', context, store: createStore(context) }),
      reportFailure,
    );
  }, [device, isOpening]);

  return { state, retryStartup: () => setState({ status: 'opening' }) };
}
