import { sql } from 'kysely';
import { beforeEach, describe, expect, it } from 'vitest';

import { createAdmin, postAdminAction } from '../../../../test/factories/admins.ts';
import { createDraftStore, createPublishedStore, createUnclaimedStore } from '../../../../test/factories/stores.ts';
import { createUser } from '../../../../test/factories/users.ts';
import { database, setCurrentTime } from '../../../../test/testServer.ts';

const LISTING = { name: 'Cedar Phones' };

let admin, owner;

beforeEach(async () => {
  admin = await createAdmin();
  owner = await createUser();
});

async function hideStore(store) {
  setCurrentTime(Date.parse(store.createdAt) + 60_000);
  await postAdminAction(admin, 'stores', store.id, 'hide').expect(204);
}

/** Returns the error code, or undefined if `draft` was published. */
async function publishDraft(user, draft) {
  const { body } = await user.api.post(`/stores/${draft.id}/publish`);
  return body.code;
}

async function publishCopy(user, fields = {}) {
  return publishDraft(user, await createDraftStore(user, { ...LISTING, ...fields }));
}

describe('a copy of a hidden store', () => {
  let store;

  beforeEach(async () => {
    store = await createPublishedStore(owner, LISTING);
    await hideStore(store);
  });

  it('is refused after the original is renamed and deleted', async () => {
    await owner.api.patch(`/stores/${store.id}`).send({ name: 'Olive Grove' }).expect(200);
    await owner.api.delete(`/stores/${store.id}`).expect(204);

    expect(await publishCopy(owner)).toBe('store_copy_hidden');
  });

  it('is refused to the same owner at another position', async () => {
    expect(await publishCopy(owner, { lat: 52.4 })).toBe('store_copy_hidden');
  });

  it("is refused to a new account after the owner's is deleted", async () => {
    await owner.api.delete('/me').expect(204);

    expect(await publishCopy(await createUser(), { name: 'CEDAR phones' })).toBe('store_copy_hidden');
  });

  it('is published once the original is restored', async () => {
    await postAdminAction(admin, 'stores', store.id, 'restore').expect(204);

    expect(await publishCopy(owner)).toBeUndefined();
  });

  it('does not include another business at the same position', async () => {
    expect(await publishCopy(await createUser(), { name: 'Olive Grove' })).toBeUndefined();
  });
});

describe('a hidden store that becomes a service area', () => {
  const EXACT_POSITION = { lat: 52.486512, lng: 13.439487 };
  let olderDraft;

  beforeEach(async () => {
    olderDraft = await createDraftStore(owner, { ...LISTING, ...EXACT_POSITION });
    const store = await createPublishedStore(owner, { ...LISTING, ...EXACT_POSITION });
    await hideStore(store);
    await owner.api.patch(`/stores/${store.id}`).send({ serviceRadiusKm: 10 }).expect(200);
  });

  it('keeps only its rounded position', async () => {
    const query = sql`SELECT name FROM hidden_listings WHERE position = compute_position(52.49, 13.44)`;

    expect((await query.execute(database)).rows).toEqual([LISTING]);
  });

  it('cannot be republished by its owner as a new store', async () => {
    expect(await publishCopy(owner, EXACT_POSITION)).toBe('store_copy_hidden');
  });

  it('cannot be republished by its owner from an older draft', async () => {
    expect(await publishDraft(owner, olderDraft)).toBe('store_copy_hidden');
  });
});

it('refuses a copy of a hidden store that was once unclaimed', async () => {
  const store = await createUnclaimedStore(LISTING);
  await admin.api.post(`/admin/api/stores/${store.id}/transfer`).send({ email: owner.email }).expect(204);
  await postAdminAction(admin, 'stores', store.id, 'hide').expect(204);
  await owner.api.delete(`/stores/${store.id}`).expect(204);

  expect(await publishCopy(owner)).toBe('store_copy_hidden');
});

it("publishes another owner's store that is older than its hidden imitation", async () => {
  const draft = await createDraftStore(owner, LISTING);
  await hideStore(await createPublishedStore(await createUser(), LISTING));

  expect(await publishDraft(owner, draft)).toBeUndefined();
});
