import { describe, expect, it } from 'vitest';

import { createClaim, createOffer, createStoreWithOffer } from '../../../../test/factories/offers.ts';
import { createDraftStore } from '../../../../test/factories/stores.ts';
import { createUser } from '../../../../test/factories/users.ts';
import { database, setCurrentTime } from '../../../../test/testServer.ts';

describe('POST /offers/:id/claim', () => {
  it('returns a six-digit code', async () => {
    const { offer } = await createStoreWithOffer();

    const claim = await createClaim(await createUser(), offer);

    expect(claim.code).toMatch(/^\d{6}$/);
  });

  it('gives exactly 5 claims to 50 members who claim a 5-claim offer at once', async () => {
    const { offer } = await createStoreWithOffer({ maxClaims: 5 });
    const members = await Promise.all(Array.from({ length: 50 }, () => createUser()));

    const responses = await Promise.all(members.map(member => member.api.post(`/offers/${offer.id}/claim`)));

    expect(responses.filter(response => response.status === 201)).toHaveLength(5);
    expect(responses.filter(response => response.body.code === 'offer_inactive')).toHaveLength(45);
    expect(await database.selectFrom('claims').select('id').execute()).toHaveLength(5);
  });

  it('gives one code to a member who claims 10 times at once', async () => {
    const { offer } = await createStoreWithOffer();
    const member = await createUser();

    const claims = await Promise.all(Array.from({ length: 10 }, () => createClaim(member, offer)));

    expect(new Set(claims.map(claim => claim.code)).size).toBe(1);
    expect((await member.api.get(`/offers/${offer.id}`)).body.claimCount).toBe(1);
  });

  it('returns the existing claim of a fully claimed offer', async () => {
    const { offer } = await createStoreWithOffer({ maxClaims: 1 });
    const member = await createUser();
    const firstClaim = await createClaim(member, offer);

    expect(await createClaim(member, offer)).toEqual(firstClaim);
  });

  it("refuses the store's owner", async () => {
    const { owner, offer } = await createStoreWithOffer();

    const response = await owner.api.post(`/offers/${offer.id}/claim`);

    expect(response.body.code).toBe('own_offer');
  });

  it.each([
    ['2027-03-02T09:59:59.999Z', 409],
    ['2027-03-02T10:00:00.000Z', 201],
    ['2027-03-03T10:00:00.000Z', 409],
  ])('at %s, answers %i for an offer from 10:00 on 2 March to 10:00 on 3 March', async (time, expectedStatus) => {
    setCurrentTime('2027-03-01');
    const { offer } = await createStoreWithOffer({ startsAt: '2027-03-02T10:00:00Z', endsAt: '2027-03-03T10:00:00Z' });
    const member = await createUser();
    setCurrentTime(time);

    const response = await member.api.post(`/offers/${offer.id}/claim`);

    expect(response.status).toBe(expectedStatus);
  });

  it("does not find a draft store's offer", async () => {
    const owner = await createUser();
    const offer = await createOffer(owner, await createDraftStore(owner));
    const member = await createUser();

    const response = await member.api.post(`/offers/${offer.id}/claim`);

    expect(response.status).toBe(404);
  });
});
