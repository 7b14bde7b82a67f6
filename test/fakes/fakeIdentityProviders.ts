export const APPLE_CREDENTIAL = {
  idToken: 'apple-token',
  nonce: 'nonce',
  authorizationCode: 'code',
  displayName: 'Reem',
};
export const GOOGLE_CREDENTIAL = { idToken: 'google-token' };

export function createFakeIdentityProviders() {
  return {
    apple: { requestCredential: jest.fn(async () => APPLE_CREDENTIAL) },
    google: { requestCredential: jest.fn(async () => GOOGLE_CREDENTIAL) },
  };
}
