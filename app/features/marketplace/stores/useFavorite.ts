import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';

import { useApi } from '../../../services/api/apiClient';
import type { Schemas } from '../../../services/api/apiTypes';
import { createEntityFilter } from '../../../services/api/invalidation';
import { useApiQuery } from '../../../services/api/queries';
import { useCurrentUser } from '../../common/session/useCurrentUser';

const FAVORITE_IDS_PATH = '/me/favorite-ids';
const FAVORITE_IDS_FILTER = { queryKey: [FAVORITE_IDS_PATH] };
const FAVORITE_MUTATION_KEY = ['favorite'];

interface Favorite {
  isFavorite: boolean;
  setIsFavorite: (isFavorite: boolean) => void;
}

/** `isFavorite` follows a change while its request is pending, and returns to the saved value if that fails. */
export function useFavorite(storeId: string): Favorite {
  const api = useApi();
  const queryClient = useQueryClient();
  const user = useCurrentUser();
  const { data: savedIds } = useApiQuery(FAVORITE_IDS_PATH, user && {});
  const mutationKey = [...FAVORITE_MUTATION_KEY, storeId];

  function cacheSavedValue(isFavorite: boolean): void {
    queryClient.setQueriesData<Schemas['FavoriteIds']>(FAVORITE_IDS_FILTER, cachedIds => {
      const otherIds = cachedIds?.storeIds.filter(id => id !== storeId);
      return otherIds && { storeIds: isFavorite ? [...otherIds, storeId] : otherIds };
    });
  }

  async function updateQueries(isFavorite: boolean): Promise<void> {
    // A request that started before the change, such as the first after sign-in, would overwrite it.
    await queryClient.cancelQueries(FAVORITE_IDS_FILTER);
    cacheSavedValue(isFavorite);
    queryClient.invalidateQueries({ ...createEntityFilter('favorite'), refetchType: 'none' });
    queryClient.invalidateQueries(FAVORITE_IDS_FILTER);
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
      const input = { path: { id: storeId } };
      return isFavorite ? api.put('/stores/{id}/favorite', input) : api.delete('/stores/{id}/favorite', input);
    },
    onSuccess: (_response, isFavorite) => updateQueries(isFavorite),
  });
  const pendingValues = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: mutation => mutation.state.variables === true,
  });

  return {
    isFavorite: pendingValues.at(-1) ?? savedIds?.storeIds.includes(storeId) ?? false,
    setIsFavorite: mutate,
  };
}

/** True if the latest change on this device added the member's only favourite. */
export function useHasAddedFirstFavorite(): boolean {
  const isAddition = useMutationState({
    filters: { mutationKey: FAVORITE_MUTATION_KEY },
    select: ({ state }) => state.status === 'success' && state.variables === true,
  }).at(-1);
  const { data: savedIds } = useApiQuery(FAVORITE_IDS_PATH, isAddition ? {} : null);

  return savedIds?.storeIds.length === 1;
}
