import { z } from 'zod';

import { idempotencyKeySchema } from '../../../../http/idempotency.ts';
import { timestampSchema } from '../../../../input/timestamps.ts';
import { coinTransactionSchema, planSchema } from '../../../owner/wallet/schemas.ts';
import { userSchema } from '../../../platform/users/schemas.ts';
import { searchQuerySchema } from '../listSearch.ts';
import { hidingInputSchema } from '../moderation/schemas.ts';

const MAX_ADJUSTED_COINS = 100_000;

export const adminMemberQuerySchema = searchQuerySchema.extend({ status: z.enum(['suspended']).optional() });

export const adminMemberSchema = userSchema
  .pick({
    id: true,
    email: true,
    displayName: true,
    authProvider: true,
    role: true,
    emailVerified: true,
    language: true,
    coinBalance: true,
    suspensionReason: true,
    createdAt: true,
  })
  .extend({
    suspendedAt: timestampSchema.nullable(),
    staffCount: z.int().meta({ description: 'The managers and cashiers of the stores that the member owns.' }),
  })
  .meta({ id: 'AdminMember' });

export const adminTransactionSchema = coinTransactionSchema
  .extend({ isUnpaid: z.boolean().meta({ description: 'A sandbox, test or promotional purchase.' }) })
  .meta({ id: 'AdminCoinTransaction' });

export const adminPromotionSchema = z
  .object({
    id: z.uuid(),
    targetName: z.string(),
    plan: planSchema,
    coinsSpent: z.int(),
    startsAt: timestampSchema,
    endsAt: timestampSchema,
    createdAt: timestampSchema,
  })
  .meta({ id: 'AdminPromotion' });

export const adjustmentHeadersSchema = z.object({
  'idempotency-key': idempotencyKeySchema.meta({
    description: 'A random value. A request that repeats it returns the transaction of the first one.',
  }),
});

export const adjustmentInputSchema = z.object({
  coins: z
    .int()
    .min(-MAX_ADJUSTED_COINS)
    .max(MAX_ADJUSTED_COINS)
    .refine(coins => coins !== 0, 'invalid')
    .meta({ description: 'Negative to deduct coins. It cannot be 0.' }),
  reason: hidingInputSchema.shape.reason,
});

export type AdminMemberQuery = z.infer<typeof adminMemberQuerySchema>;
export type AdminMember = z.infer<typeof adminMemberSchema>;
export type AdminPromotion = z.infer<typeof adminPromotionSchema>;
export type AdjustmentInput = z.infer<typeof adjustmentInputSchema>;
