import { useQueryClient } from '@tanstack/react-query';

import type { ApiResult, Schemas } from '../../../services/api/apiTypes';
import { type PagedQuery, useApiQuery, useFirstApiPage, usePagedApiQuery } from '../../../services/api/queries';
import { useAppSelector } from '../../../state/hooks';
import { useSearchArea } from '../../common/filters/useSearchArea';
import { cacheUnreadCount } from '../../common/notifications/unreadCount';

const NEWS_POST_COUNT = 2;

interface HomeFeed {
  storesQuery: PagedQuery<Schemas['NearbyStore']>;
  sections: Schemas['HomeSections'] | undefined;
  posts: Schemas['NewsPostSummary'][];
  /** True while `sections` load, or wait for the device's first position. */
  isLoadingSections: boolean;
}

/** All of Home, from one request. Without an origin it has only news. It keeps its content while a new area loads. */
export function useHomeFeed(): HomeFeed {
  const queryClient = useQueryClient();
  const area = useSearchArea();
  const isLocating = useAppSelector(state => state.location.device.status === 'locating');
  const input = area && { query: area };
  const options = {
    keepsPreviousData: true,
    onPageLoad: ({ sections }: ApiResult<'get', '/home'>) =>
      sections && cacheUnreadCount(queryClient, sections.unreadCount),
  };
  const storesQuery = usePagedApiQuery('/home', input, options);
  const sections = useFirstApiPage('/home', input, options)?.sections;
  const newsQuery = useApiQuery('/news', area || isLocating ? null : { query: { limit: NEWS_POST_COUNT } });

  return {
    storesQuery,
    sections,
    posts: sections?.news ?? newsQuery.data?.data ?? [],
    isLoadingSections: area ? storesQuery.isFetching && !storesQuery.isFetchingNextPage : isLocating,
  };
}
