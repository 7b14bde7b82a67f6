// Both stores' libraries are large, so each is imported only if its platform is configured.
import { z } from 'zod';

import { parseEnvironment } from '../../environment.ts';
import { APPLE_ROOT_CERTIFICATE } from './appleRootCertificate.ts';
import type { AppStoreVerifier, GooglePlayVerifier, ReceiptVerifiers } from './receiptVerifiers.ts';

const appStoreConfigSchema = z.object({
  APP_STORE_APP_ID: z.string().regex(/^\d+$/, "Expected the app's numeric Apple ID"),
  APPLE_BUNDLE_ID: z.string(),
});

const googlePlayConfigSchema = z.object({
  GOOGLE_PLAY_PACKAGE_NAME: z.string(),
  GOOGLE_PLAY_CLIENT_EMAIL: z.email(),
  GOOGLE_PLAY_PRIVATE_KEY: z.string().startsWith('-----BEGIN PRIVATE KEY-----\n', 'Expected the lines of a PEM key'),
});

const receiptConfigSchema = appStoreConfigSchema.extend(googlePlayConfigSchema.shape).partial();

type ReceiptConfig = z.infer<typeof receiptConfigSchema>;

export const receiptConfigShape = receiptConfigSchema.shape;

async function configureAppStoreVerifier(config: ReceiptConfig): Promise<AppStoreVerifier> {
  const settings = parseEnvironment(appStoreConfigSchema, config);
  const { createAppStoreVerifier } = await import('./appStoreVerifier.ts');

  return createAppStoreVerifier({
    rootCertificate: APPLE_ROOT_CERTIFICATE,
    enablesOcsp: true,
    bundleId: settings.APPLE_BUNDLE_ID,
    appAppleId: Number(settings.APP_STORE_APP_ID),
  });
}

async function configureGooglePlayVerifier(config: ReceiptConfig): Promise<GooglePlayVerifier> {
  const settings = parseEnvironment(googlePlayConfigSchema, config);
  const { auth } = await import('@googleapis/androidpublisher');
  const { createGooglePlayVerifier } = await import('./googlePlayVerifier.ts');

  return createGooglePlayVerifier({
    rootUrl: 'https://androidpublisher.googleapis.com/',
    packageName: settings.GOOGLE_PLAY_PACKAGE_NAME,
    authClient: new auth.JWT({
      email: settings.GOOGLE_PLAY_CLIENT_EMAIL,
      key: settings.GOOGLE_PLAY_PRIVATE_KEY,
      scopes: 'https://www.googleapis.com/auth/androidpublisher',
    }),
  });
}

/** Rejects with a ConfigurationError that names the missing settings of a partly configured platform. */
export async function createReceiptVerifiers(config: ReceiptConfig): Promise<ReceiptVerifiers> {
  const hasGooglePlaySetting = googlePlayConfigSchema.keyof().options.some(settingName => config[settingName]);

  return {
    ios: config.APP_STORE_APP_ID ? await configureAppStoreVerifier(config) : undefined,
    android: hasGooglePlaySetting ? await configureGooglePlayVerifier(config) : undefined,
  };
}
