import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RecordLoader } from '@/components/nav/record-loader';
import { WhatToBuyScreen } from '@/components/plans/what-to-buy-screen';
import { useProjectDetailQuery } from '@/store/api';

export default function WhatToBuyRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useProjectDetailQuery(id);
  return (
    <RecordLoader noun="project" query={query}>
      {(detail) => <WhatToBuyScreen detail={detail} />}
    </RecordLoader>
  );
}
