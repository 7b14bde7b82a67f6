import { createEntityOnce, creationHeadersSchema } from '../../http/idempotency.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../input/queryParameters.ts';
import { createOffer, deleteOffer, endOffer, updateOffer } from './offerEditing.ts';
import { getOffer, listStoreOffers } from './offerQueries.ts';
import { searchOffers } from './offerSearch.ts';
import {
  nearbyOfferSchema,
  offerChangesSchema,
  offerInputSchema,
  offerSchema,
  offerSearchSchema,
  storeOffersQuerySchema,
} from './schemas.ts';

export const offerRoutes = [
  defineRoute({
    operationId: 'searchOffers',
    summary: 'List the active offers within a radius: nearest first, then the first to end',
    method: 'get',
    path: '/offers',
    access: 'public',
    query: offerSearchSchema,
    response: { status: 200, schema: createPageSchema(nearbyOfferSchema) },
    handleRequest: (context, { query }) => searchOffers(context, query),
  }),
  defineRoute({
    operationId: 'listStoreOffers',
    summary: "List a store's offers, newest first; only its owner can list those that are not active",
    method: 'get',
    path: '/stores/:id/offers',
    access: 'public',
    params: idParamsSchema,
    query: storeOffersQuerySchema,
    response: { status: 200, schema: createPageSchema(offerSchema) },
    handleRequest: (context, { params, query }) => listStoreOffers(context, params.id, query),
  }),
  defineRoute({
    operationId: 'getOffer',
    summary: "Get an offer; only the store's owner can get a scheduled one",
    method: 'get',
    path: '/offers/:id',
    access: 'public',
    params: idParamsSchema,
    response: { status: 200, schema: offerSchema },
    handleRequest: (context, { params }) => getOffer(context, params.id),
  }),
  defineRoute({
    operationId: 'createOffer',
    summary: 'Add an offer for a store or for one of its items',
    method: 'post',
    path: '/stores/:id/offers',
    access: 'member',
    params: idParamsSchema,
    headers: creationHeadersSchema,
    body: offerInputSchema,
    response: { status: 201, schema: offerSchema },
    handleRequest: (context, { params, headers, body }) =>
      createEntityOnce(context.database, {
        tableName: 'offers',
        scopeId: params.id,
        idempotencyKey: headers['idempotency-key'],
        createEntity: id => createOffer(context, params.id, { ...body, id }),
        updateEntity: id => updateOffer(context, id, body),
      }),
  }),
  defineRoute({
    operationId: 'updateOffer',
    summary: 'Change the given fields of an offer; the discount and the item are fixed after the first claim',
    method: 'patch',
    path: '/offers/:id',
    access: 'member',
    params: idParamsSchema,
    body: offerChangesSchema,
    response: { status: 200, schema: offerSchema },
    handleRequest: (context, { params, body }) => updateOffer(context, params.id, body),
  }),
  defineRoute({
    operationId: 'endOffer',
    summary: 'End an offer now, which makes its open claims expire',
    method: 'post',
    path: '/offers/:id/end',
    access: 'member',
    params: idParamsSchema,
    response: { status: 200, schema: offerSchema },
    handleRequest: (context, { params }) => endOffer(context, params.id),
  }),
  defineRoute({
    operationId: 'deleteOffer',
    summary: 'Delete an offer that has no open claims',
    method: 'delete',
    path: '/offers/:id',
    access: 'member',
    params: idParamsSchema,
    response: { status: 204 },
    handleRequest: (context, { params }) => deleteOffer(context, params.id),
  }),
];
