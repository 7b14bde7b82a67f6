// A query's key is [pathTemplate, input]. A query subscribes only while its screen has focus, so invalidation
// refetches what is visible now and the rest when the user returns to it.
import { useIsFocused } from '@react-navigation/native';
import {
  type InfiniteData,
  keepPreviousData,
  type QueryFilters,
  skipToken,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApi } from './apiClient';
import type { ApiInput, ApiPath, ApiResult } from './apiTypes';
import { computeStatusRefetchInterval } from './openStatusExpiry';

const POLL_INTERVAL_MS = 5000;
const PAGED_KEY_SUFFIX = 'pages';

type QueryPath = ApiPath<'get'>;

interface Page<Entry> {
  data: Entry[];
  nextCursor: string | null;
}

type PageEntry<Path extends QueryPath> = ApiResult<'get', Path> extends Page<infer Entry> ? Entry : never;

/** The largest `limit` that the API accepts. */
export const MAX_PAGE_SIZE = 50;

export type PagedQuery<Entry> = UseInfiniteQueryResult<Entry[]>;

interface QueryOptions {
  /** Shows the result of the previous input until that of the new one arrives. */
  keepsPreviousData?: boolean;
  /** Shows the cached result, and sends no request. */
  isPaused?: boolean;
}

interface PagingOptions<Path extends QueryPath> extends QueryOptions {
  /** Called with each page from the server, and not with a cached one. */
  onPageLoad?: (page: ApiResult<'get', Path>) => void;
}

type PagedInput<Path extends QueryPath> = (ApiInput<'get', Path> & { query?: object }) | null;

type PageResult<Path extends QueryPath> = ApiResult<'get', Path> & Page<PageEntry<Path>>;

interface PollOptions<Path extends QueryPath> {
  shouldPoll?: (result: ApiResult<'get', Path>) => boolean;
  pollIntervalMs?: number;
}

function flattenPages<Entry>({ pages }: InfiniteData<Page<Entry>>): Entry[] {
  return pages.flatMap(page => page.data);
}

/** The query stays idle while `input` is `null`. */
export function useApiQuery<Path extends QueryPath>(
  pathTemplate: Path,
  input: ApiInput<'get', Path> | null,
  { keepsPreviousData, isPaused, shouldPoll, pollIntervalMs = POLL_INTERVAL_MS }: QueryOptions & PollOptions<Path> = {},
): UseQueryResult<ApiResult<'get', Path>> {
  const api = useApi();

  return useQuery({
    queryKey: [pathTemplate, input],
    queryFn: input ? ({ signal }) => api.get(pathTemplate, input, signal) : skipToken,
    enabled: !isPaused,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    refetchInterval: ({ state }) =>
      state.data !== undefined && shouldPoll?.(state.data)
        ? pollIntervalMs
        : computeStatusRefetchInterval(input, state),
    subscribed: useIsFocused(),
  });
}

function usePages<Path extends QueryPath, Data>(
  pathTemplate: Path,
  input: PagedInput<Path>,
  { keepsPreviousData, isPaused, onPageLoad }: PagingOptions<Path>,
  selectData: (pages: InfiniteData<PageResult<Path>>) => Data,
): UseInfiniteQueryResult<Data> {
  const api = useApi();

  return useInfiniteQuery({
    queryKey: [pathTemplate, input, PAGED_KEY_SUFFIX],
    queryFn: input
      ? async ({ pageParam: cursor, signal }) => {
          const page = await api.get(pathTemplate, { ...input, query: { ...input.query, cursor } }, signal);
          onPageLoad?.(page);
          return page as PageResult<Path>;
        }
      : skipToken,
    enabled: !isPaused,
    initialPageParam: null as string | null,
    getNextPageParam: lastPage => lastPage.nextCursor,
    select: selectData,
    refetchInterval: ({ state }) => computeStatusRefetchInterval(input, state),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    subscribed: useIsFocused(),
  });
}

/** Like useApiQuery, for a list that pages by cursor. `data` holds the entries of every loaded page. */
export function usePagedApiQuery<Path extends QueryPath>(
  pathTemplate: Path,
  input: PagedInput<Path>,
  options: PagingOptions<Path> = {},
): PagedQuery<PageEntry<Path>> {
  return usePages(pathTemplate, input, options, flattenPages<PageEntry<Path>>);
}

/** The whole first response of usePagedApiQuery with the same arguments, whose request it shares. */
export function useFirstApiPage<Path extends QueryPath>(
  pathTemplate: Path,
  input: PagedInput<Path>,
  options: PagingOptions<Path>,
): ApiResult<'get', Path> | undefined {
  return usePages(pathTemplate, input, options, ({ pages }) => pages[0]).data;
}

/** Matches the queries of usePagedApiQuery, and not those of useApiQuery for the same path, whose data has no `pages`. */
export function createPagedQueryFilter(pathTemplate: QueryPath): QueryFilters {
  return { queryKey: [pathTemplate], predicate: ({ queryKey }) => queryKey.at(-1) === PAGED_KEY_SUFFIX };
}

type PrimeQuery = <Path extends QueryPath>(
  pathTemplate: Path,
  input: ApiInput<'get', Path>,
  result: ApiResult<'get', Path>,
) => void;

/** Returns the function that caches a result which another response contained. It is stale, so its screen refetches it. */
export function usePrimeQuery(): PrimeQuery {
  const queryClient = useQueryClient();

  return (pathTemplate, input, result) => {
    queryClient.setQueryData([pathTemplate, input], result);
    queryClient.invalidateQueries({ queryKey: [pathTemplate, input] });
  };
}
