import type { StackRoutes } from '../../../navigation/routes';
import type { Schemas } from '../../../services/api/apiTypes';
import type { Entity } from '../../../services/api/invalidation';
import type { IconName } from '../../../ui/Icon';
import type { Tone } from '../../../ui/theme';

type Notification = Schemas['Notification'];
type StackRoute = { [Name in keyof StackRoutes]: { name: Name; params: StackRoutes[Name] } }[keyof StackRoutes];

interface KindDefinition {
  icon: IconName;
  tone: Tone;
  /** Its queries are refetched when the notification arrives. */
  changedEntity: Entity;
  /** The screen that shows the notification's subject, or `null` if it has none. */
  getRoute: (notification: Notification) => StackRoute | null;
}

/** Opens the most specific subject that the notification refers to. */
function getSubjectRoute({ storeId, itemId, offerId, claimId, postId }: Notification): StackRoute | null {
  if (claimId) {
    return { name: 'Claim', params: { claimId } };
  }
  if (postId) {
    return { name: 'NewsPost', params: { postId } };
  }
  if (offerId) {
    return { name: 'OfferDetail', params: { offerId } };
  }
  if (itemId) {
    return { name: 'ItemDetail', params: { itemId } };
  }
  return storeId ? { name: 'StoreDetail', params: { storeId } } : null;
}

function getReviewsRoute(notification: Notification): StackRoute | null {
  const { storeId, itemId } = notification;
  return storeId && !itemId
    ? { name: 'StoreDetail', params: { storeId, tab: 'reviews' } }
    : getSubjectRoute(notification);
}

function getPromoteRoute({ storeId, itemId }: Notification): StackRoute | null {
  return storeId ? { name: 'Promote', params: { storeId, itemId: itemId ?? undefined } } : null;
}

function getStoreFormRoute({ storeId }: Notification): StackRoute | null {
  return storeId ? { name: 'StoreForm', params: { storeId } } : null;
}

function getMyStoresRoute(): StackRoute {
  return { name: 'MyStores', params: undefined };
}

function getStaffRoute({ storeId }: Notification): StackRoute | null {
  return storeId ? { name: 'Staff', params: { storeId } } : null;
}

function getMyAppealsRoute(): StackRoute {
  return { name: 'MyAppeals', params: undefined };
}

function getFeedbackRoute(): StackRoute {
  return { name: 'Feedback', params: undefined };
}

