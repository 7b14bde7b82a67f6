import type { KindDefinition, TextSource, Translations } from './notificationKinds.ts';
import { composeReason, isolateText } from './textParts.ts';

function composeReportSubject({ reportedTitle }: TextSource): Translations | null {
  const title = isolateText(reportedTitle);
  return reportedTitle ? { en: `About ${title}`, ar: `بخصوص «${title}»` } : null;
}

export const MODERATION_KIND_DEFINITIONS = {
  item_hidden: {
    composeTitle: listing => ({ en: `Your item ${listing} was hidden`, ar: `أُخفي منتجك «${listing}»` }),
    composeBody: composeReason,
  },
  item_restored: {
    composeTitle: listing => ({ en: `Your item ${listing} was restored`, ar: `رُفع الإخفاء عن منتجك «${listing}»` }),
    composeBody: composeReason,
  },
  offer_hidden: {
    composeTitle: listing => ({ en: `Your offer at ${listing} was hidden`, ar: `أُخفي عرضك في «${listing}»` }),
    composeBody: composeReason,
  },
  offer_restored: {
    composeTitle: listing => ({
      en: `Your offer at ${listing} was restored`,
      ar: `رُفع الإخفاء عن عرضك في «${listing}»`,
    }),
    composeBody: source => source.offerTitle,
  },
  reply_hidden: {
    composeTitle: listing => ({ en: `Your reply at ${listing} was hidden`, ar: `أُخفي ردّك في «${listing}»` }),
    composeBody: composeReason,
  },
  reply_restored: {
    composeTitle: listing => ({ en: `Your reply at ${listing} is now visible`, ar: `أصبح ردّك في «${listing}» ظاهرًا` }),
    composeBody: source => source.replyText,
  },
  report_actioned: {
    composeTitle: () => ({ en: 'We acted on your report', ar: 'اتخذنا إجراءً بشأن بلاغك' }),
    composeBody: composeReportSubject,
  },
  report_dismissed: {
    composeTitle: () => ({ en: 'We reviewed your report and found no violation', ar: 'راجعنا بلاغك ولم نجد مخالفة' }),
    composeBody: composeReportSubject,
  },
  appeal_approved: {
    composeTitle: () => ({ en: 'Your appeal was accepted', ar: 'قُبل اعتراضك' }),
    composeBody: source => source.reason,
  },
  appeal_rejected: {
    composeTitle: () => ({ en: 'Your appeal was declined', ar: 'لم يُقبل اعتراضك' }),
    composeBody: source => source.reason,
  },
} satisfies Record<string, KindDefinition>;
