import { describe, expect, it } from 'vitest';

import { visitorApi } from '../../../../test/apiClient.ts';
import { createItem, insertUnindexedItems, setItemColumns } from '../../../../test/factories/items.ts';
import { createPhotoUrl } from '../../../../test/factories/media.ts';
import { BERLIN, createPublishedStore } from '../../../../test/factories/stores.ts';
import { createUser } from '../../../../test/factories/users.ts';
import { MAX_ITEMS_PER_STORE } from './itemLimit.ts';

async function createBranches() {
  const owner = await createUser();
  const source = await createPublishedStore(owner);
  const target = await createPublishedStore(owner, { name: 'Cedar Market' });
  return { owner, source, target };
}

function copyItems({ owner, source, target }) {
  return owner.api.post(`/stores/${source.id}/items/copy`).send({ targetStoreId: target.id });
}

async function listItems(store) {
  return (await visitorApi.get(`/stores/${store.id}/items`)).body.data;
}

describe('POST /stores/:id/items/copy', () => {
  it("copies an item's fields and photos", async () => {
    const branches = await createBranches();
    const photos = [await createPhotoUrl(branches.owner)];
    const item = await createItem(branches.owner, branches.source, { title: 'Reis 5 kg', section: 'Pantry', photos });

    await copyItems(branches).expect(200);

    expect(await listItems(branches.target)).toMatchObject([
      { title: 'Reis 5 kg', section: 'Pantry', price: item.price, unitPrice: item.unitPrice, photos: item.photos },
    ]);
  });

  it('copies no rating or promotion', async () => {
    const branches = await createBranches();
    const item = await createItem(branches.owner, branches.source);
    await setItemColumns(item, { ratingCount: 3, promotedUntil: '2100-01-01' });

    await copyItems(branches).expect(200);

    expect(await listItems(branches.target)).toMatchObject([{ ratingCount: 0, isPromoted: false }]);
  });

  it.each([{ title: 'falafel plate' }, { title: 'Other', barcode: '123' }, { title: 'Other', sku: 'F1' }])(
    "keeps the target's own item %j",
    async fields => {
      const branches = await createBranches();
      await createItem(branches.owner, branches.source, { barcode: '123', sku: 'F1' });
      await createItem(branches.owner, branches.target, { ...fields, price: 9 });

      await copyItems(branches).expect(200);

      expect(await listItems(branches.target)).toMatchObject([{ price: 9 }]);
    },
  );

  it('copies an item whose title the target has with another barcode', async () => {
    const branches = await createBranches();
    await createItem(branches.owner, branches.source, { barcode: '123' });
    await createItem(branches.owner, branches.target, { barcode: '456' });

    expect((await copyItems(branches)).body).toEqual({ copiedCount: 1, existingCount: 0 });
  });

  it('copies once under concurrent requests', async () => {
    const branches = await createBranches();
    await createItem(branches.owner, branches.source);

    await Promise.all([copyItems(branches).expect(200), copyItems(branches).expect(200)]);

    expect(await listItems(branches.target)).toHaveLength(1);
  });

  it('makes the target findable by a copied title', async () => {
    const branches = await createBranches();
    await createItem(branches.owner, branches.source, { title: 'كنافة' });

    await copyItems(branches).expect(200);

    const response = await visitorApi.get('/stores').query({ ...BERLIN, q: 'كنافة' });
    expect(response.body.data.map(store => store.id)).toContain(branches.target.id);
  });

  it('copies nothing if the target would exceed the item limit', async () => {
    const branches = await createBranches();
    await insertUnindexedItems(branches.source, Array(MAX_ITEMS_PER_STORE).fill({}));
    await createItem(branches.owner, branches.target, { title: 'Tea' });

    const response = await copyItems(branches);

    expect(response.body.code).toBe('item_limit_reached');
    expect(await listItems(branches.target)).toHaveLength(1);
  });

  it.each(['source', 'target'])("refuses another owner's store as the %s", async role => {
    const branches = await createBranches();
    const otherStore = await createPublishedStore(await createUser(), { name: 'Olive Grove' });

    expect((await copyItems({ ...branches, [role]: otherStore })).status).toBe(403);
  });
});
