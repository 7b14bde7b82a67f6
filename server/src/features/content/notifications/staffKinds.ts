import { sql } from 'kysely';

import { buildPendingCondition, buildRecipientCondition } from '../../marketplace/staff/invitationRows.ts';
import type { KindDefinition } from './notificationKinds.ts';

export const STAFF_KIND_DEFINITIONS = {
  staff_invited: {
    composeTitle: listing => ({
      en: `You are invited to the staff of ${listing}`,
      ar: `دُعيت للانضمام إلى فريق «${listing}»`,
    }),
    composeBody: () => ({ en: 'Open the invitation to accept or decline it.', ar: 'افتح الدعوة لتقبلها أو ترفضها.' }),
    buildVisibleCondition: now => sql`EXISTS (
      SELECT FROM staff_invitations
      WHERE staff_invitations.id = notifications.event_id AND ${buildPendingCondition(now)}
        AND ${buildRecipientCondition(sql.ref('notifications.userId'))}
    )`,
  },
  staff_joined: {
    composeTitle: (listing, actor) => ({
      en: `New on the staff of ${listing}: ${actor}`,
      ar: `انضمام ${actor} إلى فريق «${listing}»`,
    }),
    composeBody: () => null,
  },
  staff_declined: {
    composeTitle: listing => ({
      en: `An invitation to the staff of ${listing} was declined`,
      ar: `رُفضت دعوة إلى فريق «${listing}»`,
    }),
    composeBody: () => null,
  },
  staff_left: {
    composeTitle: (listing, actor) => ({
      en: `No longer on the staff of ${listing}: ${actor}`,
      ar: `مغادرة ${actor} فريق «${listing}»`,
    }),
    composeBody: () => null,
  },
  staff_made_manager: {
    composeTitle: listing => ({ en: `You are now a manager of ${listing}`, ar: `دورك في «${listing}» الآن: مدير` }),
    composeBody: () => ({
      en: 'You can edit the store, its items and offers, and reply to reviews.',
      ar: 'يمكنك تعديل المتجر ومنتجاته وعروضه والردّ على التقييمات.',
    }),
  },
  staff_made_cashier: {
    composeTitle: listing => ({ en: `You are now a cashier of ${listing}`, ar: `دورك في «${listing}» الآن: كاشير` }),
    composeBody: () => ({ en: 'You can redeem customers’ vouchers.', ar: 'يمكنك صرف قسائم الزبائن.' }),
  },
  staff_removed: {
    composeTitle: listing => ({
      en: `You are no longer on the staff of ${listing}`,
      ar: `لم تعد ضمن فريق «${listing}»`,
    }),
    composeBody: () => null,
  },
} satisfies Record<string, KindDefinition>;
