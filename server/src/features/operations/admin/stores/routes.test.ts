import { describe, expect, it } from 'vitest';

import { visitorApi } from '../../../../../test/apiClient.ts';
import { createAdmin, listAdminEntries } from '../../../../../test/factories/admins.ts';
import { receiveNotifications } from '../../../../../test/factories/notifications.ts';
import { createOwnerWithStore } from '../../../../../test/factories/promotions.ts';
import { postAsAdmin } from '../../../../../test/factories/storeRequests.ts';
import { createUnclaimedStore } from '../../../../../test/factories/stores.ts';

const INPUT = { name: 'Cedar House', category: 'restaurant', coordinates: '52.52, 13.405' };

/** Reads a store as the console's form does, and returns the function that saves it with changes. */
async function openStoreForm({ id }) {
  const admin = await createAdmin();
  const { body: entry } = await admin.api.get(`/admin/api/stores/${id}`).expect(200);
  return changes =>
    admin.api
      .put(`/admin/api/stores/${id}`)
      .query({ version: entry.version })
      .send({ ...entry, ...changes });
}

describe('POST /admin/api/stores', () => {
  it('publishes an unclaimed store without a photo', async () => {
    const { body: entry } = await postAsAdmin('stores', INPUT);

    expect((await visitorApi.get(`/stores/${entry.id}`)).body).toMatchObject({ ownerId: null, source: 'operator' });
  });

  it.each([
    [false, 409],
    [true, 201],
  ])('answers a duplicate whose isDistinct is %s with %i', async (isDistinct, expectedStatus) => {
    await createUnclaimedStore();

    expect((await postAsAdmin('stores', { ...INPUT, isDistinct })).status).toBe(expectedStatus);
  });
});

describe('PUT /admin/api/stores/:id', () => {
  it('saves a change without rounding the position', async () => {
    const saveForm = await openStoreForm(await createUnclaimedStore({ lat: 52.5200001 }));

    const response = await saveForm({ phone: '030 23125101' });

    expect(response.body).toMatchObject({ phone: '+493023125101', lat: 52.5200001 });
  });

  it("refuses to overwrite the owner's later edit", async () => {
    const { owner, store } = await createOwnerWithStore();
    const saveForm = await openStoreForm(store);
    await owner.api.patch(`/stores/${store.id}`).send({ description: 'Since 1998' }).expect(200);

    expect((await saveForm({ name: 'Olive Branch' })).body.code).toBe('version_outdated');
  });
});

describe('a store that an administrator closes', () => {
  it('is recorded once when the request is repeated', async () => {
    const store = await createUnclaimedStore();

    await postAsAdmin(`stores/${store.id}/close`);
    await postAsAdmin(`stores/${store.id}/close`);

    expect(await listAdminEntries(await createAdmin(), 'actions')).toMatchObject([{ action: 'close' }]);
  });

  it('notifies its owner', async () => {
    const { owner, store } = await createOwnerWithStore();

    await postAsAdmin(`stores/${store.id}/close`);

    expect(await receiveNotifications(owner)).toMatchObject([{ kind: 'store_closed' }]);
  });

  it('is published when it is reopened', async () => {
    const store = await createUnclaimedStore();
    await postAsAdmin(`stores/${store.id}/close`);

    await postAsAdmin(`stores/${store.id}/reopen`);

    expect((await visitorApi.get(`/stores/${store.id}`)).status).toBe(200);
  });
});

describe('a merged store', () => {
  it.each(['reopen', 'transfer'])('refuses %s', async action => {
    const { owner, store: target } = await createOwnerWithStore();
    const store = await createUnclaimedStore();
    await postAsAdmin(`stores/${store.id}/merge`, { targetId: target.id });

    const response = await postAsAdmin(`stores/${store.id}/${action}`, { email: owner.email });

    expect(response.body.code).toBe('store_merged');
  });
});

describe('POST /admin/api/stores/:id/release', () => {
  it('refuses a store that its owner created', async () => {
    const { store } = await createOwnerWithStore();

    expect((await postAsAdmin(`stores/${store.id}/release`)).body.code).toBe('store_has_owner');
  });
});
