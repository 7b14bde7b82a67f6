import { type Expression, sql, type SqlBool } from 'kysely';

import { buildChord } from './distance.ts';
import type { Tier } from './schemas.ts';
import type { SearchCriteria } from './storeConditions.ts';

export const SORT_KEY_ORDER = sql`chord, rating_avg DESC, id`;

/** Orders the stores of one tier. */
export interface SortKey {
  chord: number;
  ratingAvg: number;
  id: string;
}

export interface Candidate extends SortKey {
  isMatch: SqlBool;
}

export interface TierQuery {
  criteria: SearchCriteria;
  tier: Tier;
  after?: SortKey;
  count: number;
  /** The highest `count` for this page size. It is a literal in statements, which each `count` can then share. */
  maxCount: number;
  /** The first page has no promoted store so far, which suggests that the regular tier has few matches. */
  lacksPromotedMatch?: boolean;
}

export function buildAfterCursorCondition({ criteria, after }: TierQuery): Expression<SqlBool> {
  if (!after) {
    return sql.lit(true);
  }
  const chord = buildChord('stores.position', criteria);
  return sql`(${chord}, -stores.rating_avg, stores.id) > (${after.chord}, ${-after.ratingAvg}, ${after.id})`;
}

/** The ties are sorted afterwards, because tie-breakers in `ORDER BY chord` would prevent the ordered index scan. */
export function buildLimitWithTies(rowCount: number): Expression<unknown> {
  return sql`FETCH FIRST ${sql.lit(rowCount)} ROWS WITH TIES`;
}
