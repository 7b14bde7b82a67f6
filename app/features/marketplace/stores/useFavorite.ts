import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';

import { useApi } from '../../../services/api/apiClient';
import type { Schemas } from '../../../services/api/apiTypes';
import { cacheIsFavorite } from './favoriteCache';
import { useFavoriteStores } from './useFavoriteStores';

const FAVORITE_MUTATION_KEY = ['favorite'];

export type FavoriteStore = Pick<Schemas['StoreSummary'], 'id' | 'isFavorite'>;

interface Favorite {
  isFavorite: boolean;
  setIsFavorite: (isFavorite: boolean) => void;
}

/** `isFavorite` follows a change while its request is pending, and returns to the saved value if that fails. */
export function useFavorite(store: FavoriteStore): Favorite {
  const api = useApi();
  const queryClient = useQueryClient();
  const mutationKey = [...FAVORITE_MUTATION_KEY, store.id];

  async function updateQueries(isFavorite: boolean): Promise<void> {
    await cacheIsFavorite(queryClient, store.id, isFavorite);
    // After a removal the list does not refetch: an open Favourites screen keeps the row, so a second tap undoes it.
    if (isFavorite) {
      queryClient.invalidateQueries({ queryKey: ['/me/favorites'] });
    }
  }

  const { mutate } = useMutation({
    mutationKey,
    // Mutations of one scope run in order, so the last tap decides the saved value.
    scope: { id: mutationKey.join() },
    mutationFn: (isFavorite: boolean) => {
      const input = { path: { id: store.id } };
      return isFavorite ? api.put('/stores/{id}/favorite', input) : api.delete('/stores/{id}/favorite', input);
    },
    onSuccess: (_response, isFavorite) => updateQueries(isFavorite),
  });
  const pendingValues = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: mutation => mutation.state.variables === true,
  });

  return { isFavorite: pendingValues.at(-1) ?? store.isFavorite, setIsFavorite: mutate };
}

/** True if the latest change on this device added the member's only favourite. */
export function useHasAddedFirstFavorite(): boolean {
  const addedStoreId = useMutationState({
    filters: { mutationKey: FAVORITE_MUTATION_KEY },
    select: ({ state, options }) =>
      state.status === 'success' && state.variables === true ? options.mutationKey?.at(-1) : undefined,
  }).at(-1);
  const { data: stores } = useFavoriteStores();

  return stores?.length === 1 && stores[0]?.id === addedStoreId;
}
