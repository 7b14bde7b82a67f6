import { type QueryClient, type QueryFilters, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { ApiPath } from './apiTypes';

/** What a write or a notification changes on the server. */
export type Entity =
  | 'appeal'
  | 'block'
  | 'claim'
  | 'favorite'
  | 'item'
  | 'itemImport'
  | 'news'
  | 'notification'
  | 'offer'
  | 'profile'
  | 'promotion'
  | 'rating'
  | 'staff'
  | 'store'
  | 'suspension'
  | 'wallet';

type AppQueryPath = Exclude<ApiPath<'get'>, `/admin/${string}`>;

/** The entities that each response depends on. The compiler requires an entry for every GET route. */
const ENTITIES_BY_PATH: Record<AppQueryPath, Entity[]> = {
  '/auth/providers': [],
  '/banners': [],
  '/health': [],
  '/holidays': [],
  '/home': ['store', 'item', 'offer', 'claim', 'rating', 'promotion', 'block', 'favorite', 'news'],
  '/items': ['item', 'store', 'offer', 'promotion', 'block'],
  '/item-imports/{id}': ['itemImport'],
  '/item-imports/{id}/rows': ['itemImport'],
  '/related-items': ['item', 'store', 'offer', 'promotion', 'block'],
  '/items/{id}': ['item', 'store', 'rating', 'promotion', 'staff'],
  '/items/{id}/same-product': ['item', 'store', 'promotion', 'block'],
  '/landmarks': [],
  '/landmarks/{id}': [],
  '/map/markers': ['store', 'item', 'offer', 'promotion', 'block'],
  '/me': ['wallet', 'promotion', 'suspension'],
  '/me/analytics/today': ['store', 'claim', 'staff'],
  '/me/appeals': ['appeal'],
  '/me/blocks': ['block'],
  '/me/claims': ['claim', 'profile'],
  '/me/claims/{id}': ['claim', 'profile'],
  '/me/counts': ['store', 'item', 'offer', 'claim', 'favorite', 'block'],
  '/me/export': [],
  '/me/favorite-ids': ['favorite', 'block'],
  '/me/favorites': ['favorite', 'store', 'offer', 'rating', 'promotion', 'block'],
  '/me/notification-settings': [],
  '/me/notifications': ['notification', 'block', 'store', 'item', 'rating', 'staff'],
  '/me/notifications/unread-count': ['notification', 'block', 'store', 'item', 'rating', 'staff'],
  '/me/staff-invitations': ['staff', 'block'],
  '/me/staff-memberships': ['staff', 'store'],
  '/me/store-requests': ['store'],
  '/me/received-suggestions': ['store', 'staff'],
  '/me/stores': ['store', 'rating', 'promotion', 'suspension', 'staff'],
  '/nearest-store': ['store', 'item', 'offer', 'block'],
  '/news': ['news'],
  '/news/{id}': ['news'],
  '/offers': ['offer', 'claim', 'store', 'item', 'block', 'staff'],
  '/offers/{id}': ['offer', 'claim', 'store', 'item', 'staff'],
  '/promotions/items': ['promotion', 'item', 'store', 'offer', 'block'],
  '/promotions/outcome': [],
  '/promotions/quote': ['promotion', 'wallet', 'store', 'item'],
  '/ratings': ['rating', 'block', 'profile', 'suspension', 'staff'],
  '/ratings/summary': ['rating', 'profile', 'suspension', 'staff'],
  '/ratings/{id}': ['rating', 'profile'],
  '/service-area-stores': ['store', 'item', 'offer', 'claim', 'rating', 'promotion', 'block', 'favorite'],
  '/staff-invitations/{id}': ['staff', 'block', 'rating'],
  '/stores': ['store', 'item', 'offer', 'claim', 'rating', 'promotion', 'block', 'favorite'],
  '/stores/{id}': ['store', 'rating', 'promotion', 'suspension', 'staff', 'block', 'favorite'],
  '/stores/{id}/analytics': ['store', 'claim', 'rating', 'promotion'],
  '/stores/{id}/claims/open-count': ['claim', 'offer', 'item'],
  '/stores/{id}/item-sections': ['item', 'store'],
  '/stores/{id}/item-export': [],
  '/stores/{id}/items': ['item', 'store', 'rating', 'promotion', 'staff'],
  '/stores/{id}/local-day': ['store'],
  '/stores/{id}/offers': ['offer', 'claim', 'store', 'item', 'staff'],
  '/stores/{id}/staff': ['staff'],
  '/wallet/packs': [],
  '/wallet/transactions': ['wallet', 'promotion'],
};

/** Matches the queries whose response depends on `entity`. */
export function createEntityFilter(entity: Entity): QueryFilters {
  const paths: unknown[] = Object.entries(ENTITIES_BY_PATH)
    .filter(([, entities]) => entities.includes(entity))
    .map(([path]) => path);
  return { predicate: ({ queryKey }) => paths.includes(queryKey[0]) };
}

export function invalidateEntity(queryClient: QueryClient, entity: Entity): Promise<void> {
  return queryClient.invalidateQueries(createEntityFilter(entity));
}

/** Returns the function to call after a write that changes `entity`. */
export function useInvalidateQueries(entity: Entity): () => Promise<void> {
  const queryClient = useQueryClient();

  return useCallback(() => invalidateEntity(queryClient, entity), [queryClient, entity]);
}

/** Returns the function that refetches the queries of the focused screen, for a pull to refresh. */
export function useRefreshScreen(): () => Promise<void> {
  const queryClient = useQueryClient();

  return () => queryClient.invalidateQueries({ type: 'active' });
}
