import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RemaindersScreen } from '@/components/sessions/remainders-screen';
import { SessionLoader } from '@/components/sessions/session-loader';

export default function AbandonSessionRoute(): ReactElement {
  const { deletesProject } = useLocalSearchParams<{ deletesProject?: string }>();
  return (
    <SessionLoader>
      {(props) => <RemaindersScreen {...props} purpose={deletesProject ? 'delete' : 'abandon'} />}
    </SessionLoader>
  );
}
