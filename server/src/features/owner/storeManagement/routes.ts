import { creationHeadersSchema, createEntityOnce } from '../../../http/idempotency.ts';
import { defineRoute } from '../../../http/route.ts';
import { idParamsSchema } from '../../../input/queryParameters.ts';
import { storeInputSchema, storeSchema, storeChangesSchema } from '../../marketplace/stores/schemas.ts';
import { createStore, updateStore, deleteStore, setStoreStatus } from './storeEditing.ts';

export const storeManagementRoutes = [
  defineRoute({
    operationId: 'createStore',
    summary: 'Create a draft store',
    method: 'post',
    path: '/stores',
    access: 'member',
    headers: creationHeadersSchema,
    body: storeInputSchema,
    response: { status: 201, schema: storeSchema },
    handleRequest: (context, { headers, body }) =>
      createEntityOnce(context, {
        tableName: 'stores',
        scopeId: context.user.id,
        idempotencyKey: headers['idempotency-key'],
        createEntity: (transactionContext, id) => createStore(transactionContext, { ...body, id }),
        updateEntity: (transactionContext, id) => updateStore(transactionContext, id, body),
      }),
  }),
  defineRoute({
    operationId: 'updateStore',
    summary: 'Change the given fields of a store',
    method: 'patch',
    path: '/stores/:id',
    access: 'member',
    params: idParamsSchema,
    body: storeChangesSchema,
    response: { status: 200, schema: storeSchema },
    handleRequest: (context, { params, body }) => updateStore(context, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteStore',
    summary: 'Delete a store with its items, offers and ratings',
    method: 'delete',
    path: '/stores/:id',
    access: 'member',
    params: idParamsSchema,
    response: { status: 204 },
    handleRequest: (context, { params }) => deleteStore(context, params.id),
  }),
  defineRoute({
    operationId: 'publishStore',
    summary: 'Publish a store that has a category, coordinates and a photo',
    method: 'post',
    path: '/stores/:id/publish',
    access: 'verified',
    params: idParamsSchema,
    response: { status: 200, schema: storeSchema },
    handleRequest: (context, { params }) => setStoreStatus(context, params.id, 'published'),
  }),
  defineRoute({
    operationId: 'unpublishStore',
    summary: 'Return a store to draft',
    method: 'post',
    path: '/stores/:id/unpublish',
    access: 'member',
    params: idParamsSchema,
    response: { status: 200, schema: storeSchema },
    handleRequest: (context, { params }) => setStoreStatus(context, params.id, 'draft'),
  }),
];
