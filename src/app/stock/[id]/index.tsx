import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RecordLoader } from '@/components/nav/record-loader';
import { StockDetailScreen } from '@/components/stock/stock-detail-screen';
import { useStockDetailQuery } from '@/store/api';

export default function StockRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useStockDetailQuery(id);
  return (
    <RecordLoader noun="piece" query={query}>
      {(detail) => <StockDetailScreen detail={detail} />}
    </RecordLoader>
  );
}
