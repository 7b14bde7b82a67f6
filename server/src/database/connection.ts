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
    // JIT compilation takes longer than any query that the server runs.
    options: '-c jit=off',
  });

  // An 'error' event without a listener ends the process. The pool listens to its idle clients only.
  const logConnectionError = (error: Error): void => logger.warn({ err: error }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));

  const database = new Kysely<DB>({ dialect: new PostgresDialect({ pool }), plugins: [new CamelCasePlugin()] });
  return { database, pool };
}
