import { describe, expect, it } from 'vitest';

import { insertStores } from '../../../../test/factories/storeRows.ts';
import { computeDestination } from '../../../../test/geodesy.ts';
import { fetchNearby } from '../../../../test/nearbyRequests.ts';

/** Four regions meet here, and at this latitude they are narrow. */
const REGION_CORNER = { lat: 68.90625, lng: 12.65625 };
/** More than the scan of the nearest stores tests. */
const NEARER_STORE_COUNT = 100;
const BEARINGS = [45, 135, 225, 315];

describe('the keys of stores_search_index', () => {
  it.each([
    ['a few regions', 5],
    ['more regions than one scan takes', 100],
  ])('find a word and a fact in each region of an area with %s', async (_name, radius) => {
    await insertStores(
      BEARINGS.flatMap(bearing => [
        { name: 'Zorvandel', halal: 'all', ...computeDestination(REGION_CORNER, radius / 2, bearing) },
        { name: 'Zorvandel', halal: 'no', ...computeDestination(REGION_CORNER, radius / 2, bearing) },
      ]),
    );

    const { data } = await fetchNearby('/map/markers', { ...REGION_CORNER, radius, q: 'Zorvandel', halal: true });

    expect(data.map(marker => marker.kind)).toEqual(BEARINGS.map(() => 'store'));
  });

  it('exclude a term in an area with more regions than one scan takes', async () => {
    const distantPosition = computeDestination(REGION_CORNER, 50, 45);
    await insertStores([
      ...[...Array(NEARER_STORE_COUNT).keys()].map(index => ({
        halal: 'all',
        ...computeDestination(REGION_CORNER, index / 100),
      })),
      { name: 'Not halal', halal: 'no', ...distantPosition },
      { name: 'Unknown', ...distantPosition },
    ]);

    const { data } = await fetchNearby('/stores', { ...REGION_CORNER, radius: 100, q: 'halal', halalUnknown: true });

    expect(data.map(store => store.name)).toEqual(['Unknown']);
  });
});
