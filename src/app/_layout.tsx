import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { Provider } from 'react-redux';

import { RecoveryScreen } from '@/components/data/recovery-screen';
import { RenderErrorScreen } from '@/components/shell/render-error-screen';
import { RootShell } from '@/components/shell/root-shell';
import { WorkshopStack } from '@/components/shell/workshop-stack';
import { WorkshopContext } from '@/hooks/use-command';
import { useStartup } from '@/hooks/use-startup';

// A boundary around each screen leaves Back and the tabs working after a render error.
export const unstable_settings = { anchor: '(tabs)', screenErrorBoundary: RenderErrorScreen };

export function ErrorBoundary(props: ErrorBoundaryProps): ReactElement {
  return (
    <RootShell>
      <RenderErrorScreen {...props} placement="alone" />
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
