import { describe, expect, it } from 'vitest';

import { createMemberApi, visitorApi } from '../../../../test/apiClient.ts';
import { createClaim, createStoreWithOffer } from '../../../../test/factories/offers.ts';
import { createRating, createRatingTarget } from '../../../../test/factories/ratings.ts';
import { insertUnindexedStores } from '../../../../test/factories/storeRows.ts';
import { createUser, signUpUser } from '../../../../test/factories/users.ts';
import { createDevReceipt, getCoinBalance, postReceipt } from '../../../../test/factories/wallet.ts';
import { appleRequests, postAppleSignIn } from '../../../../test/identityServer.ts';
import { startTransaction, waitForBlockedQuery } from '../../../../test/locks.ts';
import { database, runDelayedJobs, runQueuedJobs } from '../../../../test/testServer.ts';
import { deleteAccountByEmail } from './accountDeletion.ts';

function deleteAccount(member) {
  return member.api.delete('/me').expect(204);
}

async function getClaimCount(offer) {
  const { body } = await visitorApi.get(`/offers/${offer.id}`).expect(200);
  return body.claimCount;
}

async function createMemberWithRatings(ratingCount) {
  const member = await createUser();
  const stores = await insertUnindexedStores(Array(ratingCount).fill({ ratingAvg: 5, ratingCount: 1 }));
  const ratings = stores.map(store => ({ storeId: store.id, userId: member.id, stars: 5 }));
  await database.insertInto('ratings').values(ratings).execute();
  return member;
}

/** The deletion's last transaction times out on the lock of the member's row. */
async function failDeletion(member) {
  const lockHolder = await startTransaction();
  await lockHolder.selectFrom('users').select('id').where('id', '=', member.id).forKeyShare().execute();
  await member.api.delete('/me').expect(503);
  await lockHolder.commit().execute();
}

describe('a failed DELETE /me', () => {
  it('is finished by a job if it has removed a batch of ratings', async () => {
    const member = await createMemberWithRatings(501);
    await failDeletion(member);

    await runDelayedJobs();

    await member.api.get('/me').expect(401);
  });

  it('leaves an account with one batch whole', async () => {
    const member = await createMemberWithRatings(2);
    await failDeletion(member);

    await runDelayedJobs();

    expect(await database.selectFrom('ratings').select('id').execute()).toHaveLength(2);
  });
});

describe('DELETE /me', () => {
  it.each(['store', 'item'])('recomputes the average of a rated %s', async targetType => {
    const { target } = await createRatingTarget(targetType);
    await createRating(target, { stars: 5 });
    const { author } = await createRating(target, { stars: 1 });

    await deleteAccount(author);

    const { body: summary } = await visitorApi.get('/ratings/summary').query(target);
    expect(summary).toMatchObject({ ratingAvg: 5, ratingCount: 1 });
  });

  it('recomputes the totals of more rated stores than one batch holds', async () => {
    const member = await createMemberWithRatings(1100);

    await deleteAccount(member);

    const totals = await database.selectFrom('stores').select(['ratingAvg', 'ratingCount']).distinct().execute();
    expect(totals).toEqual([{ ratingAvg: 0, ratingCount: 0 }]);
  });

  it("does not wait for another member's deletion", async () => {
    const { target } = await createRatingTarget();
    const { author } = await createRating(target);
    const member = await createUser();
    const lockHolder = await startTransaction();
    await lockHolder.selectFrom('stores').select('id').forUpdate().execute();
    const blockedDeletion = Promise.resolve(deleteAccount(author));
    await waitForBlockedQuery();

    const response = await member.api.delete('/me');

    await lockHolder.commit().execute();
    await blockedDeletion;
    expect(response.status).toBe(204);
  });

  it('returns an unredeemed claim to its offer', async () => {
    const { offer } = await createStoreWithOffer();
    const member = await createUser();
    await createClaim(member, offer);
    await createClaim(await createUser(), offer);

    await deleteAccount(member);

    expect(await getClaimCount(offer)).toBe(1);
  });

  it('still counts a redeemed claim', async () => {
    const { owner, store, offer } = await createStoreWithOffer();
    const member = await createUser();
    const { code } = await createClaim(member, offer);
    await owner.api.post(`/stores/${store.id}/redemptions`).send({ code });

    await deleteAccount(member);

    expect(await getClaimCount(offer)).toBe(1);
  });

  it('retains a purchase with its paymentRef and without its user', async () => {
    const member = await createUser();
    await postReceipt(member, createDevReceipt(member));

    await deleteAccount(member);

    const transactions = await database.selectFrom('coinTransactions').selectAll().execute();
    expect(transactions).toMatchObject([{ userId: null, coins: 100, paymentRef: expect.any(String) }]);
  });

  it("does not let a new account with the same address redeem the deleted account's receipt", async () => {
    const member = await createUser();
    const receipt = createDevReceipt(member);
    await postReceipt(member, receipt);
    await deleteAccount(member);
    const newMember = await createUser({ email: member.email });

    await postReceipt(newMember, receipt);

    expect(await getCoinBalance(newMember)).toBe(0);
  });

  it('deletes the feedback that the member sent as a visitor with the same address', async () => {
    const member = await createUser();
    await visitorApi.post('/feedback').send({ message: 'Hello', contactEmail: member.email }).expect(204);

    await deleteAccount(member);

    expect(await database.selectFrom('feedback').selectAll().execute()).toEqual([]);
  });

  it("revokes Apple's token", async () => {
    const { body: session } = await postAppleSignIn();

    await deleteAccount({ api: createMemberApi(session.token) });
    await runQueuedJobs();

    expect(appleRequests.at(-1)).toMatchObject({ path: '/auth/revoke' });
  });

  it('does not reset the code mail limit of an unverified address', async () => {
    const credentials = { email: 'layla@example.com', password: 'correct horse', displayName: 'Layla' };
    for (let signUpCount = 0; signUpCount < 5; signUpCount++) {
      await deleteAccount(await signUpUser(credentials));
    }

    const response = await visitorApi.post('/auth/signup').send(credentials);

    expect(response.status).toBe(429);
  });

  it("deletes two owners at once who rated each other's stores", async () => {
    const [first, second] = [await createRatingTarget(), await createRatingTarget()];
    await first.owner.api.post('/ratings').send({ ...second.target, stars: 5 });
    await second.owner.api.post('/ratings').send({ ...first.target, stars: 5 });

    await Promise.all([deleteAccount(first.owner), deleteAccount(second.owner)]);

    expect(await database.selectFrom('users').select('id').execute()).toEqual([]);
  });
});

describe('deleteAccountByEmail', () => {
  it('deletes only the account with that address, in any case', async () => {
    await createUser({ email: 'layla@example.com' });
    const otherMember = await createUser();

    await deleteAccountByEmail(database, ' Layla@Example.com');

    expect(await database.selectFrom('users').select('id').execute()).toEqual([{ id: otherMember.id }]);
  });

  it('names an address that has no account', async () => {
    await expect(deleteAccountByEmail(database, 'layla@example.com')).rejects.toThrow('layla@example.com');
  });
});
