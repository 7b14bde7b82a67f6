import type { Selectable } from 'kysely';

import type { Banners } from '../../../../database/tables.js';
import { createFieldError } from '../../../../http/apiError.ts';
import { fetchNewestFirstPage } from '../../../../http/pagination.ts';
import { buildPhotoUrl } from '../../../platform/media/mediaUrls.ts';
import { resolvePhotoId } from '../../../platform/media/photoIds.ts';
import type { ContentType } from './contentRoutes.ts';
import {
  type AdminBanner,
  type AdminBannerQuery,
  adminBannerQuerySchema,
  adminBannerSchema,
  type BannerInput,
  bannerInputSchema,
} from './schemas.ts';
import { toTargetArea, toTargetingColumns } from './targeting.ts';

function getBannerStatus({ startsAt, endsAt }: Selectable<Banners>, now: Date): AdminBanner['status'] {
  if (endsAt <= now) {
    return 'expired';
  }
  return startsAt > now ? 'scheduled' : 'active';
}

export const bannerContent: ContentType<Selectable<Banners>, AdminBannerQuery, BannerInput, AdminBanner> = {
  entityName: 'Banner',
  path: '/admin/api/banners',
  tableName: 'banners',
  targetType: 'banner',
  querySchema: adminBannerQuerySchema,
  inputSchema: bannerInputSchema,
  entrySchema: adminBannerSchema,

  listRows(database, { placement, ...pageQuery }) {
    const query = database.selectFrom('banners').selectAll();
    return fetchNewestFirstPage(placement ? query.where('placement', '=', placement) : query, 'banners', pageQuery);
  },

  findRow: (database, id) => database.selectFrom('banners').selectAll().where('id', '=', id).executeTakeFirst(),

  async saveRow(transaction, { user, now }, input, id, currentBanner) {
    const startsAt = input.startsAt ?? now;
    if (input.endsAt <= startsAt) {
      throw createFieldError('endsAt', 'end_before_start', 'endsAt must be after startsAt');
    }

    const currentIds = currentBanner ? [currentBanner.imageId] : [];
    const imageId = await resolvePhotoId(transaction, 'imageUrl', input.imageUrl, { uploaderId: user.id, currentIds });
    const columns = {
      ...toTargetingColumns(input),
      targetUrl: input.targetUrl,
      placement: input.placement,
      title: input.title || null,
      subtitle: input.subtitle || null,
      startsAt,
      endsAt: input.endsAt,
      imageId,
    };
    const write = currentBanner
      ? transaction.updateTable('banners').set(columns).where('id', '=', currentBanner.id).returningAll()
      : transaction
          .insertInto('banners')
          .values({ ...columns, id, createdAt: now })
          .returningAll();
    return write.executeTakeFirstOrThrow();
  },

  getTitle: banner => banner.title ?? banner.targetUrl,

  toEntry: ({ baseUrl, now }, banner) => ({
    ...banner,
    ...toTargetArea(banner),
    imageUrl: buildPhotoUrl(baseUrl, banner.imageId),
    status: getBannerStatus(banner, now),
  }),
};
