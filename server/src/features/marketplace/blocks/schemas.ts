import { z } from 'zod';

import { timestampSchema } from '../../../input/timestamps.ts';

/** A rating identifies the user, so that the list of blocks reveals no name that was not public. */
export const blockInputSchema = z.object({ ratingId: z.uuid() });

export const blockSchema = z
  .object({
    id: z.uuid(),
    displayName: z.string().meta({ description: 'The name of the blocked user or store.' }),
    storeId: z.uuid().nullable().meta({ description: 'Null for a user.' }),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Block' });

export type Block = z.infer<typeof blockSchema>;

export interface BlockedStoreFilter {
  /** Absent when the caller has blocked no store. */
  blockedStoreIds?: string[];
}
