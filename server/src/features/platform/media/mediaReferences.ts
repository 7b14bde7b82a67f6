import { type Expression, type ExpressionBuilder, sql, type SqlBool } from 'kysely';

import type { DB } from '../../../database/tables.js';

/** Each column that holds media ids needs a line here, an index, and a trigger like those in 060_maintenance.sql. */
export function buildReferencedCondition(eb: ExpressionBuilder<DB, 'media'>): Expression<SqlBool> {
  const mediaIds = sql<string[]>`ARRAY[media.id]`;

  return eb.or([
    eb.exists(eb.selectFrom('stores').where('stores.photoIds', '@>', mediaIds)),
    eb.exists(eb.selectFrom('items').where('items.photoIds', '@>', mediaIds)),
    eb.exists(eb.selectFrom('storeRequests').where('storeRequests.photoIds', '@>', mediaIds)),
    eb.exists(eb.selectFrom('landmarks').where('landmarks.photoIds', '@>', mediaIds)),
    eb.exists(eb.selectFrom('offers').whereRef('offers.imageId', '=', 'media.id')),
    eb.exists(eb.selectFrom('newsPosts').whereRef('newsPosts.imageId', '=', 'media.id')),
    eb.exists(eb.selectFrom('banners').whereRef('banners.imageId', '=', 'media.id')),
  ]);
}
