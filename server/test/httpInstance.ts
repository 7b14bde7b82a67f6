import supertest from 'supertest';
import { onTestFinished } from 'vitest';

import { createApp } from '../src/app.ts';
import { connectDatabase } from '../src/database/connection.ts';
import { startHttpServer } from '../src/server.ts';
import { dependencies } from './testServer.ts';

/** Starts another HTTP server, with its own pool, on the test file's database, and returns a visitor's client of it. */
export async function startHttpInstance(settings = {}) {
  const connection = connectDatabase(dependencies.pool.options.connectionString, dependencies.logger);
  const app = createApp({ ...dependencies, ...connection, settings: { ...dependencies.settings, ...settings } });
  const server = await startHttpServer(app, { host: '127.0.0.1', port: 0 });

  onTestFinished(async () => {
    await server.stopServer();
    await connection.pool.end();
  });
  return supertest.agent(server.url);
}
