import { type Expression, sql, type SqlBool } from 'kysely';

import type { Database } from '../../database/connection.ts';
import { buildChord, convertChordToKm, convertKmToChord } from './distance.ts';
import type { Tier } from './schemas.ts';
import { isCandidate, isInCoveringCells, isInTier, matchesRowFilters, type SearchCriteria } from './storeConditions.ts';

/** How many of the nearest stores are tested against the text before the GIN index takes over. */
export const MAX_CANDIDATE_COUNT = 300;
/** Lets the radius grow when every candidate is at the origin. */
const MIN_INITIAL_RADIUS_KM = 0.1;
const RADIUS_GROWTH_AFTER_MATCH = 2.5;
const RADIUS_GROWTH_WITHOUT_MATCH = 8;

/** Orders the stores of one tier: `chord` ascending, `ratingAvg` descending, `id` ascending. */
export interface SortKey {
  chord: number;
  ratingAvg: number;
  id: string;
}

interface TierQuery {
  criteria: SearchCriteria;
  tier: Tier;
  after?: SortKey;
  count: number;
}

function isAfterCursor({ criteria, after }: TierQuery): Expression<SqlBool> {
  if (!after) {
    return sql.lit(true);
  }
  const chord = buildChord('stores.position', criteria);
  return sql`(${chord}, -stores.rating_avg, stores.id) > (${after.chord}, ${-after.ratingAvg}, ${after.id})`;
}

/** Tie-breakers in the ORDER BY would prevent the ordered index scan, so the ties are kept and sorted afterwards. */
function fetchFirstWithTies(rowCount: number): Expression<unknown> {
  return sql`FETCH FIRST ${sql.lit(rowCount)} ROWS WITH TIES`;
}

/**
 * Reads the position index outwards until it has `count` matches or leaves the radius.
 * `stoppedAtKm` is set when MAX_CANDIDATE_COUNT ended the scan before either.
 */
async function scanNearestStores(
  database: Database,
  query: TierQuery,
): Promise<{ matches: SortKey[]; stoppedAtKm?: number }> {
  const { criteria, tier, count } = query;
  const maxChord = convertKmToChord(criteria.radius);
  const isBounded = criteria.tsquery !== undefined;

  const candidates = database
    .selectFrom('stores')
    .select(['id', 'ratingAvg', buildChord('stores.position', criteria).as('chord')])
    .select(eb => eb.and([isAfterCursor(query), matchesRowFilters(criteria)]).as('isMatch'))
    .where(isCandidate(criteria))
    .where(isInTier(tier, criteria.queryTime))
    .orderBy('chord')
    .$if(isBounded, builder => builder.modifyEnd(fetchFirstWithTies(MAX_CANDIDATE_COUNT)));
  const numberedCandidates = database
    .selectFrom(candidates.as('candidates'))
    .selectAll()
    .select(sql<boolean>`${isBounded} AND row_number() OVER () = ${MAX_CANDIDATE_COUNT}`.as('isLastCandidate'));
  // Stores outside the radius count towards the row limit, which ends the scan. Filtering them out would not.
  const nearestRows = database
    .selectFrom(numberedCandidates.as('numberedCandidates'))
    .selectAll()
    .where(eb => eb.or([eb.ref('isMatch'), eb.ref('isLastCandidate'), eb('chord', '>', maxChord)]))
    .orderBy('chord')
    .modifyEnd(fetchFirstWithTies(count));
  const rows = await database
    .selectFrom(nearestRows.as('nearestRows'))
    .selectAll()
    .where('chord', '<=', maxChord)
    .orderBy('chord')
    .orderBy('ratingAvg', 'desc')
    .orderBy('id')
    .execute();

  const lastCandidate = rows.find(row => row.isLastCandidate);
  return {
    matches: rows.filter(row => row.isMatch).slice(0, count),
    stoppedAtKm: lastCandidate && convertChordToKm(lastCandidate.chord),
  };
}

/** Reads every text match within `radius` through the GIN index, and returns the first `count`. */
function searchTermIndex(database: Database, query: TierQuery, radius: number): Promise<SortKey[]> {
  const { criteria, tier, count } = query;
  const chord = buildChord('stores.position', criteria);
  return database
    .selectFrom('stores')
    .select(['id', 'ratingAvg', chord.as('chord')])
    .where(isCandidate(criteria))
    .where(isInTier(tier, criteria.queryTime))
    .where(isInCoveringCells({ ...criteria, radius }))
    .where(chord, '<=', convertKmToChord(radius))
    .where(isAfterCursor(query))
    .where(matchesRowFilters(criteria))
    .orderBy('chord')
    .orderBy('ratingAvg', 'desc')
    .orderBy('id')
    .limit(count)
    .execute();
}

/** Returns the first `count` matches of one tier that follow `after`. */
export async function findTierMatches(database: Database, query: TierQuery): Promise<SortKey[]> {
  const { criteria, after, count } = query;
  const scan = await scanNearestStores(database, query);
  if (scan.matches.length === count || scan.stoppedAtKm === undefined) {
    return scan.matches;
  }

  // The radius grows in steps, so that the rows read depend on the page size and not on the size of the city.
  let radius = Math.max(scan.stoppedAtKm, convertChordToKm(after?.chord ?? 0), MIN_INITIAL_RADIUS_KM);
  let { matches } = scan;
  do {
    const growth = matches.length > 0 || after ? RADIUS_GROWTH_AFTER_MATCH : RADIUS_GROWTH_WITHOUT_MATCH;
    radius = Math.min(radius * growth, criteria.radius);
    matches = await searchTermIndex(database, query, radius);
  } while (matches.length < count && radius < criteria.radius);
  return matches;
}
