import type { z } from 'zod';

import type { Database, DatabaseTransaction } from '../../../../database/connection.ts';
import { createNotFoundError } from '../../../../http/apiError.ts';
import type { MemberContext } from '../../../../http/context.ts';
import { createPageSchema, mapPage, type Page } from '../../../../http/pagination.ts';
import { defineRoute, type Route } from '../../../../http/route.ts';
import { idParamsSchema } from '../../../../input/queryParameters.ts';
import { recordAction } from '../auditLog.ts';

/** What differs between the kinds of content that administrators publish. */
export interface ContentType<Row, Query, Input, Entry> {
  /** The noun in the operation ids. */
  entityName: string;
  path: string;
  tableName: 'newsPosts' | 'landmarks' | 'banners';
  targetType: 'news' | 'landmark' | 'banner';
  querySchema: z.ZodType<Query>;
  inputSchema: z.ZodType<Input>;
  entrySchema: z.ZodType<Entry>;
  listRows: (database: Database, query: Query) => Promise<Page<Row>>;
  findRow: (database: Database, id: string) => Promise<Row | undefined>;
  /** Replaces `currentRow`, or inserts a row if it is absent. */
  saveRow: (transaction: DatabaseTransaction, context: MemberContext, input: Input, currentRow?: Row) => Promise<Row>;
  getTitle: (row: Row) => string;
  toEntry: (context: MemberContext, row: Row) => Entry;
}

/** Defines the list, get, create, update and delete routes of `contentType`. Each write is audited. */
export function defineContentRoutes<Row extends { id: string }, Query, Input, Entry>(
  contentType: ContentType<Row, Query, Input, Entry>,
): Route[] {
  const { entityName, path, tableName, targetType, querySchema, inputSchema, entrySchema } = contentType;
  const { listRows, findRow, saveRow, getTitle, toEntry } = contentType;

  async function getRow(database: Database, id: string): Promise<Row> {
    const row = await findRow(database, id);
    if (!row) {
      throw createNotFoundError(entityName, id);
    }
    return row;
  }

  async function lockRow(transaction: DatabaseTransaction, id: string): Promise<Row> {
    await transaction.selectFrom(tableName).select('id').where('id', '=', id).forUpdate().execute();
    return getRow(transaction, id);
  }

  function runAuditedWrite(
    context: MemberContext,
    action: 'create' | 'update' | 'delete',
    writeRow: (transaction: DatabaseTransaction) => Promise<Row>,
  ): Promise<Entry> {
    return context.database.transaction().execute(async transaction => {
      const row = await writeRow(transaction);
      await recordAction(transaction, context, { action, targetType, targetId: row.id, targetTitle: getTitle(row) });
      return toEntry(context, row);
    });
  }

  return [
    defineRoute({
      operationId: `listAdmin${entityName}s`,
      summary: `List all ${targetType} entries, newest first`,
      method: 'get',
      path,
      access: 'admin',
      query: querySchema,
      response: { status: 200, schema: createPageSchema(entrySchema) },
      handleRequest: async (context, { query }) =>
        mapPage(await listRows(context.database, query), row => toEntry(context, row)),
    }),
    defineRoute({
      operationId: `getAdmin${entityName}`,
      summary: `Get a ${targetType} entry for editing`,
      method: 'get',
      path: `${path}/:id`,
      access: 'admin',
      params: idParamsSchema,
      response: { status: 200, schema: entrySchema },
      handleRequest: async (context, { params }) => toEntry(context, await getRow(context.database, params.id)),
    }),
    defineRoute({
      operationId: `create${entityName}`,
      summary: `Create a ${targetType} entry`,
      method: 'post',
      path,
      access: 'admin',
      body: inputSchema,
      response: { status: 201, schema: entrySchema },
      handleRequest: (context, { body }) =>
        runAuditedWrite(context, 'create', transaction => saveRow(transaction, context, body)),
    }),
    defineRoute({
      operationId: `update${entityName}`,
      summary: `Replace a ${targetType} entry`,
      method: 'put',
      path: `${path}/:id`,
      access: 'admin',
      params: idParamsSchema,
      body: inputSchema,
      response: { status: 200, schema: entrySchema },
      handleRequest: (context, { params, body }) =>
        runAuditedWrite(context, 'update', async transaction =>
          saveRow(transaction, context, body, await lockRow(transaction, params.id)),
        ),
    }),
    defineRoute({
      operationId: `delete${entityName}`,
      summary: `Delete a ${targetType} entry`,
      method: 'delete',
      path: `${path}/:id`,
      access: 'admin',
      params: idParamsSchema,
      response: { status: 204 },
      handleRequest: async (context, { params }) => {
        await runAuditedWrite(context, 'delete', async transaction => {
          const row = await lockRow(transaction, params.id);
          await transaction.deleteFrom(tableName).where('id', '=', row.id).execute();
          return row;
        });
      },
    }),
  ];
}
