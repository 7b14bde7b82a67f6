import { type InfiniteData, useQueryClient } from '@tanstack/react-query';

import type { ApiInput, ApiResult, Schemas } from '../../../services/api/apiTypes';
import { useFirstApiPage } from '../../../services/api/queries';
import { useStoreSearchQuery } from '../../common/filters/useStoreSearchQuery';

type SearchPath = '/stores' | '/items';

export interface Interpretation {
  filters: Schemas['TextFilter'][];
  /** Without the words of `halalFilter`, which has its own heading. */
  ignoredWords: string[];
  halalFilter: Schemas['TextFilter'] | undefined;
  cheapestFilter: Schemas['TextFilter'] | undefined;
}

/** How the server read the text of `input`. It reads the cache, so the caller must subscribe to that list. */
export function useInterpretation<Path extends SearchPath>(
  path: Path,
  input: ApiInput<'get', Path> | null,
): Interpretation {
  const result = useQueryClient().getQueryData<InfiniteData<ApiResult<'get', SearchPath>>>([path, input, 'pages']);
  const { filters = [], ignoredWords = [] } = result?.pages[0]?.interpretation ?? {};
  const halalFilter = filters.find(({ name }) => name === 'halal');

  return {
    filters,
    ignoredWords: ignoredWords.filter(word => !halalFilter?.text.split(' ').includes(word)),
    halalFilter,
    cheapestFilter: filters.find(({ name }) => name === 'cheapest'),
  };
}

/** The names of the filters that `searchText` sets. It shares the request of the store results. */
export function useTextFilterNames(searchText: string): string[] {
  const query = useStoreSearchQuery(searchText);
  const input = query?.q ? { query } : null;
  const page = useFirstApiPage('/stores', input, { keepsPreviousData: input !== null });

  return page?.interpretation?.filters.map(filter => filter.name) ?? [];
}
