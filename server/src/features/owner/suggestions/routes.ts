import type { MemberContext } from '../../../http/context.ts';
import { createPageSchema, newestFirstQuerySchema } from '../../../http/pagination.ts';
import { defineRoute } from '../../../http/route.ts';
import { idParamsSchema } from '../../../input/queryParameters.ts';
import type { SuggestionOutcome } from '../storeManagement/suggestionOutcomes.ts';
import { decideSuggestion } from './decisions.ts';
import { listReceivedSuggestions } from './ownerQueue.ts';
import { editInputSchema, newStoreInputSchema, submittedSuggestionSchema, suggestionSchema } from './schemas.ts';
import { suggestEdit, suggestNewStore } from './submission.ts';

async function decideAsOwner(context: MemberContext, suggestionId: string, outcome: SuggestionOutcome): Promise<void> {
  await context.database
    .transaction()
    .execute(transaction => decideSuggestion(transaction, context, suggestionId, outcome));
}

export const suggestionRoutes = [
  defineRoute({
    operationId: 'suggestNewStore',
    summary: 'Suggest a store that is not listed; a repeated request returns the same suggestion',
    method: 'post',
    path: '/suggestions',
    access: 'verified',
    body: newStoreInputSchema,
    response: { status: 201, schema: submittedSuggestionSchema },
    handleRequest: (context, { body }) => suggestNewStore(context, body),
  }),
  defineRoute({
    operationId: 'suggestEdit',
    summary: "Suggest an edit of a store, which replaces the caller's open one of the same kind",
    method: 'post',
    path: '/stores/:id/suggestions',
    access: 'verified',
    params: idParamsSchema,
    body: editInputSchema,
    response: { status: 201, schema: submittedSuggestionSchema },
    handleRequest: (context, { params, body }) => suggestEdit(context, params.id, body),
  }),
  defineRoute({
    operationId: 'listReceivedSuggestions',
    summary: "List the open suggestions for the caller's stores, newest first and without their authors",
    method: 'get',
    path: '/me/received-suggestions',
    access: 'member',
    query: newestFirstQuerySchema,
    response: { status: 200, schema: createPageSchema(suggestionSchema) },
    handleRequest: (context, { query }) => listReceivedSuggestions(context, query),
  }),
  defineRoute({
    operationId: 'acceptSuggestion',
    summary: "Apply a suggested edit to the caller's store",
    method: 'post',
    path: '/suggestions/:id/accept',
    access: 'member',
    params: idParamsSchema,
    response: { status: 204 },
    handleRequest: (context, { params }) => decideAsOwner(context, params.id, 'accepted'),
  }),
  defineRoute({
    operationId: 'rejectSuggestion',
    summary: "Reject a suggested edit of the caller's store",
    method: 'post',
    path: '/suggestions/:id/reject',
    access: 'member',
    params: idParamsSchema,
    response: { status: 204 },
    handleRequest: (context, { params }) => decideAsOwner(context, params.id, 'rejected'),
  }),
];
