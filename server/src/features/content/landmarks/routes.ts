import { createPageSchema } from '../../../http/pagination.ts';
import { defineRoute } from '../../../http/route.ts';
import { idParamsSchema } from '../../../input/queryParameters.ts';
import { getLandmark, listNearestLandmarks } from './landmarkQueries.ts';
import { landmarkSchema, landmarkSearchSchema, nearbyLandmarkSchema } from './schemas.ts';

export const landmarkRoutes = [
  defineRoute({
    operationId: 'listNearestLandmarks',
    summary: 'List landmarks, nearest first, at any distance unless a radius is given',
    method: 'get',
    path: '/landmarks',
    access: 'public',
    query: landmarkSearchSchema,
    response: { status: 200, schema: createPageSchema(nearbyLandmarkSchema) },
    handleRequest: (context, { query }) => listNearestLandmarks(context, query),
  }),
  defineRoute({
    operationId: 'getLandmark',
    summary: 'Get a landmark with its guide',
    method: 'get',
    path: '/landmarks/:id',
    access: 'public',
    params: idParamsSchema,
    response: { status: 200, schema: landmarkSchema },
    handleRequest: (context, { params }) => getLandmark(context, params.id),
  }),
];
