import { z } from 'zod';

import type { Streamed } from '../../../http/jsonStream.ts';
import { timestampSchema } from '../../../input/timestamps.ts';
import { notificationSettingsSchema } from '../../content/notifications/schemas.ts';
import { userSchema } from '../../platform/users/schemas.ts';

const recordsSchema = z.array(z.record(z.string(), z.unknown()));

export const accountExportSchema = z
  .object({
    exportedAt: timestampSchema,
    profile: userSchema,
    notificationSettings: notificationSettingsSchema,
    records: z.record(z.string(), recordsSchema).meta({ description: 'A list for each kind, such as `stores`.' }),
  })
  .meta({ id: 'AccountExport' });

export const accountCountsSchema = z
  .object({
    storeCount: z.int(),
    onceUnclaimedStoreCount: z.int().meta({ description: 'The stores whose unclaimed listing outlives the account.' }),
    openClaimCount: z.int().meta({ description: "The caller's active claims." }),
    customerClaimCount: z.int().meta({ description: "Customers' active claims at the caller's stores." }),
    favoriteCount: z.int().meta({ description: 'Favourite stores that are published.' }),
  })
  .meta({ id: 'AccountCounts' });

export type AccountCounts = z.infer<typeof accountCountsSchema>;
export type AccountExport = z.infer<typeof accountExportSchema>;
export type ExportedRecord = Record<string, unknown>;
/** A list whose length has no small bound is streamed. */
export type ExportedRecords = Streamed<AccountExport['records']>;
