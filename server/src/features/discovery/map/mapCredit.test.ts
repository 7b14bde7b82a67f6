import { describe, expect, it } from 'vitest';

import { insertStores } from '../../../../test/factories/storeRows.ts';
import { BERLIN } from '../../../../test/factories/stores.ts';
import { computeDestination } from '../../../../test/geodesy.ts';
import { fetchNearby } from '../../../../test/nearbyRequests.ts';

describe('hasOpenStreetMapData of GET /map/markers', () => {
  it('is true for an OpenStreetMap store inside a cluster', async () => {
    await insertStores([{}, { source: 'openstreetmap' }]);

    expect(await fetchNearby('/map/markers')).toMatchObject({
      data: [{ kind: 'cluster' }],
      hasOpenStreetMapData: true,
    });
  });

  it('is false for an OpenStreetMap store outside the radius', async () => {
    await insertStores([{}, { source: 'openstreetmap', ...computeDestination(BERLIN, 6) }]);

    expect((await fetchNearby('/map/markers')).hasOpenStreetMapData).toBe(false);
  });
});
