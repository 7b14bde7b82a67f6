import { z } from 'zod';

import { defineJob } from '../../../jobs/job.ts';
import { composeInvitationMail } from './invitationMail.ts';
import { buildPendingCondition } from './invitationRows.ts';

/** Writes in the language of the recipient's account, or in the owner's if there is none. */
export const invitationMailJob = defineJob({
  name: 'sendInvitationMail',
  sendsMail: true,
  payloadSchema: z.object({ invitationId: z.uuid(), baseUrl: z.string() }),
  async runJob({ database, mailer, logger, getCurrentTime }, { invitationId, baseUrl }) {
    const invitation = await database
      .selectFrom('staffInvitations')
      .innerJoin('stores', 'stores.id', 'staffInvitations.storeId')
      .innerJoin('users as owners', 'owners.id', 'stores.ownerId')
      .leftJoin('users as recipients', 'recipients.email', 'staffInvitations.email')
      .leftJoin('blocks', join =>
        join.onRef('blockerId', '=', 'recipients.id').onRef('blockedStoreId', '=', 'stores.id'),
      )
      .select(['staffInvitations.email', 'staffInvitations.role', 'stores.name as storeName'])
      .select(eb => eb.fn.coalesce('recipients.language', 'owners.language').as('language'))
      .where('staffInvitations.id', '=', invitationId)
      .where(buildPendingCondition(getCurrentTime()))
      .where('stores.status', '=', 'published')
      .where('blocks.id', 'is', null)
      .executeTakeFirst();
    if (!invitation) {
      return;
    }

    const url = `${baseUrl}/share/staff-invitations/${invitationId}`;
    const outcome = await mailer.sendMail(composeInvitationMail({ ...invitation, url }));
    if (outcome.status === 'rejected') {
      logger.warn({ invitationId, ...outcome }, 'The SMTP server rejected the recipient of a staff invitation');
    }
  },
});
