import { beforeEach, describe, expect, it } from 'vitest';

import { createItem } from '../../../../test/factories/items.ts';
import {
  createClaim,
  createClaimedOffer,
  createOffer,
  postRedemption,
  reloadClaim,
} from '../../../../test/factories/offers.ts';
import { setStoreColumns } from '../../../../test/factories/stores.ts';
import { database, setCurrentTime } from '../../../../test/testServer.ts';

const JANUARY = { startsAt: '2027-01-01', endsAt: '2027-01-31' };
const MARCH = { startsAt: '2027-03-01', endsAt: '2027-03-31' };

function patchOffer({ owner, offer }, changes) {
  return owner.api.patch(`/offers/${offer.id}`).send(changes).expect(200);
}

function endOffer({ owner, offer }) {
  return owner.api.post(`/offers/${offer.id}/end`).expect(200);
}

beforeEach(() => {
  setCurrentTime('2027-01-10T12:00:00Z');
});

describe("a claim's text", () => {
  it('keeps the title of a renamed offer', async () => {
    const claimed = await createClaimedOffer({ title: 'Free shawarma', discountType: 'free' });

    await patchOffer(claimed, { title: 'Free water' });

    expect((await reloadClaim(claimed)).offer.title).toBe('Free shawarma');
  });

  it('keeps the title of a renamed item', async () => {
    const { owner, store, member } = await createClaimedOffer();
    const item = await createItem(owner, store, { title: 'Shawarma' });
    const claim = await createClaim(member, await createOffer(owner, store, { itemId: item.id }));

    await owner.api.patch(`/items/${item.id}`).send({ title: 'Water' }).expect(200);

    expect((await reloadClaim({ member, claim })).offer.item.title).toBe('Shawarma');
  });

  it('keeps the name of a renamed store', async () => {
    const claimed = await createClaimedOffer();

    await claimed.owner.api.patch(`/stores/${claimed.store.id}`).send({ name: 'Rose House' }).expect(200);

    expect((await reloadClaim(claimed)).offer.store.name).toBe('Jasmine House');
  });
});

describe("a claim's period", () => {
  it('stays expired when its ended offer gets dates in March', async () => {
    const claimed = await createClaimedOffer(JANUARY);
    await endOffer(claimed);

    await patchOffer(claimed, MARCH);

    expect((await postRedemption(claimed.owner, claimed.store, claimed.code)).body.code).toBe('claim_expired');
  });

  it('stays expired when its offer is extended after its end', async () => {
    const claimed = await createClaimedOffer(JANUARY);
    setCurrentTime('2027-02-05');

    await patchOffer(claimed, { endsAt: '2027-02-28' });

    expect(await reloadClaim(claimed)).toMatchObject({
      status: 'expired',
      offer: { endDate: '2027-01-31', isClaimOpen: false },
    });
  });

  it('grows when its running offer is extended', async () => {
    const claimed = await createClaimedOffer(JANUARY);

    await patchOffer(claimed, { endsAt: '2027-02-28' });

    expect((await reloadClaim(claimed)).offer.endDate).toBe('2027-02-28');
  });

  it.each([
    ['shortened', { endsAt: '2027-01-15' }],
    ['postponed', MARCH],
  ])('is unchanged when its offer is %s', async (_change, changes) => {
    const claimed = await createClaimedOffer(JANUARY);

    await patchOffer(claimed, changes);

    expect((await reloadClaim(claimed)).offer).toMatchObject({ startDate: '2027-01-01', endDate: '2027-01-31' });
  });

  it('ends when the owner ends a shortened offer that it outlasts', async () => {
    const claimed = await createClaimedOffer(JANUARY);
    await patchOffer(claimed, { endsAt: '2027-01-15' });
    setCurrentTime('2027-01-20');

    await endOffer(claimed);

    expect((await reloadClaim(claimed)).status).toBe('expired');
  });

  it('allows no redemption before its start', async () => {
    const { owner, store, code } = await createClaimedOffer();
    // The migration gives such a start to a released claim whose offer had been postponed.
    await database.updateTable('claims').set({ startsAt: '2027-03-01' }).execute();

    expect((await postRedemption(owner, store, code)).body.code).toBe('claim_not_started');
  });
});

describe("a claim's store", () => {
  it.each([
    ['published', true],
    ['draft', false],
    ['hidden', false],
  ])('with the status %s has isStoreAvailable %s', async (status, expected) => {
    const claimed = await createClaimedOffer();

    await setStoreColumns(claimed.store, { status });

    expect(await reloadClaim(claimed)).toMatchObject({ status: 'active', isStoreAvailable: expected });
  });
});
