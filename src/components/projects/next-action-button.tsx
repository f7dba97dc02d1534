import { skipToken } from '@reduxjs/toolkit/query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useCommand } from '@/hooks/use-command';
import { type Confirmation, useDialogs } from '@/hooks/use-dialogs';
import { useLayoutViewsQuery } from '@/store/api';
import type { WorkflowContext } from '@/workflows/context';
import type { NextAction } from '@/workflows/projects/load-project';
import { startSession } from '@/workflows/sessions/run-session';

import { useGeneratePlans } from '../plans/use-generate-plans';
import { Button } from '../ui/button';

const ACTION_LABELS: Record<NextAction['type'], string> = {
  add_parts: 'Add a part to generate plans',
  generate_plans: 'Generate plans',
  compare_plans: 'Compare plans',
  start_cutting: 'Start cutting',
  continue_cutting: 'Continue cutting',
  view_result: 'View the result',
};

const UNADDED_PART_CONFIRMATION: Confirmation = {
  title: 'A part isn’t added yet',
  message: 'What you typed won’t be cut until you tap “Add part”.',
  confirmLabel: 'Go on without it',
  cancelLabel: 'Keep editing',
};

interface NextActionButtonProps {
  projectId: string;
  action: NextAction;
  hasUnaddedPart: boolean;
}

export function NextActionButton({ projectId, action, hasUnaddedPart }: NextActionButtonProps): ReactElement {
  const { runTask } = useCommand();
  const { requestConfirmation } = useDialogs();
  const generatePlans = useGeneratePlans();
  // Loaded ahead, so that the first step does not wait for a large plan.
  useLayoutViewsQuery(action.type === 'start_cutting' ? action.planId : skipToken);

  async function performAction(workshop: WorkflowContext): Promise<void> {
    if (hasUnaddedPart && !(await requestConfirmation(UNADDED_PART_CONFIRMATION))) return;
    if (action.type === 'generate_plans') generatePlans({ projectId });
    if (action.type === 'compare_plans') router.navigate(`/projects/${projectId}/candidates`);
    if (action.type === 'start_cutting') router.navigate(`/sessions/${await startSession(workshop, projectId)}`);
    if ('sessionId' in action) router.navigate(`/sessions/${action.sessionId}`);
  }

  return (
    <Button
      label={ACTION_LABELS[action.type]}
      isLarge
      isDisabled={action.type === 'add_parts'}
      onPress={() => runTask(performAction)}
    />
  );
}
