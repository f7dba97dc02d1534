import { useEffect, useState } from 'react';

export const DOUBLE_TAP_INTERVAL_MS = 300;

/** True once `delayMs` has passed since mounting, or since `key` last changed. */
export function useHasElapsed(delayMs: number, key: string | number = 0): boolean {
  const [elapsedKey, setElapsedKey] = useState<string | number | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setElapsedKey(key), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs, key]);
  return elapsedKey === key;
}
