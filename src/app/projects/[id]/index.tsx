import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RecordLoader } from '@/components/nav/record-loader';
import { ProjectEditor } from '@/components/projects/project-editor';
import { useWhileFocused } from '@/hooks/use-while-focused';
import { useProjectDetailQuery } from '@/store/api';

export default function ProjectRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useProjectDetailQuery(useWhileFocused(id));
  return (
    <RecordLoader noun="project" query={query}>
      {(detail) => <ProjectEditor detail={detail} />}
    </RecordLoader>
  );
}
