import { type Expression, sql, type SqlBool } from 'kysely';

import type { Database } from '../../../database/connection.ts';
import { PREPARED } from '../../../database/preparedStatements.ts';
import { buildChord, convertChordToKm } from '../storeSearch/distance.ts';
import type { Tier } from '../storeSearch/schemas.ts';
import { buildTierCondition, combineConditions } from '../storeSearch/storeConditions.ts';
import { buildItemCondition, buildStoreCondition, type ItemCriteria } from './itemConditions.ts';
import type { PriceGroup, SortKey } from './schemas.ts';
import { buildSortKeyRow, createFirstGroupKey, getPriceLimits, selectSortKey, SORT_KEY_COLUMNS } from './sortKeys.ts';

export const FIRST_SAMPLE_SIZE = 400;
const SAMPLE_GROWTH = 4;
/** GIN collects every index entry of an area before it returns a row, so a sample of this area is tried first. */
const INNER_RADIUS_KM = 1;
/** The whole radius usually has at least this share of the inner area's density of matches. */
const LIKELY_DENSITY_RATIO = 0.3;
const MIN_INNER_GROUP_SIZE = 20;
/** A price limit that at most this share of the inner area's matches is within leaves few in the whole region. */
const MAX_SELECTIVE_PRICE_SHARE = 0.02;
/** Keeps an item inside a radius that is computed from its own chord, despite rounding. */
const RADIUS_MARGIN_KM = 0.001;

interface TierQuery {
  criteria: ItemCriteria;
  tier: Tier;
  after?: SortKey;
  count: number;
  /** `GroupSample.innerAmounts`, if this request sampled the first group. */
  innerAmounts?: number[];
}

interface GroupSample {
  firstGroup: PriceGroup;
  /** The group's sampled prices or unit prices in the inner area, ascending, regardless of the stores' filters. */
  innerAmounts?: number[];
}

interface SampledGroup extends PriceGroup {
  amounts: number[];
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
    ) AS matches ${PREPARED}`.execute(database);
  return rows[0] as Sample;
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

/** Returns the index, among the inner area's matches by price, up to which the whole radius usually has a page. */
function computeLikelyIndex({ criteria, count }: TierQuery): number {
  return Math.ceil(count / (LIKELY_DENSITY_RATIO * (criteria.radius / INNER_RADIUS_KM) ** 2));
}

/** Returns the page if it ends at the price of `likelyKey` or below. */
async function findFullPage(database: Database, query: TierQuery, likelyKey: SortKey): Promise<SortKey[] | undefined> {
  const matches = await findItemsUpTo(database, query, { ...likelyKey, chord: Infinity });
  return matches.length === query.count ? matches : undefined;
}

/** Tries a bound from `innerAmounts`, which saves reading the inner area again. */
async function findPageByInnerAmounts(database: Database, query: TierQuery): Promise<SortKey[] | undefined> {
  const { criteria, innerAmounts = [] } = query;
  const index = computeLikelyIndex(query);
  const amount = innerAmounts[index];
  if (amount === undefined || !criteria.firstGroup) {
    return undefined;
  }
  const hasFewMatches = index / innerAmounts.length <= MAX_SELECTIVE_PRICE_SHARE;
  const likelyKey = createFirstGroupKey(criteria.sort, criteria.firstGroup.currency, amount);
  return findFullPage(database, { ...query, criteria: { ...criteria, hasFewMatches } }, likelyKey);
}

async function findPageByInnerSample(database: Database, query: TierQuery): Promise<SortKey[]> {
  const criteria = { ...query.criteria, radius: INNER_RADIUS_KM };
  const { matches } = await readSample(database, { ...query, criteria }, FIRST_SAMPLE_SIZE);
  const likelyKey = criteria.sort === 'distance' ? undefined : matches[computeLikelyIndex(query)];
  const likelyPage = likelyKey && (await findFullPage(database, query, likelyKey));
  return likelyPage ?? findItemsUpTo(database, query, matches[query.count - 1]);
}

/** Returns the first `count` matches of one tier that follow `after`. */
export async function findTierItems(database: Database, query: TierQuery): Promise<SortKey[]> {
  // Promoted items are too few to need a bound.
  if (query.tier === 'promoted' || query.criteria.radius <= INNER_RADIUS_KM) {
    return findItemsUpTo(database, query);
  }
  return (await findPageByInnerAmounts(database, query)) ?? findPageByInnerSample(database, query);
}

/** Returns the most frequent price group in a sample of the matches. */
async function findMostFrequentGroup(
  database: Database,
  criteria: ItemCriteria,
  minItemCount: number,
): Promise<SampledGroup | undefined> {
  const amount =
    criteria.sort === 'unitPrice'
      ? sql`CASE WHEN unit_price_unit = first_group.unit THEN unit_price END`
      : sql`CASE WHEN price_kind <> 'on_request' THEN price END`;
  const { rows } = await sql<SampledGroup>`
    WITH sample AS MATERIALIZED (
      SELECT currency, price, price_kind, unit_price, unit_price_unit, store_position
      FROM items WHERE ${buildItemCondition(criteria)} LIMIT ${FIRST_SAMPLE_SIZE}
    ), first_group AS (
      SELECT currency, mode() WITHIN GROUP (ORDER BY unit_price_unit) FILTER (WHERE unit_price IS NOT NULL) AS unit
      FROM sample GROUP BY currency HAVING count(*) >= ${minItemCount}
      ORDER BY count(*) FILTER (WHERE price_kind <> 'on_request') DESC,
        min(${buildChord('sample.storePosition', criteria)}), currency
      LIMIT 1
    )
    SELECT currency, unit, ARRAY(
      SELECT ${amount}::float FROM sample WHERE currency = first_group.currency AND ${amount} IS NOT NULL
      ORDER BY 1
    ) AS amounts
    FROM first_group ${PREPARED}`.execute(database);
  return rows[0];
}

/** Chooses the group that a price sort starts with. Returns `undefined` when nothing matches. */
export async function sampleFirstGroup(database: Database, criteria: ItemCriteria): Promise<GroupSample | undefined> {
  const innerGroup =
    criteria.radius > INNER_RADIUS_KM
      ? await findMostFrequentGroup(database, { ...criteria, radius: INNER_RADIUS_KM }, MIN_INNER_GROUP_SIZE)
      : undefined;
  const group = innerGroup ?? (await findMostFrequentGroup(database, criteria, 1));
  return group && { firstGroup: { currency: group.currency, unit: group.unit }, innerAmounts: innerGroup?.amounts };
}
