import { createEntityOnce, creationHeadersSchema } from '../../http/idempotency.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../input/queryParameters.ts';
import { createItem, deleteItem, updateItem } from './itemEditing.ts';
import { getItem, listStoreItems } from './itemQueries.ts';
import { itemChangesSchema, itemInputSchema, itemPageQuerySchema, itemSchema } from './schemas.ts';

export const itemRoutes = [
  defineRoute({
    operationId: 'listStoreItems',
    summary: "List a store's items: promoted first, then newest first",
    method: 'get',
    path: '/stores/:id/items',
    access: 'public',
    params: idParamsSchema,
    query: itemPageQuerySchema,
    response: { status: 200, schema: createPageSchema(itemSchema) },
    handleRequest: (context, { params, query }) => listStoreItems(context, params.id, query),
  }),
  defineRoute({
    operationId: 'getItem',
    summary: "Get an item of a published store, or of any store of the caller's",
    method: 'get',
    path: '/items/:id',
    access: 'public',
    params: idParamsSchema,
    response: { status: 200, schema: itemSchema },
    handleRequest: (context, { params }) => getItem(context, params.id),
  }),
  defineRoute({
    operationId: 'createItem',
    summary: 'Add an item to a store',
    method: 'post',
    path: '/stores/:id/items',
    access: 'member',
    params: idParamsSchema,
    headers: creationHeadersSchema,
    body: itemInputSchema,
    response: { status: 201, schema: itemSchema },
    handleRequest: (context, { params, headers, body }) =>
      createEntityOnce(context.database, {
        tableName: 'items',
        scopeId: params.id,
        idempotencyKey: headers['idempotency-key'],
        createEntity: id => createItem(context, params.id, { ...body, id }),
        updateEntity: id => updateItem(context, id, body),
      }),
  }),
  defineRoute({
    operationId: 'updateItem',
    summary: 'Change the given fields of an item',
    method: 'patch',
    path: '/items/:id',
    access: 'member',
    params: idParamsSchema,
    body: itemChangesSchema,
    response: { status: 200, schema: itemSchema },
    handleRequest: (context, { params, body }) => updateItem(context, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteItem',
    summary: 'Delete an item with its offers, their claims and its ratings',
    method: 'delete',
    path: '/items/:id',
    access: 'member',
    params: idParamsSchema,
    response: { status: 204 },
    handleRequest: (context, { params }) => deleteItem(context, params.id),
  }),
];
