import { type Expression, expressionBuilder, sql, type SqlBool } from 'kysely';

import type { DB } from '../../database/tables.js';
import { hasActiveOffer, isOfferActive } from '../offers/offerActivity.ts';
import { MINUTES_PER_WEEK } from '../stores/openingHours.ts';
import { listCoveringCells } from './bounds.ts';
import { isWithinRadius, type SearchArea } from './distance.ts';
import type { StoreFilters, Tier } from './schemas.ts';

/** The filters of a request, with its text resolved at one match level. */
export interface SearchCriteria extends Omit<StoreFilters, 'q'> {
  tsquery?: string;
  now: Date;
  /** Decides the tiers. It is the same on every page, so that a promotion that ends meanwhile repeats no store. */
  queryTime: Date;
}

const eb = expressionBuilder<DB, 'stores'>();

export function combineConditions(conditions: (Expression<SqlBool> | false | '' | undefined)[]): Expression<SqlBool> {
  return eb.and(conditions.filter(condition => typeof condition === 'object'));
}

export function isOpenAt(time: Date): Expression<SqlBool> {
  // 1969-12-29 is a Monday, on which open_minutes starts.
  const localSeconds = sql`date_part('epoch', timezone(stores.time_zone, ${time}::timestamptz) - timestamp '1969-12-29')`;
  return sql`stores.open_minutes @> (floor(${localSeconds} / 60)::integer % ${MINUTES_PER_WEEK})`;
}

export function isInTier(tier: Tier, queryTime: Date): Expression<SqlBool> {
  const isPromoted = eb('promotedUntil', '>', queryTime);
  return tier === 'promoted' ? isPromoted : eb(eb.parens(isPromoted), 'is not', true);
}

/** The part of `criteria` that the position indexes decide without reading a row. */
export function isCandidate({ category }: SearchCriteria): Expression<SqlBool> {
  return combineConditions([eb('status', '=', 'published'), category && eb('category', '=', category)]);
}

function matchesText(tsquery: string): Expression<SqlBool> {
  return sql`stores.text_terms @@ ${tsquery}::tsquery`;
}

/** The part of `criteria` that `isCandidate` and the search area leave open. */
export function matchesRowFilters(criteria: SearchCriteria): Expression<SqlBool> {
  const { tsquery, openNow, hasOffer, now } = criteria;
  return combineConditions([
    tsquery && matchesText(tsquery),
    openNow && isOpenAt(now),
    // The scalar subquery stops the planner from hashing all active offers in order to test a few stores.
    hasOffer && sql`(SELECT ${hasActiveOffer(now)})`,
  ]);
}

/** The GIN indexes intersect this with the text condition. */
function isInCoveringCells(area: SearchArea): Expression<SqlBool> {
  const cells = listCoveringCells(area);
  return cells ? sql`stores.geohash_cells && ${cells}` : isWithinRadius('stores.position', area);
}

function hasActiveOfferInArea({ category, now }: SearchCriteria, area: SearchArea): Expression<SqlBool> {
  const offerCondition = combineConditions([
    isWithinRadius('offers.storePosition', area),
    isOfferActive(now),
    category && sql`offers.store_category = ${category}`,
  ]);
  return sql`stores.id = ANY (ARRAY(SELECT store_id FROM offers WHERE ${offerCondition}))`;
}

/** Whether the index of terms or of offers finds the matches of `tier` in fewer rows than its position index does. */
export function hasFilterIndex({ tsquery, hasOffer }: SearchCriteria, tier: Tier): boolean {
  return Boolean(tsquery || (hasOffer && tier === 'regular'));
}

/** Holds for every match in `area` and some other stores. It needs `criteria` for which `hasFilterIndex` holds. */
export function isInFilterIndex(criteria: SearchCriteria, area: SearchArea): Expression<SqlBool> {
  return criteria.tsquery
    ? eb.and([isInCoveringCells(area), matchesText(criteria.tsquery)])
    : hasActiveOfferInArea(criteria, area);
}

/** Omits the filter that `isInFilterIndex` decides. A second copy would be tested again, and mislead the planner. */
export function omitIndexedFilter(criteria: SearchCriteria): SearchCriteria {
  return criteria.tsquery ? { ...criteria, tsquery: undefined } : { ...criteria, hasOffer: false };
}
