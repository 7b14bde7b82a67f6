import { createAdmin } from './admins.ts';
import { createPhotoUrl } from './media.ts';
import { createUnclaimedStore } from './stores.ts';
import { createUser } from './users.ts';

export async function postOwnershipRequest(member, store, fields = {}) {
  const input = { phone: '030 23125999', photos: [await createPhotoUrl(member)], ...fields };
  return member.api.post(`/stores/${store.id}/ownership-requests`).send(input);
}

/** Requests `store` as a new member, who is returned as `member`. */
export async function createOwnershipRequest(store, fields = {}) {
  const member = await createUser();
  const { body: request } = await postOwnershipRequest(member, store, fields);
  return { ...request, member };
}

/** Posts to the console's `path` as a new administrator. */
export async function postAsAdmin(path, body = {}) {
  const admin = await createAdmin();
  return admin.api.post(`/admin/api/${path}`).send(body);
}

/** Creates an unclaimed store with `fields`, and an `owner` whose request for it is approved. */
export async function createTakenOverStore(fields = {}) {
  const store = await createUnclaimedStore(fields);
  const { id, member: owner } = await createOwnershipRequest(store);
  await postAsAdmin(`ownership-requests/${id}/approve`);
  return { owner, store };
}
