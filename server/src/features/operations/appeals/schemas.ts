import { z } from 'zod';

import { createTextSchema } from '../../../input/text.ts';
import { timestampSchema } from '../../../input/timestamps.ts';

export const appealInputSchema = z.object({
  subjectType: z.enum(['store', 'item', 'offer', 'rating', 'reply', 'account']),
  subjectId: z.uuid().meta({ description: "For a reply, its rating's id. For the account, the caller's id." }),
  message: createTextSchema({ minLength: 1, maxLength: 1000, isMultiline: true }),
});

export const appealSchema = appealInputSchema
  .pick({ subjectType: true, subjectId: true })
  .extend({
    id: z.uuid(),
    subjectTitle: z.string(),
    subjectText: z.string().nullable(),
    decisionReason: z.string().nullable().meta({ description: 'The reason of the decision that is contested.' }),
    message: z.string(),
    status: z.enum(['open', 'approved', 'rejected']),
    answer: z.string().nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Appeal' });

export type AppealInput = z.infer<typeof appealInputSchema>;
export type Appeal = z.infer<typeof appealSchema>;
