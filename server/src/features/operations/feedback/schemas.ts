import { z } from 'zod';

import { emailSchema } from '../../../input/emails.ts';
import { createTextSchema } from '../../../input/text.ts';

export const feedbackTopicSchema = z.enum(['suggestion', 'problem', 'other']);

export const feedbackInputSchema = z.object({
  topic: feedbackTopicSchema.optional(),
  message: createTextSchema({ minLength: 1, maxLength: 2000, isMultiline: true }),
  contactEmail: emailSchema.optional().meta({ description: "A visitor's address for a reply." }),
});

export type FeedbackInput = z.infer<typeof feedbackInputSchema>;
