import { describe, expect, it } from 'vitest';

import { visitorApi } from '../../../../test/apiClient.ts';
import { createClaimedOffer, postRedemption } from '../../../../test/factories/offers.ts';
import { createRating, createRatingTarget, hideRating } from '../../../../test/factories/ratings.ts';
import { setCurrentTime } from '../../../../test/testServer.ts';

describe('GET /ratings', () => {
  it('pages from the newest rating to the oldest', async () => {
    const { target } = await createRatingTarget();
    for (const stars of [1, 2, 3]) {
      setCurrentTime(Date.now() + stars * 1000);
      await createRating(target, { stars });
    }

    const { body: firstPage } = await visitorApi.get('/ratings').query({ ...target, limit: 2 });
    const { body: lastPage } = await visitorApi.get('/ratings').query({ ...target, cursor: firstPage.nextCursor });

    expect(firstPage.data).toMatchObject([{ stars: 3 }, { stars: 2 }]);
    expect(lastPage).toMatchObject({ data: [{ stars: 1 }], nextCursor: null });
  });

  it('omits a hidden rating', async () => {
    const { target } = await createRatingTarget();
    await hideRating(await createRating(target));

    const response = await visitorApi.get('/ratings').query(target);

    expect(response.body.data).toEqual([]);
  });

  it('names the author without their e-mail address', async () => {
    const { target } = await createRatingTarget();
    const { author } = await createRating(target);

    const response = await visitorApi.get('/ratings').query(target);

    expect(response.body.data[0].authorName).toBe(author.displayName);
    expect(response.text).not.toContain(author.email);
  });
});

describe('GET /ratings/summary', () => {
  it('counts the ratings for each number of stars', async () => {
    const { target } = await createRatingTarget();
    await Promise.all([5, 5, 2].map(stars => createRating(target, { stars })));

    const response = await visitorApi.get('/ratings/summary').query(target);

    expect(response.body.histogram).toEqual([
      { stars: 5, count: 2 },
      { stars: 4, count: 0 },
      { stars: 3, count: 0 },
      { stars: 2, count: 1 },
      { stars: 1, count: 0 },
    ]);
  });

  it('gives the author their hidden rating with its reason', async () => {
    const { target } = await createRatingTarget();
    const rating = await createRating(target);
    await hideRating(rating, 'Advertising');

    const response = await rating.author.api.get('/ratings/summary').query(target);

    expect(response.body.ownRating).toMatchObject({ id: rating.id, status: 'hidden', hiddenReason: 'Advertising' });
  });

  it('has no ownRating for a member who has not rated', async () => {
    const { owner, target } = await createRatingTarget();
    await createRating(target);

    const response = await owner.api.get('/ratings/summary').query(target);

    expect(response.body.ownRating).toBeNull();
  });
});

describe('GET /ratings/:id', () => {
  it("withholds a hidden rating from the store's owner", async () => {
    const { owner, target } = await createRatingTarget();
    const rating = await createRating(target);
    await hideRating(rating);

    const response = await owner.api.get(`/ratings/${rating.id}`);

    expect(response.status).toBe(404);
  });
});

describe.each(['store', 'item'])('the %s ratings of an unpublished store', targetType => {
  async function createUnpublishedRating() {
    const { owner, store, target } = await createRatingTarget(targetType);
    const rating = await createRating(target);
    await owner.api.post(`/stores/${store.id}/unpublish`).expect(200);
    return { owner, rating };
  }

  async function fetchReadStatuses(api, { id, targetId }) {
    const paths = ['/ratings', '/ratings/summary', `/ratings/${id}`];
    const responses = await Promise.all(paths.map(path => api.get(path).query({ targetType, targetId })));
    return responses.map(response => response.status);
  }

  it('are not public', async () => {
    const { rating } = await createUnpublishedRating();

    expect(await fetchReadStatuses(visitorApi, rating)).toEqual([404, 404, 404]);
  });

  it('stay visible to the owner', async () => {
    const { owner, rating } = await createUnpublishedRating();

    expect(await fetchReadStatuses(owner.api, rating)).toEqual([200, 200, 200]);
  });
});

describe('hasRedeemedClaim', () => {
  async function rateStore(member, store) {
    const { body } = await member.api.post('/ratings').send({ targetType: 'store', targetId: store.id, stars: 5 });
    return body;
  }

  it('is false for an open claim', async () => {
    const { member, store } = await createClaimedOffer();

    expect((await rateStore(member, store)).hasRedeemedClaim).toBe(false);
  });

  it('is true only at the store that redeemed the claim', async () => {
    const { owner, member, store, code } = await createClaimedOffer();
    const { store: otherStore } = await createRatingTarget();

    await postRedemption(owner, store, code);

    expect((await rateStore(member, store)).hasRedeemedClaim).toBe(true);
    expect((await rateStore(member, otherStore)).hasRedeemedClaim).toBe(false);
  });
});
