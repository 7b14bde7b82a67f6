import type { KeyObject } from 'node:crypto';

import { decodeJwt, SignJWT } from 'jose';
import { z } from 'zod';

import { computeSha256 } from '../../hashing.ts';
import { ApiError } from '../../http/apiError.ts';
import { createIdTokenVerifier, hasVerifiedEmail, type Identity } from './idTokens.ts';

interface AppleCredential {
  idToken: string;
  nonce: string;
  authorizationCode: string;
  displayName?: string;
}

export interface AppleVerifier {
  /** Also exchanges the authorization code for the refresh token that a later revocation needs. */
  verifyCredential: (credential: AppleCredential) => Promise<Identity>;
  revokeRefreshToken: (refreshToken: string, clientId: string) => Promise<void>;
}

interface AppleOptions {
  apiUrl: string;
  bundleId: string;
  /** The client id of the web flow that Android uses, which returns to `redirectUri`. */
  servicesId?: string;
  redirectUri?: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
}

const APPLE_ISSUER = 'https://appleid.apple.com';
const REQUEST_TIMEOUT_MS = 5000;

const tokenResponseSchema = z.object({ refresh_token: z.string(), id_token: z.string() });

function signClientSecret({ teamId, keyId, privateKey }: AppleOptions, clientId: string): Promise<string> {
  return new SignJWT({ iss: teamId, sub: clientId, aud: APPLE_ISSUER })
    .setProtectedHeader({ alg: 'ES256', kid: keyId })
    .setIssuedAt()
    .setExpirationTime('5 minutes')
    .sign(privateKey);
}

/** Resolves to the response body, or to `null` if Apple refuses the code or token in `fields` as invalid_grant. */
async function postForm(
  options: AppleOptions,
  path: string,
  fields: { client_id: string } & Record<string, string>,
): Promise<string | null> {
  const body = new URLSearchParams({ ...fields, client_secret: await signClientSecret(options, fields.client_id) });

  try {
    const response = await fetch(options.apiUrl + path, {
      method: 'POST',
      body,
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const responseBody = await response.text();
    if (response.ok) {
      return responseBody;
    }
    if (responseBody.includes('"invalid_grant"')) {
      return null;
    }
    throw new Error(`HTTP status ${response.status}: ${responseBody}`);
  } catch (error) {
    throw new ApiError('service_unavailable', `The request to Apple's ${path} failed`, { cause: error });
  }
}

export function createAppleVerifier(options: AppleOptions): AppleVerifier {
  const verifyIdToken = createIdTokenVerifier({
    keySetUrl: `${options.apiUrl}/auth/keys`,
    issuers: [APPLE_ISSUER],
    clientIds: [options.bundleId, options.servicesId].filter(id => id !== undefined),
  });

  async function exchangeAuthorizationCode(code: string, clientId: string, subject: string): Promise<string> {
    const responseBody = await postForm(options, '/auth/token', {
      client_id: clientId,
      grant_type: 'authorization_code',
      code,
      ...(clientId === options.servicesId && options.redirectUri && { redirect_uri: options.redirectUri }),
    });
    const tokens = responseBody === null ? null : tokenResponseSchema.parse(JSON.parse(responseBody));
    if (!tokens || decodeJwt(tokens.id_token).sub !== subject) {
      throw new ApiError('identity_token_invalid', 'authorizationCode is used, expired or issued for another subject');
    }
    return tokens.refresh_token;
  }

  return {
    async verifyCredential({ idToken, nonce, authorizationCode, displayName }) {
      const claims = await verifyIdToken(idToken);
      if (claims.nonce !== computeSha256(nonce)) {
        throw new ApiError('identity_token_invalid', 'The nonce claim of idToken is not the SHA-256 of nonce');
      }
      const clientId = String(claims.aud);

      return {
        provider: 'apple',
        subject: claims.sub,
        email: claims.email?.toLowerCase(),
        isEmailVerified: hasVerifiedEmail(claims),
        displayName,
        appleClientId: clientId,
        appleRefreshToken: await exchangeAuthorizationCode(authorizationCode, clientId, claims.sub),
      };
    },

    async revokeRefreshToken(refreshToken, clientId) {
      await postForm(options, '/auth/revoke', {
        client_id: clientId,
        token: refreshToken,
        token_type_hint: 'refresh_token',
      });
    },
  };
}
