import { z } from 'zod';

import { latitudeSchema, longitudeSchema } from '../../../input/coordinates.ts';
import { createTextSchema } from '../../../input/text.ts';
import { timestampSchema } from '../../../input/timestamps.ts';
import { createPhotoUrlsSchema, photoUrlsShape } from '../../platform/media/schemas.ts';
import { isFavoriteSchema } from './favoriteFlag.ts';
import { openingHoursSchema } from './openingHours.ts';
import { openStatusSchema } from './openStatus.ts';
import { specialHoursListSchema, specialHoursSchema } from './specialHours.ts';
import { storeActionSchema } from './storeAccess.ts';
import { halalStatusSchema, storeAttributeSchema } from './storeFacts.ts';

export const MAX_STORE_PHOTO_COUNT = 10;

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
    'community',
    'other',
  ])
  .meta({ id: 'Category' });

const storeSourceSchema = z.enum(['owner', 'operator', 'member', 'openstreetmap']).meta({ id: 'StoreSource' });

const profileInputSchema = createTextSchema({ maxLength: 500 }).nullish().meta({ description: 'A URL or a handle.' });

/** Each field except `photos` is written to the column of the same name. */
export const storeInputSchema = z.object({
  name: createTextSchema({ minLength: 2, maxLength: 80 }),
  category: categorySchema.nullish(),
  specialty: createTextSchema({ maxLength: 40 }).optional(),
  description: createTextSchema({ maxLength: 2000, isMultiline: true }).optional(),
  photos: createPhotoUrlsSchema(MAX_STORE_PHOTO_COUNT).optional(),
  address: createTextSchema({ maxLength: 200 }).optional(),
  lat: latitudeSchema.nullish(),
  lng: longitudeSchema.nullish(),
  phone: createTextSchema({ maxLength: 40 })
    .nullish()
    .meta({ description: 'International, or local to the country of `lat` and `lng`. Stored as E.164.' }),
  whatsapp: createTextSchema({ maxLength: 500 })
    .nullish()
    .meta({ description: 'A number, read as `phone` is, or a wa.me link.' }),
  website: createTextSchema({ maxLength: 500 })
    .nullish()
    .meta({ description: 'An http or https URL. Without a scheme it is https.' }),
  instagram: profileInputSchema,
  facebook: profileInputSchema,
  halal: halalStatusSchema.nullish(),
  attributes: z
    .array(storeAttributeSchema)
    .overwrite(attributes => storeAttributeSchema.options.filter(attribute => attributes.includes(attribute)))
    .optional(),
  serviceRadiusKm: z
    .int()
    .min(1)
    .max(50)
    .nullish()
    .meta({ description: 'While it is set, `address` is erased and `lat` and `lng` are rounded to about 1 km.' }),
  hours: openingHoursSchema.optional(),
  specialHours: specialHoursListSchema.optional(),
});

export const storeChangesSchema = storeInputSchema.partial();

/** The fields of a response that are columns of `stores`. Queries select them by these names. */
export const storeColumnsSchema = z.object({
  id: z.uuid(),
  ownerId: z.uuid().nullable().meta({ description: 'Null for an unclaimed store.' }),
  source: storeSourceSchema.meta({ description: 'Who first listed the store.' }),
  name: z.string(),
  category: categorySchema.nullable(),
  specialty: z.string(),
  description: z.string(),
  address: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  geohash: z.string().nullable(),
  timeZone: z.string().meta({ example: 'Europe/Berlin' }),
  countryCode: z.string().nullable().meta({ example: 'DE' }),
  phone: z.string().nullable().meta({ example: '+493012345678' }),
  whatsapp: z.string().nullable().meta({ example: '+491713920012' }),
  website: z.string().nullable(),
  instagram: z.string().nullable(),
  facebook: z.string().nullable(),
  halal: halalStatusSchema.nullable().meta({ description: 'Null for unknown.' }),
  halalSource: storeSourceSchema.nullable().meta({ description: 'Who stated `halal`.' }),
  attributes: z.array(storeAttributeSchema),
  attributesSource: storeSourceSchema.nullable().meta({ description: 'Who last stated `attributes`.' }),
  serviceRadiusKm: z
    .int()
    .nullable()
    .meta({ description: 'Set for a store that shows no address. Its position is approximate.' }),
  hours: openingHoursSchema,
  specialHours: z.array(specialHoursSchema),
  ratingAvg: z.number(),
  ratingCount: z.int(),
  status: z.enum(['draft', 'published', 'hidden']).meta({ id: 'StoreStatus' }),
  hiddenReason: z.string().nullable(),
  promotedUntil: timestampSchema.nullable(),
  createdAt: timestampSchema,
});

export const storeSchema = storeColumnsSchema
  .extend({
    ...photoUrlsShape,
    formattedPhone: z.string().nullable().meta({ example: '+49 30 12345678' }),
    openStatus: openStatusSchema.nullable(),
    upcomingSpecialHours: z
      .array(specialHoursSchema)
      .meta({ description: 'The `specialHours` that apply today or start within two weeks, in date order.' }),
    missingFields: z
      .array(z.enum(['category', 'lat', 'lng', 'photos']))
      .meta({ description: 'The unset fields that publishing requires.' }),
    isPromoted: z.boolean(),
    wasUnclaimed: z.boolean().meta({ description: 'If its owner deletes the store, its unclaimed listing returns.' }),
    shareUrl: z.string(),
    allowedActions: z
      .array(storeActionSchema)
      .meta({ description: 'What the caller may do. A visitor must sign in to rate or claim.' }),
  })
  .meta({ id: 'Store' });

export const storeDetailSchema = storeSchema.extend({ isFavorite: isFavoriteSchema }).meta({ id: 'StoreDetail' });

export type Category = z.infer<typeof categorySchema>;
export type StoreInput = z.infer<typeof storeInputSchema>;
export type StoreChanges = z.infer<typeof storeChangesSchema>;
export type Store = z.infer<typeof storeSchema>;
export type StoreDetail = z.infer<typeof storeDetailSchema>;
