import { sql } from 'kysely';

import type { Database } from '../../../database/connection.ts';
import { buildRecipientCondition } from '../../marketplace/staff/invitationRows.ts';
import type { Delivery } from './deliveries.ts';
import { selectMandatoryRecipients } from './recipients.ts';

export async function findInvitationDelivery(database: Database, invitationId: string): Promise<Delivery | undefined> {
  const invitation = await database
    .selectFrom('staffInvitations')
    .innerJoin('users', 'users.email', 'staffInvitations.email')
    .select(['storeId', 'users.id as userId'])
    .where('staffInvitations.id', '=', invitationId)
    .where(buildRecipientCondition(sql.ref('users.id')))
    .executeTakeFirst();
  return (
    invitation && {
      columns: { kind: 'staff_invited', storeId: invitation.storeId },
      recipients: selectMandatoryRecipients(database, invitation.userId),
    }
  );
}
