import { describe, expect, it } from 'vitest';

import { insertStores } from '../../../../test/factories/storeRows.ts';
import { BERLIN } from '../../../../test/factories/stores.ts';
import { computeDestination } from '../../../../test/geodesy.ts';
import { fetchNearby } from '../../../../test/nearbyRequests.ts';
import { SAMPLE_SIZE } from './levelProbe.ts';

const RESTAURANT = { name: 'مطعم الشام', category: 'restaurant' };

async function searchStoreNames(query) {
  const { data } = await fetchNearby('/stores', query);
  return data.map(store => store.name);
}

describe('GET /stores with more loose matches than a sample holds', () => {
  it.each([
    ['at the origin', BERLIN],
    ['outside the inner radius', computeDestination(BERLIN, 2)],
  ])('finds the one distant store that meets a condition, with the others %s', async (_name, position) => {
    await insertStores([
      ...Array(2 * SAMPLE_SIZE).fill({ ...RESTAURANT, ...position }),
      { ...RESTAURANT, name: 'مطعم النور', halal: 'all', ...computeDestination(BERLIN, 4) },
    ]);

    expect(await searchStoreNames({ q: 'مطعم حلال' })).toEqual(['مطعم النور']);
  });

  it('finds the one store that has every word of a long query', async () => {
    await insertStores([
      ...Array(2 * SAMPLE_SIZE).fill({ ...RESTAURANT, description: 'شاورما' }),
      { ...RESTAURANT, name: 'مطعم النور', description: 'شاورما دجاج طازجة' },
    ]);

    expect(await searchStoreNames({ q: 'بدي مطعم شاورما دجاج طازجة غضنفر' })).toEqual(['مطعم النور']);
  });
});

describe('GET /stores?promoted=true with a condition in its text', () => {
  it('relaxes the condition when only a regular store meets it', async () => {
    await insertStores([
      { ...RESTAURANT, name: 'مطعم النور', halal: 'all' },
      { ...RESTAURANT, promotedUntil: '2100-01-01' },
    ]);

    expect(await searchStoreNames({ q: 'مطعم حلال', promoted: true })).toEqual([RESTAURANT.name]);
  });
});
