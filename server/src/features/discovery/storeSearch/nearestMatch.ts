import type { Database } from '../../../database/connection.ts';
import type { RequestContext } from '../../../http/context.ts';
import { convertChordToKm, EARTH_RADIUS_KM } from './distance.ts';
import { type NearestMatch, type NearestMatchQuery, TIERS } from './schemas.ts';
import { hasAnyFilter } from './storeConditions.ts';
import { rankStores } from './storeRanking.ts';
import { getStoreSummaries } from './storeSummaries.ts';
import { findTierMatches } from './tierMatches.ts';
import type { SortKey, TierQuery } from './tierQueries.ts';

/** A filter that matches nothing makes the search read every store in its radius. */
const FILTERED_RADIUS_KM = 300;
const UNFILTERED_RADIUS_KM = Math.PI * EARTH_RADIUS_KM;

function findFirstTierMatch(database: Database, query: TierQuery): Promise<SortKey[]> {
  return findTierMatches(database, { ...query, count: 1 });
}

export async function findNearestMatch(context: RequestContext, query: NearestMatchQuery): Promise<NearestMatch> {
  const { database, now } = context;
  const isFiltered = Boolean(query.q) || hasAnyFilter({ ...query, radius: FILTERED_RADIUS_KM, now, queryTime: now });
  const radius = isFiltered ? FILTERED_RADIUS_KM : UNFILTERED_RADIUS_KM;
  const page = await rankStores(database, { ...query, radius, limit: TIERS.length }, now, {
    findMatches: findFirstTierMatch,
  });

  const [match] = page.data.toSorted((first, second) => first.chord - second.chord);
  if (!match) {
    return { store: null };
  }
  const summary = (await getStoreSummaries(context, [match.id])).get(match.id);
  return { store: summary ? { ...summary, distanceKm: convertChordToKm(match.chord) } : null };
}
