import { type InfiniteData, useQueryClient } from '@tanstack/react-query';

import type { ApiResult, Schemas } from '../../../services/api/apiTypes';
import type { StoreSearchQuery } from '../../common/filters/useStoreSearchQuery';

const NO_INTERPRETATION: Schemas['SearchInterpretation'] = { filters: [], ignoredWords: [] };

/** How the server read the text of `query`. It reads the cache, so the caller must subscribe to that list of stores. */
export function useInterpretation(query: StoreSearchQuery | null): Schemas['SearchInterpretation'] {
  const result = useQueryClient().getQueryData<InfiniteData<ApiResult<'get', '/stores'>>>([
    '/stores',
    { query },
    'pages',
  ]);
  return result?.pages[0]?.interpretation ?? NO_INTERPRETATION;
}
