import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useDialogs } from '@/hooks/use-dialogs';
import { getLayoutTitle, type LayoutView } from '@/lib/plan/layout-view';
import { sumBy } from '@/model/collections';

import { Screen } from '../nav/screen';
import { Notice } from '../ui/notice';
import { ProgressBar } from '../ui/progress-bar';
import type { SessionProps } from './session-loader';
import { StepCard } from './step-card';
import { StepControls } from './step-controls';

export function CuttingScreen({
  session,
  views,
  currentView,
}: SessionProps & { currentView: LayoutView }): ReactElement {
  const { id, currentStep, projectName } = session;
  const { showMenu } = useDialogs();
  const stepCount = sumBy(views, (view) => view.steps.length);

  function showSessionMenu(): void {
    showMenu(projectName, [
      {
        label: 'Mark a spoiled part',
        icon: 'bandage-outline',
        onSelect: () => router.navigate(`/sessions/${id}/spoiled`),
      },
      {
        label: `Problem with ${getLayoutTitle([currentView])}`,
        caption: 'Missing, or measures differently',
        icon: 'help-outline',
        onSelect: () => router.navigate(`/stock/${currentView.stock.id}`),
      },
      {
        label: 'Abandon',
        icon: 'stop-circle-outline',
        isDestructive: true,
        onSelect: () => router.navigate(`/sessions/${id}/abandon`),
      },
    ]);
  }

  return (
    <Screen
      title={`Step ${currentStep} of ${stepCount}`}
      caption={projectName}
      headerAction={{ label: 'Session actions', icon: 'ellipsis-vertical', onPress: showSessionMenu }}
      footer={<StepControls session={session} />}
    >
      <ProgressBar label="Cutting progress" progress={(currentStep - 1) / stepCount} />
      {session.status === 'paused' && (
        <Notice
          tone="warning"
          icon="pause"
          title="Paused"
          message="Your place is saved. Resume when you are back at the saw."
        />
      )}
      <StepCard view={currentView} order={currentStep} />
    </Screen>
  );
}
