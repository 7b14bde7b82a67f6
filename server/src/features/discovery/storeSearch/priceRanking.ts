import { createPage } from '../../../http/pagination.ts';
import { findMatchedItems } from '../../platform/textSearch/matchedItems.ts';
import { type SearchCursor, type StoreSearch, TIERS } from './schemas.ts';
import { type RankedPage, rankStores } from './storeRanking.ts';
import type { SummaryContext } from './storeSummaries.ts';

/** The number of the nearest matches whose prices are compared. */
const COMPARED_STORE_COUNT = 100;

export function asksForCheapest({ textResult }: RankedPage): boolean {
  return textResult?.conditions.some(({ name }) => name === 'cheapest') ?? false;
}

/** Ranks each tier by the price of its stores' matched items. The stores without one follow, nearest first. */
export async function rankStoresByPrice({ database, now }: SummaryContext, search: StoreSearch): Promise<RankedPage> {
  const page = await rankStores(database, { ...search, limit: COMPARED_STORE_COUNT, cursor: undefined }, now);
  const storeIds = page.data.map(store => store.id);
  const items = page.tsquery ? await findMatchedItems(database, storeIds, page.tsquery, true) : undefined;
  const getPrice = (storeId: string): number => {
    const item = items?.get(storeId);
    return item && item.priceKind !== 'on_request' ? item.price : Number.MAX_VALUE;
  };

  const stores = page.data.toSorted(
    (first, second) =>
      TIERS.indexOf(first.tier) - TIERS.indexOf(second.tier) || getPrice(first.id) - getPrice(second.id),
  );
  const remainingStores = stores.slice(stores.findIndex(store => store.id === search.cursor?.id) + 1);
  return {
    ...page,
    ...createPage(remainingStores, search.limit, (store): SearchCursor => ({ ...store, queryTime: now })),
  };
}
