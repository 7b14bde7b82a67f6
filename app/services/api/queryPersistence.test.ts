import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';

import { ApiError } from './apiError';
import { CACHE_STORAGE_KEY, persistQueries } from './queryPersistence';

const STORE_KEY = ['/stores/{id}', { path: { id: 'store-1' } }];

async function launchQueryClient() {
  // Lets the previous client's throttled write finish.
  await jest.advanceTimersByTimeAsync(2_000);
  const queryClient = new QueryClient();
  await persistQueries(queryClient);
  return queryClient;
}

function fillWithLargeStores(queryClient) {
  for (let index = 0; index < 100; index++) {
    const store = { description: '€'.repeat(20_000) };
    queryClient.setQueryData(['/stores/{id}', index], store, { updatedAt: Date.now() + index + 1 });
  }
}

async function failRefetch(queryClient, errorCode) {
  await queryClient.prefetchQuery({ queryKey: STORE_KEY, queryFn: () => Promise.reject(new ApiError(errorCode, '')) });
}

describe('query persistence', () => {
  it('stores less than 2 MB', async () => {
    fillWithLargeStores(await launchQueryClient());

    await launchQueryClient();

    const storedBytes = new TextEncoder().encode(await AsyncStorage.getItem(CACHE_STORAGE_KEY));
    expect(storedBytes.length).toBeLessThan(2_000_000);
  });

  it('evicts the least recently loaded queries first', async () => {
    fillWithLargeStores(await launchQueryClient());

    const restoredClient = await launchQueryClient();

    expect(restoredClient.getQueryData(['/stores/{id}', 0])).toBeUndefined();
    expect(restoredClient.getQueryData(['/stores/{id}', 99])).toBeDefined();
  });

  it('retains claims that are older than the evicted queries', async () => {
    const queryClient = await launchQueryClient();
    queryClient.setQueryData(['/me/claims/{id}', 1], { code: '482913' });
    fillWithLargeStores(queryClient);

    const restoredClient = await launchQueryClient();

    expect(restoredClient.getQueryData(['/me/claims/{id}', 1])).toEqual({ code: '482913' });
  });

  it.each([
    ['network_failure', { name: 'Jasmine House' }],
    ['not_found', undefined],
  ])('after a refetch that fails with %s, restores %j', async (errorCode, expectedData) => {
    const queryClient = await launchQueryClient();
    queryClient.setQueryData(STORE_KEY, { name: 'Jasmine House' });
    await failRefetch(queryClient, errorCode);

    const restoredClient = await launchQueryClient();

    expect(restoredClient.getQueryData(STORE_KEY)).toEqual(expectedData);
  });

  it('discards a corrupt cache', async () => {
    await AsyncStorage.setItem(CACHE_STORAGE_KEY, '{"clientState":');
    // Outside release builds, the library logs the failure.
    [console.error, console.warn].forEach(spy => spy.mockImplementationOnce(() => spy.mockClear()));

    await launchQueryClient();

    expect(await AsyncStorage.getItem(CACHE_STORAGE_KEY)).toBeNull();
  });
});
