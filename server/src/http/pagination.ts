import { type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import { z } from 'zod';

import { createQueryNumberSchema } from '../input/queryParameters.ts';
import { timestampInputSchema } from '../input/timestamps.ts';

const DEFAULT_PAGE_SIZE = 20;
const MAX_PAGE_SIZE = 50;

export interface Page<Entry> {
  data: Entry[];
  nextCursor: string | null;
}

export function createPageSchema<Entry>(entrySchema: z.ZodType<Entry>): z.ZodType<Page<Entry>> {
  return z.object({ data: z.array(entrySchema), nextCursor: z.string().nullable() });
}

export const pageLimitSchema = createQueryNumberSchema(z.int().min(1).max(MAX_PAGE_SIZE)).default(DEFAULT_PAGE_SIZE);

/** The schema of a `cursor` query parameter: the opaque encoding of a value that matches `contentSchema`. */
export function createCursorSchema<Cursor>(contentSchema: z.ZodType<Cursor>): z.ZodOptional<z.ZodType<Cursor>> {
  const cursorSchema = z.string().transform((encodedCursor, context) => {
    try {
      return contentSchema.parse(JSON.parse(Buffer.from(encodedCursor, 'base64url').toString()));
    } catch {
      context.addIssue('Expected the nextCursor of a previous page');
      return z.NEVER;
    }
  });
  return cursorSchema.optional();
}

/** `rows` holds up to `limit + 1` entries; the extra one shows that a next page exists. */
export function createPage<Row>(rows: Row[], limit: number, getCursor: (lastRow: Row) => unknown): Page<Row> {
  const data = rows.slice(0, limit);
  const lastRow = data.at(-1);
  if (rows.length <= limit || lastRow === undefined) {
    return { data, nextCursor: null };
  }
  return { data, nextCursor: Buffer.from(JSON.stringify(getCursor(lastRow))).toString('base64url') };
}

export function mapPage<Row, Entry>(page: Page<Row>, toEntry: (row: Row) => Entry): Page<Entry> {
  return { data: page.data.map(toEntry), nextCursor: page.nextCursor };
}

export const newestFirstQuerySchema = z.object({
  limit: pageLimitSchema,
  cursor: createCursorSchema(z.object({ createdAt: timestampInputSchema, id: z.uuid() })),
});

export type NewestFirstQuery = z.infer<typeof newestFirstQuerySchema>;

/** Runs `query` for one page in descending (created_at, id) order of `tableName`. The query selects both columns. */
export async function fetchNewestFirstPage<
  Tables,
  TableNames extends keyof Tables,
  Row extends { id: string; createdAt: Date },
>(
  query: SelectQueryBuilder<Tables, TableNames, Row>,
  tableName: NoInfer<TableNames> & string,
  { limit, cursor }: NewestFirstQuery,
): Promise<Page<Row>> {
  const createdAtColumn = sql.ref(`${tableName}.createdAt`);
  const idColumn = sql.ref(`${tableName}.id`);
  const remainingRowsQuery = cursor
    ? query.where(sql<SqlBool>`(${createdAtColumn}, ${idColumn}) < (${cursor.createdAt}, ${cursor.id})`)
    : query;

  const rows = await remainingRowsQuery
    .orderBy(createdAtColumn, 'desc')
    .orderBy(idColumn, 'desc')
    .limit(limit + 1)
    .execute();
  return createPage<Row>(rows, limit, ({ createdAt, id }) => ({ createdAt, id }));
}
