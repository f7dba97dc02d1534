import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { Provider } from 'react-redux';

import { RecoveryScreen } from '@/components/data/recovery-screen';
import { Screen } from '@/components/nav/screen';
import { RootShell } from '@/components/shell/root-shell';
import { WorkshopStack } from '@/components/shell/workshop-stack';
import { StatusView } from '@/components/ui/status-view';
import { WorkshopContext } from '@/hooks/use-command';
import { useStartup } from '@/hooks/use-startup';

export const unstable_settings = { anchor: '(tabs)' };

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <RootShell>
      <Screen title="Sawrack" placement="alone">
        <StatusView
          icon="alert-circle-outline"
          tone="danger"
          title="This screen couldn’t be shown"
          message="Everything that you saved is still on this device."
          action={{ label: 'Try again', icon: 'refresh', onPress: () => void retry() }}
        />
      </Screen>
    </RootShell>
  );
}

export default function RootLayout(): ReactElement {
  const { state, retryStartup } = useStartup();
  return (
    <RootShell>
      {state.status === 'failed' && <RecoveryScreen error={state.error} onRetry={retryStartup} />}
      {state.status === 'open' && (
        <WorkshopContext value={state.context}>
          <Provider store={state.store}>
            <WorkshopStack />
          </Provider>
        </WorkshopContext>
      )}
    </RootShell>
  );
}
