import { z } from 'zod';

import { newestFirstQuerySchema } from '../../../http/pagination.ts';
import { amountInputSchema } from '../../../input/amounts.ts';
import { currencySchema } from '../../../input/currencies.ts';
import { createTextSchema } from '../../../input/text.ts';
import { timestampSchema } from '../../../input/timestamps.ts';
import { coverUrlsShape } from '../../platform/media/schemas.ts';
import { ITEM_PRICE_MASK, itemSchema } from '../items/schemas.ts';
import { storeSchema } from '../stores/schemas.ts';
import { periodBoundSchema } from './storeLocalTime.ts';

export const discountTypeSchema = z.enum(['percent', 'fixed', 'free']).meta({ id: 'DiscountType' });

const offerStateSchema = z
  .enum(['scheduled', 'active', 'ended'])
  .meta({ id: 'OfferState', description: 'An offer has ended at `endsAt`, or once it has `maxClaims` claims.' });

export const offerInputSchema = z.object({
  title: createTextSchema({ minLength: 2, maxLength: 80 }),
  conditions: createTextSchema({ maxLength: 300, isMultiline: true }).optional(),
  photoUrl: z.string().nullish().meta({ description: 'A URL that `POST /media` returned. Null removes the photo.' }),
  discountType: discountTypeSchema,
  value: amountInputSchema.optional(),
  currency: currencySchema.nullish(),
  itemId: z.uuid().toLowerCase().nullish(),
  startsAt: periodBoundSchema.meta({ description: "A timestamp, or the first day in the store's time zone." }),
  endsAt: periodBoundSchema.meta({ description: "A timestamp, or the last included day in the store's time zone." }),
  maxClaims: amountInputSchema.nullish(),
});

export const offerChangesSchema = offerInputSchema.partial();

export const storeOffersQuerySchema = newestFirstQuerySchema.extend({ state: offerStateSchema.default('active') });

export const localDaySchema = z
  .object({ date: z.iso.date(), endsAt: timestampSchema })
  .meta({ id: 'LocalDay', description: "The current day in a store's time zone." });

export const offerSchema = z
  .object({
    id: z.uuid(),
    storeId: z.uuid(),
    store: storeSchema.pick({
      id: true,
      ownerId: true,
      source: true,
      name: true,
      status: true,
      address: true,
      lat: true,
      lng: true,
      serviceRadiusKm: true,
      timeZone: true,
      thumbnailUrl: true,
      allowedActions: true,
    }),
    itemId: z.uuid().nullable(),
    item: itemSchema
      .pick({ id: true, title: true, ...ITEM_PRICE_MASK, thumbnailUrl: true })
      .extend({
        discountedPrice: z.number().nullable().meta({
          description: 'Null for a price on request, and for a discount in another currency or above the price.',
        }),
      })
      .nullable(),
    title: z.string(),
    conditions: z.string().meta({ description: 'Empty if there are none.' }),
    discountType: discountTypeSchema,
    value: z.number(),
    currency: z.string().nullable(),
    photoUrl: z
      .string()
      .nullable()
      .meta({ description: "The offer's own photo. Without one, the cover is its item's or its store's." }),
    ...coverUrlsShape,
    state: offerStateSchema,
    isHidden: z.boolean().meta({ description: 'The offer or its item is hidden, so it requires viewUnpublished.' }),
    hiddenReason: z.string().nullable().meta({ description: 'Set when the offer itself is hidden.' }),
    startsAt: timestampSchema,
    endsAt: timestampSchema,
    startDate: z.iso.date().meta({ description: "The first day, in the store's time zone." }),
    endDate: z.iso.date().meta({ description: "The last day, in the store's time zone." }),
    endTime: z.string().nullable().meta({ description: 'HH:MM on `endDate`, or null for the end of that day.' }),
    localDay: localDaySchema,
    maxClaims: z.int().nullable(),
    claimCount: z.int(),
    claimId: z.uuid().nullable().meta({ description: "The caller's claim of this offer." }),
    isClaimRedeemed: z.boolean(),
    isClaimOpen: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Offer' });

export const offerPreviewSchema = offerSchema
  .pick({ id: true, title: true, discountType: true, value: true, currency: true, thumbnailUrl: true })
  .extend({ store: storeSchema.pick({ name: true, source: true, serviceRadiusKm: true }) });

export type OfferPreview = z.infer<typeof offerPreviewSchema>;
export type OfferInput = z.infer<typeof offerInputSchema>;
export type OfferChanges = z.infer<typeof offerChangesSchema>;
export type StoreOffersQuery = z.infer<typeof storeOffersQuerySchema>;
export type LocalDay = z.infer<typeof localDaySchema>;
export type Offer = z.infer<typeof offerSchema>;
