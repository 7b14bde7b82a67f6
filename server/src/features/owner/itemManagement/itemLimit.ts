import type { Database } from '../../../database/connection.ts';
import { ApiError } from '../../../http/apiError.ts';

export const MAX_ITEMS_PER_STORE = 10_000;

/** The caller holds the store's lock, so that concurrent requests cannot both count below the limit. */
export async function assertWithinItemLimit(database: Database, storeId: string, addedCount: number): Promise<void> {
  const { itemCount } = await database
    .selectFrom('items')
    .select(eb => eb.fn.countAll<number>().as('itemCount'))
    .where('storeId', '=', storeId)
    .executeTakeFirstOrThrow();

  if (itemCount + addedCount > MAX_ITEMS_PER_STORE) {
    throw new ApiError('item_limit_reached', `A store can have at most ${MAX_ITEMS_PER_STORE} items`);
  }
}
