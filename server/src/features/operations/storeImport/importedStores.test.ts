import { beforeEach, describe, expect, it, vi } from 'vitest';

import { createAdmin, postAdminAction } from '../../../../test/factories/admins.ts';
import { buildNode, listStoreRows, postImportAction, runImport } from '../../../../test/factories/storeImports.ts';
import { createOwnershipRequest, postAsAdmin } from '../../../../test/factories/storeRequests.ts';
import { createUnclaimedStore, editStoreAs, setStoreColumns } from '../../../../test/factories/stores.ts';
import { createEditSuggestion } from '../../../../test/factories/suggestions.ts';
import { createVisit } from '../../../../test/factories/visits.ts';

vi.mock('../../platform/imports/files/readerProcess.ts', () => import('../../../../test/inProcessReader.ts'));

let admin;
let firstImport;
let store;

function importNode(tags) {
  return runImport(admin, { elements: [buildNode(1, tags)] });
}

function editAsAdmin(changes) {
  return editStoreAs({ kind: 'administrator', userId: admin.id }, store, changes);
}

beforeEach(async () => {
  admin = await createAdmin();
  firstImport = await importNode();
  [store] = await listStoreRows();
});

describe('a repeated import', () => {
  it('reports an identical row as unchanged', async () => {
    expect((await importNode()).counts).toMatchObject({ new: 0, changed: 0, unchanged: 1 });
  });

  it('updates only the fields that no administrator has changed', async () => {
    await editAsAdmin({ name: 'Cedar Garden' });

    await importNode({ name: 'Cedar Hall', phone: '030 23125101' });

    expect(await listStoreRows()).toMatchObject([{ name: 'Cedar Garden', phone: '+493023125101' }]);
  });

  it('does not change a store that has an owner', async () => {
    await setStoreColumns(store, { ownerId: admin.id });

    await importNode({ name: 'Cedar Hall' });

    expect(await listStoreRows()).toMatchObject([{ name: 'Cedar House' }]);
  });

  it.each([
    ['hidden', () => postAdminAction(admin, 'stores', store.id, 'hide')],
    ['closed', () => postAsAdmin(`stores/${store.id}/close`)],
    ['closed, owned', () => setStoreColumns(store, { ownerId: admin.id, status: 'draft', closedAt: new Date() })],
    ['transferred, unpublished', () => postAsAdmin(`stores/${store.id}/transfer`, { email: admin.email })],
    ['merged', async () => postAsAdmin(`stores/${store.id}/merge`, { targetId: (await createUnclaimedStore()).id })],
  ])('revives a %s store neither by its id nor as a copy', async (_description, unlistStore) => {
    await unlistStore();

    const { counts } = await runImport(admin, { elements: [buildNode(1), { ...buildNode(1), id: 2 }] });

    expect(counts).toMatchObject({ skipped: 1, duplicate: 1 });
    expect((await listStoreRows())[0].status).not.toBe('published');
  });

  it("does not overwrite another list's store that has the same id", async () => {
    await runImport(admin, 'id,name,lat,lng\n1,Olive,53.5,10.0', { category: 'cafe' });

    const { counts } = await runImport(admin, 'id,name,lat,lng\n1,Palm,48.1,11.5', { category: 'cafe' });

    expect(counts).toMatchObject({ new: 1, changed: 0 });
  });
});

describe('an undo', () => {
  it('deletes a store that nobody has used', async () => {
    const result = await postImportAction(admin, firstImport, 'undo');

    expect(result).toMatchObject({ undoStatus: 'undone', retainedCount: 0 });
    expect(await listStoreRows()).toEqual([]);
  });

  it.each([
    ['edited', () => editAsAdmin({ address: 'Sonnenallee 2' })],
    ['rated', () => admin.api.post('/ratings').send({ targetType: 'store', targetId: store.id, stars: 5 })],
    ['suggested an edit to', () => createEditSuggestion(store)],
    ['requested', () => createOwnershipRequest(store)],
    [
      'merged another into',
      async () => postAsAdmin(`stores/${(await createUnclaimedStore()).id}/merge`, { targetId: store.id }),
    ],
    ['favourited', () => admin.api.put(`/stores/${store.id}/favorite`)],
  ])('retains a store that someone has %s', async (_description, useStore) => {
    await useStore();

    expect(await postImportAction(admin, firstImport, 'undo')).toMatchObject({ retainedCount: 1 });
  });

  it('deletes a store that was only viewed', async () => {
    await createVisit(store);

    expect(await postImportAction(admin, firstImport, 'undo')).toMatchObject({ retainedCount: 0 });
  });

  it('restores the changed values that nobody has edited since', async () => {
    const secondImport = await importNode({ name: 'Cedar Hall', phone: '030 23125101' });
    await editAsAdmin({ name: 'Cedar Garden' });

    await postImportAction(admin, secondImport, 'undo');

    expect(await listStoreRows()).toMatchObject([{ name: 'Cedar Garden', phone: null }]);
  });
});
