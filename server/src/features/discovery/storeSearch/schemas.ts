import { z } from 'zod';

import { createCursorSchema, pageLimitSchema } from '../../../http/pagination.ts';
import { latitudeSchema, longitudeSchema } from '../../../input/coordinates.ts';
import { createQueryListSchema, createQueryNumberSchema, queryBooleanSchema } from '../../../input/queryParameters.ts';
import { createTextSchema } from '../../../input/text.ts';
import { timestampInputSchema } from '../../../input/timestamps.ts';
import type { BlockedStoreFilter } from '../../marketplace/blocks/schemas.ts';
import { isFavoriteSchema } from '../../marketplace/stores/favoriteFlag.ts';
import { categorySchema, storeColumnsSchema, storeSchema } from '../../marketplace/stores/schemas.ts';
import { storeAttributeSchema } from '../../marketplace/stores/storeFacts.ts';
import { interpretationSchema } from '../../platform/textSearch/interpretation.ts';
import { matchedItemSchema } from '../../platform/textSearch/matchedItems.ts';
import { flagFiltersShape } from './flagFilters.ts';

const DEFAULT_RADIUS_KM = 5;
const MAX_RADIUS_KM = 100;

/** In ranking order. */
export const TIERS = ['promoted', 'regular'] as const;

export const searchAreaSchema = z.object({
  lat: createQueryNumberSchema(latitudeSchema),
  lng: createQueryNumberSchema(longitudeSchema),
  radius: createQueryNumberSchema(z.number().positive().max(MAX_RADIUS_KM)).default(DEFAULT_RADIUS_KM),
});

export const storeFiltersSchema = searchAreaSchema.extend({
  q: createTextSchema({ maxLength: 200 }).optional(),
  category: categorySchema.optional(),
  attribute: createQueryListSchema(storeAttributeSchema)
    .optional()
    .meta({ description: 'Repeatable. A store must have all of them.' }),
  ...flagFiltersShape,
  openAt: timestampInputSchema
    .optional()
    .meta({ description: 'Only the stores that are open at this instant, which their `openStatus` then describes.' }),
  promoted: queryBooleanSchema.optional(),
});

const searchCursorSchema = z.object({
  tier: z.enum(TIERS),
  /** Absent for a search without text. */
  levelName: z.string().optional(),
  queryTime: timestampInputSchema,
  /** Present while the stores are ordered by the price of their matched items. */
  priceKey: z
    .object({ isProduct: z.boolean(), currency: z.string().optional(), price: z.number().optional() })
    .optional(),
  chord: z.number().min(0).max(2),
  ratingAvg: z.number(),
  id: z.uuid(),
});

export const storeSearchSchema = storeFiltersSchema.extend({
  halalUnknown: queryBooleanSchema.optional().meta({
    description: 'For a `q` that asks for halal: the stores that say neither yes nor no, instead of the halal ones.',
  }),
  limit: pageLimitSchema,
  cursor: createCursorSchema(searchCursorSchema),
});

/** The fields of a summary that are columns of `stores`. A published store has a category and coordinates. */
export const summaryColumnsSchema = storeColumnsSchema
  .pick({
    id: true,
    source: true,
    name: true,
    specialty: true,
    address: true,
    halal: true,
    halalSource: true,
    attributes: true,
    attributesSource: true,
    serviceRadiusKm: true,
    ratingAvg: true,
    ratingCount: true,
  })
  .extend({ category: categorySchema, lat: z.number(), lng: z.number() });

export const storeSummarySchema = summaryColumnsSchema
  .extend({
    ...storeSchema.pick({ thumbnailUrl: true, openStatus: true, isPromoted: true }).shape,
    hasOffer: z.boolean(),
    isFavorite: isFavoriteSchema,
  })
  .meta({ id: 'StoreSummary' });

export const nearbyStoreSchema = storeSummarySchema
  .extend({
    distanceKm: z.number(),
    matchedItem: matchedItemSchema.nullable(),
    hasIgnoredWords: z
      .boolean()
      .meta({ description: 'No store matches every word of `q`, and this one matches some.' }),
  })
  .meta({ id: 'NearbyStore' });

export const nearestMatchQuerySchema = storeFiltersSchema.omit({ radius: true });

export const nearestMatchSchema = z
  .object({ store: nearbyStoreSchema.pick({ id: true, lat: true, lng: true, distanceKm: true }).nullable() })
  .meta({ id: 'NearestMatch' });

export const storePageSchema = z.object({
  data: z.array(nearbyStoreSchema),
  nextCursor: z.string().nullable(),
  interpretation: interpretationSchema.optional().meta({ description: 'Present for a search with `q`.' }),
});

export type StorePage = z.infer<typeof storePageSchema>;
export type Tier = (typeof TIERS)[number];
export type StoreFilters = z.infer<typeof storeFiltersSchema>;
export type SearchCursor = z.infer<typeof searchCursorSchema>;
/** Without a cursor, `queryTime` is the time that decides the tiers. It defaults to the current time. */
export type StoreSearch = z.infer<typeof storeSearchSchema> & BlockedStoreFilter & { queryTime?: Date };
export type StoreSummary = z.infer<typeof storeSummarySchema>;
export type NearbyStore = z.infer<typeof nearbyStoreSchema>;
export type NearestMatchQuery = z.infer<typeof nearestMatchQuerySchema> & BlockedStoreFilter;
export type NearestMatch = z.infer<typeof nearestMatchSchema>;
