import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RecordLoader } from '@/components/nav/record-loader';
import { MeasurePieceScreen } from '@/components/stock/measure-piece-screen';
import { useStockDetailQuery } from '@/store/api';

export default function MeasurePieceRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useStockDetailQuery(id);
  return (
    <RecordLoader noun="piece" query={query}>
      {(detail) => <MeasurePieceScreen detail={detail} />}
    </RecordLoader>
  );
}
