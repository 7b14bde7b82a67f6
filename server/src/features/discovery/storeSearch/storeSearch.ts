import type { Page } from '../../../http/pagination.ts';
import { describeTextResult } from '../../platform/textSearch/interpretation.ts';
import { findMatchedItems } from '../../platform/textSearch/matchedItems.ts';
import { asksForCheapest } from '../../platform/textSearch/queryConditions.ts';
import { convertChordToKm } from './distance.ts';
import { rankStoresByPrice } from './priceRanking.ts';
import type { NearbyStore, StorePage, StoreSearch } from './schemas.ts';
import { rankServiceAreaStores } from './serviceAreaRanking.ts';
import { type RankedPage, rankStores } from './storeRanking.ts';
import { getStoreSummaries, type SummaryContext } from './storeSummaries.ts';

async function toNearbyStores(context: SummaryContext, page: RankedPage, openAt: Date | undefined): Promise<StorePage> {
  const { data: rankedStores, nextCursor, tsquery, textResult } = page;
  const storeIds = rankedStores.map(store => store.id);
  const [summaries, matchedItems, interpretation] = await Promise.all([
    getStoreSummaries(context, storeIds, openAt),
    tsquery
      ? findMatchedItems(context.database, storeIds, tsquery, asksForCheapest(textResult?.conditions))
      : undefined,
    textResult && describeTextResult(context.database, textResult, { table: 'stores', ids: storeIds }),
  ]);
  const hasIgnoredWords = Boolean(interpretation?.ignoredWords.length);

  const data = rankedStores.flatMap(({ id, chord, tier }) => {
    const summary = summaries.get(id);
    // The summary is absent when the store was unpublished after it was ranked.
    if (!summary) {
      return [];
    }
    return {
      distanceKm: convertChordToKm(chord),
      matchedItem: matchedItems?.get(id) ?? null,
      hasIgnoredWords,
      ...summary,
      isPromoted: tier === 'promoted',
    };
  });
  return { data, nextCursor, interpretation };
}

export async function searchStores(context: SummaryContext, search: StoreSearch): Promise<StorePage> {
  const page = await rankStores(context.database, search, context.now);
  return toNearbyStores(
    context,
    asksForCheapest(page.textResult?.conditions) ? await rankStoresByPrice(context, search) : page,
    search.openAt,
  );
}

export async function searchServiceAreaStores(
  context: SummaryContext,
  search: StoreSearch,
): Promise<Page<NearbyStore>> {
  return toNearbyStores(context, await rankServiceAreaStores(context.database, search, context.now), search.openAt);
}
