import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { visitorApi } from '../../../../test/apiClient.ts';
import { ALWAYS_OPEN, insertOffers, insertStores } from '../../../../test/factories/storeRows.ts';
import { BERLIN } from '../../../../test/factories/stores.ts';
import { computeDestination, computeHaversineKm } from '../../../../test/geodesy.ts';
import { computeCandidateLimit } from './positionScan.ts';

const MAX_CANDIDATE_COUNT = computeCandidateLimit(20);

const SEED = 20270201;
const RUNNING_PROMOTION = '2100-01-01';
const EXPIRED_PROMOTION = '2020-01-01';
// A past year, so that these special hours do not affect openNow.
const RAMADAN = { startDate: '2025-03-01', endDate: '2025-03-29' };
const RAMADAN_TIME = '2025-03-15T03:30:00Z';

// Each tier exceeds the candidate limit, and too few of its candidates have the rare word to fill a page.
const STORE_COUNT = 8 * MAX_CANDIDATE_COUNT;
const COMMON_WORD = 'zorvandel';
const RARE_WORD = 'quimblet';
const COMMON_ATTRIBUTES = ['delivery', 'takeaway'];
const RARE_ATTRIBUTE = 'prayer_space';

function createCoordinatesArbitrary(center, maxDistanceMeters) {
  return fc
    .noBias(fc.tuple(fc.integer({ min: 1, max: maxDistanceMeters }), fc.nat(359_999)))
    .map(([meters, millidegrees]) => computeDestination(center, meters / 1000, millidegrees / 1000));
}

function isOpenInRamadan({ hours, specialHours: [range] }) {
  return range ? range.hours !== null : hours === ALWAYS_OPEN;
}

async function insertRandomStores(center) {
  // There are fewer locations than stores, so many stores have equal coordinates.
  const locations = fc.sample(createCoordinatesArbitrary(center, 20_000), { seed: SEED, numRuns: STORE_COUNT / 2 });
  const storeArbitrary = fc.record({
    id: fc.uuid({ version: 4 }),
    location: fc.constantFrom(...locations),
    name: fc.oneof(
      { arbitrary: fc.constantFrom(COMMON_WORD, 'Jasmine'), weight: 30 },
      { arbitrary: fc.constant(RARE_WORD), weight: 1 },
    ),
    category: fc.constantFrom('cafe', 'cafe', 'grocery'),
    status: fc.constantFrom('draft', 'hidden', ...Array(18).fill('published')),
    promotedUntil: fc.constantFrom(null, EXPIRED_PROMOTION, RUNNING_PROMOTION),
    halal: fc.constantFrom('all', 'partial', 'no', ...Array(7).fill(null)),
    attributes: fc.oneof(
      { arbitrary: fc.subarray(COMMON_ATTRIBUTES), weight: 15 },
      { arbitrary: fc.constant(['delivery', RARE_ATTRIBUTE]), weight: 1 },
    ),
    serviceRadiusKm: fc.constantFrom(5, 12, 50, ...Array(12).fill(null)),
    ratingAvg: fc.constantFrom(0, 13 / 3, 5),
    hours: fc.constantFrom({}, ALWAYS_OPEN),
    specialHours: fc.constantFrom([], [{ ...RAMADAN, hours: '00:00-24:00' }], [{ ...RAMADAN, hours: null }]),
  });
  const samples = fc.sample(fc.noBias(storeArbitrary), { seed: SEED, numRuns: STORE_COUNT });

  const rows = await insertStores(samples.map(({ location, ...columns }) => ({ ...columns, ...location })));
  const stores = rows.map((row, index) => ({
    ...row,
    hasOffer: index % 3 === 0,
    isOpenInRamadan: isOpenInRamadan(samples[index]),
    isPromoted: row.promotedUntil === RUNNING_PROMOTION,
  }));
  await insertOffers(stores.filter(store => store.hasOffer));
  return stores;
}

