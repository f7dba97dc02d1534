import type { SlicedTask } from './types';

const SLICE_DURATION_MS = 10;

export interface SliceObserver {
  onProgress?: (progress: number) => void;
  isCancelled?: () => boolean;
}

export class TaskCancelledError extends Error {
  constructor() {
    super('Sliced task was cancelled');
  }
}

export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Runs `task` on the JavaScript thread, releasing the thread between slices so that rendering and touches continue. */
export async function runInSlices<Result>(task: SlicedTask<Result>, observer: SliceObserver = {}): Promise<Result> {
  for (;;) {
    const sliceEnd = performance.now() + SLICE_DURATION_MS;
    let step = task.next();
    while (!step.done && performance.now() < sliceEnd) step = task.next();
    if (step.done) return step.value;

    observer.onProgress?.(step.value);
    await yieldToEventLoop();
    if (observer.isCancelled?.()) throw new TaskCancelledError();
  }
}
