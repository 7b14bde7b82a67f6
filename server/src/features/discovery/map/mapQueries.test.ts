import { describe, expect, it } from 'vitest';

import { ALWAYS_OPEN, insertOffers, insertUnindexedStores } from '../../../../test/factories/storeRows.ts';
import { BERLIN } from '../../../../test/factories/stores.ts';
import { computeDestination } from '../../../../test/geodesy.ts';
import { fetchNearby } from '../../../../test/nearbyRequests.ts';
import { SAMPLE_SIZE } from './mapQueries.ts';

const DENSE_STORE_COUNT = SAMPLE_SIZE + 100;

async function listMarkers(query = {}) {
  const body = await fetchNearby('/map/markers', query);
  return {
    clusters: body.data.filter(marker => marker.kind === 'cluster'),
    storeNames: body.data.filter(marker => marker.kind === 'store').map(marker => marker.name),
  };
}

/** Inserts more stores than a sample holds, within 100 m of `center`. */
function insertDenseStores(center = BERLIN, columns = {}) {
  return insertUnindexedStores(
    Array.from({ length: DENSE_STORE_COUNT }, (_, index) => ({
      ...columns,
      ...computeDestination(center, (0.1 * index) / DENSE_STORE_COUNT, index),
    })),
  );
}

function isInBounds({ lat, lng }, { south, west, north, east }) {
  return south <= lat && lat <= north && west <= lng && lng <= east;
}

describe('GET /map/markers in a view with more stores than a sample holds', () => {
  it('marks the count of a dense cluster as not exact', async () => {
    await insertDenseStores();

    const { clusters } = await listMarkers();

    expect(clusters).toMatchObject([{ isCountExact: false }]);
  });

  it('gives a dense cluster bounds that hold all of its stores', async () => {
    const stores = await insertDenseStores();

    const { clusters } = await listMarkers();

    expect(stores.filter(store => !isInBounds(store, clusters[0].bounds))).toEqual([]);
  });

  it('counts a sparse cluster exactly, also on the edge between cells', async () => {
    const cellCorner = { lat: 0, lng: 0 };
    await insertDenseStores(computeDestination(cellCorner, 3));
    await insertUnindexedStores([cellCorner, cellCorner, cellCorner]);

    const { clusters } = await listMarkers(cellCorner);

    expect(clusters).toContainEqual(expect.objectContaining({ count: 3, isCountExact: true }));
  });

  it.each([
    ['Berlin', BERLIN],
    ['the antimeridian', { lat: -16.8, lng: 180 }],
  ])('returns a marker for each store on the edge of the radius around %s', async (_name, center) => {
    await insertDenseStores(center);
    await insertUnindexedStores(
      Array.from({ length: 12 }, (_, index) => computeDestination(center, 4.999, index * 30)),
    );

    const { storeNames } = await listMarkers(center);

    expect(storeNames).toHaveLength(12);
  });

  it('finds the one open store among the closed ones', async () => {
    await insertDenseStores();
    await insertUnindexedStores([{ name: 'Open', hours: ALWAYS_OPEN }]);

    expect(await listMarkers({ openNow: true })).toEqual({ clusters: [], storeNames: ['Open'] });
  });

  it('finds the distant match of a filter that most stores pass', async () => {
    await insertDenseStores(BERLIN, { halal: 'all' });
    await insertUnindexedStores([
      { name: 'Halal', halal: 'all', ...computeDestination(BERLIN, 4, 0) },
      { name: 'Not halal', halal: 'no', ...computeDestination(BERLIN, 4, 180) },
    ]);

    const { storeNames } = await listMarkers({ halal: true });

    expect(storeNames).toEqual(['Halal']);
  });

  it('applies hasOffer outside the sample', async () => {
    await insertOffers(await insertDenseStores());
    const [store] = await insertUnindexedStores([
      { name: 'With offer', ...computeDestination(BERLIN, 4, 0) },
      { name: 'Without offer', ...computeDestination(BERLIN, 4, 180) },
    ]);
    await insertOffers([store]);

    const { storeNames } = await listMarkers({ hasOffer: true });

    expect(storeNames).toEqual(['With offer']);
  });
});
