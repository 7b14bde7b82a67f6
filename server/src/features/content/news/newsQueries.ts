import { type Selectable, sql, type SqlBool } from 'kysely';

import type { NewsPosts } from '../../../database/tables.js';
import { createNotFoundError } from '../../../http/apiError.ts';
import type { RequestContext } from '../../../http/context.ts';
import { createPage, mapPage, type Page } from '../../../http/pagination.ts';
import { buildPhotoUrl, buildThumbnailUrl } from '../../platform/media/mediaUrls.ts';
import { buildTargetAreaCondition } from '../targeting/targetArea.ts';
import type { NewsPost, NewsPostSummary, NewsQuery } from './schemas.ts';

const SUMMARY_COLUMNS = ['id', 'kind', 'title', 'advertiser', 'videoId', 'imageId', 'publishedAt'] as const;

type SummaryRow = Pick<Selectable<NewsPosts>, (typeof SUMMARY_COLUMNS)[number]>;

export function toPostSummary(baseUrl: string, { imageId, ...post }: SummaryRow): NewsPostSummary {
  return {
    ...post,
    imageUrl: imageId && buildPhotoUrl(baseUrl, imageId),
    thumbnailUrl: imageId && buildThumbnailUrl(baseUrl, imageId),
  };
}

export async function getPublishedPost({ database, baseUrl, now }: RequestContext, postId: string): Promise<NewsPost> {
  const post = await database
    .selectFrom('newsPosts')
    .select([...SUMMARY_COLUMNS, 'body'])
    .where('id', '=', postId)
    .where('publishedAt', '<=', now)
    .executeTakeFirstOrThrow(() => createNotFoundError('News post', postId));
  return { ...toPostSummary(baseUrl, post), body: post.body };
}

export async function listPublishedPosts(
  { database, baseUrl, now }: RequestContext,
  { kind, lat, lng, limit, cursor }: NewsQuery,
): Promise<Page<NewsPostSummary>> {
  let query = database
    .selectFrom('newsPosts')
    .select(SUMMARY_COLUMNS)
    .where('publishedAt', '<=', now)
    .where(buildTargetAreaCondition('newsPosts', { lat, lng }))
    .orderBy('publishedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1);
  if (kind) {
    query = query.where('kind', '=', kind);
  }
  if (cursor) {
    query = query.where(sql<SqlBool>`(published_at, id) < (${cursor.publishedAt}, ${cursor.id})`);
  }

  const page = createPage(await query.execute(), limit, ({ publishedAt, id }) => ({ publishedAt, id }));
  return mapPage(page, post => toPostSummary(baseUrl, post));
}
