import { type PostgresPool, type PostgresPoolClient, sql } from 'kysely';
import type pg from 'pg';

const MARKER = '/* prepared */';
/** PostgreSQL keeps each statement in memory until its connection closes. */
export const MAX_STATEMENTS_PER_CONNECTION = 200;

/**
 * End a query with this to have it parsed and planned once for each connection. Use it for a frequent query whose best
 * plan is the same for all parameters. A value that selects a partial index must be a literal.
 */
export const PREPARED = sql.raw(MARKER);

function createPreparingClient(client: pg.PoolClient): PostgresPoolClient {
  const namesByText = new Map<string, string>();

  function getStatementName(text: string): string | undefined {
    if (text.endsWith(MARKER) && !namesByText.has(text) && namesByText.size < MAX_STATEMENTS_PER_CONNECTION) {
      namesByText.set(text, `statement_${namesByText.size}`);
    }
    return namesByText.get(text);
  }

  const runQuery = (text: string, values: unknown[]): Promise<unknown> =>
    client.query({ text, values, name: getStatementName(text) });
  return {
    // Kysely calls the other overload only to stream rows through a cursor, which this server does not do.
    query: runQuery as PostgresPoolClient['query'],
    release: (isDiscarded?: boolean) => client.release(isDiscarded),
  };
}

/** Adapts `pool` for Kysely, which names no statement itself. */
export function createPreparingPool(pool: pg.Pool): PostgresPool {
  const preparingClients = new WeakMap<pg.PoolClient, PostgresPoolClient>();
  return {
    async connect() {
      const client = await pool.connect();
      const preparingClient = preparingClients.get(client) ?? createPreparingClient(client);
      preparingClients.set(client, preparingClient);
      return preparingClient;
    },
    end: () => pool.end(),
  };
}
