import { database } from '../testServer.ts';
import { createUser } from './users.ts';

/** Returns `user`, or a new member, with the `staffId` of their membership in the staff of `store`. */
export async function createStaffMember(store, role, user?) {
  const member = user ?? (await createUser());
  const { id: staffId } = await database
    .insertInto('staffMembers')
    .values({ storeId: store.id, userId: member.id, role })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { ...member, staffId };
}

export function postInvitation(owner, store, fields = {}) {
  const input = { email: 'huda@example.com', role: 'cashier', ...fields };
  return owner.api.post(`/stores/${store.id}/staff-invitations`).send(input);
}

export async function createInvitation(owner, store, fields = {}) {
  const { body } = await postInvitation(owner, store, fields).expect(201);
  return body;
}
