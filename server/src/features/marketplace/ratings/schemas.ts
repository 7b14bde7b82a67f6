import { z } from 'zod';

import { newestFirstQuerySchema } from '../../../http/pagination.ts';
import { createTextSchema } from '../../../input/text.ts';
import { timestampSchema } from '../../../input/timestamps.ts';

const MAX_TEXT_LENGTH = 500;

export const MAX_STARS = 5;

const starsSchema = z.int().min(1).max(MAX_STARS);

export const ratingTargetSchema = z.object({
  targetType: z.enum(['store', 'item']),
  targetId: z.uuid(),
});

export const ratingListQuerySchema = ratingTargetSchema.extend(newestFirstQuerySchema.shape);

export const ratingInputSchema = ratingTargetSchema.extend({
  stars: starsSchema,
  text: createTextSchema({ maxLength: MAX_TEXT_LENGTH, isMultiline: true }).optional(),
});

export const replyInputSchema = z.object({
  text: createTextSchema({ minLength: 1, maxLength: MAX_TEXT_LENGTH, isMultiline: true }),
});

export const replyStatusSchema = z.enum(['visible', 'pending', 'hidden']);

export const ratingSchema = z
  .object({
    id: z.uuid(),
    ...ratingTargetSchema.shape,
    userId: z.uuid(),
    authorName: z.string(),
    stars: starsSchema,
    text: z.string(),
    status: z.enum(['visible', 'pending', 'hidden']).meta({ id: 'RatingStatus' }),
    hasRedeemedClaim: z.boolean().meta({ description: 'The author has redeemed a claim at the store.' }),
    hiddenReason: z.string().nullable(),
    reply: z
      .object({
        text: z.string(),
        repliedAt: timestampSchema,
        status: replyStatusSchema,
        hiddenReason: z.string().nullable(),
      })
      .nullable()
      .meta({ description: "Only the store's owner and managers get a reply that is not visible." }),
    editedAt: timestampSchema.nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Rating' });

export const ratingSummarySchema = z
  .object({
    ratingAvg: z.number(),
    ratingCount: z.int(),
    histogram: z.array(z.object({ stars: starsSchema, count: z.int() })).meta({ description: 'From 5 stars to 1.' }),
    ownRating: ratingSchema.nullable().meta({ description: "The caller's rating, also when it is pending or hidden." }),
  })
  .meta({ id: 'RatingSummary' });

export type RatingTarget = z.infer<typeof ratingTargetSchema>;
export type RatingListQuery = z.infer<typeof ratingListQuerySchema>;
export type RatingInput = z.infer<typeof ratingInputSchema>;
export type Rating = z.infer<typeof ratingSchema>;
export type RatingSummary = z.infer<typeof ratingSummarySchema>;
