import type { Database } from '../../../database/connection.ts';
import { createPage } from '../../../http/pagination.ts';
import { findMatchedItems } from '../../platform/textSearch/matchedItems.ts';
import { asksForCheapest } from '../../platform/textSearch/queryConditions.ts';
import { type SearchCursor, type StoreSearch, TIERS } from './schemas.ts';
import type { RankedPage } from './storeRanking.ts';

/** The number of the nearest matches whose prices are compared. */
export const COMPARED_STORE_COUNT = 100;

type DistanceRanker = (database: Database, search: StoreSearch, now: Date) => Promise<RankedPage>;

/** `currencyOrder` ends with `undefined`, for the stores without a price. */
function compareByPrice(first: SearchCursor, second: SearchCursor, currencyOrder: (string | undefined)[]): number {
  return (
    TIERS.indexOf(first.tier) - TIERS.indexOf(second.tier) ||
    Number(second.priceKey?.isProduct) - Number(first.priceKey?.isProduct) ||
    currencyOrder.indexOf(first.priceKey?.currency) - currencyOrder.indexOf(second.priceKey?.currency) ||
    (first.priceKey?.price ?? 0) - (second.priceKey?.price ?? 0) ||
    first.chord - second.chord ||
    second.ratingAvg - first.ratingAvg ||
    first.id.localeCompare(second.id)
  );
}

/**
 * Ranks each tier of the nearest matches by the price of their matched items, each currency apart and starting with the
 * first store's. The items that have the product only as an ingredient follow, and then the stores without a price.
 */
async function rankByPrice(
  database: Database,
  search: StoreSearch,
  now: Date,
  rankByDistance: DistanceRanker,
): Promise<RankedPage> {
  const { cursor, limit } = search;
  const queryTime = cursor?.queryTime ?? now;
  const nearest = await rankByDistance(
    database,
    { ...search, limit: COMPARED_STORE_COUNT, cursor: undefined, queryTime },
    now,
  );
  const storeIds = nearest.data.map(store => store.id);
  const items = nearest.tsquery
    ? await findMatchedItems(database, storeIds, nearest.tsquery, nearest.textResult)
    : undefined;
  const stores = nearest.data.map((store): SearchCursor => {
    const item = items?.get(store.id);
    const priceKey =
      item && item.priceKind !== 'on_request'
        ? { isProduct: item.isProduct, currency: item.currency, price: item.price }
        : { isProduct: false };
    return { ...store, priceKey, queryTime };
  });
  const currencyOrder = [...new Set(stores.flatMap(store => store.priceKey?.currency ?? [])), undefined];

  const remainingStores = stores
    .filter(store => !cursor || compareByPrice(store, cursor, currencyOrder) > 0)
    .toSorted((first, second) => compareByPrice(first, second, currencyOrder));
  const { data, nextCursor } = createPage(remainingStores, limit, store => store);
  // The matches beyond the compared ones follow by distance.
  return { ...nearest, data, nextCursor: nextCursor ?? nearest.nextCursor };
}

/** Ranks one page with `rankByDistance`, or by price when the text asks for the cheapest. */
export async function rankInRequestedOrder(
  database: Database,
  search: StoreSearch,
  now: Date,
  rankByDistance: DistanceRanker,
): Promise<RankedPage> {
  if (search.cursor?.priceKey) {
    return rankByPrice(database, search, now, rankByDistance);
  }
  const page = await rankByDistance(database, search, now);
  const startsPriceOrder = !search.cursor && asksForCheapest(page.textResult?.conditions);
  return startsPriceOrder ? rankByPrice(database, search, now, rankByDistance) : page;
}
