import type { QueryClient } from '@tanstack/react-query';

import type { Schemas } from '../../../services/api/apiTypes';
import { createEntityFilter } from '../../../services/api/invalidation';

/** A store, a page of stores, or the pages of a list. */
interface StoreContainer {
  id?: string;
  isFavorite?: boolean;
  data?: StoreContainer[];
  pages?: StoreContainer[];
}

/** Returns `container` itself if it does not hold the store. */
function replaceFlag(container: StoreContainer, storeId: string, isFavorite: boolean): StoreContainer {
  if (container.id === storeId) {
    return { ...container, isFavorite };
  }
  const listName = container.pages ? 'pages' : 'data';
  const entries = container[listName] ?? [];
  const newEntries = entries.map(entry => replaceFlag(entry, storeId, isFavorite));
  const hasChanged = newEntries.some((entry, index) => entry !== entries[index]);
  return hasChanged ? { ...container, [listName]: newEntries } : container;
}

/** Writes a saved change into every cached copy of the store. Their screens refetch when they next get the focus. */
export async function cacheIsFavorite(queryClient: QueryClient, storeId: string, isFavorite: boolean): Promise<void> {
  const filter = createEntityFilter('favorite');
  const queries = queryClient.getQueryCache().findAll(filter);
  // A request that started before the change, such as the first after sign-in, would overwrite it.
  const outdatedQueries = queries.filter(query => query.state.fetchStatus === 'fetching');
  await queryClient.cancelQueries(filter);

  for (const { queryKey, state } of queries) {
    const newData = state.data && replaceFlag(state.data, storeId, isFavorite);
    if (newData !== state.data) {
      queryClient.setQueryData(queryKey, newData, { updatedAt: state.dataUpdatedAt });
    }
  }
  queryClient.invalidateQueries({ ...filter, refetchType: 'none' });
  queryClient.refetchQueries({ predicate: query => outdatedQueries.includes(query) });
}

/**
 * Copies the flag of a store in the list of favourites into its page, if that was cached before `listUpdatedAt`: by a
 * visitor, or before another device added the store. While offline, nothing else corrects it.
 */
export function syncCachedPage(
  queryClient: QueryClient,
  { id, isFavorite }: Pick<Schemas['StoreSummary'], 'id' | 'isFavorite'>,
  listUpdatedAt: number,
): void {
  const queryKey = ['/stores/{id}', { path: { id } }];
  const state = queryClient.getQueryState<StoreContainer>(queryKey);
  if (state?.data && state.data.isFavorite !== isFavorite && state.dataUpdatedAt < listUpdatedAt) {
    queryClient.setQueryData(queryKey, { ...state.data, isFavorite }, { updatedAt: state.dataUpdatedAt });
    queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
  }
}
