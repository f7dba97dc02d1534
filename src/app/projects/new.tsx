import type { ReactElement } from 'react';

import { RecordLoader } from '@/components/nav/record-loader';
import { ProjectForm } from '@/components/projects/project-form';
import { useMaterialsQuery } from '@/store/api';

export default function NewProjectRoute(): ReactElement {
  const query = useMaterialsQuery();
  return (
    <RecordLoader noun="project" query={query}>
      {(materials) => <ProjectForm materials={materials} />}
    </RecordLoader>
  );
}
