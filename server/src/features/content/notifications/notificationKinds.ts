import { type Expression, sql, type SqlBool } from 'kysely';

import { IS_OFFER_HIDDEN } from '../../marketplace/offers/offerActivity.ts';
import type { Language } from '../../platform/users/schemas.ts';
import { MODERATION_KIND_DEFINITIONS } from './moderationKinds.ts';
import { STAFF_KIND_DEFINITIONS } from './staffKinds.ts';
import { SUGGESTION_KIND_DEFINITIONS } from './suggestionKinds.ts';
import { composeReason, isolateText } from './textParts.ts';

/** The joined columns that a notification's text is composed from. Each kind uses some of them. */
export interface TextSource {
  actorName: string | null;
  listingName: string | null;
  reviewText: string | null;
  replyText: string | null;
  offerTitle: string | null;
  postTitle: string | null;
  reportedTitle: string | null;
  postAdvertiser: string | null;
  reason: string | null;
}

export type Translations = Record<Language, string>;

export interface KindDefinition {
  /** No title starts with a name, because its first letter determines the direction of the paragraph. */
  composeTitle: (listing: string, actor: string) => Translations;
  /** A string is a user's text, which is not translated. */
  composeBody: (source: TextSource) => Translations | string | null;
  /** While it is false, the inbox omits the notification. It reads the tables of selectVisibleNotifications. */
  buildVisibleCondition?: (now: Date) => Expression<SqlBool>;
}

/** `listingName` is empty once the owner's account is deleted. */
function composeCancellation({ offerTitle, listingName }: TextSource): Translations {
  const offer = isolateText(offerTitle);
  const store = isolateText(listingName);
  return listingName
    ? {
        en: `Your code for “${offer}” at ${store} is no longer valid.`,
        ar: `لم يعد رمز عرض «${offer}» صالحًا في «${store}».`,
      }
    : { en: `Your code for “${offer}” is no longer valid.`, ar: `لم يعد رمز عرض «${offer}» صالحًا.` };
}

function composePostBody({ postTitle, postAdvertiser }: TextSource): Translations | string | null {
  const advertiser = isolateText(postAdvertiser);
  const title = isolateText(postTitle);
  return postAdvertiser
    ? { en: `Sponsored by ${advertiser}: ${title}`, ar: `برعاية ${advertiser}: ${title}` }
    : postTitle;
}

const IS_STORE_BLOCKED = sql`EXISTS (
  SELECT FROM blocks WHERE blocker_id = notifications.user_id AND blocked_store_id = notifications.store_id
)`;

