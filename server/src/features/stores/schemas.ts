import { z } from 'zod';

import { latitudeSchema, longitudeSchema } from '../../input/coordinates.ts';
import { createTextSchema } from '../../input/text.ts';
import { timestampSchema } from '../../input/timestamps.ts';
import { createPhotoUrlsSchema, photoUrlsShape } from '../media/schemas.ts';
import { openingHoursSchema } from './openingHours.ts';
import { openStatusSchema } from './openStatus.ts';

export const categorySchema = z
  .enum([
    'restaurant',
    'cafe',
    'bakery_sweets',
    'grocery',
    'butcher',
    'clothing',
    'beauty',
    'health',
    'legal_translation',
    'education',
    'travel_shipping',
    'automotive',
    'electronics',
    'home_services',
    'other',
  ])
  .meta({ id: 'Category' });

export const storeInputSchema = z.object({
  name: createTextSchema({ minLength: 2, maxLength: 80 }),
  category: categorySchema.nullish(),
  description: createTextSchema({ maxLength: 2000, isMultiline: true }).optional(),
  photos: createPhotoUrlsSchema(10).optional(),
  address: createTextSchema({ maxLength: 200 }).optional(),
  lat: latitudeSchema.nullish(),
  lng: longitudeSchema.nullish(),
  phone: createTextSchema({ maxLength: 40 })
    .nullish()
    .meta({ description: 'International, or local to the country of `lat` and `lng`. Stored as E.164.' }),
  hours: openingHoursSchema.optional(),
});

export const storeChangesSchema = storeInputSchema.partial();

export const storeSchema = z
  .object({
    id: z.uuid(),
    ownerId: z.uuid(),
    name: z.string(),
    category: categorySchema.nullable(),
    description: z.string(),
    ...photoUrlsShape,
    address: z.string(),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    geohash: z.string().nullable(),
    timeZone: z.string().meta({ example: 'Europe/Berlin' }),
    countryCode: z.string().nullable().meta({ example: 'DE' }),
    phone: z.string().nullable().meta({ example: '+493012345678' }),
    formattedPhone: z.string().nullable().meta({ example: '+49 30 12345678' }),
    hours: openingHoursSchema,
    openStatus: openStatusSchema.nullable(),
    ratingAvg: z.number(),
    ratingCount: z.int(),
    status: z.enum(['draft', 'published', 'hidden']),
    hiddenReason: z.string().nullable(),
    missingFields: z
      .array(z.enum(['category', 'lat', 'lng', 'photos']))
      .meta({ description: 'The unset fields that publishing requires.' }),
    promotedUntil: timestampSchema.nullable(),
    isPromoted: z.boolean(),
    shareUrl: z.string(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Store' });

export type Category = z.infer<typeof categorySchema>;
export type StoreInput = z.infer<typeof storeInputSchema>;
export type StoreChanges = z.infer<typeof storeChangesSchema>;
export type Store = z.infer<typeof storeSchema>;
