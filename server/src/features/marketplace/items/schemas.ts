import { z } from 'zod';

import { createCursorSchema, pageLimitSchema } from '../../../http/pagination.ts';
import { amountInputSchema } from '../../../input/amounts.ts';
import { currencySchema } from '../../../input/currencies.ts';
import { createTextSchema } from '../../../input/text.ts';
import { timestampInputSchema, timestampSchema } from '../../../input/timestamps.ts';
import { createPhotoUrlsSchema, photoUrlsShape } from '../../platform/media/schemas.ts';
import { storeSchema } from '../stores/schemas.ts';

export const itemInputSchema = z.object({
  title: createTextSchema({ minLength: 2, maxLength: 80 }),
  description: createTextSchema({ maxLength: 2000, isMultiline: true }).optional(),
  price: amountInputSchema,
  currency: currencySchema,
  photos: createPhotoUrlsSchema(6).optional(),
});

export const itemChangesSchema = itemInputSchema.partial();

export const itemPageQuerySchema = z.object({
  limit: pageLimitSchema,
  cursor: createCursorSchema(
    z.object({
      queryTime: timestampInputSchema,
      isPromoted: z.boolean(),
      createdAt: timestampInputSchema,
      id: z.uuid(),
    }),
  ),
});

export const itemSchema = z
  .object({
    id: z.uuid(),
    storeId: z.uuid(),
    store: storeSchema.pick({
      id: true,
      name: true,
      ownerId: true,
      status: true,
      thumbnailUrl: true,
      allowedActions: true,
    }),
    title: z.string(),
    description: z.string(),
    price: z.number(),
    currency: z.string(),
    ...photoUrlsShape,
    ratingAvg: z.number(),
    ratingCount: z.int(),
    promotedUntil: timestampSchema.nullable(),
    isPromoted: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Item' });

export type ItemInput = z.infer<typeof itemInputSchema>;
export type ItemChanges = z.infer<typeof itemChangesSchema>;
export type ItemPageQuery = z.infer<typeof itemPageQuerySchema>;
export type Item = z.infer<typeof itemSchema>;
