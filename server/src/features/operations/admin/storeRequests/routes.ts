import type { StoreRequestKind } from '../../../../database/tables.js';
import { createPageSchema } from '../../../../http/pagination.ts';
import { defineRoute, type Route } from '../../../../http/route.ts';
import { idParamsSchema } from '../../../../input/queryParameters.ts';
import { hidingInputSchema } from '../moderation/schemas.ts';
import { decideRequest } from './requestDecisions.ts';
import { listRequests } from './requestQueue.ts';
import { adminRequestQuerySchema, adminRequestSchema } from './schemas.ts';

interface RequestType {
  kind: StoreRequestKind;
  /** The noun in the operation ids. */
  entityName: string;
  path: string;
  approvalSummary: string;
}

function defineRequestRoutes({ kind, entityName, path, approvalSummary }: RequestType): Route[] {
  return [
    defineRoute({
      operationId: `listAdmin${entityName}s`,
      summary: 'List the requests of one status, newest first',
      method: 'get',
      path,
      access: 'admin',
      query: adminRequestQuerySchema,
      response: { status: 200, schema: createPageSchema(adminRequestSchema) },
      handleRequest: (context, { query }) => listRequests(context, kind, query),
    }),
    defineRoute({
      operationId: `approve${entityName}`,
      summary: approvalSummary,
      method: 'post',
      path: `${path}/:id/approve`,
      access: 'admin',
      params: idParamsSchema,
      response: { status: 204 },
      handleRequest: (context, { params }) => decideRequest(context, { ...params, kind }, { action: 'approve' }),
    }),
    defineRoute({
      operationId: `reject${entityName}`,
      summary: 'Reject a request with a reason that its sender sees',
      method: 'post',
      path: `${path}/:id/reject`,
      access: 'admin',
      params: idParamsSchema,
      body: hidingInputSchema,
      response: { status: 204 },
      handleRequest: (context, { params, body }) =>
        decideRequest(context, { ...params, kind }, { action: 'reject', ...body }),
    }),
  ];
}

export const adminStoreRequestRoutes = [
  ...defineRequestRoutes({
    kind: 'ownership',
    entityName: 'OwnershipRequest',
    path: '/admin/api/ownership-requests',
    approvalSummary: "Transfer the store to the requester, and reject the store's other open requests",
  }),
  ...defineRequestRoutes({
    kind: 'duplicate_review',
    entityName: 'DuplicateReview',
    path: '/admin/api/duplicate-reviews',
    approvalSummary: 'Publish the store, with its refused edit, as a business of its own',
  }),
];
