import type { ReactElement } from 'react';

import { useHasElapsed } from '@/hooks/use-has-elapsed';
import { useStoreDispatch, useStoreSelector } from '@/hooks/use-store';
import { cancelPlanning } from '@/store/planning-slice';

import { Button } from '../ui/button';
import { ProgressBar } from '../ui/progress-bar';
import { Skeleton } from '../ui/query-fallback';
import { StatusView } from '../ui/status-view';

const PROGRESS_DELAY_MS = 300;

export function PlanningProgress(): ReactElement {
  const dispatch = useStoreDispatch();
  const progress = useStoreSelector((state) => state.planning.progress);
  if (!useHasElapsed(PROGRESS_DELAY_MS)) return <Skeleton />;
  return (
    <StatusView icon="grid-outline" title="Planning your cuts" message="Trying layouts and checking every cut.">
      <ProgressBar label="Planning progress" progress={progress} />
      <Button label="Cancel" variant="secondary" onPress={() => dispatch(cancelPlanning())} />
    </StatusView>
  );
}
