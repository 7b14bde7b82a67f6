import { type Expression, sql, type SqlBool } from 'kysely';

import type { Database } from '../../../database/connection.ts';
import { buildChord, convertChordToKm } from '../storeSearch/distance.ts';
import type { Tier } from '../storeSearch/schemas.ts';
import { buildTierCondition, combineConditions } from '../storeSearch/storeConditions.ts';
import { buildItemCondition, buildStoreCondition, type ItemCriteria } from './itemConditions.ts';
import type { PriceGroup, SortKey } from './schemas.ts';
import { buildSortKeyRow, getPriceLimits, selectSortKey, SORT_KEY_COLUMNS } from './sortKeys.ts';

export const FIRST_SAMPLE_SIZE = 400;
const SAMPLE_GROWTH = 4;
/** GIN collects every index entry of an area before it returns a row, so a sample of this area is tried first. */
const INNER_RADIUS_KM = 1;
/** For each match in the inner area, the whole radius usually has at least this many that cost no more. */
const LIKELY_MATCH_RATIO = 7;
const MIN_INNER_GROUP_SIZE = 20;
/** Keeps an item inside a radius that is computed from its own chord, despite rounding. */
const RADIUS_MARGIN_KM = 0.001;

interface TierQuery {
  criteria: ItemCriteria;
  tier: Tier;
  after?: SortKey;
  count: number;
}

interface Sample {
  rowCount: number;
  /** The first `count` rows whose store passes the filters. */
  matches: SortKey[];
}

/** Holds for every match up to `lastKey`, and lets the index skip most others. */
function buildNarrowedCondition(criteria: ItemCriteria, lastKey: SortKey): Expression<SqlBool> {
  if (criteria.sort !== 'distance') {
    return buildItemCondition(criteria, getPriceLimits(criteria, lastKey));
  }
  const radius = Math.min(convertChordToKm(lastKey.chord) + RADIUS_MARGIN_KM, criteria.radius);
  return buildItemCondition({ ...criteria, radius });
}

/** Reads up to `sampleSize` items between `after` and `lastKey`, in the order of the table. */
async function readSample(
  database: Database,
  query: TierQuery,
  sampleSize: number,
  lastKey?: SortKey,
): Promise<Sample> {
  const { criteria, tier, after, count } = query;
  const isCandidate = lastKey ? buildNarrowedCondition(criteria, lastKey) : buildItemCondition(criteria);
  const isInRange = combineConditions([
    after && sql`(${SORT_KEY_COLUMNS}) > ${buildSortKeyRow(after)}`,
    lastKey && sql`(${SORT_KEY_COLUMNS}) <= ${buildSortKeyRow(lastKey)}`,
  ]);

  // OFFSET keeps the store condition above the sort, so that it is tested only until the page is full.
  const { rows } = await sql<Sample>`
    WITH sample AS MATERIALIZED (
      SELECT * FROM (
        SELECT ${selectSortKey(criteria)}, store_id FROM items
        WHERE ${isCandidate} AND ${buildTierCondition(tier, criteria.queryTime)}
      ) AS candidates
      WHERE ${isInRange} LIMIT ${sampleSize}
    )
    SELECT (SELECT count(*) FROM sample) AS row_count,
      coalesce(json_agg(matches ORDER BY ${SORT_KEY_COLUMNS}), '[]') AS matches
    FROM (
      SELECT ${SORT_KEY_COLUMNS} FROM (SELECT * FROM sample ORDER BY ${SORT_KEY_COLUMNS} OFFSET 0) AS items
      WHERE ${buildStoreCondition(criteria)} ORDER BY ${SORT_KEY_COLUMNS} LIMIT ${count}
    ) AS matches`.execute(database);
  return rows[0] as Sample;
}

/** Returns the keys at which the page may end, lowest first. The last one is certain, and `undefined` is no bound. */
async function listLastKeys(database: Database, query: TierQuery): Promise<(SortKey | undefined)[]> {
  // Promoted items are too few to need a bound.
  if (query.tier === 'promoted' || query.criteria.radius <= INNER_RADIUS_KM) {
    return [undefined];
  }
  const criteria = { ...query.criteria, radius: INNER_RADIUS_KM };
  const { matches } = await readSample(database, { ...query, criteria }, FIRST_SAMPLE_SIZE);
  const certainKey = matches[query.count - 1];
  const likelyKey = criteria.sort === 'distance' ? undefined : matches[Math.ceil(query.count / LIKELY_MATCH_RATIO)];
  return likelyKey ? [likelyKey, certainKey] : [certainKey];
}

/**
 * GIN returns rows in no order, but the last of the best `count` rows in any sample bounds the result. So each sample
 * narrows the next, until one holds all that remain.
 */
async function findItemsUpTo(database: Database, query: TierQuery, lastKey?: SortKey): Promise<SortKey[]> {
  let sampleSize = lastKey ? FIRST_SAMPLE_SIZE * SAMPLE_GROWTH : FIRST_SAMPLE_SIZE;
  let sample = await readSample(database, query, sampleSize, lastKey);
  while (sample.rowCount === sampleSize) {
    sampleSize *= SAMPLE_GROWTH;
    sample = await readSample(database, query, sampleSize, sample.matches[query.count - 1] ?? lastKey);
  }
  return sample.matches;
}

/** Returns the first `count` matches of one tier that follow `after`. */
export async function findTierItems(database: Database, query: TierQuery): Promise<SortKey[]> {
  let matches: SortKey[] = [];
  for (const lastKey of await listLastKeys(database, query)) {
    matches = await findItemsUpTo(database, query, lastKey);
    if (matches.length === query.count) {
      break;
    }
  }
  return matches;
}

async function findMostFrequentGroup(
  database: Database,
  criteria: ItemCriteria,
  minItemCount: number,
): Promise<PriceGroup | undefined> {
  const { rows } = await sql<PriceGroup>`
    SELECT currency, mode() WITHIN GROUP (ORDER BY unit_price_unit) FILTER (WHERE unit_price IS NOT NULL) AS unit
    FROM (SELECT * FROM items WHERE ${buildItemCondition(criteria)} LIMIT ${FIRST_SAMPLE_SIZE}) AS items
    GROUP BY currency HAVING count(*) >= ${minItemCount}
    ORDER BY count(*) FILTER (WHERE price_kind <> 'on_request') DESC,
      min(${buildChord('items.storePosition', criteria)}), currency
    LIMIT 1`.execute(database);
  return rows[0];
}

/** Returns the most frequent price group in a sample of the matches, or `undefined` when nothing matches. */
export async function findFirstGroup(database: Database, criteria: ItemCriteria): Promise<PriceGroup | undefined> {
  const innerGroup =
    criteria.radius > INNER_RADIUS_KM
      ? await findMostFrequentGroup(database, { ...criteria, radius: INNER_RADIUS_KM }, MIN_INNER_GROUP_SIZE)
      : undefined;
  return innerGroup ?? findMostFrequentGroup(database, criteria, 1);
}
