import type { Selectable } from 'kysely';

import type { Claims } from '../../../database/tables.js';
import type { RequestContext } from '../../../http/context.ts';
import type { ClaimStatus } from '../offers/claimStatus.ts';
import { computeLocalDay } from '../offers/localDay.ts';
import { type OfferStoreRow, toOfferStore } from '../offers/offerStore.ts';
import type { Offer } from '../offers/schemas.ts';
import { formatLocalPeriod } from '../offers/storeLocalTime.ts';

export interface ClaimRow extends Selectable<Claims> {
  status: ClaimStatus;
  holderName: string | null;
  /** Null once the store is deleted. */
  store: OfferStoreRow | null;
}

const DELETED_STORE_FIELDS = {
  ownerId: null,
  source: 'owner',
  status: 'draft',
  address: '',
  lat: null,
  lng: null,
  serviceRadiusKm: null,
  thumbnailUrl: null,
  allowedActions: [],
} satisfies Partial<Offer['store']>;

const DELETED_OFFER_FIELDS = {
  itemId: null,
  item: null,
  photoUrl: null,
  coverUrl: null,
  state: 'ended',
  isHidden: false,
  hiddenReason: null,
  maxClaims: null,
  claimCount: 1,
} satisfies Partial<Offer>;

/** The offer as it was claimed: the claim's own terms, completed with what remains of its offer and its store. */
export function toClaimedOffer(context: RequestContext, claim: ClaimRow, currentOffer: Offer | undefined): Offer {
  const { offerId, storeId, title, conditions, discountType, value, currency, startsAt, endsAt } = claim;
  const store = claim.store
    ? toOfferStore(context, claim.store)
    : { ...DELETED_STORE_FIELDS, id: storeId, timeZone: claim.timeZone };
  const visibleOffer = currentOffer?.isHidden ? undefined : currentOffer;
  const offer = visibleOffer ?? {
    ...DELETED_OFFER_FIELDS,
    id: offerId,
    storeId,
    thumbnailUrl: store.thumbnailUrl,
    localDay: computeLocalDay(context.now, store.timeZone),
    claimId: claim.id,
    isClaimRedeemed: claim.status === 'redeemed',
    isClaimOpen: claim.status === 'active',
    createdAt: claim.createdAt,
  };

  return {
    ...offer,
    title,
    conditions,
    discountType,
    value,
    currency,
    startsAt,
    endsAt,
    ...formatLocalPeriod(claim, store.timeZone),
    store: { ...store, name: claim.storeName },
    item: offer.item && { ...offer.item, title: claim.itemTitle ?? offer.item.title },
  };
}
