import type { NotificationKind } from '../../database/tables.js';
import type { Language } from '../users/schemas.ts';

/** The joined columns that a notification's text is composed from. Each `kind` uses some of them. */
export interface TextSource {
  kind: NotificationKind;
  language: Language;
  actorName: string | null;
  listingName: string | null;
  reviewText: string | null;
  replyText: string | null;
  offerTitle: string | null;
  postTitle: string | null;
  reason: string | null;
}

/** No title starts with a name, because its first letter determines the direction of the paragraph. */
const TITLES: Record<NotificationKind, (listing: string, actor: string) => Record<Language, string>> = {
  review: (listing, actor) => ({ en: `Review of ${listing} by ${actor}`, ar: `تقييم من ${actor} لـ«${listing}»` }),
  reply: listing => ({ en: `The owner replied to your review of ${listing}`, ar: `ردّ على تقييمك لـ«${listing}»` }),
  offer: listing => ({ en: `New offer at ${listing}`, ar: `عرض جديد من «${listing}»` }),
  article: () => ({ en: 'New article', ar: 'مقال جديد' }),
  video: () => ({ en: 'New video', ar: 'فيديو جديد' }),
  promotion_ending: listing => ({ en: `Your promotion of ${listing} ends soon`, ar: `ترويج «${listing}» ينتهي قريبًا` }),
  store_hidden: listing => ({ en: `Your store ${listing} was hidden`, ar: `أُخفي متجرك «${listing}»` }),
  store_restored: listing => ({ en: `Your store ${listing} was restored`, ar: `رُفع الإخفاء عن متجرك «${listing}»` }),
  rating_hidden: listing => ({ en: `Your review of ${listing} was hidden`, ar: `أُخفي تقييمك لـ«${listing}»` }),
  rating_restored: listing => ({
    en: `Your review of ${listing} was restored`,
    ar: `رُفع الإخفاء عن تقييمك لـ«${listing}»`,
  }),
};

const PROMOTION_BODY = {
  en: 'Extend it to stay at the top of nearby results.',
  ar: 'مدّده لتبقى في صدارة النتائج القريبة.',
};

const REASON_LABEL = { en: 'Reason', ar: 'السبب' };

/** Wraps `text` in bidirectional isolates, so that a name in either script cannot reorder the sentence around it. */
function isolateText(text: string | null): string {
  return `\u2068${text ?? ''}\u2069`;
}

function composeBody(source: TextSource): string | null {
  switch (source.kind) {
    case 'review':
      return source.reviewText;
    case 'reply':
      return source.replyText;
    case 'offer':
      return source.offerTitle;
    case 'article':
    case 'video':
      return source.postTitle;
    case 'promotion_ending':
      return PROMOTION_BODY[source.language];
    default:
      return source.reason && `${REASON_LABEL[source.language]}: ${isolateText(source.reason)}`;
  }
}

export function composeNotificationText(source: TextSource): { title: string; body: string } {
  const titles = TITLES[source.kind](isolateText(source.listingName), isolateText(source.actorName));
  return { title: titles[source.language], body: composeBody(source) ?? '' };
}
