import { creationHeadersSchema, createEntityOnce } from '../../../http/idempotency.ts';
import { defineRoute } from '../../../http/route.ts';
import { idParamsSchema } from '../../../input/queryParameters.ts';
import { offerInputSchema, offerSchema, offerChangesSchema } from '../../marketplace/offers/schemas.ts';
import { createOffer, updateOffer, endOffer, deleteOffer } from './offerEditing.ts';

export const offerManagementRoutes = [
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
      createEntityOnce(context, {
        tableName: 'offers',
        scopeId: params.id,
        idempotencyKey: headers['idempotency-key'],
        createEntity: (transactionContext, id) => createOffer(transactionContext, params.id, { ...body, id }),
        updateEntity: (transactionContext, id) => updateOffer(transactionContext, id, body),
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