function createQueryArbitrary(center) {
  const filterArbitrary = fc.constantFrom(false, false, false, true);
  const queryArbitrary = fc.record({
    origin: createCoordinatesArbitrary(center, 5000),
    radius: fc.constantFrom(1, 5, 10, 25, 100),
    q: fc.constantFrom(undefined, COMMON_WORD, RARE_WORD, RARE_WORD),
    category: fc.constantFrom(undefined, undefined, 'cafe'),
    attribute: fc.constantFrom(undefined, undefined, undefined, [RARE_ATTRIBUTE], COMMON_ATTRIBUTES),
    halal: filterArbitrary,
    hasOffer: filterArbitrary,
    openNow: filterArbitrary,
    openAt: fc.constantFrom(undefined, undefined, undefined, RAMADAN_TIME),
    promoted: filterArbitrary,
    limit: fc.integer({ min: 1, max: 50 }),
  });
  // Only the rare word gets small pages, which keeps the number of requests low.
  return fc
    .noBias(queryArbitrary)
    .map(({ origin, ...query }) => ({ ...query, ...origin, limit: query.q === RARE_WORD ? query.limit : 50 }));
}

function isInsideRadius(store, query) {
  return store.distanceKm <= query.radius;
}

function servesFromOutsideRadius(store, query) {
  return !isInsideRadius(store, query) && store.serviceRadiusKm !== null && store.distanceKm <= store.serviceRadiusKm;
}

function rankByBruteForce(stores, query, isInArea = isInsideRadius) {
  return stores
    .map(store => ({ ...store, distanceKm: computeHaversineKm(query, store) }))
    .filter(store => store.status === 'published' && isInArea(store, query))
    .filter(store => !query.q || store.name === query.q)
    .filter(store => !query.category || store.category === query.category)
    .filter(store => !query.attribute || query.attribute.every(attribute => store.attributes.includes(attribute)))
    .filter(store => !query.halal || ['all', 'partial'].includes(store.halal))
    .filter(store => !query.hasOffer || store.hasOffer)
    .filter(store => !query.openNow || store.hours === ALWAYS_OPEN)
    .filter(store => !query.openAt || store.isOpenInRamadan)
    .filter(store => !query.promoted || store.isPromoted)
    .toSorted(
      (first, second) =>
        second.isPromoted - first.isPromoted ||
        first.distanceKm - second.distanceKm ||
        second.ratingAvg - first.ratingAvg ||
        (first.id < second.id ? -1 : 1),
    );
}

async function fetchAllPages(path, query) {
  const { body } = await visitorApi.get(path).query(query).expect(200);
  return body.nextCursor
    ? [...body.data, ...(await fetchAllPages(path, { ...query, cursor: body.nextCursor }))]
    : body.data;
}

function formatResult({ id, isPromoted, distanceKm }) {
  return `${id} ${isPromoted ? 'promoted' : 'regular'} ${distanceKm.toFixed(4)} km`;
}

describe('GET /stores over all pages', () => {
  it.each([
    ['Berlin', BERLIN],
    ['the antimeridian', { lat: -16.8, lng: 180 }],
    ['the equator at the prime meridian', { lat: 0, lng: 0 }],
    ['the North Pole', { lat: 90, lng: 0 }],
  ])('equals a brute-force haversine ranking around %s', async (_name, center) => {
    const stores = await insertRandomStores(center);

    await fc.assert(
      fc.asyncProperty(createQueryArbitrary(center), async query => {
        const results = await fetchAllPages('/stores', query);

        expect(results.map(formatResult)).toEqual(rankByBruteForce(stores, query).map(formatResult));
      }),
      { seed: SEED, numRuns: 40, endOnFailure: true },
    );
  });
});

describe('GET /service-area-stores over all pages', () => {
  it.each([
    ['Berlin', BERLIN],
    ['the antimeridian', { lat: -16.8, lng: 180 }],
  ])('equals a brute-force haversine ranking around %s', async (_name, center) => {
    const stores = await insertRandomStores(center);

    await fc.assert(
      fc.asyncProperty(createQueryArbitrary(center), async query => {
        const results = await fetchAllPages('/service-area-stores', query);

        const expectedStores = rankByBruteForce(stores, query, servesFromOutsideRadius);
        expect(results.map(formatResult)).toEqual(expectedStores.map(formatResult));
      }),
      { seed: SEED, numRuns: 40, endOnFailure: true },
    );
  });
});
