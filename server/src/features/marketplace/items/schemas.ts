import { z } from 'zod';

import { createCursorSchema, pageLimitSchema } from '../../../http/pagination.ts';
import { amountInputSchema, priceKindSchema, priceUnitSchema } from '../../../input/amounts.ts';
import { currencySchema } from '../../../input/currencies.ts';
import { convertToWesternDigits, createTextSchema } from '../../../input/text.ts';
import { timestampInputSchema, timestampSchema } from '../../../input/timestamps.ts';
import { createPhotoUrlsSchema, photoUrlsShape } from '../../platform/media/schemas.ts';
import { storeSchema } from '../stores/schemas.ts';

export const ITEM_TEXT_LIMITS = { title: 80, description: 2000, section: 60 };

const sizeUnitSchema = z.enum(['kg', 'l']).meta({ id: 'SizeUnit' });
const sectionSchema = createTextSchema({ maxLength: ITEM_TEXT_LIMITS.section });
const barcodeSchema = createTextSchema({ maxLength: 40 }).overwrite(text =>
  convertToWesternDigits(text).replaceAll(' ', ''),
);

export const itemInputSchema = z.object({
  title: createTextSchema({ minLength: 2, maxLength: ITEM_TEXT_LIMITS.title }),
  description: createTextSchema({ maxLength: ITEM_TEXT_LIMITS.description, isMultiline: true }).optional(),
  price: amountInputSchema.optional(),
  currency: currencySchema,
  priceKind: priceKindSchema
    .optional()
    .meta({ description: '`fixed` by default. Only `on_request` needs no `price`.' }),
  priceUnit: priceUnitSchema.nullish(),
  section: sectionSchema.nullish(),
  isAvailable: z.boolean().optional(),
  barcode: barcodeSchema.nullish(),
  sku: createTextSchema({ maxLength: 64 }).nullish(),
  photos: createPhotoUrlsSchema(6).optional(),
});

export const itemChangesSchema = itemInputSchema.partial();

export const itemPageQuerySchema = z.object({
  q: createTextSchema({ maxLength: 200 }).optional().meta({ description: 'Words of an item, a barcode or an SKU.' }),
  section: sectionSchema.optional(),
  sort: z
    .enum(['newest', 'title', 'price', 'unitPrice'])
    .optional()
    .meta({ description: 'By default the newest come first, or with `q` the closest titles.' }),
  limit: pageLimitSchema,
  cursor: createCursorSchema(
    z.object({
      queryTime: timestampInputSchema,
      sortKey: z.tuple([z.string().regex(/^\w+$/), z.number(), itemInputSchema.shape.title, z.uuid()]),
    }),
  ),
});

export const itemSectionsSchema = z
  .object({
    itemCount: z.int().meta({ description: 'Includes the items without a section.' }),
    sections: z.array(z.object({ name: z.string(), itemCount: z.int() })),
  })
  .meta({ id: 'ItemSections' });

export const itemCopyInputSchema = z.object({ targetStoreId: z.uuid() });

export const itemCopyResultSchema = z.object({
  copiedCount: z.int(),
  existingCount: z.int().meta({ description: 'The items that the target already had, by barcode, SKU or title.' }),
});

export const itemSchema = z
  .object({
    id: z.uuid(),
    storeId: z.uuid(),
    store: storeSchema.pick({
      id: true,
      name: true,
      ownerId: true,
      source: true,
      status: true,
      thumbnailUrl: true,
      allowedActions: true,
    }),
    title: z.string(),
    description: z.string(),
    price: z.number().meta({ description: '0 with `priceKind` `on_request`, which does not mean free.' }),
    currency: z.string(),
    priceKind: priceKindSchema,
    priceUnit: priceUnitSchema.nullable(),
    priceChangedAt: timestampSchema,
    size: z
      .object({ amount: z.number(), unit: sizeUnitSchema })
      .nullable()
      .meta({ description: 'The weight or volume that `title` states with certainty.' }),
    unitPrice: z
      .object({ amount: z.number(), unit: sizeUnitSchema })
      .nullable()
      .meta({ description: 'The price of one `unit`, for a fixed price with a `size` or by the kilogram.' }),
    section: z.string().nullable(),
    isAvailable: z.boolean(),
    barcode: z.string().nullable(),
    sku: z.string().nullable(),
    ...photoUrlsShape,
    ratingAvg: z.number(),
    ratingCount: z.int(),
    promotedUntil: timestampSchema.nullable(),
    isPromoted: z.boolean(),
    hiddenReason: z.string().nullable().meta({ description: 'Set for a hidden item, which requires viewUnpublished.' }),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Item' });

export const itemDetailSchema = itemSchema.extend({ store: storeSchema }).meta({ id: 'ItemDetail' });

/** A response that has one of these fields has all, because `price` alone would show an item on request as free. */
export const ITEM_PRICE_MASK = { price: true, currency: true, priceKind: true, priceUnit: true } as const;

export type ItemInput = z.infer<typeof itemInputSchema>;
export type ItemChanges = z.infer<typeof itemChangesSchema>;
export type ItemPageQuery = z.infer<typeof itemPageQuerySchema>;
export type ItemSections = z.infer<typeof itemSectionsSchema>;
export type ItemCopyResult = z.infer<typeof itemCopyResultSchema>;
export type ItemDetail = z.infer<typeof itemDetailSchema>;
export type Item = z.infer<typeof itemSchema>;
