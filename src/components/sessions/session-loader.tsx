import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import type { LayoutView } from '@/lib/plan/layout-view';
import type { Session } from '@/model/session';
import { useLayoutViewsQuery, useSessionQuery } from '@/store/api';

import { RecordLoader } from '../nav/record-loader';

export interface SessionProps {
  session: Session;
  views: LayoutView[];
}

type RenderSession = (props: SessionProps) => ReactElement;

function LayoutLoader({ session, children }: { session: Session; children: RenderSession }): ReactElement {
  const query = useLayoutViewsQuery(session.planId);
  return (
    <RecordLoader noun="session" query={query}>
      {(views) => children({ session, views })}
    </RecordLoader>
  );
}

/** Loads the route's session and the layouts of its plan. */
export function SessionLoader({ children }: { children: RenderSession }): ReactElement {
  const query = useSessionQuery(useLocalSearchParams<{ id: string }>().id);
  return (
    <RecordLoader noun="session" query={query}>
      {(session) => <LayoutLoader session={session}>{children}</LayoutLoader>}
    </RecordLoader>
  );
}
