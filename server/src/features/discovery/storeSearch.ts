import { sql } from 'kysely';

import type { RequestContext } from '../../http/context.ts';
import type { Page } from '../../http/pagination.ts';
import type { NearbyStore, StoreSearch } from './schemas.ts';
import { getStoreSummaries } from './storeSummaries.ts';

export async function searchStores(context: RequestContext, search: StoreSearch): Promise<Page<NearbyStore>> {
  const distanceKm = sql<number>`2 * 6371.0088 * asin(sqrt(
    sind((lat - ${search.lat}) / 2) ^ 2 + cosd(lat) * cosd(${search.lat}) * sind((lng - ${search.lng}) / 2) ^ 2
  ))`;
  const matches = await context.database
    .selectFrom('stores')
    .select(['id', distanceKm.as('distanceKm')])
    .where('status', '=', 'published')
    .where(distanceKm, '<=', search.radius)
    .orderBy('distanceKm')
    .limit(search.limit)
    .execute();

  const summaries = await getStoreSummaries(
    context,
    matches.map(match => match.id),
  );
  const data = matches.flatMap(match => {
    const summary = summaries.get(match.id);
    return summary ? [{ ...summary, distanceKm: match.distanceKm, matchedItem: null }] : [];
  });
  return { data, nextCursor: null };
}
