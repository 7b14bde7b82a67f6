// TanStack Query's onlineManager holds the one online flag. Only the server's health check sets it, so an unreachable
// server counts as offline and a single failing route does not.
import { focusManager, onlineManager } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import { useSyncExternalStore } from 'react';

const HEALTH_CHECK_TIMEOUT_MS = 5_000;

/** Resolves to whether the server answers, and sets the online flag accordingly. */
export async function checkHealth(axiosClient: AxiosInstance, timeoutMs = HEALTH_CHECK_TIMEOUT_MS): Promise<boolean> {
  const response = await axiosClient.head('/health', { timeout: timeoutMs, validateStatus: null }).catch(() => null);
  const isOnline = response !== null && response.status < 500;
  onlineManager.setOnline(isOnline);
  return isOnline;
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

/** Calls `flushQueue` now, on each reconnection and on each return to the foreground, until unsubscribed. */
export function subscribeToFlushTriggers(flushQueue: () => unknown): () => void {
  flushQueue();
  const unsubscribeFromFocus = focusManager.subscribe(isFocused => isFocused && flushQueue());
  const unsubscribeFromOnline = onlineManager.subscribe(isOnline => isOnline && flushQueue());
  return () => {
    unsubscribeFromFocus();
    unsubscribeFromOnline();
  };
}
