import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runEntryPoint } from '../src/environment.ts';
import { waitForShutdownSignal } from '../src/server.ts';
import { createTemporaryDatabase, dropDatabase } from './databases.ts';
import { readDevConfig } from './devConfig.ts';
import { startDevServer } from './devServer.ts';

// The entry point for end-to-end tests: the development server on a database and a media directory that it deletes on exit.
await runEntryPoint(async () => {
  const databaseUrl = await createTemporaryDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'qareeb-media-'));
  const server = await startDevServer({
    ...readDevConfig(),
    DATABASE_URL: databaseUrl,
    MEDIA_DIRECTORY: mediaDirectory,
  });
  console.log(`API: ${server.url}`);

  await waitForShutdownSignal();
  await server.stopServer();
  await dropDatabase(databaseUrl);
  await rm(mediaDirectory, { recursive: true });
});
