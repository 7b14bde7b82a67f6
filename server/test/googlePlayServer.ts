// Importing this module gives the test server the real Google Play verifier, aimed at a loopback server.
import { randomUUID } from 'node:crypto';

import { auth } from '@googleapis/androidpublisher';
import express from 'express';
import { afterAll, beforeEach, vi } from 'vitest';

import { createGooglePlayVerifier } from '../src/integrations/receipts/googlePlayVerifier.ts';
import { startHttpServer } from '../src/server.ts';
import { postReceipt } from './factories/wallet.ts';
import { dependencies } from './testServer.ts';

const PACKAGE_NAME = 'com.qareeb.app';
const ACCESS_TOKEN = 'dummy-access-token';
const PURCHASES_PATH = '/androidpublisher/v3/applications/:packageName/purchases';

const purchases = new Map();

/** Maps an HTTP method to the status with which its requests fail. */
export const failureStatuses = new Map();

/** Returns the store's record of the purchase, which a test can change. */
export function createPlayPurchase(buyer, fields = {}) {
  const purchase = {
    packageName: PACKAGE_NAME,
    productId: 'coins_100',
    purchaseToken: `token.${randomUUID()}`,
    purchaseState: 0,
    consumptionState: 0,
    obfuscatedExternalAccountId: buyer.id,
    ...fields,
  };
  purchases.set(purchase.purchaseToken, purchase);
  return purchase;
}

export function voidPlayPurchase(purchase) {
  Object.assign(purchase, { purchaseState: 1, voidedTimeMillis: String(Date.now()) });
}

export function postPlayReceipt(user, { productId, purchaseToken }, fields = {}) {
  return postReceipt(user, JSON.stringify({ productId, purchaseToken }), { platform: 'android', ...fields });
}

function checkRequest({ method, headers }, response, next) {
  const failureStatus = headers.authorization === `Bearer ${ACCESS_TOKEN}` ? failureStatuses.get(method) : 401;
  return failureStatus ? response.sendStatus(failureStatus) : next();
}

function sendPurchase({ params }, response) {
  const purchase = purchases.get(params.token);
  if (!purchase) {
    return response.sendStatus(404);
  }
  const isMatch = purchase.packageName === params.packageName && purchase.productId === params.productId;
  return isMatch ? response.json(purchase) : response.sendStatus(400);
}

function consumePurchase({ params }, response) {
  const purchase = purchases.get(params.token);
  response.sendStatus(purchase.consumptionState === 0 ? 204 : 400);
  purchase.consumptionState = 1;
}

/** Each page holds one purchase. */
function sendVoidedPurchases({ query }, response) {
  const voidedPurchases = [...purchases.values()].filter(purchase => purchase.voidedTimeMillis);
  const nextIndex = Number(query.token ?? 0) + 1;
  response.json({
    voidedPurchases: voidedPurchases.slice(nextIndex - 1, nextIndex),
    tokenPagination: nextIndex < voidedPurchases.length ? { nextPageToken: String(nextIndex) } : undefined,
  });
}

const app = express();
app.post('/token', (_request, response) => response.status(400).json({ error: 'invalid_grant' }));
app.use(checkRequest);
app.get(`${PURCHASES_PATH}/products/:productId/tokens/:token`, sendPurchase);
app.post(`${PURCHASES_PATH}/products/:productId/tokens/:token\\:consume`, consumePurchase);
app.get(`${PURCHASES_PATH}/voidedpurchases`, sendVoidedPurchases);

const playServer = await startHttpServer(app, { host: '127.0.0.1', port: 0 });

/** The loopback token endpoint refuses every `refresh_token`. */
export function setPlayCredentials(credentials) {
  const authClient = new auth.OAuth2({ endpoints: { oauth2TokenUrl: `${playServer.url}/token` } });
  authClient.setCredentials(credentials);
  const android = createGooglePlayVerifier({ rootUrl: `${playServer.url}/`, packageName: PACKAGE_NAME, authClient });
  dependencies.receiptVerifiers = { android };
}

beforeEach(() => {
  vi.stubEnv('METADATA_SERVER_DETECTION', 'none');
  vi.stubEnv('NO_PROXY', '127.0.0.1');
  purchases.clear();
  failureStatuses.clear();
  setPlayCredentials({ access_token: ACCESS_TOKEN });
});

afterAll(playServer.stopServer);
