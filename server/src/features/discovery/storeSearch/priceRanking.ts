import { createPage } from '../../../http/pagination.ts';
import { findMatchedItems } from '../../platform/textSearch/matchedItems.ts';
import { type SearchCursor, type StoreSearch, TIERS } from './schemas.ts';
import { type RankedPage, rankStores } from './storeRanking.ts';
import type { SummaryContext } from './storeSummaries.ts';

/** The number of the nearest matches whose prices are compared. */
const COMPARED_STORE_COUNT = 100;

/**
 * Ranks each tier by the price of its stores' matched items, each currency apart and starting with the first store's.
 * The items that have the product only as an ingredient follow, and then the stores without a price, nearest first.
 */
export async function rankStoresByPrice({ database, now }: SummaryContext, search: StoreSearch): Promise<RankedPage> {
  const page = await rankStores(database, { ...search, limit: COMPARED_STORE_COUNT, cursor: undefined }, now);
  const storeIds = page.data.map(store => store.id);
  const items = page.tsquery ? await findMatchedItems(database, storeIds, page.tsquery, page.textResult) : undefined;
  const entries = page.data.map(store => {
    const item = items?.get(store.id);
    return { store, item: item?.priceKind === 'on_request' ? undefined : item };
  });
  const currencyOrder = [...new Set(entries.flatMap(({ item }) => item?.currency ?? [])), undefined];

  const stores = entries
    .toSorted(
      (first, second) =>
        TIERS.indexOf(first.store.tier) - TIERS.indexOf(second.store.tier) ||
        Number(second.item?.isProduct ?? false) - Number(first.item?.isProduct ?? false) ||
        currencyOrder.indexOf(first.item?.currency) - currencyOrder.indexOf(second.item?.currency) ||
        (first.item?.price ?? 0) - (second.item?.price ?? 0),
    )
    .map(({ store }) => store);
  const remainingStores = stores.slice(stores.findIndex(store => store.id === search.cursor?.id) + 1);
  return {
    ...page,
    ...createPage(remainingStores, search.limit, (store): SearchCursor => ({ ...store, queryTime: now })),
  };
}
