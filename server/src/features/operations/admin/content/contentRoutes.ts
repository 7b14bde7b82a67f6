import type { z } from 'zod';

import type { Database, DatabaseTransaction } from '../../../../database/connection.ts';
import { runInTransaction } from '../../../../database/transactions.ts';
import { computeSha256 } from '../../../../hashing.ts';
import { ApiError, createNotFoundError } from '../../../../http/apiError.ts';
import type { MemberContext } from '../../../../http/context.ts';
import { createEntityOnce, creationHeadersSchema } from '../../../../http/idempotency.ts';
import { createPageSchema, mapPage, type Page } from '../../../../http/pagination.ts';
import { defineRoute, type Route } from '../../../../http/route.ts';
import { idParamsSchema } from '../../../../input/queryParameters.ts';
import { recordAction } from '../auditLog.ts';
import { versionQuerySchema } from './schemas.ts';

type Versioned<Entry> = Omit<Entry, 'version'> & { version: string };

/** What differs between the kinds of content that administrators publish. */
export interface ContentType<Row, Query, Input, Entry> {
  /** The noun in the operation ids. */
  entityName: string;
  path: string;
  tableName: 'newsPosts' | 'landmarks' | 'banners';
  targetType: 'news' | 'landmark' | 'banner';
  querySchema: z.ZodType<Query>;
  inputSchema: z.ZodType<Input>;
  entrySchema: z.ZodType<Versioned<Entry>>;
  listRows: (database: Database, query: Query) => Promise<Page<Row>>;
  findRow: (database: Database, id: string) => Promise<Row | undefined>;
  /** Replaces `currentRow`, or inserts a row with `id` if it is absent. */
  saveRow: (
    transaction: DatabaseTransaction,
    context: MemberContext,
    input: Input,
    id: string,
    currentRow?: Row,
  ) => Promise<Row>;
  getTitle: (row: Row) => string;
  toEntry: (context: MemberContext, row: Row) => Omit<Entry, 'version'>;
}

function computeVersion(row: object): string {
  return computeSha256(JSON.stringify(row));
}

/** Defines the list, get, create, update and delete routes of `contentType`. Each write is audited. */
export function defineContentRoutes<Row extends { id: string }, Query, Input, Entry>(
  contentType: ContentType<Row, Query, Input, Entry>,
): Route[] {
  const { entityName, path, tableName, targetType, querySchema, inputSchema, entrySchema } = contentType;
  const { listRows, findRow, saveRow, getTitle } = contentType;

  function toEntry(context: MemberContext, row: Row): Versioned<Entry> {
    return { ...contentType.toEntry(context, row), version: computeVersion(row) };
  }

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
  ): Promise<Versioned<Entry>> {
    return runInTransaction(context.database, async transaction => {
      const row = await writeRow(transaction);
      await recordAction(transaction, context, { action, targetType, targetId: row.id, targetTitle: getTitle(row) });
      return toEntry(context, row);
    });
  }

  function updateEntry(context: MemberContext, id: string, input: Input, version?: string): Promise<Versioned<Entry>> {
    return runAuditedWrite(context, 'update', async transaction => {
      const row = await lockRow(transaction, id);
      if (version !== undefined && version !== computeVersion(row)) {
        throw new ApiError('version_outdated', `${entityName} ${id} has changed since version was read`);
      }
      return saveRow(transaction, context, input, id, row);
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
      headers: creationHeadersSchema,
      body: inputSchema,
      response: { status: 201, schema: entrySchema },
      handleRequest: (context, { headers, body }) =>
        createEntityOnce(context, {
          tableName,
          scopeId: context.user.id,
          idempotencyKey: headers['idempotency-key'],
          createEntity: (transactionContext, id) =>
            runAuditedWrite(transactionContext, 'create', transaction => saveRow(transaction, context, body, id)),
          updateEntity: (transactionContext, id) => updateEntry(transactionContext, id, body),
        }),
    }),
    defineRoute({
      operationId: `update${entityName}`,
      summary: `Replace a ${targetType} entry`,
      method: 'put',
      path: `${path}/:id`,
      access: 'admin',
      params: idParamsSchema,
      query: versionQuerySchema,
      body: inputSchema,
      response: { status: 200, schema: entrySchema },
      handleRequest: (context, { params, query, body }) => updateEntry(context, params.id, body, query.version),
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
