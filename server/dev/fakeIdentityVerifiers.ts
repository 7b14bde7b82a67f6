import { ApiError } from '../src/http/apiError.ts';
import type { IdentityVerifiers } from '../src/integrations/identity/identityVerifiers.ts';
import type { Identity } from '../src/integrations/identity/idTokens.ts';

async function verifyFakeToken(provider: Identity['provider'], idToken: string): Promise<Identity> {
  const [, email, displayName] = /^dev:(([\w.+-]+)@[\w.-]+)$/.exec(idToken.toLowerCase()) ?? [];
  if (!email) {
    throw new ApiError(
      'identity_token_invalid',
      'The development server accepts only an idToken of dev:<e-mail address>',
    );
  }
  return { provider, subject: email, email, isEmailVerified: true, displayName };
}

/** They accept the tokens that the browser preview makes. */
export const fakeIdentityVerifiers: IdentityVerifiers = {
  google: { verifyCredential: ({ idToken }) => verifyFakeToken('google', idToken) },
  apple: {
    verifyCredential: ({ idToken }) => verifyFakeToken('apple', idToken),
    revokeRefreshToken: () => Promise.resolve(),
  },
};
