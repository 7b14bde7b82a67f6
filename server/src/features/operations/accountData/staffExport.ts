import { streamRows } from '../../../database/rowStreams.ts';
import type { MemberContext } from '../../../http/context.ts';
import { buildRecipientCondition } from '../../marketplace/staff/invitationRows.ts';
import type { ExportedRecords } from './schemas.ts';

/** The caller's records as a staff member. An owner's export names no staff, who are other people. */
export async function exportStaffRecords({ database, user }: MemberContext): Promise<ExportedRecords> {
  return {
    staffMemberships: await database
      .selectFrom('staffMembers')
      .innerJoin('stores', 'stores.id', 'staffMembers.storeId')
      .select(['storeId', 'stores.name as storeName', 'role', 'staffMembers.createdAt'])
      .where('userId', '=', user.id)
      .execute(),
    managerEdits: streamRows(
      database
        .selectFrom('managerEdits')
        .select(['storeId', 'targetType', 'targetId', 'createdAt'])
        .where('userId', '=', user.id),
      'managerEdits',
    ),
    staffInvitations: await database
      .selectFrom('staffInvitations')
      .select(['storeId', 'role', 'sentAt', 'expiresAt', 'declinedAt'])
      .where(buildRecipientCondition(user.id))
      .execute(),
  };
}
