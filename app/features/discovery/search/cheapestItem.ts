import type { Schemas } from '../../../services/api/apiTypes';
import type { ProductSort } from './useProductSearch';

type Item = Schemas['NearbyItem'];

/** Only amounts with the same `basis` can be compared. */
interface ComparablePrice {
  item: Item;
  amount: number;
  basis: string;
}

function listComparablePrices(items: Item[], sort: ProductSort): ComparablePrice[] {
  return items.flatMap(item => {
    const { price, priceKind, priceUnit, unitPrice, currency } = item;
    if (sort === 'unitPrice' && unitPrice) {
      return { item, amount: unitPrice.amount, basis: `${currency}/${unitPrice.unit}` };
    }
    return sort === 'price' && priceKind !== 'on_request'
      ? { item, amount: price, basis: `${currency}/${priceUnit}` }
      : [];
  });
}

/** Returns the item that is certain to be the cheapest of the whole search, given its first pages in `sort` order. */
export function findCheapestItem(items: Item[], sort: ProductSort): Item | undefined {
  const prices = listComparablePrices(items, sort);
  // Until an item that is not promoted has loaded, a later page can have a lower price.
  const firstRegularPrice = prices.find(({ item }) => !item.isPromoted);
  const comparedPrices = prices.filter(({ basis }) => basis === firstRegularPrice?.basis);
  const minAmount = Math.min(...comparedPrices.map(({ amount }) => amount));

  const hasHigherPrice = comparedPrices.some(({ amount }) => amount > minAmount);
  const cheapestItem = comparedPrices.find(({ amount }) => amount === minAmount)?.item;
  return hasHigherPrice && cheapestItem?.priceKind === 'fixed' ? cheapestItem : undefined;
}
