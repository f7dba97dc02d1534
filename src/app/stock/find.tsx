import type { ReactElement } from 'react';

import { RecordLoader } from '@/components/nav/record-loader';
import { FindPieceScreen } from '@/components/stock/find-piece-screen';
import { useMaterialsQuery } from '@/store/api';

export default function FindPieceRoute(): ReactElement {
  const query = useMaterialsQuery();
  return (
    <RecordLoader noun="stock" query={query}>
      {(materials) => <FindPieceScreen materials={materials} />}
    </RecordLoader>
  );
}
