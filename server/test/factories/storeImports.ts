import { database, runQueuedJobs } from '../testServer.ts';

export const IMPORTS_PATH = '/admin/api/store-imports';

/** Nodes with different ids are at least 100 m apart. */
export function buildNode(id, tags) {
  const defaultTags = { amenity: 'restaurant', name: 'Cedar House', cuisine: 'lebanese' };
  return { type: 'node', id, lat: 52.5 + id / 1000, lon: 13.4, tags: { ...defaultTags, ...tags } };
}

export function uploadFile(admin, content, fields = {}) {
  const text = typeof content === 'string' || Buffer.isBuffer(content) ? content : JSON.stringify(content);
  return admin.api.post(IMPORTS_PATH).field(fields).attach('file', Buffer.from(text), 'متاجر.txt');
}

async function finishJobs(admin, importId) {
  await runQueuedJobs();
  const { body } = await admin.api.get(`${IMPORTS_PATH}/${importId}`).expect(200);
  return body;
}

export async function previewImport(admin, content, fields) {
  const { body } = await uploadFile(admin, content, fields).expect(201);
  return finishJobs(admin, body.id);
}

/** Returns the import after the job that `action` starts. */
export async function postImportAction(admin, { id }, action, body) {
  await admin.api.post(`${IMPORTS_PATH}/${id}/${action}`).send(body).expect(200);
  return finishJobs(admin, id);
}

export async function runImport(admin, content, fields) {
  return postImportAction(admin, await previewImport(admin, content, fields), 'confirm');
}

export function listStoreRows() {
  return database.selectFrom('stores').selectAll().orderBy('lat').execute();
}

/** Inserts an import of one row without reading its file. */
export async function insertImport(columns = {}) {
  const file = { kind: 'stores', fileName: 'stores.csv', format: 'csv', columns: '[]', totalCount: 1 };
  const record = await database
    .insertInto('imports')
    .values({ ...file, status: 'ready', mapping: { name: 0 }, options: {}, ...columns })
    .returningAll()
    .executeTakeFirstOrThrow();
  const row = { rowNumber: 2, outcome: 'review', fields: { name: 'Cedar' }, problems: '[]', isSelected: false };
  await database
    .insertInto('importFiles')
    .values({ importId: record.id, content: Buffer.from('name\nCedar') })
    .execute();
  await database
    .insertInto('importRows')
    .values({ importId: record.id, ...row })
    .execute();
  return record;
}

export function insertUnplacedStore() {
  const fields = { name: 'Olive Grove', category: 'grocery' };
  return database
    .insertInto('unplacedStores')
    .values({ source: 'operator', sourceId: '1', name: fields.name, fields })
    .returningAll()
    .executeTakeFirstOrThrow();
}
