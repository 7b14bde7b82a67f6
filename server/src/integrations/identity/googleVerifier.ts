import { createIdTokenVerifier, hasVerifiedEmail, type Identity } from './idTokens.ts';

export interface GoogleVerifier {
  verifyCredential: (credential: { idToken: string }) => Promise<Identity>;
}

const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

export function createGoogleVerifier(options: { keySetUrl: string; clientIds: string[] }): GoogleVerifier {
  const verifyIdToken = createIdTokenVerifier({ ...options, issuers: GOOGLE_ISSUERS });

  return {
    async verifyCredential({ idToken }) {
      const claims = await verifyIdToken(idToken);
      const email = claims.email?.toLowerCase();
      // Google checks any other address only once, and it may have had a new owner since.
      const isHostedByGoogle = Boolean(email?.endsWith('@gmail.com') || claims.hd);

      return {
        provider: 'google',
        subject: claims.sub,
        email,
        isEmailVerified: hasVerifiedEmail(claims) && isHostedByGoogle,
        displayName: claims.name,
      };
    },
  };
}
