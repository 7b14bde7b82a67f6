import { describe, expect, it } from 'vitest';

import { insertStores } from '../../../../test/factories/storeRows.ts';
import { computeDestination } from '../../../../test/geodesy.ts';
import { fetchNearby } from '../../../../test/nearbyRequests.ts';

/** Four regions meet here, and at this latitude they are narrow. */
const REGION_CORNER = { lat: 68.90625, lng: 12.65625 };
const BEARINGS = [45, 135, 225, 315];

describe('the keys of stores_search_index', () => {
  it.each([
    ['a few regions', 5],
    ['too many regions to list', 100],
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
});
