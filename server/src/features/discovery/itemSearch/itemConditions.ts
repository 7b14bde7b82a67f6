import { type Expression, sql, type SqlBool } from 'kysely';

import { mapQueryTerms, matchAny } from '../../platform/textSearch/tsquery.ts';
import { listCoveringCells, listRegions } from '../storeSearch/bounds.ts';
import { buildChord, buildRadiusCondition, convertKmToChord } from '../storeSearch/distance.ts';
import {
  buildCandidateCondition,
  buildRowFilterCondition,
  combineConditions,
  type SearchCriteria,
} from '../storeSearch/storeConditions.ts';
import type { ItemSort, PriceGroup } from './schemas.ts';

/** More than for stores: a region's entries are few, so that tighter cells save more rows than they cost. */
const MAX_CELL_COUNT = 128;
/** From this radius on, a city's cells have so many index entries that they cost more than a thousand rows. */
const LARGE_RADIUS_KM = 10;

/** The filters apply to an item's store, and `tsquery` to the item. */
export interface ItemCriteria extends SearchCriteria {
  tsquery: string;
  /** The facts that the text asks of the store. */
  storeTsquery?: string;
  sort: ItemSort;
  /** The group that a price sort starts with. */
  firstGroup?: PriceGroup;
  excludedStoreId?: string;
  /** Whether the whole region likely has few matches within the price limits. It changes no result. */
  hasFewMatches?: boolean;
}

/** An item is within these limits when it meets one of them. */
export interface PriceLimits {
  maxPrice?: number;
  maxUnitPrice?: number;
}

/** The keys of `compute_price_keys`, without their region, for the amounts up to `maxAmount`. */
function selectPriceKeys(prefix: 'p' | 'u', maxAmount: number | null = null): Expression<string> {
  return maxAmount === Infinity
    ? sql`SELECT ${prefix}::text`
    : sql`SELECT ${prefix}::text || generate_series(0, compute_price_band(${maxAmount}))`;
}

function buildPriceCondition(regions: string[], { maxPrice, maxUnitPrice }: PriceLimits): Expression<SqlBool> {
  return sql`compute_price_keys(store_geohash, price_kind, price, unit_price) && ARRAY(
    SELECT region || price_key
    FROM unnest(${regions}::text[]) AS region,
      (${selectPriceKeys('p', maxPrice)} UNION ALL ${selectPriceKeys('u', maxUnitPrice)}) AS price_keys (price_key)
  )`;
}

/** Written as items_search_index needs it. */
function buildIndexCondition(criteria: ItemCriteria, priceLimits?: PriceLimits): Expression<SqlBool> {
  const cells = listCoveringCells(criteria) && listCoveringCells(criteria, MAX_CELL_COUNT);
  // An area at a pole has too many regions for a tsquery.
  if (!cells) {
    return sql`text_terms || product_terms @@ ${criteria.tsquery}::tsquery AND store_id = ANY (ARRAY(
      SELECT id FROM stores WHERE status = 'published' AND ${buildRadiusCondition('stores.position', criteria)}
    ))`;
  }

  const regions = listRegions(cells);
  const regionalTsquery = matchAny(regions.map(region => mapQueryTerms(criteria.tsquery, term => region + term)));
  const omitsCells = priceLimits && criteria.hasFewMatches && criteria.radius >= LARGE_RADIUS_KM;
  return combineConditions([
    sql`compute_regional_terms(store_geohash, text_terms || product_terms) @@ ${regionalTsquery}::tsquery`,
    omitsCells ? undefined : sql`compute_geohash_cells(store_geohash) && ${cells}`,
    priceLimits && buildPriceCondition(regions, priceLimits),
  ]);
}

/** Holds for the available matches in the radius. With `priceLimits`, it omits most of those above them. */
export function buildItemCondition(criteria: ItemCriteria, priceLimits?: PriceLimits): Expression<SqlBool> {
  return combineConditions([
    sql`is_available AND items.hidden_reason IS NULL`,
    buildIndexCondition(criteria, priceLimits),
    sql`${buildChord('items.storePosition', criteria)} <= ${convertKmToChord(criteria.radius)}`,
    criteria.excludedStoreId && sql`store_id <> ${criteria.excludedStoreId}`,
  ]);
}

/** Holds when the store of a row of `items` is published and passes the filters. It takes one lookup for each row. */
export function buildStoreCondition(criteria: ItemCriteria): Expression<SqlBool> {
  return sql`(
    SELECT ${buildCandidateCondition(criteria)} AND ${buildRowFilterCondition({ ...criteria, tsquery: criteria.storeTsquery })}
    FROM stores WHERE stores.id = items.store_id
  )`;
}
