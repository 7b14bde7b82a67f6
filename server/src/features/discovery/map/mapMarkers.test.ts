import { describe, expect, it } from 'vitest';

import { visitorApi } from '../../../../test/apiClient.ts';
import { insertStores } from '../../../../test/factories/storeRows.ts';
import { BERLIN } from '../../../../test/factories/stores.ts';
import { computeDestination, computeHaversineKm } from '../../../../test/geodesy.ts';
import { fetchNearby } from '../../../../test/nearbyRequests.ts';

/** 13.5 by 24 km around BERLIN, the shape of a phone's map. */
const CITY_VIEWPORT = { south: 52.412, west: 13.305, north: 52.628, east: 13.505 };
const CITY_KM_PER_DP = 13.5 / 390;

async function listMarkers(query = {}) {
  const body = await fetchNearby('/map/markers', query);
  return body.data;
}

/** Spreads 800 stores evenly over CITY_VIEWPORT. */
function insertStoreGrid(getColumns = () => ({})) {
  return insertStores(
    Array.from({ length: 800 }, (_, index) => ({
      lat: 52.413 + Math.floor(index / 20) * 0.0055,
      lng: 13.306 + (index % 20) * 0.0104,
      ...getColumns(index),
    })),
  );
}

describe('GET /map/markers', () => {
  it('returns a store marker for a store with no neighbour', async () => {
    const [store] = await insertStores([{ name: 'Alone' }]);

    expect(await listMarkers()).toEqual([
      { kind: 'store', id: store.id, name: 'Alone', ...BERLIN, isPromoted: false, serviceRadiusKm: null },
    ]);
  });

  it('clusters stores whose markers would overlap', async () => {
    await insertStores([
      { lat: 52.52, lng: 13.4 },
      { lat: 52.522, lng: 13.404 },
    ]);

    expect(await listMarkers()).toMatchObject([
      {
        kind: 'cluster',
        count: 2,
        isCountExact: true,
        lat: expect.closeTo(52.521, 6),
        lng: expect.closeTo(13.402, 6),
        bounds: { south: 52.52, west: 13.4, north: 52.522, east: 13.404 },
        listRadius: null,
      },
    ]);
  });

  it('splits a cluster when the viewport is its bounds', async () => {
    await insertStores([BERLIN, computeDestination(BERLIN, 0.05, 45)]);
    const [cluster] = await listMarkers();

    expect(await listMarkers(cluster.bounds)).toMatchObject([{ kind: 'store' }, { kind: 'store' }]);
  });

  it('gives stores at identical coordinates a radius that lists them', async () => {
    await insertStores([BERLIN, BERLIN, BERLIN]);
    const [{ lat, lng, listRadius }] = await listMarkers();

    const response = await visitorApi.get('/stores').query({ lat, lng, radius: listRadius });

    expect(response.body.data).toHaveLength(3);
  });

  it('returns at most 200 markers for a dense city', async () => {
    await insertStoreGrid(index => ({ promotedUntil: index % 7 === 0 ? '2100-01-01' : null }));

    const markers = await listMarkers({ radius: 25, ...CITY_VIEWPORT });

    expect(markers.length).toBeLessThanOrEqual(200);
  });

  it('counts every store of a dense city once', async () => {
    await insertStoreGrid(index => ({ promotedUntil: index % 7 === 0 ? '2100-01-01' : null }));

    const markers = await listMarkers({ radius: 25, ...CITY_VIEWPORT });

    expect(markers.reduce((storeCount, marker) => storeCount + (marker.count ?? 1), 0)).toBe(800);
  });

  it('keeps markers at least 44 dp apart', async () => {
    await insertStoreGrid();

    const markers = await listMarkers({ radius: 25, ...CITY_VIEWPORT });

    const distancesKm = markers.flatMap((marker, index) =>
      markers.slice(0, index).map(other => computeHaversineKm(marker, other)),
    );
    expect(markers.length).toBeGreaterThan(20);
    expect(Math.min(...distancesKm) / CITY_KM_PER_DP).toBeGreaterThan(44);
  });

  it.each([
    ['keeps a promoted store as its own pin', '2100-01-01', ['cluster', 'store']],
    ['clusters a store whose promotion has expired', '2020-01-01', ['cluster']],
  ])('%s beside a cluster', async (_behavior, promotedUntil, expectedKinds) => {
    await insertStores([BERLIN, BERLIN, { ...computeDestination(BERLIN, 1), promotedUntil }]);

    const markers = await listMarkers();

    expect(markers.map(marker => marker.kind)).toEqual(expectedKinds);
  });

  it('keeps a promoted store as its own pin in the middle of a cluster', async () => {
    await insertStores([BERLIN, BERLIN, { ...computeDestination(BERLIN, 0.1), promotedUntil: '2100-01-01' }]);

    expect(await listMarkers()).toMatchObject([{ count: 2, hasPromotedStore: false }, { isPromoted: true }]);
  });

  it('marks the cluster of a promoted store whose pin would cover another store', async () => {
    await insertStores([BERLIN, { ...BERLIN, promotedUntil: '2100-01-01' }]);

    expect(await listMarkers()).toMatchObject([{ kind: 'cluster', count: 2, hasPromotedStore: true }]);
  });

  it.each([
    ['that is a draft', { status: 'draft' }, {}],
    ['outside the radius', computeDestination(BERLIN, 6), CITY_VIEWPORT],
    ['outside the viewport', computeDestination(BERLIN, 10, 90), { radius: 25, ...CITY_VIEWPORT }],
    ['in another category', { category: 'cafe' }, { category: 'grocery' }],
    ['that is not promoted when promoted is set', {}, { promoted: true }],
    ['without an offer when hasOffer is set', {}, { hasOffer: true }],
    ['of unknown halal status when halal is set', {}, { halal: true }],
    ['that lacks one of two attributes', { attributes: ['delivery'] }, { attribute: ['delivery', 'takeaway'] }],
    ['that does not match the text', {}, { q: 'zorv' }],
  ])('omits a store %s', async (_description, columns, query) => {
    await insertStores([columns]);

    expect(await listMarkers(query)).toEqual([]);
  });

  it('returns a store that matches halal and an attribute', async () => {
    await insertStores([{ halal: 'partial', attributes: ['delivery', 'takeaway'] }]);

    expect(await listMarkers({ halal: true, attribute: 'delivery' })).toHaveLength(1);
  });

  it('gives the service radius of a store whose position is approximate', async () => {
    await insertStores([{ serviceRadiusKm: 15 }]);

    expect(await listMarkers()).toMatchObject([{ serviceRadiusKm: 15 }]);
  });

  it('falls back to a prefix when no whole word matches inside the radius', async () => {
    await insertStores([{ name: 'Zorv', ...computeDestination(BERLIN, 50) }, { name: 'Zorvandel' }, { name: 'Other' }]);

    expect(await listMarkers({ q: 'zorv' })).toMatchObject([{ name: 'Zorvandel' }]);
  });

  it('does not fall back when the whole word matches inside the radius but outside the viewport', async () => {
    await insertStores([{ name: 'Zorv', ...computeDestination(BERLIN, 10, 90) }, { name: 'Zorvandel' }]);

    expect(await listMarkers({ q: 'zorv', radius: 25, ...CITY_VIEWPORT })).toEqual([]);
  });

  it('returns both sides of a viewport that crosses the antimeridian', async () => {
    await insertStores([179.98, -179.98, -179.9].map(lng => ({ lat: -16.8, lng })));
    const viewport = { south: -16.85, west: 179.95, north: -16.75, east: -179.95 };

    const markers = await listMarkers({ lat: -16.8, lng: 180, radius: 25, ...viewport });

    expect(new Set(markers.map(marker => marker.lng))).toEqual(new Set([179.98, -179.98]));
  });

  it('finds a store on the far side of a pole', async () => {
    await insertStores([{ name: 'Polar', lat: -89.99, lng: -170 }]);

    expect(await listMarkers({ lat: -89.99, lng: 10 })).toMatchObject([{ name: 'Polar' }]);
  });

  it.each([
    ['lacks an edge', { ...CITY_VIEWPORT, east: undefined }, 'east'],
    ['has south above north', { ...CITY_VIEWPORT, south: 53 }, 'south'],
  ])('rejects a viewport that %s', async (_description, viewport, path) => {
    const response = await visitorApi.get('/map/markers').query({ ...BERLIN, ...viewport });

    expect(response.status).toBe(422);
    expect(response.body.errors).toMatchObject([{ path }]);
  });
});