const KIND_DEFINITIONS = {
  review: {
    composeTitle: (listing, actor) => ({
      en: `Review of ${listing} by ${actor}`,
      ar: `تقييم من ${actor} لـ«${listing}»`,
    }),
    composeBody: source => source.reviewText,
    buildVisibleCondition: () => sql`ratings.status = 'visible'`,
  },
  review_changed: {
    composeTitle: (listing, actor) => ({
      en: `Rating of ${listing} changed by ${actor}`,
      ar: `تغيّر تقييم ${actor} لـ«${listing}»`,
    }),
    composeBody: source => source.reviewText,
    buildVisibleCondition: () => sql`ratings.status = 'visible'`,
  },
  reply: {
    composeTitle: listing => ({
      en: `The owner replied to your review of ${listing}`,
      ar: `ردّ على تقييمك لـ«${listing}»`,
    }),
    composeBody: source => source.replyText,
    buildVisibleCondition: () =>
      sql`ratings.reply_text IS NOT NULL AND ratings.reply_status = 'visible'
      AND stores.status = 'published' AND items.hidden_reason IS NULL AND NOT ${IS_STORE_BLOCKED}`,
  },
  offer: {
    composeTitle: listing => ({ en: `New offer at ${listing}`, ar: `عرض جديد من «${listing}»` }),
    composeBody: source => source.offerTitle,
    buildVisibleCondition: () =>
      sql`stores.status = 'published' AND NOT ${IS_OFFER_HIDDEN} AND NOT ${IS_STORE_BLOCKED}`,
  },
  claim_cancelled: {
    composeTitle: () => ({ en: 'Your voucher was cancelled', ar: 'أُلغيت قسيمتك' }),
    composeBody: composeCancellation,
  },
  ...SUGGESTION_KIND_DEFINITIONS,
  ...MODERATION_KIND_DEFINITIONS,
  ...STAFF_KIND_DEFINITIONS,
  article: {
    composeTitle: () => ({ en: 'New article', ar: 'مقال جديد' }),
    composeBody: composePostBody,
    buildVisibleCondition: now => sql`news_posts.published_at <= ${now}`,
  },
  video: {
    composeTitle: () => ({ en: 'New video', ar: 'فيديو جديد' }),
    composeBody: composePostBody,
    buildVisibleCondition: now => sql`news_posts.published_at <= ${now}`,
  },
  ramadan_hours: {
    composeTitle: () => ({ en: 'Ramadan is almost here', ar: 'رمضان على الأبواب' }),
    composeBody: () => ({
      en: 'Add your Ramadan hours so that customers know when you are open.',
      ar: 'أضف ساعات عملك في رمضان ليعرف الزبائن متى تفتح.',
    }),
  },
  promotion_ending: {
    composeTitle: listing => ({ en: `Your promotion of ${listing} ends soon`, ar: `ترويج «${listing}» ينتهي قريبًا` }),
    composeBody: () => ({
      en: 'Extend it to stay at the top of nearby results.',
      ar: 'مدّده لتبقى في صدارة النتائج القريبة.',
    }),
  },
  account_suspended: {
    composeTitle: () => ({ en: 'Your account was suspended', ar: 'أُوقف حسابك' }),
    composeBody: composeReason,
  },
  account_restored: {
    composeTitle: () => ({ en: 'Your account was restored', ar: 'رُفع الإيقاف عن حسابك' }),
    composeBody: () => ({
      en: 'The stores and reviews that the suspension hid are back.',
      ar: 'عادت المتاجر والتقييمات التي أخفاها الإيقاف.',
    }),
  },
  coins_adjusted: {
    composeTitle: () => ({ en: 'We adjusted your coin balance', ar: 'عدّلنا رصيد عملاتك' }),
    composeBody: composeReason,
  },
  store_hidden: {
    composeTitle: listing => ({ en: `Your store ${listing} was hidden`, ar: `أُخفي متجرك «${listing}»` }),
    composeBody: composeReason,
  },
  store_restored: {
    composeTitle: listing => ({ en: `Your store ${listing} was restored`, ar: `رُفع الإخفاء عن متجرك «${listing}»` }),
    composeBody: composeReason,
  },
  store_restored_as_draft: {
    composeTitle: listing => ({
      en: `Your store ${listing} was restored as a draft`,
      ar: `رُفع الإخفاء عن متجرك «${listing}» وعاد مسودة`,
    }),
    composeBody: () => ({ en: 'Customers will see it once you publish it.', ar: 'سيراه الزبائن بعد أن تنشره.' }),
  },
  store_closed: {
    composeTitle: listing => ({
      en: `Your store ${listing} was marked as closed for good`,
      ar: `سُجّل متجرك «${listing}» مغلقًا نهائيًا`,
    }),
    composeBody: () => ({ en: 'If it is still open, publish it again.', ar: 'إن كان ما زال يعمل فانشره من جديد.' }),
  },
  ownership_requested: {
    composeTitle: listing => ({
      en: `Someone asked to take over ${listing}`,
      ar: `طلب أحدهم ملكية متجرك «${listing}»`,
    }),
    composeBody: () => ({
      en: 'Nothing changes unless we approve. If the store is still yours, write to us.',
      ar: 'لن يتغيّر شيء دون موافقتنا. إن كان المتجر ما زال لك فراسلنا.',
    }),
  },
  ownership_granted: {
    composeTitle: listing => ({ en: `You now own ${listing}`, ar: `أصبحت مالك «${listing}»` }),
    composeBody: () => ({
      en: 'Check its details, and add your photos, items and offers.',
      ar: 'راجع بياناته وأضف صورك ومنتجاتك وعروضك.',
    }),
  },
  ownership_rejected: {
    composeTitle: listing => ({
      en: `Your request to own ${listing} was declined`,
      ar: `لم يُقبل طلبك لملكية «${listing}»`,
    }),
    composeBody: source =>
      composeReason(source) ?? { en: 'The store was given to another member.', ar: 'نُقل المتجر إلى عضو آخر.' },
  },
  ownership_removed: {
    composeTitle: listing => ({ en: `You no longer own ${listing}`, ar: `لم تعد مالك «${listing}»` }),
    composeBody: () => ({
      en: 'Any unused promotion days were refunded. If this is a mistake, write to us.',
      ar: 'أعدنا إليك ثمن أي أيام ترويج متبقية. إن كان هذا خطأ فراسلنا.',
    }),
  },
  duplicate_review_approved: {
    composeTitle: listing => ({ en: `Your store ${listing} is published`, ar: `نُشر متجرك «${listing}»` }),
    composeBody: () => ({
      en: 'We confirmed that it is a different business.',
      ar: 'تأكّدنا أنه نشاط مختلف عن المتجر المجاور.',
    }),
  },
  duplicate_review_rejected: {
    composeTitle: listing => ({
      en: `Your request to list ${listing} separately was declined`,
      ar: `لم يُقبل طلب إدراج «${listing}» متجرًا مستقلًا`,
    }),
    composeBody: composeReason,
  },
  rating_hidden: {
    composeTitle: listing => ({ en: `Your review of ${listing} was hidden`, ar: `أُخفي تقييمك لـ«${listing}»` }),
    composeBody: composeReason,
  },
  rating_restored: {
    composeTitle: listing => ({
      en: `Your review of ${listing} was restored`,
      ar: `رُفع الإخفاء عن تقييمك لـ«${listing}»`,
    }),
    composeBody: composeReason,
  },
} satisfies Record<string, KindDefinition>;

export type NotificationKind = keyof typeof KIND_DEFINITIONS;

export const NOTIFICATION_KINDS = Object.keys(KIND_DEFINITIONS) as NotificationKind[];

/** It is false for a kind that only a newer instance of the server knows. */
export function buildSubjectVisibleCondition(now: Date): Expression<SqlBool> {
  const branches = Object.entries<KindDefinition>(KIND_DEFINITIONS).map(
    ([kind, { buildVisibleCondition }]) =>
      sql`WHEN ${sql.lit(kind)} THEN ${buildVisibleCondition?.(now) ?? sql.lit(true)}`,
  );
  return sql`CASE notifications.kind ${sql.join(branches, sql` `)} ELSE false END`;
}

export function composeNotificationText(
  kind: NotificationKind,
  language: Language,
  source: TextSource,
): { title: string; body: string } {
  const { composeTitle, composeBody }: KindDefinition = KIND_DEFINITIONS[kind];
  const titles = composeTitle(isolateText(source.listingName), isolateText(source.actorName));
  const body = composeBody(source) ?? '';
  return { title: titles[language], body: typeof body === 'string' ? body : body[language] };
}
