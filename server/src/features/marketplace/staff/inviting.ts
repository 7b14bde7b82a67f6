// The owner's side of an invitation. No request here looks for the recipient's account, so none reveals whether it exists.
import type { DatabaseTransaction } from '../../../database/connection.ts';
import { ApiError, createFieldError, createNotFoundError } from '../../../http/apiError.ts';
import type { MemberContext } from '../../../http/context.ts';
import { enqueueJob } from '../../../jobs/job.ts';
import { deleteNotifications, enqueueNotification } from '../../../jobs/notificationEvents.ts';
import { MS_PER_DAY } from '../../../localTime.ts';
import { lockStoreForAction, type StoreRow } from '../stores/storeRows.ts';
import { assertWithinStaffLimit, consumeMailLimits } from './invitationLimits.ts';
import { invitationMailJob } from './invitationMailJob.ts';
import {
  buildPendingCondition,
  getInvitationStatus,
  INVITATION_LIFETIME_DAYS,
  type InvitationRow,
  toInvitation,
} from './invitationRows.ts';
import type { InvitationInput, StaffInvitation } from './schemas.ts';

const INVITATION_LIFETIME_MS = INVITATION_LIFETIME_DAYS * MS_PER_DAY;

/** Within this time, a resend is taken for the retry of a request whose response was lost. */
const RESEND_INTERVAL_MS = 60 * 1000;

async function sendInvitation(
  transaction: DatabaseTransaction,
  context: MemberContext,
  store: StoreRow,
  { email, role }: InvitationInput,
): Promise<InvitationRow> {
  const { now, baseUrl } = context;
  // The mail quotes the store's name, which must be open to reports and moderation.
  if (store.status !== 'published') {
    throw new ApiError('store_not_published', `Store ${store.id} has the status ${store.status}; expected published`);
  }

  const columns = { role, sentAt: now, expiresAt: new Date(now.getTime() + INVITATION_LIFETIME_MS), declinedAt: null };
  const invitation = await transaction
    .insertInto('staffInvitations')
    .values({ ...columns, storeId: store.id, email })
    .onConflict(conflict => conflict.columns(['storeId', 'email']).doUpdateSet(columns))
    .returningAll()
    .executeTakeFirstOrThrow();
  await assertWithinStaffLimit(transaction, store.id, now);
  await consumeMailLimits(transaction, context, invitation);

  const invitationId = invitation.id;
  await enqueueJob(transaction, invitationMailJob, { invitationId, baseUrl }, { jobKey: `staffMail:${invitationId}` });
  await deleteNotifications(transaction, 'staff_invited', invitationId);
  await enqueueNotification(transaction, { type: 'staffInvited', invitationId });
  return invitation;
}

async function assertNotOnStaff(
  transaction: DatabaseTransaction,
  { user }: MemberContext,
  storeId: string,
  email: string,
): Promise<void> {
  const staffMember = await transaction
    .selectFrom('staffMembers')
    .innerJoin('users', 'users.id', 'staffMembers.userId')
    .select('staffMembers.id')
    .where(eb => eb.and({ storeId, email }))
    .executeTakeFirst();
  if (staffMember || email === user.email) {
    throw createFieldError('email', 'already_staff', `email belongs to the owner or the staff of store ${storeId}`);
  }
}

/** An address that has a pending invitation gets `role` and no second mail. */
export function inviteStaffMember(
  context: MemberContext,
  storeId: string,
  { email, role }: InvitationInput,
): Promise<StaffInvitation> {
  const { database, actor, now } = context;

  return database.transaction().execute(async transaction => {
    const store = await lockStoreForAction(transaction, storeId, actor, 'manageStaff');
    await assertNotOnStaff(transaction, context, store.id, email);
    const pendingInvitation = await transaction
      .updateTable('staffInvitations')
      .set({ role })
      .where(eb => eb.and({ storeId, email }))
      .where(buildPendingCondition(now))
      .returningAll()
      .executeTakeFirst();
    return toInvitation(pendingInvitation ?? (await sendInvitation(transaction, context, store, { email, role })), now);
  });
}

async function lockSentInvitation(
  transaction: DatabaseTransaction,
  { actor }: MemberContext,
  invitationId: string,
): Promise<{ store: StoreRow; invitation: InvitationRow }> {
  const getInvitation = (): Promise<InvitationRow> =>
    transaction
      .selectFrom('staffInvitations')
      .selectAll()
      .where('id', '=', invitationId)
      .executeTakeFirstOrThrow(() => createNotFoundError('Invitation', invitationId));

  const store = await lockStoreForAction(transaction, (await getInvitation()).storeId, actor, 'manageStaff');
  // It is read again under the lock, because its recipient can have accepted it.
  return { store, invitation: await getInvitation() };
}

export function resendInvitation(context: MemberContext, invitationId: string): Promise<StaffInvitation> {
  const { database, now } = context;

  return database.transaction().execute(async transaction => {
    const { store, invitation } = await lockSentInvitation(transaction, context, invitationId);
    const isRetry =
      getInvitationStatus(invitation, now) === 'pending' &&
      now.getTime() - invitation.sentAt.getTime() < RESEND_INTERVAL_MS;
    return toInvitation(isRetry ? invitation : await sendInvitation(transaction, context, store, invitation), now);
  });
}

export function revokeInvitation(context: MemberContext, invitationId: string): Promise<void> {
  return context.database.transaction().execute(async transaction => {
    await lockSentInvitation(transaction, context, invitationId);
    await transaction.deleteFrom('staffInvitations').where('id', '=', invitationId).execute();
  });
}
