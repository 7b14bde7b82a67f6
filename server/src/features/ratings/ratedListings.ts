import type { Database } from '../../database/connection.ts';
import type { StoreStatus } from '../../database/tables.js';
import { createNotFoundError } from '../../http/apiError.ts';
import type { RatingTarget } from './schemas.ts';

/** A store or an item. `ownerId` and `status` of an item are those of its store. */
interface RatedListing {
  ownerId: string;
  status: StoreStatus;
  ratingAvg: number;
  ratingCount: number;
  starCounts: number[];
}

function findListing(database: Database, { targetType, targetId }: RatingTarget): Promise<RatedListing | undefined> {
  const storeQuery = database.selectFrom('stores').select(['stores.ownerId', 'stores.status']);
  if (targetType === 'store') {
    return storeQuery.select(['ratingAvg', 'ratingCount', 'starCounts']).where('id', '=', targetId).executeTakeFirst();
  }
  return storeQuery
    .innerJoin('items', 'items.storeId', 'stores.id')
    .select(['items.ratingAvg', 'items.ratingCount', 'items.starCounts'])
    .where('items.id', '=', targetId)
    .executeTakeFirst();
}

/** The listings of a store that is not published are visible to its owner only. `viewerId` is absent for a visitor. */
export async function getVisibleListing(
  database: Database,
  target: RatingTarget,
  viewerId: string | undefined,
): Promise<RatedListing> {
  const listing = await findListing(database, target);
  if (!listing || (listing.status !== 'published' && listing.ownerId !== viewerId)) {
    throw createNotFoundError(`The ${target.targetType}`, target.targetId);
  }
  return listing;
}

/** The foreign key that a `ratings` row of the target has. */
export function getTargetColumn({ targetType, targetId }: RatingTarget): { storeId: string } | { itemId: string } {
  return targetType === 'store' ? { storeId: targetId } : { itemId: targetId };
}
