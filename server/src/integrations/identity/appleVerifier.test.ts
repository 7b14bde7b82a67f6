import { describe, expect, it } from 'vitest';

import { appleRequests, postAppleSignIn, unavailablePaths } from '../../../test/identityServer.ts';

describe('an Apple credential', () => {
  it.each([
    ['another nonce', { body: { nonce: 'other-nonce' } }],
    ['an authorization code that Apple refuses', { body: { authorizationCode: 'used-code' } }],
    ["another person's authorization code", { claims: { sub: 'other-subject' } }],
  ])('is refused with %s', async (_defect, options) => {
    const response = await postAppleSignIn(options);

    expect(response.body).toMatchObject({ status: 422, code: 'identity_token_invalid' });
  });

  it('gets 503 during an outage of the token endpoint', async () => {
    unavailablePaths.add('/auth/token');

    const response = await postAppleSignIn();

    expect(response.status).toBe(503);
  });

  it('from Android is exchanged with the Services ID and its return URL', async () => {
    await postAppleSignIn({ claims: { aud: 'com.qareeb.web' } });

    expect(appleRequests).toMatchObject([{ client_id: 'com.qareeb.web', redirect_uri: 'https://example.com/apple' }]);
  });
});
