import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData, Query, QueryClient } from '@tanstack/react-query';
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { millisecondsInDay } from 'date-fns/constants';

import type { ApiPath, Schemas } from './apiTypes';
import { schemaHashes } from './responseContracts.json';
import { getVisibleData } from './visibleData';

export const CACHE_STORAGE_KEY = 'cache.queries';

/** Android cannot read an entry over 2 MB, and UTF-8 takes at most 3 bytes for each UTF-16 code unit. */
const MAX_CACHE_LENGTH = 600_000;
const MAX_PAGE_COUNT = 3;
const MAX_AGE_MS = 21 * millisecondsInDay;

/** Stored before anything else, however long ago they were loaded. */
const ESSENTIAL_PATHS: unknown[] = [
  '/me/claims',
  '/me/claims/{id}',
  '/me/favorites',
  '/me/notifications',
  '/me/notifications/unread-count',
  '/me/notification-settings',
] satisfies ApiPath<'get'>[];

const BROWSING_PATHS: ApiPath<'get'>[] = [
  '/home',
  '/stores',
  '/stores/{id}',
  '/stores/{id}/items',
  '/stores/{id}/item-sections',
  '/stores/{id}/offers',
  '/items/{id}',
  '/promotions/items',
  '/service-area-stores',
  '/offers',
  '/offers/{id}',
  '/ratings',
  '/ratings/summary',
  '/map/markers',
  '/landmarks',
  '/landmarks/{id}',
  '/news',
  '/news/{id}',
  '/banners',
];

const PERSISTED_PATHS = [...ESSENTIAL_PATHS, ...BROWSING_PATHS];

/** Changes with the schema of any stored response. The library discards a cache that has another version. */
const CACHE_VERSION = Object.entries(schemaHashes)
  .filter(([path]) => PERSISTED_PATHS.includes(path))
  .sort()
  .join();

type StoredQuery = PersistedClient['clientState']['queries'][number];

/** A query whose refetch failed still has its data, which is what the next offline launch needs. */
function shouldPersistQuery({ queryKey, state }: Query): boolean {
  return PERSISTED_PATHS.includes(queryKey[0]) && getVisibleData(state) !== undefined;
}

function limitPages({ pages, pageParams }: InfiniteData<unknown>): InfiniteData<unknown> {
  return { pages: pages.slice(0, MAX_PAGE_COUNT), pageParams: pageParams.slice(0, MAX_PAGE_COUNT) };
}

/** A restored query is successful and stale, so its screen draws it at once and refetches it. */
function toRestorableQuery(query: StoredQuery): StoredQuery {
  const data =
    query.queryType === 'infinite' ? limitPages(query.state.data as InfiniteData<unknown>) : query.state.data;
  return {
    ...query,
    state: { ...query.state, data, status: 'success', error: null, fetchFailureReason: null, isInvalidated: true },
  };
}

/** Essential queries come first, then the pages of favourite stores, then the rest. */
function getRank({ queryKey, state }: StoredQuery): number {
  if (ESSENTIAL_PATHS.includes(queryKey[0])) {
    return 0;
  }
  return queryKey[0] === '/stores/{id}' && (state.data as Schemas['StoreDetail']).isFavorite ? 1 : 2;
}

/** Queries of one rank are newest first. */
function sortByPriority(queries: StoredQuery[]): StoredQuery[] {
  return [...queries].sort(
    (first, second) => getRank(first) - getRank(second) || second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
}

function serializeWithinLimit(client: PersistedClient): string {
  const queries: StoredQuery[] = [];
  let remainingLength = MAX_CACHE_LENGTH;

  for (const query of sortByPriority(client.clientState.queries).map(toRestorableQuery)) {
    remainingLength -= JSON.stringify(query).length;
    if (remainingLength < 0) {
      break;
    }
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

/** Restores the stored queries and stores them from then on. Resolves to the function that deletes the stored copy. */
export async function persistQueries(queryClient: QueryClient): Promise<() => void> {
  for (const pathTemplate of PERSISTED_PATHS) {
    queryClient.setQueryDefaults([pathTemplate], { gcTime: MAX_AGE_MS });
  }

  const persister = createAsyncStoragePersister({
    storage: AsyncStorage,
    key: CACHE_STORAGE_KEY,
    serialize: serializeWithinLimit,
  });
  const options = { queryClient, persister, buster: CACHE_VERSION };
  // The library deletes an unreadable cache before it rejects, and the app then starts with an empty one.
  await persistQueryClientRestore({ ...options, maxAge: MAX_AGE_MS }).catch(() => queryClient.clear());
  persistQueryClientSubscribe({ ...options, dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery } });

  return persister.removeClient;
}
