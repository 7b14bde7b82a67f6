import { useStoreOffers } from '../offers/useStoreOffers';
import type { RatingTarget } from '../ratings/ratedListing';
import { useRatings, useRatingSummary } from '../ratings/ratingQueries';
import { useStoreItems } from './useStoreItems';

/**
 * Loads each tab's first page in parallel with the store, so that every tab opens at once.
 * It is a component so that these queries do not render the whole screen again.
 */
export function TabPreloader({ storeId }: { storeId: string }): null {
  const ratingTarget: RatingTarget = { targetType: 'store', targetId: storeId };

  useStoreItems(storeId);
  useStoreOffers(storeId);
  useRatingSummary(ratingTarget);
  useRatings(ratingTarget);
  return null;
}
