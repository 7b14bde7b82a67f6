import type { SelectQueryBuilder } from 'kysely';

import type { Database, DatabaseTransaction } from '../../../database/connection.ts';
import type { DB } from '../../../database/tables.js';
import { ApiError, createNotFoundError } from '../../../http/apiError.ts';
import type { MemberContext } from '../../../http/context.ts';
import { deleteInsiderRatings, listRatingsAtStore } from '../ratings/insiderRatings.ts';
import {
  buildPendingCondition,
  buildRecipientCondition,
  getInvitationStatus,
  type InvitationRow,
  toInvitation,
} from './invitationRows.ts';
import type { InvitationDetails, ReceivedInvitation } from './schemas.ts';
import { notifyOwner } from './staffMembers.ts';
import { attachStores } from './staffStores.ts';

/** It bounds the roles that each of the member's requests loads. */
export const MAX_MEMBERSHIPS_PER_USER = 50;

function selectReceived(database: Database, userId: string): SelectQueryBuilder<DB, 'staffInvitations', InvitationRow> {
  return database.selectFrom('staffInvitations').selectAll().where(buildRecipientCondition(userId));
}

/** The daily limit for an address bounds the length of the list. */
export async function listReceivedInvitations(context: MemberContext): Promise<ReceivedInvitation[]> {
  const { database, user, now } = context;
  const rows = await selectReceived(database, user.id)
    .where(buildPendingCondition(now))
    .orderBy('sentAt', 'desc')
    .execute();
  return attachStores(
    context,
    rows.map(row => toInvitation(row, now)),
  );
}

export async function getReceivedInvitation(context: MemberContext, invitationId: string): Promise<InvitationDetails> {
  const { database, user, now } = context;
  const rows = await selectReceived(database, user.id).where('id', '=', invitationId).execute();
  const [invitation] = await attachStores(
    context,
    rows.map(row => toInvitation(row, now)),
  );
  if (!invitation) {
    throw createNotFoundError('Invitation', invitationId);
  }
  const ratings = await listRatingsAtStore(database, invitation.storeId, user.id);
  return { ...invitation, hasRatings: ratings.length > 0 };
}

/** The owner's writes and a change of owner lock the store too. */
async function lockReceivedInvitation(
  transaction: DatabaseTransaction,
  userId: string,
  invitationId: string,
): Promise<InvitationRow> {
  const storeIds = transaction.selectFrom('staffInvitations').select('storeId').where('id', '=', invitationId);
  await transaction.selectFrom('stores').select('id').where('id', 'in', storeIds).forNoKeyUpdate().execute();
  return selectReceived(transaction, userId)
    .where('id', '=', invitationId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Invitation', invitationId));
}

/** A repeated request changes nothing. */
export function acceptInvitation({ database, user, now }: MemberContext, invitationId: string): Promise<void> {
  const userId = user.id;

  return database.transaction().execute(async transaction => {
    // The lock serializes the member's acceptances, so that each sees the memberships of the previous one.
    await transaction.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate().execute();
    const memberships = await transaction
      .selectFrom('staffMembers')
      .select('id')
      .where('userId', '=', userId)
      .execute();
    if (memberships.some(({ id }) => id === invitationId.toLowerCase())) {
      return;
    }

    const invitation = await lockReceivedInvitation(transaction, userId, invitationId);
    const { id, storeId, role } = invitation;
    const status = getInvitationStatus(invitation, now);
    if (status !== 'pending') {
      throw new ApiError('invitation_closed', `Invitation ${id} has the status ${status}; expected pending`);
    }
    if (memberships.length >= MAX_MEMBERSHIPS_PER_USER) {
      throw new ApiError('membership_limit_reached', `The caller is staff of ${MAX_MEMBERSHIPS_PER_USER} stores`);
    }

    await transaction.deleteFrom('staffInvitations').where('id', '=', id).execute();
    await transaction.insertInto('staffMembers').values({ id, storeId, userId, role, createdAt: now }).execute();
    await deleteInsiderRatings(transaction, storeId, userId);
    await notifyOwner(transaction, { kind: 'staff_joined', storeId, actorId: userId });
  });
}

export function declineInvitation({ database, user, now }: MemberContext, invitationId: string): Promise<void> {
  return database.transaction().execute(async transaction => {
    const { storeId, declinedAt } = await lockReceivedInvitation(transaction, user.id, invitationId);
    if (declinedAt !== null) {
      return;
    }
    await transaction.updateTable('staffInvitations').set({ declinedAt: now }).where('id', '=', invitationId).execute();
    // The notice has no actorId, because the owner learns a member's name only when they join.
    await notifyOwner(transaction, { kind: 'staff_declined', storeId });
  });
}
