import { beforeEach, describe, expect, it, vi } from 'vitest';

import { createAdmin } from '../../../../test/factories/admins.ts';
import { buildNode, listStoreRows, runImport } from '../../../../test/factories/storeImports.ts';
import { createOwnershipRequest, postAsAdmin } from '../../../../test/factories/storeRequests.ts';
import { createEditSuggestion } from '../../../../test/factories/suggestions.ts';
import { database } from '../../../../test/testServer.ts';

vi.mock('../../platform/imports/files/readerProcess.ts', () => import('../../../../test/inProcessReader.ts'));

const OSM_EXPORT = { elements: [buildNode(1, { phone: '030 23125101', 'diet:halal': 'only' })] };

let admin;
let owner;
let store;

async function editInConsole(changes) {
  const { body: entry } = await admin.api.get(`/admin/api/stores/${store.id}`);
  await admin.api
    .put(`/admin/api/stores/${store.id}`)
    .send({ ...entry, ...changes })
    .expect(200);
}

function deleteStore() {
  return owner.api.delete(`/stores/${store.id}`).expect(204);
}

beforeEach(async () => {
  admin = await createAdmin();
  await runImport(admin, OSM_EXPORT);
  [store] = await listStoreRows();
  const request = await createOwnershipRequest(store);
  await postAsAdmin(`ownership-requests/${request.id}/approve`);
  owner = request.member;
});

describe('the listing that returns after its owner deletes it', () => {
  it("has an administrator's corrections", async () => {
    await editInConsole({ phone: null, halal: 'no' });

    await deleteStore();

    expect(await listStoreRows()).toMatchObject([{ phone: null, halal: 'no', halalSource: 'operator' }]);
  });

  it('has the unanswered edit that an administrator accepted', async () => {
    const suggestion = await createEditSuggestion(store, { kind: 'phone', phone: '030 23125290' });
    await database
      .updateTable('suggestions')
      .set({ createdAt: new Date('2020-01-01') })
      .execute();
    await admin.api.post(`/admin/api/suggestions/${suggestion.id}/approve`).expect(204);

    await deleteStore();

    expect(await listStoreRows()).toMatchObject([{ phone: '+493023125290' }]);
  });

  it("lacks the owner's text that an administrator corrected", async () => {
    await owner.api.patch(`/stores/${store.id}`).send({ name: 'Zaynab Kitchn' }).expect(200);
    await editInConsole({ name: 'Zaynab Kitchen' });

    await deleteStore();

    expect(await listStoreRows()).toMatchObject([{ name: 'Cedar House' }]);
  });

  it('keeps a correction through a later import', async () => {
    await editInConsole({ phone: null });
    await deleteStore();

    await runImport(admin, OSM_EXPORT);

    expect(await listStoreRows()).toMatchObject([{ phone: null }]);
  });
});
