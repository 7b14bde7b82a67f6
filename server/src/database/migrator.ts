import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { runMigrations } from 'graphile-worker';
import { type Migration, Migrator, sql } from 'kysely';

import type { Database, DatabaseConnection } from './connection.ts';

export const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, '../../migrations');

async function getMigrations(): Promise<Record<string, Migration>> {
  const fileNames = (await readdir(MIGRATIONS_DIRECTORY)).filter(fileName => fileName.endsWith('.sql'));
  const migrations: Record<string, Migration> = {};

  for (const fileName of fileNames) {
    const statements = await readFile(path.join(MIGRATIONS_DIRECTORY, fileName), 'utf8');
    migrations[fileName] = {
      async up(database) {
        await sql.raw(statements).execute(database);
      },
    };
  }
  return migrations;
}

export function createMigrator(database: Database): Migrator {
  return new Migrator({ db: database, provider: { getMigrations } });
}

/** Applies the pending SQL files in name order, in one transaction, and then the job queue's own migrations. */
export async function migrateDatabase({ database, pool }: DatabaseConnection): Promise<void> {
  const { error } = await createMigrator(database).migrateToLatest();
  if (error) {
    throw error;
  }
  await runMigrations({ pgPool: pool });
}
