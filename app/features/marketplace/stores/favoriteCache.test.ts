import { QueryClient } from '@tanstack/react-query';

import { buildNearbyStore, buildStore } from '../../../../test/fixtures/stores';
import { createPage, createPendingReply } from '../../../../test/mockApi';
import { cacheIsFavorite, syncCachedPage } from './favoriteCache';

const STORE_KEY = ['/stores/{id}', { path: { id: 'store-1' } }];

function createCache(queryKey, data) {
  const queryClient = new QueryClient();
  queryClient.setQueryData(queryKey, data, { updatedAt: 1 });
  return queryClient;
}

describe('cacheIsFavorite', () => {
  it.each([
    ['/stores/{id}', store => store],
    ['/stores', store => createPage([store])],
    ['/home', store => ({ pages: [createPage([buildNearbyStore({ id: 'store-2' })]), createPage([store])] })],
  ])('changes only that store in %s', async (path, buildData) => {
    const queryClient = createCache([path], buildData(buildNearbyStore()));

    await cacheIsFavorite(queryClient, 'store-1', true);

    expect(queryClient.getQueryData([path])).toEqual(buildData(buildNearbyStore({ isFavorite: true })));
  });

  it('keeps the age of the cached copy', async () => {
    const queryClient = createCache(STORE_KEY, buildStore());

    await cacheIsFavorite(queryClient, 'store-1', true);

    expect(queryClient.getQueryState(STORE_KEY).dataUpdatedAt).toBe(1);
  });

  it('repeats a request that started before the change', async () => {
    const queryClient = createCache(STORE_KEY, buildStore());
    const queryFn = jest.fn(createPendingReply);
    queryClient.prefetchQuery({ queryKey: STORE_KEY, queryFn });

    await cacheIsFavorite(queryClient, 'store-1', true);

    expect(queryFn).toHaveBeenCalledTimes(2);
  });
});

describe('syncCachedPage', () => {
  it('flags a page that is older than the list', () => {
    const queryClient = createCache(STORE_KEY, buildStore({ isFavorite: false }));

    syncCachedPage(queryClient, { id: 'store-1', isFavorite: true }, 2);

    expect(queryClient.getQueryData(STORE_KEY).isFavorite).toBe(true);
  });

  it('keeps the flag of a page that is newer than the list', () => {
    const queryClient = createCache(STORE_KEY, buildStore({ isFavorite: false }));

    syncCachedPage(queryClient, { id: 'store-1', isFavorite: true }, 0);

    expect(queryClient.getQueryData(STORE_KEY).isFavorite).toBe(false);
  });
});
