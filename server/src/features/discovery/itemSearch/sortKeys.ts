import { type Expression, sql } from 'kysely';

import { buildTitleRank } from '../../platform/textSearch/titleRank.ts';
import { buildChord } from '../storeSearch/distance.ts';
import type { ItemCriteria, PriceLimits } from './itemConditions.ts';
import type { ItemSort, SortKey } from './schemas.ts';

/** The order of the groups in a price sort. Where a rank has several currencies, `SortKey.currency` separates them. */
const GROUP_RANKS = {
  unitPrice: 0,
  unitPriceOfOtherUnit: 1,
  foreignUnitPrice: 2,
  foreignUnitPriceOfOtherUnit: 3,
  price: 4,
  foreignPrice: 5,
  onRequest: 6,
};

const NIL_UUID = '00000000-0000-0000-0000-000000000000';

export const SORT_KEY_COLUMNS = sql`group_rank, currency, amount, chord, title_rank, id`;

export function buildSortKeyRow({ groupRank, currency, amount, chord, titleRank, id }: SortKey): Expression<unknown> {
  return sql`(${groupRank}, ${currency}, ${amount}, ${chord}, ${titleRank}, ${id})`;
}

/** Returns the lowest key that an item of the first group with this `amount` can have. */
export function createFirstGroupKey(sort: ItemSort, currency: string, amount: number): SortKey {
  const groupRank = sort === 'unitPrice' ? GROUP_RANKS.unitPrice : GROUP_RANKS.price;
  return { groupRank, currency, amount, chord: 0, titleRank: 0, id: NIL_UUID };
}

/** Selects `group_rank`, `currency` and `amount` from a row of `items`. They are constant in the distance sort. */
export function selectPriceColumns({
  sort,
  firstGroup,
}: Pick<ItemCriteria, 'sort' | 'firstGroup'>): Expression<unknown> {
  if (!firstGroup) {
    return sql`0 AS group_rank, ''::text AS currency, 0::float AS amount`;
  }
  const usesUnitPrice = sort === 'unitPrice' ? sql`unit_price IS NOT NULL` : sql`false`;
  const isFirstCurrency = sql`currency = ${firstGroup.currency}`;
  const isFirstUnit = sql`unit_price_unit = ${firstGroup.unit ?? 'kg'}`;
  return sql`
    CASE
      WHEN price_kind = 'on_request' THEN ${GROUP_RANKS.onRequest}::integer
      WHEN ${usesUnitPrice} AND ${isFirstCurrency} AND ${isFirstUnit} THEN ${GROUP_RANKS.unitPrice}
      WHEN ${usesUnitPrice} AND ${isFirstCurrency} THEN ${GROUP_RANKS.unitPriceOfOtherUnit}
      WHEN ${usesUnitPrice} AND ${isFirstUnit} THEN ${GROUP_RANKS.foreignUnitPrice}
      WHEN ${usesUnitPrice} THEN ${GROUP_RANKS.foreignUnitPriceOfOtherUnit}
      WHEN ${isFirstCurrency} THEN ${GROUP_RANKS.price}
      ELSE ${GROUP_RANKS.foreignPrice}
    END AS group_rank,
    CASE WHEN price_kind = 'on_request' THEN '' ELSE currency END AS currency,
    CASE WHEN ${usesUnitPrice} THEN unit_price ELSE price END::float AS amount`;
}

/** Selects SORT_KEY_COLUMNS from a row of `items`. */
export function selectSortKey(criteria: ItemCriteria): Expression<unknown> {
  return sql`${selectPriceColumns(criteria)}, ${buildChord('items.storePosition', criteria)} AS chord,
    ${buildTitleRank(criteria.tsquery)} AS title_rank, id`;
}

/** Returns limits that every item up to the given key of a price sort is within, or `undefined` when there are none. */
export function getPriceLimits({ sort }: ItemCriteria, { groupRank, amount }: SortKey): PriceLimits | undefined {
  if (groupRank < GROUP_RANKS.price) {
    return { maxUnitPrice: groupRank === GROUP_RANKS.unitPrice ? amount : Infinity };
  }
  return groupRank === GROUP_RANKS.price
    ? { maxPrice: amount, maxUnitPrice: sort === 'unitPrice' ? Infinity : undefined }
    : undefined;
}
