import type { Page } from '../../../http/pagination.ts';
import { describeTextResult } from '../../platform/textSearch/interpretation.ts';
import { findMatchedItems } from '../../platform/textSearch/matchedItems.ts';
import { listMatchedWords } from '../../platform/textSearch/matchedWords.ts';
import { listQueryTerms } from '../../platform/textSearch/tsquery.ts';
import { convertChordToKm } from './distance.ts';
import { rankInRequestedOrder } from './priceRanking.ts';
import type { NearbyStore, StorePage, StoreSearch } from './schemas.ts';
import { rankServiceAreaStores } from './serviceAreaRanking.ts';
import { type RankedPage, rankStores } from './storeRanking.ts';
import { getStoreSummaries, type SummaryContext } from './storeSummaries.ts';

async function toNearbyStores(context: SummaryContext, page: RankedPage, openAt: Date | undefined): Promise<StorePage> {
  const { data: rankedStores, nextCursor, tsquery, textResult } = page;
  const storeIds = rankedStores.map(store => store.id);
  const [matchedItems, summaries, interpretation] = await Promise.all([
    tsquery ? findMatchedItems(context.database, storeIds, tsquery, textResult) : undefined,
    getStoreSummaries(context, storeIds, openAt),
    textResult && describeTextResult(context.database, textResult, { table: 'stores', ids: storeIds }),
  ]);
  const hasIgnoredWords = Boolean(interpretation?.ignoredWords.length);
  const queryTerms = listQueryTerms(tsquery ?? '');

  const data = rankedStores.flatMap(({ id, chord, tier }) => {
    const summary = summaries.get(id);
    // The summary is absent when the store was unpublished after it was ranked.
    if (!summary) {
      return [];
    }
    const item = matchedItems?.get(id);
    return Object.assign(summary, {
      isPromoted: tier === 'promoted',
      distanceKm: convertChordToKm(chord),
      matchedItem: item ? { matchedWords: listMatchedWords(item.title, summary.category, queryTerms), ...item } : null,
      hasIgnoredWords,
    });
  });
  return { data, nextCursor, interpretation };
}

export async function searchStores(context: SummaryContext, search: StoreSearch): Promise<StorePage> {
  const page = await rankInRequestedOrder(context.database, search, context.now, rankStores);
  return toNearbyStores(context, page, search.openAt);
}

export async function searchServiceAreaStores(
  context: SummaryContext,
  search: StoreSearch,
): Promise<Page<NearbyStore>> {
  const page = await rankInRequestedOrder(context.database, search, context.now, rankServiceAreaStores);
  return toNearbyStores(context, page, search.openAt);
}
