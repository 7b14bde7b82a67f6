import { createFieldError } from '../../../http/apiError.ts';
import { parseAmount, parsePercent } from '../../../input/amounts.ts';
import { getMinorDigitCount } from '../../../input/currencies.ts';
import type { Offer, OfferInput } from './schemas.ts';

type Discount = Pick<Offer, 'discountType' | 'value' | 'currency'>;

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

/** Returns `null` for a fixed discount whose currency is not that of the price. */
export function computeDiscountedPrice(
  { price, currency }: { price: number; currency: string },
  discount: Discount,
): number | null {
  if (discount.discountType === 'fixed' && discount.currency !== currency) {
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
  return Math.round(Math.max(minorPrice - reductions[discount.discountType], 0)) / minorUnitsPerMajor;
}
