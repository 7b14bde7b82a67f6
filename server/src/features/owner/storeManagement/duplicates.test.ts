import { describe, expect, it } from 'vitest';

import { BERLIN, createUnclaimedStore } from '../../../../test/factories/stores.ts';
import { database } from '../../../../test/testServer.ts';
import { isSameName, parseName } from './duplicateNames.ts';
import { findDuplicate, findDuplicates } from './duplicates.ts';

const METERS_PER_DEGREE = 111_195;

describe('isSameName', () => {
  it.each([
    ['ALSHAMI الشامي', 'Al Shami'],
    ['مطعم الشامي', 'Al-Shami Restaurant'],
    ['مطعم بيت الياسمين', 'بيت الياسمين'],
    ['مطعم ومقهى النخيل', 'مَطعم النخيل الذهبي'],
    ['Café Beyrouth', 'BEYROUTH'],
    ['Maroush', 'Maroush Express'],
    ['Cedar House', 'Cedarhouse'],
    ['Halal Food', 'halal food'],
  ])('matches %s and %s', (first, second) => {
    expect(isSameName(parseName(first), parseName(second))).toBe(true);
  });

  it.each([
    ['مطعم الشام', 'مطعم بغداد'],
    ['مطعم', 'مطعم بغداد'],
    ['Al Noor Restaurant', 'Al Amir Restaurant'],
    ['Ali', 'Alibaba'],
    ['مخبز الأمل Bakery', 'مخبز النور Bakery'],
    ['Kiosk 1', 'Kiosk 2'],
  ])('distinguishes %s from %s', (first, second) => {
    expect(isSameName(parseName(first), parseName(second))).toBe(false);
  });
});

describe('findDuplicates', () => {
  it('matches within 50 m only', async () => {
    const { id, name } = await createUnclaimedStore();
    const candidates = [51, 49].map(meters => ({ name, ...BERLIN, lat: BERLIN.lat + meters / METERS_PER_DEGREE }));

    expect(await findDuplicates(database, candidates)).toEqual([undefined, { id, name }]);
  });

  it('does not match a store with itself', async () => {
    const store = await createUnclaimedStore();

    expect(await findDuplicate(database, store)).toBeUndefined();
  });
});
