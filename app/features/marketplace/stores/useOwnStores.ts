import type { UseQueryResult } from '@tanstack/react-query';

import type { ApiResult } from '../../../services/api/apiTypes';
import { useApiQuery } from '../../../services/api/queries';

const MAX_STORES_PER_OWNER = 50;

/** All of the signed-in owner's stores, in one page. */
export function useOwnStores(): UseQueryResult<ApiResult<'get', '/me/stores'>> {
  return useApiQuery('/me/stores', { query: { limit: MAX_STORES_PER_OWNER } });
}
