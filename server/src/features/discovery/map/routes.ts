import { z } from 'zod';

import { defineRoute } from '../../../http/route.ts';
import { listMapMarkers } from './mapMarkers.ts';
import { mapSearchSchema, mapMarkerSchema } from './schemas.ts';

export const mapRoutes = [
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
