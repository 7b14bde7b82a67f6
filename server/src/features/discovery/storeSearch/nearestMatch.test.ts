import { describe, expect, it } from 'vitest';

import { insertStores } from '../../../../test/factories/storeRows.ts';
import { BERLIN } from '../../../../test/factories/stores.ts';
import { computeDestination } from '../../../../test/geodesy.ts';
import { fetchNearby } from '../../../../test/nearbyRequests.ts';

function buildStoreAt(distanceKm, columns) {
  return { ...computeDestination(BERLIN, distanceKm), ...columns };
}

async function findNearestDistance(query) {
  const { store } = await fetchNearby('/nearest-store', query);
  return store && Math.round(store.distanceKm);
}

describe('GET /nearest-store', () => {
  it('finds a store at any distance', async () => {
    await insertStores([buildStoreAt(1500)]);

    expect(await findNearestDistance()).toBe(1500);
  });

  it('prefers a nearer store to a promoted one', async () => {
    await insertStores([buildStoreAt(80, { promotedUntil: '2100-01-01' }), buildStoreAt(18)]);

    expect(await findNearestDistance()).toBe(18);
  });

  it.each([{ q: 'cedar' }, { category: 'cafe' }, { halal: true }])('applies the filter %j', async query => {
    await insertStores([
      buildStoreAt(8),
      buildStoreAt(250, { name: 'Cedar', category: 'cafe', halal: 'all', halalSource: 'owner' }),
    ]);

    expect(await findNearestDistance(query)).toBe(250);
  });

  it('finds no filtered match beyond 300 km', async () => {
    await insertStores([buildStoreAt(320, { category: 'cafe' })]);

    expect(await findNearestDistance({ category: 'cafe' })).toBeNull();
  });

  it('omits an unpublished store', async () => {
    await insertStores([buildStoreAt(8, { status: 'draft' })]);

    expect(await findNearestDistance()).toBeNull();
  });
});
