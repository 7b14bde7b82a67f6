import { migrateDatabase } from '../database/migrator.ts';
import { runDatabaseCommand } from './runDatabaseCommand.ts';

await runDatabaseCommand(async connection => {
  await migrateDatabase(connection);
  console.log('The database schema is current.');
});
