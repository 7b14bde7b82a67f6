import type { Actor } from '../../../actor.ts';
import type { Database } from '../../../database/connection.ts';
import { createNotFoundError } from '../../../http/apiError.ts';
import { type StoreAccessColumns, assertContentVisible, isStoreVisible } from '../stores/storeAccess.ts';
import type { RatingTarget } from './schemas.ts';

/** The totals of a store or an item, with the access columns of the store. */
interface RatedListing extends StoreAccessColumns {
  ratingAvg: number;
  ratingCount: number;
  starCounts: number[];
  itemHiddenReason?: string | null;
}

function findListing(database: Database, { targetType, targetId }: RatingTarget): Promise<RatedListing | undefined> {
  const storeQuery = database.selectFrom('stores').select(['stores.id', 'stores.ownerId', 'stores.status']);
  if (targetType === 'store') {
    return storeQuery.select(['ratingAvg', 'ratingCount', 'starCounts']).where('id', '=', targetId).executeTakeFirst();
  }
  return storeQuery
    .innerJoin('items', 'items.storeId', 'stores.id')
    .select(['items.ratingAvg', 'items.ratingCount', 'items.starCounts', 'items.hiddenReason as itemHiddenReason'])
    .where('items.id', '=', targetId)
    .executeTakeFirst();
}

export async function getVisibleListing(database: Database, target: RatingTarget, actor: Actor): Promise<RatedListing> {
  const listing = await findListing(database, target);
  if (!listing || !isStoreVisible(actor, listing)) {
    throw createNotFoundError(`The ${target.targetType}`, target.targetId);
  }
  assertContentVisible(actor, listing, { id: target.targetId, isHidden: Boolean(listing.itemHiddenReason) });
  return listing;
}

/** The foreign key that a `ratings` row of the target has. */
export function getTargetColumn({ targetType, targetId }: RatingTarget): { storeId: string } | { itemId: string } {
  return targetType === 'store' ? { storeId: targetId } : { itemId: targetId };
}
