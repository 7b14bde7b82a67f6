import type { Database, DatabaseTransaction } from '../../database/connection.ts';
import { ApiError } from '../../http/apiError.ts';
import { getItemRow, type ItemRow } from '../items/itemRows.ts';
import { getOwnedStore, lockOwnedStore, type StoreRow } from '../stores/storeRows.ts';
import type { PromotionTarget } from './schemas.ts';

interface Listing {
  store: StoreRow;
  /** `null` when the store itself is the target. */
  item: ItemRow | null;
}

/** Throws unless the listing belongs to `userId` and is published. */
export async function getPromotableListing(
  database: Database,
  { targetType, targetId }: PromotionTarget,
  userId: string,
): Promise<Listing> {
  const item = targetType === 'item' ? await getItemRow(database, targetId) : null;
  const store = await getOwnedStore(database, item?.storeId ?? targetId, userId);
  if (store.status !== 'published') {
    throw new ApiError('listing_not_published', `Store ${store.id} has the status ${store.status}`);
  }
  return { store, item };
}

/** Like getPromotableListing, and the listing cannot change or be deleted until `transaction` ends. */
export async function lockPromotableListing(
  transaction: DatabaseTransaction,
  target: PromotionTarget,
  userId: string,
): Promise<Listing> {
  const { store } = await getPromotableListing(transaction, target, userId);
  await lockOwnedStore(transaction, store.id, userId);
  return getPromotableListing(transaction, target, userId);
}
