import type { NotNull } from 'kysely';

import { compileOnce } from '../../../database/compiledQueries.ts';
import type { RequestContext } from '../../../http/context.ts';
import { buildHasOfferCondition } from '../../marketplace/offers/offerActivity.ts';
import { buildIsFavorite } from '../../marketplace/stores/favoriteFlag.ts';
import { computeOpenStatus } from '../../marketplace/stores/openStatus.ts';
import { isPromoted } from '../../marketplace/stores/storeResponse.ts';
import { buildCoverUrls } from '../../platform/media/mediaUrls.ts';
import { summaryColumnsSchema, type StoreSummary } from './schemas.ts';

export type SummaryContext = Pick<RequestContext, 'database' | 'baseUrl' | 'now' | 'user'>;

interface SummaryRowQuery {
  storeIds: string[];
  userId: string | null;
  now: Date;
}

const findSummaryRows = compileOnce((database, { storeIds, userId, now }: SummaryRowQuery) =>
  database
    .selectFrom('stores')
    .select(summaryColumnsSchema.keyof().options)
    .select(['photoIds', 'hours', 'specialHours', 'timeZone', 'promotedUntil'])
    .select(eb => eb.parens(buildHasOfferCondition(now)).as('hasOffer'))
    .select(eb => buildIsFavorite(userId, eb.ref('stores.id')).as('isFavorite'))
    .where(eb => eb('id', '=', eb.fn.any(eb.val(storeIds))))
    .where('status', '=', 'published')
    .$narrowType<{ category: NotNull; lat: NotNull; lng: NotNull }>(),
);

/** Returns the summaries of the published stores among `storeIds`, by id, from one query. */
export async function getStoreSummaries(
  { database, baseUrl, now, user }: SummaryContext,
  storeIds: string[],
  statusTime: Date = now,
): Promise<Map<string, StoreSummary>> {
  const stores =
    storeIds.length > 0 ? await findSummaryRows(database, { storeIds, userId: user?.id ?? null, now }) : [];
  // Copying a row of this many columns takes as long as computing its open status.
  const summaries = stores.map(store =>
    Object.assign(store, buildCoverUrls(baseUrl, store.photoIds), {
      openStatus: computeOpenStatus(store, statusTime),
      isPromoted: isPromoted(store, now),
    }),
  );
  return new Map(summaries.map(summary => [summary.id, summary]));
}
