import { i18n } from '../../app/i18n/i18n';
import type { Schemas } from '../../app/services/api/apiTypes';
import type { Push, PushListener } from '../../app/services/device/push/push';

const TEST_TEXTS = {
  en: { title: 'Test notification', body: 'It was created on this device and is not kept in the inbox.' },
  ar: { title: 'إشعار تجريبي', body: 'أُنشئ على هذا الجهاز ولا يُحفظ في قائمة الإشعارات.' },
};

const listeners = new Set<PushListener>();

/** The app listens only while a member is signed in. */
export function emitTestNotification(): void {
  const createdAt = new Date().toISOString();
  const notification: Schemas['Notification'] = {
    ...(i18n.language === 'ar' ? TEST_TEXTS.ar : TEST_TEXTS.en),
    id: createdAt,
    kind: 'article',
    stars: null,
    thumbnailUrl: null,
    storeId: null,
    itemId: null,
    offerId: null,
    claimId: null,
    postId: null,
    // The server has no row to mark as read.
    isRead: true,
    createdAt,
  };
  listeners.forEach(listener => listener({ type: 'notification', notification }));
}

/** Delivers the messages of `realPush` and those of emitTestNotification. */
export function createFakePush(realPush: Push): Push {
  return {
    ...realPush,
    onMessage(listener) {
      const unsubscribe = realPush.onMessage(listener);
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
        unsubscribe();
      };
    },
  };
}
