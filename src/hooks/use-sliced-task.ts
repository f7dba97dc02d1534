import { useEffect, useEffectEvent, useState } from 'react';

import { describeError } from '@/lib/text/describe-error';
import type { SliceObserver } from '@/planner/run-in-slices';

const PROGRESS_STEP_COUNT = 25;

type TaskState<Result> =
  { status: 'running'; progress: number } | { status: 'failed'; message: string } | { status: 'done'; result: Result };

/** Progress in coarse steps, because each change renders and takes time from the work. */
export function useProgress(): [number, (progress: number) => void] {
  const [progress, setProgress] = useState(0);
  return [progress, (exact) => setProgress(Math.floor(exact * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT)];
}

/** Runs `task` once on mounting and cancels it on unmounting. Give the component a `key` to run it again. */
export function useSlicedTask<Result>(task: (observer: SliceObserver) => Promise<Result>): TaskState<Result> {
  const [outcome, setOutcome] = useState<TaskState<Result> | null>(null);
  const [progress, onProgress] = useProgress();
  const startTask = useEffectEvent((isCancelled: () => boolean) => task({ onProgress, isCancelled }));

  useEffect(() => {
    let isCancelled = false;
    startTask(() => isCancelled).then(
      (result) => setOutcome({ status: 'done', result }),
      (error: unknown) => isCancelled || setOutcome({ status: 'failed', message: describeError(error) }),
    );
    return () => {
      isCancelled = true;
    };
  }, []);

  return outcome ?? { status: 'running', progress };
}
