import { z } from 'zod';

import { idempotencyKeySchema } from '../../../http/idempotency.ts';
import { newestFirstQuerySchema } from '../../../http/pagination.ts';
import { createDigitCodeSchema } from '../../../input/digitCodes.ts';
import { timestampSchema } from '../../../input/timestamps.ts';
import { CLAIM_STATUSES } from '../offers/claimStatus.ts';
import { offerSchema } from '../offers/schemas.ts';

export const CLAIM_CODE_DIGIT_COUNT = 6;

const claimStatusSchema = z.enum(CLAIM_STATUSES).meta({ id: 'ClaimStatus' });

export const claimCodeInputSchema = z.object({ code: createDigitCodeSchema(CLAIM_CODE_DIGIT_COUNT) });

export const redemptionHeadersSchema = z.object({
  'idempotency-key': idempotencyKeySchema.meta({
    description: 'A retry with the key that redeemed the code succeeds again.',
  }),
});

export const ownClaimsQuerySchema = newestFirstQuerySchema.extend({ status: claimStatusSchema.optional() });

export const openClaimFiltersSchema = z.object({ itemId: z.uuid().optional(), offerId: z.uuid().optional() });

export const openClaimCountSchema = z.object({ openClaimCount: z.int() });

export const claimSchema = z
  .object({
    id: z.uuid(),
    offerId: z.uuid(),
    offer: offerSchema,
    isStoreAvailable: z.boolean().meta({ description: 'False for an unpublished, hidden or deleted store.' }),
    userId: z.uuid().nullable().meta({ description: 'Null once the account is deleted.' }),
    holderName: z.string().nullable(),
    code: z.string(),
    status: claimStatusSchema,
    redeemedAt: timestampSchema.nullable(),
    localRedeemedAt: z
      .string()
      .nullable()
      .meta({ description: "`redeemedAt` in the store's time zone.", example: '2027-03-08T18:30' }),
    cancelledAt: timestampSchema.nullable(),
    createdAt: timestampSchema,
  })
  .meta({
    id: 'Claim',
    description:
      "`offer` has the claim's own title, conditions, discount, period and store name, also after the offer or the store is deleted. The store name is empty once its owner's account is deleted.",
  });

export type OwnClaimsQuery = z.infer<typeof ownClaimsQuerySchema>;
export type OpenClaimFilters = z.infer<typeof openClaimFiltersSchema>;
export type Claim = z.infer<typeof claimSchema>;
