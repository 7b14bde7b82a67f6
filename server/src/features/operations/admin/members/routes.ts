import { createPageSchema, newestFirstQuerySchema } from '../../../../http/pagination.ts';
import { defineRoute } from '../../../../http/route.ts';
import { idParamsSchema } from '../../../../input/queryParameters.ts';
import { listTransactions } from '../../../owner/wallet/history.ts';
import { coinTransactionSchema, historyQuerySchema } from '../../../owner/wallet/schemas.ts';
import { hidingInputSchema } from '../moderation/schemas.ts';
import { adjustCoins } from './coinAdjustments.ts';
import { getMember, listMemberPromotions, listMembers } from './memberQueries.ts';
import {
  adjustmentHeadersSchema,
  adjustmentInputSchema,
  adminMemberQuerySchema,
  adminMemberSchema,
  adminPromotionSchema,
  adminTransactionSchema,
} from './schemas.ts';
import { restoreMember, suspendMember } from './suspension.ts';

export const adminMemberRoutes = [
  defineRoute({
    operationId: 'listAdminMembers',
    summary: 'List members, newest first; q is an e-mail address, an id, or words of the name or address',
    method: 'get',
    path: '/admin/api/users',
    access: 'admin',
    query: adminMemberQuerySchema,
    response: { status: 200, schema: createPageSchema(adminMemberSchema) },
    handleRequest: ({ database }, { query }) => listMembers(database, query),
  }),
  defineRoute({
    operationId: 'getAdminMember',
    summary: 'Get a member',
    method: 'get',
    path: '/admin/api/users/:id',
    access: 'admin',
    params: idParamsSchema,
    response: { status: 200, schema: adminMemberSchema },
    handleRequest: ({ database }, { params }) => getMember(database, params.id),
  }),
  defineRoute({
    operationId: 'listMemberTransactions',
    summary: "List a member's coin transactions of any status, newest first",
    method: 'get',
    path: '/admin/api/users/:id/transactions',
    access: 'admin',
    params: idParamsSchema,
    query: historyQuerySchema,
    response: { status: 200, schema: createPageSchema(adminTransactionSchema) },
    handleRequest: ({ database }, { params, query }) => listTransactions(database, params.id, query),
  }),
  defineRoute({
    operationId: 'listMemberPromotions',
    summary: "List a member's promotions, newest first",
    method: 'get',
    path: '/admin/api/users/:id/promotions',
    access: 'admin',
    params: idParamsSchema,
    query: newestFirstQuerySchema,
    response: { status: 200, schema: createPageSchema(adminPromotionSchema) },
    handleRequest: ({ database }, { params, query }) => listMemberPromotions(database, params.id, query),
  }),
  defineRoute({
    operationId: 'suspendMember',
    summary: 'Suspend a member with a reason that they see, and hide their stores and ratings',
    method: 'post',
    path: '/admin/api/users/:id/suspend',
    access: 'admin',
    params: idParamsSchema,
    body: hidingInputSchema,
    response: { status: 204 },
    handleRequest: (context, { params, body }) => suspendMember(context, params.id, body.reason),
  }),
  defineRoute({
    operationId: 'restoreMember',
    summary: 'End a suspension, and restore the stores and ratings that it hid',
    method: 'post',
    path: '/admin/api/users/:id/restore',
    access: 'admin',
    params: idParamsSchema,
    response: { status: 204 },
    handleRequest: (context, { params }) => restoreMember(context, params.id),
  }),
  defineRoute({
    operationId: 'adjustCoins',
    summary: "Add coins to a member's balance or deduct them, with a reason that the member sees",
    method: 'post',
    path: '/admin/api/users/:id/coin-adjustments',
    access: 'admin',
    params: idParamsSchema,
    headers: adjustmentHeadersSchema,
    body: adjustmentInputSchema,
    response: { status: 201, schema: coinTransactionSchema },
    handleRequest: (context, { params, headers, body }) =>
      adjustCoins(context, params.id, body, headers['idempotency-key']),
  }),
];
