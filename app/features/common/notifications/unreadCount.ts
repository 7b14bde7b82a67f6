import type { QueryClient } from '@tanstack/react-query';

import type { Schemas } from '../../../services/api/apiTypes';
import { useApiQuery } from '../../../services/api/queries';
import { useCurrentUser } from '../session/useCurrentUser';

const UNREAD_COUNT_PATH = '/me/notifications/unread-count';

/** It is 0 for a visitor. While `isPaused`, it comes from the cache alone. */
export function useUnreadCount(isPaused: boolean): number {
  const user = useCurrentUser();

  return useApiQuery(UNREAD_COUNT_PATH, user && {}, { isPaused }).data?.unreadCount ?? 0;
}

/** Stores a count that another response contained. */
export function cacheUnreadCount(queryClient: QueryClient, unreadCount: number): void {
  queryClient.setQueryData<Schemas['UnreadCount']>([UNREAD_COUNT_PATH, {}], { unreadCount });
}
