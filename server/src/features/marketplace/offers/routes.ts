import { createPageSchema } from '../../../http/pagination.ts';
import { defineRoute } from '../../../http/route.ts';
import { idParamsSchema } from '../../../input/queryParameters.ts';
import { getOffer, getStoreLocalDay, listStoreOffers } from './offerQueries.ts';
import { localDaySchema, offerSchema, storeOffersQuerySchema } from './schemas.ts';

export const offerRoutes = [
  defineRoute({
    operationId: 'listStoreOffers',
    summary: "List a store's offers, newest first; listing those that are not active requires manageOffers",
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
    summary: 'Get an offer; a scheduled one requires manageOffers',
    method: 'get',
    path: '/offers/:id',
    access: 'public',
    params: idParamsSchema,
    response: { status: 200, schema: offerSchema },
    handleRequest: (context, { params }) => getOffer(context, params.id),
  }),
  defineRoute({
    operationId: 'getStoreLocalDay',
    summary: "Get the current day in a store's time zone, to which the dates of its offers refer",
    method: 'get',
    path: '/stores/:id/local-day',
    access: 'public',
    params: idParamsSchema,
    response: { status: 200, schema: localDaySchema },
    handleRequest: (context, { params }) => getStoreLocalDay(context, params.id),
  }),
];
