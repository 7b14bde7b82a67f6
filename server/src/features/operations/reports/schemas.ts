import { z } from 'zod';

import { emailSchema } from '../../../input/emails.ts';
import { createTextSchema } from '../../../input/text.ts';

export const reportInputSchema = z.object({
  targetType: z.enum(['store', 'item', 'rating', 'banner', 'offer', 'reply', 'member']),
  targetId: z.uuid().meta({ description: "For a reply, its rating's id. For a member, the `userId` of a rating." }),
  reason: z
    .enum(['spam', 'offensive', 'fraud', 'incorrect', 'closed', 'other', 'illegal'])
    .meta({ description: '`illegal` requires `note`, `notifierName`, `notifierEmail` and a true `isInGoodFaith`.' }),
  note: createTextSchema({ maxLength: 500, isMultiline: true }).optional(),
  notifierName: createTextSchema({ maxLength: 100 }).optional(),
  notifierEmail: emailSchema.optional(),
  isInGoodFaith: z.boolean().optional(),
});

export type ReportInput = z.infer<typeof reportInputSchema>;
