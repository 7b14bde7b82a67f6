import { describe, expect, it } from 'vitest';

import { insertStores } from '../../../../test/factories/storeRows.ts';
import { BERLIN } from '../../../../test/factories/stores.ts';
import { computeDestination } from '../../../../test/geodesy.ts';
import { fetchNearby } from '../../../../test/nearbyRequests.ts';

const DISTANT_STORE = { name: 'Zorvandel', ...computeDestination(BERLIN, 12), serviceRadiusKm: 15 };

async function listStoreNames(query) {
  const body = await fetchNearby('/service-area-stores', query);
  return body.data.map(store => store.name);
}

describe('GET /service-area-stores', () => {
  it('matches a prefix when no store inside the radius matches', async () => {
    await insertStores([DISTANT_STORE]);

    expect(await listStoreNames({ q: 'zorv' })).toEqual(['Zorvandel']);
  });

  it('omits a prefix match when a store inside the radius matches the whole word', async () => {
    await insertStores([DISTANT_STORE, { name: 'Zorv' }]);

    expect(await listStoreNames({ q: 'zorv' })).toEqual([]);
  });
});
