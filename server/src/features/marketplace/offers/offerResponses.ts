import { jsonObjectFrom } from 'kysely/helpers/postgres';

import { compileOnce } from '../../../database/compiledQueries.ts';
import { createNotFoundError } from '../../../http/apiError.ts';
import type { RequestContext } from '../../../http/context.ts';
import { buildCoverUrls, buildPhotoUrl } from '../../platform/media/mediaUrls.ts';
import { buildClaimStatus } from './claimStatus.ts';
import { computeDiscountedPrice } from './discounts.ts';
import { computeLocalDay } from './localDay.ts';
import { buildOfferState, IS_OFFER_HIDDEN } from './offerActivity.ts';
import { selectOfferStore, toOfferStore } from './offerStore.ts';
import type { Offer } from './schemas.ts';
import { formatLocalPeriod } from './storeLocalTime.ts';

interface OfferRowQuery {
  offerIds: string[];
  userId: string | null;
  now: Date;
}

const findOfferRows = compileOnce((database, { offerIds, userId, now }: OfferRowQuery) =>
  database
    .selectFrom('offers')
    .leftJoin('claims', join => join.onRef('claims.offerId', '=', 'offers.id').on('claims.userId', '=', userId))
    .selectAll('offers')
    .select(eb => [
      buildOfferState(now).as('state'),
      IS_OFFER_HIDDEN.as('isHidden'),
      'claims.id as claimId',
      buildClaimStatus(now).as('claimStatus'),
      selectOfferStore(eb.ref('offers.storeId')).$notNull().as('store'),
      jsonObjectFrom(
        eb
          .selectFrom('items')
          .select(['items.id', 'items.title', 'price', 'items.currency', 'priceKind', 'priceUnit', 'photoIds'])
          .whereRef('items.id', '=', 'offers.itemId'),
      ).as('item'),
    ])
    .where(eb => eb('offers.id', '=', eb.fn.any(eb.val(offerIds)))),
);

/** An offer without an image of its own shows its item's, or else its store's. */
export function buildOfferCoverUrls(
  baseUrl: string,
  imageId: string | null,
  itemPhotoIds: string[] | null | undefined,
  storePhotoIds: string[],
): ReturnType<typeof buildCoverUrls> {
  return buildCoverUrls(baseUrl, imageId ? [imageId] : [...(itemPhotoIds ?? []), ...storePhotoIds]);
}

/** Returns the existing offers among `offerIds`, by id, from one query. The caller checks that they are visible. */
export async function getOfferResponses(context: RequestContext, offerIds: string[]): Promise<Map<string, Offer>> {
  const { database, user, baseUrl, now } = context;
  const rows = await findOfferRows(database, { offerIds, userId: user?.id ?? null, now });

  const offers = rows.map(({ store, item, imageId, ...offer }) => ({
    ...offer,
    ...formatLocalPeriod(offer, store.timeZone),
    photoUrl: imageId && buildPhotoUrl(baseUrl, imageId),
    ...buildOfferCoverUrls(baseUrl, imageId, item?.photoIds, store.photoIds),
    localDay: computeLocalDay(now, store.timeZone),
    isClaimRedeemed: offer.claimStatus === 'redeemed',
    isClaimOpen: offer.claimStatus === 'active',
    store: toOfferStore(context, store),
    item: item && {
      ...item,
      ...buildCoverUrls(baseUrl, item.photoIds),
      discountedPrice: computeDiscountedPrice(item, offer),
    },
  }));
  return new Map(offers.map(offer => [offer.id, offer]));
}

export async function getOfferResponse(context: RequestContext, offerId: string): Promise<Offer> {
  const [offer] = (await getOfferResponses(context, [offerId])).values();
  if (!offer) {
    throw createNotFoundError('Offer', offerId);
  }
  return offer;
}
