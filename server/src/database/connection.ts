import { Kysely, type Transaction } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';

import { createCamelCaseConfig } from './camelCase.ts';
import { createPreparingPool } from './preparedStatements.ts';
import type { DB } from './tables.js';

export type Database = Kysely<DB>;
export type DatabaseTransaction = Transaction<DB>;

export interface DatabaseConnection {
  database: Database;
  /** The pool under `database`, for libraries that issue their own SQL. `pool.end()` closes both. */
  pool: pg.Pool;
  databaseUrl: string;
}

const CONNECTION_TIMEOUT_MS = 10_000;

/** JIT compilation, and searching every join order of more than four tables, take longer than any query here. */
const PLANNER_SETTINGS = { jit: 'off', join_collapse_limit: 4 };

/** A timeout of 0 is disabled. */
interface PoolLimits {
  connectionCount: number;
  lockTimeoutMs: number;
  statementTimeoutMs: number;
  /** Enforced by the client, for a database that has stopped answering and so enforces nothing. */
  queryTimeoutMs: number;
  /** Releases the locks of an instance that has stopped in the middle of a transaction. */
  idleTransactionTimeoutMs: number;
}

/** A timed-out query is answered before the app's own 15-second timeout. */
export const REQUEST_POOL_LIMITS: PoolLimits = {
  connectionCount: 10,
  lockTimeoutMs: 3000,
  statementTimeoutMs: 10_000,
  queryTimeoutMs: 12_000,
  idleTransactionTimeoutMs: 60_000,
};

export const JOB_POOL_LIMITS: PoolLimits = {
  connectionCount: 7,
  lockTimeoutMs: 60_000,
  statementTimeoutMs: 300_000,
  queryTimeoutMs: 310_000,
  idleTransactionTimeoutMs: 300_000,
};

/** For migrations, operators' commands and bulk loads, whose duration grows with the data. */
export const MAINTENANCE_POOL_LIMITS: PoolLimits = {
  connectionCount: 10,
  lockTimeoutMs: 0,
  statementTimeoutMs: 0,
  queryTimeoutMs: 0,
  idleTransactionTimeoutMs: 0,
};

// Counts and numeric(15, 3) amounts are exact as doubles; pg would return both as strings.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);
// A date stays YYYY-MM-DD; pg would convert it to midnight in the time zone of the process.
pg.types.setTypeParser(pg.types.builtins.DATE, String);

/** pg lets an `options` parameter of the URL replace its own `options` setting, so such a URL must hold both. */
function addSessionSettings(databaseUrl: string, settings: Record<string, string | number>): pg.ClientConfig {
  const options = Object.entries(settings)
    .map(([name, value]) => `-c ${name}=${value}`)
    .join(' ');
  const url = new URL(databaseUrl);
  if (!url.searchParams.has('options')) {
    return { connectionString: databaseUrl, options };
  }
  url.searchParams.set('options', `${url.searchParams.get('options')} ${options}`);
  return { connectionString: url.href };
}

export function connectDatabase(databaseUrl: string, logger: Logger, limits = REQUEST_POOL_LIMITS): DatabaseConnection {
  const sessionSettings = {
    ...PLANNER_SETTINGS,
    lock_timeout: limits.lockTimeoutMs,
    statement_timeout: limits.statementTimeoutMs,
    idle_in_transaction_session_timeout: limits.idleTransactionTimeoutMs,
  };
  const pool = new pg.Pool({
    ...addSessionSettings(databaseUrl, sessionSettings),
    max: limits.connectionCount,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Without it, a query waits forever for a database host that has stopped without closing the connection.
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: limits.queryTimeoutMs,
    // Only in pipeline mode does pg close the connection of a timed-out query. Otherwise it returns to the pool, and
    // after a timed-out BEGIN, later writes would join a transaction that is never committed.
    pipeline: true,
  });

  // An 'error' event without a listener ends the process. The pool listens to its idle clients only.
  const logConnectionError = (error: Error): void => logger.warn({ err: error }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));

  const database = new Kysely<DB>(createCamelCaseConfig(createPreparingPool(pool)));
  return { database, pool, databaseUrl };
}

/** Runs `runQueries` on a pool of its own that has no timeouts. */
export async function withMaintenanceConnection(
  databaseUrl: string,
  logger: Logger,
  runQueries: (connection: DatabaseConnection) => Promise<void>,
): Promise<void> {
  const connection = connectDatabase(databaseUrl, logger, MAINTENANCE_POOL_LIMITS);
  try {
    await runQueries(connection);
  } finally {
    await connection.pool.end();
  }
}
