import { describe, expect, it } from 'vitest';

import { createAdmin, listAdminEntries } from '../../../../test/factories/admins.ts';
import { createPhotoUrl } from '../../../../test/factories/media.ts';
import {
  createClaimedOffer,
  createOffer,
  createStoreWithOffer,
  postOffer,
  reloadClaim,
} from '../../../../test/factories/offers.ts';
import { createRatingTarget } from '../../../../test/factories/ratings.ts';
import { createUser } from '../../../../test/factories/users.ts';

async function createOfferWithPhoto(fields = {}) {
  const { owner, store } = await createRatingTarget();
  const photoUrl = await createPhotoUrl(owner);
  return { owner, store, photoUrl, offer: await createOffer(owner, store, { photoUrl, ...fields }) };
}

async function patchOffer(owner, offer, changes) {
  const { body } = await owner.api.patch(`/offers/${offer.id}`).send(changes).expect(200);
  return body;
}

describe("an offer's conditions", () => {
  it('keep their lines, without pasted direction marks', async () => {
    const { offer } = await createStoreWithOffer({ conditions: ' \u200FDine-in only\r\nUntil 12:00 ' });

    expect(offer.conditions).toBe('Dine-in only\nUntil 12:00');
  });

  it('are refused above 300 characters', async () => {
    const { owner, store } = await createRatingTarget();

    const response = await postOffer(owner, store, { conditions: 'a'.repeat(301) });

    expect(response.body.errors).toMatchObject([{ path: 'conditions' }]);
  });

  it('are reported if they have a link', async () => {
    const { owner, offer } = await createStoreWithOffer();

    await patchOffer(owner, offer, { conditions: 'Register at example.com' });

    expect(await listAdminEntries(await createAdmin(), 'reports')).toMatchObject([
      { targetId: offer.id, reason: 'link', note: 'example.com' },
    ]);
  });

  it('stay as claimed when the offer gets others', async () => {
    const claimedOffer = await createClaimedOffer({ conditions: 'Dine-in only' });

    await patchOffer(claimedOffer.owner, claimedOffer.offer, { conditions: 'Orders above 50 €' });

    expect((await reloadClaim(claimedOffer)).offer.conditions).toBe('Dine-in only');
  });
});

describe("an offer's photo", () => {
  it("replaces the store's as the cover", async () => {
    const { offer, photoUrl } = await createOfferWithPhoto();

    expect(offer).toMatchObject({ photoUrl, coverUrl: photoUrl });
  });

  it("gives way to the store's once it is removed", async () => {
    const { owner, store, offer } = await createOfferWithPhoto();

    expect(await patchOffer(owner, offer, { photoUrl: null })).toMatchObject({
      photoUrl: null,
      coverUrl: store.coverUrl,
    });
  });

  it("cannot be another member's upload", async () => {
    const { owner, store } = await createRatingTarget();

    const response = await postOffer(owner, store, { photoUrl: await createPhotoUrl(await createUser()) });

    expect(response.body.errors).toMatchObject([{ path: 'photoUrl', code: 'photo_unknown' }]);
  });
});

it('keeps the conditions and the photo in an edit that names neither', async () => {
  const { owner, offer, photoUrl } = await createOfferWithPhoto({ conditions: 'Dine-in only' });

  expect(await patchOffer(owner, offer, { title: 'Lunch for two' })).toMatchObject({
    conditions: 'Dine-in only',
    photoUrl,
  });
});

it('shows the conditions and the photo with a report of the offer', async () => {
  const { offer } = await createOfferWithPhoto({ conditions: 'Register at example.com' });

  const [report] = await listAdminEntries(await createAdmin(), 'reports');

  expect(report.target).toMatchObject({ text: 'Register at example.com', thumbnailUrl: offer.thumbnailUrl });
});
