import { beforeEach, describe, expect, it } from 'vitest';

import { visitorApi } from '../../../../test/apiClient.ts';
import { advanceItemImport, confirmItemImport, uploadItemFile } from '../../../../test/factories/itemImports.ts';
import { createItem, insertUnindexedItems, setItemColumns } from '../../../../test/factories/items.ts';
import { BERLIN, createPublishedStore } from '../../../../test/factories/stores.ts';
import { createUser } from '../../../../test/factories/users.ts';
import { database } from '../../../../test/testServer.ts';
import { ROW_BATCH_SIZE } from '../../platform/imports/files/fileContent.ts';

let owner;
let store;

beforeEach(async () => {
  owner = await createUser();
  store = await createPublishedStore(owner);
});

const uploadFile = content => uploadItemFile(owner, store, content);
const importFile = async (content, confirmation) => confirmItemImport(owner, await uploadFile(content), confirmation);
const postCorrection = ({ id }, correction) => owner.api.post(`/item-imports/${id}/corrections`).send(correction);
const patchImport = ({ id }, settings) => owner.api.patch(`/item-imports/${id}`).send(settings);

function listItems() {
  return database.selectFrom('items').selectAll().where('storeId', '=', store.id).orderBy('title').execute();
}

describe('the preview', () => {
  it('counts each row once and writes no item', async () => {
    await insertUnindexedItems(store, [{ title: 'Rice' }, { title: 'Tea' }]);

    const preview = await uploadFile('Name,Price\nRice,5\nTea,6\nSumac,2\nsumac,2\nDates,ask\nTotal,15');

    expect(preview.counts).toEqual({
      new: 1,
      changed: 1,
      unchanged: 1,
      duplicate: 1,
      review: 0,
      invalid: 1,
      skipped: 1,
    });
    expect(await listItems()).toMatchObject([{ price: 5 }, { price: 5 }]);
  });

  it('finds a duplicate of a row in an earlier batch', async () => {
    const lines = Array.from({ length: ROW_BATCH_SIZE }, (_, index) => `Spice ${index},2`);

    const preview = await uploadFile(['Name,Price', ...lines, lines[0]].join('\n'));

    expect(preview.counts).toMatchObject({ new: ROW_BATCH_SIZE, duplicate: 1 });
  });

  it('cannot be confirmed until one of two price columns is chosen', async () => {
    const preview = await uploadFile('Name,Shop price,Online price\nRice,5,6');
    await owner.api.post(`/item-imports/${preview.id}/confirm`).expect(422);

    await patchImport(preview, { mapping: { title: 0, price: 2 } }).expect(200);
    await confirmItemImport(owner, await advanceItemImport(owner, preview));

    expect(await listItems()).toMatchObject([{ title: 'Rice', price: 6 }]);
  });

  it('stores no cost price', async () => {
    await uploadFile('Name,Cost price,Price\nRice,771.23,900');

    const files = await database.selectFrom('importFiles').select('content').execute();
    const imports = await database.selectFrom('imports').selectAll().execute();
    const rows = await database.selectFrom('importRows').selectAll().execute();
    expect(JSON.stringify([files.map(file => file.content.toString()), imports, rows])).not.toContain('771.23');
  });

  it('refuses a cost column as the price', async () => {
    const preview = await uploadFile('Name,Cost price,Price\nRice,3,5');

    const response = await patchImport(preview, { mapping: { title: 0, price: 1 } });

    expect(response.body.errors).toEqual([{ path: 'mapping.price', code: 'invalid' }]);
  });

  it('is gone after it is discarded', async () => {
    const { id } = await uploadFile('Name,Price\nRice,5');

    await owner.api.delete(`/item-imports/${id}`).expect(204);

    expect((await owner.api.get(`/item-imports/${id}`)).status).toBe(404);
  });
});

describe('a correction', () => {
  it('is imported, also after a change of currency', async () => {
    const preview = await uploadFile('Name,Price\nSumac,ask');

    await postCorrection(preview, { rowNumber: 2, price: '٢٫٥٠' }).expect(200);
    await patchImport(preview, { currency: 'CHF' }).expect(200);
    await confirmItemImport(owner, await advanceItemImport(owner, preview));

    expect(await listItems()).toMatchObject([{ title: 'Sumac', price: 2.5, currency: 'CHF' }]);
  });

  it('is refused while the row has a problem', async () => {
    const preview = await uploadFile('Name,Price\nRice,5\n,3');

    const response = await postCorrection(preview, { rowNumber: 3, title: 'Rice' });

    expect(response.body.errors).toEqual([{ path: 'title', code: 'row_duplicate' }]);
  });
});

