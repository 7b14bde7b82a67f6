import { z } from 'zod';

import { createDigitCodeSchema } from '../../../input/digitCodes.ts';
import { emailSchema } from '../../../input/emails.ts';
import { limitCodePoints } from '../../../input/text.ts';
import { displayNameSchema, languageSchema, profileCitySchema, userSchema } from '../users/schemas.ts';
import { CODE_DIGIT_COUNTS } from './emailCodes.ts';

const MAX_PASSWORD_LENGTH = 128;

const newPasswordSchema = limitCodePoints(z.string(), 8, MAX_PASSWORD_LENGTH);
const currentPasswordSchema = limitCodePoints(z.string(), 1, MAX_PASSWORD_LENGTH);
const initialCitySchema = profileCitySchema.optional().meta({ description: 'Stored only if the account is new.' });

export const signUpSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  displayName: displayNameSchema,
  language: languageSchema.optional(),
  profileCity: initialCitySchema,
});

export const signInSchema = z.object({ email: emailSchema, password: currentPasswordSchema });

export const verifyEmailSchema = z.object({ code: createDigitCodeSchema(CODE_DIGIT_COUNTS.verify) });

export const resendCodeSchema = z.object({
  onlyIfExpired: z.boolean().default(false).meta({ description: 'Sends nothing while the last code is still valid.' }),
});

export const emailInputSchema = z.object({ email: emailSchema });

export const resetPasswordSchema = z.object({
  email: emailSchema,
  code: createDigitCodeSchema(CODE_DIGIT_COUNTS.reset),
  password: newPasswordSchema,
});

export const changePasswordSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

export const providerSignInSchema = z.object({
  idToken: z.string(),
  language: languageSchema.default('ar'),
  profileCity: initialCitySchema,
});

export const appleSignInSchema = providerSignInSchema.extend({
  nonce: z.string().meta({ description: 'The raw value whose SHA-256 is the nonce claim of idToken.' }),
  authorizationCode: z.string(),
  displayName: z.string().optional().meta({ description: 'Apple supplies the name at the first sign-in only.' }),
});

export const configuredProvidersSchema = z.object({ google: z.boolean(), apple: z.boolean() });

export const sessionSchema = z.object({ token: z.string(), user: userSchema }).meta({ id: 'Session' });

export type SignUpInput = z.infer<typeof signUpSchema>;
export type InitialProfile = Omit<z.infer<typeof providerSignInSchema>, 'idToken'>;
export type SignInInput = z.infer<typeof signInSchema>;
export type ResetPasswordInput = z.infer<typeof resetPasswordSchema>;
export type ChangePasswordInput = z.infer<typeof changePasswordSchema>;
export type Session = z.infer<typeof sessionSchema>;
