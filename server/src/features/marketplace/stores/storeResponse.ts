import type { RequestContext } from '../../../http/context.ts';
import { buildPhotoUrls } from '../../platform/media/mediaUrls.ts';
import { computeOpenStatus } from './openStatus.ts';
import { formatPhone } from './phone.ts';
import { listMissingFields } from './publishRequirements.ts';
import type { Store } from './schemas.ts';
import { listAllowedActions } from './storeAccess.ts';
import type { StoreRow } from './storeRows.ts';

export function isPromoted(listing: { promotedUntil: Date | null }, now: Date): boolean {
  return listing.promotedUntil !== null && listing.promotedUntil > now;
}

export function toStoreResponse({ actor, baseUrl, now }: RequestContext, store: StoreRow): Store {
  return {
    ...store,
    ...buildPhotoUrls(baseUrl, store.photoIds),
    formattedPhone: store.phone && formatPhone(store.phone),
    openStatus: computeOpenStatus(store.hours, store.timeZone, now),
    missingFields: listMissingFields(store),
    isPromoted: isPromoted(store, now),
    allowedActions: listAllowedActions(actor, store),
    shareUrl: `${baseUrl}/share/stores/${store.id}`,
  };
}
