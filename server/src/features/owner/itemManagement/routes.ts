import { creationHeadersSchema, createEntityOnce } from '../../../http/idempotency.ts';
import { defineRoute } from '../../../http/route.ts';
import { idParamsSchema } from '../../../input/queryParameters.ts';
import {
  itemInputSchema,
  itemSchema,
  itemChangesSchema,
  itemCopyInputSchema,
  itemCopyResultSchema,
} from '../../marketplace/items/schemas.ts';
import { copyItems } from './itemCopying.ts';
import { createItem, updateItem, deleteItem } from './itemEditing.ts';

export const itemManagementRoutes = [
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
      createEntityOnce(context, {
        tableName: 'items',
        scopeId: params.id,
        idempotencyKey: headers['idempotency-key'],
        createEntity: (transactionContext, id) => createItem(transactionContext, params.id, { ...body, id }),
        updateEntity: (transactionContext, id) => updateItem(transactionContext, id, body),
      }),
  }),
  defineRoute({
    operationId: 'copyItems',
    summary: "Copy to another of the caller's stores the items that it lacks",
    method: 'post',
    path: '/stores/:id/items/copy',
    access: 'member',
    params: idParamsSchema,
    body: itemCopyInputSchema,
    response: { status: 200, schema: itemCopyResultSchema },
    handleRequest: (context, { params, body }) => copyItems(context, params.id, body.targetStoreId),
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
    summary: 'Delete an item with its offers and its ratings, and cancel its open claims',
    method: 'delete',
    path: '/items/:id',
    access: 'member',
    params: idParamsSchema,
    response: { status: 204 },
    handleRequest: (context, { params }) => deleteItem(context, params.id),
  }),
];
