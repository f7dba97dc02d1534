import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MaterialForm } from '@/components/materials/material-form';
import { RecordLoader } from '@/components/nav/record-loader';
import { useMaterialDetailQuery } from '@/store/api';

export default function EditMaterialRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useMaterialDetailQuery(id);
  return (
    <RecordLoader noun="material" query={query}>
      {(detail) => <MaterialForm existing={detail} />}
    </RecordLoader>
  );
}
