import { createPageSchema } from '../../../../http/pagination.ts';
import { defineRoute } from '../../../../http/route.ts';
import { idParamsSchema } from '../../../../input/queryParameters.ts';
import { adminSuggestionQuerySchema, adminSuggestionSchema } from './schemas.ts';
import { decideAsAdministrator, listSuggestions } from './suggestionQueue.ts';

export const adminSuggestionRoutes = [
  defineRoute({
    operationId: 'listAdminSuggestions',
    summary: 'List the suggestions that await an administrator, await an owner or are decided, newest first',
    method: 'get',
    path: '/admin/api/suggestions',
    access: 'admin',
    query: adminSuggestionQuerySchema,
    response: { status: 200, schema: createPageSchema(adminSuggestionSchema) },
    handleRequest: (context, { query }) => listSuggestions(context, query),
  }),
  defineRoute({
    operationId: 'approveAdminSuggestion',
    summary: 'Publish a suggested store, or apply an edit that no owner has answered',
    method: 'post',
    path: '/admin/api/suggestions/:id/approve',
    access: 'admin',
    params: idParamsSchema,
    response: { status: 204 },
    handleRequest: (context, { params }) => decideAsAdministrator(context, params.id, 'accepted'),
  }),
  defineRoute({
    operationId: 'rejectAdminSuggestion',
    summary: 'Reject a suggested store, or an edit that no owner has answered',
    method: 'post',
    path: '/admin/api/suggestions/:id/reject',
    access: 'admin',
    params: idParamsSchema,
    response: { status: 204 },
    handleRequest: (context, { params }) => decideAsAdministrator(context, params.id, 'rejected'),
  }),
];
