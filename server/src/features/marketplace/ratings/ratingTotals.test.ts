import { describe, expect, it } from 'vitest';

import { visitorApi } from '../../../../test/apiClient.ts';
import { createRating, createRatingTarget, hideRating } from '../../../../test/factories/ratings.ts';
import { createUser } from '../../../../test/factories/users.ts';

async function fetchListing({ targetType, targetId }) {
  const { body: listing } = await visitorApi.get(`/${targetType}s/${targetId}`).expect(200);
  return listing;
}

describe.each(['store', 'item'])('the rating totals with targetType %s', targetType => {
  it('are exact after 30 members rate at once', async () => {
    const { target } = await createRatingTarget(targetType);
    const members = await Promise.all(Array.from({ length: 30 }, () => createUser()));

    await Promise.all(
      members.map((member, index) =>
        member.api
          .post('/ratings')
          .send({ ...target, stars: index < 10 ? 1 : 5 })
          .expect(200),
      ),
    );

    expect(await fetchListing(target)).toMatchObject({ ratingCount: 30, ratingAvg: 110 / 30 });
  });

  it('count one rating after a member submits 10 times at once', async () => {
    const { target } = await createRatingTarget(targetType);
    const member = await createUser();

    await Promise.all(
      Array.from({ length: 10 }, () =>
        member.api
          .post('/ratings')
          .send({ ...target, stars: 3 })
          .expect(200),
      ),
    );

    expect(await fetchListing(target)).toMatchObject({ ratingCount: 1, ratingAvg: 3 });
  });

  it('are exact after simultaneous deletions and replacements', async () => {
    const { target } = await createRatingTarget(targetType);
    const ratings = await Promise.all(Array.from({ length: 12 }, () => createRating(target, { stars: 2 })));

    await Promise.all(
      ratings.map(({ id, author }, index) =>
        index % 2 === 0
          ? author.api.delete(`/ratings/${id}`)
          : author.api.post('/ratings').send({ ...target, stars: 5 }),
      ),
    );

    expect(await fetchListing(target)).toMatchObject({ ratingCount: 6, ratingAvg: 5 });
  });

  it('return to zero when the only rating is deleted', async () => {
    const { target } = await createRatingTarget(targetType);
    const { id, author } = await createRating(target);

    await author.api.delete(`/ratings/${id}`);

    expect(await fetchListing(target)).toMatchObject({ ratingCount: 0, ratingAvg: 0 });
  });

  it('exclude a hidden rating', async () => {
    const { target } = await createRatingTarget(targetType);
    await createRating(target, { stars: 5 });

    await hideRating(await createRating(target, { stars: 1 }));

    expect(await fetchListing(target)).toMatchObject({ ratingCount: 1, ratingAvg: 5 });
  });
});

describe("a store's rating totals", () => {
  it('exclude the ratings of its items', async () => {
    const { store, target: itemTarget } = await createRatingTarget('item');
    const storeTarget = { targetType: 'store', targetId: store.id };

    await createRating(itemTarget, { stars: 1 });
    await createRating(storeTarget, { stars: 5 });

    expect(await fetchListing(storeTarget)).toMatchObject({ ratingCount: 1, ratingAvg: 5 });
  });
});
