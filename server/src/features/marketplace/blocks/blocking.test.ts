import { describe, expect, it } from 'vitest';

import { createRating, createRatingTarget, hideRating } from '../../../../test/factories/ratings.ts';
import { createUser } from '../../../../test/factories/users.ts';

function postBlock(member, rating) {
  return member.api.post('/me/blocks').send({ ratingId: rating.id });
}

async function listBlocks(member) {
  const { body: page } = await member.api.get('/me/blocks').expect(200);
  return page.data;
}

async function listRatingIds(member, target) {
  const { body: page } = await member.api.get('/ratings').query(target).expect(200);
  return page.data.map(rating => rating.id);
}

async function createBlockedRating() {
  const { target } = await createRatingTarget();
  const rating = await createRating(target);
  const blocker = await createUser();
  await postBlock(blocker, rating).expect(204);
  const [block] = await listBlocks(blocker);
  return { target, rating, blocker, block };
}

describe('POST /me/blocks', () => {
  it("omits only the author's rating from the blocker's list", async () => {
    const { target, blocker } = await createBlockedRating();
    const otherRating = await createRating(target);

    expect(await listRatingIds(blocker, target)).toEqual([otherRating.id]);
  });

  it("omits the author's ratings of other listings too", async () => {
    const { rating, blocker } = await createBlockedRating();
    const { target: otherTarget } = await createRatingTarget('item');

    await rating.author.api
      .post('/ratings')
      .send({ ...otherTarget, stars: 1 })
      .expect(200);

    expect(await listRatingIds(blocker, otherTarget)).toEqual([]);
  });

  it('leaves the rating visible to other members', async () => {
    const { target, rating } = await createBlockedRating();

    expect(await listRatingIds(await createUser(), target)).toEqual([rating.id]);
  });

  it('stores a repeated block once', async () => {
    const { rating, blocker, block } = await createBlockedRating();

    await postBlock(blocker, rating).expect(204);

    expect(await listBlocks(blocker)).toEqual([block]);
  });

  it("rejects the caller's own rating", async () => {
    const rating = await createRating((await createRatingTarget()).target);

    const response = await postBlock(rating.author, rating);

    expect(response.status).toBe(403);
  });

  it('responds with 404 for a hidden rating', async () => {
    const rating = await createRating((await createRatingTarget()).target);
    await hideRating(rating);

    const response = await postBlock(await createUser(), rating);

    expect(response.status).toBe(404);
  });
});

describe('GET /me/blocks', () => {
  it('reveals only the name of a blocked user', async () => {
    const { block, rating } = await createBlockedRating();

    expect(block).toEqual({
      id: expect.any(String),
      displayName: rating.authorName,
      storeId: null,
      createdAt: expect.any(String),
    });
  });

  it('does not show the block to the blocked user', async () => {
    const { rating } = await createBlockedRating();

    expect(await listBlocks(rating.author)).toEqual([]);
  });
});

describe('DELETE /me/blocks/:id', () => {
  it("returns the author's rating to the list", async () => {
    const { target, rating, blocker, block } = await createBlockedRating();

    await blocker.api.delete(`/me/blocks/${block.id}`).expect(204);

    expect(await listRatingIds(blocker, target)).toEqual([rating.id]);
  });

  it("does not remove another member's block", async () => {
    const { rating, blocker, block } = await createBlockedRating();

    await rating.author.api.delete(`/me/blocks/${block.id}`);

    expect(await listBlocks(blocker)).toEqual([block]);
  });
});
