import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RecordLoader } from '@/components/nav/record-loader';
import { EditStockScreen } from '@/components/stock/edit-stock-screen';
import { useStockDetailQuery } from '@/store/api';

export default function EditStockRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useStockDetailQuery(id);
  return (
    <RecordLoader noun="piece" query={query}>
      {(detail) => <EditStockScreen detail={detail} />}
    </RecordLoader>
  );
}
