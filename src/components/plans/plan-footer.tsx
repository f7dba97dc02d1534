import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useCommand } from '@/hooks/use-command';
import { DOUBLE_TAP_INTERVAL_MS, useHasElapsed } from '@/hooks/use-has-elapsed';
import type { WorkflowContext } from '@/workflows/context';
import { choosePlan } from '@/workflows/plans/choose-plan';
import type { PlanDetail } from '@/workflows/plans/load-plans';
import { startSession } from '@/workflows/sessions/run-session';

import { Button } from '../ui/button';

export function PlanFooter({ detail, onReplan }: { detail: PlanDetail; onReplan: () => void }): ReactElement {
  const { plan } = detail.records;
  const { runTask } = useCommand();
  // "Start cutting" takes the place of "Choose this plan", under the same finger.
  const isPastDoubleTap = useHasElapsed(DOUBLE_TAP_INTERVAL_MS, detail.status);

  async function startCutting(workshop: WorkflowContext): Promise<void> {
    const sessionId = await startSession(workshop, plan.projectId);
    router.dismissTo(`/projects/${plan.projectId}`);
    router.push(`/sessions/${sessionId}`);
  }

  switch (detail.status) {
    case 'stale':
      return <Button label="Generate plans again" isLarge onPress={onReplan} />;
    case 'chosen':
      return (
        <Button
          label="Start cutting"
          icon="cut-outline"
          isLarge
          isBusy={!isPastDoubleTap}
          onPress={() => runTask(startCutting)}
        />
      );
    default:
      return (
        <Button
          label="Choose this plan"
          isLarge
          isDisabled={plan.snapshot.stock.length === 0}
          onPress={() => runTask((workshop) => choosePlan(workshop, plan.id))}
        />
      );
  }
}
