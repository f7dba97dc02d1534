import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RecordLoader } from '@/components/nav/record-loader';
import { PlanDetailScreen } from '@/components/plans/plan-detail-screen';
import { usePlanDetailQuery } from '@/store/api';

export default function ReviewPlanRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePlanDetailQuery({ planId: id, isReadOnly: true });
  return (
    <RecordLoader noun="plan" query={query}>
      {(detail) => <PlanDetailScreen detail={detail} />}
    </RecordLoader>
  );
}
