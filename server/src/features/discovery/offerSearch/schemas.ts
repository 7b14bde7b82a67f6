import { z } from 'zod';

import { pageLimitSchema, createCursorSchema } from '../../../http/pagination.ts';
import { timestampInputSchema } from '../../../input/timestamps.ts';
import type { BlockedStoreFilter } from '../../marketplace/blocks/schemas.ts';
import { discountTypeSchema, offerSchema } from '../../marketplace/offers/schemas.ts';
import { categorySchema } from '../../marketplace/stores/schemas.ts';
import { searchAreaSchema } from '../storeSearch/schemas.ts';

export const offerSearchSchema = searchAreaSchema.extend({
  category: categorySchema.optional(),
  discountType: z
    .enum([...discountTypeSchema.options, 'reduced'])
    .optional()
    .meta({ description: '`reduced` matches both `percent` and `fixed`.' }),
  limit: pageLimitSchema,
  cursor: createCursorSchema(
    z.object({
      chord: z.number().min(0).max(2),
      endsAt: timestampInputSchema,
      id: z.uuid(),
      isRedeemed: z.boolean().default(false),
      /** When the first page was read. */
      rankedAt: timestampInputSchema.optional(),
    }),
  ),
});

export const nearbyOfferSchema = offerSchema.extend({ distanceKm: z.number() }).meta({ id: 'NearbyOffer' });

export type OfferSearch = z.infer<typeof offerSearchSchema> & BlockedStoreFilter;
