import { describe, expect, it } from 'vitest';

import { visitorApi } from '../../../../test/apiClient.ts';
import { createBanner, createNewsPost } from '../../../../test/factories/content.ts';
import { createItem } from '../../../../test/factories/items.ts';
import { createNotification } from '../../../../test/factories/notifications.ts';
import { createOffer } from '../../../../test/factories/offers.ts';
import { createOwnerWithStore, createPromotion } from '../../../../test/factories/promotions.ts';
import { insertStores } from '../../../../test/factories/storeRows.ts';
import { BERLIN } from '../../../../test/factories/stores.ts';
import { createUser } from '../../../../test/factories/users.ts';

async function fetchBody(api, path, query = {}) {
  const { body } = await api
    .get(path)
    .query({ ...BERLIN, ...query })
    .expect(200);
  return body;
}

async function createHomeContent() {
  const { owner, store } = await createOwnerWithStore();
  await createOffer(owner, store);
  await createPromotion(owner, await createItem(owner, store));
  await createBanner({ placement: 'home' });
  await createNewsPost();
  return store;
}

describe('GET /home', () => {
  it('lists the stores of GET /stores', async () => {
    await createHomeContent();
    const stores = await fetchBody(visitorApi, '/stores');

    const { data } = await fetchBody(visitorApi, '/home');

    expect(data).toEqual([stores.data[0]]);
  });

  it.each([
    ['banners', '/banners', { placement: 'home' }],
    ['offers', '/offers', {}],
    ['promotedItems', '/promotions/items', {}],
    ['news', '/news', {}],
  ])('has the %s of GET %s', async (sectionName, path, query) => {
    await createHomeContent();
    const { data } = await fetchBody(visitorApi, path, query);

    const { sections } = await fetchBody(visitorApi, '/home');

    expect([data[0]]).toMatchObject(sections[sectionName]);
  });

  it("counts the caller's unread notifications", async () => {
    const member = await createUser();
    await createNotification(member);

    const { sections } = await fetchBody(member.api, '/home');

    expect(sections.unreadCount).toBe(1);
  });

  it('omits a blocked store with its offers and items', async () => {
    const store = await createHomeContent();
    const member = await createUser();
    await member.api.put(`/stores/${store.id}/block`).expect(204);

    const page = await fetchBody(member.api, '/home');

    expect(page).toMatchObject({ data: [], sections: { offers: [], promotedItems: [] } });
  });

  it('has only the following stores on a later page', async () => {
    await insertStores([{ name: 'Near' }, { name: 'Far', lat: BERLIN.lat + 0.01 }]);
    const { nextCursor } = await fetchBody(visitorApi, '/home', { limit: 1 });

    const page = await fetchBody(visitorApi, '/home', { cursor: nextCursor });

    expect(page).toEqual({ data: [expect.objectContaining({ name: 'Far' })], nextCursor: null });
  });
});
