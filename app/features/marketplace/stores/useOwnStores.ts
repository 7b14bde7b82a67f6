import type { UseQueryResult } from '@tanstack/react-query';

import type { ApiResult } from '../../../services/api/apiTypes';
import { useApiQuery, MAX_PAGE_SIZE } from '../../../services/api/queries';

/** The stores that the member owns or manages, newest first, as far as one page holds them. */
export function useOwnStores(): UseQueryResult<ApiResult<'get', '/me/stores'>> {
  return useApiQuery('/me/stores', { query: { limit: MAX_PAGE_SIZE, includeManaged: true } });
}
