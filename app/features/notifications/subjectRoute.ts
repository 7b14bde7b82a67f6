import type { StackRoutes } from '../../navigation/routes';
import type { Schemas } from '../../services/api/apiTypes';

type StackRoute = { [Name in keyof StackRoutes]: { name: Name; params: StackRoutes[Name] } }[keyof StackRoutes];

/** Returns the screen that shows what the notification is about, or `null` if it has no subject. */
export function getSubjectRoute({
  kind,
  storeId,
  itemId,
  offerId,
  postId,
}: Schemas['Notification']): StackRoute | null {
  if (postId) {
    return { name: 'NewsPost', params: { postId } };
  }
  if (offerId) {
    return { name: 'OfferDetail', params: { offerId } };
  }
  if (!storeId) {
    return null;
  }

  switch (kind) {
    case 'promotion_ending':
      return { name: 'Promote', params: { storeId, itemId: itemId ?? undefined } };
    case 'store_hidden':
      return { name: 'StoreForm', params: { storeId } };
    case 'store_restored':
      return { name: 'StoreDetail', params: { storeId } };
    default:
      return itemId
        ? { name: 'ItemDetail', params: { itemId } }
        : { name: 'StoreDetail', params: { storeId, tab: 'reviews' } };
  }
}
