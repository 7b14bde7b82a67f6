import { z } from 'zod';

import { fieldErrorSchema } from '../../../http/apiError.ts';
import { createPageSchema } from '../../../http/pagination.ts';
import { priceKindSchema } from '../../../input/amounts.ts';
import { currencySchema } from '../../../input/currencies.ts';
import { createTextSchema } from '../../../input/text.ts';
import { ITEM_PRICE_MASK, itemInputSchema, itemSchema } from '../../marketplace/items/schemas.ts';
import {
  columnIndexSchema,
  encodingSchema,
  importFileSchema,
  importRowSchema,
  importSchema,
} from '../../platform/imports/schemas.ts';

const mappingSchema = z
  .object({
    title: columnIndexSchema,
    price: columnIndexSchema,
    salePrice: columnIndexSchema,
    currency: columnIndexSchema,
    priceKind: columnIndexSchema,
    unit: columnIndexSchema,
    size: columnIndexSchema,
    section: columnIndexSchema,
    description: columnIndexSchema,
    barcode: columnIndexSchema,
    sku: columnIndexSchema,
    availability: columnIndexSchema,
  })
  .partial()
  .meta({ id: 'ItemImportMapping', description: 'The index in `columns` of each field.' });

const priceSchema = itemSchema.pick(ITEM_PRICE_MASK);

const itemImportRowSchema = importRowSchema
  .extend({
    id: z.string(),
    fields: z.object({
      values: z
        .record(z.string(), z.string())
        .meta({ description: 'The text of each mapped field, as in the file or as corrected.' }),
      price: priceSchema.nullable(),
      previousPrice: priceSchema.nullable().meta({ description: 'Null unless the row changes the price.' }),
    }),
    problems: z.array(fieldErrorSchema),
  })
  .meta({ id: 'ItemImportRow' });

export const itemImportRowPageSchema = createPageSchema(itemImportRowSchema);

export const itemImportSchema = importSchema
  .extend({
    mapping: mappingSchema,
    priceCandidates: z
      .array(z.int())
      .meta({ description: 'The columns that could be the price. Until `mapping.price` is set, rows are `review`.' }),
    costColumns: z.array(z.int()).meta({ description: 'Their values are discarded, and they cannot be mapped.' }),
    currency: z.string().nullable(),
    missingCount: z.int().meta({ description: "The store's available items that no row matches, while `ready`." }),
    rows: itemImportRowPageSchema,
  })
  .meta({ id: 'ItemImport' });

export const uploadSchema = z.object({
  file: importFileSchema,
  currency: currencySchema.optional(),
  encoding: encodingSchema.optional(),
});

export const settingsSchema = z.object({ mapping: z.object(mappingSchema.shape), currency: currencySchema }).partial();

const correctedTextSchema = createTextSchema({ maxLength: 200 }).optional();

export const correctionSchema = z.object({
  rowNumber: z.int32().min(1),
  title: itemInputSchema.shape.title.optional(),
  price: correctedTextSchema,
  priceKind: priceKindSchema.optional(),
  currency: currencySchema.optional(),
  section: correctedTextSchema,
  barcode: correctedTextSchema,
  sku: correctedTextSchema,
});

export const confirmationSchema = z.object({ markMissingUnavailable: z.boolean().optional() });

export type ItemMapping = z.infer<typeof mappingSchema>;
export type ImportField = keyof ItemMapping;
export type RowValues = Partial<Record<ImportField, string>>;
export type ItemPrice = z.infer<typeof priceSchema>;
export type ItemImport = z.infer<typeof itemImportSchema>;
export type Upload = z.infer<typeof uploadSchema>;
export type Settings = z.infer<typeof settingsSchema>;
export type Correction = z.infer<typeof correctionSchema>;
export type Confirmation = z.infer<typeof confirmationSchema>;
