import { createPageSchema } from '../../../../http/pagination.ts';
import { defineRoute, type Route } from '../../../../http/route.ts';
import { idParamsSchema } from '../../../../input/queryParameters.ts';
import { answerAppeal, listAppeals } from './appealQueue.ts';
import { approveText } from './approvals.ts';
import { moderateContent } from './decisions.ts';
import { listRatings, listStores } from './moderationLists.ts';
import { closeReport, listReports } from './reportQueue.ts';
import {
  adminAppealQuerySchema,
  adminAppealSchema,
  adminRatingQuerySchema,
  adminRatingSchema,
  adminReportQuerySchema,
  adminReportSchema,
  adminStoreQuerySchema,
  adminStoreSchema,
  appealAnswerSchema,
  approvalInputSchema,
  hidingInputSchema,
} from './schemas.ts';
import type { HideableType } from './visibilityWrites.ts';

function defineVisibilityRoutes(targetType: HideableType, operationSuffix: string, collectionName: string): Route[] {
  return [
    defineRoute({
      operationId: `hide${operationSuffix}`,
      summary: `Hide one ${targetType} with a reason that its author sees, and resolve its open reports`,
      method: 'post',
      path: `/admin/api/${collectionName}/:id/hide`,
      access: 'admin',
      params: idParamsSchema,
      body: hidingInputSchema,
      response: { status: 204 },
      handleRequest: (context, { params, body }) =>
        moderateContent(context, { targetType, targetId: params.id }, { action: 'hide', ...body }),
    }),
    defineRoute({
      operationId: `restore${operationSuffix}`,
      summary: `Restore a hidden ${targetType}`,
      method: 'post',
      path: `/admin/api/${collectionName}/:id/restore`,
      access: 'admin',
      params: idParamsSchema,
      response: { status: 204 },
      handleRequest: (context, { params }) =>
        moderateContent(context, { targetType, targetId: params.id }, { action: 'restore', reason: null }),
    }),
  ];
}

function defineApprovalRoute(targetType: 'rating' | 'reply', operationId: string, collectionName: string): Route {
  return defineRoute({
    operationId,
    summary: `Publish a pending ${targetType}`,
    method: 'post',
    path: `/admin/api/${collectionName}/:id/approve`,
    access: 'admin',
    params: idParamsSchema,
    body: approvalInputSchema,
    response: { status: 204 },
    handleRequest: (context, { params, body }) => approveText(context, { targetType, targetId: params.id }, body.text),
  });
}

export const moderationRoutes = [
  defineRoute({
    operationId: 'listAdminReports',
    summary: 'List the open or the closed reports, newest first',
    method: 'get',
    path: '/admin/api/reports',
    access: 'admin',
    query: adminReportQuerySchema,
    response: { status: 200, schema: createPageSchema(adminReportSchema) },
    handleRequest: (context, { query }) => listReports(context, query),
  }),
  defineRoute({
    operationId: 'resolveReport',
    summary: 'Close a report as acted on',
    method: 'post',
    path: '/admin/api/reports/:id/resolve',
    access: 'admin',
    params: idParamsSchema,
    response: { status: 204 },
    handleRequest: (context, { params }) => closeReport(context, params.id, 'resolve'),
  }),
  defineRoute({
    operationId: 'dismissReport',
    summary: 'Close a report as unfounded',
    method: 'post',
    path: '/admin/api/reports/:id/dismiss',
    access: 'admin',
    params: idParamsSchema,
    response: { status: 204 },
    handleRequest: (context, { params }) => closeReport(context, params.id, 'dismiss'),
  }),
  defineRoute({
    operationId: 'listAdminStores',
    summary: "List stores of any status; q is words of the name, the owner's e-mail address or a store link",
    method: 'get',
    path: '/admin/api/stores',
    access: 'admin',
    query: adminStoreQuerySchema,
    response: { status: 200, schema: createPageSchema(adminStoreSchema) },
    handleRequest: (context, { query }) => listStores(context, query),
  }),
  defineRoute({
    operationId: 'listAdminRatings',
    summary: "List ratings of any status; q is words of the text, the author's e-mail address or a store link",
    method: 'get',
    path: '/admin/api/ratings',
    access: 'admin',
    query: adminRatingQuerySchema,
    response: { status: 200, schema: createPageSchema(adminRatingSchema) },
    handleRequest: ({ database }, { query }) => listRatings(database, query),
  }),
  ...defineVisibilityRoutes('store', 'Store', 'stores'),
  ...defineVisibilityRoutes('item', 'Item', 'items'),
  ...defineVisibilityRoutes('offer', 'Offer', 'offers'),
  ...defineVisibilityRoutes('rating', 'Rating', 'ratings'),
  ...defineVisibilityRoutes('reply', 'Reply', 'replies'),
  defineApprovalRoute('rating', 'approveRating', 'ratings'),
  defineApprovalRoute('reply', 'approveReply', 'replies'),
  defineRoute({
    operationId: 'listAdminAppeals',
    summary: 'List the open or the answered appeals, newest first',
    method: 'get',
    path: '/admin/api/appeals',
    access: 'admin',
    query: adminAppealQuerySchema,
    response: { status: 200, schema: createPageSchema(adminAppealSchema) },
    handleRequest: (context, { query }) => listAppeals(context, query),
  }),
  defineRoute({
    operationId: 'approveAppeal',
    summary: 'Answer an appeal and restore its subject',
    method: 'post',
    path: '/admin/api/appeals/:id/approve',
    access: 'admin',
    params: idParamsSchema,
    body: appealAnswerSchema,
    response: { status: 204 },
    handleRequest: (context, { params, body }) => answerAppeal(context, params.id, 'approve', body.answer),
  }),
  defineRoute({
    operationId: 'rejectAppeal',
    summary: 'Answer an appeal and uphold the decision',
    method: 'post',
    path: '/admin/api/appeals/:id/reject',
    access: 'admin',
    params: idParamsSchema,
    body: appealAnswerSchema,
    response: { status: 204 },
    handleRequest: (context, { params, body }) => answerAppeal(context, params.id, 'reject', body.answer),
  }),
];
