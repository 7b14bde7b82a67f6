import { z } from 'zod';

import { timestampSchema } from '../../input/timestamps.ts';
import { notificationSettingsSchema } from '../notifications/schemas.ts';
import { userSchema } from '../users/schemas.ts';

const recordsSchema = z.array(z.record(z.string(), z.unknown()));

export const accountExportSchema = z
  .object({
    exportedAt: timestampSchema,
    profile: userSchema,
    notificationSettings: notificationSettingsSchema,
    records: z.record(z.string(), recordsSchema).meta({ description: 'A list for each kind, such as `stores`.' }),
  })
  .meta({ id: 'AccountExport' });

export type AccountExport = z.infer<typeof accountExportSchema>;
