import { createPageSchema } from '../../../http/pagination.ts';
import { defineRoute } from '../../../http/route.ts';
import { excludeBlockedStores } from '../../marketplace/blocks/blockQueries.ts';
import { getOfferResponses } from '../../marketplace/offers/offerResponses.ts';
import { searchOffers } from './offerSearch.ts';
import { offerSearchSchema, nearbyOfferSchema } from './schemas.ts';

export const offerSearchRoutes = [
  defineRoute({
    operationId: 'searchOffers',
    summary:
      'List the active offers within a radius: nearest first, then the first to end; those that the caller has redeemed come last',
    method: 'get',
    path: '/offers',
    access: 'public',
    query: offerSearchSchema,
    response: { status: 200, schema: createPageSchema(nearbyOfferSchema) },
    handleRequest: async (context, { query }) =>
      searchOffers(context, await excludeBlockedStores(context, query), getOfferResponses),
  }),
];
