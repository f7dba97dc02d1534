import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { Screen } from '../nav/screen';
import type { ScreenFrameProps } from '../nav/screen-frame';
import { StatusView } from '../ui/status-view';

type RenderErrorScreenProps = ErrorBoundaryProps & Pick<ScreenFrameProps, 'placement'>;

export function RenderErrorScreen({ retry, placement }: RenderErrorScreenProps): ReactElement {
  return (
    <Screen title="Sawrack" placement={placement}>
      <StatusView
        icon="alert-circle-outline"
        tone="danger"
        title="This screen couldn’t be shown"
        message="Everything that you saved is still on this device."
        action={{ label: 'Try again', icon: 'refresh', onPress: () => void retry() }}
      />
    </Screen>
  );
}
