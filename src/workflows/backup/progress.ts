/** Receives a fraction from 0 to 1. */
export type ProgressListener = (progress: number) => void;

export const ignoreProgress: ProgressListener = () => undefined;

/** Maps one phase's own 0 to 1 onto `start` to `end` of the whole operation. */
export function scaleProgress(onProgress: ProgressListener, start: number, end: number): ProgressListener {
  return (progress) => onProgress(start + progress * (end - start));
}

export function createProgressCounter(totalCount: number, onProgress: ProgressListener): (count: number) => void {
  let finishedCount = 0;
  return (count) => {
    finishedCount += count;
    onProgress(finishedCount / totalCount);
  };
}
