import { buildNearbyItems } from '../../../../test/fixtures/nearbyItems';
import { findCheapestItem } from './cheapestItem';

function buildKgPrice(amount) {
  return { unitPrice: { amount, unit: 'kg' } };
}

function buildPromotedItem(fields) {
  return { isPromoted: true, ...fields };
}

describe('findCheapestItem', () => {
  it.each([
    ['skips a promoted item with a higher price', 'price', [buildPromotedItem({ price: 9 }), { price: 2 }], 'item-2'],
    ['returns a cheaper promoted item', 'price', [buildPromotedItem({ price: 1 }), { price: 2 }], 'item-1'],
    [
      'skips another currency',
      'price',
      [buildPromotedItem({ price: 1, currency: 'GBP' }), { price: 2 }, { price: 3 }],
      'item-2',
    ],
    [
      'compares unit prices',
      'unitPrice',
      [buildPromotedItem({ price: 1, ...buildKgPrice(9) }), buildKgPrice(4)],
      'item-2',
    ],
  ])('%s', (_, sort, items, expectedId) => {
    expect(findCheapestItem(buildNearbyItems(...items), sort).id).toBe(expectedId);
  });

  it.each([
    ['the distance sort', 'distance', [{ price: 1 }, { price: 2 }]],
    ['equal prices', 'price', [{ price: 2 }, { price: 2 }]],
    ['a page of promoted items', 'price', [buildPromotedItem({ price: 1 }), buildPromotedItem({ price: 2 })]],
    ['a minimum price', 'price', [{ price: 1, priceKind: 'from' }, { price: 2 }]],
    ['one price beside an item on request', 'price', [{ price: 2 }, { price: 0, priceKind: 'on_request' }]],
    ['a kilogram beside a litre', 'unitPrice', [buildKgPrice(2), { unitPrice: { amount: 3, unit: 'l' } }]],
  ])('returns nothing for %s', (_, sort, items) => {
    expect(findCheapestItem(buildNearbyItems(...items), sort)).toBeUndefined();
  });
});
