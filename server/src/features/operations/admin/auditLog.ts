import { sql } from 'kysely';

import type { Database, DatabaseTransaction } from '../../../database/connection.ts';
import type { MemberContext } from '../../../http/context.ts';
import { fetchNewestFirstPage, type NewestFirstQuery, type Page } from '../../../http/pagination.ts';
import type { AdminAction } from './schemas.ts';

interface ActionRecord extends Pick<AdminAction, 'action' | 'targetType' | 'targetId'> {
  targetTitle?: string | null;
  /** An item's, by which a copy of it is recognized. */
  targetDescription?: string | null;
  /** The member who wrote `targetTitle` and `targetDescription`, with whose account they are erased. */
  authorId?: string | null;
  reason?: string | null;
  coins?: number;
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
  const reportedText = sql<string | null>`CASE
    WHEN reports.target_type IN ('rating', 'reply') THEN reports.target_text ELSE reports.target_title
  END`;
  const query = database
    .selectFrom('adminActions')
    .leftJoin('reports', 'reports.id', 'adminActions.targetId')
    .leftJoin('suggestions', 'suggestions.id', 'adminActions.targetId')
    .leftJoin('stores', join =>
      join.on(eb => eb('stores.id', '=', eb.fn.coalesce('suggestions.storeId', 'adminActions.targetId'))),
    )
    .leftJoin('ratings', join =>
      join.onRef('ratings.id', '=', 'adminActions.targetId').on('adminActions.targetType', '=', 'rating'),
    )
    .leftJoin('users', 'users.id', 'adminActions.targetId')
    .select(eb => [
      'adminActions.id',
      'adminActions.adminEmail',
      'adminActions.action',
      'adminActions.targetType',
      'adminActions.targetId',
      'adminActions.reason',
      'adminActions.coins',
      'adminActions.createdAt',
      eb.fn
        .coalesce('adminActions.targetTitle', reportedText, storeName, 'ratings.text', 'users.displayName')
        .as('targetTitle'),
    ]);
  return fetchNewestFirstPage(query, 'adminActions', pageQuery);
}
