import type { RequestContext } from '../../../http/context.ts';
import { fetchNewestFirstPage, mapPage, type Page } from '../../../http/pagination.ts';
import { buildPhotoUrl } from '../../platform/media/mediaUrls.ts';
import { buildTargetAreaCondition } from '../targeting/targetArea.ts';
import type { Banner, BannerQuery } from './schemas.ts';

export async function listActiveBanners(
  { database, baseUrl, now }: RequestContext,
  { placement, lat, lng, ...pageQuery }: BannerQuery,
): Promise<Page<Banner>> {
  const query = database
    .selectFrom('banners')
    .selectAll()
    .where('placement', '=', placement)
    .where('startsAt', '<=', now)
    .where('endsAt', '>', now)
    .where(buildTargetAreaCondition('banners', { lat, lng }));

  const page = await fetchNewestFirstPage(query, 'banners', pageQuery);
  return mapPage(page, banner => ({ ...banner, imageUrl: buildPhotoUrl(baseUrl, banner.imageId) }));
}
