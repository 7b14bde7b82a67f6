import type { RequestContext } from '../../../http/context.ts';
import { listActiveBanners } from '../../content/banners/bannerQueries.ts';
import { listPublishedPosts } from '../../content/news/newsQueries.ts';
import { countUnreadNotifications } from '../../content/notifications/inbox.ts';
import { searchOffers } from '../../discovery/offerSearch/offerSearch.ts';
import { searchStores } from '../../discovery/storeSearch/storeSearch.ts';
import { getOfferPreviews } from '../../marketplace/offers/offerPreviews.ts';
import { searchPromotedItems } from '../../owner/promotions/promotedItems.ts';
import type { HomePage, HomeQuery, HomeSections } from './schemas.ts';

const BANNER_LIMITS = { limit: 200 };
const OFFER_LIMITS = { limit: 8 };
const PROMOTED_ITEM_LIMITS = { limit: 10, perStoreLimit: 2 };
const NEWS_LIMITS = { limit: 2 };

/** The queries run in sequence, because concurrent ones would let one address occupy the whole database pool. */
async function getSections(context: RequestContext, query: HomeQuery): Promise<HomeSections> {
  const { user } = context;
  const { lat, lng, radius, blockedStoreIds } = query;
  const search = { lat, lng, radius, blockedStoreIds };

  return {
    banners: (await listActiveBanners(context, { lat, lng, placement: 'home', ...BANNER_LIMITS })).data,
    offers: (await searchOffers(context, { ...search, ...OFFER_LIMITS }, getOfferPreviews)).data,
    promotedItems: (await searchPromotedItems(context, { ...search, ...PROMOTED_ITEM_LIMITS })).data,
    news: (await listPublishedPosts(context, { lat, lng, ...NEWS_LIMITS })).data,
    unreadCount: user ? await countUnreadNotifications({ ...context, user }) : 0,
  };
}

export async function getHomePage(context: RequestContext, query: HomeQuery): Promise<HomePage> {
  const [storePage, sections] = await Promise.all([
    searchStores(context, query),
    query.cursor ? undefined : getSections(context, query),
  ]);
  return { ...storePage, sections };
}
