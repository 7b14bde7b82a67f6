import { useEffect, useReducer } from 'react';

/** setTimeout overflows beyond 2³¹ − 1 milliseconds and would fire at once. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

/** Whether `timestamp` is in the past. The component renders again when that becomes true. */
export function useHasElapsed(timestamp: string | undefined): boolean {
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const deadlineMs = timestamp === undefined ? Infinity : Date.parse(timestamp);
  const hasElapsed = deadlineMs <= Date.now();

  useEffect(() => {
    if (hasElapsed) {
      return undefined;
    }
    const timeoutId = setTimeout(forceRender, Math.min(deadlineMs - Date.now() + 1, MAX_TIMEOUT_MS));
    return () => clearTimeout(timeoutId);
  }, [deadlineMs, hasElapsed]);

  return hasElapsed;
}
