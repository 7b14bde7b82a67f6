import type { Actor } from '../../../actor.ts';
import type { Database, DatabaseTransaction } from '../../../database/connection.ts';
import { ApiError } from '../../../http/apiError.ts';
import { getItemRow, type ItemRow } from '../../marketplace/items/itemRows.ts';
import { getStoreForAction, lockStoreForAction, type StoreRow } from '../../marketplace/stores/storeRows.ts';
import type { PromotionTarget } from './schemas.ts';

interface Listing {
  store: StoreRow;
  /** `null` when the store itself is the target. */
  item: ItemRow | null;
}

/** Throws unless `actor` may promote the listing and it is published. */
export async function getPromotableListing(
  database: Database,
  { targetType, targetId }: PromotionTarget,
  actor: Actor,
): Promise<Listing> {
  const item = targetType === 'item' ? await getItemRow(database, targetId) : null;
  const store = await getStoreForAction(database, item?.storeId ?? targetId, actor, 'promote');
  if (store.status !== 'published') {
    throw new ApiError('listing_not_published', `Store ${store.id} has the status ${store.status}`);
  }
  if (item?.hiddenReason) {
    throw new ApiError('content_hidden', `Item ${item.id} is hidden`);
  }
  return { store, item };
}

/** Like getPromotableListing, but an item must be available, and the listing cannot change or be deleted until `transaction` ends. */
export async function lockPromotableListing(
  transaction: DatabaseTransaction,
  target: PromotionTarget,
  actor: Actor,
): Promise<Listing> {
  const { store } = await getPromotableListing(transaction, target, actor);
  await lockStoreForAction(transaction, store.id, actor, 'promote');
  const listing = await getPromotableListing(transaction, target, actor);
  if (listing.item?.isAvailable === false) {
    throw new ApiError('item_unavailable', `Item ${listing.item.id} has isAvailable false`);
  }
  return listing;
}
