import { z } from 'zod';

import { bannerSchema } from '../../content/banners/schemas.ts';
import { newsPostSummarySchema } from '../../content/news/schemas.ts';
import { unreadCountSchema } from '../../content/notifications/schemas.ts';
import { nearbyOfferSchema } from '../../discovery/offerSearch/schemas.ts';
import { storePageSchema, storeSearchSchema } from '../../discovery/storeSearch/schemas.ts';
import type { BlockedStoreFilter } from '../../marketplace/blocks/schemas.ts';
import { promotedItemSchema } from '../../owner/promotions/schemas.ts';

export const homeQuerySchema = storeSearchSchema.pick({
  lat: true,
  lng: true,
  radius: true,
  limit: true,
  cursor: true,
});

const offerPreviewSchema = nearbyOfferSchema
  .pick({
    id: true,
    title: true,
    discountType: true,
    value: true,
    currency: true,
    thumbnailUrl: true,
    distanceKm: true,
  })
  .extend({ store: nearbyOfferSchema.shape.store.pick({ name: true, source: true, serviceRadiusKm: true }) })
  .meta({ id: 'OfferPreview' });

const homeSectionsSchema = unreadCountSchema
  .extend({
    banners: z.array(bannerSchema),
    offers: z.array(offerPreviewSchema),
    promotedItems: z.array(promotedItemSchema),
    news: z.array(newsPostSummarySchema),
  })
  .meta({ id: 'HomeSections' });

export const homePageSchema = storePageSchema
  .omit({ interpretation: true })
  .extend({ sections: homeSectionsSchema.optional().meta({ description: 'Present on the first page.' }) });

export type HomeQuery = z.infer<typeof homeQuerySchema> & BlockedStoreFilter;
export type HomeSections = z.infer<typeof homeSectionsSchema>;
export type HomePage = z.infer<typeof homePageSchema>;
