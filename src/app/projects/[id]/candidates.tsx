import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RecordLoader } from '@/components/nav/record-loader';
import { CandidatesScreen } from '@/components/plans/candidates-screen';
import { useWhileFocused } from '@/hooks/use-while-focused';
import { useCandidatesQuery } from '@/store/api';

export default function CandidatesRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCandidatesQuery(useWhileFocused(id));
  return (
    <RecordLoader noun="project" query={query}>
      {(candidates) => <CandidatesScreen candidates={candidates} isRefreshing={query.isFetching} />}
    </RecordLoader>
  );
}
