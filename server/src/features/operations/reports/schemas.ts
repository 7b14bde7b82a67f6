import { z } from 'zod';

import { createTextSchema } from '../../../input/text.ts';

export const reportInputSchema = z.object({
  targetType: z.enum(['store', 'item', 'rating', 'banner']),
  targetId: z.uuid(),
  reason: z.enum(['spam', 'offensive', 'fraud', 'incorrect', 'closed', 'other']),
  note: createTextSchema({ maxLength: 500, isMultiline: true }).optional(),
});

export type ReportInput = z.infer<typeof reportInputSchema>;
