import { describe, expect, it } from 'vitest';

import { createClaim, createStoreWithOffer } from '../../../../test/factories/offers.ts';
import { insertOffers } from '../../../../test/factories/storeRows.ts';
import { createUser } from '../../../../test/factories/users.ts';

describe('PATCH /offers/:id', () => {
  it('changes the discount before the first claim', async () => {
    const { owner, offer } = await createStoreWithOffer();

    const response = await owner.api.patch(`/offers/${offer.id}`).send({ value: '٣٠' });

    expect(response.body).toEqual({ ...offer, value: 30 });
  });

  it('refuses another discount after the first claim', async () => {
    const { owner, offer } = await createStoreWithOffer({ value: 20 });
    await createClaim(await createUser(), offer);

    const response = await owner.api.patch(`/offers/${offer.id}`).send({ value: 10 });

    expect(response.body.code).toBe('offer_discount_locked');
  });

  it('accepts other changes with the same discount after the first claim', async () => {
    const { owner, offer } = await createStoreWithOffer({ value: 20 });
    await createClaim(await createUser(), offer);

    const response = await owner.api
      .patch(`/offers/${offer.id}`)
      .send({ title: 'Brunch', value: '20', currency: 'EUR' });

    expect(response.body.title).toBe('Brunch');
  });

  it('refuses a limit below the number of claims', async () => {
    const { owner, offer } = await createStoreWithOffer();
    await createClaim(await createUser(), offer);
    await createClaim(await createUser(), offer);

    const response = await owner.api.patch(`/offers/${offer.id}`).send({ maxClaims: 1 });

    expect(response.body.errors).toEqual([{ path: 'maxClaims', code: 'too_small', limit: 2 }]);
  });

  it('refuses to extend an ended offer of a store that has 50 others', async () => {
    const { owner, store, offer } = await createStoreWithOffer();
    await owner.api.post(`/offers/${offer.id}/end`).expect(200);
    await insertOffers(Array(50).fill(store));

    const response = await owner.api.patch(`/offers/${offer.id}`).send({ endsAt: '2100-01-01' });

    expect(response.body.code).toBe('offer_limit_reached');
  });
});

describe('POST /offers/:id/end', () => {
  it('makes open claims expire', async () => {
    const { owner, offer } = await createStoreWithOffer();
    const member = await createUser();
    const claim = await createClaim(member, offer);

    await owner.api.post(`/offers/${offer.id}/end`).expect(200);

    expect((await member.api.get(`/me/claims/${claim.id}`)).body.status).toBe('expired');
  });

  it('ends an offer that has not started', async () => {
    const { owner, offer } = await createStoreWithOffer({ startsAt: '2099-01-01' });

    const response = await owner.api.post(`/offers/${offer.id}/end`);

    expect(response.body.state).toBe('ended');
  });
});

describe('DELETE /offers/:id', () => {
  it('refuses an offer with an open claim', async () => {
    const { owner, offer } = await createStoreWithOffer();
    await createClaim(await createUser(), offer);

    const response = await owner.api.delete(`/offers/${offer.id}`);

    expect(response.body.code).toBe('offer_has_open_claims');
  });

  it('deletes an offer whose claims are all redeemed', async () => {
    const { owner, store, offer } = await createStoreWithOffer();
    const { code } = await createClaim(await createUser(), offer);
    await owner.api.post(`/stores/${store.id}/redemptions`).send({ code }).expect(201);

    await owner.api.delete(`/offers/${offer.id}`).expect(204);

    expect((await owner.api.get(`/offers/${offer.id}`)).status).toBe(404);
  });
});

describe("another owner's offer", () => {
  it.each([
    ['patch', ''],
    ['delete', ''],
    ['post', '/end'],
  ])('refuses %s /offers/:id%s', async (method, pathSuffix) => {
    const { offer } = await createStoreWithOffer();
    const member = await createUser();

    const response = await member.api[method](`/offers/${offer.id}${pathSuffix}`).send({ title: 'Mine' });

    expect(response.status).toBe(403);
  });
});
