import type { DatabaseTransaction } from '../../../../database/connection.ts';
import { createNotFoundError } from '../../../../http/apiError.ts';
import type { MemberContext, RequestContext } from '../../../../http/context.ts';
import { fetchNewestFirstPage, mapPage, type Page } from '../../../../http/pagination.ts';
import { buildThumbnailUrl } from '../../../platform/media/mediaUrls.ts';
import { recordAction } from '../auditLog.ts';
import type { AdminReport, AdminReportQuery } from './schemas.ts';

const RESOLUTIONS = { resolve: 'actioned', dismiss: 'dismissed' } as const;

export async function listReports(
  { database, baseUrl }: RequestContext,
  { status, ...pageQuery }: AdminReportQuery,
): Promise<Page<AdminReport>> {
  const query = database
    .selectFrom('reports')
    .leftJoin('users as reporters', 'reporters.id', 'reports.reporterId')
    .leftJoin('banners', 'banners.id', 'reports.bannerId')
    .leftJoin('ratings', 'ratings.id', 'reports.ratingId')
    .leftJoin('users as authors', 'authors.id', 'ratings.userId')
    .leftJoin('items', join => join.on(eb => eb('items.id', '=', eb.fn.coalesce('reports.itemId', 'ratings.itemId'))))
    .leftJoin('stores', join =>
      join.on(eb => eb('stores.id', '=', eb.fn.coalesce('reports.storeId', 'ratings.storeId', 'items.storeId'))),
    )
    .select([
      'reports.id',
      'reports.targetType',
      'reports.targetId',
      'reason',
      'note',
      'resolution',
      'reports.createdAt',
    ])
    .select(['reporters.displayName as reporterName', 'stars', 'replyText', 'banners.imageId'])
    .select(['stores.id as storeId', 'stores.name as storeName'])
    .select(['stores.status as storeStatus', 'ratings.status as ratingStatus'])
    .select(({ fn }) => [
      fn.coalesce('authors.displayName', 'items.title', 'stores.name', 'banners.title').as('title'),
      fn.coalesce('ratings.text', 'items.description', 'stores.description', 'banners.targetUrl').as('text'),
      fn.coalesce('items.photoIds', 'stores.photoIds').as('photoIds'),
    ])
    .where('reports.resolvedAt', status === 'open' ? 'is' : 'is not', null);

  return mapPage(await fetchNewestFirstPage(query, 'reports', pageQuery), row => {
    const { title, text, stars, replyText, storeId, storeName } = row;
    const imageId = row.imageId ?? row.photoIds?.[0];
    const thumbnailUrl = imageId ? buildThumbnailUrl(baseUrl, imageId) : null;
    const isHidden = (row.ratingStatus ?? row.storeStatus) === 'hidden';
    return { ...row, target: { title, text, stars, replyText, storeId, storeName, thumbnailUrl, isHidden } };
  });
}

/** A report that another administrator has already closed keeps that resolution. */
export function closeReport(context: MemberContext, reportId: string, action: 'resolve' | 'dismiss'): Promise<void> {
  return context.database.transaction().execute(async transaction => {
    const { resolvedAt } = await transaction
      .selectFrom('reports')
      .select('resolvedAt')
      .where('id', '=', reportId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => createNotFoundError('Report', reportId));
    if (resolvedAt) {
      return;
    }

    await transaction
      .updateTable('reports')
      .set({ resolution: RESOLUTIONS[action], resolvedBy: context.user.id, resolvedAt: context.now })
      .where('id', '=', reportId)
      .execute();
    await recordAction(transaction, context, { action, targetType: 'report', targetId: reportId });
  });
}

/** Resolves the open reports of `targetId` and, if it is a store, those of its items. */
export async function resolveTargetReports(
  transaction: DatabaseTransaction,
  { user, now }: MemberContext,
  targetId: string,
): Promise<void> {
  const items = await transaction.selectFrom('items').select('id').where('storeId', '=', targetId).execute();
  await transaction
    .updateTable('reports')
    .set({ resolution: 'actioned', resolvedBy: user.id, resolvedAt: now })
    .where('targetId', 'in', [targetId, ...items.map(item => item.id)])
    .where('resolvedAt', 'is', null)
    .execute();
}
