import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RecordLoader } from '@/components/nav/record-loader';
import { PlanDetailScreen } from '@/components/plans/plan-detail-screen';
import { useWhileFocused } from '@/hooks/use-while-focused';
import { usePlanDetailQuery } from '@/store/api';

export default function PlanRoute(): ReactElement {
  const { id, strategy } = useLocalSearchParams<{ id: string; strategy?: string }>();
  const query = usePlanDetailQuery(useWhileFocused({ planId: id, isReadOnly: false }));
  return (
    <RecordLoader noun="plan" query={query}>
      {(detail) => <PlanDetailScreen detail={detail} strategy={strategy} />}
    </RecordLoader>
  );
}
