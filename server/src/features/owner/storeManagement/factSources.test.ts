import { describe, expect, it } from 'vitest';

import {
  createPublishedStore,
  createUnclaimedStore,
  editStoreAs,
  setStoreColumns,
} from '../../../../test/factories/stores.ts';
import { createUser } from '../../../../test/factories/users.ts';

const FACTS = { halal: 'all', attributes: ['delivery'] };
const ADMINISTRATOR = { kind: 'administrator', userId: null };

async function editTakenOverStore(changes) {
  const owner = await createUser();
  const store = await createUnclaimedStore(FACTS);
  await setStoreColumns(store, { ownerId: owner.id, status: 'draft' });
  return (await owner.api.patch(`/stores/${store.id}`).send(changes).expect(200)).body;
}

describe('the source of a fact', () => {
  it('is the owner who listed it', async () => {
    const store = await createPublishedStore(await createUser(), FACTS);

    expect(store).toMatchObject({ halalSource: 'owner', attributesSource: 'owner' });
  });

  it('stays when a new owner edits another field', async () => {
    const store = await editTakenOverStore({ name: 'Olive House' });

    expect(store).toMatchObject({ halalSource: 'operator', attributesSource: 'operator' });
  });

  it('becomes the new owner only for the fact that they confirm', async () => {
    const store = await editTakenOverStore({ halal: 'all' });

    expect(store).toMatchObject({ halalSource: 'owner', attributesSource: 'operator' });
  });

  it('becomes the operator only for the fact that an administrator changes', async () => {
    const store = await createPublishedStore(await createUser(), FACTS);

    const editedStore = await editStoreAs(ADMINISTRATOR, store, { ...FACTS, halal: 'partial' });

    expect(editedStore).toMatchObject({ halalSource: 'operator', attributesSource: 'owner' });
  });

  it('is OpenStreetMap when an import updates a store from there', async () => {
    const store = await createUnclaimedStore();
    await setStoreColumns(store, { source: 'openstreetmap' });

    const editedStore = await editStoreAs({ kind: 'import', userId: null }, store, FACTS);

    expect(editedStore.halalSource).toBe('openstreetmap');
  });

  it('is null once the fact is removed', async () => {
    const store = await editTakenOverStore({ halal: null, attributes: [] });

    expect(store).toMatchObject({ halalSource: null, attributesSource: null });
  });
});
