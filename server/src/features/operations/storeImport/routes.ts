import { z } from 'zod';

import { FileDownload } from '../../../http/fileDownload.ts';
import { createPageSchema, newestFirstQuerySchema } from '../../../http/pagination.ts';
import { defineRoute } from '../../../http/route.ts';
import { idParamsSchema } from '../../../input/queryParameters.ts';
import { CSV_MEDIA_TYPE, writeXlsx, XLSX_MEDIA_TYPE } from '../../platform/imports/files/tableWriting.ts';
import { readImportUpload } from '../../platform/imports/importUpload.ts';
import { importRowsQuerySchema, reviewSelectionSchema } from '../../platform/imports/schemas.ts';
import { languageSchema } from '../../platform/users/schemas.ts';
import {
  analyzeStoreImport,
  confirmStoreImport,
  discardStoreImport,
  selectStoreImportRows,
  undoStoreImport,
  uploadStoreImport,
} from './importCommands.ts';
import { getStoreImport, listStoreImports } from './importQueries.ts';
import { TEMPLATE_TITLES } from './list/listColumns.ts';
import { exportOsmListings } from './osm/osmExport.ts';
import {
  placementSchema,
  settingsSchema,
  storeImportSchema,
  storeImportSummarySchema,
  unplacedStoreSchema,
  uploadSchema,
} from './schemas.ts';
import { dismissUnplacedStore, listUnplacedStores, placeStore } from './unplacedStores.ts';

export const storeImportRoutes = [
  defineRoute({
    operationId: 'uploadStoreImport',
    summary: 'Upload an OpenStreetMap export or a CSV or XLSX list, and start its analysis',
    method: 'post',
    path: '/admin/api/store-imports',
    access: 'admin',
    readMultipartBody: readImportUpload,
    body: uploadSchema,
    response: { status: 201, schema: storeImportSchema },
    handleRequest: (context, { body }) => uploadStoreImport(context, body),
  }),
  defineRoute({
    operationId: 'listStoreImports',
    summary: 'List the store imports, newest first',
    method: 'get',
    path: '/admin/api/store-imports',
    access: 'admin',
    query: newestFirstQuerySchema,
    response: { status: 200, schema: createPageSchema(storeImportSummarySchema) },
    handleRequest: ({ database }, { query }) => listStoreImports(database, query),
  }),
  defineRoute({
    operationId: 'getStoreImport',
    summary: 'Get an import with its progress and a page of its rows',
    method: 'get',
    path: '/admin/api/store-imports/:id',
    access: 'admin',
    params: idParamsSchema,
    query: importRowsQuerySchema,
    response: { status: 200, schema: storeImportSchema },
    handleRequest: ({ database }, { params, query }) => getStoreImport(database, params.id, query),
  }),
  defineRoute({
    operationId: 'analyzeStoreImport',
    summary: 'Analyze the file again with other columns, another encoding or another default category',
    method: 'post',
    path: '/admin/api/store-imports/:id/analyze',
    access: 'admin',
    params: idParamsSchema,
    body: settingsSchema,
    response: { status: 200, schema: storeImportSchema },
    handleRequest: (context, { params, body }) => analyzeStoreImport(context, params.id, body),
  }),
  defineRoute({
    operationId: 'selectStoreImportRows',
    summary: 'Choose which `review` rows the confirmation writes',
    method: 'post',
    path: '/admin/api/store-imports/:id/select',
    access: 'admin',
    params: idParamsSchema,
    body: reviewSelectionSchema,
    response: { status: 200, schema: storeImportSchema },
    handleRequest: (context, { params, body }) => selectStoreImportRows(context, params.id, body),
  }),
  defineRoute({
    operationId: 'confirmStoreImport',
    summary: 'Write the selected rows, and queue those that have no coordinates',
    method: 'post',
    path: '/admin/api/store-imports/:id/confirm',
    access: 'admin',
    params: idParamsSchema,
    response: { status: 200, schema: storeImportSchema },
    handleRequest: (context, { params }) => confirmStoreImport(context, params.id),
  }),
  defineRoute({
    operationId: 'undoStoreImport',
    summary: 'Restore the values that an import changed, and delete its stores that nobody has used',
    method: 'post',
    path: '/admin/api/store-imports/:id/undo',
    access: 'admin',
    params: idParamsSchema,
    response: { status: 200, schema: storeImportSchema },
    handleRequest: (context, { params }) => undoStoreImport(context, params.id),
  }),
  defineRoute({
    operationId: 'discardStoreImport',
    summary: 'Delete an import that has not been confirmed',
    method: 'delete',
    path: '/admin/api/store-imports/:id',
    access: 'admin',
    params: idParamsSchema,
    response: { status: 204 },
    handleRequest: (context, { params }) => discardStoreImport(context, params.id),
  }),
  defineRoute({
    operationId: 'getStoreImportTemplate',
    summary: 'Download an empty list with the columns that an import reads',
    method: 'get',
    path: '/admin/api/store-import-template',
    access: 'admin',
    query: z.object({ language: languageSchema.default('ar') }),
    response: { status: 200, mediaType: XLSX_MEDIA_TYPE },
    handleRequest: async (_context, { query: { language } }) => {
      const sheet = await writeXlsx(TEMPLATE_TITLES[language].split(','), [], { isRightToLeft: language === 'ar' });
      return new FileDownload('qareeb-stores.xlsx', sheet);
    },
  }),
  defineRoute({
    operationId: 'exportOsmListings',
    summary: 'Download the published listings that came from OpenStreetMap, under the ODbL',
    method: 'get',
    path: '/admin/api/openstreetmap-export',
    access: 'admin',
    response: { status: 200, mediaType: CSV_MEDIA_TYPE },
    handleRequest: ({ database }) => Promise.resolve(exportOsmListings(database)),
  }),
  defineRoute({
    operationId: 'listUnplacedStores',
    summary: 'List the imported rows that wait for coordinates, newest first',
    method: 'get',
    path: '/admin/api/unplaced-stores',
    access: 'admin',
    query: newestFirstQuerySchema,
    response: { status: 200, schema: createPageSchema(unplacedStoreSchema) },
    handleRequest: ({ database }, { query }) => listUnplacedStores(database, query),
  }),
  defineRoute({
    operationId: 'placeStore',
    summary: 'Publish a waiting row at the given coordinates',
    method: 'post',
    path: '/admin/api/unplaced-stores/:id/place',
    access: 'admin',
    params: idParamsSchema,
    body: placementSchema,
    response: { status: 204 },
    handleRequest: (context, { params, body }) => placeStore(context, params.id, body.coordinates),
  }),
  defineRoute({
    operationId: 'dismissUnplacedStore',
    summary: 'Remove a row from the queue, also for later imports',
    method: 'post',
    path: '/admin/api/unplaced-stores/:id/dismiss',
    access: 'admin',
    params: idParamsSchema,
    response: { status: 204 },
    handleRequest: ({ database }, { params }) => dismissUnplacedStore(database, params.id),
  }),
];
