import { ApiError } from '../../../http/apiError.ts';
import type { MemberContext } from '../../../http/context.ts';
import { getRating } from '../ratings/ratingQueries.ts';
import { getStoreForAction } from '../stores/storeRows.ts';

export async function blockRatingAuthor(context: MemberContext, ratingId: string): Promise<void> {
  const { database, user, now } = context;
  const { userId: authorId } = await getRating(context, ratingId);
  if (authorId === user.id) {
    throw new ApiError('forbidden', `The caller is the author of rating ${ratingId}`);
  }

  await database
    .insertInto('blocks')
    .values({ blockerId: user.id, blockedId: authorId, createdAt: now })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function blockStore({ database, user, actor, now }: MemberContext, storeId: string): Promise<void> {
  const store = await getStoreForAction(database, storeId, actor, 'block');

  await database.transaction().execute(async transaction => {
    await transaction
      .insertInto('blocks')
      .values({ blockerId: user.id, blockedStoreId: storeId, storeName: store.name, createdAt: now })
      .onConflict(conflict => conflict.doNothing())
      .execute();
    await transaction.deleteFrom('favorites').where('userId', '=', user.id).where('storeId', '=', storeId).execute();
  });
}

export async function removeBlock({ database, user }: MemberContext, blockId: string): Promise<void> {
  await database.deleteFrom('blocks').where('id', '=', blockId).where('blockerId', '=', user.id).execute();
}
