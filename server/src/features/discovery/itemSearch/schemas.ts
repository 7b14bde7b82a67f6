import { z } from 'zod';

import { createCursorSchema, pageLimitSchema } from '../../../http/pagination.ts';
import { createTextSchema } from '../../../input/text.ts';
import { timestampInputSchema } from '../../../input/timestamps.ts';
import type { BlockedStoreFilter } from '../../marketplace/blocks/schemas.ts';
import { itemSchema } from '../../marketplace/items/schemas.ts';
import { storeSchema } from '../../marketplace/stores/schemas.ts';
import { interpretationSchema } from '../../platform/textSearch/interpretation.ts';
import { searchAreaSchema, storeFiltersSchema, TIERS } from '../storeSearch/schemas.ts';

export const ITEM_SORTS = ['distance', 'price', 'unitPrice'] as const;

const currencyCodeSchema = z.string().regex(/^[A-Z]*$/);

/** Prices are compared only within one currency, and unit prices also only within one unit. */
const priceGroupSchema = z.object({ currency: currencyCodeSchema, unit: z.enum(['kg', 'l']).nullable() });

/** Orders the items of one tier, field by field. */
const sortKeySchema = z.object({
  groupRank: z.int32(),
  currency: currencyCodeSchema,
  amount: z.number(),
  chord: z.number(),
  titleRank: z.int32(),
  id: z.uuid(),
});

const itemCursorSchema = z.object({
  tier: z.enum(TIERS),
  sortKey: sortKeySchema,
  queryTime: timestampInputSchema,
  levelName: z.string().optional(),
  firstGroup: priceGroupSchema.optional(),
});

const pageShape = { limit: pageLimitSchema, cursor: createCursorSchema(itemCursorSchema) };

export const itemSearchSchema = storeFiltersSchema.omit({ promoted: true }).extend({
  q: createTextSchema({ minLength: 1, maxLength: 200 }),
  sort: z
    .enum(ITEM_SORTS)
    .default('distance')
    .meta({
      description:
        'Each currency, and for `unitPrice` each unit, is sorted apart, starting with the most frequent. ' +
        'Items without a unit price follow by price, and items on request are last. ' +
        'A `q` that asks for the cheapest turns `distance` into `price`.',
    }),
  ...pageShape,
});

export const sameProductSearchSchema = searchAreaSchema.extend(pageShape);

export const nearbyItemSchema = itemSchema
  .extend({
    store: itemSchema.shape.store.extend(
      storeSchema.pick({ category: true, lat: true, lng: true, openStatus: true, serviceRadiusKm: true }).shape,
    ),
    distanceKm: z.number(),
  })
  .meta({ id: 'NearbyItem' });

export const itemPageSchema = z.object({
  data: z.array(nearbyItemSchema),
  nextCursor: z.string().nullable(),
  interpretation: interpretationSchema,
});

export type ItemPage = z.infer<typeof itemPageSchema>;
export type ItemSort = (typeof ITEM_SORTS)[number];
export type PriceGroup = z.infer<typeof priceGroupSchema>;
export type SortKey = z.infer<typeof sortKeySchema>;
export type ItemCursor = z.infer<typeof itemCursorSchema>;
export type ItemSearch = z.infer<typeof itemSearchSchema> & BlockedStoreFilter;
export type SameProductSearch = z.infer<typeof sameProductSearchSchema> & BlockedStoreFilter;
export type NearbyItem = z.infer<typeof nearbyItemSchema>;
