import { randomBytes } from 'node:crypto';

import pg from 'pg';

import { ConfigurationError } from '../src/environment.ts';
import { readDevConfig } from './devConfig.ts';

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function createSetupError(databaseUrl: string, cause: NodeJS.ErrnoException): ConfigurationError {
  const url = new URL(databaseUrl);
  url.password &&= '***';
  const roleName = pg.escapeIdentifier(decodeURIComponent(url.username));

  return new ConfigurationError(
    [
      `Cannot use PostgreSQL at ${url.href}: ${cause.message || cause.code}`,
      'Start PostgreSQL, or set DATABASE_URL in the environment or in server/.env. To create the role:',
      `  CREATE ROLE ${roleName} LOGIN CREATEDB PASSWORD '<password>';`,
    ].join('\n'),
  );
}

/** Runs `runStatements` on the `postgres` database of the server at `databaseUrl`. */
async function runOnMaintenanceDatabase(
  databaseUrl: string,
  runStatements: (client: pg.Client) => Promise<unknown>,
): Promise<void> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    await runStatements(client);
  } catch (error) {
    throw createSetupError(databaseUrl, error as NodeJS.ErrnoException);
  } finally {
    await client.end();
  }
}

/** Creates the database at `databaseUrl` unless it exists: empty, or as a copy of the one at `templateUrl`. */
export function ensureDatabase(databaseUrl: string, templateUrl?: string): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  const templateName = templateUrl ? getDatabaseName(templateUrl) : 'template0';

  return runOnMaintenanceDatabase(databaseUrl, async client => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [databaseName]);
    if (rowCount === 0) {
      await client.query(
        `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} ENCODING 'UTF8' TEMPLATE ${pg.escapeIdentifier(templateName)}`,
      );
    }
  });
}

/** Creates a database with a random name on the server at DATABASE_URL, and returns its URL. */
export async function createTemporaryDatabase(templateUrl?: string): Promise<string> {
  const databaseUrl = replaceDatabaseName(readDevConfig().DATABASE_URL, `qareeb_tmp_${randomBytes(6).toString('hex')}`);
  await ensureDatabase(databaseUrl, templateUrl);
  return databaseUrl;
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runOnMaintenanceDatabase(databaseUrl, client =>
    client.query(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(getDatabaseName(databaseUrl))}`),
  );
}
