import { indexStoreText } from '../src/features/platform/textSearch/textIndex.ts';
import { visitorApi } from './apiClient.ts';
import { BERLIN } from './factories/stores.ts';
import { database } from './testServer.ts';

export function insertIndexedItem(store, title, columns = {}) {
  return database.transaction().execute(async transaction => {
    await transaction
      .insertInto('items')
      .values({ storeId: store.id, title, price: 5, currency: 'EUR', ...columns })
      .execute();
    await indexStoreText(transaction, store.id);
  });
}

export async function searchByText(q) {
  const response = await visitorApi
    .get('/stores')
    .query({ ...BERLIN, radius: 10, q })
    .expect(200);
  return response.body.data;
}

export async function searchStoreNames(q) {
  return (await searchByText(q)).map(store => store.name);
}
