import { beforeEach, expect, it } from 'vitest';

import { createItem } from '../../../../test/factories/items.ts';
import { receiveNotifications } from '../../../../test/factories/notifications.ts';
import { createOffer } from '../../../../test/factories/offers.ts';
import { createOwnerWithStore, createPromotion } from '../../../../test/factories/promotions.ts';
import { BERLIN } from '../../../../test/factories/stores.ts';
import { createUser } from '../../../../test/factories/users.ts';

const SEARCH_URLS = [
  '/stores',
  '/stores?q=freekeh',
  '/nearest-store',
  '/map/markers',
  '/map/markers?q=freekeh',
  '/items?q=freekeh',
  '/promotions/items',
  '/promotions/items?q=freekeh',
  '/offers',
];

let member, owner, store;

beforeEach(async () => {
  member = await createUser();
  ({ owner, store } = await createOwnerWithStore());
  await createPromotion(owner, await createItem(owner, store, { title: 'Freekeh' }));
  await createOffer(owner, store);
});

function blockStore() {
  return member.api.put(`/stores/${store.id}/block`).expect(204);
}

async function listUrlsWithStore(user) {
  const responses = await Promise.all(SEARCH_URLS.map(url => user.api.get(url).query(BERLIN).expect(200)));
  return SEARCH_URLS.filter((_url, index) => responses[index].text.includes(store.id));
}

it("omits the store from the blocker's searches", async () => {
  await blockStore();

  expect(await listUrlsWithStore(member)).toEqual([]);
});

it("leaves the store in another member's searches", async () => {
  await blockStore();

  expect(await listUrlsWithStore(await createUser())).toEqual(SEARCH_URLS);
});

it('lists a repeated block once', async () => {
  await blockStore();
  await blockStore();

  expect((await member.api.get('/me/blocks')).body.data).toMatchObject([
    { storeId: store.id, displayName: store.name },
  ]);
});

it('removes the store from the favourites', async () => {
  await member.api.put(`/stores/${store.id}/favorite`).expect(204);

  await blockStore();

  expect((await member.api.get('/me/favorite-ids').expect(200)).text).not.toContain(store.id);
});

it("omits the store's reply from the inbox", async () => {
  const { body: rating } = await member.api
    .post('/ratings')
    .send({ targetType: 'store', targetId: store.id, stars: 1 });
  await blockStore();

  await owner.api.put(`/ratings/${rating.id}/reply`).send({ text: 'Liar' }).expect(200);

  expect(await receiveNotifications(member)).toEqual([]);
});
