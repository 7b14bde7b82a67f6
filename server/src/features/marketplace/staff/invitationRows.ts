import { type Expression, type Selectable, sql, type SqlBool } from 'kysely';

import type { StaffInvitations } from '../../../database/tables.js';
import { formatEmail } from '../../../input/emails.ts';
import type { StaffInvitation } from './schemas.ts';

export type InvitationRow = Selectable<StaffInvitations>;

export const INVITATION_LIFETIME_DAYS = 7;

export function getInvitationStatus({ declinedAt, expiresAt }: InvitationRow, now: Date): StaffInvitation['status'] {
  if (declinedAt !== null) {
    return 'declined';
  }
  return expiresAt > now ? 'pending' : 'expired';
}

/** Holds for the rows of `staff_invitations` whose status is pending. */
export function buildPendingCondition(now: Date): Expression<SqlBool> {
  return sql`(staff_invitations.declined_at IS NULL AND staff_invitations.expires_at > ${now})`;
}

/**
 * Holds for the rows of `staff_invitations` that `userId` may see: the account has verified the address, and the store
 * is published and not blocked by it.
 */
export function buildRecipientCondition(userId: Expression<string> | string): Expression<SqlBool> {
  return sql`(
    staff_invitations.email = (SELECT email FROM users AS invitees WHERE invitees.id = ${userId} AND email_verified)
    AND EXISTS (SELECT FROM stores WHERE stores.id = staff_invitations.store_id AND stores.status = 'published')
    AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = ${userId} AND blocked_store_id = staff_invitations.store_id)
  )`;
}

export function toInvitation(row: InvitationRow, now: Date): StaffInvitation {
  return { ...row, email: formatEmail(row.email), status: getInvitationStatus(row, now) };
}
