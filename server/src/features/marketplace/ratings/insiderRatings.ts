import type { DatabaseTransaction } from '../../../database/connection.ts';
import { changeRatings, toRatingTarget } from './ratingTotals.ts';

/** For a member who becomes a store's owner or joins its staff, and so may not rate it or its items. */
export async function deleteInsiderRatings(
  transaction: DatabaseTransaction,
  storeId: string,
  userId: string,
): Promise<void> {
  const ratings = await transaction
    .selectFrom('ratings')
    .leftJoin('items', 'items.id', 'ratings.itemId')
    .select(['ratings.id', 'itemId', 'targetId'])
    .where('userId', '=', userId)
    .where(eb => eb(eb.fn.coalesce('ratings.storeId', 'items.storeId'), '=', storeId))
    .execute();
  for (const rating of ratings) {
    await changeRatings(transaction, toRatingTarget(rating), () =>
      transaction.deleteFrom('ratings').where('id', '=', rating.id).execute(),
    );
  }
}
