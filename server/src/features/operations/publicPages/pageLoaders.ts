// Each loader returns the variables of one template, and throws `not_found` for content that a visitor cannot see.
import type { Request } from 'express';

import { createNotFoundError } from '../../../http/apiError.ts';
import { formatLocalDate } from '../../../localTime.ts';
import { getLandmark } from '../../content/landmarks/landmarkQueries.ts';
import { getPublishedPost } from '../../content/news/newsQueries.ts';
import { listStoreItems } from '../../marketplace/items/catalogue.ts';
import { getItem } from '../../marketplace/items/itemQueries.ts';
import { itemPageQuerySchema } from '../../marketplace/items/schemas.ts';
import { getOffer, listStoreOffers } from '../../marketplace/offers/offerQueries.ts';
import { listRatings } from '../../marketplace/ratings/ratingQueries.ts';
import type { Store } from '../../marketplace/stores/schemas.ts';
import { getStore } from '../../marketplace/stores/storeQueries.ts';
import { buildDirectionsUrl, toItemView, toOfferView, toStoreView } from './listingViews.ts';
import { formatDate, formatPrice } from './pageFormatters.ts';
import { getIdParameter, type PageContext } from './pageHandler.ts';
import { serializeStoreData } from './structuredData.ts';

const STORE_PAGE_LIMITS = { offerCount: 5, itemCount: 6, reviewCount: 3, inspectedRatingCount: 20 };
const CATALOGUE_PAGE_SIZE = 48;

/** The newest ratings that have a text. */
async function listReviews(context: PageContext, store: Store): Promise<object[]> {
  const { reviewCount, inspectedRatingCount: limit } = STORE_PAGE_LIMITS;
  const { data: ratings } = await listRatings(context, { targetType: 'store', targetId: store.id, limit });
  return ratings
    .filter(rating => rating.text !== '')
    .slice(0, reviewCount)
    .map(rating => ({
      ...rating,
      dateText: formatDate(formatLocalDate(rating.createdAt, store.timeZone), context, 'numeric'),
    }));
}

export async function loadStorePage(context: PageContext, request: Request): Promise<object> {
  const store = await getStore(context, getIdParameter(request));
  const [itemPage, offerPage, reviews] = await Promise.all([
    listStoreItems(context, store.id, { limit: STORE_PAGE_LIMITS.itemCount }),
    listStoreOffers(context, store.id, { state: 'active', limit: STORE_PAGE_LIMITS.offerCount }),
    listReviews(context, store),
  ]);

  return {
    store: toStoreView(store, context),
    offers: offerPage.data.map(offer => toOfferView(offer, context)),
    items: itemPage.data.map(item => toItemView(item, context)),
    hasMoreItems: itemPage.nextCursor !== null,
    reviews,
    structuredDataJson: serializeStoreData(store),
    // The id of a merged store gives the remaining store, whose address is the canonical one.
    pageUrl: store.shareUrl,
  };
}

export async function loadCataloguePage(context: PageContext, request: Request): Promise<object> {
  const store = await getStore(context, getIdParameter(request));
  const pageQuery = itemPageQuerySchema.pick({ cursor: true }).safeParse(request.query).data;
  if (!pageQuery) {
    throw createNotFoundError('The requested catalogue page of store', store.id);
  }
  const itemPage = await listStoreItems(context, store.id, { ...pageQuery, sort: 'title', limit: CATALOGUE_PAGE_SIZE });

  return {
    store: toStoreView(store, context),
    items: itemPage.data.map(item => toItemView(item, context)),
    nextCursor: itemPage.nextCursor,
  };
}

export async function loadItemPage(context: PageContext, request: Request): Promise<object> {
  const item = await getItem(context, getIdParameter(request));
  return { item: toItemView(item, context), store: toStoreView(item.store, context) };
}

export async function loadOfferPage(context: PageContext, request: Request): Promise<object> {
  const offer = await getOffer(context, getIdParameter(request));
  const { item } = offer;
  return {
    offer: toOfferView(offer, context),
    itemPriceText: item && formatPrice(item, context),
    discountedPriceText:
      item && item.discountedPrice !== null && formatPrice({ ...item, price: item.discountedPrice }, context),
    store: toStoreView(await getStore(context, offer.storeId), context),
  };
}

export async function loadLandmarkPage(context: PageContext, request: Request): Promise<object> {
  const landmark = await getLandmark(context, getIdParameter(request));
  return { landmark, directionsUrl: buildDirectionsUrl(landmark) };
}

export async function loadNewsPage(context: PageContext, request: Request): Promise<object> {
  const post = await getPublishedPost(context, getIdParameter(request));
  return { post, dateText: formatDate(formatLocalDate(post.publishedAt, 'UTC'), context, 'numeric') };
}

/** It reads nothing from the database, so the page tells a stranger neither the store nor whether the link is valid. */
export function loadInvitationPage(_context: PageContext, request: Request): object {
  return { invitationId: getIdParameter(request) };
}
