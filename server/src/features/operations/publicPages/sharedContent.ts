import type { RequestContext } from '../../../http/context.ts';
import { getLandmark } from '../../content/landmarks/landmarkQueries.ts';
import { getPublishedPost } from '../../content/news/newsQueries.ts';
import { getItem } from '../../marketplace/items/itemQueries.ts';
import type { Item } from '../../marketplace/items/schemas.ts';
import { getOffer } from '../../marketplace/offers/offerQueries.ts';
import type { Store } from '../../marketplace/stores/schemas.ts';
import { getStore } from '../../marketplace/stores/storeQueries.ts';
import type { PageStrings } from './pageLocale.ts';

/** What templates/sharePage.eta shows. */
export interface SharedContent {
  title: string;
  subtitle?: string;
  description?: string | null;
  coverUrl: string | null;
  lat?: number | null;
  lng?: number | null;
  phone?: string | null;
  videoId?: string | null;
  isEndedOffer?: boolean;
  storeSource?: Store['source'];
}

/** Throws `not_found` for content that `context.user` cannot see. */
export type ContentLoader = (context: RequestContext, id: string, strings: PageStrings) => Promise<SharedContent>;

function formatItemPrice({ price, currency, priceKind, priceUnit }: Item, strings: PageStrings): string {
  if (priceKind === 'on_request') {
    return strings.priceOnRequest;
  }
  const amount = price.toLocaleString('en', { style: 'currency', currency });
  const amountPerUnit = priceUnit ? `${amount} ${strings.priceUnits[priceUnit]}` : amount;
  return priceKind === 'from' ? `${strings.priceFrom} ${amountPerUnit}` : amountPerUnit;
}

/** The destination of the page's directions. A service-area store has none. */
function getDestination(store: Pick<Store, 'lat' | 'lng' | 'serviceRadiusKm'>): Pick<SharedContent, 'lat' | 'lng'> {
  return store.serviceRadiusKm === null ? { lat: store.lat, lng: store.lng } : {};
}

/** Keyed by the first segment of the app's deep link path. */
export const CONTENT_LOADERS: Record<string, ContentLoader> = {
  stores: async (context, storeId) => {
    const store = await getStore(context, storeId);
    const { name, address, description, coverUrl, phone } = store;
    return {
      title: name,
      subtitle: address,
      description,
      coverUrl,
      phone,
      storeSource: store.source,
      ...getDestination(store),
    };
  },
  items: async (context, itemId, strings) => {
    const item = await getItem(context, itemId);
    const { title, store, description, coverUrl } = item;
    const priceText = item.isAvailable ? formatItemPrice(item, strings) : strings.itemUnavailable;
    return { title, subtitle: `${priceText} · ${store.name}`, description, coverUrl, storeSource: store.source };
  },
  offers: async (context, offerId) => {
    const { title, store, coverUrl, state } = await getOffer(context, offerId);
    const { name, address } = store;
    return {
      title,
      subtitle: name,
      description: address,
      coverUrl,
      ...getDestination(store),
      storeSource: store.source,
      isEndedOffer: state === 'ended',
    };
  },
  landmarks: async (context, landmarkId) => {
    const { name, guide, coverUrl, lat, lng } = await getLandmark(context, landmarkId);
    return { title: name, description: guide, coverUrl, lat, lng };
  },
  news: async (context, postId, strings) => {
    const { title, body, imageUrl, videoId, advertiser } = await getPublishedPost(context, postId);
    const subtitle = advertiser ? `${strings.sponsoredBy} ${advertiser}` : undefined;
    return { title, subtitle, description: body, coverUrl: imageUrl, videoId };
  },
};
