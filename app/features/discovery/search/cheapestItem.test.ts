import { buildNearbyItems } from '../../../../test/fixtures/nearbyItems';
import { findCheapestItem } from './cheapestItem';

const perKg = amount => ({ unitPrice: { amount, unit: 'kg' } });
const promoted = fields => ({ isPromoted: true, ...fields });

describe('findCheapestItem', () => {
  it.each([
    ['skips a dearer promoted item', 'price', [promoted({ price: 9 }), { price: 2 }], 'item-2'],
    ['returns a cheaper promoted item', 'price', [promoted({ price: 1 }), { price: 2 }], 'item-1'],
    [
      'skips another currency',
      'price',
      [promoted({ price: 1, currency: 'GBP' }), { price: 2 }, { price: 3 }],
      'item-2',
    ],
    ['compares unit prices', 'unitPrice', [promoted({ price: 1, ...perKg(9) }), perKg(4)], 'item-2'],
  ])('%s', (_, sort, items, expectedId) => {
    expect(findCheapestItem(buildNearbyItems(...items), sort).id).toBe(expectedId);
  });

  it.each([
    ['the distance sort', 'distance', [{ price: 1 }, { price: 2 }]],
    ['equal prices', 'price', [{ price: 2 }, { price: 2 }]],
    ['a page of promoted items', 'price', [promoted({ price: 1 }), promoted({ price: 2 })]],
    ['a minimum price', 'price', [{ price: 1, priceKind: 'from' }, { price: 2 }]],
    ['one price beside an item on request', 'price', [{ price: 2 }, { price: 0, priceKind: 'on_request' }]],
    ['a kilogram beside a litre', 'unitPrice', [perKg(2), { unitPrice: { amount: 3, unit: 'l' } }]],
  ])('returns nothing for %s', (_, sort, items) => {
    expect(findCheapestItem(buildNearbyItems(...items), sort)).toBeUndefined();
  });
});
