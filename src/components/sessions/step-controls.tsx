import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useCommand } from '@/hooks/use-command';
import { DOUBLE_TAP_INTERVAL_MS, useHasElapsed } from '@/hooks/use-has-elapsed';
import type { Session } from '@/model/session';
import { completeStep, setSessionPaused, undoStep } from '@/workflows/sessions/run-session';

import { Button, ButtonRow } from '../ui/button';

interface StepCommands {
  /** True just after a step appears, so that a double tap cannot skip a cut. */
  isBusy: boolean;
  markDone: () => void;
  undoLastStep: () => void;
}

export function useStepCommands({ id, currentStep, status }: Session): StepCommands {
  const { runTask } = useCommand();
  const isPastDoubleTap = useHasElapsed(DOUBLE_TAP_INTERVAL_MS, `${currentStep}:${status}`);

  function moveStep(command: typeof completeStep, haptic: ImpactFeedbackStyle): void {
    runTask(async (workshop) => {
      await command(workshop, { sessionId: id, expectedStep: currentStep });
      // The step is saved whether or not the device can vibrate.
      impactAsync(haptic).catch(() => undefined);
    });
  }
  return {
    isBusy: !isPastDoubleTap,
    markDone: () => moveStep(completeStep, ImpactFeedbackStyle.Heavy),
    undoLastStep: () => moveStep(undoStep, ImpactFeedbackStyle.Light),
  };
}

function ScreenKeptAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

export function StepControls({ session }: { session: Session }): ReactElement {
  const { runTask } = useCommand();
  const { isBusy, markDone, undoLastStep } = useStepCommands(session);
  const isPaused = session.status === 'paused';
  const togglePause = (): void =>
    runTask((workshop) => setSessionPaused(workshop, { sessionId: session.id, isPaused: !isPaused }));
  return (
    <>
      {!isPaused && <ScreenKeptAwake />}
      <ButtonRow>
        <Button
          label="Undo"
          variant="secondary"
          isDisabled={isPaused || session.currentStep === 1}
          isBusy={isBusy}
          onPress={undoLastStep}
        />
        <Button label="Pause" variant="secondary" isDisabled={isPaused} onPress={togglePause} />
        <Button
          label="Review plan"
          variant="secondary"
          onPress={() => router.navigate(`/plans/${session.planId}/review`)}
        />
      </ButtonRow>
      {isPaused ? (
        <Button label="Resume" icon="play" isLarge onPress={togglePause} />
      ) : (
        <Button label="Done" icon="checkmark" isLarge isBusy={isBusy} onPress={markDone} />
      )}
    </>
  );
}