describe('a confirmation', () => {
  it('makes the items searchable', async () => {
    await importFile('Name,Price\nFreekeh 900 g,4.49');

    const { body } = await visitorApi.get('/stores').query({ ...BERLIN, q: 'freekeh' });

    expect(body.data).toMatchObject([{ id: store.id }]);
  });

  it('writes once when it is repeated', async () => {
    const itemImport = await importFile('Name,Price\nRice,5');

    await confirmItemImport(owner, itemImport);

    expect(await listItems()).toHaveLength(1);
  });

  it('updates an item that was added after the preview', async () => {
    const preview = await uploadFile('Name,Price\nRice,5');
    const item = await createItem(owner, store, { title: 'Rice' });

    await confirmItemImport(owner, preview);

    expect(await listItems()).toMatchObject([{ id: item.id, price: 5 }]);
  });
});

describe('a later import', () => {
  it.each([
    ['barcode', { barcode: '012345678905' }, 'Basmati,9,12345678905,'],
    ['SKU', { sku: 'R-1' }, 'Basmati,9,,R-1'],
    ['title', { title: 'أرز مصري 5 كغ' }, 'ارز مصرى 5كغ,9,,'],
    ['title with other digits', { title: 'برغل 1 كغ' }, 'برغل ١ كغ,9,,'],
  ])('updates an item by its %s', async (_key, fields, line) => {
    const item = await createItem(owner, store, fields);

    await importFile(`Name,Price,Barcode,SKU\n${line}`);

    expect(await listItems()).toMatchObject([{ id: item.id, price: 9 }]);
  });

  it('adds a row with the title of an item that has another barcode', async () => {
    await createItem(owner, store, { title: 'Rice', barcode: '111' });

    expect((await uploadFile('Name,Price,Barcode\nRice,9,222')).counts).toMatchObject({ new: 1, changed: 0 });
  });

  it('keeps what the file lacks', async () => {
    const item = await createItem(owner, store, {
      title: 'Rice',
      section: 'Pantry',
      photos: store.photos,
      isAvailable: false,
    });
    await setItemColumns(item, { ratingAvg: 4, ratingCount: 2, promotedUntil: '2100-01-01' });
    const [storedItem] = await listItems();

    await importFile('Name,Price\nRice,9');

    expect(await listItems()).toEqual([{ ...storedItem, price: 9, priceChangedAt: expect.any(Date) }]);
  });

  it.each([true, false])('follows markMissingUnavailable %s', async markMissingUnavailable => {
    await importFile('Name,Price\nRice,5\nTea,2');

    await importFile('Name,Price\nRice,5', { markMissingUnavailable });

    expect(await listItems()).toMatchObject([{ isAvailable: true }, { isAvailable: !markMissingUnavailable }]);
  });

  it('does not count the item of an invalid row as missing', async () => {
    await importFile('Name,Price\nRice,5\nTea,2\nDates,3');

    expect((await uploadFile('Name,Price\nRice,5\nTea,ask')).missingCount).toBe(1);
  });

  it('updates an item whose title is also that of a heading without a price', async () => {
    await createItem(owner, store, { title: 'Tea' });

    expect((await uploadFile('Name,Price\nTea,\nTea,2')).counts).toMatchObject({ invalid: 1, changed: 1 });
  });

  it('makes a missing item available when it returns', async () => {
    await createItem(owner, store, { title: 'Tea' });
    await importFile('Name,Price\nRice,5', { markMissingUnavailable: true });

    await importFile('Name,Price\nTea,7.5');

    expect(await listItems()).toMatchObject([{ title: 'Rice' }, { title: 'Tea', isAvailable: true }]);
  });
});

describe('the export', () => {
  it.each(['en', 'ar'])('imports unchanged in the language %s', async language => {
    const itemInputs = [
      { title: '=1+1', description: 'Use <b>less</b> &amp;\n\nC:\\new', section: 'Tea > Green', barcode: '00123' },
      { title: 'محمَّص', price: 1.25, currency: 'KWD', priceUnit: 'kg', sku: '1.0', isAvailable: false },
      { title: 'Catering', priceKind: 'from', priceUnit: 'person' },
      { title: 'Translation', priceKind: 'on_request' },
      { title: 'Total', price: 0 },
      { title: 'Total', price: 3 },
    ];
    for (const fields of itemInputs) {
      await createItem(owner, store, fields);
    }
    const { body: file } = await owner.api
      .get(`/stores/${store.id}/item-export`)
      .query({ language })
      .responseType('blob');

    expect((await uploadFile(file)).counts.unchanged).toBe(itemInputs.length);
  });
});
