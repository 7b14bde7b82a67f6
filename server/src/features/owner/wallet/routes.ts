import { createPageSchema } from '../../../http/pagination.ts';
import { defineRoute } from '../../../http/route.ts';
import { idParamsSchema } from '../../../input/queryParameters.ts';
import { COIN_PACKS } from './coinPacks.ts';
import { getOwnTransaction, listTransactions } from './history.ts';
import { createOrder, failOwnOrder } from './orders.ts';
import { getVerifier, listConfiguredPlatforms } from './platforms.ts';
import { submitReceipt } from './purchases.ts';
import { applyRefundDecision } from './refunds.ts';
import {
  appStoreNotificationSchema,
  cancellationInputSchema,
  coinPackListSchema,
  coinTransactionSchema,
  historyQuerySchema,
  orderInputSchema,
  purchaseInputSchema,
} from './schemas.ts';

export const walletRoutes = [
  defineRoute({
    operationId: 'listCoinPacks',
    summary: 'List the coin packs, and the platforms on which they are sold',
    method: 'get',
    path: '/wallet/packs',
    access: 'public',
    response: { status: 200, schema: coinPackListSchema },
    handleRequest: ({ receiptVerifiers }) => ({
      data: Object.values(COIN_PACKS),
      nextCursor: null,
      platforms: listConfiguredPlatforms(receiptVerifiers),
    }),
  }),
  defineRoute({
    operationId: 'listCoinTransactions',
    summary: "List the caller's coin transactions, newest first",
    method: 'get',
    path: '/wallet/transactions',
    access: 'member',
    query: historyQuerySchema,
    response: { status: 200, schema: createPageSchema(coinTransactionSchema) },
    handleRequest: ({ database, user }, { query }) => listTransactions(database, user.id, query),
  }),
  defineRoute({
    operationId: 'createOrder',
    summary: 'Open a pending purchase, before the payment starts',
    method: 'post',
    path: '/wallet/orders',
    access: 'verified',
    body: orderInputSchema,
    response: { status: 201, schema: coinTransactionSchema },
    handleRequest: (context, { body }) => createOrder(context, body),
  }),
  defineRoute({
    operationId: 'cancelOrder',
    summary: 'Mark a pending purchase as failed; any other is returned unchanged',
    method: 'post',
    path: '/wallet/orders/:id/cancel',
    access: 'member',
    allowsSuspended: true,
    params: idParamsSchema,
    body: cancellationInputSchema,
    response: { status: 200, schema: coinTransactionSchema },
    async handleRequest(context, { params, body }) {
      await failOwnOrder(context, params.id, body.reason);
      return getOwnTransaction(context, params.id);
    },
  }),
  defineRoute({
    operationId: 'submitReceipt',
    summary: 'Verify a store receipt and credit its coins; a repeated receipt returns the same transaction',
    method: 'post',
    path: '/wallet/purchases',
    access: 'verified',
    allowsSuspended: true,
    body: purchaseInputSchema,
    response: { status: 200, schema: coinTransactionSchema },
    handleRequest: (context, { body }) => submitReceipt(context, body),
  }),
  defineRoute({
    operationId: 'receiveAppStoreNotification',
    summary: 'Apply an App Store Server Notification (version 2), which its signature authenticates',
    method: 'post',
    path: '/wallet/app-store-notifications',
    access: 'public',
    body: appStoreNotificationSchema,
    response: { status: 204 },
    async handleRequest({ database, receiptVerifiers, now }, { body }) {
      const decision = await getVerifier(receiptVerifiers, 'ios').verifyNotification(body.signedPayload);
      if (decision) {
        await applyRefundDecision(database, decision, now);
      }
    },
  }),
];
