import { z } from 'zod';

import { bannerSchema } from '../../content/banners/schemas.ts';
import { newsPostSummarySchema } from '../../content/news/schemas.ts';
import { unreadCountSchema } from '../../content/notifications/schemas.ts';
import { storePageSchema, storeSearchSchema } from '../../discovery/storeSearch/schemas.ts';
import type { BlockedStoreFilter } from '../../marketplace/blocks/schemas.ts';
import { offerPreviewSchema } from '../../marketplace/offers/schemas.ts';
import { promotedItemSchema } from '../../owner/promotions/schemas.ts';

export const homeQuerySchema = storeSearchSchema.pick({
  lat: true,
  lng: true,
  radius: true,
  limit: true,
  cursor: true,
});

const homeSectionsSchema = unreadCountSchema
  .extend({
    banners: z.array(bannerSchema),
    offers: z.array(offerPreviewSchema.extend({ distanceKm: z.number() }).meta({ id: 'OfferPreview' })),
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
