import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RecordLoader } from '@/components/nav/record-loader';
import { AddStockScreen } from '@/components/stock/add-stock-screen';
import { useMaterialsQuery } from '@/store/api';

export default function AddStockRoute(): ReactElement {
  const { origin } = useLocalSearchParams<{ origin?: string }>();
  const query = useMaterialsQuery();
  return (
    <RecordLoader noun="stock" query={query}>
      {(materials) => <AddStockScreen materials={materials} initialOrigin={origin === 'offcut' ? 'offcut' : 'new'} />}
    </RecordLoader>
  );
}
