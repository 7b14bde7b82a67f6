import { z } from 'zod';

import { createFieldError } from '../../../http/apiError.ts';
import { creationHeadersSchema, createEntityOnce } from '../../../http/idempotency.ts';
import { defineRoute } from '../../../http/route.ts';
import { parseCoordinates } from '../../../input/pastedCoordinates.ts';
import { idParamsSchema } from '../../../input/queryParameters.ts';
import { createTextSchema } from '../../../input/text.ts';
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
    summary: 'Delete a store with its items, offers and ratings; one that was unclaimed returns to that listing',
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
  defineRoute({
    operationId: 'parseCoordinates',
    summary: 'Read a position from pasted coordinates or a map link, which is not fetched',
    // The text can be a home's position, which a query string would put in the access log.
    method: 'post',
    path: '/coordinates/parse',
    access: 'member',
    body: z.object({ coordinates: createTextSchema({ maxLength: 2000 }).meta({ example: '52.4865, 13.4394' }) }),
    response: { status: 200, schema: z.object({ lat: z.number(), lng: z.number() }) },
    handleRequest: (_context, { body }) => {
      const position = parseCoordinates(body.coordinates);
      if (position === null) {
        throw createFieldError('coordinates', 'coordinates_invalid', 'coordinates contains no latitude and longitude');
      }
      return Promise.resolve(position);
    },
  }),
];
