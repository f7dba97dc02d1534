import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RecordLoader } from '@/components/nav/record-loader';
import { ProjectForm } from '@/components/projects/project-form';
import { useProjectDetailQuery } from '@/store/api';

export default function EditProjectRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useProjectDetailQuery(id);
  return (
    <RecordLoader noun="project" query={query}>
      {(detail) => <ProjectForm existing={detail} materials={[detail.material]} />}
    </RecordLoader>
  );
}
