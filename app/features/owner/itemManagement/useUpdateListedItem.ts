import { type InfiniteData, useQueryClient } from '@tanstack/react-query';

import { useApi } from '../../../services/api/apiClient';
import type { ApiResult, RequestBody } from '../../../services/api/apiTypes';
import { createEntityFilter } from '../../../services/api/invalidation';
import { createPagedQueryFilter } from '../../../services/api/queries';

type ItemPages = InfiniteData<ApiResult<'get', '/stores/{id}/items'>>;

const ITEM_LIST_FILTER = createPagedQueryFilter('/stores/{id}/items');

/** Returns the function that saves `changes` and replaces the item's row, without refetching every loaded page. */
export function useUpdateListedItem(itemId: string): (changes: RequestBody<'updateItem'>) => Promise<void> {
  const api = useApi();
  const queryClient = useQueryClient();

  return async function updateListedItem(changes) {
    const savedItem = await api.patch('/items/{id}', { path: { id: itemId }, body: changes });
    queryClient.setQueriesData<ItemPages>(
      ITEM_LIST_FILTER,
      list =>
        list && {
          ...list,
          pages: list.pages.map(page => ({
            ...page,
            data: page.data.map(item => (item.id === itemId ? savedItem : item)),
          })),
        },
    );
    // A fetch in progress would restore the previous row, so it starts again.
    const refetchType = queryClient.isFetching(ITEM_LIST_FILTER) > 0 ? 'active' : 'none';
    queryClient.invalidateQueries({ ...createEntityFilter('item'), refetchType });
  };
}
