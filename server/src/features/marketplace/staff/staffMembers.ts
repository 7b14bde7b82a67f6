import type { Selectable } from 'kysely';

import type { DatabaseTransaction } from '../../../database/connection.ts';
import type { StaffMembers, StaffRole } from '../../../database/tables.js';
import { createNotFoundError } from '../../../http/apiError.ts';
import type { MemberContext } from '../../../http/context.ts';
import { formatEmail } from '../../../input/emails.ts';
import { enqueueStoreNotice } from '../../../jobs/notificationEvents.ts';
import { getStoreForAction, lockStoreForAction } from '../stores/storeRows.ts';
import { toInvitation } from './invitationRows.ts';
import type { Membership, Staff } from './schemas.ts';
import { attachStores } from './staffStores.ts';

type MemberRow = Selectable<StaffMembers>;

/** A manager receives these. Each opens a screen that needs the role. */
const MANAGER_NOTIFICATION_KINDS = ['review', 'review_changed', 'edit_suggested'];

export async function getStaff({ database, actor, now }: MemberContext, storeId: string): Promise<Staff> {
  await getStoreForAction(database, storeId, actor, 'manageStaff');
  const members = await database
    .selectFrom('staffMembers')
    .innerJoin('users', 'users.id', 'staffMembers.userId')
    .select(['staffMembers.id', 'displayName', 'email', 'staffMembers.role', 'staffMembers.createdAt'])
    .where('storeId', '=', storeId)
    .orderBy('staffMembers.role')
    .orderBy('staffMembers.createdAt')
    .execute();
  const invitations = await database
    .selectFrom('staffInvitations')
    .selectAll()
    .where('storeId', '=', storeId)
    .orderBy('sentAt', 'desc')
    .execute();
  return {
    members: members.map(member => ({ ...member, email: formatEmail(member.email) })),
    invitations: invitations.map(invitation => toInvitation(invitation, now)),
  };
}

export async function listMemberships(context: MemberContext): Promise<Membership[]> {
  const memberships = await context.database
    .selectFrom('staffMembers')
    .select(['id', 'storeId', 'role'])
    .where('userId', '=', context.user.id)
    .orderBy('createdAt', 'desc')
    .execute();
  return attachStores(context, memberships);
}

export async function notifyOwner(
  transaction: DatabaseTransaction,
  notice: { kind: 'staff_joined' | 'staff_declined' | 'staff_left'; storeId: string; actorId?: string },
): Promise<void> {
  const { ownerId } = await transaction
    .selectFrom('stores')
    .select('ownerId')
    .where('id', '=', notice.storeId)
    .executeTakeFirstOrThrow();
  await enqueueStoreNotice(transaction, { ...notice, userId: ownerId });
}

async function deleteManagerNotifications(
  transaction: DatabaseTransaction,
  { storeId, userId }: MemberRow,
): Promise<void> {
  await transaction
    .deleteFrom('notifications')
    .where(eb => eb.and({ storeId, userId }))
    .where('kind', 'in', MANAGER_NOTIFICATION_KINDS)
    .execute();
}

async function deleteMember(transaction: DatabaseTransaction, member: MemberRow): Promise<void> {
  await transaction.deleteFrom('staffMembers').where('id', '=', member.id).execute();
  await deleteManagerNotifications(transaction, member);
}

async function lockMemberForOwner(
  transaction: DatabaseTransaction,
  { actor }: MemberContext,
  memberId: string,
): Promise<MemberRow> {
  const getMember = (): Promise<MemberRow> =>
    transaction
      .selectFrom('staffMembers')
      .selectAll()
      .where('id', '=', memberId)
      .executeTakeFirstOrThrow(() => createNotFoundError('Staff member', memberId));

  await lockStoreForAction(transaction, (await getMember()).storeId, actor, 'manageStaff');
  // It is read again under the lock, so that concurrent requests notify once.
  return getMember();
}

export function changeRole(context: MemberContext, memberId: string, role: StaffRole): Promise<void> {
  return context.database.transaction().execute(async transaction => {
    const member = await lockMemberForOwner(transaction, context, memberId);
    if (member.role === role) {
      return;
    }
    const { storeId, userId } = member;
    await transaction.updateTable('staffMembers').set({ role }).where('id', '=', memberId).execute();
    await deleteManagerNotifications(transaction, member);
    await enqueueStoreNotice(transaction, { kind: `staff_made_${role}`, storeId, userId });
  });
}

export function removeMember(context: MemberContext, memberId: string): Promise<void> {
  return context.database.transaction().execute(async transaction => {
    const member = await lockMemberForOwner(transaction, context, memberId);
    await deleteMember(transaction, member);
    await enqueueStoreNotice(transaction, { kind: 'staff_removed', storeId: member.storeId, userId: member.userId });
  });
}

export function leaveStaff({ database, user }: MemberContext, memberId: string): Promise<void> {
  return database.transaction().execute(async transaction => {
    const member = await transaction
      .selectFrom('staffMembers')
      .selectAll()
      .where(eb => eb.and({ id: memberId, userId: user.id }))
      .forUpdate()
      .executeTakeFirstOrThrow(() => createNotFoundError('Membership', memberId));
    await deleteMember(transaction, member);
    await notifyOwner(transaction, { kind: 'staff_left', storeId: member.storeId, actorId: user.id });
  });
}

/** Removes the staff and the invitations of a locked store that loses its owner. `newOwnerId` is not notified. */
export async function removeAllStaff(
  transaction: DatabaseTransaction,
  storeId: string,
  newOwnerId: string | null,
): Promise<void> {
  await transaction.deleteFrom('staffInvitations').where('storeId', '=', storeId).execute();
  const members = await transaction.selectFrom('staffMembers').selectAll().where('storeId', '=', storeId).execute();
  for (const member of members) {
    await deleteMember(transaction, member);
    if (member.userId !== newOwnerId) {
      await enqueueStoreNotice(transaction, { kind: 'staff_removed', storeId, userId: member.userId });
    }
  }
}
