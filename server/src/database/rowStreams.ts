import { type SelectQueryBuilder, sql, type SqlBool } from 'kysely';

const BATCH_SIZE = 200;

interface CursorColumn {
  /** The `created_at` and the `id` of the row, as text. */
  cursor: [string, string];
}

/**
 * Yields the rows of `query` in (created_at, id) order of `tableName`. Each batch is a query of its own, so unlike a
 * database cursor it holds no connection while the consumer is slow.
 */
export async function* streamRows<Tables, TableNames extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, TableNames, Row>,
  tableName: NoInfer<TableNames> & string,
): AsyncGenerator<Omit<Row & CursorColumn, 'cursor'>> {
  const createdAtColumn = sql.ref(`${tableName}.createdAt`);
  const idColumn = sql.ref(`${tableName}.id`);
  const batchQuery = query
    .select(sql`ARRAY[${createdAtColumn}::text, ${idColumn}::text]`.as('cursor'))
    .orderBy(createdAtColumn)
    .orderBy(idColumn)
    .limit(BATCH_SIZE)
    .$castTo<Row & CursorColumn>();

  let isRemaining = sql<SqlBool>`true`;
  let rows;
  do {
    rows = await batchQuery.where(isRemaining).execute();
    for (const { cursor, ...row } of rows) {
      isRemaining = sql`(${createdAtColumn}, ${idColumn}) > (${sql.join(cursor)})`;
      yield row;
    }
  } while (rows.length === BATCH_SIZE);
}
