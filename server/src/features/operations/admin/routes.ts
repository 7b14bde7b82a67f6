import { createPageSchema, newestFirstQuerySchema } from '../../../http/pagination.ts';
import { defineRoute } from '../../../http/route.ts';
import { listActions } from './auditLog.ts';
import { bannerStatisticsRoutes } from './bannerStatistics/routes.ts';
import { bannerContent } from './content/bannerContent.ts';
import { defineContentRoutes } from './content/contentRoutes.ts';
import { landmarkContent } from './content/landmarkContent.ts';
import { newsContent } from './content/newsContent.ts';
import { getDailyStatistics } from './dailyStatistics.ts';
import { listFeedback } from './feedbackList.ts';
import { adminMemberRoutes } from './members/routes.ts';
import { moderationRoutes } from './moderation/routes.ts';
import { getOverview } from './overview.ts';
import { adminActionSchema, adminFeedbackSchema, dailyStatisticsSchema, overviewSchema } from './schemas.ts';
import { secondFactorRoutes } from './secondFactor/routes.ts';
import { adminStoreRequestRoutes } from './storeRequests/routes.ts';
import { adminStoreRoutes } from './stores/routes.ts';
import { adminSuggestionRoutes } from './suggestions/routes.ts';

export const adminRoutes = [
  defineRoute({
    operationId: 'getAdminOverview',
    summary: 'Count the open reports and requests, and the stores and members of the last 7 days',
    method: 'get',
    path: '/admin/api/overview',
    access: 'admin',
    response: { status: 200, schema: overviewSchema },
    handleRequest: getOverview,
  }),
  defineRoute({
    operationId: 'getAdminDailyStatistics',
    summary: 'Count 30 days of new members, stores and claims, and of coins sold and spent without sandbox purchases',
    method: 'get',
    path: '/admin/api/daily-statistics',
    access: 'admin',
    response: { status: 200, schema: dailyStatisticsSchema },
    handleRequest: getDailyStatistics,
  }),
  defineRoute({
    operationId: 'listAdminActions',
    summary: "List the administrators' actions, newest first",
    method: 'get',
    path: '/admin/api/actions',
    access: 'admin',
    query: newestFirstQuerySchema,
    response: { status: 200, schema: createPageSchema(adminActionSchema) },
    handleRequest: ({ database }, { query }) => listActions(database, query),
  }),
  defineRoute({
    operationId: 'listAdminFeedback',
    summary: 'List the feedback from the app, newest first',
    method: 'get',
    path: '/admin/api/feedback',
    access: 'admin',
    query: newestFirstQuerySchema,
    response: { status: 200, schema: createPageSchema(adminFeedbackSchema) },
    handleRequest: ({ database }, { query }) => listFeedback(database, query),
  }),
  ...adminSuggestionRoutes,
  ...moderationRoutes,
  ...adminMemberRoutes,
  ...secondFactorRoutes,
  ...adminStoreRoutes,
  ...adminStoreRequestRoutes,
  ...defineContentRoutes(newsContent),
  ...defineContentRoutes(landmarkContent),
  ...defineContentRoutes(bannerContent),
  ...bannerStatisticsRoutes,
];
