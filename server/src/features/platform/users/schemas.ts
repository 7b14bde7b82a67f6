import { z } from 'zod';

import { latitudeSchema, longitudeSchema } from '../../../input/coordinates.ts';
import { formatEmail } from '../../../input/emails.ts';
import { createTextSchema } from '../../../input/text.ts';
import { timestampSchema } from '../../../input/timestamps.ts';

export const languageSchema = z.enum(['ar', 'en']).meta({ id: 'Language' });
export const MAX_DISPLAY_NAME_LENGTH = 60;
export const displayNameSchema = createTextSchema({ minLength: 1, maxLength: MAX_DISPLAY_NAME_LENGTH });

export const userSchema = z
  .object({
    id: z.uuid(),
    email: z.string().overwrite(formatEmail),
    displayName: z.string(),
    authProvider: z.enum(['email', 'google', 'apple']).meta({ id: 'AuthProvider' }),
    role: z.enum(['member', 'admin']).meta({ id: 'UserRole' }),
    emailVerified: z.boolean(),
    hasPassword: z.boolean(),
    city: z.string().meta({ description: 'The English name of the profile city, or an empty string.' }),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    language: languageSchema,
    tutorialSeen: z.boolean(),
    locationAsked: z.boolean(),
    coinBalance: z.int(),
    suspensionReason: z.string().nullable().meta({ description: 'Null unless the account is suspended.' }),
    createdAt: timestampSchema,
  })
  .meta({ id: 'User' });

export const profileChangesSchema = z
  .object({
    displayName: displayNameSchema,
    city: createTextSchema({ maxLength: 120 }),
    lat: latitudeSchema.nullable(),
    lng: longitudeSchema.nullable(),
    language: languageSchema,
    tutorialSeen: z.boolean(),
    locationAsked: z.boolean(),
  })
  .partial();

export const profileCitySchema = profileChangesSchema.pick({ city: true, lat: true, lng: true }).required();

export type Language = z.infer<typeof languageSchema>;
export type User = z.infer<typeof userSchema>;
export type ProfileChanges = z.infer<typeof profileChangesSchema>;
