import { describe, expect, it } from 'vitest';

import { createOffer } from '../../../../test/factories/offers.ts';
import { BERLIN, createDraftStore } from '../../../../test/factories/stores.ts';
import { createUser } from '../../../../test/factories/users.ts';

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
