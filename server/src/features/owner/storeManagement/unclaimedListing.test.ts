import { describe, expect, it } from 'vitest';

import { visitorApi } from '../../../../test/apiClient.ts';
import { createItem } from '../../../../test/factories/items.ts';
import { createClaim, createOffer, reloadClaim } from '../../../../test/factories/offers.ts';
import { createRating } from '../../../../test/factories/ratings.ts';
import { createOwnershipRequest, createTakenOverStore, postAsAdmin } from '../../../../test/factories/storeRequests.ts';
import { createUnclaimedStore, editStoreAs } from '../../../../test/factories/stores.ts';
import { database } from '../../../../test/testServer.ts';
import { searchStoreNames } from '../../../../test/textSearch.ts';

const OWNER_CHANGES = {
  name: 'Zaynab’s Kitchen',
  description: 'Cooked by Zaynab',
  phone: '030 23125771',
  instagram: '@zaynab',
  halal: 'all',
  address: 'Weserstraße 12',
  lat: 52.4865,
  lng: 13.4394,
  hours: { mon: '09:00-18:00' },
  specialHours: [{ startDate: '2090-02-08', endDate: '2090-03-08', hours: null }],
};

describe.each([
  ['its owner deletes it', ({ owner, store }) => owner.api.delete(`/stores/${store.id}`).expect(204)],
  ['its owner deletes the account', ({ owner }) => owner.api.delete('/me').expect(204)],
  ['an administrator releases it', ({ store }) => postAsAdmin(`stores/${store.id}/release`)],
])('a once-unclaimed store, after %s,', (_description, removeOwner) => {
  it('is the listing that it was before', async () => {
    const store = await createUnclaimedStore({ address: 'Sonnenallee 131', phone: '030 23125131', halal: 'partial' });
    const { body: expectedListing } = await visitorApi.get(`/stores/${store.id}`);
    const { id: requestId, member: owner } = await createOwnershipRequest(store);
    await postAsAdmin(`ownership-requests/${requestId}/approve`);
    await owner.api.patch(`/stores/${store.id}`).send(OWNER_CHANGES).expect(200);
    await owner.api.post(`/stores/${store.id}/unpublish`).expect(200);

    await removeOwner({ owner, store });

    expect((await visitorApi.get(`/stores/${store.id}`)).body).toEqual(expectedListing);
  });

  it("keeps its reviews without the owner's replies", async () => {
    const { owner, store } = await createTakenOverStore();
    const target = { targetType: 'store', targetId: store.id };
    const rating = await createRating(target);
    await owner.api.put(`/ratings/${rating.id}/reply`).send({ text: 'Thank you' }).expect(200);

    await removeOwner({ owner, store });

    expect((await visitorApi.get('/ratings').query(target)).body.data).toMatchObject([{ id: rating.id, reply: null }]);
  });

  it("is not found by the owner's items", async () => {
    const { owner, store } = await createTakenOverStore();
    await createItem(owner, store, { title: 'Qasemiyya' });

    await removeOwner({ owner, store });

    expect(await searchStoreNames('Qasemiyya')).toEqual([]);
  });

  it('has no offers, and their claims are cancelled', async () => {
    const { owner, store } = await createTakenOverStore();
    const { author: member } = await createRating({ targetType: 'store', targetId: store.id });
    const claim = await createClaim(member, await createOffer(owner, store));

    await removeOwner({ owner, store });

    expect((await visitorApi.get(`/stores/${store.id}/offers`)).body.data).toEqual([]);
    expect(await reloadClaim({ member, claim })).toMatchObject({ status: 'cancelled' });
  });

  it("has none of the owner's text in its revisions", async () => {
    const { owner, store } = await createTakenOverStore();
    await owner.api.patch(`/stores/${store.id}`).send(OWNER_CHANGES).expect(200);
    await editStoreAs({ kind: 'administrator', userId: null }, store, { description: '' });

    await removeOwner({ owner, store });

    expect(JSON.stringify(await database.selectFrom('storeRevisions').selectAll().execute())).not.toMatch(/zaynab/i);
  });

  it.each(['hide', 'close'])('stays unpublished after an earlier decision to %s it', async action => {
    const { owner, store } = await createTakenOverStore();
    await postAsAdmin(`stores/${store.id}/${action}`, { reason: 'Fraud' });

    await removeOwner({ owner, store });

    expect((await visitorApi.get(`/stores/${store.id}`)).status).toBe(404);
  });
});
