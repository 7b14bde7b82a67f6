import { databaseConfigSchema } from '../config.ts';
import { type DatabaseConnection, withMaintenanceConnection } from '../database/connection.ts';
import { parseEnvironment, runEntryPoint } from '../environment.ts';
import { createLogger } from '../logger.ts';

/** Runs an operator's command on the database at DATABASE_URL. */
export function runDatabaseCommand(runCommand: (connection: DatabaseConnection) => Promise<void>): Promise<void> {
  return runEntryPoint(async () => {
    const { DATABASE_URL } = parseEnvironment(databaseConfigSchema, process.env);
    await withMaintenanceConnection(DATABASE_URL, createLogger('warn'), runCommand);
  });
}
