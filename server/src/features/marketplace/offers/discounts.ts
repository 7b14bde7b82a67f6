import { createFieldError } from '../../../http/apiError.ts';
import { parseAmount, parsePercent } from '../../../input/amounts.ts';
import { getMinorDigitCount } from '../../../input/currencies.ts';
import type { Item } from '../items/schemas.ts';
import type { Offer, OfferInput } from './schemas.ts';

type Discount = Pick<Offer, 'discountType' | 'value' | 'currency'>;

type PricedItem = Pick<Item, 'price' | 'currency' | 'priceKind'>;

/** Drops the fields that `discountType` does not use. */
export function parseDiscount({ discountType, value, currency }: OfferInput): Discount {
  if (discountType === 'free') {
    return { discountType, value: 0, currency: null };
  }
  if (value === undefined) {
    throw createFieldError('value', 'required', `discountType ${discountType} requires value`);
  }
  if (discountType === 'percent') {
    return { discountType, value: parsePercent('value', value), currency: null };
  }
  if (!currency) {
    throw createFieldError('currency', 'required', 'discountType fixed requires currency');
  }
  return { discountType, value: parseAmount('value', value, currency, { minMinorUnits: 1 }), currency };
}

export function isDiscountAbovePrice({ price, currency, priceKind }: PricedItem, discount: Discount): boolean {
  const isComparable =
    priceKind !== 'on_request' && discount.discountType === 'fixed' && discount.currency === currency;
  return isComparable && discount.value > price;
}

/** Returns `null` for a price on request, and for a fixed discount in another currency or above the price. */
export function computeDiscountedPrice(item: PricedItem, discount: Discount): number | null {
  const { price, currency } = item;
  const isInOtherCurrency = discount.discountType === 'fixed' && discount.currency !== currency;
  if (item.priceKind === 'on_request' || isInOtherCurrency || isDiscountAbovePrice(item, discount)) {
    return null;
  }

  // In minor units, so that a binary fraction cannot change which way half a cent is rounded.
  const minorUnitsPerMajor = 10 ** getMinorDigitCount(currency);
  const minorPrice = Math.round(price * minorUnitsPerMajor);
  const reductions = {
    percent: (minorPrice * discount.value) / 100,
    fixed: discount.value * minorUnitsPerMajor,
    free: minorPrice,
  };
  return Math.round(minorPrice - reductions[discount.discountType]) / minorUnitsPerMajor;
}
