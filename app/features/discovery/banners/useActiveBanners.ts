import { useState } from 'react';

import type { Schemas } from '../../../services/api/apiTypes';
import { useIsOnline } from '../../../services/api/connectivity';
import { usePagedApiQuery, MAX_PAGE_SIZE } from '../../../services/api/queries';
import { useRemainingPages } from '../../../services/api/useRemainingPages';
import { useHasElapsed } from '../../../ui/useHasElapsed';
import { useApproximateOrigin } from '../../common/location/useApproximateOrigin';

/** A cached response can outlive a banner, so its period is checked on the device too. `banners` is absent while loading. */
export function useActiveBanners(banners: Schemas['Banner'][] | undefined): Schemas['Banner'][] | undefined {
  const isOnline = useIsOnline();
  // ISO 8601 timestamps in UTC sort as text.
  const now = new Date().toISOString();
  const [nextChangeTime] = (banners ?? [])
    .flatMap(banner => [banner.startsAt, banner.endsAt])
    .filter(timestamp => timestamp > now)
    .sort();
  useHasElapsed(nextChangeTime);

  // A banner's target cannot open offline.
  if (!isOnline) {
    return [];
  }
  return banners?.filter(banner => banner.startsAt <= now && now < banner.endsAt);
}

/** For a placement that shows one banner: each mount selects one at random, so that all of them are seen. */
export function useRandomBanner(placement: Schemas['BannerPlacement']): Schemas['Banner'] | undefined {
  const origin = useApproximateOrigin();
  const bannersQuery = usePagedApiQuery(
    '/banners',
    { query: { placement, limit: MAX_PAGE_SIZE, ...origin } },
    { keepsPreviousData: true },
  );
  useRemainingPages(bannersQuery);
  const banners = useActiveBanners(bannersQuery.data) ?? [];
  const [randomFraction] = useState(Math.random);

  return banners[Math.floor(randomFraction * banners.length)];
}
