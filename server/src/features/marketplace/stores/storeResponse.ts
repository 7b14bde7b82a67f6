import type { RequestContext } from '../../../http/context.ts';
import { formatLocalDate } from '../../../localTime.ts';
import { buildPhotoUrls } from '../../platform/media/mediaUrls.ts';
import { computeOpenStatus } from './openStatus.ts';
import { formatPhone } from './phone.ts';
import { listMissingFields } from './publishRequirements.ts';
import type { Store } from './schemas.ts';
import { listUpcomingSpecialHours } from './specialHours.ts';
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
    openStatus: computeOpenStatus(store, now),
    upcomingSpecialHours: listUpcomingSpecialHours(store.specialHours, formatLocalDate(now, store.timeZone)),
    missingFields: listMissingFields(store),
    isPromoted: isPromoted(store, now),
    wasUnclaimed: store.ownedSince !== null,
    allowedActions: listAllowedActions(actor, store),
    shareUrl: `${baseUrl}/share/stores/${store.id}`,
  };
}
