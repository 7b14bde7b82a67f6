import type { Selectable } from 'kysely';

import type { Database, DatabaseTransaction } from '../../../database/connection.ts';
import type { Ratings } from '../../../database/tables.js';
import { changeRatings, toRatingTarget } from './ratingTotals.ts';

/** The member's ratings of a store and of its items. */
export function listRatingsAtStore(
  database: Database,
  storeId: string,
  userId: string,
): Promise<Pick<Selectable<Ratings>, 'id' | 'itemId' | 'targetId'>[]> {
  return database
    .selectFrom('ratings')
    .leftJoin('items', 'items.id', 'ratings.itemId')
    .select(['ratings.id', 'itemId', 'targetId'])
    .where('userId', '=', userId)
    .where(eb => eb(eb.fn.coalesce('ratings.storeId', 'items.storeId'), '=', storeId))
    .execute();
}

/** For a member who becomes a store's owner or joins its staff, and so may not rate it or its items. */
export async function deleteInsiderRatings(
  transaction: DatabaseTransaction,
  storeId: string,
  userId: string,
): Promise<void> {
  for (const rating of await listRatingsAtStore(transaction, storeId, userId)) {
    await changeRatings(transaction, toRatingTarget(rating), () =>
      transaction.deleteFrom('ratings').where('id', '=', rating.id).execute(),
    );
  }
}
