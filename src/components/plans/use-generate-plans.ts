import { router } from 'expo-router';

import { useStoreDispatch } from '@/hooks/use-store';
import { startPlanning } from '@/store/planning-slice';
import type { GenerateRequest } from '@/workflows/plans/generate-plans';

/** Starts the planner and shows Candidates. `dismissTo` suits a screen that the new plans make obsolete. */
export function useGeneratePlans(
  navigation: 'navigate' | 'dismissTo' = 'navigate',
): (request: GenerateRequest) => void {
  const dispatch = useStoreDispatch();
  return (request) => {
    void dispatch(startPlanning(request));
    router[navigation](`/projects/${request.projectId}/candidates`);
  };
}
