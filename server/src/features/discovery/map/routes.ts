import { defineRoute } from '../../../http/route.ts';
import { excludeBlockedStores } from '../../marketplace/blocks/blockQueries.ts';
import { hasOpenStreetMapStore } from './mapCredit.ts';
import { listMapMarkers } from './mapMarkers.ts';
import { mapSearchSchema, mapMarkersSchema } from './schemas.ts';

export const mapRoutes = [
  defineRoute({
    operationId: 'listMapMarkers',
    summary: 'List at most 200 store and cluster markers that together stand for every matching store in view',
    method: 'get',
    path: '/map/markers',
    access: 'public',
    query: mapSearchSchema,
    response: { status: 200, schema: mapMarkersSchema },
    async handleRequest(context, { query }) {
      const [{ data }, hasOpenStreetMapData] = await Promise.all([
        listMapMarkers(context, await excludeBlockedStores(context, query)),
        hasOpenStreetMapStore(context.database, query),
      ]);
      return { data, hasOpenStreetMapData };
    },
  }),
];
