import { describe, expect, it } from 'vitest';

import { insertOffers, insertStores } from '../../../../test/factories/storeRows.ts';
import { BERLIN } from '../../../../test/factories/stores.ts';
import { computeDestination } from '../../../../test/geodesy.ts';
import { fetchNearby } from '../../../../test/nearbyRequests.ts';
import { setCurrentTime } from '../../../../test/testServer.ts';
import { SPARSE_CANDIDATE_LIMIT } from './filterIndexSearch.ts';
import { computeCandidateLimit } from './positionScan.ts';

const MAX_CANDIDATE_COUNT = computeCandidateLimit(20);

async function listStoreNames(query) {
  const body = await fetchNearby('/stores', query);
  return body.data.map(store => store.name);
}

describe('GET /stores?openNow=true', () => {
  it.each([
    ['Friday 18:00-02:00 on Saturday at 01:30', { fri: '18:00-02:00' }, '2027-02-06T01:30+01:00'],
    ['Sunday 18:00-02:00 on Monday at 01:30', { sun: '18:00-02:00' }, '2027-02-08T01:30+01:00'],
    ['09:00-18:00 at 09:00 summer time', { mon: '09:00-18:00' }, '2027-07-05T09:00+02:00'],
    ['09:00-18:00 at 17:59:59', { mon: '09:00-18:00' }, '2027-02-01T17:59:59+01:00'],
  ])('lists a store open %s', async (_description, hours, currentTime) => {
    await insertStores([{ name: 'Open', hours }]);
    setCurrentTime(currentTime);

    expect(await listStoreNames({ openNow: true })).toEqual(['Open']);
  });

  it.each([
    ['open 09:00-18:00 at 17:30 London time', { mon: '09:00-18:00' }, '2027-02-01T17:30Z'],
    ['open 09:00-18:00 at 18:00', { mon: '09:00-18:00' }, '2027-02-01T18:00+01:00'],
    ['with unknown hours', {}, '2027-02-01T12:00+01:00'],
  ])('omits a Berlin store %s', async (_description, hours, currentTime) => {
    await insertStores([{ hours }]);
    setCurrentTime(currentTime);

    expect(await listStoreNames({ openNow: true })).toEqual([]);
  });

  it.each([
    ['Casablanca', { lat: 33.57, lng: -7.59 }, '2027-01-18T09:30Z'],
    ['Vancouver', { lat: 49.28, lng: -123.12 }, '2027-01-18T09:30-07:00'],
    ['Edmonton', { lat: 53.55, lng: -113.49 }, '2027-01-18T09:30-06:00'],
  ])('follows the current rules of %s in the filter and the status', async (_city, position, currentTime) => {
    await insertStores([{ hours: { mon: '09:00-10:00' }, ...position }]);
    setCurrentTime(currentTime);

    const body = await fetchNearby('/stores', { ...position, openNow: true });

    expect(body.data).toMatchObject([{ openStatus: { isOpen: true } }]);
  });

  it("uses each store's own time zone when the radius spans two", async () => {
    const hours = { mon: '09:00-18:00' };
    const badajoz = { lat: 38.88, lng: -6.8 };
    await insertStores([
      { name: 'Spain', hours, ...badajoz },
      { name: 'Portugal', hours, lat: 38.84, lng: -7.59 },
    ]);
    setCurrentTime('2027-02-01T17:30Z');

    expect(await listStoreNames({ ...badajoz, radius: 100, openNow: true })).toEqual(['Portugal']);
  });
});

describe('GET /stores?hasOffer=true', () => {
  it('lists only the store with an active offer', async () => {
    const [store] = await insertStores([{ name: 'With offer' }, { name: 'Without offer' }]);
    await insertOffers([store]);

    expect(await listStoreNames({ hasOffer: true })).toEqual(['With offer']);
  });

  it('finds an offer beyond the candidate limit', async () => {
    const nearerStores = Array(2 * MAX_CANDIDATE_COUNT)
      .fill()
      .map((_, index) => computeDestination(BERLIN, index / 1000));
    const [store] = await insertStores([{ name: 'With offer', ...computeDestination(BERLIN, 4) }, ...nearerStores]);
    await insertOffers([store]);

    expect(await listStoreNames({ hasOffer: true })).toEqual(['With offer']);
  });

  it.each([
    ['has not started', { startsAt: '2099-01-01' }],
    ['has ended', { endsAt: '2021-01-01' }],
    ['is fully claimed', { maxClaims: 1, claimCount: 1 }],
  ])('omits a store whose offer %s', async (_description, offerColumns) => {
    await insertOffers(await insertStores([{}]), offerColumns);

    expect(await listStoreNames({ hasOffer: true })).toEqual([]);
  });
});

describe('GET /stores?halal=true without a promoted match', () => {
  it.each([SPARSE_CANDIDATE_LIMIT - 1, SPARSE_CANDIDATE_LIMIT + 1])(
    'lists the nearest of %i stores first',
    async storeCount => {
      await insertStores(
        Array.from({ length: storeCount }, (_, index) => ({
          name: `Store ${storeCount - index}`,
          halal: 'all',
          ...computeDestination(BERLIN, (storeCount - index) / 100),
        })),
      );

      expect(await listStoreNames({ halal: true, limit: 2 })).toEqual(['Store 1', 'Store 2']);
    },
  );
});

describe('GET /stores?promoted=true', () => {
  it('lists only the store whose promotion is running', async () => {
    await insertStores([
      { name: 'Running', promotedUntil: '2100-01-01' },
      { name: 'Expired', promotedUntil: '2020-01-01' },
      { name: 'Never promoted' },
    ]);

    expect(await listStoreNames({ promoted: true })).toEqual(['Running']);
  });
});

describe('GET /stores with a filter switched off', () => {
  it.each([{ openNow: false }, { hasOffer: false }, { promoted: false }, { q: ' ' }])('ignores %o', async query => {
    await insertStores([{ name: 'Any store' }]);

    expect(await listStoreNames(query)).toEqual(['Any store']);
  });
});
