import { useQueryClient } from '@tanstack/react-query';

import type { ApiPath, ApiResult } from './apiTypes';
import { useIsOnline } from './connectivity';
import { getVisibleData } from './visibleData';

/** While offline, every viewed result of `pathTemplate`, the most recently loaded first. Empty while online. */
export function useOfflineResults<Path extends ApiPath<'get'>>(
  pathTemplate: Path,
): { result: ApiResult<'get', Path>; loadedAt: string }[] {
  const queryCache = useQueryClient().getQueryCache();
  const isOnline = useIsOnline();

  if (isOnline) {
    return [];
  }
  return queryCache
    .findAll({ queryKey: [pathTemplate] })
    .filter(query => !query.meta?.isPrefetched)
    .map(query => query.state)
    .filter(state => getVisibleData(state) !== undefined)
    .sort((first, second) => second.dataUpdatedAt - first.dataUpdatedAt)
    .map(state => ({
      result: state.data as ApiResult<'get', Path>,
      loadedAt: new Date(state.dataUpdatedAt).toISOString(),
    }));
}
