import { generateKeyPairSync } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createIdentityVerifiers } from './identityVerifiers.ts';

describe('createIdentityVerifiers', () => {
  it('creates a verifier for Google alone from its client id', () => {
    const verifiers = createIdentityVerifiers({ GOOGLE_WEB_CLIENT_ID: 'web-client' });

    expect(verifiers).toEqual({ google: expect.any(Object) });
  });

  it('creates a verifier for Apple alone from its key and ids', () => {
    const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

    const verifiers = createIdentityVerifiers({
      APPLE_SIGN_IN_KEY_ID: 'key-1',
      APPLE_SIGN_IN_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }),
      APPLE_TEAM_ID: 'team-1',
      APPLE_BUNDLE_ID: 'com.qareeb.app',
    });

    expect(verifiers).toEqual({ apple: expect.any(Object) });
  });

  it('names a missing setting of a partly configured provider', () => {
    expect(() => createIdentityVerifiers({ APPLE_SIGN_IN_KEY_ID: 'key-1' })).toThrow('APPLE_TEAM_ID: Not set');
  });
});
