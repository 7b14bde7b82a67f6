import { createPrivateKey } from 'node:crypto';

import { z } from 'zod';

import { parseEnvironment } from '../../environment.ts';
import { type AppleVerifier, createAppleVerifier } from './appleVerifier.ts';
import { createGoogleVerifier, type GoogleVerifier } from './googleVerifier.ts';

/** A provider that is not configured has no verifier. */
export interface IdentityVerifiers {
  google?: GoogleVerifier;
  apple?: AppleVerifier;
}

const googleConfigSchema = z.object({ GOOGLE_WEB_CLIENT_ID: z.string(), GOOGLE_IOS_CLIENT_ID: z.string().optional() });

const appleConfigSchema = z.object({
  APPLE_SIGN_IN_KEY_ID: z.string(),
  APPLE_SIGN_IN_PRIVATE_KEY: z.string().startsWith('-----BEGIN PRIVATE KEY-----\n', 'Expected the lines of a .p8 file'),
  APPLE_TEAM_ID: z.string(),
  APPLE_BUNDLE_ID: z.string(),
  APPLE_SERVICES_ID: z.string().optional(),
  APPLE_REDIRECT_URI: z.url().optional(),
});

const identityConfigSchema = googleConfigSchema.extend(appleConfigSchema.shape).partial();

type IdentityConfig = z.infer<typeof identityConfigSchema>;

export const identityConfigShape = identityConfigSchema.shape;

function configureGoogleVerifier(config: IdentityConfig): GoogleVerifier {
  const settings = parseEnvironment(googleConfigSchema, config);

  return createGoogleVerifier({
    keySetUrl: 'https://www.googleapis.com/oauth2/v3/certs',
    clientIds: [settings.GOOGLE_WEB_CLIENT_ID, settings.GOOGLE_IOS_CLIENT_ID].filter(id => id !== undefined),
  });
}

function configureAppleVerifier(config: IdentityConfig): AppleVerifier {
  const settings = parseEnvironment(appleConfigSchema, config);

  return createAppleVerifier({
    apiUrl: 'https://appleid.apple.com',
    bundleId: settings.APPLE_BUNDLE_ID,
    servicesId: settings.APPLE_SERVICES_ID,
    redirectUri: settings.APPLE_REDIRECT_URI,
    teamId: settings.APPLE_TEAM_ID,
    keyId: settings.APPLE_SIGN_IN_KEY_ID,
    privateKey: createPrivateKey(settings.APPLE_SIGN_IN_PRIVATE_KEY),
  });
}

/** Throws a ConfigurationError that names the missing settings of a partly configured provider. */
export function createIdentityVerifiers(config: IdentityConfig): IdentityVerifiers {
  return {
    google: config.GOOGLE_WEB_CLIENT_ID || config.GOOGLE_IOS_CLIENT_ID ? configureGoogleVerifier(config) : undefined,
    apple: config.APPLE_SIGN_IN_KEY_ID || config.APPLE_SIGN_IN_PRIVATE_KEY ? configureAppleVerifier(config) : undefined,
  };
}
