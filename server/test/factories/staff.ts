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
