// The keys of stores_search_index: each term and fact of a store, followed by the store's region.
import { type Expression, sql, type SqlBool } from 'kysely';

import { splitIntoBatches } from '../../../batches.ts';
import { matchAnyTerm, PREFIX_WILDCARD, replaceQueryTerms, type Tsquery } from './tsquery.ts';

const FACT_MARKER = '=';
const REGION_SEPARATOR = ' ';
/** The time in which GIN starts a scan grows with the square of the number of keys. */
const MAX_REGIONS_PER_SCAN = 6;

const SEARCH_KEYS = sql`compute_search_keys(stores.geohash, stores.text_terms, stores.category, stores.halal, stores.attributes)`;

/** `factName` is a category, an attribute or `halal`. */
export function matchFact(factName: string): Tsquery {
  return matchAnyTerm([FACT_MARKER + factName]);
}

/** A prefix matches in every region. */
function listKeys(term: string, regions: string[]): string[] {
  return term.endsWith(PREFIX_WILDCARD) ? [term] : regions.map(region => term + REGION_SEPARATOR + region);
}

/** Holds for the stores of `regions` whose terms and facts match `tsquery`, and for some stores elsewhere. */
export function buildKeyCondition(tsquery: Tsquery, regions: string[]): Expression<SqlBool> {
  const conditions = splitIntoBatches(regions, MAX_REGIONS_PER_SCAN).map(batch => {
    // A store lacks the keys of every other region, so an exclusion must name them all.
    const keyQuery =
      tsquery && replaceQueryTerms(tsquery, (term, isExcluded) => listKeys(term, isExcluded ? regions : batch));
    // A subquery hides the value, whose estimate would make a prepared statement plan each execution again.
    return sql`${SEARCH_KEYS} @@ (SELECT ${keyQuery}::tsquery)`;
  });
  return sql`(${sql.join(conditions, sql` OR `)})`;
}

/** Holds for the stores that have `term`, in any region. */
export function buildGlobalTermCondition(term: Expression<string>): Expression<SqlBool> {
  return sql`${SEARCH_KEYS} @@ (quote_literal(${term} || ${REGION_SEPARATOR}) || ':*')::tsquery`;
}
