import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import path from 'node:path';

import { z } from 'zod';

import { databaseConfigSchema, portSchema } from '../src/config.ts';
import { parseEnvironment } from '../src/environment.ts';

const SERVER_DIRECTORY = path.join(import.meta.dirname, '..');
const ENV_FILE_PATH = path.join(SERVER_DIRECTORY, '.env');
const DEFAULT_DATABASE_URL = `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432/qareeb_dev`;

const devConfigSchema = z.object({
  DATABASE_URL: databaseConfigSchema.shape.DATABASE_URL.default(DEFAULT_DATABASE_URL),
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
  MEDIA_DIRECTORY: z.string().default(path.join(SERVER_DIRECTORY, '.media')),
  SEED_DEMO_DATA: z.stringbool().default(true),
});

export type DevConfig = z.infer<typeof devConfigSchema>;

/** Reads the environment, and `server/.env` for the variables that the environment does not set. */
export function readDevConfig(): DevConfig {
  if (existsSync(ENV_FILE_PATH)) {
    process.loadEnvFile(ENV_FILE_PATH);
  }
  return parseEnvironment(devConfigSchema, process.env);
}
