import { lockStoreForAction } from '../../src/features/marketplace/stores/storeRows.ts';
import {
  applyStoreChanges,
  insertStore,
  writeStoreColumns,
} from '../../src/features/owner/storeManagement/storeWrites.ts';
import { database } from '../testServer.ts';
import { createPhotoUrl } from './media.ts';

export const BERLIN = { lat: 52.52, lng: 13.405 };

/** Creates a draft that has everything that publishing requires, unless `fields` overrides it. */
export async function createDraftStore(owner, fields = {}) {
  const input = {
    name: 'Jasmine House',
    category: 'restaurant',
    ...BERLIN,
    photos: [await createPhotoUrl(owner)],
    ...fields,
  };
  const { body: store } = await owner.api.post('/stores').send(input).expect(201);
  return store;
}

/** It bypasses the duplicate rule, so that several owners' stores can have the default name and position. */
export async function createPublishedStore(owner, fields = {}) {
  const draft = await createDraftStore(owner, fields);
  await setStoreColumns(draft, { status: 'published' });
  return { ...draft, status: 'published' };
}

/** Publishes a store that has no owner and no photo. */
export function createUnclaimedStore(fields = {}) {
  const context = { actor: { kind: 'administrator', userId: null }, now: new Date() };
  const input = { name: 'Cedar House', category: 'restaurant', ...BERLIN, ...fields };
  return database.transaction().execute(async transaction => {
    const draft = await insertStore(transaction, context, { ownerId: null, source: 'operator' }, input);
    return writeStoreColumns(transaction, context, draft, { status: 'published' });
  });
}

export function editStoreAs(actor, { id }, changes) {
  return database.transaction().execute(async transaction => {
    const store = await lockStoreForAction(transaction, id, actor, 'edit');
    return applyStoreChanges(transaction, { actor, now: new Date() }, store, changes);
  });
}

/** Sets columns that no owner route writes, such as `promotedUntil`. */
export async function setStoreColumns(store, columns) {
  await database.updateTable('stores').set(columns).where('id', '=', store.id).execute();
}
