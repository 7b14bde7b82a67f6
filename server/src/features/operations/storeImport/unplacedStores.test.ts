import { beforeEach, describe, expect, it, vi } from 'vitest';

import { createAdmin, listAdminEntries } from '../../../../test/factories/admins.ts';
import { listStoreRows, postImportAction, runImport } from '../../../../test/factories/storeImports.ts';
import { createUnclaimedStore } from '../../../../test/factories/stores.ts';

vi.mock('../../platform/imports/files/readerProcess.ts', () => import('../../../../test/inProcessReader.ts'));

const LIST = 'name,category,address,phone\nCedar House,cafe,Sonnenallee 1,030 23125101';
const MAP_LINK = 'https://www.google.com/maps/@52.52,13.405,17z';

let admin;
let firstImport;
let entry;

function listQueue() {
  return listAdminEntries(admin, 'unplaced-stores');
}

function placeEntry(coordinates) {
  return admin.api.post(`/admin/api/unplaced-stores/${entry.id}/place`).send({ coordinates });
}

beforeEach(async () => {
  admin = await createAdmin();
  firstImport = await runImport(admin, LIST);
  [entry] = await listQueue();
});

describe('a row without coordinates', () => {
  it('is published once at a pasted link, also after a retry', async () => {
    await placeEntry(MAP_LINK).expect(204);
    await placeEntry(MAP_LINK).expect(204);

    expect(await listStoreRows()).toMatchObject([{ status: 'published', lat: 52.52, phone: '+493023125101' }]);
  });

  it.each([
    ['coordinates_invalid', 'https://maps.app.goo.gl/abc'],
    ['already_listed', MAP_LINK],
  ])('stays in the queue after %s', async (code, coordinates) => {
    await createUnclaimedStore();

    const { body } = await placeEntry(coordinates).expect(422);

    expect(body.errors).toEqual([{ path: 'coordinates', code }]);
    expect(await listQueue()).toHaveLength(1);
  });

  it.each([
    ['placed', () => placeEntry(MAP_LINK)],
    ['dismissed', () => admin.api.post(`/admin/api/unplaced-stores/${entry.id}/dismiss`)],
  ])('is not queued again after it was %s', async (_description, resolveEntry) => {
    await resolveEntry();

    await runImport(admin, LIST);

    expect(await listQueue()).toEqual([]);
  });

  it('is not counted in the overview once it is dismissed', async () => {
    await admin.api.post(`/admin/api/unplaced-stores/${entry.id}/dismiss`).expect(204);

    const { body } = await admin.api.get('/admin/api/overview');

    expect(body.unplacedStoreCount).toBe(0);
  });

  it('leaves the queue when a later file has its coordinates', async () => {
    await runImport(admin, 'name,category,address,lat,lng\nCedar House,cafe,Sonnenallee 1,52.5,13.4');

    expect(await listQueue()).toEqual([]);
  });

  it('is distinguished from a row of the same name by its short link', async () => {
    const links = ['https://maps.app.goo.gl/a', 'https://maps.app.goo.gl/b'];

    await runImport(admin, `name,link\nNoor,${links[0]}\nNoor,${links[1]}`, { category: 'community' });

    expect((await listQueue()).map(({ mapLink }) => mapLink)).toEqual(expect.arrayContaining(links));
  });

  it('leaves the queue when its import is undone', async () => {
    await postImportAction(admin, firstImport, 'undo');

    expect(await listQueue()).toEqual([]);
  });
});
