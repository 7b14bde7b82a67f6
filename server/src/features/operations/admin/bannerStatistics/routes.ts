import { defineRoute } from '../../../../http/route.ts';
import { idParamsSchema } from '../../../../input/queryParameters.ts';
import { XLSX_MEDIA_TYPE } from '../../../platform/imports/files/tableWriting.ts';
import { exportBannerStatistics, getBannerStatistics } from './bannerStatistics.ts';
import { bannerStatisticsSchema, statisticsExportQuerySchema, statisticsQuerySchema } from './schemas.ts';

export const bannerStatisticsRoutes = [
  defineRoute({
    operationId: 'getBannerStatistics',
    summary: "Get a banner's daily views and taps in one month",
    method: 'get',
    path: '/admin/api/banners/:id/statistics',
    access: 'admin',
    params: idParamsSchema,
    query: statisticsQuerySchema,
    response: { status: 200, schema: bannerStatisticsSchema },
    handleRequest: (context, { params, query }) => getBannerStatistics(context, params.id, query.month),
  }),
  defineRoute({
    operationId: 'exportBannerStatistics',
    summary: "Download a banner's daily views and taps in one month as an XLSX file",
    method: 'get',
    path: '/admin/api/banners/:id/statistics-export',
    access: 'admin',
    params: idParamsSchema,
    query: statisticsExportQuerySchema,
    response: { status: 200, mediaType: XLSX_MEDIA_TYPE },
    handleRequest: (context, { params, query }) => exportBannerStatistics(context, params.id, query),
  }),
];
