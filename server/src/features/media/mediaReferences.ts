import { type Expression, type ExpressionBuilder, sql, type SqlBool } from 'kysely';

import type { DB } from '../../database/tables.js';

/** Each column that holds media ids needs a line here and a trigger like those in 060_maintenance.sql. */
export function buildReferencedCondition(eb: ExpressionBuilder<DB, 'media'>): Expression<SqlBool> {
  // A listing holds only its owner's uploads (see resolvePhotoIds), so the other owners' stores are not searched.
  const uploaderStores = eb.selectFrom('stores').whereRef('stores.ownerId', '=', 'media.uploaderId');
  const uploaderItems = uploaderStores.innerJoin('items', 'items.storeId', 'stores.id');
  const mediaIds = sql<string[]>`ARRAY[media.id]`;

  return eb.or([
    eb.exists(uploaderStores.where('stores.photoIds', '@>', mediaIds)),
    eb.exists(uploaderItems.where('items.photoIds', '@>', mediaIds)),
    eb.exists(eb.selectFrom('landmarks').where('landmarks.photoIds', '@>', mediaIds)),
    eb.exists(eb.selectFrom('newsPosts').whereRef('newsPosts.imageId', '=', 'media.id')),
    eb.exists(eb.selectFrom('banners').whereRef('banners.imageId', '=', 'media.id')),
  ]);
}
