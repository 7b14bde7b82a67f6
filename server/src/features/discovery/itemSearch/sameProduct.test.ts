import { describe, expect, it } from 'vitest';

import { visitorApi } from '../../../../test/apiClient.ts';
import { insertGrocery } from '../../../../test/factories/catalogues.ts';
import { BERLIN } from '../../../../test/factories/stores.ts';

function requestSameProduct({ items: [item] }) {
  return visitorApi.get(`/items/${item.id}/same-product`).query({ ...BERLIN, radius: 5 });
}

async function listSameProducts(ownItems, otherItems) {
  const grocery = await insertGrocery(ownItems);
  await insertGrocery(otherItems);
  return (await requestSameProduct(grocery).expect(200)).body.data;
}

describe('GET /items/:id/same-product', () => {
  it.each([
    ['the same barcode', { title: 'طحينة', barcode: '0036000291452' }, { title: 'Tahini', barcode: '036000291452' }],
    ['the same words and size', { title: 'طحينة الوادي نص كيلو' }, { title: 'وادي طحينه ٥٠٠ غم' }],
  ])('finds an item with %s', async (_, item, otherItem) => {
    expect(await listSameProducts([item], [otherItem])).toHaveLength(1);
  });

  it.each([
    ['another size', { title: 'طحينة 400 غ' }, { title: 'طحينة 800 غ' }],
    ['other symbols as its whole title', { title: '🥙🥙' }, { title: '☕☕' }],
    ['a further word', { title: 'طحينة 400 غ' }, { title: 'طحينة سمراء 400 غ' }],
    ["the same shop's own number", { title: 'طحينة', barcode: '17' }, { title: 'برغل', barcode: '17' }],
    [
      'the same in-store barcode',
      { title: 'طحينة', barcode: '2000000000015' },
      { title: 'برغل', barcode: '2000000000015' },
    ],
  ])('omits an item with %s', async (_, item, otherItem) => {
    expect(await listSameProducts([item], [otherItem])).toEqual([]);
  });

  it("omits the item's own store", async () => {
    expect(await listSameProducts([{}, {}], [{ price: 7 }])).toMatchObject([{ price: 7 }]);
  });

  it("sorts by price, starting with the item's currency", async () => {
    const otherItems = [{ price: 1 }, { price: 2 }, { price: 9, currency: 'PLN' }];

    const items = await listSameProducts([{ currency: 'PLN' }], otherItems);

    expect(items.map(item => item.price)).toEqual([9, 1, 2]);
  });

  it('responds with 404 for the item of a draft', async () => {
    await requestSameProduct(await insertGrocery([{}], { status: 'draft' })).expect(404);
  });
});
