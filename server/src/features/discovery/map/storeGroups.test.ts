import { describe, expect, it } from 'vitest';

import { ALWAYS_OPEN, insertOffers, insertUnindexedStores } from '../../../../test/factories/storeRows.ts';
import { BERLIN } from '../../../../test/factories/stores.ts';
import { computeDestination } from '../../../../test/geodesy.ts';
import { fetchNearby } from '../../../../test/nearbyRequests.ts';
import { DENSE_VIEW_STORE_COUNT } from './mapQueries.ts';
import { SAMPLE_SIZES } from './storeGroups.ts';

const DENSE_STORE_COUNT = SAMPLE_SIZES.mapIndex + 100;
const PROBE_CASES = [
  ['after a sample', DENSE_STORE_COUNT],
  ['without a sample', DENSE_VIEW_STORE_COUNT + 1],
];

async function listMarkers(query = {}) {
  const body = await fetchNearby('/map/markers', query);
  return {
    clusters: body.data.filter(marker => marker.kind === 'cluster'),
    storeNames: body.data.filter(marker => marker.kind === 'store').map(marker => marker.name),
  };
}

/** Inserts stores within 100 m of `center`, by default more than a sample holds. */
function insertDenseStores(center = BERLIN, columns = {}, storeCount = DENSE_STORE_COUNT) {
  return insertUnindexedStores(
    Array.from({ length: storeCount }, (_, index) => ({
      ...columns,
      ...computeDestination(center, (0.1 * index) / storeCount, index),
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

  it.each(PROBE_CASES)('finds the one open store among the closed ones, %s', async (_description, storeCount) => {
    await insertDenseStores(BERLIN, {}, storeCount);
    await insertUnindexedStores([{ name: 'Open', hours: ALWAYS_OPEN }]);

    expect(await listMarkers({ openNow: true })).toEqual({ clusters: [], storeNames: ['Open'] });
  });

  it('counts the matches of a filter exactly when they are fewer than a sample', async () => {
    await insertDenseStores(BERLIN, { halal: 'all' }, SAMPLE_SIZES.filterIndex - 1);
    await insertDenseStores(BERLIN, { halal: 'no' });

    const { clusters } = await listMarkers({ halal: true });

    expect(clusters).toMatchObject([{ count: SAMPLE_SIZES.filterIndex - 1, isCountExact: true }]);
  });

  it("gives the sampled matches of a filter as a cluster's minimum", async () => {
    await insertDenseStores(BERLIN, { halal: 'all' });

    const { clusters } = await listMarkers({ halal: true });

    expect(clusters).toMatchObject([{ count: SAMPLE_SIZES.filterIndex, isCountExact: false }]);
  });

  it.each(PROBE_CASES)(
    'finds the distant match of a filter that most stores pass, %s',
    async (_description, storeCount) => {
      await insertDenseStores(BERLIN, { halal: 'all' }, storeCount);
      await insertUnindexedStores([
        { name: 'Halal', halal: 'all', ...computeDestination(BERLIN, 4, 0) },
        { name: 'Not halal', halal: 'no', ...computeDestination(BERLIN, 4, 180) },
      ]);

      const { storeNames } = await listMarkers({ halal: true });

      expect(storeNames).toEqual(['Halal']);
    },
  );

  it('applies text outside the sample', async () => {
    await insertDenseStores(BERLIN, { textTerms: '+falafel' });
    await insertUnindexedStores([
      { name: 'Falafel', textTerms: '+falafel', ...computeDestination(BERLIN, 4, 0) },
      { name: 'Bakery', textTerms: '+bakery', ...computeDestination(BERLIN, 4, 180) },
    ]);

    const { storeNames } = await listMarkers({ q: 'فلافل' });

    expect(storeNames).toEqual(['Falafel']);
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
