import { type Expression, sql, type SqlBool } from 'kysely';

import type { Database } from '../../../database/connection.ts';
import { buildChord, convertKmToChord, EARTH_RADIUS_KM, type SearchArea } from './distance.ts';
import type { StoreSearch } from './schemas.ts';
import { buildCandidateCondition, buildRowFilterCondition, buildTierCondition } from './storeConditions.ts';
import { type RankedPage, rankStores } from './storeRanking.ts';
import { buildAfterCursorCondition, SORT_KEY_ORDER, type SortKey, type TierQuery } from './tierQueries.ts';

function buildServiceAreaCondition(area: SearchArea): Expression<SqlBool> {
  const { lat, lng, radius } = area;
  const chord = buildChord('stores.position', area);
  const coversOrigin = sql<SqlBool>`(
    compute_service_cube(position, service_radius_km) @> compute_position(${lat}, ${lng})
    AND ${chord} <= 2 * sin(service_radius_km / ${2 * EARTH_RADIUS_KM}::float)
  )`;
  // The first part follows from the second and `coversOrigin`, but the index can test it.
  const isOutsideRadius = sql<SqlBool>`(service_radius_km > ${Math.floor(radius)} AND ${chord} > ${convertKmToChord(radius)})`;
  return sql`${coversOrigin} AND ${isOutsideRadius}`;
}

/** Reads the stores whose area covers the origin through stores_service_area_index, and returns the first `count`. */
function findServiceAreaMatches(database: Database, query: TierQuery): Promise<SortKey[]> {
  const { criteria, tier, count } = query;
  const chord = buildChord('stores.position', criteria);
  return database
    .selectFrom('stores')
    .select(['id', 'ratingAvg', chord.as('chord')])
    .where(buildCandidateCondition(criteria))
    .where(buildTierCondition(tier, criteria.queryTime))
    .where(buildServiceAreaCondition(criteria))
    .where(buildAfterCursorCondition(query))
    .where(buildRowFilterCondition(criteria))
    .orderBy(SORT_KEY_ORDER)
    .limit(count)
    .execute();
}

/** Ranks the stores outside the radius that serve the origin. They never match more loosely than those inside it. */
export async function rankServiceAreaStores(database: Database, search: StoreSearch, now: Date): Promise<RankedPage> {
  const page = await rankStores(database, search, now, {
    findMatches: findServiceAreaMatches,
    buildAreaCondition: buildServiceAreaCondition,
  });
  if (!page.levelIndex || search.cursor) {
    return page;
  }
  const { levelIndex: nearbyLevelIndex = Infinity } = await rankStores(database, { ...search, limit: 1 }, now);
  return page.levelIndex <= nearbyLevelIndex ? page : { ...page, data: [], nextCursor: null };
}
