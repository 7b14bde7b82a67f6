import type { DatabaseTransaction } from '../../../database/connection.ts';
import { ApiError } from '../../../http/apiError.ts';
import { buildOwnerCondition } from '../../marketplace/stores/storeAccess.ts';

const MAX_STORES_PER_OWNER = 50;

export async function assertBelowStoreLimit(transaction: DatabaseTransaction, ownerId: string): Promise<void> {
  // The owner's row is locked so that concurrent requests cannot both count below the limit.
  await transaction.selectFrom('users').select('id').where('id', '=', ownerId).forNoKeyUpdate().execute();
  const stores = await transaction.selectFrom('stores').select('id').where(buildOwnerCondition(ownerId)).execute();

  if (stores.length >= MAX_STORES_PER_OWNER) {
    throw new ApiError('store_limit_reached', `An owner can have at most ${MAX_STORES_PER_OWNER} stores`);
  }
}
