import { createPageSchema } from '../../../http/pagination.ts';
import { defineRoute } from '../../../http/route.ts';
import { excludeBlockedStores } from '../../marketplace/blocks/blockQueries.ts';
import { findNearestMatch } from './nearestMatch.ts';
import {
  nearbyStoreSchema,
  nearestMatchQuerySchema,
  nearestMatchSchema,
  storePageSchema,
  storeSearchSchema,
} from './schemas.ts';
import { searchServiceAreaStores, searchStores } from './storeSearch.ts';

export const storeSearchRoutes = [
  defineRoute({
    operationId: 'searchStores',
    summary: 'List the published stores within a radius: promoted first, then by distance, then by rating',
    method: 'get',
    path: '/stores',
    access: 'public',
    query: storeSearchSchema,
    response: { status: 200, schema: storePageSchema },
    handleRequest: async (context, { query }) => searchStores(context, await excludeBlockedStores(context, query)),
  }),
  defineRoute({
    operationId: 'searchServiceAreaStores',
    summary: 'List the stores outside the radius whose service area covers the origin, in the order of `GET /stores`',
    method: 'get',
    path: '/service-area-stores',
    access: 'public',
    query: storeSearchSchema,
    response: { status: 200, schema: createPageSchema(nearbyStoreSchema) },
    handleRequest: async (context, { query }) =>
      searchServiceAreaStores(context, await excludeBlockedStores(context, query)),
  }),
  defineRoute({
    operationId: 'findNearestStore',
    summary:
      'Locate the nearest published store at any distance, or with text or filters the nearest match within 300 km',
    method: 'get',
    path: '/nearest-store',
    access: 'public',
    query: nearestMatchQuerySchema,
    response: { status: 200, schema: nearestMatchSchema },
    handleRequest: async (context, { query }) => findNearestMatch(context, await excludeBlockedStores(context, query)),
  }),
];
