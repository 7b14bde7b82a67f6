import { sql } from 'kysely';

import type { KindDefinition } from './notificationKinds.ts';

const THANKS = { en: 'Thank you for helping your neighbours.', ar: 'شكرًا لأنك ساعدت جيرانك.' };
const UNCONFIRMED = {
  en: 'It could not be confirmed. Thank you for telling us.',
  ar: 'تعذّر تأكيده. شكرًا لأنك أخبرتنا.',
};

export const SUGGESTION_KIND_DEFINITIONS = {
  edit_suggested: {
    composeTitle: listing => ({ en: `An edit was suggested for ${listing}`, ar: `تعديل مقترح على «${listing}»` }),
    composeBody: () => ({
      en: 'Accept or reject it within a week. After that, our team decides.',
      ar: 'اقبله أو ارفضه خلال أسبوع، وإلا قرّر فريقنا.',
    }),
    buildVisibleCondition: () => sql`suggestions.status = 'open'`,
  },
  edit_accepted: {
    composeTitle: listing => ({ en: `Your edit of ${listing} was accepted`, ar: `قُبل تعديلك على «${listing}»` }),
    composeBody: () => THANKS,
  },
  edit_rejected: {
    composeTitle: listing => ({
      en: `Your edit of ${listing} was not accepted`,
      ar: `لم يُقبل تعديلك على «${listing}»`,
    }),
    composeBody: () => UNCONFIRMED,
  },
  closure_accepted: {
    composeTitle: listing => ({ en: `We marked ${listing} as closed for good`, ar: `سجّلنا إغلاق «${listing}» نهائيًا` }),
    composeBody: () => THANKS,
  },
  new_store_accepted: {
    composeTitle: listing => ({ en: `We added ${listing}, as you suggested`, ar: `أضفنا «${listing}» كما اقترحت` }),
    composeBody: () => THANKS,
  },
  new_store_rejected: {
    composeTitle: listing => ({ en: `We did not add ${listing}`, ar: `لم نُضف «${listing}»` }),
    composeBody: () => UNCONFIRMED,
  },
} satisfies Record<string, KindDefinition>;
