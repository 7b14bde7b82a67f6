import { describe, expect, it } from 'vitest';

import { createAdmin, listAdminEntries, postAdminAction } from '../../../../test/factories/admins.ts';
import { createItem } from '../../../../test/factories/items.ts';
import { receiveNotifications } from '../../../../test/factories/notifications.ts';
import { createStoreWithOffer } from '../../../../test/factories/offers.ts';
import { createRating } from '../../../../test/factories/ratings.ts';
import { createPublishedStore, createUnclaimedStore, setStoreColumns } from '../../../../test/factories/stores.ts';
import { fetchStatuses, pruneAfterDays, uploadPhoto } from '../../../../test/factories/uploads.ts';
import { createUser } from '../../../../test/factories/users.ts';
import { searchStoreNames } from '../../../../test/textSearch.ts';

describe('a store without an owner', () => {
  it('is found by text, without having a photo', async () => {
    await createUnclaimedStore({ name: 'دار النارنج' });

    expect(await searchStoreNames('النارنج')).toEqual(['دار النارنج']);
  });

  it('is rated', async () => {
    const store = await createUnclaimedStore();

    const { author } = await createRating({ targetType: 'store', targetId: store.id }, { stars: 5 });

    expect((await author.api.get(`/stores/${store.id}`)).body).toMatchObject({ ownerId: null, ratingAvg: 5 });
  });

  it('is saved as a favourite', async () => {
    const store = await createUnclaimedStore();
    const member = await createUser();

    await member.api.put(`/stores/${store.id}/favorite`).expect(204);

    expect((await member.api.get('/me/favorites')).body.data).toMatchObject([{ id: store.id }]);
  });

  it('is listed in the console', async () => {
    const store = await createUnclaimedStore();

    expect(await listAdminEntries(await createAdmin(), 'stores')).toMatchObject([{ id: store.id, ownerName: null }]);
  });

  it('is published again when it is restored', async () => {
    const store = await createUnclaimedStore();
    const admin = await createAdmin();
    await postAdminAction(admin, 'stores', store.id, 'hide').expect(204);

    await postAdminAction(admin, 'stores', store.id, 'restore').expect(204);

    expect(await listAdminEntries(admin, 'stores')).toMatchObject([{ status: 'published' }]);
  });

  it('announces its offer to the members who saved it', async () => {
    const { store } = await createStoreWithOffer();
    const member = await createUser({ offerNotifications: true });
    await member.api.put(`/stores/${store.id}/favorite`).expect(204);

    await setStoreColumns(store, { ownerId: null });

    expect(await receiveNotifications(member)).toMatchObject([{ kind: 'offer' }]);
  });
});

describe.each([
  ['stores', (owner, photos) => createPublishedStore(owner, { photos })],
  ['items', async (owner, photos) => createItem(owner, await createPublishedStore(owner), { photos })],
])("a former owner's photo in %s", (resource, createListing) => {
  async function createTransferredListing(ownerId) {
    const formerOwner = await createUser();
    const media = await uploadPhoto(formerOwner);
    const listing = await createListing(formerOwner, [media.url]);
    await setStoreColumns(listing.store ?? listing, { ownerId });
    return { formerOwner, media, listing };
  }

  it('is retained through pruning', async () => {
    const { media } = await createTransferredListing(null);

    await pruneAfterDays(8);

    expect(await fetchStatuses(media)).toEqual([200, 200]);
  });

  it("is retained after the uploader's account is deleted", async () => {
    const { formerOwner, media } = await createTransferredListing(null);

    await formerOwner.api.delete('/me').expect(204);
    await pruneAfterDays(8);

    expect(await fetchStatuses(media)).toEqual([200, 200]);
  });

  it("is accepted in the new owner's save", async () => {
    const newOwner = await createUser();
    const { listing, media } = await createTransferredListing(newOwner.id);

    const response = await newOwner.api.patch(`/${resource}/${listing.id}`).send({ photos: [media.url] });

    expect(response.body.photos).toEqual([media.url]);
  });
});
