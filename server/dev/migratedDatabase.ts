import { MAINTENANCE_POOL_LIMITS, connectDatabase } from '../src/database/connection.ts';
import { migrateDatabase } from '../src/database/migrator.ts';
import { createLogger } from '../src/logger.ts';
import { createTemporaryDatabase } from './databases.ts';

/** Creates a temporary database with the current schema and no open connection, and returns its URL. */
export async function createMigratedDatabase(): Promise<string> {
  const databaseUrl = await createTemporaryDatabase();
  const connection = connectDatabase(databaseUrl, createLogger('warn'), MAINTENANCE_POOL_LIMITS);
  await migrateDatabase(connection);
  await connection.pool.end();
  return databaseUrl;
}
