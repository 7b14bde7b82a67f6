import { beforeEach, describe, expect, it } from 'vitest';

import { visitorApi } from '../../../../test/apiClient.ts';
import { createAdmin, listAdminEntries } from '../../../../test/factories/admins.ts';
import { confirmItemImport, uploadItemFile } from '../../../../test/factories/itemImports.ts';
import { createItem } from '../../../../test/factories/items.ts';
import { createOffer } from '../../../../test/factories/offers.ts';
import { createRating, createRatingTarget } from '../../../../test/factories/ratings.ts';
import { createStaffMember } from '../../../../test/factories/staff.ts';
import { createPublishedStore } from '../../../../test/factories/stores.ts';
import { setCurrentTime } from '../../../../test/testServer.ts';

let owner, manager, store;

beforeEach(async () => {
  ({ owner, store } = await createRatingTarget());
  manager = await createStaffMember(store, 'manager');
});

function postReport(targetType, { id: targetId }) {
  return visitorApi.post('/reports').send({ targetType, targetId, reason: 'spam' }).expect(204);
}

async function listEditingManagers() {
  const [report] = await listAdminEntries(await createAdmin(), 'reports');
  return report.target.editingManagers;
}

async function patchAsManager(path, changes) {
  return (await manager.api.patch(path).send(changes).expect(200)).body;
}

async function getFirstItem() {
  return (await visitorApi.get(`/stores/${store.id}/items`)).body.data[0];
}

async function importItem() {
  await confirmItemImport(manager, await uploadItemFile(manager, store, 'Name,Price\nTea,2.50'));
  return getFirstItem();
}

async function copyItemFromBranch() {
  const branch = await createPublishedStore(owner);
  await createStaffMember(branch, 'manager', manager);
  await createItem(owner, branch);
  await manager.api.post(`/stores/${branch.id}/items/copy`).send({ targetStoreId: store.id }).expect(200);
  return getFirstItem();
}

async function replyToRating() {
  const rating = await createRating({ targetType: 'store', targetId: store.id });
  await manager.api.put(`/ratings/${rating.id}/reply`).send({ text: 'Liar' }).expect(200);
  return rating;
}

describe('a report', () => {
  it.each([
    ['edited', 'store', () => patchAsManager(`/stores/${store.id}`, { description: 'Since 1998' })],
    ['created', 'item', () => createItem(manager, store)],
    ['edited', 'item', async () => patchAsManager(`/items/${(await createItem(owner, store)).id}`, { title: 'Tea' })],
    ['imported', 'item', importItem],
    ['copied', 'item', copyItemFromBranch],
    ['created', 'offer', () => createOffer(manager, store)],
    [
      'edited',
      'offer',
      async () => patchAsManager(`/offers/${(await createOffer(owner, store)).id}`, { title: 'Tea' }),
    ],
    ['wrote', 'reply', replyToRating],
  ])('names the manager who %s its %s', async (_verb, targetType, saveTarget) => {
    await postReport(targetType, await saveTarget());

    expect(await listEditingManagers()).toEqual([{ id: manager.id, displayName: manager.displayName }]);
  });

  it('names the manager whose text the automatic check found', async () => {
    await createItem(manager, store, { description: 'See example.com' });

    expect(await listEditingManagers()).toMatchObject([{ id: manager.id }]);
  });

  it('names no manager for what only the owner saved', async () => {
    await createItem(manager, store);

    await postReport('item', await createItem(owner, store));

    expect(await listEditingManagers()).toEqual([]);
  });

  it('names no manager for the review that they answered', async () => {
    await postReport('rating', await replyToRating());

    expect(await listEditingManagers()).toEqual([]);
  });

  it('names no manager who first saved its target afterwards', async () => {
    setCurrentTime('2030-05-01T10:00:00Z');
    await postReport('store', store);
    setCurrentTime('2030-05-01T11:00:00Z');

    await patchAsManager(`/stores/${store.id}`, { description: 'Corrected' });

    expect(await listEditingManagers()).toEqual([]);
  });

  it('still names the manager after they delete its target', async () => {
    const item = await createItem(manager, store);
    await postReport('item', item);

    await manager.api.delete(`/items/${item.id}`).expect(204);

    expect(await listEditingManagers()).toMatchObject([{ id: manager.id }]);
  });

  it('lists a manager whose account is deleted without a name', async () => {
    await postReport('item', await createItem(manager, store));

    await manager.api.delete('/me').expect(204);

    expect(await listEditingManagers()).toEqual([{ id: null, displayName: null }]);
  });
});

describe('the reports about a manager', () => {
  async function listReportedIds() {
    const reports = await listAdminEntries(await createAdmin(), 'reports', { authorId: manager.id });
    return reports.map(report => report.targetId);
  }

  it.each([
    ['store', () => patchAsManager(`/stores/${store.id}`, { description: 'Since 1998' })],
    ['item', () => createItem(manager, store)],
    ['reply', replyToRating],
  ])('include one of the %s that they saved', async (targetType, saveTarget) => {
    const target = await saveTarget();
    await postReport(targetType, target);

    expect(await listReportedIds()).toEqual([target.id]);
  });

  it('omit one of what only the owner saved', async () => {
    await createItem(manager, store);
    await postReport('item', await createItem(owner, store));

    expect(await listReportedIds()).toEqual([]);
  });
});
