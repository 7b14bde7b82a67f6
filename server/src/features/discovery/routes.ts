import { z } from 'zod';

import { createPageSchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { listMapMarkers } from './mapMarkers.ts';
import { mapMarkerSchema, mapSearchSchema } from './mapSchemas.ts';
import { nearbyStoreSchema, storeSearchSchema } from './schemas.ts';
import { searchStores } from './storeSearch.ts';

export const discoveryRoutes = [
  defineRoute({
    operationId: 'searchStores',
    summary: 'List the published stores within a radius: promoted first, then by distance, then by rating',
    method: 'get',
    path: '/stores',
    access: 'public',
    query: storeSearchSchema,
    response: { status: 200, schema: createPageSchema(nearbyStoreSchema) },
    handleRequest: (context, { query }) => searchStores(context, query),
  }),
  defineRoute({
    operationId: 'listMapMarkers',
    summary: 'List at most 200 store and cluster markers that together stand for every matching store in view',
    method: 'get',
    path: '/map/markers',
    access: 'public',
    query: mapSearchSchema,
    response: { status: 200, schema: z.object({ data: z.array(mapMarkerSchema) }) },
    handleRequest: (context, { query }) => listMapMarkers(context, query),
  }),
];
