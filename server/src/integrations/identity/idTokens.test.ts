import { generateKeyPair } from 'jose';
import { describe, expect, it } from 'vitest';

import { postAppleSignIn, postGoogleSignIn, unavailablePaths } from '../../../test/identityServer.ts';

const { privateKey: otherKey } = await generateKeyPair('RS256');

describe.each([
  ['Google', postGoogleSignIn],
  ['Apple', postAppleSignIn],
])('an ID token of %s', (_providerName, postSignIn) => {
  it('is accepted when it is valid', async () => {
    const response = await postSignIn();

    expect(response.body.user).toMatchObject({ email: 'reem@example.com', emailVerified: true });
  });

  it.each([
    ['another audience', { claims: { aud: 'other-app' } }],
    ['another issuer', { claims: { iss: 'https://example.com' } }],
    ['the signature of another key', { privateKey: otherKey }],
    ['an expiry in the past', { claims: { exp: 1_700_000_000 } }],
    ['no expiry', { claims: { exp: undefined } }],
    ['no subject', { claims: { sub: undefined } }],
    ['no address at the first sign-in', { claims: { email: undefined } }],
    ['text that is not a JWT', { body: { idToken: 'dev:reem@example.com' } }],
  ])('is refused with %s', async (_defect, options) => {
    const response = await postSignIn(options);

    expect(response.body).toMatchObject({ status: 422, code: 'identity_token_invalid' });
  });

  it('gets 503 during an outage of the key server', async () => {
    unavailablePaths.add('/auth/keys');

    const response = await postSignIn();

    expect(response.status).toBe(503);
  });
});
