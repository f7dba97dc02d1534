import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RecordLoader } from '@/components/nav/record-loader';
import { PartForm } from '@/components/parts/part-form';
import { usePartDetailQuery } from '@/store/api';

export default function EditPartRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePartDetailQuery(id);
  return (
    <RecordLoader noun="part" query={query}>
      {(detail) => <PartForm detail={detail} />}
    </RecordLoader>
  );
}
