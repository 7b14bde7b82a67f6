import { describe, expect, it } from 'vitest';

import { confirmItemImport, uploadItemFile } from '../../../../test/factories/itemImports.ts';
import { createItem } from '../../../../test/factories/items.ts';
import { receiveNotifications } from '../../../../test/factories/notifications.ts';
import { createOffer } from '../../../../test/factories/offers.ts';
import { createOwnerWithStore, postPromotion } from '../../../../test/factories/promotions.ts';
import { createRating } from '../../../../test/factories/ratings.ts';
import { createStaffMember } from '../../../../test/factories/staff.ts';
import { fetchStatuses, pruneAfterDays, uploadPhoto } from '../../../../test/factories/uploads.ts';
import { createUser } from '../../../../test/factories/users.ts';
import { createVisit } from '../../../../test/factories/visits.ts';
import { grantCoins } from '../../../../test/factories/wallet.ts';
import { database, runQueuedJobs } from '../../../../test/testServer.ts';

const PRICE_LIST = 'Name,Price\nFreekeh,4.49';

async function createManagedStore() {
  const { owner, store } = await createOwnerWithStore();
  return {
    owner,
    store,
    manager: await createStaffMember(store, 'manager'),
    cashier: await createStaffMember(store, 'cashier'),
  };
}

async function createSuggestion(store, input) {
  const { body } = await (await createUser()).api.post(`/stores/${store.id}/suggestions`).send(input).expect(201);
  return body;
}

async function listEntries(user, path) {
  return (await user.api.get(path).expect(200)).body.data;
}

describe('GET /me/stores', () => {
  it('omits a managed store', async () => {
    const { manager } = await createManagedStore();

    expect(await listEntries(manager, '/me/stores')).toEqual([]);
  });

  it('adds a store for its manager only, with includeManaged', async () => {
    const { store, manager, cashier } = await createManagedStore();

    expect(await listEntries(manager, '/me/stores?includeManaged=true')).toMatchObject([{ id: store.id }]);
    expect(await listEntries(cashier, '/me/stores?includeManaged=true')).toEqual([]);
  });
});

describe('a manager', () => {
  it('is recorded as the actor of a store edit, with the previous value', async () => {
    const { store, manager } = await createManagedStore();

    await manager.api.patch(`/stores/${store.id}`).send({ name: 'Cedar House' }).expect(200);

    expect(await database.selectFrom('storeRevisions').selectAll().execute()).toMatchObject([
      { actorRole: 'manager', actorId: manager.id, previousValues: { name: store.name } },
    ]);
  });

  it('leaves their photos in the store when they delete their account', async () => {
    const { store, manager } = await createManagedStore();
    const photo = await uploadPhoto(manager);
    await manager.api
      .patch(`/stores/${store.id}`)
      .send({ photos: [...store.photos, photo.url] })
      .expect(200);

    await manager.api.delete('/me').expect(204);
    await pruneAfterDays(30);

    expect(await fetchStatuses(photo)).toEqual([200, 200]);
  });

  it('cannot promote an item with their own coins', async () => {
    const { store, manager } = await createManagedStore();
    await grantCoins(manager, 500);

    expect((await postPromotion(manager, await createItem(manager, store))).status).toBe(403);
  });

  it('imports items', async () => {
    const { store, manager } = await createManagedStore();

    await confirmItemImport(manager, await uploadItemFile(manager, store, PRICE_LIST));

    expect(await listEntries(manager, `/stores/${store.id}/items`)).toMatchObject([{ title: 'Freekeh' }]);
  });

  it('imports nothing when removed before the import runs', async () => {
    const { owner, store, manager } = await createManagedStore();
    const { id } = await uploadItemFile(manager, store, PRICE_LIST);
    await manager.api.post(`/item-imports/${id}/confirm`).send({}).expect(200);

    await owner.api.delete(`/staff-members/${manager.staffId}`).expect(204);
    await runQueuedJobs();

    expect(await listEntries(owner, `/stores/${store.id}/items`)).toEqual([]);
  });

  it("reads today's counts, unlike a cashier", async () => {
    const { store, manager, cashier } = await createManagedStore();

    await createVisit(store);

    expect(await listEntries(manager, '/me/analytics/today')).toMatchObject([{ storeId: store.id, views: 1 }]);
    expect(await listEntries(cashier, '/me/analytics/today')).toEqual([]);
  });

  it('receives suggested edits, and no suggested closure', async () => {
    const { store, manager } = await createManagedStore();

    await createSuggestion(store, { kind: 'phone', phone: '+493023125290' });
    await createSuggestion(store, { kind: 'closed' });

    expect(await listEntries(manager, '/me/received-suggestions')).toMatchObject([{ kind: 'phone' }]);
  });

  it.each(['accept', 'reject'])('cannot %s a suggested closure', async decision => {
    const { store, manager } = await createManagedStore();
    const { id } = await createSuggestion(store, { kind: 'closed' });

    expect((await manager.api.post(`/suggestions/${id}/${decision}`)).status).toBe(403);
  });
});

describe('a notification', () => {
  it.each([
    ['a review', store => createRating({ targetType: 'store', targetId: store.id }), [1, 1, 0]],
    ['a suggested edit', store => createSuggestion(store, { kind: 'phone', phone: '+493023125290' }), [1, 1, 0]],
    ['a suggested closure', store => createSuggestion(store, { kind: 'closed' }), [1, 0, 0]],
  ])('of %s reaches those who can act on it', async (_description, causeEvent, expectedCounts) => {
    const { store, owner, manager, cashier } = await createManagedStore();

    await causeEvent(store);
    await runQueuedJobs();

    const inboxes = await Promise.all([owner, manager, cashier].map(user => listEntries(user, '/me/notifications')));
    expect(inboxes.map(inbox => inbox.length)).toEqual(expectedCounts);
  });

  it('of an offer does not reach staff who saved the store', async () => {
    const { owner, store, cashier } = await createManagedStore();
    await cashier.api.patch('/me/notification-settings').send({ offers: true }).expect(200);
    await cashier.api.put(`/stores/${store.id}/favorite`).expect(204);

    await createOffer(owner, store);

    expect(await receiveNotifications(cashier)).toEqual([]);
  });
});
