import { describe, expect, it } from 'vitest';

import { visitorApi } from '../../../../test/apiClient.ts';
import { insertStores } from '../../../../test/factories/storeRows.ts';
import { BERLIN } from '../../../../test/factories/stores.ts';
import { computeDestination } from '../../../../test/geodesy.ts';
import { fetchNearby } from '../../../../test/nearbyRequests.ts';
import { database, setCurrentTime } from '../../../../test/testServer.ts';
import { indexStoreText } from '../../platform/textSearch/textIndex.ts';
import { computeCandidateLimit } from './positionScan.ts';

const MAX_CANDIDATE_COUNT = computeCandidateLimit(20);

const SYDNEY = { lat: -33.87, lng: 151.21 };

async function searchStores(query = {}) {
  const body = await fetchNearby('/stores', query);
  return { ...body, names: body.data.map(store => store.name) };
}

describe('GET /stores ranking', () => {
  it('lists a promoted store before a nearer one', async () => {
    await insertStores([
      { name: 'Near' },
      { name: 'Far', ...computeDestination(BERLIN, 3), promotedUntil: '2100-01-01' },
    ]);

    const { data } = await searchStores();

    expect(data).toMatchObject([
      { name: 'Far', isPromoted: true },
      { name: 'Near', isPromoted: false },
    ]);
  });

  it('orders stores at the same distance by rating', async () => {
    await insertStores([{ name: 'Good', ratingAvg: 4 }, { name: 'Best', ratingAvg: 5 }, { name: 'Unrated' }]);

    const { names } = await searchStores();

    expect(names).toEqual(['Best', 'Good', 'Unrated']);
  });

  it('lists a promoted store first for a prefix with many completions', async () => {
    const description = [...'bcdfghjklmnpqr'].map(letter => `zorvand${letter}o`).join(' ');
    await insertStores([
      { name: 'Near', description },
      { name: 'Far', description, ...computeDestination(BERLIN, 3), promotedUntil: '2100-01-01' },
      { name: 'No match', promotedUntil: '2100-01-01' },
    ]);

    const { names } = await searchStores({ q: 'zorva' });

    expect(names).toEqual(['Far', 'Near']);
  });

  it('does not repeat a store whose promotion ends between two pages', async () => {
    await insertStores([
      { name: 'Regular' },
      { name: 'Promoted', ...computeDestination(BERLIN, 3), promotedUntil: '2027-02-01T10:01Z' },
    ]);
    setCurrentTime('2027-02-01T10:00Z');
    const firstPage = await searchStores({ limit: 1 });

    setCurrentTime('2027-02-01T10:02Z');
    const lastPage = await searchStores({ cursor: firstPage.nextCursor });

    expect([...firstPage.names, ...lastPage.names]).toEqual(['Promoted', 'Regular']);
  });
});

describe('GET /stores with text', () => {
  it('omits prefix matches when a whole word matches', async () => {
    await insertStores([{ name: 'Zorv' }, { name: 'Zorvandel' }]);

    const { names } = await searchStores({ q: 'zorv' });

    expect(names).toEqual(['Zorv']);
  });

  it('falls back to a prefix when the whole word matches only outside the radius', async () => {
    await insertStores([{ name: 'Zorv', ...SYDNEY }, { name: 'Zorvandel' }]);

    const { names } = await searchStores({ q: 'zorv' });

    expect(names).toEqual(['Zorvandel']);
  });

  it('falls back to a prefix when the whole word matches only outside the filters', async () => {
    await insertStores([{ name: 'Zorv' }, { name: 'Zorvandel', category: 'cafe' }]);

    const { names } = await searchStores({ q: 'zorv', category: 'cafe' });

    expect(names).toEqual(['Zorvandel']);
  });

  it("stays at the first page's match level when a stricter match appears", async () => {
    await insertStores([{ name: 'Zorvandel' }, { name: 'Zorvandel North', ...computeDestination(BERLIN, 1) }]);
    const firstPage = await searchStores({ q: 'zorv', limit: 1 });
    await insertStores([{ name: 'Zorv', ...computeDestination(BERLIN, 2) }]);

    const { names } = await searchStores({ q: 'zorv', limit: 1, cursor: firstPage.nextCursor });

    expect(names).toEqual(['Zorvandel North']);
  });

  it('finds a match beyond the candidate limit when every candidate is at the origin', async () => {
    const otherStores = Array.from({ length: MAX_CANDIDATE_COUNT + 1 }, () => ({}));
    await insertStores([...otherStores, { name: 'Zorv', ...computeDestination(BERLIN, 4) }]);

    const { names } = await searchStores({ q: 'zorv' });

    expect(names).toEqual(['Zorv']);
  });

  it('finds a match beyond more tied stores than the candidate limit and a page together', async () => {
    const otherStores = Array.from({ length: 2 * MAX_CANDIDATE_COUNT }, () => computeDestination(BERLIN, 1));
    await insertStores([...otherStores, { name: 'Zorv', ...computeDestination(BERLIN, 4) }]);

    const { names } = await searchStores({ q: 'zorv' });

    expect(names).toEqual(['Zorv']);
  });

  it('names the item that matched', async () => {
    const [store] = await insertStores([{}]);
    const item = { title: 'Falafel wrap', price: 4, currency: 'EUR' };
    await database
      .insertInto('items')
      .values({ ...item, storeId: store.id })
      .execute();
    await indexStoreText(database, store.id);

    const { data } = await searchStores({ q: 'falafel' });

    expect(data).toMatchObject([{ matchedItem: item }]);
  });

  it.each([
    [true, 'lacks a word of the text', 'مطعم الياسمين'],
    [false, 'has every word of the text', 'مطعم الياسمين حلال'],
  ])('sets hasIgnoredWords to %s for a store that %s', async (hasIgnoredWords, _description, name) => {
    await insertStores([{ name }]);

    const { data } = await searchStores({ q: 'مطعم حلال' });

    expect(data).toMatchObject([{ hasIgnoredWords }]);
  });
});

describe('GET /stores input', () => {
  it('reads a subnormal coordinate as zero', async () => {
    await insertStores([{ name: 'Polar', lat: 89, lng: 0 }]);

    const { names } = await searchStores({ lat: 89, lng: 1e-321 });

    expect(names).toEqual(['Polar']);
  });

  it.each([
    ['lat', ''],
    ['lat', '91'],
    ['lng', 'east'],
    ['radius', '0'],
    ['radius', '101'],
    ['cursor', 'e30'],
  ])('rejects %s=%s', async (path, value) => {
    const response = await visitorApi.get('/stores').query({ ...BERLIN, [path]: value });

    expect(response.status).toBe(422);
    expect(response.body.errors).toMatchObject([{ path }]);
  });
});
