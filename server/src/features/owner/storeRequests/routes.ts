import { z } from 'zod';

import { defineRoute } from '../../../http/route.ts';
import { idParamsSchema } from '../../../input/queryParameters.ts';
import { listOpenRequests, requestDuplicateReview, requestOwnership } from './requesting.ts';
import { duplicateReviewInputSchema, ownershipRequestInputSchema, storeRequestSchema } from './schemas.ts';

export const storeRequestRoutes = [
  defineRoute({
    operationId: 'requestOwnership',
    summary: "Ask to become a store's owner, or replace the caller's open request",
    method: 'post',
    path: '/stores/:id/ownership-requests',
    access: 'verified',
    params: idParamsSchema,
    body: ownershipRequestInputSchema,
    response: { status: 201, schema: storeRequestSchema },
    handleRequest: (context, { params, body }) => requestOwnership(context, params.id, body),
  }),
  defineRoute({
    operationId: 'requestDuplicateReview',
    summary: 'Ask an administrator to publish a store, or to apply an edit, that was refused with store_duplicate',
    method: 'post',
    path: '/stores/:id/duplicate-reviews',
    access: 'verified',
    params: idParamsSchema,
    body: duplicateReviewInputSchema,
    response: { status: 201, schema: storeRequestSchema },
    handleRequest: (context, { params, body }) => requestDuplicateReview(context, params.id, body),
  }),
  defineRoute({
    operationId: 'listOpenStoreRequests',
    summary: "List the caller's undecided ownership requests and duplicate reviews, newest first",
    method: 'get',
    path: '/me/store-requests',
    access: 'member',
    response: { status: 200, schema: z.object({ data: z.array(storeRequestSchema) }) },
    handleRequest: async context => ({ data: await listOpenRequests(context) }),
  }),
];
