import { describe, expect, it } from 'vitest';

import { createClaimedOffer, createOffer, reloadClaim } from '../../../../test/factories/offers.ts';
import { BERLIN, createDraftStore } from '../../../../test/factories/stores.ts';
import { createUser } from '../../../../test/factories/users.ts';
import { setCurrentTime } from '../../../../test/testServer.ts';

async function createOfferBeforePin(period) {
  const owner = await createUser();
  const store = await createDraftStore(owner, { lat: null, lng: null });
  const offer = await createOffer(owner, store, period);
  await owner.api.patch(`/stores/${store.id}`).send(BERLIN).expect(200);
  return (await owner.api.get(`/offers/${offer.id}`)).body;
}

describe('an offer of a store that gets its pin later', () => {
  it('keeps its first and last day', async () => {
    const offer = await createOfferBeforePin({ startsAt: '2099-03-01', endsAt: '2099-03-08' });

    expect(offer).toMatchObject({ startsAt: '2099-02-28T23:00:00.000Z', endsAt: '2099-03-08T23:00:00.000Z' });
  });

  it('keeps a period that was given as timestamps', async () => {
    const period = { startsAt: '2099-03-01T10:00:00.000Z', endsAt: '2099-03-08T18:00:00.000Z' };

    expect(await createOfferBeforePin(period)).toMatchObject(period);
  });
});

describe('moving the pin from Berlin to New York', () => {
  async function movePinAt(timestamp) {
    setCurrentTime('2027-03-01');
    const claimed = await createClaimedOffer({ startsAt: '2027-02-01', endsAt: '2027-03-08' });
    setCurrentTime(timestamp);
    await claimed.owner.api.patch(`/stores/${claimed.store.id}`).send({ lat: 40.71, lng: -74 }).expect(200);
    return claimed;
  }

  it('does not reopen an offer that ended an hour earlier', async () => {
    const { owner, offer } = await movePinAt('2027-03-09T00:00:00Z');

    expect((await owner.api.get(`/offers/${offer.id}`)).body.state).toBe('ended');
  });

  it('keeps the whole last day of an open claim', async () => {
    const claimed = await movePinAt('2027-03-05');

    expect((await reloadClaim(claimed)).offer).toMatchObject({ endDate: '2027-03-08', endTime: null });
  });
});
