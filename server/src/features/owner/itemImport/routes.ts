import { z } from 'zod';

import { defineRoute } from '../../../http/route.ts';
import { idParamsSchema } from '../../../input/queryParameters.ts';
import { XLSX_MEDIA_TYPE } from '../../platform/imports/files/tableWriting.ts';
import { readImportUpload } from '../../platform/imports/importUpload.ts';
import { importRowsQuerySchema } from '../../platform/imports/schemas.ts';
import { languageSchema } from '../../platform/users/schemas.ts';
import { changeSettings, confirmItemImport, correctRow, createItemImport, discardItemImport } from './importEditing.ts';
import { getAccessibleImport, getItemImport, listPreviewRows } from './importPreview.ts';
import { exportItems } from './itemExport.ts';
import {
  confirmationSchema,
  correctionSchema,
  itemImportRowPageSchema,
  itemImportSchema,
  settingsSchema,
  uploadSchema,
} from './schemas.ts';

const ANALYSIS_LIMIT = { name: 'itemImportAnalyses', maxCount: 200, windowSeconds: 60 * 60 };

export const itemImportRoutes = [
  defineRoute({
    operationId: 'createItemImport',
    summary: 'Upload an XLSX or CSV file of at most 15 MB and 10,000 products, and start its preview',
    method: 'post',
    path: '/stores/:id/item-imports',
    access: 'member',
    writeLimit: ANALYSIS_LIMIT,
    params: idParamsSchema,
    readMultipartBody: readImportUpload,
    body: uploadSchema,
    response: { status: 201, schema: itemImportSchema },
    handleRequest: async (context, { params, body }) =>
      getItemImport(context, await createItemImport(context, params.id, body)),
  }),
  defineRoute({
    operationId: 'getItemImport',
    summary: 'Get the status, the columns and a page of rows of an item import',
    method: 'get',
    path: '/item-imports/:id',
    access: 'member',
    params: idParamsSchema,
    query: importRowsQuerySchema,
    response: { status: 200, schema: itemImportSchema },
    handleRequest: (context, { params, query }) => getItemImport(context, params.id, query),
  }),
  defineRoute({
    operationId: 'listItemImportRows',
    summary: 'List the rows of an item import in the order of its file',
    method: 'get',
    path: '/item-imports/:id/rows',
    access: 'member',
    params: idParamsSchema,
    query: importRowsQuerySchema,
    response: { status: 200, schema: itemImportRowPageSchema },
    handleRequest: async (context, { params, query }) =>
      listPreviewRows(context.database, await getAccessibleImport(context, params.id), query),
  }),
  defineRoute({
    operationId: 'updateItemImport',
    summary: 'Analyze a ready item import again with another mapping or currency',
    method: 'patch',
    path: '/item-imports/:id',
    access: 'member',
    writeLimit: ANALYSIS_LIMIT,
    params: idParamsSchema,
    body: settingsSchema,
    response: { status: 200, schema: itemImportSchema },
    async handleRequest(context, { params, body }) {
      await changeSettings(context, params.id, body);
      return getItemImport(context, params.id);
    },
  }),
  defineRoute({
    operationId: 'correctItemImportRow',
    summary: 'Replace values in one row of a ready item import',
    method: 'post',
    path: '/item-imports/:id/corrections',
    access: 'member',
    params: idParamsSchema,
    body: correctionSchema,
    response: { status: 200, schema: itemImportSchema },
    async handleRequest(context, { params, body }) {
      await correctRow(context, params.id, body);
      return getItemImport(context, params.id);
    },
  }),
  defineRoute({
    operationId: 'confirmItemImport',
    summary: 'Start to write the new and changed rows of an item import; a repeated request changes nothing',
    method: 'post',
    path: '/item-imports/:id/confirm',
    access: 'member',
    params: idParamsSchema,
    body: confirmationSchema,
    response: { status: 200, schema: itemImportSchema },
    async handleRequest(context, { params, body }) {
      await confirmItemImport(context, params.id, body);
      return getItemImport(context, params.id);
    },
  }),
  defineRoute({
    operationId: 'discardItemImport',
    summary: 'Delete an item import unless it is confirmed',
    method: 'delete',
    path: '/item-imports/:id',
    access: 'member',
    params: idParamsSchema,
    response: { status: 204 },
    handleRequest: (context, { params }) => discardItemImport(context, params.id),
  }),
  defineRoute({
    operationId: 'exportItems',
    summary: "Download a store's items as an XLSX file that imports unchanged",
    method: 'get',
    path: '/stores/:id/item-export',
    access: 'member',
    params: idParamsSchema,
    query: z.object({ language: languageSchema.default('en') }),
    response: { status: 200, mediaType: XLSX_MEDIA_TYPE },
    handleRequest: (context, { params, query }) => exportItems(context, params.id, query.language),
  }),
];
