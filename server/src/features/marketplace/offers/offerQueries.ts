import { ApiError, createNotFoundError } from '../../../http/apiError.ts';
import type { RequestContext } from '../../../http/context.ts';
import { fetchNewestFirstPage, type Page } from '../../../http/pagination.ts';
import { assertContentVisible, isActionAllowed } from '../stores/storeAccess.ts';
import { getVisibleStore } from '../stores/storeRows.ts';
import { computeLocalDay } from './localDay.ts';
import { buildOfferState, IS_OFFER_HIDDEN } from './offerActivity.ts';
import { getOfferResponse, getOfferResponses } from './offerResponses.ts';
import type { LocalDay, Offer, StoreOffersQuery } from './schemas.ts';

/** An ended offer stays public, so that a link to it can say that it has ended. */
export async function getOffer(context: RequestContext, offerId: string): Promise<Offer> {
  const offer = await getOfferResponse(context, offerId);
  const store = await getVisibleStore(context.database, offer.storeId, context.actor);
  assertContentVisible(context.actor, store, offer);
  if (offer.state === 'scheduled' && !isActionAllowed(context.actor, 'manageOffers', store)) {
    throw createNotFoundError('Offer', offerId);
  }
  return offer;
}

export async function listStoreOffers(
  context: RequestContext,
  storeId: string,
  { state, ...pageQuery }: StoreOffersQuery,
): Promise<Page<Offer>> {
  const store = await getVisibleStore(context.database, storeId, context.actor);
  if (state !== 'active' && !isActionAllowed(context.actor, 'manageOffers', store)) {
    throw new ApiError('forbidden', `Listing the ${state} offers of store ${storeId} requires manageOffers`);
  }

  const query = context.database
    .selectFrom('offers')
    .select(['id', 'createdAt'])
    .where('storeId', '=', storeId)
    .where(buildOfferState(context.now), '=', state);
  const viewerQuery = isActionAllowed(context.actor, 'viewUnpublished', store)
    ? query
    : query.where(eb => eb.not(IS_OFFER_HIDDEN));
  const { data: rows, nextCursor } = await fetchNewestFirstPage(viewerQuery, 'offers', pageQuery);
  const offerIds = rows.map(row => row.id);
  const offers = await getOfferResponses(context, offerIds);
  return { data: offerIds.flatMap(offerId => offers.get(offerId) ?? []), nextCursor };
}

export async function getStoreLocalDay({ database, actor, now }: RequestContext, storeId: string): Promise<LocalDay> {
  const { timeZone } = await getVisibleStore(database, storeId, actor);
  return computeLocalDay(now, timeZone);
}
