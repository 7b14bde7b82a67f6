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
