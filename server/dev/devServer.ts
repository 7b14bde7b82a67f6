import cors from 'cors';
import express, { type Express } from 'express';
import createPrettyStream from 'pino-pretty';

import { createApp } from '../src/app.ts';
import { withMaintenanceConnection } from '../src/database/connection.ts';
import { migrateDatabase } from '../src/database/migrator.ts';
import type { Dependencies } from '../src/dependencies.ts';
import { createLogger } from '../src/logger.ts';
import { type RunningServer, startServer } from '../src/server.ts';
import { createConsoleBuilder } from './consoleBuilder.ts';
import { ensureDatabase } from './databases.ts';
import type { DevConfig } from './devConfig.ts';
import { createDevDependencies } from './devDependencies.ts';
import { seedDemoData } from './seed/seedDemoData.ts';
import { type SmtpSink, startSmtpSink } from './smtpSink.ts';

const PREVIEW_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

function createDevApp(dependencies: Dependencies, smtpSink: SmtpSink): Express {
  const app = express();
  app.use(cors({ origin: PREVIEW_ORIGIN_PATTERN, maxAge: 600 }));
  app.get('/dev/mail', (request, response) => {
    response.json({ data: smtpSink.listMail(request.query.to?.toString()) });
  });
  app.get('/admin', createConsoleBuilder());
  // End-to-end tests send X-Forwarded-For, so that the members that they create do not share one address's limits.
  app.use(createApp({ ...dependencies, settings: { ...dependencies.settings, trustedProxies: ['loopback'] } }));
  return app;
}

export async function startDevServer(config: DevConfig): Promise<RunningServer> {
  await ensureDatabase(config.DATABASE_URL);
  const smtpSink = await startSmtpSink(({ to, text }) =>
    console.log(`Mail to ${to}: ${/^\d{6,}$/m.exec(text)?.[0] ?? text}`),
  );
  const dependencies = createDevDependencies({
    databaseUrl: config.DATABASE_URL,
    mediaDirectory: config.MEDIA_DIRECTORY,
    smtpPort: smtpSink.port,
    logger: createLogger('warn', createPrettyStream()),
  });

  await withMaintenanceConnection(config.DATABASE_URL, dependencies.logger, migrateDatabase);
  if (config.SEED_DEMO_DATA) {
    await seedDemoData(dependencies);
  }
  const server = await startServer(createDevApp(dependencies, smtpSink), dependencies, {
    host: config.HOST,
    port: config.PORT,
  });

  return {
    url: server.url,
    async stopServer() {
      await server.stopServer();
      await smtpSink.stopSink();
      await dependencies.pool.end();
    },
  };
}
