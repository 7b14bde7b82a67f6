import { z } from 'zod';

import { newestFirstQuerySchema } from '../../../../http/pagination.ts';
import { suggestionSchema } from '../../../owner/suggestions/schemas.ts';

export const adminSuggestionQuerySchema = newestFirstQuerySchema.extend({
  queue: z.enum(['administrator', 'owner', 'decided']).default('administrator'),
});

export const adminSuggestionSchema = suggestionSchema
  .extend({
    isAwaitingOwner: z.boolean(),
    listedStoreName: z
      .string()
      .nullable()
      .meta({ description: 'The published store that a new store duplicates. Accepting then adds no second one.' }),
    authorName: z.string(),
    authorEmail: z.string(),
    authorAcceptedCount: z.int(),
    authorRejectedCount: z.int(),
  })
  .meta({ id: 'AdminSuggestion' });

export type AdminSuggestionQuery = z.infer<typeof adminSuggestionQuerySchema>;
export type AdminSuggestion = z.infer<typeof adminSuggestionSchema>;
