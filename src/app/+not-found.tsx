import type { ReactElement } from 'react';

import { goToProjects } from '@/components/nav/go-back';
import { Screen } from '@/components/nav/screen';
import { StatusView } from '@/components/ui/status-view';

export default function NotFoundRoute(): ReactElement {
  return (
    <Screen title="Not found">
      <StatusView
        icon="compass-outline"
        title="There is no such screen"
        message="The link that you followed doesn’t lead anywhere in Sawrack."
        action={{ label: 'Go to Projects', onPress: goToProjects }}
      />
    </Screen>
  );
}
