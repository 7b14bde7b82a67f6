import { z } from 'zod';

import { newestFirstQuerySchema } from '../../../http/pagination.ts';
import { timestampSchema } from '../../../input/timestamps.ts';

/** Leaves room for a signed App Store transaction, which carries three certificates. */
const MAX_RECEIPT_LENGTH = 20_000;
const MAX_PRICE_AMOUNT = 1e11;

export const billingPlatformSchema = z.enum(['ios', 'android']).meta({ id: 'BillingPlatform' });

const packIdSchema = z.enum(['coins_100', 'coins_500', 'coins_1200']).meta({ id: 'CoinPackId' });

const coinPackSchema = z
  .object({
    id: packIdSchema,
    coins: z.int(),
    priceAmount: z.number().meta({ description: "The list price. The buyer pays the store's local price." }),
    currency: z.string(),
  })
  .meta({ id: 'CoinPack' });

export const coinPackListSchema = z.object({
  data: z.array(coinPackSchema),
  nextCursor: z.null(),
  platforms: z.array(billingPlatformSchema).meta({ description: 'The platforms whose receipts the server verifies.' }),
});

export const planSchema = z.enum(['day1', 'day7', 'day30']).meta({ id: 'PromotionPlan' });

export const coinTransactionSchema = z
  .object({
    id: z.uuid(),
    userId: z.uuid().nullable(),
    type: z.enum(['purchase', 'spend', 'refund', 'promotion_refund', 'adjustment']),
    status: z.enum(['pending', 'completed', 'failed']),
    coins: z.int().meta({ description: 'Negative for a spend or a refund; positive for the reversal of a refund.' }),
    packId: z.string().nullable(),
    paymentRef: z.string().nullable(),
    priceAmount: z.number().nullable(),
    currency: z.string().nullable(),
    failureReason: z.enum(['cancelled', 'declined', 'expired', 'rejected']).nullable(),
    reason: z.string().nullable().meta({ description: "The administrator's reason for an adjustment." }),
    promotionPlan: planSchema.nullable(),
    promotionTargetName: z.string().nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'CoinTransaction' });

const historyFilterSchema = z.enum(['all', 'purchases', 'promotions']).meta({ id: 'WalletHistoryFilter' });

export const historyQuerySchema = newestFirstQuerySchema.extend({ filter: historyFilterSchema.default('all') });

export const orderInputSchema = z.object({
  packId: packIdSchema,
  platform: billingPlatformSchema.optional(),
  price: z
    .object({ amount: z.number().min(0).max(MAX_PRICE_AMOUNT), currency: z.string().regex(/^[A-Z]{3}$/) })
    .optional()
    .meta({ description: "The store's local price, which the history shows." }),
});

export const cancellationInputSchema = z.object({ reason: z.enum(['cancelled', 'declined']).default('cancelled') });

export const purchaseInputSchema = z.object({
  platform: billingPlatformSchema,
  receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH),
  orderId: z.uuid().optional(),
});

export const appStoreNotificationSchema = z.object({ signedPayload: z.string().min(1) });

export type BillingPlatform = z.infer<typeof billingPlatformSchema>;
export type CoinPack = z.infer<typeof coinPackSchema>;
export type CoinTransaction = z.infer<typeof coinTransactionSchema>;
export type HistoryQuery = z.infer<typeof historyQuerySchema>;
export type OrderInput = z.infer<typeof orderInputSchema>;
export type PurchaseInput = z.infer<typeof purchaseInputSchema>;
