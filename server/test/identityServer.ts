// Importing this module gives the test server the real verifiers, aimed at a loopback server that publishes a key set
// and imitates Apple's token and revocation endpoints.
import { once } from 'node:events';

import express from 'express';
import { exportJWK, generateKeyPair, jwtVerify, SignJWT } from 'jose';
import { afterAll, beforeEach } from 'vitest';

import { computeSha256 } from '../src/hashing.ts';
import { createAppleVerifier } from '../src/integrations/identity/appleVerifier.ts';
import { createGoogleVerifier } from '../src/integrations/identity/googleVerifier.ts';
import { visitorApi } from './apiClient.ts';
import { dependencies } from './testServer.ts';

const APPLE_ISSUER = 'https://appleid.apple.com';
const GOOGLE_CLAIMS = {
  iss: 'https://accounts.google.com',
  aud: 'web-client',
  sub: 'google-subject',
  email: 'reem@example.com',
  email_verified: true,
  hd: 'example.com',
  name: 'Reem Ahmad',
};
const APPLE_CLAIMS = {
  iss: APPLE_ISSUER,
  aud: 'com.qareeb.app',
  sub: 'apple-subject',
  email: 'reem@example.com',
  email_verified: 'true',
  nonce: computeSha256('raw-nonce'),
};

const providerKeys = await generateKeyPair('RS256');
const teamKeys = await generateKeyPair('ES256');

/** A path in this set responds with 503. */
export const unavailablePaths = new Set();
/** The path and form fields of each authenticated request to Apple's endpoints. */
export const appleRequests = [];

function signIdToken(claims, privateKey = providerKeys.privateKey) {
  return new SignJWT({ exp: Math.floor(Date.now() / 1000) + 600, ...claims })
    .setProtectedHeader({ alg: 'RS256', kid: 'key-1' })
    .sign(privateKey);
}

export async function postGoogleSignIn({ claims, privateKey, body } = {}) {
  const idToken = await signIdToken({ ...GOOGLE_CLAIMS, ...claims }, privateKey);
  return visitorApi.post('/auth/google').send({ idToken, ...body });
}

export async function postAppleSignIn({ claims, privateKey, body } = {}) {
  const idToken = await signIdToken({ ...APPLE_CLAIMS, ...claims }, privateKey);
  return visitorApi.post('/auth/apple').send({ idToken, nonce: 'raw-nonce', authorizationCode: 'valid-code', ...body });
}

async function authenticateClient({ path, body }, _response, next) {
  await jwtVerify(body.client_secret, teamKeys.publicKey, {
    issuer: 'team-1',
    subject: body.client_id,
    audience: APPLE_ISSUER,
    requiredClaims: ['iat', 'exp'],
  });
  appleRequests.push({ path, ...body });
  next();
}

const app = express();
app.use(express.urlencoded());
app.use((request, response, next) => (unavailablePaths.has(request.path) ? response.sendStatus(503) : next()));
app.get('/auth/keys', async (_request, response) => {
  response.json({ keys: [{ ...(await exportJWK(providerKeys.publicKey)), kid: 'key-1' }] });
});
app.post('/auth/token', authenticateClient, async ({ body }, response) => {
  if (body.grant_type === 'authorization_code' && body.code === 'valid-code') {
    response.json({ refresh_token: 'refresh-1', id_token: await signIdToken(APPLE_CLAIMS) });
  } else {
    response.status(400).json({ error: 'invalid_grant' });
  }
});
app.post('/auth/revoke', authenticateClient, (_request, response) => response.end());

const httpServer = app.listen(0, '127.0.0.1');
await once(httpServer, 'listening');
const serverUrl = `http://127.0.0.1:${httpServer.address().port}`;

beforeEach(() => {
  unavailablePaths.clear();
  appleRequests.length = 0;
  dependencies.identityVerifiers = {
    google: createGoogleVerifier({ keySetUrl: `${serverUrl}/auth/keys`, clientIds: ['web-client'] }),
    apple: createAppleVerifier({
      apiUrl: serverUrl,
      bundleId: 'com.qareeb.app',
      servicesId: 'com.qareeb.web',
      redirectUri: 'https://example.com/apple',
      teamId: 'team-1',
      keyId: 'team-key-1',
      privateKey: teamKeys.privateKey,
    }),
  };
});

afterAll(() => {
  httpServer.close();
});
