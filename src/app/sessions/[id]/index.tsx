import type { ReactElement } from 'react';

import { CuttingScreen } from '@/components/sessions/cutting-screen';
import { RemaindersScreen } from '@/components/sessions/remainders-screen';
import { SessionLoader, type SessionProps } from '@/components/sessions/session-loader';
import { SessionResultScreen } from '@/components/sessions/session-result-screen';
import { isSessionOpen } from '@/model/session';

function renderSessionStage(props: SessionProps): ReactElement {
  const { session, views } = props;
  if (!isSessionOpen(session)) return <SessionResultScreen {...props} />;
  const currentView = views.find(({ steps }) => steps.some(({ order }) => order === session.currentStep));
  return currentView ? (
    <CuttingScreen {...props} currentView={currentView} />
  ) : (
    <RemaindersScreen {...props} purpose="complete" />
  );
}

export default function SessionRoute(): ReactElement {
  return <SessionLoader>{renderSessionStage}</SessionLoader>;
}
