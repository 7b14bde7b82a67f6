import type { Page } from '../../../http/pagination.ts';
import { findMatchedItems } from '../../platform/textSearch/matchedItems.ts';
import { convertChordToKm } from './distance.ts';
import type { NearbyStore, StoreSearch } from './schemas.ts';
import { rankServiceAreaStores } from './serviceAreaRanking.ts';
import { type RankedPage, rankStores } from './storeRanking.ts';
import { getStoreSummaries, type SummaryContext } from './storeSummaries.ts';

async function toNearbyStores(
  context: SummaryContext,
  page: RankedPage,
  openAt: Date | undefined,
): Promise<Page<NearbyStore>> {
  const { data: rankedStores, nextCursor, tsquery, hasIgnoredWords = false } = page;
  const storeIds = rankedStores.map(store => store.id);
  const [summaries, matchedItems] = await Promise.all([
    getStoreSummaries(context, storeIds, openAt),
    tsquery ? findMatchedItems(context.database, storeIds, tsquery) : undefined,
  ]);

  const data = rankedStores.flatMap(({ id, chord, tier }) => {
    const summary = summaries.get(id);
    // The summary is absent when the store was unpublished after it was ranked.
    if (!summary) {
      return [];
    }
    return {
      ...summary,
      isPromoted: tier === 'promoted',
      distanceKm: convertChordToKm(chord),
      matchedItem: matchedItems?.get(id) ?? null,
      hasIgnoredWords,
    };
  });
  return { data, nextCursor };
}

export async function searchStores(context: SummaryContext, search: StoreSearch): Promise<Page<NearbyStore>> {
  return toNearbyStores(context, await rankStores(context.database, search, context.now), search.openAt);
}

export async function searchServiceAreaStores(
  context: SummaryContext,
  search: StoreSearch,
): Promise<Page<NearbyStore>> {
  return toNearbyStores(context, await rankServiceAreaStores(context.database, search, context.now), search.openAt);
}
