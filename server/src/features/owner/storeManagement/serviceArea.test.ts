import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { visitorApi } from '../../../../test/apiClient.ts';
import { insertOffers } from '../../../../test/factories/storeRows.ts';
import { BERLIN, createPublishedStore, editStoreAs } from '../../../../test/factories/stores.ts';
import { createUser } from '../../../../test/factories/users.ts';
import { database } from '../../../../test/testServer.ts';
import { roundPosition } from './serviceArea.ts';

const HOME = { lat: 52.486512, lng: 13.439487, address: 'Weserstraße 12' };
const NEIGHBOUR = { lat: 52.4931, lng: 13.4462 };
const ROUNDED = { lat: 52.49, lng: 13.44, address: '' };
const ADMINISTRATOR = { kind: 'administrator', userId: null };

describe('roundPosition', () => {
  it('returns a rounded position unchanged', () => {
    const createDegreesArbitrary = limit => fc.double({ min: -limit, max: limit, noNaN: true });
    const property = fc.property(createDegreesArbitrary(90), createDegreesArbitrary(180), (lat, lng) => {
      const position = roundPosition(lat, lng);
      expect(roundPosition(position.lat, position.lng)).toEqual(position);
    });

    fc.assert(property, { seed: 1, numRuns: 1000 });
  });

  it('keeps cells about a kilometre wide in the far north', () => {
    expect(roundPosition(69.65, 18.947)).toEqual(roundPosition(69.65, 18.973));
  });
});

describe('a service-area store', () => {
  it('is stored exactly as one in the next street is', async () => {
    const owner = await createUser();
    await createPublishedStore(owner, { ...HOME, serviceRadiusKm: 10 });
    await createPublishedStore(owner, { ...NEIGHBOUR, name: 'Cedar Kitchen', serviceRadiusKm: 10 });

    const rows = await database.selectFrom('stores').select(['lat', 'lng', 'address', 'geohash']).distinct().execute();

    expect(rows).toMatchObject([ROUNDED]);
  });

  it('keeps no address or exact pin from a client that does not know service areas', async () => {
    const owner = await createUser();
    const store = await createPublishedStore(owner, { serviceRadiusKm: 10 });

    const response = await owner.api.patch(`/stores/${store.id}`).send(HOME);

    expect(response.body).toMatchObject(ROUNDED);
  });

  it('has its former position and address in no response', async () => {
    const [owner, member] = [await createUser(), await createUser()];
    const store = await createPublishedStore(owner, HOME);
    await insertOffers([store]);
    const offer = await database.selectFrom('offers').select('id').executeTakeFirstOrThrow();
    await member.api.post(`/offers/${offer.id}/claim`);
    const area = `lat=${BERLIN.lat}&lng=${BERLIN.lng}&radius=20`;

    await owner.api.patch(`/stores/${store.id}`).send({ serviceRadiusKm: 10 }).expect(200);

    for (const path of [
      `/stores/${store.id}`,
      `/stores?${area}`,
      `/offers?${area}`,
      `/map/markers?${area}&south=52.4&north=52.6&west=13.3&east=13.5`,
      '/me/claims',
      `/share/stores/${store.id}`,
      `/share/offers/${offer.id}`,
    ]) {
      const { text } = await member.api.get(path).expect(200);
      expect(text, path).toContain(store.name);
      expect(text, path).not.toMatch(new RegExp(`52\\.4865|13\\.4394|Weserstraße|${store.geohash}`));
    }
  });

  it('has no directions on its public page', async () => {
    const store = await createPublishedStore(await createUser(), { serviceRadiusKm: 10 });

    const response = await visitorApi.get(`/share/stores/${store.id}`).expect(200);

    expect(response.text).not.toContain('/maps/dir');
  });

  it('has no position or address in its history, including that of the conversion', async () => {
    const store = await createPublishedStore(await createUser(), HOME);
    await editStoreAs(ADMINISTRATOR, store, { ...NEIGHBOUR, address: 'Weserstraße 14', name: 'Cedar House' });

    await editStoreAs(ADMINISTRATOR, store, { serviceRadiusKm: 10 });

    const revisions = await database.selectFrom('storeRevisions').select('previousValues').execute();
    expect(revisions.flatMap(revision => Object.keys(revision.previousValues)).sort()).toEqual([
      'name',
      'serviceRadiusKm',
    ]);
  });
});
