import { ApiError, createNotFoundError } from '../../http/apiError.ts';
import type { RequestContext } from '../../http/context.ts';
import { fetchNewestFirstPage, type Page } from '../../http/pagination.ts';
import { getVisibleStore } from '../stores/storeRows.ts';
import { buildOfferState } from './offerActivity.ts';
import { getOfferResponse, getOfferResponses } from './offerResponses.ts';
import type { Offer, StoreOffersQuery } from './schemas.ts';

/** An ended offer stays public, so that a link to it can say that it has ended. */
export async function getOffer(context: RequestContext, offerId: string): Promise<Offer> {
  const offer = await getOfferResponse(context, offerId);
  const store = await getVisibleStore(context.database, offer.storeId, context.user?.id);
  if (offer.state === 'scheduled' && store.ownerId !== context.user?.id) {
    throw createNotFoundError('Offer', offerId);
  }
  return offer;
}

export async function listStoreOffers(
  context: RequestContext,
  storeId: string,
  { state, ...pageQuery }: StoreOffersQuery,
): Promise<Page<Offer>> {
  const store = await getVisibleStore(context.database, storeId, context.user?.id);
  if (state !== 'active' && store.ownerId !== context.user?.id) {
    throw new ApiError('forbidden', `Only the owner of store ${storeId} can list its ${state} offers`);
  }

  const query = context.database
    .selectFrom('offers')
    .select(['id', 'createdAt'])
    .where('storeId', '=', storeId)
    .where(buildOfferState(context.now), '=', state);
  const { data: rows, nextCursor } = await fetchNewestFirstPage(query, 'offers', pageQuery);
  const offerIds = rows.map(row => row.id);
  const offers = await getOfferResponses(context, offerIds);
  return { data: offerIds.flatMap(offerId => offers.get(offerId) ?? []), nextCursor };
}
