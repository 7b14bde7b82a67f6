import { type Expression, expressionBuilder, sql, type SqlBool } from 'kysely';

import type { DB } from '../../../database/tables.js';
import type { BlockedStoreFilter } from '../../marketplace/blocks/schemas.ts';
import { buildOpenCondition } from '../../marketplace/stores/openCondition.ts';
import type { ConditionLevel } from '../../platform/textSearch/conditionLevels.ts';
import type { TextMatch } from '../../platform/textSearch/matchLevels.ts';
import type { ProductQuery } from '../../platform/textSearch/productQueries.ts';
import { matchAll } from '../../platform/textSearch/tsquery.ts';
import { buildFlagConditions } from './flagFilters.ts';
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

const eb = expressionBuilder<DB, 'stores'>();

/** A literal, so that the plan of a prepared statement can use the partial indexes. */
export const IS_PUBLISHED = sql<SqlBool>`stores.status = 'published'`;

export function applyLevel(
  criteria: SearchCriteria,
  { requirements }: ConditionLevel,
  match?: TextMatch,
): SearchCriteria {
  return {
    ...criteria,
    tsquery: matchAll([match, ...requirements].flatMap(part => part?.tsquery ?? [])) ?? undefined,
    products: match?.products,
    hasOffer: criteria.hasOffer || requirements.some(requirement => requirement.hasOffer),
    openingTimes: requirements.flatMap(requirement => requirement.openingTime ?? []),
  };
}

export function combineConditions(conditions: (Expression<SqlBool> | false | '' | undefined)[]): Expression<SqlBool> {
  return eb.and(conditions.filter(condition => typeof condition === 'object'));
}

export function buildTierCondition(tier: Tier, queryTime: Date): Expression<SqlBool> {
  const isPromoted = eb('promotedUntil', '>', queryTime);
  return tier === 'promoted' ? isPromoted : eb(eb.parens(isPromoted), 'is not', true);
}

/** The part of `criteria` that the position indexes decide without reading a row. */
export function buildCandidateCondition({ category }: SearchCriteria): Expression<SqlBool> {
  return combineConditions([IS_PUBLISHED, category && eb('category', '=', category)]);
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
