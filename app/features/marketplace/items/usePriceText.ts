import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../i18n/formatters';
import type { Schemas } from '../../../services/api/apiTypes';

const MIN_LONG_AMOUNT = 100_000;

export type PricedItem = Pick<Schemas['Item'], 'price' | 'currency' | 'priceKind' | 'priceUnit'>;

interface PriceText {
  formatItemPrice: (item: PricedItem) => string;
  /** Returns `null` for an item without a unit price, or whose own price is already by the kilogram. */
  formatUnitPrice: (item: Pick<Schemas['Item'], 'unitPrice' | 'currency' | 'priceUnit'>) => string | null;
}

export function isItemFree({ price, priceKind }: PricedItem): boolean {
  return price === 0 && priceKind !== 'on_request';
}

/** The price's text is one amount, without words. */
export function isPlainAmount({ priceKind, priceUnit }: PricedItem): boolean {
  return priceKind === 'fixed' && priceUnit === null;
}

/** On a small phone, such an amount would wrap between two digits in the usual space of a price. */
export function hasLongAmount({ price }: PricedItem): boolean {
  return price >= MIN_LONG_AMOUNT;
}

export function usePriceText(): PriceText {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();

  return {
    formatItemPrice(item) {
      if (item.priceKind === 'on_request') {
        return t('items.onRequest');
      }
      if (isItemFree(item)) {
        return t('items.free');
      }
      const amount = formatPrice(item.price, item.currency);
      const price = item.priceUnit ? t(`items.pricePer.${item.priceUnit}`, { price: amount }) : amount;
      return item.priceKind === 'from' ? t('items.fromPrice', { price }) : price;
    },
    formatUnitPrice: ({ unitPrice, currency, priceUnit }) =>
      unitPrice && !priceUnit
        ? t(`items.pricePer.${unitPrice.unit}`, { price: formatPrice(unitPrice.amount, currency) })
        : null,
  };
}
