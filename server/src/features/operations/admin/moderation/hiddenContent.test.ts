import { beforeEach, describe, expect, it } from 'vitest';

import { visitorApi } from '../../../../../test/apiClient.ts';
import { createAdmin, postAdminAction } from '../../../../../test/factories/admins.ts';
import { uploadItemFile } from '../../../../../test/factories/itemImports.ts';
import { createItem } from '../../../../../test/factories/items.ts';
import { receiveNotifications } from '../../../../../test/factories/notifications.ts';
import { createClaim, createOffer, postRedemption } from '../../../../../test/factories/offers.ts';
import { createOwnerWithStore, createPromotion, postPromotion } from '../../../../../test/factories/promotions.ts';
import { createRating } from '../../../../../test/factories/ratings.ts';
import { BERLIN, createPublishedStore } from '../../../../../test/factories/stores.ts';
import { createUser } from '../../../../../test/factories/users.ts';
import { runQueuedJobs } from '../../../../../test/testServer.ts';

let admin, owner, store, item, offer;

beforeEach(async () => {
  admin = await createAdmin();
  ({ owner, store } = await createOwnerWithStore());
  item = await createItem(owner, store, { title: 'Freekeh' });
  offer = await createOffer(owner, store, { itemId: item.id });
});

function hideContent(resource, { id }) {
  return postAdminAction(admin, resource, id, 'hide', 'Misleading').expect(204);
}

/** Returns those of `urls` whose response to a visitor contains `text`. */
async function listUrlsContaining(urls, text) {
  const responses = await Promise.all(urls.map(url => visitorApi.get(url).query(BERLIN)));
  return urls.filter((_url, index) => responses[index].ok && responses[index].text.includes(text));
}

describe('a hidden item', () => {
  it('leaves every public read', async () => {
    await createPromotion(owner, item);
    const urls = [
      `/items/${item.id}`,
      `/stores/${store.id}/items`,
      '/items?q=freekeh',
      '/stores?q=freekeh',
      '/promotions/items',
      '/offers',
      `/share/items/${item.id}`,
    ];
    expect(await listUrlsContaining(urls, 'Freekeh')).toEqual(urls);

    await hideContent('items', item);

    expect(await listUrlsContaining(urls, 'Freekeh')).toEqual([]);
  });

  it('no longer makes its store match', async () => {
    await hideContent('items', item);

    expect(await listUrlsContaining(['/stores', '/stores?q=freekeh'], store.id)).toEqual(['/stores']);
  });

  it('has no public ratings', async () => {
    await hideContent('items', item);

    await visitorApi.get('/ratings').query({ targetType: 'item', targetId: item.id }).expect(404);
  });

  it('is found again once it is restored', async () => {
    await hideContent('items', item);

    await postAdminAction(admin, 'items', item.id, 'restore').expect(204);

    expect(await listUrlsContaining(['/stores?q=freekeh'], item.id)).toHaveLength(1);
  });

  it('notifies its owner of the reason', async () => {
    await hideContent('items', item);

    expect(await receiveNotifications(owner)).toMatchObject([
      { kind: 'item_hidden', itemId: item.id, body: expect.stringContaining('Misleading') },
    ]);
  });

  it('stays hidden after an edit', async () => {
    await hideContent('items', item);

    const { body } = await owner.api.patch(`/items/${item.id}`).send({ title: 'Bulgur' }).expect(200);

    expect(body.hiddenReason).toBe('Misleading');
  });

  it('stays hidden after an import', async () => {
    await hideContent('items', item);
    const itemImport = await uploadItemFile(owner, store, 'Name,Price\nFreekeh,9.99');

    await owner.api.post(`/item-imports/${itemImport.id}/confirm`).send({});
    await runQueuedJobs();

    expect((await owner.api.get(`/stores/${store.id}/items`)).body.data).toMatchObject([
      { price: 9.99, hiddenReason: 'Misleading' },
    ]);
  });

  it('stays hidden in a copy of the catalogue', async () => {
    await hideContent('items', item);
    const branch = await createPublishedStore(owner);

    await owner.api.post(`/stores/${store.id}/items/copy`).send({ targetStoreId: branch.id }).expect(200);

    expect((await visitorApi.get(`/stores/${branch.id}/items`)).body.data).toEqual([]);
  });

  it('cannot be promoted', async () => {
    await hideContent('items', item);

    expect((await postPromotion(owner, item)).body.code).toBe('content_hidden');
  });
});

describe('a hidden offer', () => {
  it('leaves every public read', async () => {
    const urls = [`/offers/${offer.id}`, `/stores/${store.id}/offers`, '/offers', `/share/offers/${offer.id}`];
    expect(await listUrlsContaining(urls, offer.title)).toEqual(urls);

    await hideContent('offers', offer);

    expect(await listUrlsContaining(urls, offer.title)).toEqual([]);
  });

  it('does not count for the hasOffer filter', async () => {
    await hideContent('offers', offer);

    expect(await listUrlsContaining(['/stores', '/stores?hasOffer=true'], store.id)).toEqual(['/stores']);
  });

  it("leaves a follower's inbox", async () => {
    const follower = await createUser({ offerNotifications: true });
    await follower.api.put(`/stores/${store.id}/favorite`).expect(204);
    expect(await receiveNotifications(follower)).toHaveLength(1);

    await hideContent('offers', offer);

    expect(await receiveNotifications(follower)).toEqual([]);
  });

  it('is listed for its owner with the reason', async () => {
    await hideContent('offers', offer);

    expect((await owner.api.get(`/stores/${store.id}/offers`)).body.data).toMatchObject([
      { isHidden: true, hiddenReason: 'Misleading' },
    ]);
  });

  it('cannot be claimed', async () => {
    await hideContent('offers', offer);

    expect((await admin.api.post(`/offers/${offer.id}/claim`)).body.code).toBe('offer_inactive');
  });

  it('leaves an earlier claim redeemable', async () => {
    const claim = await createClaim(await createUser(), offer);

    await hideContent('offers', offer);

    await postRedemption(owner, store, claim.code).expect(201);
  });

  it('does not show its reason to the holder of a claim', async () => {
    const holder = await createUser();
    await createClaim(holder, offer);

    await hideContent('offers', offer);

    expect((await holder.api.get('/me/claims').expect(200)).text).not.toContain('Misleading');
  });
});

describe('a hidden reply', () => {
  let rating;

  beforeEach(async () => {
    rating = await createRating({ targetType: 'store', targetId: store.id }, { text: 'Cold food' });
    await owner.api.put(`/ratings/${rating.id}/reply`).send({ text: 'Liar' }).expect(200);
    await hideContent('replies', rating);
  });

  it('leaves its review public', async () => {
    expect((await visitorApi.get(`/ratings/${rating.id}`)).body).toMatchObject({ text: 'Cold food', reply: null });
  });

  it("leaves the reviewer's inbox", async () => {
    expect(await receiveNotifications(rating.author)).toEqual([]);
  });

  it('stays hidden after an edit, with the reason for its author', async () => {
    const { body } = await owner.api.put(`/ratings/${rating.id}/reply`).send({ text: 'Sorry' }).expect(200);

    expect(body.reply).toMatchObject({ text: 'Sorry', status: 'hidden', hiddenReason: 'Misleading' });
  });

  it('cannot be deleted', async () => {
    expect((await owner.api.delete(`/ratings/${rating.id}/reply`)).body.code).toBe('content_hidden');
  });
});
