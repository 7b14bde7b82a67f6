import type { IdentityProviders } from '../../../app/services/device/identity/identity';
import { showSystemDialog } from '../systemDialog';

/** Resolves to a token that the development server's fake verifiers accept for the address that the user types. */
async function requestFakeToken(providerName: string, defaultEmail: string): Promise<{ idToken: string } | null> {
  const input = Object.assign(document.createElement('input'), {
    ariaLabel: `${providerName} account`,
    value: defaultEmail,
  });
  const answer = await showSystemDialog(`Sign in to Qareeb with ${providerName}`, ['Continue', 'Cancel'], input);
  return answer === 'Continue' ? { idToken: `dev:${input.value.trim()}` } : null;
}

export const previewIdentityProviders: IdentityProviders = {
  apple: {
    async requestCredential() {
      const token = await requestFakeToken('Apple', 'omar@example.com');
      return token && { ...token, nonce: 'dev', authorizationCode: 'dev', displayName: '' };
    },
  },
  google: { requestCredential: () => requestFakeToken('Google', 'layla@example.com') },
};
