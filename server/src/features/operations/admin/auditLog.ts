import { sql } from 'kysely';

import type { Database, DatabaseTransaction } from '../../../database/connection.ts';
import type { MemberContext } from '../../../http/context.ts';
import { fetchNewestFirstPage, type NewestFirstQuery, type Page } from '../../../http/pagination.ts';
import type { AdminAction } from './schemas.ts';

interface ActionRecord extends Pick<AdminAction, 'action' | 'targetType' | 'targetId'> {
  targetTitle?: string;
  reason?: string | null;
}

export async function recordAction(
  transaction: DatabaseTransaction,
  { user, now }: MemberContext,
  record: ActionRecord,
): Promise<void> {
  await transaction
    .insertInto('adminActions')
    .values({ ...record, adminId: user.id, adminEmail: user.email, createdAt: now })
    .execute();
}

export function listActions(database: Database, pageQuery: NewestFirstQuery): Promise<Page<AdminAction>> {
  const storeName = sql<string | null>`coalesce(stores.name, suggestions.fields ->> 'name')`;
  const query = database
    .selectFrom('adminActions')
    .leftJoin('reports', 'reports.id', 'adminActions.targetId')
    .leftJoin('suggestions', 'suggestions.id', 'adminActions.targetId')
    .leftJoin('stores', join =>
      join.on(eb =>
        eb('stores.id', '=', eb.fn.coalesce('reports.storeId', 'suggestions.storeId', 'adminActions.targetId')),
      ),
    )
    .leftJoin('ratings', join =>
      join.on(eb => eb('ratings.id', '=', eb.fn.coalesce('reports.ratingId', 'adminActions.targetId'))),
    )
    .leftJoin('items', 'items.id', 'reports.itemId')
    .leftJoin('banners', 'banners.id', 'reports.bannerId')
    .select(eb => [
      'adminActions.id',
      'adminActions.adminEmail',
      'adminActions.action',
      'adminActions.targetType',
      'adminActions.targetId',
      'adminActions.reason',
      'adminActions.createdAt',
      eb.fn
        .coalesce('adminActions.targetTitle', storeName, 'ratings.text', 'items.title', 'banners.title')
        .as('targetTitle'),
    ]);
  return fetchNewestFirstPage(query, 'adminActions', pageQuery);
}
