import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';

import { database } from '../../test/testServer.ts';
import { MAX_STATEMENTS_PER_CONNECTION, PREPARED } from './preparedStatements.ts';

/** Runs `queries` on one connection, and returns the texts of that connection's prepared statements. */
function listPreparedTexts(queries) {
  return database.connection().execute(async connection => {
    for (const query of queries) {
      await query.execute(connection);
    }
    const { rows } = await sql`SELECT statement FROM pg_prepared_statements`.execute(connection);
    return rows.map(row => row.statement);
  });
}

describe('PREPARED', () => {
  it('prepares a query once for all of its parameters', async () => {
    const texts = await listPreparedTexts([1, 2].map(value => sql`SELECT ${value}::integer AS repeated ${PREPARED}`));

    expect(texts.filter(text => text.includes('repeated'))).toHaveLength(1);
  });

  it('leaves other queries unprepared', async () => {
    const texts = await listPreparedTexts([sql`SELECT ${1}::integer AS unmarked`]);

    expect(texts.filter(text => text.includes('unmarked'))).toEqual([]);
  });

  it('runs the queries beyond the limit of a connection unprepared', async () => {
    const queries = Array.from(
      { length: MAX_STATEMENTS_PER_CONNECTION + 1 },
      (_, index) => sql`SELECT ${sql.lit(index)} ${PREPARED}`,
    );

    expect(await listPreparedTexts(queries)).toHaveLength(MAX_STATEMENTS_PER_CONNECTION);
  });
});
