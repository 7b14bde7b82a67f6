import { CamelCasePlugin, Kysely, PostgresDialect, type Transaction } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';

import type { DB } from './tables.js';

export type Database = Kysely<DB>;
export type DatabaseTransaction = Transaction<DB>;

export interface DatabaseConnection {
  database: Database;
  /** The pool under `database`, for libraries that issue their own SQL. `pool.end()` closes both. */
  pool: pg.Pool;
}

const CONNECTION_TIMEOUT_MS = 10_000;

// Counts and numeric(15, 3) amounts are exact as doubles; pg would return both as strings.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);
// A date stays YYYY-MM-DD; pg would convert it to midnight in the time zone of the process.
pg.types.setTypeParser(pg.types.builtins.DATE, String);

export function connectDatabase(databaseUrl: string, logger: Logger): DatabaseConnection {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Without it, a query waits forever for a database host that has stopped without closing the connection.
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
    // JIT compilation, and searching every join order of more than four tables, take longer than any query here.
    options: '-c jit=off -c join_collapse_limit=4',
  });

  // An 'error' event without a listener ends the process. The pool listens to its idle clients only.
  const logConnectionError = (error: Error): void => logger.warn({ err: error }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));

  const database = new Kysely<DB>({ dialect: new PostgresDialect({ pool }), plugins: [new CamelCasePlugin()] });
  return { database, pool };
}
