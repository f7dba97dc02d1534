import { type Confirmation, useDialogs } from '@/hooks/use-dialogs';
import type { CorrectionResult } from '@/workflows/stock/correct-piece';

import { useGeneratePlans } from '../plans/use-generate-plans';

const REPLAN_CONFIRMATION: Confirmation = {
  title: 'Plan again?',
  message: 'A project’s plan counted on this piece, so its stock was released.',
  confirmLabel: 'Plan again',
  cancelLabel: 'Later',
};

/** After a correction that cost a project its plan, offers to plan it again. */
export function useReplanOffer(): (result: CorrectionResult) => Promise<void> {
  const { requestConfirmation } = useDialogs();
  const generatePlans = useGeneratePlans();
  return async ({ releasedProjectId }) => {
    if (releasedProjectId && (await requestConfirmation(REPLAN_CONFIRMATION)))
      generatePlans({ projectId: releasedProjectId });
  };
}
