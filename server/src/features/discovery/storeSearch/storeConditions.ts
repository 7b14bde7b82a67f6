import { type Expression, expressionBuilder, sql, type SqlBool } from 'kysely';

import type { DB } from '../../../database/tables.js';
import type { BlockedStoreFilter } from '../../marketplace/blocks/schemas.ts';
import { buildActiveOfferCondition } from '../../marketplace/offers/offerActivity.ts';
import { buildOpenCondition } from '../../marketplace/stores/openCondition.ts';
import type { ProductQuery } from '../../platform/textSearch/productQueries.ts';
import { listCoveringCells } from './bounds.ts';
import { buildChord, buildRadiusCondition, convertKmToChord, type SearchArea } from './distance.ts';
import { buildFlagConditions, buildHalalCondition } from './flagFilters.ts';
import { buildOpeningTimeCondition, type OpeningTime } from './openingTimes.ts';
import type { StoreFilters, Tier } from './schemas.ts';

/** The filters of a request, with its text resolved at one match level. */
export interface SearchCriteria extends Omit<StoreFilters, 'q'>, BlockedStoreFilter {
  tsquery?: string;
  products?: ProductQuery[];
  openingTimes?: OpeningTime[];
  now: Date;
  /** Decides the tiers. It is the same on every page, so that a promotion that ends meanwhile repeats no store. */
  queryTime: Date;
}

/** Covers the 300 km of the search for the nearest match, with the largest cells. */
const MAX_WIDE_AREA_CELL_COUNT = 100;

const eb = expressionBuilder<DB, 'stores'>();

export function combineConditions(conditions: (Expression<SqlBool> | false | '' | undefined)[]): Expression<SqlBool> {
  return eb.and(conditions.filter(condition => typeof condition === 'object'));
}

export function buildTierCondition(tier: Tier, queryTime: Date): Expression<SqlBool> {
  const isPromoted = eb('promotedUntil', '>', queryTime);
  return tier === 'promoted' ? isPromoted : eb(eb.parens(isPromoted), 'is not', true);
}

/** The part of `criteria` that the position indexes decide without reading a row. */
export function buildCandidateCondition({ category }: SearchCriteria): Expression<SqlBool> {
  return combineConditions([eb('status', '=', 'published'), category && eb('category', '=', category)]);
}

function buildTextCondition(tsquery: string): Expression<SqlBool> {
  return sql`stores.text_terms @@ ${tsquery}::tsquery`;
}

export function buildProductCondition(products: ProductQuery[] = []): Expression<SqlBool> | false {
  return products.length > 0 && sql`has_products(stores.id, ${JSON.stringify(products)})`;
}

function buildAttributeCondition(attributes: string[]): Expression<SqlBool> {
  return sql`stores.attributes @> ${attributes}`;
}

/** The part of `criteria` that `buildCandidateCondition` and the search area leave open. */
export function buildRowFilterCondition(criteria: SearchCriteria): Expression<SqlBool> {
  const { tsquery, products, attribute, openAt, openingTimes = [], now } = criteria;
  return combineConditions([
    tsquery && buildTextCondition(tsquery),
    attribute && buildAttributeCondition(attribute),
    openAt && buildOpenCondition(openAt),
    ...openingTimes.map(openingTime => buildOpeningTimeCondition(openingTime, now)),
    ...buildFlagConditions(criteria, now),
    criteria.blockedStoreIds && sql`stores.id <> ALL (${criteria.blockedStoreIds})`,
    buildProductCondition(products),
  ]);
}

export function hasAnyFilter(criteria: SearchCriteria): boolean {
  const { tsquery, category, attribute, promoted, openAt, openingTimes, now } = criteria;
  return (
    Boolean(tsquery || category || attribute || promoted || openAt || openingTimes?.length) ||
    buildFlagConditions(criteria, now).length > 0
  );
}

/** The GIN indexes intersect this with the text condition. */
function buildCoveringCellsCondition(area: SearchArea): Expression<SqlBool> {
  const cells = listCoveringCells(area) ?? listCoveringCells(area, MAX_WIDE_AREA_CELL_COUNT);
  return cells ? sql`stores.geohash_cells && ${cells}` : buildRadiusCondition('stores.position', area);
}

/** Holds for exactly the stores in `area`, in a form that the GIN indexes serve. */
export function buildIndexedRadiusCondition(area: SearchArea): Expression<SqlBool> {
  const isInRadius = eb(buildChord('stores.position', area), '<=', convertKmToChord(area.radius));
  return eb.and([buildCoveringCellsCondition(area), isInRadius]);
}

function buildOfferInAreaCondition({ category, now }: SearchCriteria, area: SearchArea): Expression<SqlBool> {
  const offerCondition = combineConditions([
    buildRadiusCondition('offers.storePosition', area),
    buildActiveOfferCondition(now),
    category && sql`offers.store_category = ${category}`,
  ]);
  return sql`stores.id = ANY (ARRAY(SELECT store_id FROM offers WHERE ${offerCondition}))`;
}

/** Whether the GIN indexes serve `criteria`. Fewer stores have an offer than are halal. */
function usesGinIndexes({ tsquery, attribute, halal, hasOffer }: SearchCriteria): boolean {
  return Boolean(tsquery || attribute || (halal && !hasOffer));
}

/** Whether the index of terms, facts or offers finds the matches of `tier` in fewer rows than its position index does. */
export function hasFilterIndex(criteria: SearchCriteria, tier: Tier): boolean {
  return usesGinIndexes(criteria) || Boolean(criteria.hasOffer && tier === 'regular');
}

/** Holds for every match in `area` and some other stores. It needs `criteria` for which `hasFilterIndex` holds. */
export function buildFilterIndexCondition(criteria: SearchCriteria, area: SearchArea): Expression<SqlBool> {
  if (!usesGinIndexes(criteria)) {
    return buildOfferInAreaCondition(criteria, area);
  }
  const { tsquery, attribute, halal } = criteria;
  return combineConditions([
    buildCoveringCellsCondition(area),
    tsquery && buildTextCondition(tsquery),
    attribute && buildAttributeCondition(attribute),
    halal && buildHalalCondition(),
  ]);
}

/** Omits the filters that `buildFilterIndexCondition` decides. A second copy would be tested again, and mislead the planner. */
export function omitIndexedFilter(criteria: SearchCriteria): SearchCriteria {
  return usesGinIndexes(criteria)
    ? { ...criteria, tsquery: undefined, attribute: undefined, halal: false }
    : { ...criteria, hasOffer: false };
}
