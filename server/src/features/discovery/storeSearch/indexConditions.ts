// The filters of a search, each written as the index that decides it needs it.
import { type Expression, sql, type SqlBool } from 'kysely';

import { buildActiveOfferCondition } from '../../marketplace/offers/offerActivity.ts';
import { buildKeyCondition, matchFact } from '../../platform/textSearch/searchKeys.ts';
import { matchAll, matchAnyTerm } from '../../platform/textSearch/tsquery.ts';
import { listCoveringCells, listRegions } from './bounds.ts';
import { buildBoundingCubeCondition, buildRadiusCondition, type SearchArea } from './distance.ts';
import {
  buildCandidateCondition,
  buildRowFilterCondition,
  buildTierCondition,
  combineConditions,
  IS_PUBLISHED,
  type SearchCriteria,
} from './storeConditions.ts';

/** Covers the 300 km of the search for the nearest match, with the largest cells. */
const MAX_WIDE_AREA_CELL_COUNT = 100;

function listFactNames({ halal, attribute = [] }: SearchCriteria): string[] {
  return halal ? ['halal', ...attribute] : attribute;
}

/** The text and facts of `criteria`, for stores_promoted_terms_index and stores_map_terms_index. `false` without any. */
export function buildTermCondition(criteria: SearchCriteria): Expression<SqlBool> | false {
  const { tsquery } = criteria;
  const factQuery = matchAll(listFactNames(criteria).map(name => matchAnyTerm([name])));
  return (
    Boolean(tsquery || factQuery) &&
    combineConditions([
      tsquery && sql`strip(stores.text_terms) @@ ${tsquery}::tsquery`,
      factQuery !== null && sql`compute_facts(stores.halal, stores.attributes) @@ ${factQuery}::tsquery`,
    ])
  );
}

/** Omits the text and facts. A second copy of an index's condition would be tested again, and mislead the planner. */
export function omitTermFilters(criteria: SearchCriteria): SearchCriteria {
  return { ...criteria, tsquery: undefined, attribute: undefined, halal: false };
}

/** The promoted stores in `area`, and some around it, that have the category, text and facts of `criteria`. */
export function buildPromotedIndexCondition(criteria: SearchCriteria, area: SearchArea): Expression<SqlBool> {
  return combineConditions([
    buildCandidateCondition(criteria),
    buildTierCondition('promoted', criteria.queryTime),
    buildBoundingCubeCondition('stores.position', area),
    buildTermCondition(criteria),
  ]);
}

/** The text, category and facts of `criteria` in `cells`, for stores_search_index. */
function buildSearchIndexCondition(criteria: SearchCriteria, cells: string[]): Expression<SqlBool> {
  const factNames = [criteria.category, ...listFactNames(criteria)].filter(name => name !== undefined);
  const operands = [criteria.tsquery, ...factNames.map(matchFact)].filter(operand => operand !== undefined);
  const hasKeys = buildKeyCondition(matchAll(operands), listRegions(cells));
  return sql`${IS_PUBLISHED} AND stores.geohash_cells && (SELECT ${cells}::text[]) AND ${hasKeys}`;
}

function buildOfferInAreaCondition({ category, now }: SearchCriteria, area: SearchArea): Expression<SqlBool> {
  const offerCondition = combineConditions([
    buildRadiusCondition('offers.storePosition', area),
    buildActiveOfferCondition(now),
    category && sql`offers.store_category = ${category}`,
  ]);
  return sql`stores.id = ANY (ARRAY(SELECT store_id FROM offers WHERE ${offerCondition}))`;
}

/** Whether stores_search_index serves `criteria`. Fewer stores have an offer than are halal. */
export function usesSearchIndex({ tsquery, attribute, halal, hasOffer }: SearchCriteria): boolean {
  return Boolean(tsquery || attribute || (halal && !hasOffer));
}

function usesOfferIndex(criteria: SearchCriteria): boolean {
  return Boolean(criteria.hasOffer) && !usesSearchIndex(criteria);
}

/** Whether the index of keys or offers finds the matches in fewer rows than a position index does. */
export function hasFilterIndex(criteria: SearchCriteria): boolean {
  return !criteria.promoted && (usesSearchIndex(criteria) || usesOfferIndex(criteria));
}

/** Holds for every match in `area` and some other stores. It needs `criteria` with a category or a filter index. */
export function buildFilterIndexCondition(criteria: SearchCriteria, area: SearchArea): Expression<SqlBool> {
  if (usesOfferIndex(criteria)) {
    return combineConditions([IS_PUBLISHED, buildOfferInAreaCondition(criteria, area)]);
  }
  const cells = listCoveringCells(area) ?? listCoveringCells(area, MAX_WIDE_AREA_CELL_COUNT);
  if (!cells) {
    const isInRadius = buildRadiusCondition('stores.position', area);
    return combineConditions([buildCandidateCondition(criteria), isInRadius, buildRowFilterCondition(criteria)]);
  }
  return buildSearchIndexCondition(criteria, cells);
}

/** Omits the filters that `buildFilterIndexCondition` decides. */
export function omitIndexedFilter(criteria: SearchCriteria): SearchCriteria {
  return usesOfferIndex(criteria) ? { ...criteria, hasOffer: false } : omitTermFilters(criteria);
}
