import { database } from '../testServer.ts';

export async function createItem(owner, store, fields = {}) {
  const input = { title: 'Falafel plate', price: 7.5, currency: 'EUR', ...fields };
  const { body: item } = await owner.api.post(`/stores/${store.id}/items`).send(input).expect(201);
  return item;
}

/** Sets columns that no owner route writes, such as `promotedUntil`. */
export async function setItemColumns(item, columns) {
  await database.updateTable('items').set(columns).where('id', '=', item.id).execute();
}

/** Inserts an item for each entry of `itemColumns`, without the terms that a text search needs. */
export function insertUnindexedItems(store, itemColumns) {
  const item = { storeId: store.id, title: 'Falafel plate', price: 5, currency: 'EUR' };
  return database
    .insertInto('items')
    .values(itemColumns.map(columns => ({ ...item, ...columns })))
    .returning('id')
    .execute();
}
