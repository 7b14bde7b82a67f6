import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsOnline } from '../../../services/api/connectivity';
import { usePrefetchQuery } from '../../../services/api/usePrefetchQuery';
import { syncCachedPage } from './favoriteCache';
import { useFavoriteStores } from './useFavoriteStores';

/** Caches the list of favourites and the page of each listed store. */
export function useFavoritesPrefetch(): void {
  const queryClient = useQueryClient();
  const { data: stores, dataUpdatedAt } = useFavoriteStores();
  const prefetchQuery = usePrefetchQuery();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isOnline) {
      stores?.forEach(({ id }) => prefetchQuery('/stores/{id}', { path: { id } }));
    }
  }, [isOnline, prefetchQuery, stores]);

  useEffect(() => {
    stores?.forEach(store => syncCachedPage(queryClient, store, dataUpdatedAt));
  }, [dataUpdatedAt, queryClient, stores]);
}
