import { createRemoteJWKSet, errors as joseErrors, type JWTPayload, jwtVerify, type JWTVerifyGetKey } from 'jose';

import { ApiError } from '../../http/apiError.ts';

/** What a provider has confirmed about the person who signed in. */
export interface Identity {
  provider: 'google' | 'apple';
  subject: string;
  email?: string;
  /** True only if the provider guarantees that this person controls `email` today. */
  isEmailVerified: boolean;
  displayName?: string;
  appleRefreshToken?: string;
  appleClientId?: string;
}

export interface IdTokenClaims extends JWTPayload {
  sub: string;
  email?: string;
  email_verified?: boolean | string;
  name?: string;
}

interface IdTokenOptions {
  keySetUrl: string;
  issuers: string[];
  clientIds: string[];
}

export function createIdTokenVerifier({
  keySetUrl,
  issuers,
  clientIds,
}: IdTokenOptions): (idToken: string) => Promise<IdTokenClaims> {
  const findRemoteKey = createRemoteJWKSet(new URL(keySetUrl));

  const findKey: JWTVerifyGetKey = (header, token) =>
    findRemoteKey(header, token).catch((error: unknown) => {
      const isTokenError =
        error instanceof joseErrors.JWKSNoMatchingKey || error instanceof joseErrors.JWKSMultipleMatchingKeys;
      throw isTokenError
        ? error
        : new ApiError('service_unavailable', `The key set at ${keySetUrl} cannot be loaded`, { cause: error });
    });

  return async function verifyIdToken(idToken) {
    try {
      const { payload } = await jwtVerify<IdTokenClaims>(idToken, findKey, {
        algorithms: ['RS256'],
        issuer: issuers,
        audience: clientIds,
        requiredClaims: ['sub', 'exp'],
      });
      return payload;
    } catch (error) {
      throw error instanceof joseErrors.JOSEError
        ? new ApiError('identity_token_invalid', `idToken is invalid: ${error.message}`)
        : error;
    }
  };
}

export function hasVerifiedEmail(claims: IdTokenClaims): boolean {
  return claims.email_verified === true || claims.email_verified === 'true';
}
