import type { NotNull } from 'kysely';

import type { RequestContext } from '../../http/context.ts';
import { buildCoverUrls } from '../media/mediaUrls.ts';
import { hasActiveOffer } from '../offers/offerActivity.ts';
import { computeOpenStatus } from '../stores/openStatus.ts';
import { isPromoted } from '../stores/storeResponse.ts';
import type { StoreSummary } from './schemas.ts';

export type SummaryContext = Pick<RequestContext, 'database' | 'baseUrl' | 'now'>;

/** Returns the summaries of the published stores among `storeIds`, by id, from one query. */
export async function getStoreSummaries(
  { database, baseUrl, now }: SummaryContext,
  storeIds: string[],
): Promise<Map<string, StoreSummary>> {
  const stores = await database
    .selectFrom('stores')
    .select([
      'id',
      'name',
      'category',
      'address',
      'lat',
      'lng',
      'photoIds',
      'hours',
      'timeZone',
      'ratingAvg',
      'ratingCount',
      'promotedUntil',
    ])
    .select(eb => eb.parens(hasActiveOffer(now)).as('hasOffer'))
    .where(eb => eb('id', '=', eb.fn.any(eb.val(storeIds))))
    .where('status', '=', 'published')
    .$narrowType<{ category: NotNull; lat: NotNull; lng: NotNull }>()
    .execute();

  const summaries = stores.map(store => ({
    ...store,
    ...buildCoverUrls(baseUrl, store.photoIds),
    openStatus: computeOpenStatus(store.hours, store.timeZone, now),
    isPromoted: isPromoted(store, now),
  }));
  return new Map(summaries.map(summary => [summary.id, summary]));
}
