import { createEntityOnce, creationHeadersSchema } from '../../http/idempotency.ts';
import { createPageSchema, newestFirstQuerySchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../input/queryParameters.ts';
import { storeChangesSchema, storeInputSchema, storeSchema } from './schemas.ts';
import { createStore, deleteStore, setStoreStatus, updateStore } from './storeEditing.ts';
import { getStore, listOwnStores } from './storeQueries.ts';

export const storeRoutes = [
  defineRoute({
    operationId: 'getStore',
    summary: "Get a published store, or any store of the caller's",
    method: 'get',
    path: '/stores/:id',
    access: 'public',
    params: idParamsSchema,
    response: { status: 200, schema: storeSchema },
    handleRequest: (context, { params }) => getStore(context, params.id),
  }),
  defineRoute({
    operationId: 'listOwnStores',
    summary: "List the caller's stores, newest first",
    method: 'get',
    path: '/me/stores',
    access: 'member',
    query: newestFirstQuerySchema,
    response: { status: 200, schema: createPageSchema(storeSchema) },
    handleRequest: (context, { query }) => listOwnStores(context, query),
  }),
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
      createEntityOnce(context.database, {
        tableName: 'stores',
        scopeId: context.user.id,
        idempotencyKey: headers['idempotency-key'],
        createEntity: id => createStore(context, { ...body, id }),
        updateEntity: id => updateStore(context, id, body),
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
