import { createEntityOnce, creationHeadersSchema } from '../../../../http/idempotency.ts';
import { defineRoute } from '../../../../http/route.ts';
import { idParamsSchema } from '../../../../input/queryParameters.ts';
import { versionQuerySchema } from '../content/schemas.ts';
import { adminStoreDetailsSchema, adminStoreInputSchema, mergeInputSchema, transferInputSchema } from './schemas.ts';
import { closeListedStore, mergeUnclaimedStore, releaseStore, reopenStore, transferStore } from './storeDecisions.ts';
import { createStoreEntry, getStoreEntry, updateStoreEntry } from './storeEntries.ts';

export const adminStoreRoutes = [
  defineRoute({
    operationId: 'getAdminStore',
    summary: 'Get a store of any status for editing',
    method: 'get',
    path: '/admin/api/stores/:id',
    access: 'admin',
    params: idParamsSchema,
    response: { status: 200, schema: adminStoreDetailsSchema },
    handleRequest: (context, { params }) => getStoreEntry(context, params.id),
  }),
  defineRoute({
    operationId: 'createAdminStore',
    summary: 'Publish an unclaimed store',
    method: 'post',
    path: '/admin/api/stores',
    access: 'admin',
    headers: creationHeadersSchema,
    body: adminStoreInputSchema,
    response: { status: 201, schema: adminStoreDetailsSchema },
    handleRequest: (context, { headers, body }) =>
      createEntityOnce(context, {
        tableName: 'stores',
        scopeId: context.user.id,
        idempotencyKey: headers['idempotency-key'],
        createEntity: (transactionContext, id) => createStoreEntry(transactionContext, id, body),
        updateEntity: (transactionContext, id) => updateStoreEntry(transactionContext, id, body),
      }),
  }),
  defineRoute({
    operationId: 'updateAdminStore',
    summary: 'Edit any store; an absent optional field keeps its value',
    method: 'put',
    path: '/admin/api/stores/:id',
    access: 'admin',
    params: idParamsSchema,
    query: versionQuerySchema,
    body: adminStoreInputSchema,
    response: { status: 200, schema: adminStoreDetailsSchema },
    handleRequest: (context, { params, query, body }) => updateStoreEntry(context, params.id, body, query.version),
  }),
  defineRoute({
    operationId: 'closeStore',
    summary: 'Mark a store as closed for good, which no import undoes',
    method: 'post',
    path: '/admin/api/stores/:id/close',
    access: 'admin',
    params: idParamsSchema,
    response: { status: 204 },
    handleRequest: (context, { params }) => closeListedStore(context, params.id),
  }),
  defineRoute({
    operationId: 'reopenStore',
    summary: 'Publish a closed, unclaimed store again',
    method: 'post',
    path: '/admin/api/stores/:id/reopen',
    access: 'admin',
    params: idParamsSchema,
    response: { status: 204 },
    handleRequest: (context, { params }) => reopenStore(context, params.id),
  }),
  defineRoute({
    operationId: 'transferStore',
    summary: 'Give a store to a verified member, cancel its open claims and refund its unused promotion time',
    method: 'post',
    path: '/admin/api/stores/:id/transfer',
    access: 'admin',
    params: idParamsSchema,
    body: transferInputSchema,
    response: { status: 204 },
    handleRequest: (context, { params, body }) => transferStore(context, params.id, body.email),
  }),
  defineRoute({
    operationId: 'releaseStore',
    summary: 'Remove the owner of a store that was once unclaimed, with everything that they added',
    method: 'post',
    path: '/admin/api/stores/:id/release',
    access: 'admin',
    params: idParamsSchema,
    response: { status: 204 },
    handleRequest: (context, { params }) => releaseStore(context, params.id),
  }),
  defineRoute({
    operationId: 'mergeStore',
    summary: 'Merge an unclaimed store into another, which takes its ratings, favourites and link',
    method: 'post',
    path: '/admin/api/stores/:id/merge',
    access: 'admin',
    params: idParamsSchema,
    body: mergeInputSchema,
    response: { status: 204 },
    handleRequest: (context, { params, body }) => mergeUnclaimedStore(context, params.id, body.targetId),
  }),
];
