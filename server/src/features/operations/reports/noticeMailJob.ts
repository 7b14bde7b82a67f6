import { z } from 'zod';

import type { ReportResolution } from '../../../database/tables.js';
import type { Mail } from '../../../integrations/mailer.ts';
import { defineJob } from '../../../jobs/job.ts';
import { renderTemplate } from '../../../templates.ts';

const SUBJECT = 'قرارنا بشأن بلاغك في قريب | Our decision on your Qareeb report';

const DECISIONS = {
  actioned: { ar: 'واتخذنا إجراءً بشأنه', en: 'and have acted on it' },
  dismissed: { ar: 'ولم نجد ما يستدعي إزالته', en: 'and found no grounds to remove it' },
};

/** A notifier can be a visitor, whose language is unknown. The address is unverified, so no user's text is quoted. */
function composeNoticeMail(to: string, resolution: ReportResolution, reportedAt: Date): Mail {
  const time = `${reportedAt.toISOString().slice(0, 16).replace('T', ' ')} UTC`;
  const decision = DECISIONS[resolution];
  const ar = `راجع فريق «قريب» المحتوى الذي أبلغت عن مخالفته للقانون في \u2066${time}\u2069 ${decision.ar}. للاعتراض راسلنا من «أرسل ملاحظاتك» في التطبيق، ويبقى لك حق اللجوء إلى القضاء.`;
  const en = `We at Qareeb reviewed the content that you reported as illegal on ${time}, ${decision.en}. To contest this, use “Send feedback” in the app. You can also take the matter to court.`;
  return {
    to,
    subject: SUBJECT,
    text: `${ar}\n\n${en}`,
    html: renderTemplate('noticeMail', { subject: SUBJECT, ar, en }),
  };
}

/** Tells the sender of a notice of illegal content its decision. */
export const noticeMailJob = defineJob({
  name: 'sendNoticeMail',
  sendsMail: true,
  payloadSchema: z.object({ reportId: z.uuid() }),
  async runJob({ database, mailer, logger }, { reportId }) {
    const { notifierEmail, resolution, createdAt } = await database
      .selectFrom('reports')
      .select(['notifierEmail', 'resolution', 'createdAt'])
      .where('id', '=', reportId)
      .executeTakeFirstOrThrow();
    if (!notifierEmail || !resolution) {
      return;
    }

    const outcome = await mailer.sendMail(composeNoticeMail(notifierEmail, resolution, createdAt));
    if (outcome.status === 'rejected') {
      logger.warn({ reportId, ...outcome }, 'The SMTP server rejected the recipient of a notice mail');
    }
  },
});
