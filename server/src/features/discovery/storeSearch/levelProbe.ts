import { type Expression, sql, type SqlBool } from 'kysely';

import type { Database } from '../../../database/connection.ts';
import { PREPARED } from '../../../database/preparedStatements.ts';
import type { ConditionLevel } from '../../platform/textSearch/conditionLevels.ts';
import type { TextMatch } from '../../platform/textSearch/matchLevels.ts';
import { matchUnion } from '../../platform/textSearch/tsqueryUnion.ts';
import { buildChord, convertKmToChord } from './distance.ts';
import { buildFilterIndexCondition, buildPromotedIndexCondition, omitTermFilters } from './indexConditions.ts';
import {
  applyLevel,
  buildCandidateCondition,
  buildRowFilterCondition,
  buildTierCondition,
  combineConditions,
  type SearchCriteria,
} from './storeConditions.ts';

/** The number of stores after which one statement stops. */
export const SAMPLE_SIZE = 32;
/** Relaxed conditions match many stores, and GIN lists them all before it returns one, so this area is sampled first. */
const INNER_RADIUS_KM = 0.5;

/** The levels are each of `matches` with each of `conditionLevels`, in that order. */
export interface LevelProbe {
  /** Without the text. */
  criteria: SearchCriteria;
  matches: TextMatch[];
  conditionLevels: ConditionLevel[];
  /** Replaces the radius. */
  areaCondition?: Expression<SqlBool>;
}

interface Sample {
  storeCount: number;
  levelIndex: number | null;
}

/** Holds for the terms of every store that matches a level before `endIndex`. */
function matchLevelsBefore({ criteria, matches, conditionLevels }: LevelProbe, endIndex: number): string | undefined {
  const tsqueries = matches.flatMap((match, matchIndex) => {
    const levels = conditionLevels.slice(0, Math.max(endIndex - matchIndex * conditionLevels.length, 0));
    // The last condition level holds for the matches of all the others.
    const loosestLevels = levels.length === conditionLevels.length ? levels.slice(-1) : levels;
    return loosestLevels.flatMap(level => applyLevel(criteria, level, match).tsquery ?? []);
  });
  return matchUnion(tsqueries) ?? undefined;
}

function buildAreaCondition(probe: LevelProbe, endIndex: number): Expression<SqlBool> {
  const criteria = { ...probe.criteria, tsquery: matchLevelsBefore(probe, endIndex) };
  if (probe.areaCondition) {
    const isInTier = criteria.promoted && buildTierCondition('promoted', criteria.queryTime);
    const isMatch = buildRowFilterCondition(criteria);
    return combineConditions([buildCandidateCondition(criteria), probe.areaCondition, isMatch, isInTier]);
  }
  const buildIndexCondition = criteria.promoted ? buildPromotedIndexCondition : buildFilterIndexCondition;
  return combineConditions([
    buildIndexCondition(criteria, criteria),
    sql`${buildChord('stores.position', criteria)} <= ${convertKmToChord(criteria.radius)}`,
    buildRowFilterCondition(omitTermFilters(criteria)),
  ]);
}

/** The index of the strictest level that a row of `stores` matches, or NULL. It reads the table `texts`. */
function buildLevelIndex({ criteria, conditionLevels }: LevelProbe): Expression<number | null> {
  const { lat, lng, radius, now, queryTime } = criteria;
  const conditionCases = conditionLevels.map((level, index) => {
    const isMet = buildRowFilterCondition(applyLevel({ lat, lng, radius, now, queryTime }, level));
    return sql`WHEN ${isMet} THEN ${sql.lit(index)}`;
  });
  const matchIndex = sql`(
    SELECT index FROM texts WHERE stores.text_terms @@ words AND has_products(stores.id, products) LIMIT 1
  )`;
  return sql`${matchIndex} * ${sql.lit(conditionLevels.length)} + CASE ${sql.join(conditionCases, sql` `)} END`;
}

/** Reads up to SAMPLE_SIZE stores that match a level before `endIndex`, and returns the strictest of their levels. */
async function readSample(database: Database, probe: LevelProbe, endIndex: number): Promise<Sample> {
  const texts = probe.matches.map(({ tsquery, products = [] }, index) => ({ index, words: tsquery, products }));
  // Without MATERIALIZED, the planner expects an early match, and reads the table instead of an index.
  const { rows } = await sql<Sample>`
    WITH texts AS MATERIALIZED (
      SELECT * FROM jsonb_to_recordset(${JSON.stringify(texts)}) AS (index integer, words tsquery, products jsonb)
    ), levels AS MATERIALIZED (
      SELECT ${buildLevelIndex(probe)} AS level_index FROM stores WHERE ${buildAreaCondition(probe, endIndex)}
    )
    SELECT count(*) AS store_count, min(level_index) AS level_index
    FROM (SELECT * FROM levels WHERE level_index < ${endIndex} LIMIT ${sql.lit(SAMPLE_SIZE)}) AS sample
    ${PREPARED}`.execute(database);
  return rows[0] as Sample;
}

/** Returns the index of the strictest level that has a match. Each sample rules out the levels from its best one on. */
export async function findStrictestLevelIndex(database: Database, probe: LevelProbe): Promise<number | undefined> {
  const { criteria, matches, conditionLevels, areaCondition } = probe;
  const levelCount = matches.length * conditionLevels.length;
  let bestIndex = levelCount;
  if (!areaCondition && conditionLevels.length > 1 && criteria.radius > INNER_RADIUS_KM) {
    const innerProbe = { ...probe, criteria: { ...criteria, radius: INNER_RADIUS_KM } };
    bestIndex = (await readSample(database, innerProbe, bestIndex)).levelIndex ?? bestIndex;
  }

  let isSampleFull = true;
  while (bestIndex > 0 && isSampleFull) {
    const { storeCount, levelIndex } = await readSample(database, probe, bestIndex);
    bestIndex = levelIndex ?? bestIndex;
    isSampleFull = storeCount === SAMPLE_SIZE;
  }
  return bestIndex < levelCount ? bestIndex : undefined;
}