/** `unknown` replaces a kind that a newer server sends. */
export const NOTIFICATION_KINDS: Record<Schemas['NotificationKind'] | 'unknown', KindDefinition> = {
  unknown: { icon: 'bell', tone: 'landmark', changedEntity: 'notification', getRoute: getSubjectRoute },
  review: { icon: 'star', tone: 'warning', changedEntity: 'rating', getRoute: getReviewsRoute },
  review_changed: { icon: 'star-half-full', tone: 'warning', changedEntity: 'rating', getRoute: getReviewsRoute },
  reply: { icon: 'reply', tone: 'landmark', changedEntity: 'rating', getRoute: getReviewsRoute },
  offer: { icon: 'tag', tone: 'primaryFilled', changedEntity: 'offer', getRoute: getSubjectRoute },
  claim_cancelled: {
    icon: 'ticket-confirmation-outline',
    tone: 'error',
    changedEntity: 'claim',
    getRoute: getSubjectRoute,
  },
  edit_suggested: {
    icon: 'pencil-outline',
    tone: 'warning',
    changedEntity: 'store',
    getRoute: () => ({ name: 'ReceivedSuggestions', params: undefined }),
  },
  edit_accepted: { icon: 'check-bold', tone: 'success', changedEntity: 'store', getRoute: getSubjectRoute },
  edit_rejected: { icon: 'close', tone: 'neutral', changedEntity: 'notification', getRoute: getSubjectRoute },
  closure_accepted: { icon: 'check-bold', tone: 'success', changedEntity: 'store', getRoute: () => null },
  new_store_accepted: { icon: 'check-bold', tone: 'success', changedEntity: 'store', getRoute: getSubjectRoute },
  new_store_rejected: { icon: 'close', tone: 'neutral', changedEntity: 'notification', getRoute: () => null },
  article: { icon: 'newspaper-variant-outline', tone: 'landmark', changedEntity: 'news', getRoute: getSubjectRoute },
  video: { icon: 'play', tone: 'landmark', changedEntity: 'news', getRoute: getSubjectRoute },
  ramadan_hours: {
    icon: 'weather-night',
    tone: 'landmark',
    changedEntity: 'notification',
    getRoute: getMyStoresRoute,
  },
  promotion_ending: { icon: 'lightning-bolt', tone: 'warning', changedEntity: 'promotion', getRoute: getPromoteRoute },
  account_suspended: {
    icon: 'account-cancel',
    tone: 'error',
    changedEntity: 'suspension',
    getRoute: () => ({ name: 'Tabs', params: { screen: 'Account' } }),
  },
  account_restored: { icon: 'account-check', tone: 'success', changedEntity: 'suspension', getRoute: () => null },
  coins_adjusted: {
    icon: 'plus-minus-variant',
    tone: 'landmark',
    changedEntity: 'wallet',
    getRoute: () => ({ name: 'Wallet', params: undefined }),
  },
  store_hidden: { icon: 'eye-off', tone: 'error', changedEntity: 'store', getRoute: getStoreFormRoute },
  store_restored: { icon: 'check-bold', tone: 'success', changedEntity: 'store', getRoute: getSubjectRoute },
  store_restored_as_draft: {
    icon: 'pencil-outline',
    tone: 'warning',
    changedEntity: 'store',
    getRoute: getStoreFormRoute,
  },
  store_closed: { icon: 'store-off', tone: 'error', changedEntity: 'store', getRoute: getMyStoresRoute },
  ownership_requested: { icon: 'shield-alert', tone: 'warning', changedEntity: 'store', getRoute: getFeedbackRoute },
  ownership_granted: { icon: 'shield-check', tone: 'success', changedEntity: 'store', getRoute: getMyStoresRoute },
  ownership_rejected: { icon: 'shield-off', tone: 'error', changedEntity: 'store', getRoute: getSubjectRoute },
  ownership_removed: { icon: 'shield-off', tone: 'error', changedEntity: 'promotion', getRoute: getFeedbackRoute },
  duplicate_review_approved: { icon: 'check-bold', tone: 'success', changedEntity: 'store', getRoute: getSubjectRoute },
  duplicate_review_rejected: { icon: 'close', tone: 'error', changedEntity: 'store', getRoute: getStoreFormRoute },
  staff_invited: { icon: 'email-outline', tone: 'primaryFilled', changedEntity: 'staff', getRoute: getMyStoresRoute },
  staff_joined: { icon: 'account-plus', tone: 'success', changedEntity: 'staff', getRoute: getStaffRoute },
  staff_declined: { icon: 'email-remove-outline', tone: 'neutral', changedEntity: 'staff', getRoute: getStaffRoute },
  staff_left: { icon: 'account-minus', tone: 'neutral', changedEntity: 'staff', getRoute: getStaffRoute },
  staff_made_manager: { icon: 'account-tie', tone: 'landmark', changedEntity: 'staff', getRoute: getMyStoresRoute },
  staff_made_cashier: { icon: 'cash-register', tone: 'landmark', changedEntity: 'staff', getRoute: getMyStoresRoute },
  staff_removed: { icon: 'account-minus', tone: 'neutral', changedEntity: 'staff', getRoute: () => null },
  item_hidden: { icon: 'eye-off', tone: 'error', changedEntity: 'item', getRoute: getSubjectRoute },
  item_restored: { icon: 'check-bold', tone: 'success', changedEntity: 'item', getRoute: getSubjectRoute },
  offer_hidden: { icon: 'eye-off', tone: 'error', changedEntity: 'offer', getRoute: getSubjectRoute },
  offer_restored: { icon: 'check-bold', tone: 'success', changedEntity: 'offer', getRoute: getSubjectRoute },
  reply_hidden: { icon: 'eye-off', tone: 'error', changedEntity: 'rating', getRoute: getReviewsRoute },
  reply_restored: { icon: 'check-bold', tone: 'success', changedEntity: 'rating', getRoute: getReviewsRoute },
  report_actioned: { icon: 'flag', tone: 'success', changedEntity: 'notification', getRoute: () => null },
  report_dismissed: { icon: 'flag', tone: 'neutral', changedEntity: 'notification', getRoute: () => null },
  appeal_approved: { icon: 'gavel', tone: 'success', changedEntity: 'appeal', getRoute: getMyAppealsRoute },
  appeal_rejected: { icon: 'gavel', tone: 'neutral', changedEntity: 'appeal', getRoute: getMyAppealsRoute },
  rating_hidden: { icon: 'eye-off', tone: 'error', changedEntity: 'rating', getRoute: getReviewsRoute },
  rating_restored: { icon: 'check-bold', tone: 'success', changedEntity: 'rating', getRoute: getReviewsRoute },
};
