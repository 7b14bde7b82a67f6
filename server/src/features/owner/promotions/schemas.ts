import { z } from 'zod';

import { idempotencyKeySchema } from '../../../http/idempotency.ts';
import { createCursorSchema, pageLimitSchema } from '../../../http/pagination.ts';
import { createQueryNumberSchema } from '../../../input/queryParameters.ts';
import { timestampSchema } from '../../../input/timestamps.ts';
import { storeFiltersSchema } from '../../discovery/storeSearch/schemas.ts';
import type { BlockedStoreFilter } from '../../marketplace/blocks/schemas.ts';
import { ITEM_PRICE_MASK, itemSchema } from '../../marketplace/items/schemas.ts';
import { storeSchema } from '../../marketplace/stores/schemas.ts';
import { planSchema } from '../wallet/schemas.ts';

export const promotionTargetSchema = z.object({ targetType: z.enum(['store', 'item']), targetId: z.uuid() });

export const promotionInputSchema = promotionTargetSchema.extend({ plan: planSchema });

export const promotionHeadersSchema = z.object({
  'idempotency-key': idempotencyKeySchema.meta({
    description: 'A request that repeats the key returns the first promotion and spends nothing.',
  }),
});

export const promotionSchema = promotionInputSchema
  .extend({
    id: z.uuid(),
    targetName: z.string(),
    coinsSpent: z.int(),
    startsAt: timestampSchema,
    endsAt: timestampSchema,
  })
  .meta({ id: 'Promotion' });

export const outcomeQuerySchema = z.object({
  idempotencyKey: z
    .string()
    .regex(/^[ -~]{1,255}$/)
    .meta({ description: 'The Idempotency-Key of the purchase.' }),
});

export const outcomeSchema = z.object({
  promotion: promotionSchema.nullable().meta({ description: 'Null if no request with the key has spent coins.' }),
});

const itemPreviewSchema = itemSchema.pick({
  id: true,
  storeId: true,
  title: true,
  ...ITEM_PRICE_MASK,
  thumbnailUrl: true,
});

const planQuoteSchema = z
  .object({
    plan: planSchema,
    dayCount: z.int(),
    coins: z.int(),
    savedCoins: z.int().meta({ description: 'Compared with buying `day1` for `dayCount` days.' }),
    balanceAfter: z.int().meta({ description: 'Negative when the balance is insufficient.' }),
    startsAt: timestampSchema,
    endsAt: timestampSchema,
  })
  .meta({ id: 'PlanQuote' });

export const quoteSchema = z
  .object({
    store: storeSchema.pick({
      id: true,
      name: true,
      thumbnailUrl: true,
      category: true,
      ratingAvg: true,
      ratingCount: true,
    }),
    item: itemPreviewSchema.extend({ isAvailable: z.boolean() }).nullable(),
    isPromoted: z.boolean().meta({ description: 'A new promotion would extend the current one.' }),
    coinBalance: z.int(),
    plans: z.array(planQuoteSchema),
  })
  .meta({ id: 'PromotionQuote' });

export const promotedItemSearchSchema = storeFiltersSchema.omit({ promoted: true }).extend({
  perStoreLimit: createQueryNumberSchema(z.int().min(1).max(50))
    .optional()
    .meta({ description: 'The most items of one store. Those of a store that has more take turns by the hour.' }),
  limit: pageLimitSchema,
  cursor: createCursorSchema(z.object({ chord: z.number().min(0).max(2), id: z.uuid() })),
});

export const promotedItemSchema = itemPreviewSchema
  .extend({
    storeName: z.string(),
    storeSource: storeSchema.shape.source,
    storeCategory: storeSchema.shape.category,
    storeServiceRadiusKm: storeSchema.shape.serviceRadiusKm,
    distanceKm: z.number(),
  })
  .meta({ id: 'PromotedItem' });

export type PromotionTarget = z.infer<typeof promotionTargetSchema>;
export type PromotionInput = z.infer<typeof promotionInputSchema>;
export type Promotion = z.infer<typeof promotionSchema>;
export type Quote = z.infer<typeof quoteSchema>;
export type PromotedItemSearch = z.infer<typeof promotedItemSearchSchema> & BlockedStoreFilter;
export type PromotedItem = z.infer<typeof promotedItemSchema>;
