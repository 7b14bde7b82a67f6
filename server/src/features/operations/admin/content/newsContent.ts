import type { Selectable } from 'kysely';

import type { NewsPosts } from '../../../../database/tables.js';
import { fetchNewestFirstPage } from '../../../../http/pagination.ts';
import { enqueueNotification } from '../../../../jobs/notificationEvents.ts';
import { toPostSummary } from '../../../content/news/newsQueries.ts';
import { resolvePhotoId } from '../../../platform/media/photoIds.ts';
import { buildWordCondition } from '../listSearch.ts';
import type { ContentType } from './contentRoutes.ts';
import {
  type AdminNewsPost,
  adminNewsPostSchema,
  type AdminNewsQuery,
  adminNewsQuerySchema,
  type NewsInput,
  newsInputSchema,
} from './schemas.ts';
import { toTargetArea, toTargetingColumns } from './targeting.ts';
import { buildVideoUrl } from './youTubeUrls.ts';

export const newsContent: ContentType<Selectable<NewsPosts>, AdminNewsQuery, NewsInput, AdminNewsPost> = {
  entityName: 'NewsPost',
  path: '/admin/api/news',
  tableName: 'newsPosts',
  targetType: 'news',
  querySchema: adminNewsQuerySchema,
  inputSchema: newsInputSchema,
  entrySchema: adminNewsPostSchema,

  listRows(database, { q, kind, ...pageQuery }) {
    let query = database.selectFrom('newsPosts').selectAll();
    if (kind) {
      query = query.where('kind', '=', kind);
    }
    if (q) {
      query = query.where(buildWordCondition('titlePrefixes', q));
    }
    return fetchNewestFirstPage(query, 'newsPosts', pageQuery);
  },

  findRow: (database, id) => database.selectFrom('newsPosts').selectAll().where('id', '=', id).executeTakeFirst(),

  async saveRow(transaction, { user, now }, input, id, currentPost) {
    const { kind, title, body, imageUrl, publishedAt } = input;
    const currentIds = currentPost ? [currentPost.imageId] : [];
    const columns = {
      ...toTargetingColumns(input),
      kind,
      title,
      body: body || null,
      videoId: kind === 'video' ? input.videoUrl.videoId : null,
      imageId: imageUrl
        ? await resolvePhotoId(transaction, 'imageUrl', imageUrl, { uploaderId: user.id, currentIds })
        : null,
      publishedAt: publishedAt ?? now,
    };

    const write = currentPost
      ? transaction.updateTable('newsPosts').set(columns).where('id', '=', currentPost.id).returningAll()
      : transaction
          .insertInto('newsPosts')
          .values({ ...columns, id, createdAt: now })
          .returningAll();
    const post = await write.executeTakeFirstOrThrow();

    const wasPublished = currentPost !== undefined && currentPost.publishedAt <= now;
    if (!wasPublished || post.publishedAt > now) {
      await enqueueNotification(transaction, { type: 'newsScheduled', postId: post.id, publishedAt: post.publishedAt });
    }
    return post;
  },

  getTitle: post => post.title,

  toEntry: ({ baseUrl, now }, post) => ({
    ...toPostSummary(baseUrl, post),
    ...toTargetArea(post),
    body: post.body,
    videoUrl: post.videoId && buildVideoUrl(post.videoId),
    status: post.publishedAt > now ? 'scheduled' : 'published',
  }),
};
