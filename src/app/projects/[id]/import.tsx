import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ImportScreen } from '@/components/import/import-screen';
import { RecordLoader } from '@/components/nav/record-loader';
import { useProjectDetailQuery } from '@/store/api';

export default function ImportPartsRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useProjectDetailQuery(id);
  return (
    <RecordLoader noun="project" query={query}>
      {(detail) => <ImportScreen detail={detail} />}
    </RecordLoader>
  );
}
