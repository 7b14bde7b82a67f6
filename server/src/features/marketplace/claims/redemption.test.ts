import { describe, expect, it } from 'vitest';

import { createClaimedOffer, postRedemption } from '../../../../test/factories/offers.ts';
import { createPublishedStore } from '../../../../test/factories/stores.ts';
import { logLines, setCurrentTime } from '../../../../test/testServer.ts';

function postLookup(user, store, code) {
  return user.api.post(`/stores/${store.id}/claims/lookup`).send({ code });
}

describe('POST /stores/:id/redemptions', () => {
  it('redeems a code and says what it is for', async () => {
    const { owner, store, code } = await createClaimedOffer({ title: 'Mint tea' });

    const response = await postRedemption(owner, store, code);

    expect(response.body).toMatchObject({
      status: 'redeemed',
      redeemedAt: expect.any(String),
      holderName: 'Samer',
      offer: { title: 'Mint tea' },
    });
  });

  it('accepts a code in Arabic-Indic digits', async () => {
    const { owner, store, code } = await createClaimedOffer();
    const typedCode = code.replaceAll(/\d/g, digit => '٠١٢٣٤٥٦٧٨٩'[digit]);

    expect((await postRedemption(owner, store, typedCode)).status).toBe(201);
  });

  it('writes no code to the log, whether it accepts or refuses it', async () => {
    const { owner, store, code } = await createClaimedOffer();

    await postLookup(owner, store, code).expect(200);
    await postRedemption(owner, store, code).expect(201);
    await postRedemption(owner, store, code).expect(409);

    await expect.poll(() => logLines.filter(line => line.includes('/redemptions'))).toHaveLength(2);
    expect(logLines.join('')).not.toMatch(new RegExp(`\\b${code}\\b`));
  });

  it('accepts a claim of a fully claimed offer', async () => {
    const { owner, store, code } = await createClaimedOffer({ maxClaims: 1 });

    expect((await postRedemption(owner, store, code)).status).toBe(201);
  });

  it('succeeds once for 10 simultaneous requests', async () => {
    const { owner, store, code } = await createClaimedOffer();

    const responses = await Promise.all(Array.from({ length: 10 }, () => postRedemption(owner, store, code)));

    expect(responses.filter(response => response.status === 201)).toHaveLength(1);
    expect(responses.filter(response => response.body.code === 'claim_already_redeemed')).toHaveLength(9);
  });

  it.each([
    ['the same', 201, 'key-1'],
    ['another', 409, 'key-2'],
  ])('answers a second request that has %s Idempotency-Key with %i', async (_relation, expectedStatus, secondKey) => {
    const { owner, store, code } = await createClaimedOffer();
    await postRedemption(owner, store, code).set('Idempotency-Key', 'key-1');

    const response = await postRedemption(owner, store, code).set('Idempotency-Key', secondKey);

    expect(response.status).toBe(expectedStatus);
  });

  it("refuses a code at the offer's endsAt", async () => {
    setCurrentTime('2027-03-01');
    const { owner, store, offer, code } = await createClaimedOffer({ endsAt: '2027-03-08' });
    setCurrentTime(offer.endsAt);

    expect((await postRedemption(owner, store, code)).body.code).toBe('claim_expired');
  });

  it("does not know another store's code", async () => {
    const { owner, code } = await createClaimedOffer();
    const otherStore = await createPublishedStore(owner);

    expect((await postRedemption(owner, otherStore, code)).body.code).toBe('claim_unknown');
  });

  it('refuses the holder of the code', async () => {
    const { member, store, code } = await createClaimedOffer();

    expect((await postRedemption(member, store, code)).status).toBe(403);
  });
});

describe('POST /stores/:id/claims/lookup', () => {
  it("gives the store's local time of an earlier redemption", async () => {
    setCurrentTime('2027-03-01T17:30:00Z');
    const { owner, store, code } = await createClaimedOffer();
    await postRedemption(owner, store, code).expect(201);
    setCurrentTime('2027-03-02');

    const response = await postLookup(owner, store, code);

    expect(response.body.localRedeemedAt).toBe('2027-03-01T18:30');
  });

  it('tells a member without the redeem action nothing about a code', async () => {
    const { member, store, code } = await createClaimedOffer();

    const [known, unknown] = await Promise.all([postLookup(member, store, code), postLookup(member, store, '000000')]);

    expect(known.status).toBe(403);
    expect(known.body.detail).toBe(unknown.body.detail);
  });
});

describe('the limit on unknown codes', () => {
  async function repeatRequest(count, sendRequest) {
    for (let index = 0; index < count; index++) {
      await sendRequest();
    }
  }

  it.each([
    ['redemptions', postRedemption, postLookup],
    ['lookups', postLookup, postRedemption],
  ])('refuses the other request after 20 %s, even with a valid code', async (_name, sendGuess, sendOther) => {
    const { owner, store, code } = await createClaimedOffer();
    const unknownCode = code === '000000' ? '000001' : '000000';
    await repeatRequest(20, () => sendGuess(owner, store, unknownCode).expect(404));

    expect((await sendOther(owner, store, code)).body.code).toBe('rate_limited');
  });

  it('does not count a known code', async () => {
    const { owner, store, code } = await createClaimedOffer();
    await repeatRequest(21, () => postLookup(owner, store, code).expect(200));

    expect((await postRedemption(owner, store, code)).status).toBe(201);
  });
});
