import type { Database } from '../../../database/connection.ts';
import { ApiError, createFieldError } from '../../../http/apiError.ts';
import { parseCount } from '../../../input/amounts.ts';
import { isDiscountAbovePrice, parseDiscount } from '../../marketplace/offers/discounts.ts';
import type { OfferRow } from '../../marketplace/offers/offerRows.ts';
import type { OfferInput } from '../../marketplace/offers/schemas.ts';
import { resolveEnd, resolveStart } from '../../marketplace/offers/storeLocalTime.ts';

const MAX_UNEXPIRED_OFFERS_PER_STORE = 50;

/** What the holder of a claim was promised. */
const DISCOUNT_COLUMNS = ['discountType', 'value', 'currency', 'itemId'] as const;

type OfferColumns = Pick<OfferRow, Exclude<keyof OfferInput, 'photoUrl'>>;

export function computeOfferColumns(input: OfferInput & { claimCount?: number }, timeZone: string): OfferColumns {
  const { title, conditions = '', itemId = null, maxClaims = null, claimCount = 0 } = input;
  const columns = {
    title,
    conditions,
    itemId,
    ...parseDiscount(input),
    startsAt: resolveStart(input.startsAt, timeZone),
    endsAt: resolveEnd(input.endsAt, timeZone),
    maxClaims: maxClaims === null ? null : parseCount('maxClaims', maxClaims, Math.max(claimCount, 1)),
  };
  if (columns.endsAt <= columns.startsAt) {
    throw createFieldError('endsAt', 'end_before_start', 'endsAt must be after startsAt');
  }
  return columns;
}

export function assertEndsInFuture({ endsAt }: OfferColumns, now: Date): void {
  if (endsAt <= now) {
    throw createFieldError('endsAt', 'end_in_past', `endsAt ${endsAt.toISOString()} is in the past`);
  }
}

export function isDiscountChanged(offer: OfferRow, columns: OfferColumns): boolean {
  return DISCOUNT_COLUMNS.some(column => offer[column] !== columns[column]);
}

export async function assertDiscountFitsItem(
  database: Database,
  columns: OfferColumns,
  storeId: string,
): Promise<void> {
  const { itemId, value } = columns;
  if (itemId === null) {
    return;
  }
  const item = await database
    .selectFrom('items')
    .select(['price', 'currency', 'priceKind'])
    .where('id', '=', itemId)
    .where('storeId', '=', storeId)
    .executeTakeFirstOrThrow(() =>
      createFieldError('itemId', 'item_not_in_store', `Store ${storeId} has no item ${itemId}`),
    );
  if (isDiscountAbovePrice(item, columns)) {
    throw createFieldError('value', 'discount_above_price', `value ${value} is above the item's price ${item.price}`);
  }
}

/** The caller holds the store's lock, so that concurrent requests cannot both count below the limit. */
export async function assertBelowOfferLimit(database: Database, storeId: string, now: Date): Promise<void> {
  const offers = await database
    .selectFrom('offers')
    .select('id')
    .where('storeId', '=', storeId)
    .where('endsAt', '>', now)
    .execute();

  if (offers.length >= MAX_UNEXPIRED_OFFERS_PER_STORE) {
    const detail = `A store can have at most ${MAX_UNEXPIRED_OFFERS_PER_STORE} unexpired offers`;
    throw new ApiError('offer_limit_reached', detail);
  }
}
