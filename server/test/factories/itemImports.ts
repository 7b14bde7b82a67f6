import { itemImportJob } from '../../src/features/owner/itemImport/itemImportJob.ts';
import { dependencies } from '../testServer.ts';

/** Runs the import's job, and returns the import. */
export async function advanceItemImport(owner, { id }) {
  await itemImportJob.runJob(dependencies, { importId: id });
  const { body: itemImport } = await owner.api.get(`/item-imports/${id}`).expect(200);
  return itemImport;
}

/** Returns the preview of `content`. */
export async function uploadItemFile(owner, store, content, fields = {}) {
  const { body: itemImport } = await owner.api
    .post(`/stores/${store.id}/item-imports`)
    .field({ currency: 'EUR', ...fields })
    .attach('file', Buffer.from(content), 'prices.csv')
    .expect(201);
  return advanceItemImport(owner, itemImport);
}

export async function confirmItemImport(owner, itemImport, confirmation = {}) {
  await owner.api.post(`/item-imports/${itemImport.id}/confirm`).send(confirmation).expect(200);
  return advanceItemImport(owner, itemImport);
}
