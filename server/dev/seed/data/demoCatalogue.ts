import { createHash } from 'node:crypto';

import { DEMO_GROCERIES } from './demoGroceries.ts';
import type { DemoItem, DemoStore } from './demoStore.ts';

const MAX_PRICE_DEVIATION = 0.12;
const UNAVAILABLE_SHARE = 0.05;
const MAX_PRICE_AGE_DAYS = 21;

const PRODUCTS = Object.entries(DEMO_GROCERIES).flatMap(([section, products]) =>
  Object.entries(products).flatMap(([name, pricesBySize]) =>
    Object.entries(pricesBySize).map(([size, price]) => ({ section, title: `${name} ${size}`, price })),
  ),
);

/** A number in [0, 1) that is the same in every run. */
function hashToFraction(...keys: string[]): number {
  return createHash('sha256').update(keys.join()).digest().readUInt16BE() / 2 ** 16;
}

/** Returns the store's share of the groceries, at prices of its own that end in 9. */
export function createDemoCatalogue({ name, groceryShare = 0 }: DemoStore): (DemoItem & { priceAgeDays: number })[] {
  return PRODUCTS.filter(({ title }) => hashToFraction(name, title) < groceryShare).map(({ section, title, price }) => {
    const deviation = (2 * hashToFraction(name, title, 'price') - 1) * MAX_PRICE_DEVIATION;
    return {
      section,
      title,
      price: (Math.round(price * (1 + deviation) * 10) * 10 - 1) / 100,
      currency: 'EUR',
      isAvailable: hashToFraction(name, title, 'availability') >= UNAVAILABLE_SHARE,
      priceAgeDays: hashToFraction(name, title, 'age') * MAX_PRICE_AGE_DAYS,
    };
  });
}
