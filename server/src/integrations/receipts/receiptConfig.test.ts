import { describe, expect, it } from 'vitest';

import { createReceiptVerifiers } from './receiptConfig.ts';

const completeConfig = {
  APP_STORE_APP_ID: '1234',
  APPLE_BUNDLE_ID: 'com.qareeb.app',
  GOOGLE_PLAY_PACKAGE_NAME: 'com.qareeb.app',
  GOOGLE_PLAY_CLIENT_EMAIL: 'dummy@example.com',
  // It cannot sign a token request, so no request can leave the process.
  GOOGLE_PLAY_PRIVATE_KEY: '-----BEGIN PRIVATE KEY-----\ndummy',
};

describe("the production entry's verifiers", () => {
  it.each(['ios', 'android'])('refuse a development receipt for %s', async platform => {
    const verifiers = await createReceiptVerifiers(completeConfig);

    const verification = verifiers[platform].verifyReceipt('dev:coins_100:user-1:transaction-1');

    await expect(verification).rejects.toMatchObject({ code: 'receipt_invalid' });
  });

  it('are absent when only the bundle id of Sign in with Apple is set', async () => {
    expect(await createReceiptVerifiers({ APPLE_BUNDLE_ID: 'com.qareeb.app' })).toEqual({});
  });

  it.each(['APPLE_BUNDLE_ID', 'GOOGLE_PLAY_PRIVATE_KEY'])('name the missing setting %s', async settingName => {
    const creation = createReceiptVerifiers({ ...completeConfig, [settingName]: undefined });

    await expect(creation).rejects.toThrow(`${settingName}: Not set`);
  });
});
